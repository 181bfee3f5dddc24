import { z } from 'zod';

import { addDays, getIsoWeekday, getParisDate, getParisMinute } from '../weather/paris-days';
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

export type OpeningState =
  | { status: 'unknown' | 'closed_today' | 'open_today' | 'open_all_day' | 'closed_now' }
  | { status: 'open_now' | 'opens_later'; /** Of the closing or the opening. */ minute: number };

/** Evaluates the `openingPeriods` of `place` at `instant`, by the clock in Paris. */
export function getOpeningState(
  place: { openingPeriods?: readonly OpeningPeriod[] },
  instant: Date,
): OpeningState {
  const [date, minute] = [getParisDate(instant), getParisMinute(instant)];
  const previousDay = getDayOpening(place, addDays(date, -1));
  const previousEnd = previousDay.status === 'open' ? previousDay.times.at(-1)?.[1] : undefined;
  if (previousEnd && previousEnd - DAY_MINUTE_COUNT > minute) {
    return { status: 'open_now', minute: previousEnd };
  }
  const day = getDayOpening(place, date);
  if (day.status !== 'open')
    return { status: day.status === 'closed' ? 'closed_today' : 'unknown' };
  if (day.times.length === 0) return { status: 'open_today' };
  const range = day.times.find(([, end]) => end > minute);
  if (!range) return { status: 'closed_now' };
  const [start, end] = range;
  if (start === 0 && end >= DAY_MINUTE_COUNT) return { status: 'open_all_day' };
  return start > minute
    ? { status: 'opens_later', minute: start }
    : { status: 'open_now', minute: end };
}
