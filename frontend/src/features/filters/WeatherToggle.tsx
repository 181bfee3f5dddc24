import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { useWeatherCoverage } from '@/features/weather/useWeatherCoverage';

import { selectPeriod, useFiltersStore } from './filtersStore';

export function WeatherToggle(): ReactElement {
  const { t } = useTranslation('weather');
  const source = useWeatherCoverage()?.source ?? 'unknown';
  const favorableWeather = useFiltersStore((filters) => filters.favorableWeather);
  return (
    <View style={styles.container}>
      <Switch
        label={t(`toggle.${source}`)}
        labelVariant="caption"
        labelAlign="right"
        value={favorableWeather}
        onValueChange={(value) => selectPeriod({ favorableWeather: value })}
      />
    </View>
  );
}

// On a narrow window the label wraps, and the row wraps only below `flexBasis`.
const styles = StyleSheet.create({
  container: { flexGrow: 1, flexBasis: 140, alignItems: 'flex-end' },
});
