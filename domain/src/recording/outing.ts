import { z } from 'zod';

/** The figures that a hike or a planned walk announced. */
export const estimateSchema = z.object({
  distanceKm: z.number(),
  gainM: z.number().nullable(),
  durationMin: z.number().nullable(),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** What a recorded walk has beyond its line. */
export const outingSchema = z.object({
  startedAt: z.iso.datetime(),
  movingTimeS: z.number().nonnegative(),
  /** Present when the walk followed a hike or a planned walk. */
  estimate: estimateSchema.optional(),
  /** The hike that was completed, and the places on the way. */
  donePlaceIds: z.array(z.string()),
  /** False until the places on the way have been looked up, which needs the server or a region. */
  hasPlacesChecked: z.boolean(),
});
export type Outing = z.infer<typeof outingSchema>;
