import { z } from 'zod';

import { getIsoWeekday } from '../weather/paris-days';
import { listCurrentPeriods, marketPeriodSchema } from './market-schedule';

export const DAY_MINUTE_COUNT = 24 * 60;

const timeRangeSchema = z.tuple([z.int(), z.int()]);
/** Minutes from midnight in Paris. The end exceeds 1440 for a closing time after midnight. */
export type TimeRange = z.infer<typeof timeRangeSchema>;

export const openingPeriodSchema = marketPeriodSchema.extend({
  times: z
    .array(timeRangeSchema)
    .describe('Opening and closing minutes from midnight in Paris. Empty when unknown.'),
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

export type DayOpening =
  | { status: 'unknown' | 'closed' }
  | { status: 'open'; /** Empty when only the day is known. */ times: TimeRange[] };

/** Evaluates the `openingPeriods` of `place` on the Paris calendar day `date`. */
export function getDayOpening(
  { openingPeriods }: { openingPeriods?: readonly OpeningPeriod[] },
  date: string,
): DayOpening {
  if (!openingPeriods?.length) return { status: 'unknown' };
  const weekday = getIsoWeekday(date);
  const period = listCurrentPeriods(openingPeriods, date).find(({ weekdays }) =>
    weekdays.includes(weekday),
  );
  return period ? { status: 'open', times: period.times } : { status: 'closed' };
}
