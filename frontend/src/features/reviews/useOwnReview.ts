import { useQuery } from '@tanstack/react-query';
import { createPageSchema } from '@vadrouille/domain/http/pagination';
import { type Review, reviewSchema } from '@vadrouille/domain/reviews/review';

import { type Upload, useUploads } from '@/features/uploads/uploadsStore';
import { useApi } from '@/services/api/useApi';
import { useSessionUser } from '@/services/session/session';

const reviewPageSchema = createPageSchema(reviewSchema);

export const OWN_REVIEWS_QUERY_KEY = ['me', 'reviews'];

export interface OwnReview {
  /** The version that the server holds, even when it is hidden. */
  review?: Review;
  /** A newer version that has not been accepted yet. */
  upload?: Upload<'review'>;
}

export function useOwnReview(placeId: string): OwnReview {
  const api = useApi();
  const isSignedIn = useSessionUser() !== null;
  const { data } = useQuery({
    queryKey: [...OWN_REVIEWS_QUERY_KEY, placeId],
    queryFn: ({ signal }) =>
      api.get('/me/reviews', reviewPageSchema, { params: { placeId }, signal }),
    enabled: isSignedIn,
    staleTime: 0,
  });
  const upload = useUploads('review').find(({ payload }) => payload.place.id === placeId);
  return { review: data?.items[0], upload };
}
