import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Trip } from '@vadrouille/domain/trips/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { useRegionText } from '@/features/offline-maps/useRegionText';
import { listLegEnds } from '@/features/trips/fetchLeg';
import {
  isSnapshotComplete,
  publishSnapshot,
  saveSnapshot,
  type TripSnapshot,
  useSnapshotQuery,
} from '@/features/trips/tripSnapshot';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { ApiError } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';
import { spacing } from '@/theme/metrics';

import { TripMapCoverage } from './TripMapCoverage';
import { saveTripRegions } from './tripRegions';
import { listRoutes, type TripLeg } from './useTripLegs';

/** Names only what `snapshot` contains. It must be complete for `trip`. */
function SavedBanner({ trip, snapshot }: { trip: Trip; snapshot: TripSnapshot }): ReactElement {
  const { t } = useTranslation('tripScreen');
  const time = useDateFormatter()(snapshot.savedAt, 'deviceDateTime');
  const legEnds = listLegEnds(trip);
  const count = legEnds.filter(({ key }) => !snapshot.legs[key]?.route).length;
  const hasWeather = trip.stops.some(({ place }) => snapshot.weather[place.id]);
  const [keyWithWeather, keyWithoutWeather] =
    count < legEnds.length ? (['all', 'routes'] as const) : (['weather', 'stops'] as const);
  const sentences = [
    t(`offline.saved.${hasWeather ? keyWithWeather : keyWithoutWeather}`, { time }),
    count > 0 && t('offline.missingRoutes', { count }),
  ];
  return (
    <Banner
      tone={count > 0 ? 'warning' : 'success'}
      icon="offline-pin"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function OfflineCard({ trip, legs }: { trip: Trip; legs: TripLeg[] }): ReactElement {
  const { t } = useTranslation('tripScreen');
  const api = useApi();
  const queryClient = useQueryClient();
  const describeRouteError = useRouteErrorText();
  const { describeRegionError } = useRegionText();
  const { data: snapshot, isError: isUnreadable } = useSnapshotQuery(trip.id);
  const {
    mutate: saveTrip,
    data: validationError,
    error,
    isPending,
  } = useMutation({
    mutationFn: async () => {
      const newSnapshot = await saveSnapshot(api, trip);
      publishSnapshot(queryClient, trip, newSnapshot);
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
      {isComplete && <SavedBanner trip={trip} snapshot={snapshot} />}
      {snapshot && !isComplete && <Banner tone="warning" message={t('offline.outdated')} />}
      {snapshot && <TripMapCoverage trip={trip} legs={legs} />}
      {validationError && <Banner tone="warning" message={describeRegionError(validationError)} />}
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
