import type { BoundingBox } from '../geo/coordinates';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../tiles/limits';
import { findTileRange, type TileRange } from '../tiles/tile';

/** Up to this zoom a region is smaller than a screen, so it has one more tile on each side. */
const MARGIN_MAX_ZOOM = 12;

/** Returns the tiles of zoom `z` that the archive of `bbox` contains. */
export function findRegionTileRange(bbox: BoundingBox, z: number): TileRange {
  const range = findTileRange(bbox, z);
  if (z > MARGIN_MAX_ZOOM) return range;
  return {
    z,
    minX: Math.max(range.minX - 1, 0),
    minY: Math.max(range.minY - 1, 0),
    maxX: Math.min(range.maxX + 1, 2 ** z - 1),
    maxY: Math.min(range.maxY + 1, 2 ** z - 1),
  };
}

/** Lists one range per zoom, lowest zoom first. */
export function listRegionTileRanges(bbox: BoundingBox): TileRange[] {
  return Array.from({ length: MAX_TILE_ZOOM - MIN_TILE_ZOOM + 1 }, (_, index) =>
    findRegionTileRange(bbox, MIN_TILE_ZOOM + index),
  );
}

export function countRegionTiles(bbox: BoundingBox): number {
  return listRegionTileRanges(bbox).reduce(
    (count, { minX, minY, maxX, maxY }) => count + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}
