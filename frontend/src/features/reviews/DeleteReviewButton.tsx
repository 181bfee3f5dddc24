import { useQueryClient } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { discardUpload, useAttemptsStore } from '@/features/uploads/attemptsStore';
import { updateCachedContent } from '@/features/uploads/contributionCache';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';

import type { OwnReview } from './useOwnReview';

/** True when discarding `upload` leaves an earlier version on the server. */
function isQueuedEdit({ review, upload }: OwnReview): boolean {
  if (!upload) return false;
  if (review && review.id !== upload.payload.id) return true;
  return upload.payload.previousValues !== undefined && upload.refusal?.code !== 'already_deleted';
}

/** Discards `upload` when there is one, and otherwise deletes `review` from the server. */
export function DeleteReviewButton({
  place,
  review,
  upload,
}: OwnReview & { place: PlaceReference }): ReactElement {
  const { t } = useTranslation(['reviews', 'uploads']);
  const queryClient = useQueryClient();
  const isSending = useAttemptsStore(({ activeUploadId }) => activeUploadId === upload?.id);
  const isEdit = isQueuedEdit({ review, upload });
  const textKey = isEdit ? 'editDeletion' : 'deletion';

  const target = { endpoint: CONTRIBUTION_ENDPOINTS.deleteReview, id: review?.id ?? '' };
  const deletion = useContributionDeletion('review', target, () => {
    if (review) updateCachedContent(queryClient, review.id, () => null);
  });

  function deleteReview(): void {
    if (upload) discardUpload(upload);
    else deletion.mutate();
  }

  return (
    <DeleteButton
      label={t(`${textKey}.action`)}
      title={t(`${textKey}.title`)}
      message={
        upload && !isEdit
          ? t('uploads:discard.retractionMessage')
          : t(`${textKey}.message`, { placeName: place.name })
      }
      loading={deletion.isPending}
      disabled={isSending}
      onConfirm={deleteReview}
    />
  );
}
