import type { BoundingBox, Coordinates } from '../geo/coordinates';
import { projectCoordinates, unprojectPoint } from '../map/mercator';
import { clampValue } from '../math/clamp-value';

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

/** Returns the tile of zoom `z` that contains a position. */
export function findTile(position: Coordinates, z: number): Tile {
  const { x, y } = projectCoordinates(position);
  const computeIndex = (fraction: number): number =>
    clampValue(Math.floor(fraction * 2 ** z), 0, 2 ** z - 1);
  return { z, x: computeIndex(x), y: computeIndex(y) };
}

/** Returns the north-west corner of a tile. Fractional indexes give a position inside it. */
export function getTileOrigin({ z, x, y }: Tile): Coordinates {
  return unprojectPoint({ x: x / 2 ** z, y: y / 2 ** z });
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

/** Enlarges `bbox` to the edges of the tiles of zoom `z` that cover it. */
export function snapToTiles(bbox: BoundingBox, z: number): BoundingBox {
  return getTileRangeBoundingBox(findTileRange(bbox, z));
}

/** Lists the tiles of a range, row by row from the north-west. */
export function listTiles({ z, minX, minY, maxX, maxY }: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push({ z, x, y });
  }
  return tiles;
}
