import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';
import { SLOPE_COLORS } from '@/theme/slopeColors';
import { useTheme } from '@/theme/useTheme';

import { SLOPE_THRESHOLDS_PCT } from './plotGeometry';

export function SlopeLegend(): ReactElement {
  const { t } = useTranslation('trails');
  const { formatPercent } = useFormatters();
  const { scheme } = useTheme();

  function formatSlopeRange(classIndex: number): string {
    const minPct = SLOPE_THRESHOLDS_PCT[classIndex - 1] ?? 0;
    const maxPct = SLOPE_THRESHOLDS_PCT[classIndex];
    return maxPct === undefined
      ? `≥${formatPercent(minPct)}`
      : `${minPct}–${formatPercent(maxPct)}`;
  }

  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="micro" color="textSecondary" style={styles.title}>
        {t('chart.slope')}
      </Text>
      {SLOPE_COLORS[scheme].map((color, classIndex) => (
        <View key={color} style={[styles.item, { borderColor: color }]}>
          <Text variant="micro" color="textSecondary" align="center" style={styles.label}>
            {formatSlopeRange(classIndex)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxs },
  title: { marginRight: spacing.sm },
  item: { flexGrow: 1, paddingTop: spacing.xxs, borderTopWidth: 6 },
  label: { fontWeight: '400' },
});
