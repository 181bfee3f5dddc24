import { groupBy } from '@vadrouille/domain/collections/group-by';
import { WHOLE_YEAR } from '@vadrouille/domain/places/market-schedule';
import {
  DAY_MINUTE_COUNT,
  type OpeningPeriod,
  type TimeRange,
} from '@vadrouille/domain/places/opening-periods';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { addDays, getIsoWeekday } from '@vadrouille/domain/weather/paris-days';
import { LRUCache } from 'lru-cache';
import type OpeningHours from 'opening_hours';

import {
  createLocalTime,
  listEvaluationDates,
  listWeekdayPeriods,
  parseOpeningHours,
} from './opening-periods';

/** School holidays vary by zone, and a rule for a given year does not repeat. */
const UNREPEATABLE_RULE = /\bSH\b|\b20\d\d\b/;

/** Such a time changes every day, so only the days are kept. */
const SOLAR_TIME = /\b(?:sunrise|sunset|dawn|dusk)\b/;

/** Without a match, as in "Apr-Oct", the library reports 24 hours a day. */
const STATED_TIME = /\d:\d\d|\d ?h|24\/7/;

/** An opening that ends by this minute of the next day belongs to the day on which it started. */
const LAST_NIGHT_MINUTE = 8 * 60;

const periodCache = new LRUCache<string, OpeningPeriod[]>({ max: 10_000 });

function splitLocalTime(time: Date): [date: string, minute: number] {
  const utcDay = new Date(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));
  return [utcDay.toISOString().slice(0, 10), time.getHours() * 60 + time.getMinutes()];
}

/** Maps each open date to its times, which are empty when unknown. Empty if some days are unknown. */
function evaluateDays(
  hours: OpeningHours,
  dates: readonly string[],
  hasTimes: boolean,
): Map<string, TimeRange[]> {
  const timesByDate = new Map<string, TimeRange[]>();
  const from = createLocalTime(addDays(dates[0]!, -1), '00:00');
  const to = createLocalTime(addDays(dates.at(-1)!, 2), '00:00');
  for (const [start, end, isUnknown] of hours.getOpenIntervals(from, to)) {
    // A comment without a time range, such as "on appointment", states neither opening nor closure.
    if (isUnknown && end.getTime() - start.getTime() >= DAY_MS) return new Map();
    const [endDate, endMinute] = splitLocalTime(end);
    let [date, startMinute] = splitLocalTime(start);
    for (let isLastDay = false; !isLastDay; date = addDays(date, 1), startMinute = 0) {
      const endsOvernight = addDays(date, 1) === endDate && endMinute <= LAST_NIGHT_MINUTE;
      isLastDay = date === endDate || endsOvernight;
      const closingMinute =
        date === endDate ? endMinute : DAY_MINUTE_COUNT + (endsOvernight ? endMinute : 0);
      const times = timesByDate.get(date) ?? [];
      if (hasTimes && !isUnknown) times.push([startMinute, closingMinute]);
      timesByDate.set(date, times);
    }
  }
  return timesByDate;
}

function evaluatePeriods(openingHours: string, firstYear: number): OpeningPeriod[] {
  const hours = parseOpeningHours(openingHours);
  const dates = listEvaluationDates(hours, firstYear);
  const hasTimes = STATED_TIME.test(openingHours) && !SOLAR_TIME.test(openingHours);
  const timesByDate = evaluateDays(hours, dates, hasTimes);
  const datesByWeekday = groupBy(dates, getIsoWeekday);
  const dateGroups = groupBy(
    dates.filter((date) => timesByDate.has(date)),
    (date) => `${getIsoWeekday(date)} ${timesByDate.get(date)?.join()}`,
  );
  const weekdayPeriods = [...dateGroups.values()].flatMap((openDates) => {
    const weekday = getIsoWeekday(openDates[0]);
    const periods = hours.isWeekStable()
      ? [{ weekdays: [weekday], ...WHOLE_YEAR, closedDays: [] }]
      : listWeekdayPeriods(weekday, datesByWeekday.get(weekday)!, new Set(openDates));
    return periods.map((period) => ({ ...period, times: timesByDate.get(openDates[0])! }));
  });
  const groups = groupBy(weekdayPeriods, (period) => JSON.stringify({ ...period, weekdays: [] }));
  return Array.from(groups.values(), (periods) => {
    const { closedDays, ...period } = periods[0];
    const weekdays = periods.flatMap((member) => member.weekdays).sort();
    return { ...period, weekdays, ...(closedDays.length > 0 && { closedDays }) };
  });
}

/**
 * Evaluates the opening hours of a place into periods that a device can read without the library.
 * Returns null when the hours are absent, free text, or not the same each year.
 */
export function deriveOpeningSchedule(
  { practicalInfo }: { practicalInfo?: PracticalInfo },
  firstYear = new Date().getFullYear(),
): { periods: OpeningPeriod[] } | null {
  const openingHours = practicalInfo?.openingHours;
  if (!openingHours || UNREPEATABLE_RULE.test(openingHours)) return null;
  const cacheKey = `${firstYear} ${openingHours}`;
  let periods = periodCache.get(cacheKey);
  try {
    periods ??= evaluatePeriods(openingHours, firstYear);
  } catch {
    // The library throws for a value outside its syntax.
    periods = [];
  }
  periodCache.set(cacheKey, periods);
  return periods.length > 0 ? { periods } : null;
}
