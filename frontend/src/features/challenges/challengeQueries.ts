import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { COMMUNITY_ENDPOINTS } from '@vadrouille/domain/api/community';
import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

import { useApiQuery } from '@/services/api/useApiQuery';
import { usePagedQuery } from '@/services/api/usePagedQuery';

const REFETCH_MIN_DELAY_MS = 30_000;
const REFETCH_MAX_DELAY_MS = HOUR_MS;

/** Refetches at `endsAt`, so that a challenge closes on screen. */
function getRefetchDelayMs(challenge?: Challenge): number | false {
  if (challenge?.status !== 'open') return false;
  const remainingMs = Date.parse(challenge.endsAt) - Date.now();
  return clampValue(remainingMs, REFETCH_MIN_DELAY_MS, REFETCH_MAX_DELAY_MS);
}

/** `challengeId` may be `current`. */
export function useChallenge(challengeId: string): UseQueryResult<Challenge> {
  const { getChallenge, getCurrentChallenge } = COMMUNITY_ENDPOINTS;
  return useApiQuery(challengeId === 'current' ? getCurrentChallenge : getChallenge, {
    params: { id: challengeId },
    staleTime: 0,
    refetchInterval: ({ state }) => getRefetchDelayMs(state.data),
  });
}

export function useEntries(challengeId: string): UseInfiniteQueryResult<UploadedPhoto[]> {
  return usePagedQuery(COMMUNITY_ENDPOINTS.listChallengeEntries, { params: { id: challengeId } });
}
