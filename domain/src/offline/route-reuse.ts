import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { createIndexedLine, listProjections } from '../navigation/indexed-line';
import type { Route, TravelMode } from '../routing/route';
import { DAY_MS } from '../units/durations';

export const MAX_RECENT_ROUTE_COUNT = 20;
/** A route starts where the user was, so it is deleted this long after it was last viewed. */
export const RECENT_ROUTE_TTL_MS = 7 * DAY_MS;

/** Straight distance from a saved route up to which it is reused. */
const MAX_OFFSET_M: Record<TravelMode, number> = { walk: 500, car: 1000 };
const SAME_POINT_TOLERANCE_M = 50;

/** Where a position joins a route. */
export interface RouteJunction {
  offsetM: number;
  remainingDistanceM: number;
}

export function isSamePoint(left: Coordinates, right: Coordinates): boolean {
  return computeDistanceM(left, right) <= SAME_POINT_TOLERANCE_M;
}

/** Returns null when `position` is too far from `route` to reuse it. */
export function findRouteJunction(route: Route, position: Coordinates): RouteJunction | null {
  const line = createIndexedLine([route.geometry.coordinates]);
  const [nearest] = listProjections(line, position, MAX_OFFSET_M[route.mode]).sort(
    (left, right) => left.offsetM - right.offsetM,
  );
  if (nearest) {
    return { offsetM: nearest.offsetM, remainingDistanceM: line.lengthM - nearest.distanceM };
  }
  // The position for which the route was requested may itself be far from any road.
  const offsetM = computeDistanceM(position, line.edges[0]!.start);
  const isWithinOriginGap = offsetM <= route.originGapM + SAME_POINT_TOLERANCE_M;
  return isWithinOriginGap ? { offsetM, remainingDistanceM: line.lengthM } : null;
}
