import { z } from 'zod';

import { latSchema, lonSchema } from '../geo/geo-query';
import { HOUR_MS } from '../units/durations';

export const ALERT_RADIUS_M = 10_000;
export const ALERT_POSITION_MAX_AGE_MS = 24 * HOUR_MS;

export const alertPositionSchema = z.object({ lon: lonSchema, lat: latSchema });
