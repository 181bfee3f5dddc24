import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import { routeSchema } from '@vadrouille/domain/routing/route';
import { getTravelDate, type Trip } from '@vadrouille/domain/trips/trip';
import { z } from 'zod';

import { fetchRoute } from '@/features/directions/fetchRoute';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { getParisToday } from '@/services/getParisToday';
import { getPreferences } from '@/services/preferences';

const noRouteCodeSchema = z.enum([
  'no_route',
  'route_too_long',
  'route_unconnected',
  'route_closed',
]);

/** Contains exactly one of `route` and `noRouteCode`. */
export const legResultSchema = z.object({
  route: routeSchema.optional(),
  noRouteCode: noRouteCodeSchema.optional(),
  /** The result of `formatLegConditions` at the request. Version 0.2 saved none. */
  conditions: z.string().optional(),
});
export type LegResult = z.infer<typeof legResultSchema>;

export interface LegEnds {
  /** Changes when either end moves. */
  key: string;
  from: SavedPlace;
  to: SavedPlace;
  date: string | null;
}

export function listLegEnds(trip: Trip): LegEnds[] {
  const { stops } = trip;
  return stops.slice(1).map(({ place: to }, index) => {
    const from = stops[index]!.place;
    const key = [from, to].map(formatPointQuery).join(';');
    return { key, from, to, date: getTravelDate(trip, index + 1) };
  });
}

/** Returns `date` if it is after today. A past or missing date means today. */
export function getFutureDate(date: string | null): string | undefined {
  return date !== null && date > getParisToday() ? date : undefined;
}

/** Identifies the inputs of a leg's route, besides its ends. */
export function formatLegConditions({ date }: LegEnds): string {
  return [date, ...(getPreferences().routeAvoidances ?? [])].join();
}

/** The absence of a route is a result. Only a failure that a retry may fix rejects. */
export async function fetchLeg(
  api: ApiClient,
  ends: LegEnds,
  signal?: AbortSignal,
): Promise<LegResult> {
  const { from, to } = ends;
  const date = getFutureDate(ends.date);
  const conditions = formatLegConditions(ends);
  try {
    const route = await fetchRoute(api, { from, to, date, mode: 'car', fromStop: true }, signal);
    return { route, conditions };
  } catch (error) {
    const noRouteCode = error instanceof ApiError && noRouteCodeSchema.safeParse(error.code).data;
    if (noRouteCode) return { noRouteCode, conditions };
    throw error;
  }
}
