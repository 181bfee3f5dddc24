import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns the text that screen readers announce for `day`. */
export function useWeatherDayLabel(day: WeatherDay, isToday: boolean): string {
  const { t } = useTranslation('weather');
  const { formatTemperature, formatSpeed, formatPrecipitation } = useFormatters();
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
    day.isFavorable && t('favorable'),
    day.source === 'climatology' && t('typical'),
  ];
  return labelParts.filter(Boolean).join('. ');
}
