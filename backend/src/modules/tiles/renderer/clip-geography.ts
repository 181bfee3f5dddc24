import { findTileRange } from '@vadrouille/domain/tiles/tile';
import { pairs, sum } from 'd3-array';
import type { Feature, Position } from 'geojson';
import createTileIndex from 'geojson-vt';

import { type GeographyLayer, readWorldLayer, REGIONAL_READERS } from './bundled-geography';
import type { Viewport } from './viewport';

const REGIONAL_MIN_ZOOM = 7;

/** The tiles that use the regional layers. Each is one metatile of `REGIONAL_MIN_ZOOM`. */
const REGIONAL_RANGE = findTileRange([-6, 41, 10, 52], 5);

const INDEX_OPTIONS = { extent: 8192, buffer: 256, tolerance: 2, maxZoom: 20, indexMaxZoom: 0 };
const POLYGON_TYPE = 3;

/** An index keeps every tile that it has cut, so it is rebuilt after this many. */
const MAX_INDEX_USE_COUNT = 5000;

const indexes = new Map<string, { tiles: ReturnType<typeof createTileIndex>; useCount: number }>();

function isRegional({ range }: Viewport): boolean {
  const { z, minX, minY, maxX, maxY } = REGIONAL_RANGE;
  const [x, y] = [range.minX >> (range.z - z), range.minY >> (range.z - z)];
  return range.z >= REGIONAL_MIN_ZOOM && x >= minX && x <= maxX && y >= minY && y <= maxY;
}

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

/** Returns a bundled layer in Web Mercator, clipped to `viewport` and simplified for its zoom. */
export function clipGeography(layer: GeographyLayer, viewport: Viewport): Feature[] {
  const readRegionalLayer = isRegional(viewport) ? REGIONAL_READERS[layer] : undefined;
  const key = `${readRegionalLayer ? 'regional' : 'world'}/${layer}`;
  let index = indexes.get(key);
  if (!index || ++index.useCount > MAX_INDEX_USE_COUNT) {
    const features = readRegionalLayer?.() ?? readWorldLayer(layer);
    const tiles = createTileIndex({ type: 'FeatureCollection', features }, INDEX_OPTIONS);
    indexes.set(key, (index = { tiles, useCount: 0 }));
  }

  // A metatile is one tile of a lower zoom.
  const { z, minX, minY, maxX } = viewport.range;
  const shift = Math.log2(maxX - minX + 1);
  const tile = index.tiles.getTile(z - shift, minX >> shift, minY >> shift);
  const [west, , east, north] = viewport.extent;
  const unitM = (east - west) / INDEX_OPTIONS.extent;
  return (tile?.features ?? []).map(({ type, geometry }) => {
    const lines = (geometry as unknown as Position[][]).map((line) =>
      line.map(([x = 0, y = 0]) => [Math.round(west + x * unitM), Math.round(north - y * unitM)]),
    );
    return {
      type: 'Feature',
      properties: {},
      geometry:
        type === POLYGON_TYPE
          ? { type: 'MultiPolygon', coordinates: groupRings(lines) }
          : { type: 'MultiLineString', coordinates: lines },
    };
  });
}
