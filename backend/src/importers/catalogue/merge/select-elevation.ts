import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Geography } from '../../../geography/create-geography';
import { findLandform } from '../../../geography/names/find-landform';
import {
  isPlausibleElevation,
  listLocalityElevations,
} from '../../../modules/elevation/plausible-elevation';
import { TRAILHEAD_RADIUS_M } from '../../../modules/elevation/select-place-elevation';
import type { Cluster } from './candidate';
import { readStatedElevationM } from './read-stated-elevation';

/** The text about an island or a range gives its highest point, which is not at its position. */
function listStatedElevationsM(cluster: Cluster, position: Coordinates): number[] {
  const [{ name }] = cluster;
  if (name.kind !== 'summit' && name.kind !== 'headland' && name.kind !== 'wilderness') return [];
  const descriptions = cluster.flatMap(({ record }) => record.descriptionFr ?? []);
  const isSeaCliff = descriptions.length > 0 && findLandform(name, position) === 'sea_cliff';
  if (name.kind === 'wilderness' && !isSeaCliff) return [];
  return descriptions.flatMap((description) => readStatedElevationM(description, isSeaCliff) ?? []);
}

/** Returns the best elevation that a source gives, if plausible for the surrounding terrain. */
export function selectElevationM(
  cluster: Cluster,
  place: Coordinates & { category: PlaceCategory },
  geography: Geography,
): number | null {
  // Wikidata gives a village the highest point of its commune, and is often wrong elsewhere.
  const elevationsM = [
    ...cluster.filter(({ source }) => source !== 'wikidata'),
    ...cluster.filter(({ source }) => source === 'wikidata' && place.category !== 'village'),
  ]
    // Another record of a trail can describe its summit, or its other end.
    .filter(
      (candidate) =>
        place.category !== 'trail' || computeDistanceM(candidate, place) <= TRAILHEAD_RADIUS_M,
    )
    .flatMap(({ record }) => record.elevationM ?? []);
  if (place.category === 'natural_site') elevationsM.push(...listStatedElevationsM(cluster, place));
  if (elevationsM.length === 0) return null;

  const localities = listLocalityElevations(geography.communes.findLocalities(place));
  const plausibleM = elevationsM.find((elevationM) =>
    isPlausibleElevation(elevationM, place.category, localities),
  );
  return plausibleM === undefined ? null : Math.round(plausibleM);
}
