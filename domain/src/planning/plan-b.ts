import { z } from 'zod';

import type { Coordinates } from '../geo/coordinates';
import { pointQuerySchema } from '../geo/geo-query';
import type { PlaceCategory } from '../places/category';
import { placeSummarySchema } from '../places/place';
import { trailDifficultySchema, type TrailSummary } from '../trails/trail-summary';

export const planBQuerySchema = z.object({
  date: z.iso.date().describe('A calendar day in Europe/Paris.'),
});

export const walkPlanBQuerySchema = planBQuerySchema.extend({
  near: pointQuerySchema,
  difficulty: trailDifficultySchema.optional(),
  durationMin: z.coerce.number().int().min(0).max(1_000_000).optional(),
});

/** A place, or the start of a private walk, which has no `id`. */
export interface PlanBOrigin extends Coordinates {
  id?: string;
  category: PlaceCategory;
  trail?: Partial<Pick<TrailSummary, 'difficulty' | 'durationMin'>>;
}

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
