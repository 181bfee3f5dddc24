import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Geography } from '../../../geography/create-geography';
import {
  isPlausibleElevation,
  listLocalityElevations,
} from '../../../modules/elevation/plausible-elevation';
import { TRAILHEAD_RADIUS_M } from '../../../modules/elevation/select-place-elevation';
import type { Cluster } from './candidate';

/** Returns the best elevation that a source gives, if plausible for the surrounding terrain. */
export function selectElevationM(
  cluster: Cluster,
  place: Coordinates & { category: PlaceCategory },
  geography: Geography,
): number | null {
  if (cluster.every(({ record }) => record.elevationM === undefined)) return null;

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

  const localities = listLocalityElevations(geography.communes.findLocalities(place));
  const plausibleM = elevationsM.find((elevationM) =>
    isPlausibleElevation(elevationM, place.category, localities),
  );
  return plausibleM === undefined ? null : Math.round(plausibleM);
}
