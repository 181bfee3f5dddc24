import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Challenge, challengeSchema } from '@vadrouille/domain/challenges/challenge';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { type UploadedPhoto, uploadedPhotoSchema } from '@vadrouille/domain/photos/photo';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

import { useApi } from '@/services/api/useApi';
import { usePagedQuery } from '@/services/api/usePagedQuery';

const REFETCH_MIN_DELAY_MS = 30_000;
const REFETCH_MAX_DELAY_MS = HOUR_MS;

/** Aims at `endsAt`, so that a challenge closes on screen. */
function getRefetchDelayMs(challenge?: Challenge): number | false {
  if (challenge?.status !== 'open') return false;
  const remainingMs = Date.parse(challenge.endsAt) - Date.now();
  return clampValue(remainingMs, REFETCH_MIN_DELAY_MS, REFETCH_MAX_DELAY_MS);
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
