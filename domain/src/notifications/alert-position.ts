import { z } from 'zod';

import type { Coordinates } from '../geo/coordinates';
import { latSchema, lonSchema } from '../geo/geo-query';
import { HOUR_MS } from '../units/durations';

export const ALERT_RADIUS_M = 10_000;
export const ALERT_POSITION_MAX_AGE_MS = 24 * HOUR_MS;

/** A step is 1.1 km of latitude, and about 0.8 km of longitude in France. */
const GRID_STEPS_PER_DEGREE = 100;

export const alertPositionSchema = z.object({ lon: lonSchema, lat: latSchema });

export function roundAlertPosition({ lon, lat }: Coordinates): Coordinates {
  return {
    lon: Math.round(lon * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
    lat: Math.round(lat * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
  };
}
