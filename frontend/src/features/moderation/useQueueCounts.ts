import { useIsFetching } from '@tanstack/react-query';
import { MODERATION_ENDPOINTS } from '@vadrouille/domain/api/moderation';
import type { QueueCounts } from '@vadrouille/domain/moderation/queue';
import { useIsFocused } from 'expo-router';

import { getQueryKey, matchesAnyKey, MODERATION_KEY } from '@/services/api/queryKeys';
import { useApiQuery } from '@/services/api/useApiQuery';

/** Other users' flags and submissions reach the queues with no live event. */
const POLL_INTERVAL_MS = 60_000;

/** Refetches whenever the calling screen gains focus, and after each fetch of a queue. */
export function useQueueCounts(): QueueCounts | undefined {
  const isFocused = useIsFocused();
  const fetchingQueueCount = useIsFetching({
    queryKey: MODERATION_KEY,
    predicate: (query) => !matchesAnyKey(query, [getQueryKey(MODERATION_ENDPOINTS.getQueueCounts)]),
  });
  return useApiQuery(MODERATION_ENDPOINTS.getQueueCounts, {
    enabled: isFocused && fetchingQueueCount === 0,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
