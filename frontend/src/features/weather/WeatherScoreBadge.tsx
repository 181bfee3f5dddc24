import {
  computeWeatherScore,
  SCORED_DAY_COUNT,
} from '@vadrouille/domain/weather/favorable-weather';
import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

/** `days` starts today. Good days are counted only when a forecast covers every scored day. */
export function WeatherScoreBadge({ days }: { days: readonly WeatherDay[] }): ReactElement | null {
  const { t } = useTranslation('weather');
  const score = computeWeatherScore(days);
  const forecastDays = days.slice(0, SCORED_DAY_COUNT).filter((day) => day.source === 'forecast');
  const isForecast = forecastDays.length === SCORED_DAY_COUNT;
  if (score === SCORED_DAY_COUNT) {
    const label = t(isForecast ? 'score.all' : 'score.typical');
    return <Badge tone="success" icon="check-circle" label={label} />;
  }
  return isForecast && score > 0 ? <Badge label={t('score.some', { count: score })} /> : null;
}
