import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/services/connectivity';

import { HERO_HEIGHT } from './layout';
import { PlaceHero } from './PlaceHero';
import { PlaceLayout } from './PlaceLayout';
import { PlaceSections } from './PlaceSections';
import { RetryBanner } from './RetryBanner';
import { LocationSection } from './sections/LocationSection';
import { SectionsSkeleton } from './SectionsSkeleton';
import { usePlaceDetail } from './usePlaceDetail';

export function PlaceDetailScreen(): ReactElement {
  const { t } = useTranslation(['placeDetail', 'common']);
  const { id: placeId } = useLocalSearchParams<{ id: string }>();
  const { place, summary, error, isNotFound, retryRequests } = usePlaceDetail(placeId);
  const isOnline = useIsOnline();

  if (error && (isNotFound || !summary)) {
    return (
      <Screen
        scrollable
        edges={['top', 'bottom']}
        header={<ScreenHeader title={t('common:appName')} hasBackButton />}
      >
        {isNotFound ? (
          <EmptyState
            icon="wrong-location"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('common:notFound.action'), onPress: () => router.dismissTo('/') }}
          />
        ) : (
          <ErrorState error={error} onRetry={retryRequests} />
        )}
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
        <LocationSection place={summary} />
      </>
    );
  }

  const hero = summary ? (
    <PlaceHero place={summary} elevationM={place?.elevationM ?? null} />
  ) : (
    <Skeleton height={HERO_HEIGHT} radius={0} />
  );
  return (
    <PlaceLayout place={summary} hero={hero}>
      {renderSections()}
    </PlaceLayout>
  );
}
