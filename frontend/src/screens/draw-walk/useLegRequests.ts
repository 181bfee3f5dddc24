import { useQueries } from '@tanstack/react-query';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { getLegKey, listLegEnds } from '@vadrouille/domain/walks/edit-drawing';

import { useApi } from '@/services/api/useApi';
import { useIsOnline } from '@/services/connectivity';
import { type Draft, storeLeg } from '@/services/walks/drawingDrafts';

import { fetchLeg } from './fetchLeg';

type LegEnds = Record<'from' | 'to', Coordinates>;

/** Lists the missing and provisional legs by key, each in only one of its directions. */
function listUnresolvedLegs({ points, legs }: Draft): [string, LegEnds][] {
  const endsByKey = new Map<string, LegEnds>();
  for (const { from, to } of listLegEnds(points)) {
    const [key, oppositeKey] = [getLegKey(from, to), getLegKey(to, from)];
    if (legs[oppositeKey] || endsByKey.has(oppositeKey)) {
      if (legs[oppositeKey]?.isProvisional) endsByKey.set(oppositeKey, { from: to, to: from });
    } else if (!legs[key] || legs[key].isProvisional) endsByKey.set(key, { from, to });
  }
  return [...endsByKey];
}

/**
 * Requests the legs that `draft` lacks, and its provisional ones again when the connection changes.
 * Returns a function that repeats those requests.
 */
export function useLegRequests(initialDraft: Draft, draft: Draft): () => void {
  const api = useApi();
  const isOnline = useIsOnline();
  const results = useQueries({
    queries: listUnresolvedLegs(draft).map(([key, { from, to }]) => ({
      queryKey: ['drawnLeg', draft.walkId, key, isOnline],
      queryFn: async ({ signal }: { signal: AbortSignal }): Promise<null> => {
        const leg = await fetchLeg(api, from, to, signal);
        if (!signal.aborted) storeLeg(initialDraft, key, leg);
        return null;
      },
      staleTime: 0,
      gcTime: 0,
    })),
  });
  return () => results.forEach(({ refetch }) => void refetch());
}
