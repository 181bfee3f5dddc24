import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { SaveHikeButton } from '@/features/offline-maps/SaveHikeButton';
import { TellSomeoneRow } from '@/features/tell-someone/TellSomeoneRow';
import { useTrailQuery } from '@/features/trails/trailQueries';
import { TrailStatisticsCard } from '@/features/trails/TrailStatisticsCard';
import { useTrailSummaryText } from '@/features/trails/trailText';
import { useIsOnline } from '@/services/connectivity';
import { radii, spacing } from '@/theme/metrics';

import { TrailExports, TrailRows } from './TrailActions';
import { TrailOverview } from './TrailOverview';

interface TrailSectionProps {
  place: PlaceSummary;
  /** False for a private walk for which the server has no weather and no map. */
  isCovered?: boolean;
}

export function TrailSection({ place, isCovered = true }: TrailSectionProps): ReactElement {
  const { t } = useTranslation('trails');
  const isOnline = useIsOnline();
  const summaryText = useTrailSummaryText(place.trail);
  const { data: trail, isError, refetch } = useTrailQuery(place.id);

  if (trail) {
    return (
      <View role="region" aria-label={t('title')} style={styles.section}>
        <TrailOverview place={place} trail={trail} hasMap={isCovered} />
        {trail.isDemo && <Banner tone="warning" icon="science" message={t('notes.demo')} />}
        {trail.isApproximate && <Banner tone="warning" message={t('notes.approximate')} />}
        <TrailStatisticsCard trail={trail} />
        {isCovered ? (
          <TrailRows place={place} trail={trail} />
        ) : (
          <ListGroup>
            <TellSomeoneRow place={place} trail={trail} />
          </ListGroup>
        )}
        {isCovered && <SaveHikeButton place={place} trail={trail} />}
        <TrailExports place={place} trail={trail} />
      </View>
    );
  }
  if (isError) {
    return (
      <View style={styles.section}>
        <Text variant="bodyStrong">{summaryText}</Text>
        <RetryBanner
          message={t(isOnline ? 'loadFailed' : 'unavailableOffline')}
          onRetry={() => void refetch()}
        />
      </View>
    );
  }
  return (
    <SkeletonGroup aria-label={t('loading')}>
      <Skeleton height={450} radius={radii.lg} />
      <Skeleton height={220} radius={radii.lg} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
