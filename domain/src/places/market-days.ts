import { getIsoWeekday } from '../weather/paris-days';
import { listCurrentPeriods, type MarketSchedule, WHOLE_YEAR } from './market-schedule';
import { parseMarketSeason, SEASON_RULES } from './market-season';
import type { PlaceSummary } from './place';

type Market = Pick<PlaceSummary, 'name' | 'category' | 'marketWeekdays' | 'marketSchedule'>;

/** A copy stored on a device may lack `marketSchedule`, and then has the season of its name. */
export function getMarketSchedule(market: Market): MarketSchedule {
  const { name, marketWeekdays: weekdays = [], marketSchedule } = market;
  return (
    marketSchedule ??
    parseMarketSeason(name, weekdays) ?? { periods: [{ weekdays, ...WHOLE_YEAR }] }
  );
}

/** False only for a market that is not known to be open on `date`. */
export function isAvailableOnDate(place: Market, date: string): boolean {
  return (
    place.category !== 'market' ||
    listCurrentPeriods(getMarketSchedule(place).periods, date).some(({ weekdays }) =>
      weekdays.includes(getIsoWeekday(date)),
    )
  );
}

/** True only for a market that is known not to be open on `date`. */
export function isClosedOnDate(place: Market, date: string): boolean {
  if (place.category !== 'market') return false;
  const { season, periods } = getMarketSchedule(place);
  const possiblePeriods = season
    ? [{ weekdays: place.marketWeekdays ?? [], ...SEASON_RULES[season].extent }]
    : periods;
  return listCurrentPeriods(possiblePeriods, date).every(
    ({ weekdays }) => weekdays.length > 0 && !weekdays.includes(getIsoWeekday(date)),
  );
}
