import { z } from 'zod';

import { outingSchema } from '../recording/outing';
import { trailSummarySchema } from '../trails/trail-summary';

export const lonSchema = z.number().min(-180).max(180);
export const latSchema = z.number().min(-90).max(90);

/** The index entry of a walk: what a list shows without reading the track. */
export const walkSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  origin: z.enum(['file', 'drawn', 'loop', 'recorded']),
  createdAt: z.number().describe('Milliseconds since the epoch.'),
  updatedAt: z.number(),
  lon: lonSchema.describe('Of the start, or else of the first waypoint.'),
  lat: latSchema,
  trail: trailSummarySchema.optional().describe('Absent for a walk that has only waypoints.'),
  waypointCount: z.int(),
  sourcePlaceId: z.uuid().optional().describe('The catalogue hike that the walk followed.'),
  outing: outingSchema.optional().describe('Present for a recorded walk.'),
});
export type WalkSummary = z.infer<typeof walkSummarySchema>;
