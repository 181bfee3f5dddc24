import { z } from 'zod';

import { drawingSchema } from './drawing';
import { latSchema, lonSchema, type WalkSummary } from './walk';

export const walkTrackSchema = z.array(
  z.array(z.tuple([lonSchema, latSchema, z.number().optional()])).min(2),
);

const waypointSchema = z.object({
  lon: lonSchema,
  lat: latSchema,
  name: z.string().optional(),
  description: z.string().optional(),
  elevationM: z.number().optional(),
});
export type WalkWaypoint = z.infer<typeof waypointSchema>;

/** The content of a walk's own file. It has at least one segment or one waypoint. */
export const walkGeometrySchema = z.object({
  track: walkTrackSchema,
  timesMs: z
    .array(z.array(z.number()))
    .optional()
    .describe('Since the epoch, for each point of each segment of `track`.'),
  waypoints: z.array(waypointSchema),
  toleranceM: z
    .number()
    .optional()
    .describe('Set for a routed line, which is precise however far apart its points are.'),
  hasModelElevation: z.boolean().optional(),
  straightLines: walkTrackSchema.optional().describe('The parts of `track` that follow no path.'),
  drawing: drawingSchema.optional().describe('Present for a drawn walk.'),
});
export type WalkGeometry = z.infer<typeof walkGeometrySchema>;

/** A private line that was imported, drawn, generated or recorded. */
export type Walk = WalkSummary & WalkGeometry;
