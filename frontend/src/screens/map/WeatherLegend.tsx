import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useWeatherCoverage } from '@/features/weather/useWeatherCoverage';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { WEATHER_SCORE_COLORS } from '@/theme/mapColors';
import { radii, spacing } from '@/theme/metrics';

import { WeatherScoreDots } from './WeatherScoreDots';

export function WeatherLegend(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const coverage = useWeatherCoverage();
  const isSeasonal = coverage?.source === 'climatology';
  return (
    <View style={styles.legend}>
      <Text variant="micro">{t('weather.legend')}</Text>
      <View aria-hidden style={styles.scores}>
        {WEATHER_SCORE_COLORS.map((backgroundColor, score) => (
          <View key={score} style={[styles.score, { backgroundColor }]}>
            <Text variant="micro" color="onScrim">
              {score}
            </Text>
            <WeatherScoreDots score={score} />
          </View>
        ))}
      </View>
      {(isSeasonal || coverage?.isDemo) && (
        <Text variant="caption" color="textSecondary">
          {t(isSeasonal ? 'weather.seasonal' : 'weather.demo')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  legend: {
    ...shadows.raised,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.sm - spacing.xxs,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
}));
