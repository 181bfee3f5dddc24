import { ROUTE_WARNINGS } from '@vadrouille/domain/routing/route';
import { getLengthM, measureTrack } from '@vadrouille/domain/trails/track';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import type { DrawingLine } from '@vadrouille/domain/walks/drawing-line';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { WARNING_STYLES } from '@/features/directions/routeWarnings';
import { ROUTED_WALK_ATTRIBUTES } from '@/features/walks/plannedWalk';
import { usePlannedFigures } from '@/features/walks/usePlannedFigures';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface DrawingSummaryProps {
  line: DrawingLine;
  onRetry: () => void;
}

/** The figures of a drawing, and what its walker should know. */
export function DrawingSummary({ line, onRetry }: DrawingSummaryProps): ReactElement {
  const { t } = useTranslation(['walkPlanning', 'directions', 'common']);
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const formatFigures = usePlannedFigures();
  const legs = line.legLines.flatMap(({ leg }) => leg ?? []);
  // A pending leg has no elevation, and would make the climb of the others unknown.
  const statistics = useMemo(() => {
    const lines = line.legLines.flatMap(({ leg, line: points }) => (leg ? [points] : []));
    const track = line.pendingLines.length > 0 && lines.length > 0 ? lines : line.track;
    return track.length > 0
      ? computeTrailStatistics(track, ROUTED_WALK_ATTRIBUTES)
      : { distanceKm: 0, gainM: 0, durationMin: 0 };
  }, [line]);
  const straightKm = getLengthM(measureTrack(line.straightLines)) / 1000;
  const warning = ROUTE_WARNINGS.find((name) => legs.some((leg) => leg.warnings.includes(name)));
  return (
    <>
      <View style={styles.figures}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.text}>
          {formatFigures(statistics)}
        </Text>
        {line.pendingLines.length > 0 && (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
        )}
      </View>
      {straightKm > 0 && (
        <Text variant="caption" color="accentText">
          {t('draw.straight', { distance: formatDistance(straightKm) })}
        </Text>
      )}
      {legs.some((leg) => leg.isDemo) && (
        <Text variant="caption" color="textSecondary">
          {t('directions:demo')}
        </Text>
      )}
      {warning && (
        <Banner {...WARNING_STYLES[warning]} message={t(`directions:warnings.${warning}`)} />
      )}
      {legs.some((leg) => leg.isProvisional) && (
        <Banner
          icon="cloud-off"
          message={t('draw.provisional')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
