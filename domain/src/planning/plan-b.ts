import { z } from 'zod';

import { placeSummarySchema } from '../places/place';

export const planBQuerySchema = z.object({
  date: z.iso.date().describe('A calendar day in Europe/Paris.'),
});

export const planBSchema = z.object({
  similar: z
    .array(placeSummarySchema)
    .describe('Similar places with a favourable forecast. Empty when no forecast covers `date`.'),
  indoor: z.array(placeSummarySchema).describe('Museums, and castles with rooms to visit.'),
});
export type PlanB = z.infer<typeof planBSchema>;
