import type { WeatherSummary } from '@vadrouille/domain/weather/weather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { useTodayWeatherText } from './useTodayWeatherText';
import { WeatherIcon } from './WeatherIcon';

/** Today's icon and high, at the end of a card's row. */
export function TodayWeather({
  weather,
}: {
  weather: WeatherSummary['weatherToday'];
}): ReactElement {
  const isForecast = weather.source === 'forecast';
  const text = useTodayWeatherText(weather)?.text;
  return (
    <View style={styles.row}>
      <WeatherIcon condition={weather.condition} size={18} />
      <Text
        variant={isForecast ? 'label' : 'caption'}
        color={isForecast ? 'text' : 'textSecondary'}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
