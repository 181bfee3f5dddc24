import { findRegionTileRange } from '@vadrouille/domain/offline/region-tiles';
import type { Tile } from '@vadrouille/domain/tiles/tile';

import { readRegionTile } from '../regions/regionFiles';
import { getRegions } from '../regions/regionsStore';

/** A tile that is enlarged by more zoom levels is an unreadable blur. */
const MAX_OVERZOOM = 4;

function listContainingRegions({ z, x, y }: Tile): ReturnType<typeof getRegions> {
  return getRegions().filter(({ bbox }) => {
    const { minX, minY, maxX, maxY } = findRegionTileRange(bbox, z);
    return x >= minX && x <= maxX && y >= minY && y <= maxY;
  });
}

/** Whether a region contains a tile of a lower zoom that is still readable when enlarged to `tile`. */
export function hasReadableAncestor({ z, x, y }: Tile): boolean {
  const depth = Math.min(MAX_OVERZOOM, z);
  return listContainingRegions({ z: z - depth, x: x >> depth, y: y >> depth }).length > 0;
}

/** Returns `tile` from the newest region that contains it, or null. */
export async function readSavedTile(tile: Tile): Promise<ArrayBuffer | null> {
  for (const region of listContainingRegions(tile)) {
    const bytes = await readRegionTile(region, tile);
    // `bytes` may be a view of a larger buffer.
    if (bytes) return bytes.slice().buffer;
  }
  return null;
}
