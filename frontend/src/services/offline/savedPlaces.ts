import {
  getPlaceEntryPath,
  getThumbnailEntryPath,
  type IndexedPlace,
  PLACE_INDEX_PATH,
  type PlaceEntry,
  placeEntrySchema,
  placeIndexSchema,
} from '@vadrouille/domain/offline/archive-format';

import { getRegionFileUri, readRegionJson } from '../regions/regionFiles';
import { getRegions, type OfflineRegion } from '../regions/regionsStore';

let indexCache: { key: string; places: Promise<IndexedPlace[]> } | undefined;

/** Changes when a region is added, updated or deleted. */
export function buildRegionsKey(regions: OfflineRegion[]): string {
  return regions.map(({ directory }) => directory).join();
}

async function readPlaceIndexes(regions: OfflineRegion[]): Promise<IndexedPlace[]> {
  const placeById = new Map<string, IndexedPlace>();
  for (const region of regions) {
    // An unreadable index hides no other region, and is read again at the next call.
    const index = await readRegionJson(region, PLACE_INDEX_PATH, placeIndexSchema).catch(() => {
      indexCache = undefined;
      return null;
    });
    for (const place of index?.places ?? []) {
      if (!placeById.has(place.id)) placeById.set(place.id, place);
    }
  }
  return [...placeById.values()];
}

/** Lists each place once, from the newest region that holds it. */
export function listSavedPlaces(): Promise<IndexedPlace[]> {
  const regions = getRegions();
  const key = buildRegionsKey(regions);
  if (indexCache?.key !== key) indexCache = { key, places: readPlaceIndexes(regions) };
  return indexCache.places;
}

async function readFromNewestRegion<Result>(
  readFromRegion: (region: OfflineRegion) => Promise<Result | null>,
): Promise<Result | null> {
  for (const region of getRegions()) {
    const result = await readFromRegion(region).catch(() => null);
    if (result !== null) return result;
  }
  return null;
}

export function readPlaceEntry(placeId: string): Promise<PlaceEntry | null> {
  return readFromNewestRegion((region) =>
    readRegionJson(region, getPlaceEntryPath(placeId), placeEntrySchema),
  );
}

export function findThumbnailUri(placeId: string): Promise<string | null> {
  return readFromNewestRegion((region) => getRegionFileUri(region, getThumbnailEntryPath(placeId)));
}
