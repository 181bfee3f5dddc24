import type { PlaceClimate } from '@vadrouille/domain/climate/climate';
import { rescoreColdClimate } from '@vadrouille/domain/climate/climate-score';
import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import {
  createMonthFields,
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
const monthFieldCache = new WeakMap<IndexedPlace[], Promise<IndexedPlace[]>>();

/** Changes when a region is added, updated or deleted. */
export function buildRegionsKey(regions: OfflineRegion[]): string {
  return regions.map(({ directory }) => directory).join();
}

export function isInSavedRegion(position: Coordinates): boolean {
  return getRegions().some(({ bbox }) => isInBoundingBox(position, bbox));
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

/** Lists each place once, from the newest region that contains it. */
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

/** An archive whose index has no `suitableMonths` also scored cold places by absolute comfort. */
export async function readSavedClimate({ place, climate }: PlaceEntry): Promise<PlaceClimate> {
  const indexedPlace = (await listSavedPlaces()).find(({ id }) => id === place.id);
  return indexedPlace?.suitableMonths ? climate : rescoreColdClimate(climate);
}

async function addMonthFields(places: readonly IndexedPlace[]): Promise<IndexedPlace[]> {
  const completePlaces: IndexedPlace[] = [];
  for (const place of places) {
    const entry = place.suitableMonths ? null : await readPlaceEntry(place.id);
    const fields =
      entry && createMonthFields({ ...entry, climate: rescoreColdClimate(entry.climate) });
    completePlaces.push(fields ? { ...place, ...fields } : place);
  }
  return completePlaces;
}

/** Like `listSavedPlaces`, but reads from their entries the month fields that an index lacks. */
export async function listSavedPlacesWithMonths(): Promise<IndexedPlace[]> {
  const places = await listSavedPlaces();
  const completePlaces = monthFieldCache.get(places) ?? addMonthFields(places);
  monthFieldCache.set(places, completePlaces);
  return completePlaces;
}

export function findThumbnailUri(placeId: string): Promise<string | null> {
  return readFromNewestRegion((region) => getRegionFileUri(region, getThumbnailEntryPath(placeId)));
}
