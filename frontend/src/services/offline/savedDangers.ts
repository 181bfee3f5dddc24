import type { Danger } from '@vadrouille/domain/dangers/danger';
import { type BoundingBox, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Page } from '@vadrouille/domain/http/pagination';
import {
  DANGER_INDEX_PATH,
  type DangerIndex,
  dangerIndexSchema,
} from '@vadrouille/domain/offline/archive-format';

import { readRegionJson } from '../regions/regionFiles';
import { getRegions, type OfflineRegion } from '../regions/regionsStore';

function readDangerIndex(region: OfflineRegion): Promise<DangerIndex | null> {
  return readRegionJson(region, DANGER_INDEX_PATH, dangerIndexSchema).catch(() => null);
}

/** Reads the newest region that contains `placeId`. */
export async function readSavedPlaceDangers(
  placeId: string,
): Promise<(Page<Danger> & { savedAt: string }) | null> {
  for (const region of getRegions()) {
    const index = await readDangerIndex(region);
    if (!index?.placeIds.includes(placeId)) continue;
    const items = index.dangers.filter(({ placeIds }) => placeIds.includes(placeId));
    return { items, nextCursor: null, savedAt: region.manifest.createdAt };
  }
  return null;
}

/** A danger has ended if a newer region contains its place or position, but not the danger. */
export async function readSavedAreaDangers(
  bbox: BoundingBox,
): Promise<Page<Danger> & { savedAt?: string }> {
  const dangerById = new Map<string, Danger>();
  const coveredPlaceIds = new Set<string>();
  const coveredBoxes: BoundingBox[] = [];
  for (const region of getRegions()) {
    const index = await readDangerIndex(region);
    for (const danger of index?.dangers ?? []) {
      const isSuperseded =
        dangerById.has(danger.id) ||
        danger.placeIds.some((id) => coveredPlaceIds.has(id)) ||
        coveredBoxes.some((box) => isInBoundingBox(danger, box));
      if (!isSuperseded && isInBoundingBox(danger, bbox)) dangerById.set(danger.id, danger);
    }
    index?.placeIds.forEach((id) => coveredPlaceIds.add(id));
    if (index) coveredBoxes.push(region.bbox);
  }
  const savedAt = getRegions().at(-1)?.manifest.createdAt;
  return { items: [...dangerById.values()], nextCursor: null, savedAt };
}
