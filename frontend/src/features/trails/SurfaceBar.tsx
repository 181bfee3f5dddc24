import { listSurfaceShares } from '@vadrouille/domain/trails/surface-shares';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { radii, spacing } from '@/theme/metrics';
import { SURFACE_COLORS } from '@/theme/surfaceColors';
import { useTheme } from '@/theme/useTheme';

export function SurfaceBar({ ways }: { ways: TrailWays }): ReactElement | null {
  const { t } = useTranslation('trails');
  const { formatPercent } = useFormatters();
  const { colors, scheme } = useTheme();
  const parts = listSurfaceShares(ways).map(({ surface, sharePct }) => ({
    sharePct,
    backgroundColor: surface ? SURFACE_COLORS[scheme][surface] : colors.border,
    label: `${t(surface ? `surface.${surface}` : 'unknown')} ${formatPercent(sharePct)}`,
  }));
  if (parts.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={[t('statistics.surface'), ...parts.map(({ label }) => label)].join(', ')}
      style={styles.container}
    >
      <View style={styles.bar}>
        {parts.map(({ label, sharePct, backgroundColor }) => (
          <View key={label} style={{ flex: sharePct, backgroundColor }} />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, backgroundColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="micro" color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
  label: { fontWeight: '400' },
});
