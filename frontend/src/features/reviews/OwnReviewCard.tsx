import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PlaceLink } from '@/features/places/PlaceLink';
import { retryUpload } from '@/features/uploads/attemptsStore';
import { UploadRejectionBanner, UploadBadge } from '@/features/uploads/UploadStatus';
import { HiddenNotice } from '@/features/votes/HiddenNotice';
import { VoteButtons } from '@/features/votes/VoteButtons';
import { useSessionUser } from '@/services/session/session';
import { spacing } from '@/theme/metrics';

import { DeleteReviewButton } from './DeleteReviewButton';
import { RepliesButton } from './RepliesButton';
import { ReviewBody } from './ReviewBody';
import type { OwnReview } from './useOwnReview';

interface OwnReviewCardProps extends OwnReview {
  place: PlaceReference;
  hasPlaceLink?: boolean;
  onEdit: () => void;
}

/** Shows the latest version of the user's review, or nothing when they have none. */
export function OwnReviewCard({
  place,
  review,
  upload,
  hasPlaceLink = false,
  onEdit,
}: OwnReviewCardProps): ReactElement | null {
  const { t } = useTranslation(['reviews', 'common']);
  const author = useSessionUser();
  const latestVersion = upload
    ? { ...upload.payload, author, createdAt: upload.createdAt, editedAt: null }
    : review;
  if (!latestVersion) return null;
  const isPlaceRemoved = review?.isPlaceRemoved === true;

  return (
    <Card testID="own-review" style={styles.card}>
      {hasPlaceLink && !isPlaceRemoved && <PlaceLink place={place} />}
      {isPlaceRemoved && (
        <Banner icon="visibility-off" message={t('placeRemoved', { placeName: place.name })} />
      )}
      <ReviewBody review={latestVersion} />
      {upload && <UploadBadge upload={upload} />}
      {upload?.refusal && <UploadRejectionBanner refusal={upload.refusal} />}
      {review && !isPlaceRemoved && <HiddenNotice content={review} />}
      {review && <VoteButtons targetType="review" content={review} />}
      <View style={styles.actions}>
        {review?.status === 'visible' && review.replyCount > 0 && !isPlaceRemoved && (
          <RepliesButton review={{ ...review, place }} />
        )}
        {!isPlaceRemoved && (
          <Button variant="text" icon="edit" label={t('edit')} onPress={onEdit} />
        )}
        {upload && (
          <Button
            variant="text"
            icon="refresh"
            label={t('common:actions.retry')}
            onPress={() => retryUpload(upload.id)}
          />
        )}
        <DeleteReviewButton place={place} review={review} upload={upload} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm, marginTop: 0 },
});
