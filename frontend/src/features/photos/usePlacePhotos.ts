import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { PAGE_LIMIT_MAX } from '@vadrouille/domain/http/pagination';
import type { Photo } from '@vadrouille/domain/photos/photo';

import { STALE_TIME_MS } from '@/services/api/queryClient';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useCoverReplacements } from '@/services/coverReplacements';

export interface PlacePhotos {
  /** Undefined until the first page has loaded. */
  photos: Photo[] | undefined;
  error: Error | null;
  loadNextPage: () => void;
  retryRequest: () => void;
}

export function usePlacePhotos(placeId: string): PlacePhotos {
  const { data, error, hasNextPage, fetchNextPage, refetch } = usePagedQuery(
    CONTRIBUTION_ENDPOINTS.listPlacePhotos,
    { params: { id: placeId }, query: { limit: PAGE_LIMIT_MAX }, staleTime: STALE_TIME_MS },
  );
  const replacements = useCoverReplacements();
  // An offline region contains the cover that a visitor gets.
  const photos = data?.filter(({ thumbnailUrl }) => !(thumbnailUrl in replacements));

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { photos, error, loadNextPage, retryRequest: () => void refetch() };
}
