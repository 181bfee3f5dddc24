import { getIsoWeekday } from '../weather/paris-days';
import type { PlaceSummary } from './place';

/** False only for a market that is not held on `date`, or whose days are unknown. */
export function isAvailableOnDate(
  { category, marketWeekdays = [] }: Pick<PlaceSummary, 'category' | 'marketWeekdays'>,
  date: string,
): boolean {
  return category !== 'market' || marketWeekdays.includes(getIsoWeekday(date));
}

/** True only for a market whose known days exclude `date`. */
export function isClosedOnDate(
  place: Pick<PlaceSummary, 'category' | 'marketWeekdays'>,
  date: string,
): boolean {
  return Boolean(place.marketWeekdays?.length) && !isAvailableOnDate(place, date);
}
