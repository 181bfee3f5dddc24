import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { Review } from '@vadrouille/domain/reviews/review';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PlaceLink } from '@/features/places/PlaceLink';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { spacing } from '@/theme/metrics';

import { RepliesButton } from './RepliesButton';
import { ReviewBody } from './ReviewBody';

interface ReviewCardProps {
  review: Review;
  place: PlaceReference;
  hasPlaceLink?: boolean;
  hasRepliesButton?: boolean;
  /** The row of buttons fits two labels: this gives that of Reply to Not appropriate. */
  hasFlagLabel?: boolean;
}

export function ReviewCard({
  review,
  place,
  hasPlaceLink = true,
  hasRepliesButton = true,
  hasFlagLabel = !hasRepliesButton,
}: ReviewCardProps): ReactElement {
  return (
    <Card testID="review" style={styles.card}>
      {hasPlaceLink && <PlaceLink place={place} />}
      <ReviewBody review={review} />
      <VoteButtons targetType="review" content={review} hasFlagLabel={hasFlagLabel}>
        {hasRepliesButton && (
          <RepliesButton review={{ ...review, place }} isCompact={hasFlagLabel} />
        )}
      </VoteButtons>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
