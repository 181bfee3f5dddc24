import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';

import { computeSeaDistanceM } from '../../geography/shorelines';

/** A beach this near the coastline is at sea level. It covers the error of both positions. */
const SEA_BEACH_MAX_DISTANCE_M = 500;

/** Up to two cells from the sea, a coarse model mixes the shore with the hills behind it. */
const COASTAL_ZONE_WIDTH_M = 6000;

/** Behind the shore, water stays at sea level for this distance, then rises at most at this slope. */
const ESTUARY_LENGTH_M = 1000;
const RIVER_MAX_SLOPE = 0.05;

/** Any other place is assumed to be at most on a low cliff, from which the ground rises steeply. */
const SHORE_MAX_ELEVATION_M = 50;
const SHORE_MAX_SLOPE = 0.3;

type Site = Coordinates & { category: PlaceCategory };

export function isSeaBeach(site: Site): boolean {
  return site.category === 'beach' && computeSeaDistanceM(site) <= SEA_BEACH_MAX_DISTANCE_M;
}

/** Returns the highest elevation that `site` can be estimated at. Inland it is `Infinity`. */
export function computeMaxEstimateM(site: Site): number {
  const seaDistanceM = computeSeaDistanceM(site);
  if (seaDistanceM > COASTAL_ZONE_WIDTH_M) return Infinity;
  return site.category === 'beach'
    ? RIVER_MAX_SLOPE * Math.max(0, seaDistanceM - ESTUARY_LENGTH_M)
    : SHORE_MAX_ELEVATION_M + SHORE_MAX_SLOPE * seaDistanceM;
}
