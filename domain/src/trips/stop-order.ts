import { z } from 'zod';

import { latSchema, lonSchema } from '../geo/geo-query';
import { ORDERED_STOP_MIN_COUNT, TRIP_STOP_MAX_COUNT } from './limits';

export const stopOrderRequestSchema = z.object({
  stops: z
    .array(z.object({ lon: lonSchema, lat: latSchema }))
    .min(ORDERED_STOP_MIN_COUNT)
    .max(TRIP_STOP_MAX_COUNT),
});

export const stopOrderSchema = z.object({
  order: z.array(z.int()).describe('Each index of `stops` once, starting with 0.'),
  legDurationsS: z
    .array(z.number().nullable())
    .describe('The driving time of each leg of `order`, or null for a leg with no route.'),
});
export type StopOrder = z.infer<typeof stopOrderSchema>;
