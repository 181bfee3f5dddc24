import type { WeatherSummary } from '@vadrouille/domain/weather/weather';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

export function useTodayWeatherText(
  weather: WeatherSummary['weatherToday'] | undefined,
): { text: string; accessibilityLabel: string } | undefined {
  const { t } = useTranslation('weather');
  const { formatDegrees } = useFormatters();
  if (!weather) return undefined;
  const values = {
    high: formatDegrees(weather.maxTemperatureC),
    condition: t(`condition.${weather.condition}`),
  };
  return {
    text: t(`card.${weather.source}`, values),
    accessibilityLabel: t(`card.${weather.source}Label`, values),
  };
}
