import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { useMemo, useState } from 'react';

import { buildPlaceQueryParams } from '@/features/filters/placeQueryParams';
import { useResolvedSearch } from '@/features/filters/useResolvedSearch';
import { useUserLocation } from '@/features/location/useUserLocation';
import { useMidnightInvalidation } from '@/features/weather/useMidnightInvalidation';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';

import { buildExploreRows, type ExploreRow } from './exploreRows';
import { fetchSearchPage, type SearchPage } from './fetchSearchPage';
import { type ListPosition, useListPosition } from './useListPosition';

export interface PlaceSearch {
  /** The previous search's rows stay until the current one resolves. */
  rows: ExploreRow[];
  /** The server's reading or rewrite of the query, if any. */
  interpretation: Pick<
    SearchPage,
    'text' | 'reading' | 'correctedQuery' | 'suggestedQuery' | 'mildestMonth'
  >;
  position: ListPosition;
  emptyCause: SearchPage['emptyCause'];
  /** True when the rows come from the offline regions. */
  isSaved: boolean;
  /** True until the first page of the current filters has loaded or failed. */
  isSearching: boolean;
  isRefreshing: boolean;
  hasNextPage: boolean;
  error: Error | null;
  isNextPageError: boolean;
  /** True when the rows are shown from the cache because reloading them failed. */
  isRefreshError: boolean;
  loadNextPage: () => void;
  refreshResults: () => Promise<void>;
}

export function usePlaceSearch({ isScrolled }: { isScrolled: boolean }): PlaceSearch {
  const api = useApi();
  const queryClient = useQueryClient();
  const search = useResolvedSearch();
  const location = useUserLocation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const position = useListPosition(isScrolled);
  // A chosen town, radius or sort by distance has its own origin, which `search` follows.
  const usesListPosition = !search.town && search.radiusKm === null && search.sort !== 'distance';
  const origin = usesListPosition ? position.coordinates : search.origin;
  const params = buildPlaceQueryParams({ ...search, origin }, { canMix: true });
  const isAwaitingPosition = search.isAwaitingPosition || (usesListPosition && position.isPending);
  useMidnightInvalidation();

  const options = infiniteQueryOptions({
    queryKey: getQueryKey(PLACE_ENDPOINTS.searchPlaces, { query: params, isPaged: true }),
    queryFn: ({ pageParam, signal }) =>
      fetchSearchPage(api, { ...params, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  });
  const query = useInfiniteQuery({
    ...options,
    enabled: !isAwaitingPosition,
    placeholderData: keepPreviousData,
    // A refetch requests every loaded page again, and could reorder the list being read.
    refetchOnWindowFocus: false,
  });

  const pages = query.data?.pages;
  const rows = useMemo(
    () => buildExploreRows(pages?.flatMap((page) => page.items) ?? [], search.origin),
    [pages, search.origin],
  );
  const isSearching = query.isPending || query.isPlaceholderData || isAwaitingPosition;

  function loadNextPage(): void {
    if (query.hasNextPage && !isSearching && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  async function refreshResults(): Promise<void> {
    setIsRefreshing(true);
    if (location.status === 'located') void location.requestLocation();
    // The list is at its top, so one page is enough. A failure keeps all the loaded pages.
    await queryClient.prefetchInfiniteQuery({ ...options, pages: 1, staleTime: 0 });
    setIsRefreshing(false);
  }

  return {
    rows,
    interpretation: pages?.[0] ?? {},
    position,
    emptyCause: pages?.[0]?.emptyCause,
    isSaved: pages?.[0]?.isSaved ?? false,
    isSearching,
    isRefreshing,
    hasNextPage: query.hasNextPage,
    error: query.error,
    isNextPageError: query.isFetchNextPageError && !query.isFetching,
    isRefreshError: query.isRefetchError && !query.isFetching,
    loadNextPage,
    refreshResults,
  };
}
