import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '@vadrouille/domain/http/pagination';
import type { PlaceSummary } from '@vadrouille/domain/places/place';

import { NEARBY_QUERY_KEY } from '@/features/places/placeQueries';

/** Looks for `placeId` in the search results and nearby lists already fetched. */
export function findCachedSummary(
  queryClient: QueryClient,
  placeId: string,
): PlaceSummary | undefined {
  const searchPages = queryClient
    .getQueriesData<InfiniteData<Page<PlaceSummary>>>({ queryKey: ['places', 'list'] })
    .flatMap(([, data]) => data?.pages ?? []);
  const nearbyPages = queryClient
    .getQueriesData<Page<PlaceSummary>>({ queryKey: NEARBY_QUERY_KEY })
    .flatMap(([, page]) => page ?? []);
  return [...searchPages, ...nearbyPages]
    .flatMap((page) => page.items)
    .find(({ id }) => id === placeId);
}
