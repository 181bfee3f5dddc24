import { getIsoWeekday, listDates } from './paris-days';
import { WEATHER_DAY_COUNT } from './weather';

/** A day option is this value or a YYYY-MM-DD date. */
export const WEEKEND_OPTION = 'weekend';

const SATURDAY = 6;

/** Returns today, the weekend, then the other dates of a weather report. */
export function listDayOptions(today: string): string[] {
  return [today, WEEKEND_OPTION, ...listDates(today, WEATHER_DAY_COUNT).slice(1)];
}

/** Returns no date for an option outside the report. On a Sunday, the weekend is that day alone. */
export function resolveDayOption(option: string, today: string): string[] {
  const firstWeekendDay = Math.max(SATURDAY, getIsoWeekday(today));
  return listDates(today, WEATHER_DAY_COUNT).filter((date) =>
    option === WEEKEND_OPTION ? getIsoWeekday(date) >= firstWeekendDay : date === option,
  );
}
