import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { type Route, ROUTE_WARNINGS, type RouteWarning } from '@vadrouille/domain/routing/route';
import {
  getCoordinates,
  type MeasuredSegment,
  measureTrack,
} from '@vadrouille/domain/trails/track';

import { findOpenLeg } from './closures/find-open-leg';
import { convertManeuver } from './convert-maneuver';
import { measureGap } from './measure-gap';
import { measureWalk } from './measure-walk';
import type { RoutingContext } from './routing-context';
import { findTidalPassage } from './tidal-passage';
import type { DatedRouteQuery } from './valhalla-request';

export async function computeRoute(
  context: RoutingContext,
  query: DatedRouteQuery & Pick<Route, 'isDemo'>,
): Promise<Route> {
  const { callValhalla, readFiller } = context;
  const { from, mode, date, avoid = [] } = query;
  const { leg, line: coordinates, segments, ...closure } = await findOpenLeg(context, query);
  const gap = await measureGap(context, { ...query, from: getCoordinates(coordinates.at(-1)!) });
  const [line] = measureTrack([coordinates]) as [MeasuredSegment];
  const walk =
    mode === 'walk' ? await measureWalk(callValhalla, await readFiller(), leg, line) : undefined;

  const maneuvers = leg.maneuvers.map((maneuver, index) => {
    const startM = line.distancesM[maneuver.begin_shape_index] ?? 0;
    const endM = line.distancesM[maneuver.end_shape_index] ?? 0;
    return convertManeuver(maneuver, endM - startM, walk?.durationsS[index] ?? maneuver.time);
  });
  const tidalPosition =
    segments.find(({ way }) => way.isTidal)?.midpoint ?? (gap.isTidal ? query.to : undefined);
  const hasWarning: Record<RouteWarning, boolean> = {
    tidal: tidalPosition !== undefined,
    closed_origin: closure.closedSegments.length > 0,
    demanding_path: walk?.hasDemandingPath ?? false,
    restricted: segments.some(({ access }) => access === 'restricted'),
    ferry: leg.summary.has_ferry,
    toll: mode === 'car' && leg.summary.has_toll,
    motorway: mode === 'car' && leg.summary.has_highway && avoid.includes('motorway'),
  };
  const waterObstacle = gap.isAcrossWater ? 'water' : undefined;
  return {
    mode,
    distanceM: maneuvers.reduce((sum, { distanceM }) => sum + distanceM, 0),
    durationS: maneuvers.reduce((sum, { durationS }) => sum + durationS, 0),
    geometry: { type: 'LineString', coordinates },
    maneuvers,
    originGapM: Math.round(computeDistanceM(from, getCoordinates(coordinates[0]!))),
    destinationGapM: Math.round(gap.lengthM),
    destinationObstacle: closure.endsAtClosure ? 'closure' : waterObstacle,
    avoidsClosure: closure.avoidsClosure,
    date,
    gainM: walk?.gainM ?? null,
    warnings: ROUTE_WARNINGS.filter((warning) => hasWarning[warning]),
    tidalPassage: tidalPosition && findTidalPassage(tidalPosition, date),
    isDemo: query.isDemo,
  };
}
