import { groupBy } from '@vadrouille/domain/collections/group-by';
import { OPENING_HOURS_WEEKDAYS } from '@vadrouille/domain/places/practical-info';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { getIsoWeekday } from '@vadrouille/domain/weather/paris-days';
import { z } from 'zod';

const WEEKDAY_NAMES = ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'];
const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})s?`;
const WEEKDAY_RANGE = new RegExp(String.raw`\bdu (${WEEKDAY}) (?:matin )?au (${WEEKDAY})\b`, 'g');
const WEEKDAY_EXCEPTION = new RegExp(
  String.raw`\b(?:sauf|fermee?s?) (?:les? )?${WEEKDAY}(?: et (?:les? )?${WEEKDAY})?`,
  'g',
);
const WEEKDAY_SUFFIX = new RegExp(
  String.raw`\s(?:[-–:] |\(|du |le |des? )?${WEEKDAY}(?: (?:et|&) (?:du )?${WEEKDAY})?(?: matin| soir| après-midi)?\)?(?= [-–]| à | de |$)`,
  'i',
);
const MONTHLY_WORDS =
  /\b(?:mensuel\w*|(?:du|chaque|par) mois|quinze jours|sur deux|semaines (?:im)?paires)\b/;

const MONTH_TOKENS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Days. A shorter period is an event, and a period of `ALL_YEAR_MIN_DAY_COUNT` has no season. */
const SEASON_MIN_DAY_COUNT = 28;
const ALL_YEAR_MIN_DAY_COUNT = 330;

/** Dates on one weekday that make a market weekly, if they are at most this many days apart on average. */
const WEEKLY_MIN_DATE_COUNT = 4;
const WEEKLY_MAX_INTERVAL_DAYS = 10;

const WINTER_DATE = /-(?:12|01|02)-/;

const periodSchema = z.tuple([z.iso.date(), z.iso.date()]);
type Period = z.infer<typeof periodSchema>;

interface MarketDays {
  marketWeekdays: number[];
  /** Present for a seasonal market with known weekdays. */
  openingHours?: string;
}

function countDays([start, end]: Period): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

function findWeekdayIndex(word: string): number {
  return WEEKDAY_NAMES.findIndex((name) => word.startsWith(name));
}

function listStatedWeekdays(text: string): number[] {
  const normalizedText = normalizeSearchText(text);
  const exceptions = normalizedText.match(WEEKDAY_EXCEPTION)?.join(' ') ?? '';
  const words = normalizedText.replace(WEEKDAY_RANGE, (_range, first: string, last: string) =>
    WEEKDAY_NAMES.slice(findWeekdayIndex(first), findWeekdayIndex(last) + 1).join(' '),
  );
  return WEEKDAY_NAMES.flatMap((name, index) =>
    words.includes(name) && !exceptions.includes(name) ? index + 1 : [],
  );
}

function createMarketDays(marketWeekdays: number[], season?: Period): MarketDays {
  if (!season || marketWeekdays.length === 0) return { marketWeekdays };
  const range = season.map(
    (date) => `${MONTH_TOKENS[Number(date.slice(5, 7)) - 1]} ${date.slice(8)}`,
  );
  const weekdays = marketWeekdays.map((weekday) => OPENING_HOURS_WEEKDAYS[weekday - 1]);
  return { marketWeekdays, openingHours: `${range.join('-')}: ${weekdays.join(',')}` };
}

/** An export omits past dates, so dates that reach into winter indicate no season. */
function readWeeklyDates(dates: readonly string[]): MarketDays | undefined {
  const weeklyGroups = [...groupBy(dates, getIsoWeekday)].filter(
    ([, group]) =>
      group.length >= WEEKLY_MIN_DATE_COUNT &&
      countDays([group[0], group.at(-1)!]) / (group.length - 1) <= WEEKLY_MAX_INTERVAL_DAYS,
  );
  if (weeklyGroups.length === 0) return undefined;
  const season: Period = [dates[0]!, dates.at(-1)!];
  const hasSeason =
    !dates.some((date) => WINTER_DATE.test(date)) && countDays(season) < ALL_YEAR_MIN_DAY_COUNT;
  return createMarketDays(
    weeklyGroups.map(([weekday]) => weekday).sort(),
    hasSeason ? season : undefined,
  );
}

/**
 * Reads a market's days from `periodList` ("2025-04-06<->2025-10-26|…"), its name and its
 * description. Returns undefined for a one-off or monthly event.
 */
export function readMarketDays(
  periodList: string,
  name: string,
  description: string,
): MarketDays | undefined {
  if (MONTHLY_WORDS.test(normalizeSearchText(`${name} ${description}`))) return undefined;
  const periods = periodList
    .split('|')
    .flatMap((text) => {
      const period = periodSchema.safeParse(text.split('<->')).data;
      return period ? [period] : [];
    })
    .sort((left, right) => countDays(right) - countDays(left));
  const [longest] = periods;
  if (longest && countDays(longest) < SEASON_MIN_DAY_COUNT) {
    const dates = periods.filter((period) => countDays(period) === 0).map(([date]) => date);
    return readWeeklyDates([...new Set(dates)].sort());
  }
  const namedWeekdays = listStatedWeekdays(name);
  const weekdays = namedWeekdays.length > 0 ? namedWeekdays : listStatedWeekdays(description);
  // Several periods may be consecutive parts of a year.
  const hasSeason = periods.length === 1 && longest && countDays(longest) < ALL_YEAR_MIN_DAY_COUNT;
  return createMarketDays(weekdays, hasSeason ? longest : undefined);
}

/** "Marché de Solesmes - Mercredi" gives "Marché de Solesmes". */
export function removeWeekdays(marketName: string): string {
  return marketName.replace(WEEKDAY_SUFFIX, '');
}
