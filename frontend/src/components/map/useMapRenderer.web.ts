import { useQuery } from '@tanstack/react-query';

import type { MapRendererState } from './mapTypes';

/** Downloads MapLibre on first use. Unlike `React.lazy`, a query can retry a failed download. */
export function useMapRenderer(): MapRendererState {
  const { data, isError, refetch } = useQuery({
    queryKey: ['mapRenderer'],
    queryFn: () => import('./web/webRenderer'),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (isError) return { failure: 'download', retryLoading: () => void refetch() };
  return { renderer: data?.webRenderer };
}
