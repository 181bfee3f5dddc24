import type { Geography } from '../../geography/create-geography';
import { updateRows } from '../../infrastructure/database/bulk-write';
import type { Database } from '../../infrastructure/database/database';
import { type PlaceSite, resolvePlaceElevations } from '../../modules/elevation/elevation.service';
import { writePlaceBatches } from '../../modules/places/place-batches.service';
import {
  listCommunityPlaceIds,
  listPlaceSites,
  readTracksWithRange,
} from './elevation-import.repository';

/** Replaces the sources' figure in each of `places` by the best elevation held. */
export async function assignElevations(
  database: Database,
  places: readonly (PlaceSite & { elevationM: number | null; trackHash?: string })[],
  { communes }: Geography,
): Promise<void> {
  const trackHashes = places.flatMap((place) =>
    place.elevationM === null ? (place.trackHash ?? []) : [],
  );
  const tracks = await readTracksWithRange(database, trackHashes);
  const sites = places.map((place) =>
    place.trackHash ? { ...place, trackData: tracks.get(place.trackHash) } : place,
  );
  const elevations = await resolvePlaceElevations(database, sites, communes.findLocalities);
  places.forEach((place, index) => Object.assign(place, elevations[index]));
}

/** Applies newly imported models and towns to the places that users submitted. */
export async function updateCommunityElevations(
  database: Database,
  { communes }: Geography,
): Promise<void> {
  const placeIds = await listCommunityPlaceIds(database);
  await writePlaceBatches(database, placeIds, async (transaction, batchIds) => {
    const storedSites = await listPlaceSites(transaction, batchIds);
    const sites = storedSites.map((site) => ({ ...site, elevationM: null }));
    const elevations = await resolvePlaceElevations(transaction, sites, communes.findLocalities);
    const rows = sites.map(({ id }, index) => ({ id, ...elevations[index] }));
    await updateRows(transaction, 'places', 'id', rows);
  });
}
