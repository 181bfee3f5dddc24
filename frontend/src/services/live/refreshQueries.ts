import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidation alone reuses a query's first request, whose response may predate the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const isLoading = queryClient.isFetching({ queryKey, predicate: ({ state }) => !state.data }) > 0;
  await queryClient.invalidateQueries({ queryKey });
  if (isLoading) await queryClient.invalidateQueries({ queryKey });
}
