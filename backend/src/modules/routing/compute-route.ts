import polyline from '@googlemaps/polyline-codec';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import {
  type Route,
  ROUTE_WARNINGS,
  type RouteQuery,
  type RouteWarning,
} from '@vadrouille/domain/routing/route';
import {
  getCoordinates,
  type MeasuredSegment,
  measureTrack,
} from '@vadrouille/domain/trails/track';

import type { ElevationFiller } from '../trails/fill-elevation';
import { convertManeuver } from './convert-maneuver';
import type { CallValhalla } from './engine/valhalla-api';
import { findLeg } from './find-leg';
import { measureWalk } from './measure-walk';

const SHAPE_DECIMAL_COUNT = 6;

export async function computeRoute(
  callValhalla: CallValhalla,
  readFiller: () => Promise<ElevationFiller>,
  query: RouteQuery & Pick<Route, 'isDemo'>,
): Promise<Route> {
  const { from, to, mode } = query;
  const leg = await findLeg(callValhalla, query);
  const coordinates = polyline
    .decode(leg.shape, SHAPE_DECIMAL_COUNT)
    .map(([lat, lon]): [number, number] => [lon, lat]);
  const [line] = measureTrack([coordinates]) as [MeasuredSegment];
  const walk =
    mode === 'walk' ? await measureWalk(callValhalla, await readFiller(), leg, line) : undefined;

  const maneuvers = leg.maneuvers.map((maneuver, index) => {
    const startM = line.distancesM[maneuver.begin_shape_index] ?? 0;
    const endM = line.distancesM[maneuver.end_shape_index] ?? 0;
    return convertManeuver(maneuver, endM - startM, walk?.durationsS[index] ?? maneuver.time);
  });
  const hasWarning: Record<RouteWarning, boolean> = {
    demanding_path: walk?.hasDemandingPath ?? false,
    ferry: leg.summary.has_ferry,
    toll: mode === 'car' && leg.summary.has_toll,
  };
  const measureGapM = (position: Coordinates, pointIndex: number): number =>
    Math.round(computeDistanceM(position, getCoordinates(coordinates.at(pointIndex) ?? [0, 0])));
  return {
    mode,
    distanceM: maneuvers.reduce((sum, { distanceM }) => sum + distanceM, 0),
    durationS: maneuvers.reduce((sum, { durationS }) => sum + durationS, 0),
    geometry: { type: 'LineString', coordinates },
    maneuvers,
    originGapM: measureGapM(from, 0),
    destinationGapM: measureGapM(to, -1),
    gainM: walk?.gainM ?? null,
    warnings: ROUTE_WARNINGS.filter((warning) => hasWarning[warning]),
    isDemo: query.isDemo,
  };
}
