import { groupBy } from '@vadrouille/domain/collections/group-by';
import { getMarketSchedule } from '@vadrouille/domain/places/market-days';
import { type AnnualRange, createMonthRange } from '@vadrouille/domain/places/market-schedule';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import { getWeekdayTimestamp, useDateFormatter } from '@/i18n/useDateFormatter';

const WEEKDAY_COUNT = 7;

/** More periods are a monthly or fortnightly rule, which only the opening hours state. */
const MAX_LISTED_PERIOD_COUNT = 2;

/** A leap year, so that every `MM-DD` is a date. */
const REFERENCE_YEAR = 2024;

interface MarketDayGroup {
  /** Only "Every day" for all seven, and none when they are unknown. */
  dayNames: string[];
  /** When in the year, as written within a sentence. Empty for the whole year. */
  season: string;
}

/** Describes when a market is open: one group for each set of weekdays that share a season. */
export function useMarketDayGroups(
  place: PlaceSummary,
  formatName: 'shortWeekday' | 'longWeekday',
): MarketDayGroup[] {
  const { t } = useTranslation('places');
  const formatDate = useDateFormatter();
  if (place.category !== 'market') return [];

  function listDayNames(weekdays: readonly number[] = []): string[] {
    if (weekdays.length === WEEKDAY_COUNT) return [t('everyDay')];
    return [...weekdays].sort().map((day) => formatDate(getWeekdayTimestamp(day), formatName));
  }

  function formatAnnualRange({ start, end }: AnnualRange): string {
    const [firstMonth, lastMonth] = [parseInt(start, 10), parseInt(end, 10)];
    const months = createMonthRange(firstMonth, lastMonth);
    const hasWholeMonths = start === months.start && end === months.end;
    const [first = '', last = ''] = [start, end].map((day) =>
      formatDate(`${REFERENCE_YEAR}-${day}`, hasWholeMonths ? 'monthName' : 'compactDate'),
    );
    if (!hasWholeMonths) return start === end ? first : t('period.dates', { first, last });
    const monthCount = ((lastMonth - firstMonth + 12) % 12) + 1;
    if (monthCount === 12) return '';
    if (monthCount <= 2)
      return t(monthCount === 1 ? 'period.month' : 'period.pair', { first, last });
    return t(/^[aeiou]/i.test(first) ? 'period.elidedRange' : 'period.range', { first, last });
  }

  const { season, periods } = getMarketSchedule(place);
  if (season) {
    return [{ dayNames: listDayNames(place.marketWeekdays), season: t(`season.${season}`) }];
  }
  return Array.from(groupBy(periods, ({ weekdays }) => weekdays.join()).values(), (group) => ({
    dayNames: listDayNames(group[0].weekdays),
    season:
      group.length > MAX_LISTED_PERIOD_COUNT
        ? t('period.someWeeks')
        : group.map(formatAnnualRange).join(', '),
  }))
    .filter((group) => group.dayNames.length > 0 || group.season !== '')
    .sort((left, right) => Number(left.season !== '') - Number(right.season !== ''));
}
