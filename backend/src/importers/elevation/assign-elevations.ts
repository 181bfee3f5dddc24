import type { Geography } from '../../geography/create-geography';
import type { Database } from '../../infrastructure/database/database';
import { type PlaceSite, resolvePlaceElevations } from '../../modules/elevation/elevation.service';
import { readTracksWithRange } from '../sources/source-records.repository';

/** Replaces the source elevation in each of `places` by the best stored elevation. */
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
