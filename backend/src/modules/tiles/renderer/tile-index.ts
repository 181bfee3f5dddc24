import { getTileOrigin, type Tile } from '@vadrouille/domain/tiles/tile';
import { pairs, sum } from 'd3-array';
import type { Feature, MultiLineString, MultiPolygon, Position } from 'geojson';
import indexGeoJson from 'geojson-vt';

/** The margin kept around a tile, as a fraction of its side. */
const BUFFER_RATIO = 1 / 32;
const POLYGON_TYPE = 3;

/** Keeps a position within a decimetre. */
const COORDINATE_DECIMAL_COUNT = 6;

/** `convertPoint` receives fractions of the side of `tile`, from its north-west corner. */
export type ClipToTile = (
  tile: Tile,
  convertPoint: (x: number, y: number) => Position,
) => Feature[];

/** In a tile, a clockwise ring starts a polygon, and its holes follow. */
function groupRings(rings: Position[][]): Position[][][] {
  const polygons: Position[][][] = [];
  for (const ring of rings) {
    const signedArea = sum(
      pairs(ring),
      ([[x1 = 0, y1 = 0], [x2 = 0, y2 = 0]]) => (x2 - x1) * (y2 + y1),
    );
    if (signedArea > 0) polygons.push([ring]);
    else polygons.at(-1)?.push(ring);
  }
  return polygons;
}

/** `extent` is the number of units in the side of a tile, and `tolerance` is in those units. */
export function createTileIndex(
  features: Feature[],
  { extent, tolerance }: { extent: number; tolerance: number },
): ClipToTile {
  const index = indexGeoJson(
    { type: 'FeatureCollection', features },
    { extent, tolerance, buffer: extent * BUFFER_RATIO, maxZoom: 20, indexMaxZoom: 0 },
  );
  return (tile, convertPoint) =>
    (index.getTile(tile.z, tile.x, tile.y)?.features ?? []).flatMap(
      ({ type, geometry }): Feature[] => {
        const lines = (geometry as unknown as Position[][]).map((line) =>
          line.map(([x = 0, y = 0]) => convertPoint(x / extent, y / extent)),
        );
        const clipped: MultiPolygon | MultiLineString =
          type === POLYGON_TYPE
            ? { type: 'MultiPolygon', coordinates: groupRings(lines) }
            : { type: 'MultiLineString', coordinates: lines };
        // Clipping can leave a polygon with no area, and Mapnik rejects empty coordinates.
        if (clipped.coordinates.length === 0) return [];
        return [{ type: 'Feature', properties: {}, geometry: clipped }];
      },
    );
}

/** Returns the features of `tile` in longitude and latitude. */
export function clipInDegrees(clipToTile: ClipToTile, tile: Tile): Feature[] {
  return clipToTile(tile, (x, y) => {
    const { lon, lat } = getTileOrigin({ z: tile.z, x: tile.x + x, y: tile.y + y });
    return [lon, lat].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
  });
}
