import {
  computeDistanceM,
  type Coordinates,
  isInBoundingBox,
} from '@vadrouille/domain/geo/coordinates';
import {
  MAX_DESTINATION_GAP_M,
  MAX_ORIGIN_GAP_M,
  MAX_ROUTE_SPAN_M,
  ROUTING_BBOX,
} from '@vadrouille/domain/routing/limits';
import type { RouteQuery } from '@vadrouille/domain/routing/route';

import {
  type CallValhalla,
  ValhallaError,
  type ValhallaLeg,
  type ValhallaReplies,
} from './engine/valhalla-api';
import { createCoverageError, ROUTE_ENDS, type RouteEnd, RouteError } from './route-error';
import { createRouteRequest } from './valhalla-request';

/** Valhalla's codes for unconnected regions, no edge near a location, and no path. */
const NO_PATH_ERROR_CODES = [170, 171, 442];

export function isNoPathError(error: unknown): boolean {
  return error instanceof ValhallaError && NO_PATH_ERROR_CODES.includes(error.code ?? 0);
}

export function hasEdgeWithin(
  location: ValhallaReplies['locate'][number] | undefined,
  position: Coordinates,
  maxGapM: number,
): boolean {
  return (location?.edges ?? []).some(
    ({ correlated_lon: lon, correlated_lat: lat }) =>
      computeDistanceM(position, { lon, lat }) <= maxGapM,
  );
}

function assertCoverage(isCovered: (end: RouteEnd, index: number) => boolean): void {
  const uncoveredEnds = ROUTE_ENDS.filter((end, index) => !isCovered(end, index));
  if (uncoveredEnds.length > 0) throw createCoverageError(uncoveredEnds);
}

/** Throws a `RouteError` for the first that applies: out of coverage, too long, unconnected. */
export async function findLeg(callValhalla: CallValhalla, query: RouteQuery): Promise<ValhallaLeg> {
  const { from, to, mode } = query;
  assertCoverage((end) => isInBoundingBox(query[end], ROUTING_BBOX));
  const request = createRouteRequest(query);
  const isTooLong = computeDistanceM(from, to) > MAX_ROUTE_SPAN_M[mode];
  try {
    if (!isTooLong) return (await callValhalla('route', request)).trip.legs[0];
  } catch (error) {
    if (!isNoPathError(error)) throw error;
  }

  const locations = await callValhalla('locate', request);
  const maxStopGapM = MAX_DESTINATION_GAP_M[mode];
  const maxGapsM = { from: query.fromStop ? maxStopGapM : MAX_ORIGIN_GAP_M, to: maxStopGapM };
  assertCoverage((end, index) => hasEdgeWithin(locations[index], query[end], maxGapsM[end]));
  if (isTooLong) {
    const maxSpanKm = MAX_ROUTE_SPAN_M[mode] / 1000;
    const message = `With mode (${mode}), "from" and "to" must be at most ${maxSpanKm} km apart`;
    throw new RouteError('route_too_long', message);
  }
  throw new RouteError('route_unconnected', `With mode (${mode}), no way connects "from" and "to"`);
}
