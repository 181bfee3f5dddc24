import { groupBy } from '@vadrouille/domain/collections/group-by';
import {
  getAnnualDay,
  isInAnnualRange,
  type MarketPeriod,
  WHOLE_YEAR,
} from '@vadrouille/domain/places/market-schedule';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { getIsoWeekday, listDates } from '@vadrouille/domain/weather/paris-days';
import { LRUCache } from 'lru-cache';
import OpeningHours from 'opening_hours';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Every `MM-DD` of a leap year. */
const ANNUAL_DAYS = listDates('2024-01-01', 366).map(getAnnualDay);

/** Within 12 years, each day of the year but 29 February falls on each weekday. */
const CYCLE_DAY_COUNT = 12 * 366;

/** Selects the national holidays. The library reads the position only from strings. */
const FRANCE = {
  lat: '46.5' as unknown as number,
  lon: '2.5' as unknown as number,
  address: { country_code: 'fr', state: '' },
};

/** Indexes in `ANNUAL_DAYS`. */
type DayRun = [first: number, last: number];

const periodCache = new LRUCache<string, MarketPeriod[]>({ max: 10_000 });

/** The library works in the local time of the process. */
export function createLocalTime(date: string, time: string): Date {
  return new Date(`${date}T${time}`);
}

/** Keeps the `dates` on which an opening starts, or lasts past noon. */
function filterOpenDates(hours: OpeningHours, dates: readonly string[]): string[] {
  const openDays = new Set<string>();
  // The previous day is included, so that an opening past midnight does not seem to start then.
  const from = new Date(createLocalTime(dates[0]!, '00:00').getTime() - DAY_MS);
  const to = createLocalTime(dates.at(-1)!, '23:59');
  for (const [start, end, isUnknown] of hours.getOpenIntervals(from, to)) {
    // A comment makes its rule "unknown". Without a time range, such a rule states no opening.
    if (isUnknown && end.getTime() - start.getTime() > DAY_MS) continue;
    openDays.add(start.toDateString());
    const noon = new Date(start.getFullYear(), start.getMonth(), start.getDate() + 1, 12);
    for (; noon < end; noon.setDate(noon.getDate() + 1)) openDays.add(noon.toDateString());
  }
  return dates.filter((date) => openDays.has(createLocalTime(date, '12:00').toDateString()));
}

/** Groups `openDays` into runs. A closure of less than a week does not end a run. */
function listRuns(openDays: ReadonlySet<string>): DayRun[] {
  const runs: DayRun[] = [];
  for (const [index, annualDay] of ANNUAL_DAYS.entries()) {
    if (!openDays.has(annualDay)) continue;
    const run = runs.at(-1);
    if (run && index - run[1] <= WEEKDAYS.length) run[1] = index;
    else runs.push([index, index]);
  }
  const [firstRun, lastRun] = [runs[0], runs.at(-1)];
  if (!firstRun || !lastRun) return runs;
  if (firstRun[0] + ANNUAL_DAYS.length - lastRun[1] > WEEKDAYS.length) return runs;
  if (runs.length === 1) return [[0, ANNUAL_DAYS.length - 1]];
  return [...runs.slice(1, -1), [lastRun[0], firstRun[1]]];
}

/** Takes each day of the year from the first of `dates` that has it. */
export function listWeekdayPeriods(
  weekday: number,
  dates: readonly string[],
  openDates: ReadonlySet<string>,
): Required<MarketPeriod>[] {
  const openDays = new Set<string>();
  for (const [annualDay, [date]] of groupBy(dates, getAnnualDay)) {
    if (openDates.has(date)) openDays.add(annualDay);
  }
  if (openDays.has('02-28')) openDays.add('02-29');
  return listRuns(openDays).map(([first, last]) => {
    const range = { start: ANNUAL_DAYS[first]!, end: ANNUAL_DAYS[last]! };
    const closedDays = ANNUAL_DAYS.filter(
      (annualDay) => isInAnnualRange(annualDay, range) && !openDays.has(annualDay),
    );
    return { weekdays: [weekday], ...range, closedDays };
  });
}

/** Lists the dates that determine every day of `hours`, from `firstYear` on. */
export function listEvaluationDates(hours: OpeningHours, firstYear: number): string[] {
  return listDates(`${firstYear}-01-01`, hours.isWeekStable() ? WEEKDAYS.length : CYCLE_DAY_COUNT);
}

/** Throws for a value outside the library's syntax. */
export function parseOpeningHours(openingHours: string): OpeningHours {
  return new OpeningHours(openingHours, FRANCE);
}

function evaluatePeriods(hours: OpeningHours, firstYear: number): MarketPeriod[] {
  const isWeekly = hours.isWeekStable();
  const dates = listEvaluationDates(hours, firstYear);
  const openDates = new Set(filterOpenDates(hours, dates));
  if (openDates.size === 0) return [];
  if (isWeekly) return [{ weekdays: [...openDates].map(getIsoWeekday).sort(), ...WHOLE_YEAR }];

  const datesByWeekday = groupBy(dates, getIsoWeekday);
  const allPeriods = WEEKDAYS.flatMap((weekday) =>
    listWeekdayPeriods(weekday, datesByWeekday.get(weekday) ?? [], openDates),
  );
  const groups = groupBy(allPeriods, ({ start, end }) => start + end).values();
  return Array.from(groups, (periods) => {
    const [{ start, end, closedDays: candidateDays }] = periods;
    const closedDays = candidateDays.filter((annualDay) =>
      periods.every((period) => period.closedDays.includes(annualDay)),
    );
    const weekdays = periods.flatMap((period) => period.weekdays);
    return { weekdays, start, end, ...(closedDays.length > 0 && { closedDays }) };
  });
}

/** Drops the rules for school holidays, which vary by zone, and the openings on public holidays. */
function removeHolidayRules(openingHours: string): string {
  return openingHours
    .split(';')
    .flatMap((rule) => {
      if (/\bSH\b/.test(rule)) return [];
      if (/\b(?:off|closed)\b/.test(rule)) return rule;
      const weekdayRule = rule.replace(/\bPH ?, ?|(?<=[a-z]), ?PH\b/g, '');
      return /^\s*PH\b/.test(weekdayRule) ? [] : weekdayRule;
    })
    .join(';');
}

/**
 * Lists the weekdays and parts of the year in which an OpenStreetMap `opening_hours` value opens,
 * from `firstYear` on. Free text has none.
 */
export function listOpeningPeriods(
  openingHours: string,
  firstYear = new Date().getFullYear(),
): MarketPeriod[] {
  const cacheKey = `${firstYear} ${openingHours}`;
  let periods = periodCache.get(cacheKey);
  try {
    periods ??= evaluatePeriods(parseOpeningHours(removeHolidayRules(openingHours)), firstYear);
  } catch {
    // The library throws for a value outside its syntax.
    periods = [];
  }
  periodCache.set(cacheKey, periods);
  return periods;
}
