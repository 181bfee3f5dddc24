import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { isOffRoute, type NavigationState } from './navigation-state';
import { OFF_ROUTE_THRESHOLD_M, REROUTE_INTERVAL_MS, REROUTE_MAX_INTERVAL_MS } from './thresholds';

export interface RerouteState {
  isInFlight: boolean;
  requestedAtMs: number;
  /** Consecutive failed requests. */
  failureCount: number;
  /** The position from which the current route was recalculated. */
  origin: Coordinates | null;
}

export const INITIAL_REROUTE_STATE: RerouteState = {
  isInFlight: false,
  requestedAtMs: -Infinity,
  failureCount: 0,
  origin: null,
};

export function needsReroute(state: NavigationState): boolean {
  return !state.hasArrived && (isOffRoute(state) || state.isWrongWay);
}

export function isRerouteDue(
  state: NavigationState,
  { isInFlight, requestedAtMs, failureCount, origin }: RerouteState,
  nowMs: number,
): boolean {
  if (isInFlight || !state.fix || !needsReroute(state)) return false;
  // Far from any way, a request from the same position would return the same route.
  const isAtOrigin = origin && computeDistanceM(origin, state.fix) <= OFF_ROUTE_THRESHOLD_M;
  if (isAtOrigin && state.joinedAtM === null) return false;
  const intervalMs = Math.min(REROUTE_INTERVAL_MS * 2 ** failureCount, REROUTE_MAX_INTERVAL_MS);
  return nowMs - requestedAtMs >= intervalMs;
}
