import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { radii } from '@/theme/metrics';

import { ReviewCard } from './ReviewCard';

const INITIAL_REVIEW_COUNT = 3;
const REVIEW_COUNT_STEP = 10;

interface PlaceReviewListProps {
  place: PlaceReference;
  /** The author whose review is already shown above the list. */
  excludedUserId?: string | null;
}

export function PlaceReviewList({ place, excludedUserId }: PlaceReviewListProps): ReactElement {
  const { t } = useTranslation('reviews');
  const [visibleCount, setVisibleCount] = useState(INITIAL_REVIEW_COUNT);
  const {
    data,
    error,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = usePagedQuery(CONTRIBUTION_ENDPOINTS.listPlaceReviews, { params: { id: place.id } });
  const reviews = data?.filter(({ userId }) => userId !== excludedUserId) ?? [];

  function showMoreReviews(): void {
    const nextCount = Math.min(visibleCount, reviews.length) + REVIEW_COUNT_STEP;
    setVisibleCount(nextCount);
    if (hasNextPage && nextCount > reviews.length) void fetchNextPage();
  }

  if (!data && !error) return <Skeleton height={120} radius={radii.lg} />;
  return (
    <>
      {data?.length === 0 && !excludedUserId && <Text color="textSecondary">{t('empty')}</Text>}
      {reviews.slice(0, visibleCount).map((review) => (
        <ReviewCard key={review.id} review={review} place={place} hasPlaceLink={false} />
      ))}
      {(reviews.length > visibleCount || (hasNextPage && !error)) && (
        <Button
          variant="secondary"
          label={t('showMore')}
          loading={isFetchingNextPage}
          onPress={showMoreReviews}
        />
      )}
      {error && (
        <RetryBanner
          message={t('loadFailed')}
          onRetry={() => void (isFetchNextPageError ? fetchNextPage() : refetch())}
        />
      )}
    </>
  );
}
