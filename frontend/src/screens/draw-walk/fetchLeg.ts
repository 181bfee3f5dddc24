import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { DrawnLeg } from '@vadrouille/domain/walks/drawing';
import { createRoutedLeg, createStraightLeg } from '@vadrouille/domain/walks/drawing-line';

import { fetchRoute } from '@/features/directions/fetchRoute';
import { fetchElevation } from '@/features/walks/fetchElevation';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';

/** The status of a request that no path satisfies, as outside the network. */
const NO_ROUTE_STATUS = 422;

/** The only source of a drawing's legs. It never rejects: a leg that is not routed is straight. */
export async function fetchLeg(
  api: ApiClient,
  from: Coordinates,
  to: Coordinates,
  signal: AbortSignal,
): Promise<DrawnLeg> {
  let leg = createStraightLeg(from, to);
  try {
    const route = await fetchRoute(api, { from, to, mode: 'walk', avoid: ['ferry'] }, signal);
    leg = createRoutedLeg(from, to, route);
  } catch (error) {
    const hasNoRoute = error instanceof ApiError && error.status === NO_ROUTE_STATUS;
    if (!hasNoRoute) return { ...leg, isProvisional: true };
  }
  const lines = leg.parts.map(({ line }) => line);
  return fetchElevation(api, lines, signal).then(
    (track) => ({
      ...leg,
      parts: leg.parts.map((part, index) => ({ ...part, line: track[index] ?? part.line })),
    }),
    () => ({ ...leg, isProvisional: true }),
  );
}
