import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { DownloadStatus } from '@/features/offline-maps/DownloadStatus';
import { useRegionDownloads, useRegions } from '@/services/regions/regionsStore';

import { computeMapCoverage } from './tripRegions';
import { listRoutes, type TripLeg } from './useTripLegs';

/** Reports what the device's regions cover now, so it stays true after one is deleted. */
export function TripMapCoverage({ trip, legs }: { trip: Trip; legs: TripLeg[] }): ReactElement {
  const { t } = useTranslation(['tripScreen', 'offlineMaps']);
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
