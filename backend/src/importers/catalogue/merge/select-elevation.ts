import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Geography } from '../../../geography/create-geography';
import { FRANCE_MAX_ELEVATION_M, FRANCE_MIN_ELEVATION_M } from '../../../geography/is-in-france';
import { TRAILHEAD_RADIUS_M } from '../../../modules/elevation/select-place-elevation';
import type { Cluster } from './candidate';

/** Metres by which a figure may differ from a locality's at the same position. */
const ELEVATION_TOLERANCE_M = 250;

/** Steepest plausible average slope from a locality: to any feature, and to a lake. */
const MAX_SLOPE = 0.9;
const LAKE_MAX_SLOPE = 0.6;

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
    .flatMap(({ record }) => record.elevationM ?? [])
    .filter(
      (elevationM) => elevationM >= FRANCE_MIN_ELEVATION_M && elevationM <= FRANCE_MAX_ELEVATION_M,
    );

  const maxSlope = place.category === 'lake' ? LAKE_MAX_SLOPE : MAX_SLOPE;
  const localities = geography.communes.findLocalities(place);
  const plausibleM = elevationsM.find((elevationM) =>
    localities.every(
      ({ point, distanceM }) =>
        point.elevationM === null ||
        Math.abs(elevationM - point.elevationM) <= ELEVATION_TOLERANCE_M + maxSlope * distanceM,
    ),
  );
  return plausibleM === undefined ? null : Math.round(plausibleM);
}
