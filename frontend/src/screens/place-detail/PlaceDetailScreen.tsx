import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryBanner } from '@/components/ui/RetryBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { PlaceErrorState } from '@/features/places/PlaceErrorState';
import { isNotFoundError } from '@/services/api/ApiError';
import { useIsOnline } from '@/services/connectivity';

import { HERO_HEIGHT } from './layout';
import { PlaceHero } from './PlaceHero';
import { PlaceLayout } from './PlaceLayout';
import { PlaceSections, SummarySections } from './PlaceSections';
import { SectionsSkeleton } from './SectionsSkeleton';
import { usePlaceDetail } from './usePlaceDetail';

export function PlaceDetailScreen(): ReactElement {
  const { t } = useTranslation(['placeDetail', 'common']);
  const { id: placeId } = useLocalSearchParams<{ id: string }>();
  const { place, summary, error, retryRequests } = usePlaceDetail(placeId);
  const isOnline = useIsOnline();

  if (error && (isNotFoundError(error) || !summary)) {
    return (
      <Screen
        scrollable
        edges={['top', 'bottom']}
        header={<ScreenHeader title={t('common:appName')} hasBackButton />}
      >
        <PlaceErrorState error={error} onRetry={retryRequests} />
      </Screen>
    );
  }

  function renderSections(): ReactElement {
    if (place) return <PlaceSections place={place} />;
    if (!error || !summary) return <SectionsSkeleton />;
    return (
      <>
        <RetryBanner
          message={t(isOnline ? 'errors.details' : 'errors.offline')}
          onRetry={retryRequests}
        />
        <SummarySections place={summary} />
      </>
    );
  }

  const hero = summary ? (
    <PlaceHero
      place={summary}
      elevationM={place?.elevationM ?? null}
      isElevationEstimated={place?.isElevationEstimated}
    />
  ) : (
    <Skeleton height={HERO_HEIGHT} radius={0} />
  );
  return (
    <PlaceLayout place={summary} hero={hero}>
      {renderSections()}
    </PlaceLayout>
  );
}
