import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { DownloadStatus } from '@/features/offline-maps/DownloadStatus';
import { useRegionText } from '@/features/offline-maps/useRegionText';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { ApiError } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';
import { useRegionDownloads, useRegions } from '@/services/regions/regionsStore';
import { spacing } from '@/theme/metrics';

import { computeMapCoverage, saveTripRegions } from './tripRegions';
import {
  getSnapshotQueryKey,
  isSnapshotComplete,
  saveSnapshot,
  useSnapshotQuery,
} from './tripSnapshot';
import { listRoutes, type TripLeg } from './useTripLegs';

interface OfflineCardProps {
  trip: Trip;
  legs: TripLeg[];
}

/** Reports what the device's regions cover now, so it stays true after one is deleted. */
function MapStatus({ trip, legs }: OfflineCardProps): ReactElement {
  const { t } = useTranslation(['trips', 'offlineMaps']);
  const { uncoveredPlaces, areRoutesCovered } = computeMapCoverage(
    trip,
    listRoutes(legs),
    useRegions(),
  );
  const downloads = useRegionDownloads().filter(({ bbox }) =>
    trip.stops.some(({ place }) => isInBoundingBox(place, bbox)),
  );
  const action = {
    label: t('offlineMaps:manage'),
    onPress: (): void => router.push('/offline-maps'),
  };

  if (downloads.length > 0) {
    return (
      <>
        {downloads.map((download) => (
          <View key={download.id}>
            <Text variant="bodyStrong">{t('map.label', { name: download.name })}</Text>
            <DownloadStatus download={download} />
          </View>
        ))}
      </>
    );
  }
  if (uncoveredPlaces.length > 0) {
    const names = uncoveredPlaces.map(({ name }) => name).join(', ');
    return (
      <Banner
        tone="warning"
        icon="map"
        message={t('offline.missingMap', { names })}
        action={action}
      />
    );
  }
  return (
    <Banner
      tone={areRoutesCovered ? 'success' : 'info'}
      icon="map"
      message={t(areRoutesCovered ? 'offline.wholeMap' : 'offline.stopsMap')}
      action={action}
    />
  );
}

export function OfflineCard({ trip, legs }: OfflineCardProps): ReactElement {
  const { t } = useTranslation('trips');
  const api = useApi();
  const queryClient = useQueryClient();
  const formatDate = useDateFormatter();
  const describeRouteError = useRouteErrorText();
  const { describeRegionError } = useRegionText();
  const { data: snapshot, isError: isUnreadable } = useSnapshotQuery(trip.id);
  const {
    mutate: saveTrip,
    data: refusal,
    error,
    isPending,
  } = useMutation({
    mutationFn: async () => {
      const newSnapshot = await saveSnapshot(api, trip);
      queryClient.setQueryData(getSnapshotQueryKey(trip.id), newSnapshot);
      return saveTripRegions(trip, listRoutes(Object.values(newSnapshot.legs)));
    },
  });
  const isComplete = snapshot && isSnapshotComplete(snapshot, trip);

  return (
    <Card style={styles.card}>
      <Heading level={2} variant="heading">
        {t('offline.title')}
      </Heading>
      {!snapshot && <Text color="textSecondary">{t('offline.intro')}</Text>}
      {isUnreadable && <Banner tone="warning" message={t('offline.unreadable')} />}
      {isComplete && (
        <Banner
          tone="success"
          icon="offline-pin"
          message={t('offline.saved', { time: formatDate(snapshot.savedAt, 'deviceDateTime') })}
        />
      )}
      {snapshot && !isComplete && <Banner tone="warning" message={t('offline.outdated')} />}
      {snapshot && <MapStatus trip={trip} legs={legs} />}
      {refusal && <Banner tone="warning" message={describeRegionError(refusal)} />}
      {error && (
        <Banner
          tone="danger"
          message={
            error instanceof ApiError ? describeRouteError(error, 'car') : t('offline.failed')
          }
        />
      )}
      <Button
        variant={isComplete ? 'secondary' : 'primary'}
        icon="download-for-offline"
        label={t(snapshot ? 'offline.update' : 'offline.save')}
        loading={isPending}
        onPress={() => saveTrip()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
