import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/ui/Switch';
import { useWeatherCoverage } from '@/features/weather/useWeatherCoverage';

import { selectPeriod, useFiltersStore } from './filtersStore';

export function WeatherToggle(): ReactElement {
  const { t } = useTranslation('weather');
  const source = useWeatherCoverage()?.source ?? 'unknown';
  const favorableWeather = useFiltersStore((filters) => filters.favorableWeather);
  return (
    <Switch
      label={t(`toggle.${source}`)}
      labelVariant="caption"
      labelAlign="right"
      value={favorableWeather}
      onValueChange={(value) => selectPeriod({ favorableWeather: value })}
    />
  );
}
