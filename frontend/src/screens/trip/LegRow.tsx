import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { RouteWarning } from '@vadrouille/domain/routing/route';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getGapKind } from '@/features/directions/routeGaps';
import { WARNING_STYLES } from '@/features/directions/routeWarnings';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { TidalPassageBanner } from '@/features/tides/TidalPassageBanner';
import { getFutureDate } from '@/features/trips/fetchLeg';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { saveRecentRoute } from '@/services/offline/recentRoutes';
import { showToast } from '@/services/toasts';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import type { TripLeg } from './useTripLegs';

/** The route becomes a recent one, which directions reuse when the server does not respond. */
async function openLeg(tripId: string, leg: TripLeg): Promise<void> {
  const { to, route } = leg;
  // The car is at the start of the route, which may be far from the stop.
  const start = route?.geometry.coordinates[0];
  const from = formatPointQuery(start ? getCoordinates(start) : leg.from);
  if (route) {
    await saveRecentRoute({ to }, route).catch(() =>
      showToast({ tone: 'error', message: (t) => t('storage.routeNotSaved') }),
    );
  }
  router.push({
    pathname: '/trip/[id]/leg',
    params: { id: tripId, stop: to.id, from, start: from, mode: 'car' },
  });
}

function isDanger(warning: RouteWarning): boolean {
  return WARNING_STYLES[warning].tone === 'danger';
}

function useLegText(leg: TripLeg): {
  title: string;
  notes: string[];
} {
  const { t } = useTranslation(['trips', 'directions']);
  const { formatDistance, formatDuration } = useFormatters();
  const { status, route, noRouteCode, error } = leg;
  const today = useParisDate();
  const formatDate = useDateFormatter();
  const describeRouteError = useRouteErrorText();
  if (route) {
    const notes: string[] = route.warnings
      .filter((warning) => !isDanger(warning))
      .map((warning) => t(`directions:warnings.${warning}`));
    const gapKind = getGapKind(route);
    if (route.avoidsClosure) notes.push(t('directions:detour'));
    if (gapKind) {
      const key = gapKind === 'car' ? 'leg.gap' : (`directions:destinationGap.${gapKind}` as const);
      notes.push(t(key, { distance: formatDistance(route.destinationGapM / 1000) }));
    }
    if (route.date && route.date !== (getFutureDate(leg.date) ?? today)) {
      notes.push(t('directions:otherDay', { day: formatDate(route.date, 'longDay') }));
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
  const { t } = useTranslation(['trips', 'common', 'directions']);
  const styles = useStyles();
  const { title, notes } = useLegText(leg);
  const railStyle = [styles.rail, leg.route && styles.roadRail];
  const row = (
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
  return (
    <>
      {row}
      {leg.route?.warnings.filter(isDanger).map((warning) => (
        <View key={warning} style={styles.danger}>
          {warning === 'tidal' && leg.route ? (
            <TidalPassageBanner route={leg.route} />
          ) : (
            <Banner {...WARNING_STYLES[warning]} message={t(`directions:warnings.${warning}`)} />
          )}
        </View>
      ))}
    </>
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
  danger: { marginBottom: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.sm },
}));
