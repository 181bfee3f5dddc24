import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttemptsStore } from '@/features/uploads/attemptsStore';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { discardUpload } from '@/features/uploads/uploadsStore';
import { updateCachedContent } from '@/features/votes/voteCache';
import { ignoredBodySchema } from '@/services/api/apiClient';
import { useApi } from '@/services/api/useApi';
import { useErrorText } from '@/services/api/useErrorText';
import { showToast } from '@/services/toasts';

import { invalidateRating } from './reviewUpload';
import type { OwnReview } from './useOwnReview';

/** Discards `upload` when there is one, and otherwise deletes `review` from the server. */
export function DeleteReviewButton({
  place,
  review,
  upload,
}: OwnReview & { place: PlaceReference }): ReactElement {
  const { t } = useTranslation('reviews');
  const { describeError } = useErrorText();
  const api = useApi();
  const queryClient = useQueryClient();
  const isSending = useAttemptsStore(({ activeUploadId }) => activeUploadId === upload?.id);
  const textKey = review && upload ? 'editDeletion' : 'deletion';

  const mutation = useMutation({
    mutationFn: (reviewId: string) => api.delete(`/reviews/${reviewId}`, ignoredBodySchema),
    onSuccess: (_body, reviewId) => {
      updateCachedContent(queryClient, reviewId, () => null);
      invalidateRating(queryClient, place.id);
    },
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['me'] }),
  });

  function deleteReview(): void {
    if (upload) discardUpload(upload);
    else if (review) mutation.mutate(review.id);
  }

  return (
    <DeleteButton
      label={t(`${textKey}.action`)}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { placeName: place.name })}
      loading={mutation.isPending}
      disabled={isSending}
      onConfirm={deleteReview}
    />
  );
}
