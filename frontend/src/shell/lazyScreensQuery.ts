import { QueryObserver, queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type * as lazyScreens from './lazyScreens';

export type LazyScreens = typeof lazyScreens;

/** A query, because `React.lazy` caches a rejection, so a download that failed could never be retried. */
export const LAZY_SCREENS_QUERY = queryOptions({
  queryKey: ['lazyScreens'],
  queryFn: (): Promise<LazyScreens> => import('./lazyScreens'),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
});

/**
 * Loads the other screens once the first screen's requests have ended, so that they open offline.
 * The observer retries a failed download on reconnection, and keeps the result across sign-ins.
 */
export function usePrefetchLazyScreens(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const observer = new QueryObserver(queryClient, LAZY_SCREENS_QUERY);
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type !== 'updated' || query.state.status === 'pending') return;
      if (queryClient.isFetching() > 0) return;
      unsubscribe();
      observer.subscribe(() => undefined);
    });
    return () => {
      unsubscribe();
      observer.destroy();
    };
  }, [queryClient]);
}
