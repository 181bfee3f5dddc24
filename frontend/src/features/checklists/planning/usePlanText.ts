import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { useTranslation } from 'react-i18next';

import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';

interface PlanText {
  formatPlanDate: (date: string) => string;
  /** For use inside a sentence. `date` must be less than a week away. */
  formatWeekday: (date: string) => string;
}

export function usePlanText(): PlanText {
  const { t } = useTranslation(['planning', 'weather']);
  const formatDate = useDateFormatter();
  const today = useParisDate();

  function formatPlanDate(date: string): string {
    if (date === today) return t('weather:today');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return capitalizeText(formatDate(date, isCurrentYear ? 'longDay' : 'fullDate'));
  }

  function formatWeekday(date: string): string {
    return date === today ? t('bestDay.today') : formatDate(date, 'longWeekday');
  }

  return { formatPlanDate, formatWeekday };
}
