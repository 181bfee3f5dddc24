import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { addDays } from '@vadrouille/domain/weather/paris-days';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n/useDateFormatter';

const WEEKDAY_COUNT = 7;
/** Adding an ISO weekday to this date gives a date on that weekday. */
const REFERENCE_SUNDAY = '2000-01-02';

/** Returns "Wed, Sat", or an empty string unless `place` is a market with known days. */
export function useMarketDaysText({ category, marketWeekdays = [] }: PlaceSummary): string {
  const { t } = useTranslation('places');
  const formatDate = useDateFormatter();
  if (category !== 'market') return '';
  if (marketWeekdays.length === WEEKDAY_COUNT) return t('everyDay');
  const names = marketWeekdays.map((weekday) =>
    formatDate(addDays(REFERENCE_SUNDAY, weekday), 'shortWeekday'),
  );
  return capitalizeText(names.join(', '));
}
