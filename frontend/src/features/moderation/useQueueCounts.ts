import { useQuery } from '@tanstack/react-query';
import { type QueueCounts, queueCountsSchema } from '@vadrouille/domain/moderation/queue';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/services/api/useApi';

/** Refetches whenever the calling screen gains focus. */
export function useQueueCounts(): QueueCounts | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['moderation', 'counts'],
    queryFn: ({ signal }) => api.get('/moderation/counts', queueCountsSchema, { signal }),
    enabled: useIsFocused(),
    staleTime: 0,
  }).data;
}
