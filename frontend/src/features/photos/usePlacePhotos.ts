import { useInfiniteQuery } from '@tanstack/react-query';
import { createPageSchema, PAGE_LIMIT_MAX } from '@vadrouille/domain/http/pagination';
import { photoSchema, type Photo } from '@vadrouille/domain/photos/photo';

import { useApi } from '@/services/api/useApi';
import { flattenPages } from '@/services/api/usePagedQuery';
import { useCoverReplacements } from '@/services/coverReplacements';

const photoPageSchema = createPageSchema(photoSchema);

export interface PlacePhotos {
  /** Undefined until the first page has loaded. */
  photos: Photo[] | undefined;
  error: Error | null;
  loadNextPage: () => void;
  retryRequest: () => void;
}

export function usePlacePhotos(placeId: string): PlacePhotos {
  const api = useApi();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['places', 'photos', placeId],
    queryFn: ({ pageParam, signal }) =>
      api.get(`/places/${encodeURIComponent(placeId)}/photos`, photoPageSchema, {
        params: { limit: PAGE_LIMIT_MAX, cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Photo>,
  });
  const replacements = useCoverReplacements();
  // An offline region holds the cover that a visitor gets.
  const photos = data?.filter(({ thumbnailUrl }) => !(thumbnailUrl in replacements));

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { photos, error, loadNextPage, retryRequest: () => void refetch() };
}
