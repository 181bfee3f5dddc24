import type { PlaceCategory } from '@vadrouille/domain/places/category';
import {
  type MarketPeriod,
  type MarketSchedule,
  WHOLE_YEAR,
} from '@vadrouille/domain/places/market-schedule';
import { parseMarketSeason } from '@vadrouille/domain/places/market-season';
import type { PracticalInfo } from '@vadrouille/domain/places/practical-info';

import { listOpeningPeriods } from './opening-periods';

interface MarketEvidence {
  category: PlaceCategory;
  marketWeekdays?: readonly number[];
  practicalInfo?: PracticalInfo;
}

function listSourcePeriods({ category, practicalInfo }: MarketEvidence): MarketPeriod[] {
  const openingHours = category === 'market' && practicalInfo?.openingHours;
  return openingHours ? listOpeningPeriods(openingHours) : [];
}

/** Lists the stated `marketWeekdays` of `place`, and those of its opening hours. */
export function listMarketWeekdays(place: MarketEvidence): number[] {
  const openWeekdays = listSourcePeriods(place).flatMap(({ weekdays }) => weekdays);
  return [...new Set([...(place.marketWeekdays ?? []), ...openWeekdays])].sort();
}

/**
 * Takes a market's season from its opening hours, or else from its name. Returns null for a market
 * that opens every week, and for any other place.
 */
export function deriveMarketSchedule(
  place: MarketEvidence & { name: string },
): MarketSchedule | null {
  if (place.category !== 'market') return null;
  const weekdays = listMarketWeekdays(place);
  const periods = listSourcePeriods(place);
  if (periods.every(({ start, end }) => start === WHOLE_YEAR.start && end === WHOLE_YEAR.end)) {
    const openingHours = place.practicalInfo?.openingHours ?? '';
    // Free text or a comment describes the whole market only when the value has one rule.
    const remark = openingHours.includes(';') ? '' : openingHours;
    const season = parseMarketSeason(remark, weekdays) ?? parseMarketSeason(place.name, weekdays);
    if (season) return season;
    if (!periods.some(({ closedDays }) => closedDays)) return null;
  }
  const otherWeekdays = weekdays.filter(
    (weekday) => !periods.some((period) => period.weekdays.includes(weekday)),
  );
  if (otherWeekdays.length === 0) return { periods };
  return { periods: [{ weekdays: otherWeekdays, ...WHOLE_YEAR }, ...periods] };
}
