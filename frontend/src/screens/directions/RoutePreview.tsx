import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { Destination } from '@vadrouille/domain/navigation/navigation-plan';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Checkbox } from '@/components/ui/Checkbox';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { RouteOptionsButton } from '@/features/directions/RouteOptionsButton';
import { TravelModeControl } from '@/features/directions/TravelModeControl';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { StartNotice } from '@/features/navigation/StartNotice';
import { useNavigationStart } from '@/features/navigation/useNavigationStart';
import { getPlaceHref } from '@/features/places/placeNavigation';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { ApiError } from '@/services/api/ApiError';
import { goBackOrReplace } from '@/services/navigation';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { contentColumn, radii, spacing } from '@/theme/metrics';

import { MapAppsSheet } from './MapAppsSheet';
import { OriginPicker } from './OriginPicker';
import { OriginRow } from './OriginRow';
import { ReusedRouteNotice } from './ReusedRouteNotice';
import { RouteDetails } from './RouteDetails';
import { RouteMap } from './RouteMap';
import { useRouteQuery } from './routeQueries';
import { StraightLineNotice } from './StraightLineNotice';
import { useParkingOption } from './useParkingOption';
import { useRouteRequest } from './useRouteRequest';

interface RoutePreviewProps {
  destination: Destination;
  header: ReactElement;
  /** Names the origin while it is at this place. */
  originPlace?: Coordinates & { name: string };
  /** The day of travel, when it is not today. */
  plannedDate?: string;
}

export function RoutePreview({
  destination: place,
  header,
  originPlace,
  plannedDate,
}: RoutePreviewProps): ReactElement {
  const { t } = useTranslation(['directions', 'common']);
  const describeRouteError = useRouteErrorText();
  const { origin, isOriginPicked, isOriginRequired, mode, setMode, setOrigin } =
    useRouteRequest(place);
  const { destination, checkbox: parkingCheckbox } = useParkingOption(place, mode);
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const [isLeavingToday, setIsLeavingToday] = useState(false);
  const date = isLeavingToday ? undefined : plannedDate;
  const { data, error, isFetching, refetch } = useRouteQuery(origin, destination, mode, date);
  const { route, junction } = data ?? {};
  const isOffline = useIsOfflineMode();
  const { startNavigation, isStarting, failure } = useNavigationStart(() =>
    router.replace('/navigation'),
  );
  const [overlay, setOverlay] = useState<'origin' | 'mapApps' | null>(null);

  if (isOriginRequired || overlay === 'origin') {
    return (
      <OriginPicker
        destination={destination}
        initialValue={isOriginPicked ? origin : null}
        onConfirm={(point) => {
          setOrigin(point);
          setOverlay(null);
        }}
        onClose={() =>
          isOriginRequired ? goBackOrReplace(getPlaceHref(destination.placeId)) : setOverlay(null)
        }
      />
    );
  }

  const routeDate = junction ? route?.date : date;
  const notices = (
    <>
      {junction && <ReusedRouteNotice junction={junction} isOriginPicked={isOriginPicked} />}
      {routeDate && (routeDate !== today || date) && (
        <Banner icon="event" message={t('otherDay', { day: formatDate(routeDate, 'longDay') })} />
      )}
    </>
  );

  function renderResult(): ReactElement {
    if (route) return <RouteDetails route={route} notices={notices} />;
    if (origin && isOffline) {
      return (
        <StraightLineNotice
          from={origin}
          to={destination}
          mode={mode}
          isOriginPicked={isOriginPicked}
          onModeChange={setMode}
        />
      );
    }
    if (error && !isFetching) {
      const isPermanent = error instanceof ApiError && error.status === 422;
      const retryAction = { label: t('common:actions.retry'), onPress: () => void refetch() };
      return (
        <Banner
          tone="warning"
          icon={isPermanent ? 'wrong-location' : 'cloud-off'}
          title={t('errors.title')}
          message={describeRouteError(error, mode)}
          action={isPermanent ? undefined : retryAction}
        />
      );
    }
    const label = t(origin ? 'calculating' : 'locating');
    return (
      <SkeletonGroup aria-label={label}>
        <Text color="textSecondary">{label}</Text>
        <Skeleton height={160} radius={radii.lg} />
      </SkeletonGroup>
    );
  }

  const isAtOriginPlace =
    origin && originPlace && formatPointQuery(origin) === formatPointQuery(originPlace);
  const footer = (
    <>
      {route && <StartNotice failure={failure} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('mapApps.action')}
          onPress={() => setOverlay('mapApps')}
          style={styles.action}
        />
        {/* The route of another day may use a road that is closed today. */}
        {date ? (
          <Button
            label={t('leaveToday')}
            onPress={() => setIsLeavingToday(true)}
            style={styles.action}
          />
        ) : (
          <Button
            icon="navigation"
            label={t('start')}
            disabled={!route}
            loading={isStarting}
            onPress={() => route && startNavigation({ kind: 'route', destination, route })}
            style={styles.action}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <Screen title={t('title')} fullWidth header={header} footer={footer}>
      <RouteMap origin={origin} destination={destination} route={route} />
      <ScrollView contentContainerStyle={styles.content}>
        <OriginRow
          isPicked={isOriginPicked}
          name={isAtOriginPlace ? originPlace.name : undefined}
          onChange={() => setOverlay('origin')}
        />
        <View style={styles.modeRow}>
          <View style={styles.modeControl}>
            <TravelModeControl value={mode} onChange={setMode} />
          </View>
          <RouteOptionsButton />
        </View>
        {parkingCheckbox && <Checkbox {...parkingCheckbox} style={styles.parking} />}
        {renderResult()}
        {!route && notices}
      </ScrollView>
      {overlay === 'mapApps' && (
        <MapAppsSheet destination={destination} mode={mode} onClose={() => setOverlay(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  modeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  modeControl: { flex: 1 },
  parking: { marginVertical: -spacing.sm },
  action: { paddingHorizontal: spacing.sm },
});
