import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';

import { OwnReviewCard } from './OwnReviewCard';
import { PlaceReviewList } from './PlaceReviewList';
import { useOwnReview } from './useOwnReview';
import { openReviewSheet } from './useReviewAction';

interface ReviewsSectionProps {
  place: PlaceReference;
  /** For a place that failed to load, where a queued review must still show. */
  isOwnReviewOnly?: boolean;
}

export function ReviewsSection({
  place,
  isOwnReviewOnly = false,
}: ReviewsSectionProps): ReactElement | null {
  const { t } = useTranslation('reviews');
  const { review, upload } = useOwnReview(place.id);
  const authorId = (upload ?? review)?.userId;
  if (isOwnReviewOnly && !authorId) return null;

  const writeAction = { label: t('write'), onPress: openReviewSheet };
  return (
    <Section title={t('title')} action={authorId ? undefined : writeAction}>
      <OwnReviewCard place={place} review={review} upload={upload} onEdit={openReviewSheet} />
      {!isOwnReviewOnly && <PlaceReviewList place={place} excludedUserId={authorId} />}
    </Section>
  );
}
