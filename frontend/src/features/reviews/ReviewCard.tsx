import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { Review } from '@vadrouille/domain/reviews/review';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PlaceLink } from '@/features/places/PlaceLink';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { spacing } from '@/theme/metrics';

import { ReviewBody } from './ReviewBody';

interface ReviewCardProps {
  review: Review;
  /** For a card shown away from Place detail. */
  place?: PlaceReference;
}

export function ReviewCard({ review, place }: ReviewCardProps): ReactElement {
  return (
    <Card testID="review" style={styles.card}>
      {place && <PlaceLink place={place} />}
      <ReviewBody review={review} />
      <VoteButtons targetType="review" content={review} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
