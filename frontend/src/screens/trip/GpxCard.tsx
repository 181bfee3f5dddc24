import { useMutation } from '@tanstack/react-query';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { GPX_MEDIA_TYPE, writeGpx } from '@vadrouille/domain/trails/write-gpx';
import type { Trip } from '@vadrouille/domain/trips/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useErrorText } from '@/i18n/useErrorText';
import { saveFile } from '@/services/files/saveFile';
import { showToast } from '@/services/toasts';
import { spacing } from '@/theme/metrics';

import { listRoutes, type TripLeg } from './useTripLegs';

const ROAD_ATTRIBUTION = 'OpenStreetMap contributors, ODbL';

/** Each route is its own track segment, so a leg with no route is a gap. */
function exportGpx({ id, name, stops }: Trip, legs: TripLeg[]): Promise<void> {
  const routes = listRoutes(legs);
  const isDemo = routes.some((route) => route.isDemo);
  return saveFile({
    name: `${splitSearchWords(name).join('-') || id}.gpx`,
    mimeType: GPX_MEDIA_TYPE,
    content: writeGpx({
      name,
      attribution: isDemo ? null : ROAD_ATTRIBUTION,
      waypoints: stops.map(({ place }, index) => ({
        ...place,
        name: `${index + 1}. ${place.name}`,
      })),
      track: routes.map(({ geometry }) => geometry.coordinates),
      isDemo,
    }),
  });
}

export function GpxCard({ trip, legs }: { trip: Trip; legs: TripLeg[] }): ReactElement {
  const { t } = useTranslation(['tripScreen', 'trails']);
  const { describeError } = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportGpx(trip, legs),
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });
  const isLoaded = legs.every(({ status }) => status === 'loaded');
  return (
    <Card style={styles.card}>
      <Text color="textSecondary">{t(isLoaded ? 'gpx.hint' : 'gpx.incomplete')}</Text>
      <Button
        variant="secondary"
        icon="file-download"
        label={t('trails:exportGpx')}
        disabled={!isLoaded}
        loading={isPending}
        onPress={() => mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
