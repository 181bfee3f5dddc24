import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { WEEKEND_OPTION } from '@vadrouille/domain/weather/day-options';
import { useTranslation } from 'react-i18next';

import { useParisDate } from '@/features/weather/useParisDate';
import { getMonthTimestamp, useDateFormatter } from '@/i18n/useDateFormatter';

interface PeriodLabels {
  formatDayOption: (option: string) => string;
  /** Returns the name as written within a sentence. `month` is 1 for January. */
  formatMonthName: (month: number) => string;
}

export function usePeriodLabels(): PeriodLabels {
  const { t } = useTranslation(['filters', 'weather']);
  const formatDate = useDateFormatter();
  const today = useParisDate();

  function formatDayOption(option: string): string {
    if (option === WEEKEND_OPTION) return t('day.weekend');
    return option === today ? t('weather:today') : capitalizeText(formatDate(option, 'shortDay'));
  }

  return {
    formatDayOption,
    formatMonthName: (month) => formatDate(getMonthTimestamp(month), 'monthName'),
  };
}
