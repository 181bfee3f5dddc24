import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import { getWeekdayTimestamp, useDateFormatter } from '@/i18n/useDateFormatter';

const WEEKDAY_COUNT = 7;

/** Returns the names of the days on which a market is held, or only "Every day". */
export function useMarketDayNames(
  { marketWeekdays = [] }: PlaceSummary,
  formatName: 'shortWeekday' | 'longWeekday',
): string[] {
  const { t } = useTranslation('places');
  const formatDate = useDateFormatter();
  if (marketWeekdays.length === WEEKDAY_COUNT) return [t('everyDay')];
  return [...marketWeekdays]
    .sort()
    .map((weekday) => formatDate(getWeekdayTimestamp(weekday), formatName));
}
