import type { Coordinates } from './coordinates';

/** A step is 1.1 km of latitude, and about 0.8 km of longitude in France. */
const GRID_STEPS_PER_DEGREE = 100;

/** Rounds a user's position to about 1 km before it leaves the device. */
export function roundPosition({ lon, lat }: Coordinates): Coordinates {
  return {
    lon: Math.round(lon * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
    lat: Math.round(lat * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
  };
}
