import { useQuery } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { Review } from '@vadrouille/domain/reviews/review';

import { fetchOwnReview } from '@/features/uploads/kinds/reviewUpload';
import { type Upload, useUploads } from '@/features/uploads/uploadsStore';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { useSessionUser } from '@/services/session/session';

export interface OwnReview {
  /** The version that the server stores, even when it is hidden. */
  review?: Review;
  /** A newer version that has not been accepted yet. */
  upload?: Upload<'review'>;
}

/** `listedReview` is the placeholder until the server responds. */
export function useOwnReview(placeId: string, listedReview?: Review): OwnReview {
  const api = useApi();
  const isSignedIn = useSessionUser() !== null;
  const { data = listedReview } = useQuery({
    queryKey: [...getQueryKey(CONTRIBUTION_ENDPOINTS.listOwnReviews), placeId],
    queryFn: ({ signal }) => fetchOwnReview(api, placeId, signal),
    enabled: isSignedIn,
    staleTime: 0,
  });
  const upload = useUploads('review').find(({ payload }) => payload.place.id === placeId);
  return { review: data ?? undefined, upload };
}
