import { useQueries } from '@tanstack/react-query';
import type { Route } from '@vadrouille/domain/routing/route';
import type { Trip } from '@vadrouille/domain/trips/trip';

import { fetchLeg, type LegEnds, type LegResult, listLegEnds } from '@/features/trips/fetchLeg';
import { useSnapshotQuery } from '@/features/trips/tripSnapshot';
import { useParisDate } from '@/features/weather/useParisDate';
import { useLocale } from '@/i18n/useLocale';
import { useApi } from '@/services/api/useApi';
import { usePreferences } from '@/services/preferences';

export interface TripLeg extends LegEnds, LegResult {
  /** A `loaded` leg has `route` or `noRouteCode`, and a `failed` one has `error`. */
  status: 'loading' | 'loaded' | 'failed';
  error: Error | null;
  retryRequest: () => void;
}

/** Each leg is the server's result, or the saved one until that arrives. */
export function useTripLegs(trip: Trip): TripLeg[] {
  const api = useApi();
  const locale = useLocale();
  const today = useParisDate();
  const { units, routeAvoidances = [] } = usePreferences();
  const { data: snapshot, isPending: isSnapshotPending } = useSnapshotQuery(trip.id);
  const legEnds = listLegEnds(trip);
  const queries = useQueries({
    queries: legEnds.map((ends) => ({
      queryKey: ['tripLeg', ends.to.id, ends.key, ends.date, today, routeAvoidances, locale, units],
      queryFn: ({ signal }: { signal: AbortSignal }): Promise<LegResult> =>
        fetchLeg(api, ends, signal),
    })),
  });

  return legEnds.map((ends, index): TripLeg => {
    const { data, error, refetch } = queries[index]!;
    const result = data ?? snapshot?.legs[ends.key];
    const emptyStatus = error && !isSnapshotPending ? 'failed' : 'loading';
    return {
      ...ends,
      ...result,
      status: result ? 'loaded' : emptyStatus,
      error,
      retryRequest: () => void refetch(),
    };
  });
}

export function listRoutes(legs: LegResult[]): Route[] {
  return legs.flatMap(({ route }) => route ?? []);
}
