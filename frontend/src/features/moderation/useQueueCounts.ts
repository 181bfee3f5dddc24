import { useIsFetching, useQuery } from '@tanstack/react-query';
import { type QueueCounts, queueCountsSchema } from '@vadrouille/domain/moderation/queue';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/services/api/useApi';

/** Other users' flags and submissions reach the queues with no live event. */
const POLL_INTERVAL_MS = 60_000;

/** Refetches whenever the calling screen gains focus, and after each fetch of a queue. */
export function useQueueCounts(): QueueCounts | undefined {
  const api = useApi();
  const isFocused = useIsFocused();
  const fetchingQueueCount = useIsFetching({
    queryKey: ['moderation'],
    predicate: ({ queryKey }) => queryKey[1] !== 'counts',
  });
  return useQuery({
    queryKey: ['moderation', 'counts'],
    queryFn: ({ signal }) => api.get('/moderation/counts', queueCountsSchema, { signal }),
    enabled: isFocused && fetchingQueueCount === 0,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
