import { findRegionTileRange } from '@vadrouille/domain/offline/region-tiles';
import type { Tile } from '@vadrouille/domain/tiles/tile';

import { readRegionTile } from '../regions/regionFiles';
import { getRegions } from '../regions/regionsStore';

/** Returns `tile` from the newest region that holds it, or null. */
export async function readSavedTile(tile: Tile): Promise<ArrayBuffer | null> {
  for (const region of getRegions()) {
    const { minX, minY, maxX, maxY } = findRegionTileRange(region.bbox, tile.z);
    if (tile.x < minX || tile.x > maxX || tile.y < minY || tile.y > maxY) continue;
    const bytes = await readRegionTile(region, tile);
    // `bytes` may be a view of a larger buffer.
    if (bytes) return bytes.slice().buffer;
  }
  return null;
}
