import { z } from 'zod';

export const durationIdSchema = z.enum(['short', 'half_day', 'day', 'long']);
export type DurationId = z.infer<typeof durationIdSchema>;

/** The request parameters of each duration filter. Both limits are inclusive. */
export const DURATION_PARAMS: Record<
  DurationId,
  { minDurationMin?: number; maxDurationMin?: number }
> = {
  short: { maxDurationMin: 120 },
  half_day: { minDurationMin: 120, maxDurationMin: 240 },
  day: { minDurationMin: 240, maxDurationMin: 480 },
  long: { minDurationMin: 480 },
};
