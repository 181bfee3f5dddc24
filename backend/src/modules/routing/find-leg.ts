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
import { createExcludedLocations, createRouteRequest, listCostings } from './valhalla-request';

/** Valhalla's codes for unconnected regions, no edge near a location, and no path. */
const NO_PATH_ERROR_CODES = [170, 171, 442];

/** Rethrows any other error. */
export function ignoreNoPath(error: unknown): undefined {
  if (error instanceof ValhallaError && NO_PATH_ERROR_CODES.includes(error.code ?? 0)) return;
  throw error;
}

export function findEdgeWithin(
  location: ValhallaReplies['locate'][number] | undefined,
  position: Coordinates,
  maxGapM: number,
): Coordinates | undefined {
  return (location?.edges ?? [])
    .map(({ correlated_lon: lon, correlated_lat: lat }) => ({ lon, lat }))
    .find((point) => computeDistanceM(position, point) <= maxGapM);
}

function assertCoverage(isCovered: (end: RouteEnd, index: number) => boolean): void {
  const uncoveredEnds = ROUTE_ENDS.filter((end, index) => !isCovered(end, index));
  if (uncoveredEnds.length > 0) throw createCoverageError(uncoveredEnds);
}

function isTooLong({ from, to, mode }: RouteQuery): boolean {
  return computeDistanceM(from, to) > MAX_ROUTE_SPAN_M[mode];
}

/** Finds a leg that passes none of `exclusions`. */
export async function findLeg(
  callValhalla: CallValhalla,
  query: RouteQuery,
  exclusions: readonly Coordinates[] = [],
): Promise<ValhallaLeg | undefined> {
  assertCoverage((end) => isInBoundingBox(query[end], ROUTING_BBOX));
  if (isTooLong(query)) return undefined;
  for (const costing of listCostings(query.mode, query.avoid)) {
    const reply = await callValhalla('route', {
      ...createRouteRequest(query),
      ...costing,
      exclude_locations: createExcludedLocations(exclusions),
    }).catch(ignoreNoPath);
    if (reply) return reply.trip.legs[0];
  }
  return undefined;
}

/** Throws a `RouteError` for the first that applies: out of coverage, too long, unconnected. */
export async function throwNoPathError(
  callValhalla: CallValhalla,
  query: RouteQuery,
): Promise<never> {
  const { mode } = query;
  const locations = await callValhalla('locate', createRouteRequest(query));
  const maxStopGapM = MAX_DESTINATION_GAP_M[mode];
  const maxGapsM = { from: query.fromStop ? maxStopGapM : MAX_ORIGIN_GAP_M, to: maxStopGapM };
  assertCoverage((end, index) => !!findEdgeWithin(locations[index], query[end], maxGapsM[end]));
  if (isTooLong(query)) {
    const maxSpanKm = MAX_ROUTE_SPAN_M[mode] / 1000;
    const message = `With mode (${mode}), "from" and "to" must be at most ${maxSpanKm} km apart`;
    throw new RouteError('route_too_long', message);
  }
  throw new RouteError('route_unconnected', `With mode (${mode}), no way connects "from" and "to"`);
}
