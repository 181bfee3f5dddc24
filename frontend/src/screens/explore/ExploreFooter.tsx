import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { clearFilters, updateFilters } from '@/features/filters/filtersStore';
import { hasActiveFilters } from '@/features/filters/resolveSearch';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { PlaceCardSkeleton } from '@/features/places/PlaceCardSkeleton';
import { SubmitPlacePrompt } from '@/features/submissions/SubmitPlacePrompt';
import { useWeatherCoverage } from '@/features/weather/useWeatherCoverage';
import { isInSavedRegion } from '@/services/offline/savedPlaces';

import type { PlaceSearch } from './usePlaceSearch';

const FIRST_PAGE_SKELETON_COUNT = 4;

function SkeletonList({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation('explore');
  return (
    <SkeletonGroup aria-label={t('loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <PlaceCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

/** Rendered after the rows, or instead of them: the loading, empty and error states. */
export function ExploreFooter({ results }: { results: PlaceSearch }): ReactElement | null {
  const { t } = useTranslation(['explore', 'common', 'filters']);
  const search = useResolvedSearch();
  const coverage = useWeatherCoverage();
  const retryLabel = t('common:actions.retry');
  const retrySearch = (): void => void results.refreshResults();

  if (results.isNextPageError) {
    return <RetryBanner message={t('nextPageFailed')} onRetry={results.loadNextPage} />;
  }
  if (results.rows.length > 0) return results.hasNextPage ? <SkeletonList cardCount={1} /> : null;
  if (results.isSearching) return <SkeletonList cardCount={FIRST_PAGE_SKELETON_COUNT} />;
  if (results.error) return <ErrorState error={results.error} onRetry={retrySearch} />;
  if (search.day !== null && results.emptyCause) {
    const messageKey = results.emptyCause === 'marketDay' ? 'noMarket' : 'noMatch';
    return (
      <EmptyState
        icon="cloud"
        title={t('noMatch.title')}
        message={t(`filters:day.${results.isSaved ? 'noSavedMatch' : messageKey}`)}
        action={{ label: t('filters:day.clear'), onPress: () => updateFilters({ day: null }) }}
      />
    );
  }
  if (results.isSaved) {
    const action = hasActiveFilters(search)
      ? { label: t('noMatch.action'), onPress: clearFilters }
      : { label: retryLabel, onPress: retrySearch };
    if (search.origin && search.radiusKm !== null && !isInSavedRegion(search.origin)) {
      return (
        <EmptyState
          icon="cloud-off"
          title={t('saved.outsideTitle')}
          message={t('saved.outsideMessage')}
          action={action}
        />
      );
    }
    return (
      <EmptyState
        icon="search-off"
        title={t('saved.emptyTitle')}
        message={t(results.emptyCause ? 'filters:day.noSavedMatch' : 'saved.emptyMessage')}
        action={action}
      />
    );
  }
  if (search.favorableWeather && results.emptyCause && coverage) {
    const sortByWeather = (): void => updateFilters({ favorableWeather: false, sort: 'weather' });
    return (
      <EmptyState
        icon="cloud"
        title={t('noMatch.title')}
        message={t(`noGoodWeather.${coverage.source}`)}
        action={{ label: t('noGoodWeather.action'), onPress: sortByWeather }}
      />
    );
  }
  if (hasActiveFilters(search)) {
    return (
      <>
        <EmptyState
          icon="search-off"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={{ label: t('noMatch.action'), onPress: clearFilters }}
        />
        <SubmitPlacePrompt />
      </>
    );
  }
  return (
    <EmptyState
      icon="explore"
      title={t('emptyCatalogue.title')}
      message={t('emptyCatalogue.message')}
      action={{ label: retryLabel, onPress: retrySearch }}
    />
  );
}
