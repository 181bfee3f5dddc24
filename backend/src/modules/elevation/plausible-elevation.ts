import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { GazetteerEntry } from '../../geography/geography-input';
import { FRANCE_MAX_ELEVATION_M, FRANCE_MIN_ELEVATION_M } from '../../geography/is-in-france';
import type { Neighbor } from '../../geography/point-index';

/** Metres by which a value may differ from a locality's at the same position. */
const ELEVATION_TOLERANCE_M = 250;

/** Steepest plausible average slope from a locality: to any feature, and to a lake. */
const MAX_SLOPE = 0.9;
const LAKE_MAX_SLOPE = 0.6;

export interface LocalityElevation {
  elevationM: number;
  distanceM: number;
}

export function listLocalityElevations(
  localities: Neighbor<GazetteerEntry>[],
): LocalityElevation[] {
  return localities.flatMap(({ point: { elevationM }, distanceM }) =>
    elevationM === null ? [] : { elevationM, distanceM },
  );
}

export function isPlausibleElevation(
  elevationM: number,
  category: PlaceCategory,
  localities: readonly LocalityElevation[],
): boolean {
  if (elevationM < FRANCE_MIN_ELEVATION_M || elevationM > FRANCE_MAX_ELEVATION_M) return false;
  const maxSlope = category === 'lake' ? LAKE_MAX_SLOPE : MAX_SLOPE;
  return localities.every(
    (locality) =>
      Math.abs(elevationM - locality.elevationM) <=
      ELEVATION_TOLERANCE_M + maxSlope * locality.distanceM,
  );
}
