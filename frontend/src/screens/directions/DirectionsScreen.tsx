import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { createDestination } from '@/features/directions/createDestination';
import { PlaceErrorState } from '@/features/places/PlaceErrorState';
import { getPlaceHref } from '@/features/places/placeNavigation';
import { useTrailQuery } from '@/features/trails/trailQueries';
import { usePlaceDetail } from '@/screens/place-detail/usePlaceDetail';
import { radii } from '@/theme/metrics';

import { RoutePreview } from './RoutePreview';

export function DirectionsScreen(): ReactElement {
  const { t } = useTranslation('directions');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { summary: place, error, retryRequests } = usePlaceDetail(id);
  const hasTrack = place?.trail !== undefined;
  const trailQuery = useTrailQuery(place?.id ?? id, { isEnabled: hasTrack });
  const header = (
    <ScreenHeader
      title={place?.name ?? t('title')}
      subtitle={place && t(place.category === 'trail' ? 'toTrailhead' : 'title')}
      hasBackButton
      parentHref={getPlaceHref(id)}
    />
  );

  if (place && (!hasTrack || trailQuery.isFetched)) {
    return <RoutePreview destination={createDestination(place, trailQuery.data)} header={header} />;
  }
  return (
    <Screen title={t('title')} scrollable edges={['top', 'bottom']} header={header}>
      {error && !place ? (
        <PlaceErrorState error={error} onRetry={retryRequests} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={280} radius={radii.lg} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
