import { range } from 'd3-array';
import OpeningHours, { type nominatim_object } from 'opening_hours';

// The syntax: https://wiki.openstreetmap.org/wiki/Conditional_restrictions

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MONTH = `(${MONTHS.join('|')})`;
const LONG_MONTH_PATTERN =
  /\b(?:january|february|march|april|june|july|august|sept(?:ember)?|october|november|december)\b/gi;

/** Each is as long as in the mountains, where a wrong estimate costs most. */
const SEASONS: [pattern: RegExp, months: string][] = [
  [/\b(?:winter|hiver)\b/gi, 'Nov-Apr'],
  [/\b(?:spring|printemps)\b/gi, 'Apr-Jun'],
  [/\bsummer\b|été/gi, 'Jun-Sep'],
  [/\b(?:autumn|fall|automne)\b/gi, 'Sep-Oct'],
];

/** Selects the public holidays. */
const FRANCE = { address: { country_code: 'fr', state: '' } } as nominatim_object;

export const HOURS = range(24);

/** Rewrites the frequent misspellings of dates in the syntax of `opening_hours`. */
function normalizeDates(condition: string): string {
  const getMonthName = (month: string): string => MONTHS[Number(month) - 1] ?? month;
  const createPattern = (source: string): RegExp => new RegExp(source, 'gi');
  return SEASONS.reduce((text, [pattern, months]) => text.replace(pattern, months), condition)
    .replace(LONG_MONTH_PATTERN, (name) => name.slice(0, 3))
    .replace(
      /(\d{4})-(\d\d)-(\d\d)/g,
      (_, year: string, month: string, day: string) => `${year} ${getMonthName(month)} ${day}`,
    )
    .replace(
      /\b(\d\d?)(?:\/(\d\d)\/?|\.(\d\d)\.)(\d{4})?/g,
      (_, day: string, slashMonth: string | undefined, dotMonth: string, year = '') =>
        `${year} ${getMonthName(slashMonth ?? dotMonth)} ${day}`,
    )
    .replace(createPattern(String.raw`(^|[-,;]) *(\d\d?) ${MONTH}\b`), '$1$3 $2')
    .replace(createPattern(String.raw`${MONTH} (\d\d?) (\d{4})`), '$3 $1 $2')
    .replace(
      createPattern(String.raw`(\d{4}) ${MONTH} *- *(\d{4}) ${MONTH}(?! *\d)`),
      (_, startYear: string, startMonth: string, endYear: string, endMonth: string) => {
        const monthIndex = MONTHS.findIndex(
          (name) => name.toLowerCase() === endMonth.toLowerCase(),
        );
        const lastDay = new Date(Date.UTC(Number(endYear), monthIndex + 1, 0)).getUTCDate();
        return `${startYear} ${startMonth} 01-${endYear} ${endMonth} ${lastDay}`;
      },
    );
}

/**
 * Returns whether `condition` is true in each hour of `date`, or undefined if it is not dated, as
 * for "snow".
 */
export function evaluateCondition(condition: string, date: string): boolean[] | undefined {
  try {
    const schedules = condition
      .split(/\s+AND\s+/i)
      .map((part) => new OpeningHours(normalizeDates(part).trim(), FRANCE));
    // The library reads a `Date` in the time zone of the process, as this constructor does.
    const times = HOURS.map((hour) => new Date(`${date}T${String(hour).padStart(2, '0')}:30`));
    if (schedules.some((schedule) => times.some((time) => schedule.getUnknown(time)))) {
      return undefined;
    }
    return times.map((time) => schedules.every((schedule) => schedule.getState(time)));
  } catch {
    return undefined;
  }
}
