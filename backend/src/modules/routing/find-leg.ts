import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { MAX_DESTINATION_GAP_M, MAX_ORIGIN_GAP_M } from '@vadrouille/domain/routing/limits';
import type { RouteQuery } from '@vadrouille/domain/routing/route';

import { type CallValhalla, ValhallaError, type ValhallaLeg } from './engine/valhalla-api';
import { createCoverageError, type RouteEnd, RouteError } from './route-error';
import { createRouteRequest } from './valhalla-request';

/** Valhalla's codes for unconnected regions, no edge near a location, and no path. */
const NO_PATH_ERROR_CODES = [170, 171, 442];

async function listUncoveredEnds(
  callValhalla: CallValhalla,
  query: RouteQuery,
): Promise<RouteEnd[]> {
  const locations = await callValhalla('locate', createRouteRequest(query));
  const maxGapsM = { from: MAX_ORIGIN_GAP_M, to: MAX_DESTINATION_GAP_M[query.mode] };
  return (['from', 'to'] as const).filter(
    (end, index) =>
      !locations[index]?.edges?.some(
        ({ correlated_lon: lon, correlated_lat: lat }) =>
          computeDistanceM(query[end], { lon, lat }) <= maxGapsM[end],
      ),
  );
}

/** Throws a `RouteError` that tells an end out of coverage from two ends that no way connects. */
export async function findLeg(callValhalla: CallValhalla, query: RouteQuery): Promise<ValhallaLeg> {
  try {
    return (await callValhalla('route', createRouteRequest(query))).trip.legs[0];
  } catch (error) {
    if (!(error instanceof ValhallaError && NO_PATH_ERROR_CODES.includes(error.code ?? 0))) {
      throw error;
    }
  }
  const uncoveredEnds = await listUncoveredEnds(callValhalla, query);
  if (uncoveredEnds.length > 0) throw createCoverageError(uncoveredEnds);
  throw new RouteError(
    'route_unconnected',
    `No way that is open to the mode (${query.mode}) connects "from" and "to"`,
  );
}
