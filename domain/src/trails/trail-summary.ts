import { z } from 'zod';

import { TRAIL_DIFFICULTIES } from './trail-attributes';

export const trailDifficultySchema = z.enum(TRAIL_DIFFICULTIES);

/** The statistics of a hike that a list card shows. Null means unknown. */
export const trailSummarySchema = z.object({
  distanceKm: z.number(),
  gainM: z.int().nullable(),
  durationMin: z.int().nullable().describe("Without breaks, unless it is the publisher's."),
  difficulty: trailDifficultySchema.nullable(),
  figureSource: z
    .enum(['track', 'publisher'])
    .nullable()
    .describe('The origin of the elevation figures, the duration and the difficulty.'),
  isLoop: z.boolean().describe('True when the track ends at its start.'),
  isApproximate: z.boolean().describe('True for a track too coarse to follow.'),
  isDemo: z.boolean().describe('True for a generated track.'),
});
export type TrailSummary = z.infer<typeof trailSummarySchema>;
