import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_REPORTED_GAP_M } from '@/features/directions/routeGaps';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { useFormatters } from '@/i18n/useFormatters';
import { saveRecentRoute } from '@/services/offline/recentRoutes';
import { showToast } from '@/services/toasts';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import type { TripLeg } from './useTripLegs';

/** The route becomes a recent one, which is where directions look when the server does not answer. */
async function openLeg(tripId: string, leg: TripLeg): Promise<void> {
  const { to, route } = leg;
  // The car is at the start of the route, which may be far from the stop.
  const start = route?.geometry.coordinates[0];
  const from = start ? getCoordinates(start) : leg.from;
  if (route) {
    await saveRecentRoute({ from, to }, route).catch(() =>
      showToast({ tone: 'error', message: (t) => t('storage.routeNotSaved') }),
    );
  }
  router.push({
    pathname: '/trip/[id]/leg',
    params: { id: tripId, stop: to.id, from: formatPointQuery(from), mode: 'car' },
  });
}

function useLegText({ status, route, noRouteCode, error }: TripLeg): {
  title: string;
  notes: string[];
} {
  const { t } = useTranslation(['trips', 'directions']);
  const { formatDistance, formatDuration } = useFormatters();
  const describeRouteError = useRouteErrorText();
  if (route) {
    const notes: string[] = route.warnings.map((warning) => t(`directions:warnings.${warning}`));
    if (route.destinationGapM >= MIN_REPORTED_GAP_M) {
      notes.push(t('leg.gap', { distance: formatDistance(route.destinationGapM / 1000) }));
    }
    const duration = formatDuration(Math.ceil(route.durationS / 60));
    return { title: `${duration} · ${formatDistance(route.distanceM / 1000)}`, notes };
  }
  if (noRouteCode) return { title: t('leg.noRoute'), notes: [t(`leg.${noRouteCode}`)] };
  if (error && status === 'failed')
    return { title: t('leg.failed'), notes: [describeRouteError(error, 'car')] };
  return { title: t('leg.loading'), notes: [] };
}

/** A leg with no route still opens its directions, which offer walking and other map apps. */
export function LegRow({ tripId, leg }: { tripId: string; leg: TripLeg }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const styles = useStyles();
  const { title, notes } = useLegText(leg);
  const railStyle = [styles.rail, leg.route && styles.roadRail];
  return (
    <View style={styles.row}>
      <View style={styles.timeline}>
        <View style={railStyle} />
        <Icon
          name={leg.noRouteCode ? 'wrong-location' : 'directions-car'}
          size={20}
          color={leg.noRouteCode ? 'warning' : 'textSecondary'}
        />
        <View style={railStyle} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {notes.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {notes.join(' ')}
          </Text>
        )}
      </View>
      {leg.status === 'failed' && (
        <IconButton icon="refresh" label={t('common:actions.retry')} onPress={leg.retryRequest} />
      )}
      {leg.status === 'loaded' && (
        <IconButton
          icon={leg.route ? 'navigation' : 'more-horiz'}
          variant={leg.route ? 'primary' : 'surface'}
          label={t(leg.route ? 'leg.navigate' : 'leg.alternatives', { name: leg.to.name })}
          onPress={() => void openLeg(tripId, leg)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  timeline: { width: 54, alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  rail: { flex: 1, width: 2 },
  roadRail: { backgroundColor: colors.borderStrong },
  texts: { flex: 1, paddingVertical: spacing.sm },
}));
