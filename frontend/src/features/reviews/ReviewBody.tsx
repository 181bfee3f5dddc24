import type { Review } from '@vadrouille/domain/reviews/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleText } from '@/components/ui/CollapsibleText';
import { AuthorHeader } from '@/features/explorers/AuthorHeader';
import { useFormatters } from '@/i18n/useFormatters';

import { RatingStars } from './RatingStars';

interface ReviewBodyProps {
  review: Pick<Review, 'author' | 'rating' | 'text' | 'visitMonth' | 'createdAt' | 'editedAt'>;
}

export function ReviewBody({ review }: ReviewBodyProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatDate, formatMonth } = useFormatters();
  const { author, rating, text, visitMonth, createdAt, editedAt } = review;
  const date = visitMonth
    ? t('visited', { month: formatMonth(visitMonth) })
    : formatDate(createdAt);
  return (
    <>
      <AuthorHeader
        author={author}
        caption={editedAt ? `${date} · ${t('edited')}` : date}
        trailing={<RatingStars rating={rating} />}
      />
      {text !== '' && <CollapsibleText text={text} />}
    </>
  );
}
