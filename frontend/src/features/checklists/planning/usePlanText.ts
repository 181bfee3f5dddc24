import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { WeatherProblem } from '@vadrouille/domain/planning/plan-day';
import { createDayOutlook } from '@vadrouille/domain/weather/day-outlook';
import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useDayOutlookFormatter } from '@/features/weather/useDayOutlookFormatter';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

interface PlanText {
  formatPlanDate: (date: string) => string;
  /** For use inside a sentence. `date` must be less than a week away. */
  formatWeekday: (date: string) => string;
  describeDay: (day: WeatherDay) => string;
  describeHighestPoint: (day: WeatherDay) => string;
  describeProblem: (problem: WeatherProblem, date: string) => string;
}

export function usePlanText(): PlanText {
  const { t } = useTranslation(['planning', 'weather']);
  const { formatPrecipitation, formatSpeed, formatTemperature } = useFormatters();
  const formatDate = useDateFormatter();
  const formatOutlook = useDayOutlookFormatter();
  const today = useParisDate();
  const valueFormatters = {
    rain: formatPrecipitation,
    snow: formatPrecipitation,
    wind: formatSpeed,
    heat: formatTemperature,
    cold: formatTemperature,
  };

  function formatPlanDate(date: string): string {
    if (date === today) return t('weather:today');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return capitalizeText(formatDate(date, isCurrentYear ? 'longDay' : 'fullDate'));
  }

  function formatWeekday(date: string): string {
    return date === today ? t('bestDay.today') : formatDate(date, 'longWeekday');
  }

  function describeDay(day: WeatherDay): string {
    return formatOutlook(createDayOutlook(day));
  }

  function describeProblem(
    { kind, value, isAtHighestPoint }: WeatherProblem,
    date: string,
  ): string {
    const weekday = formatWeekday(date);
    const when = date === today ? weekday : t('problem.onDay', { weekday });
    const problem = t(`problem.${kind}`, { value: valueFormatters[kind](value), when });
    return isAtHighestPoint ? t('problem.atHighestPoint', { problem }) : problem;
  }

  return {
    formatPlanDate,
    formatWeekday,
    describeDay,
    describeHighestPoint: (day) => t('highestPoint', { outlook: describeDay(day).toLowerCase() }),
    describeProblem,
  };
}
