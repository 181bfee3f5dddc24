import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { deleteWeatherEntry } from '@/features/weather/weatherCache';

export function getWalkCoverageKey(walkId: string): QueryKey {
  return ['walkCoverage', walkId];
}

/** Marks everything that was computed from the previous track of a walk as stale. */
export async function invalidateWalkQueries(
  queryClient: QueryClient,
  walkId: string,
): Promise<void> {
  deleteWeatherEntry(walkId);
  await Promise.all(
    [[{ params: { id: walkId } }], getWalkCoverageKey(walkId)].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
