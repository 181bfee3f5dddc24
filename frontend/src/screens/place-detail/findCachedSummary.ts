import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { Page } from '@vadrouille/domain/http/pagination';
import type { PlaceSummary } from '@vadrouille/domain/places/place';

import { getQueryKey } from '@/services/api/queryKeys';

/** Looks for `placeId` in the search results and nearby lists already fetched. */
export function findCachedSummary(
  queryClient: QueryClient,
  placeId: string,
): PlaceSummary | undefined {
  const searchPages = queryClient
    .getQueriesData<InfiniteData<Page<PlaceSummary>>>({
      queryKey: getQueryKey(PLACE_ENDPOINTS.searchPlaces, { isPaged: true }),
    })
    .flatMap(([, data]) => data?.pages ?? []);
  const nearbyPages = queryClient
    .getQueriesData<Page<PlaceSummary>>({ queryKey: getQueryKey(PLACE_ENDPOINTS.listNearbyPlaces) })
    .flatMap(([, page]) => page ?? []);
  return [...searchPages, ...nearbyPages]
    .flatMap((page) => page.items)
    .find(({ id }) => id === placeId);
}
