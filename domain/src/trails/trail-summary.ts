import { z } from 'zod';

import { TRAIL_DIFFICULTIES, TRAIL_SHAPES } from './trail-attributes';
import { TRAIL_HIGHLIGHTS } from './trail-highlights';

export const trailDifficultySchema = z.enum(TRAIL_DIFFICULTIES);

/** The statistics of a hike that a list card shows. Null means unknown. */
export const trailSummarySchema = z.object({
  distanceKm: z.number(),
  isDistanceMinimum: z
    .boolean()
    .optional()
    .describe('True when the line is coarse or partial, so that the walk is longer.'),
  gainM: z.int().nullable(),
  durationMin: z.int().nullable().describe("Without breaks, unless it is the publisher's."),
  isDurationPublished: z.boolean().optional(),
  maxElevationM: z.int().nullish().describe("The highest point, or else the publisher's."),
  difficulty: trailDifficultySchema.nullable(),
  figureSource: z
    .enum(['track', 'publisher'])
    .nullable()
    .describe('The origin of the elevation figures, from which duration and difficulty follow.'),
  shape: z.enum(TRAIL_SHAPES).optional(),
  isLoop: z.boolean().describe('True when the track ends at its start, even by the same way.'),
  isApproximate: z.boolean().describe('True for a track too coarse to follow.'),
  isDemo: z.boolean().describe('True for a generated track.'),
  highlights: z.array(z.enum(TRAIL_HIGHLIGHTS)).optional().describe('What is on the way.'),
  outline: z
    .string()
    .optional()
    .describe('The track in a square: a base64url digit each for x and y. A dot ends a segment.'),
  profileOutline: z
    .string()
    .optional()
    .describe('Evenly spaced relative heights, as one base64url digit each.'),
});
export type TrailSummary = z.infer<typeof trailSummarySchema>;
