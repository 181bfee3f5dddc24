import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { RecordedWalk } from '@vadrouille/domain/recording/yearly-totals';
import { createWalkTrail } from '@vadrouille/domain/walks/summarize-walk';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapView } from '@/components/map/MapView';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { openPlace } from '@/features/places/placeNavigation';
import { usePlaceQuery } from '@/features/places/placeQueries';
import { useDonePlaces } from '@/features/recording/useDonePlaces';
import { WalkFigures } from '@/features/recording/WalkFigures';
import { computeTrackBounds } from '@/features/trails/trackBounds';
import { TrackLayer } from '@/features/trails/TrackLayer';
import { useWalkQuery } from '@/features/walks/useWalkQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { getWalkHref, WALKS_HREF } from '@/services/walks/walkNavigation';
import { useWalkSummary } from '@/services/walks/walksStore';
import { spacing } from '@/theme/metrics';

import { SummaryActions } from './SummaryActions';

const MAP_HEIGHT = 280;
const MAP_INSETS = { top: 32, right: 32, bottom: 40, left: 32 };

function WalkSummaryPage({ summary }: { summary: RecordedWalk }): ReactElement {
  const { t } = useTranslation(['recording', 'walks']);
  const { formatDate, formatTime } = useFormatters();
  const { id, name, outing, sourcePlaceId } = summary;
  const { data: walk, isError, refetch } = useWalkQuery(id);
  const trail = useMemo(() => walk && createWalkTrail(id, walk), [id, walk]);
  const hike = usePlaceQuery(sourcePlaceId ?? '', { isEnabled: sourcePlaceId !== undefined }).data;
  const places: PlaceReference[] = [
    // Offline, the walk still has the name of its hike.
    ...(sourcePlaceId
      ? [hike ?? { id: sourcePlaceId, name, category: 'trail' as const, commune: null }]
      : []),
    ...useDonePlaces(summary),
  ];
  const donePlaces = places.filter((place) => outing.donePlaceIds.includes(place.id));
  const subtitle = `${formatDate(outing.startedAt)} · ${formatTime(Date.parse(outing.startedAt))}`;

  return (
    <Screen
      scrollable
      title={name}
      header={
        <ScreenHeader hasBackButton title={name} subtitle={subtitle} parentHref={WALKS_HREF} />
      }
      footer={walk && <SummaryActions walk={walk} places={places} />}
    >
      {isError && <RetryBanner message={t('walks:unreadable')} onRetry={() => void refetch()} />}
      <Card padded={false} style={styles.card}>
        {trail && (
          <MapView
            label={t('mapLabel')}
            initialTarget={{ bbox: computeTrackBounds(trail.track), insets: MAP_INSETS }}
            isInteractive={false}
            showsUserPosition={false}
            style={styles.map}
          >
            <TrackLayer trail={trail} />
          </MapView>
        )}
        {!trail && !isError && <Skeleton height={MAP_HEIGHT} />}
        <View style={styles.figures}>
          <WalkFigures
            distanceKm={summary.trail?.distanceKm ?? 0}
            movingTimeS={outing.movingTimeS}
            gainM={summary.trail?.gainM ?? null}
            estimate={outing.estimate}
          />
        </View>
      </Card>
      {donePlaces.length > 0 && (
        <ListGroup title={t('summary.done')}>
          {donePlaces.map((place) => (
            <ListRow
              key={place.id}
              icon="check-circle"
              label={place.name}
              onPress={() => openPlace(place.id)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

export function WalkSummaryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = useWalkSummary(id);
  const outing = summary?.outing;
  if (!summary || !outing) return <Redirect href={getWalkHref(id)} />;
  return <WalkSummaryPage summary={{ ...summary, outing }} />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  figures: { paddingVertical: spacing.lg, paddingHorizontal: spacing.sm },
});
