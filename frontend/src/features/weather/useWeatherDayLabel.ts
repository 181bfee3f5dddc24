import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

import { hasStormRisk } from './hours/hourGroups';

/** Returns the text that screen readers announce for `day`. */
export function useWeatherDayLabel(day: WeatherDay, isToday: boolean): string {
  const { t } = useTranslation('weather');
  const { formatTemperature, formatSpeed, formatPrecipitation, formatPercent } = useFormatters();
  const formatDate = useDateFormatter();
  const labelParts = [
    t('dayLabel', {
      day: isToday ? t('today') : formatDate(day.date, 'longDay'),
      condition: t(`condition.${day.condition}`),
      low: formatTemperature(day.minTemperatureC),
      high: formatTemperature(day.maxTemperatureC),
      wind: formatSpeed(day.windKmh),
      precipitation: formatPrecipitation(day.precipitationMm),
      uvIndex: day.uvIndex,
    }),
    hasStormRisk(day) && t('stormRisk'),
    day.dryChancePct !== undefined && t('dryChance', { chance: formatPercent(day.dryChancePct) }),
    day.isFavorable && t('favorable'),
    day.source === 'climatology' && t('typical'),
  ];
  return labelParts.filter(Boolean).join('. ');
}
