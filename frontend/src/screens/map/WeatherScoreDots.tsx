import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAP_COLORS, WEATHER_SCORE_COLORS } from '@/theme/mapColors';
import { radii, spacing } from '@/theme/metrics';

interface WeatherScoreDotsProps {
  score: number;
  style?: StyleProp<ViewStyle>;
}

/** One filled dot per favorable day, so that the score does not depend on color alone. */
export function WeatherScoreDots({ score, style }: WeatherScoreDotsProps): ReactElement {
  const color = WEATHER_SCORE_COLORS[score];
  return (
    <View style={[styles.badge, style]}>
      {Array.from({ length: SCORED_DAY_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { borderColor: color }, index < score && { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: MAP_COLORS.outline,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, borderWidth: 1 },
});
