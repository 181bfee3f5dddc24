import type { Trip } from '@vadrouille/domain/trips/trip';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n/useDateFormatter';

/** Returns a function that formats a trip's stop count and date range. */
export function useTripSubtitle(): (trip: Trip) => string {
  const { t } = useTranslation('trips');
  const formatDate = useDateFormatter();
  return function formatSubtitle({ stops }): string {
    const dates = stops.flatMap(({ date }) => date ?? []).sort();
    const rangeEnds = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])];
    const range = rangeEnds.map((date) => formatDate(date, 'compactDate')).join(' – ');
    return [t('stopCount', { count: stops.length }), range].filter(Boolean).join(' · ');
  };
}
