import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import { getMonthTimestamp, useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

export function useTypicalHighText({ typicalMonth }: PlaceSummary): string | undefined {
  const { t } = useTranslation('places');
  const { formatDegrees } = useFormatters();
  const formatDate = useDateFormatter();
  if (!typicalMonth) return undefined;
  return t('typicalHigh', {
    high: formatDegrees(typicalMonth.avgHighC),
    month: formatDate(getMonthTimestamp(typicalMonth.month), 'monthName'),
  });
}
