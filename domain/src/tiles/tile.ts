import { type BoundingBox, type Coordinates, RADIANS_PER_DEGREE } from '../geo/coordinates';
import type { TileScale } from './limits';

/** A tile of the XYZ scheme: `x` grows eastwards and `y` southwards. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles, bounds included. */
export interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Web Mercator is a square that ends at this latitude. */
const MAX_LATITUDE = 85.051_128;

/** Returns the tile of zoom `z` that contains a position. */
export function findTile({ lon, lat }: Coordinates, z: number): Tile {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  const computeIndex = (fraction: number): number =>
    Math.max(0, Math.min(2 ** z - 1, Math.floor(fraction * 2 ** z)));
  return {
    z,
    x: computeIndex((lon + 180) / 360),
    y: computeIndex((1 - Math.asinh(Math.tan(latRadians)) / Math.PI) / 2),
  };
}

/** Returns the north-west corner of a tile. Fractional indexes give a position inside it. */
export function getTileOrigin({ z, x, y }: Tile): Coordinates {
  return {
    lon: (x / 2 ** z) * 360 - 180,
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS_PER_DEGREE,
  };
}

export function getTileRangeBoundingBox({ z, minX, minY, maxX, maxY }: TileRange): BoundingBox {
  const northWest = getTileOrigin({ z, x: minX, y: minY });
  const southEast = getTileOrigin({ z, x: maxX + 1, y: maxY + 1 });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Returns the tiles of zoom `z` that cover a box. */
export function findTileRange([minLon, minLat, maxLon, maxLat]: BoundingBox, z: number): TileRange {
  const northWest = findTile({ lon: minLon, lat: maxLat }, z);
  const southEast = findTile({ lon: maxLon, lat: minLat }, z);
  return { z, minX: northWest.x, minY: northWest.y, maxX: southEast.x, maxY: southEast.y };
}

/** Lists the tiles of a range, row by row from the north-west. */
export function listTiles({ z, minX, minY, maxX, maxY }: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push({ z, x, y });
  }
  return tiles;
}

/** Returns the API path of tiles, with the placeholders that map libraries fill. */
export function getTilePathTemplate(scale: TileScale): string {
  return `/tiles${scale === 1 ? '' : `/${scale}x`}/{z}/{x}/{y}.png`;
}
