import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Challenge, challengeSchema } from '@vadrouille/domain/challenges/challenge';
import { type UploadedPhoto, uploadedPhotoSchema } from '@vadrouille/domain/photos/photo';

import { useApi } from '@/services/api/useApi';
import { usePagedQuery } from '@/services/api/usePagedQuery';

const REFETCH_MIN_DELAY_MS = 30_000;
const REFETCH_MAX_DELAY_MS = 3_600_000;

/** Aims at `endsAt`, so that a challenge closes on screen. */
function getRefetchDelayMs(challenge?: Challenge): number | false {
  if (challenge?.status !== 'open') return false;
  const remainingMs = Date.parse(challenge.endsAt) - Date.now();
  return Math.min(Math.max(remainingMs, REFETCH_MIN_DELAY_MS), REFETCH_MAX_DELAY_MS);
}

/** `challengeId` may be `current`. */
export function useChallenge(challengeId: string): UseQueryResult<Challenge> {
  const api = useApi();
  return useQuery({
    queryKey: ['challenges', 'detail', challengeId],
    queryFn: ({ signal }) =>
      api.get(`/challenges/${encodeURIComponent(challengeId)}`, challengeSchema, { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) => getRefetchDelayMs(state.data),
  });
}

export function useEntries(challengeId: string): UseInfiniteQueryResult<UploadedPhoto[]> {
  const path = `/challenges/${encodeURIComponent(challengeId)}/entries`;
  return usePagedQuery(['challenges', 'entries', challengeId], path, uploadedPhotoSchema);
}
