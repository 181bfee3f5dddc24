import { z } from 'zod';

import { latSchema, lonSchema } from '../geo/geo-query';
import { ROUTE_WARNINGS } from '../routing/route';

export const DRAWING_MAX_POINT_COUNT = 200;

const pointSchema = z.object({ lon: lonSchema, lat: latSchema });

const legSchema = z.object({
  parts: z
    .array(
      z.object({
        line: z.array(z.tuple([lonSchema, latSchema, z.number().optional()])).min(2),
        isStraight: z.boolean(),
      }),
    )
    .min(1),
  warnings: z.array(z.enum(ROUTE_WARNINGS)),
  isDemo: z.boolean().optional(),
  isProvisional: z.boolean().optional().describe('No router answered, so it is requested again.'),
});
export type DrawnLeg = z.infer<typeof legSchema>;

/** What the editor needs to reopen a drawn walk. */
export const drawingSchema = z.object({
  points: z.array(pointSchema).describe('As the user placed them, in walking order.'),
  legs: z.record(z.string(), legSchema).describe('By the key of `getLegKey`.'),
});
export type Drawing = z.infer<typeof drawingSchema>;
