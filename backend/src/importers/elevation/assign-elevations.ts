import type { Geography } from '../../geography/create-geography';
import { findLandform } from '../../geography/names/find-landform';
import { parseName } from '../../geography/names/parse-name';
import type { Database } from '../../infrastructure/database/database';
import { type PlaceSite, resolvePlaceElevations } from '../../modules/elevation/elevation.service';
import { readTracksWithRange } from '../sources/source-records.repository';

const LANDFORM_CATEGORIES: readonly PlaceSite['category'][] = [
  'natural_site',
  'monument',
  'viewpoint',
];

/** Replaces the source elevation in each of `places` by the best stored elevation. */
export async function assignElevations(
  database: Database,
  places: readonly (PlaceSite & { name: string; elevationM: number | null; trackHash?: string })[],
  { communes }: Geography,
): Promise<void> {
  const trackHashes = places.flatMap((place) =>
    place.elevationM === null ? (place.trackHash ?? []) : [],
  );
  const tracks = await readTracksWithRange(database, trackHashes);
  const sites = places.map(({ name, lat, lon, category, elevationM, trackHash }) => ({
    lat,
    lon,
    category,
    elevationM,
    trackData: trackHash ? tracks.get(trackHash) : undefined,
    landform: LANDFORM_CATEGORIES.includes(category)
      ? findLandform(parseName(name), { lat, lon })
      : undefined,
  }));
  const elevations = await resolvePlaceElevations(database, sites, communes.findLocalities);
  places.forEach((place, index) => Object.assign(place, elevations[index]));
}
