import { z } from 'zod';

import { placeSummarySchema } from '../places/place';

export const planBQuerySchema = z.object({
  date: z.iso.date().describe('A calendar day in Europe/Paris.'),
});

const planBPlaceSchema = placeSummarySchema.extend({
  driveDurationS: z.number().optional().describe('From that place, where roads are imported.'),
});
export type PlanBPlace = z.infer<typeof planBPlaceSchema>;

export const planBSchema = z.object({
  similar: z
    .array(planBPlaceSchema)
    .describe('Similar places with a favourable forecast. Empty when no forecast covers `date`.'),
  indoor: z.array(planBPlaceSchema).describe('Museums, and castles with rooms to visit.'),
});
export type PlanB = z.infer<typeof planBSchema>;
