import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import { routeSchema } from '@vadrouille/domain/routing/route';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { z } from 'zod';

import { fetchRoute } from '@/features/navigation/session/fetchRoute';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';

const noRouteCodeSchema = z.enum(['no_route', 'route_too_long', 'route_unconnected']);

/** Holds exactly one of its two fields. */
export const legResultSchema = z.object({
  route: routeSchema.optional(),
  noRouteCode: noRouteCodeSchema.optional(),
});
export type LegResult = z.infer<typeof legResultSchema>;

export interface LegEnds {
  /** Changes when either end moves. */
  key: string;
  from: SavedPlace;
  to: SavedPlace;
}

export function listLegEnds({ stops }: Trip): LegEnds[] {
  return stops.slice(1).map(({ place: to }, index) => {
    const from = stops[index]!.place;
    return { key: [from, to].map(formatPointQuery).join(';'), from, to };
  });
}

/** The absence of a route is a result. Only a failure that a retry may fix rejects. */
export async function fetchLeg(
  api: ApiClient,
  { from, to }: LegEnds,
  signal?: AbortSignal,
): Promise<LegResult> {
  try {
    return { route: await fetchRoute(api, { from, to, mode: 'car', fromStop: true }, signal) };
  } catch (error) {
    const noRouteCode = error instanceof ApiError && noRouteCodeSchema.safeParse(error.code).data;
    if (noRouteCode) return { noRouteCode };
    throw error;
  }
}
