import { z } from 'zod';

import { latSchema, lonSchema } from '../geo/geo-query';
import { ROUTE_AVOIDANCES, routeAvoidanceSchema, travelDateSchema } from '../routing/route';
import { ORDERED_STOP_MIN_COUNT, TRIP_STOP_MAX_COUNT } from './limits';

export const stopOrderRequestSchema = z.object({
  stops: z
    .array(z.object({ lon: lonSchema, lat: latSchema }))
    .min(ORDERED_STOP_MIN_COUNT)
    .max(TRIP_STOP_MAX_COUNT),
  date: travelDateSchema,
  avoid: z.array(routeAvoidanceSchema).max(ROUTE_AVOIDANCES.length).optional(),
});
export type StopOrderRequest = z.infer<typeof stopOrderRequestSchema>;

export const stopOrderSchema = z.object({
  order: z.array(z.int()).describe('Each index of `stops` once, starting with 0.'),
  legDurationsS: z
    .array(z.number().nullable())
    .describe('The driving time of each leg of `order`, or null for a leg with no route.'),
});
export type StopOrder = z.infer<typeof stopOrderSchema>;
