import type { RoutePlan, TrailPlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import type { Maneuver, Route, TravelMode } from '@vadrouille/domain/routing/route';
import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import { getCoordinates, type Track } from '@vadrouille/domain/trails/track';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import type { TrailTurn } from '@vadrouille/domain/trails/trail-ways';

import { createTrackPoint, TRAILHEAD } from './trail-factory';

/** An offset from `TRAILHEAD`. */
export type Offset = [eastM: number, northM: number];

const PLACE_ID = '00000000-0000-4000-8000-000000000001';
const SPEEDS_MPS = { walk: 1.25, car: 12.5 };

export function createFix(offset: Offset, overrides: Partial<PositionFix> = {}): PositionFix {
  return {
    ...getCoordinates(createTrackPoint(offset)),
    accuracyM: 5,
    altitudeM: null,
    headingDeg: null,
    speedMps: null,
    timestampMs: 0,
    ...overrides,
  };
}

/** Returns a route with a maneuver at each of `vertices`. */
export function createRoute(vertices: Offset[], mode: TravelMode = 'walk'): Route {
  const maneuvers = vertices.map(([eastM, northM], index): Maneuver => {
    const next = vertices[index + 1];
    const distanceM = next ? Math.hypot(next[0] - eastM, next[1] - northM) : 0;
    return {
      type: index === 0 ? 'depart' : next ? 'left' : 'arrive',
      instruction: `Instruction ${index}.`,
      spokenAlert: `Alert ${index}.`,
      spokenInstruction: `Instruction ${index}.`,
      geometryIndex: index,
      distanceM,
      durationS: distanceM / SPEEDS_MPS[mode],
    };
  });
  const distanceM = maneuvers.reduce((sumM, maneuver) => sumM + maneuver.distanceM, 0);
  const coordinates = vertices.map((vertex) => createTrackPoint(vertex) as [number, number]);
  return {
    mode,
    distanceM,
    durationS: distanceM / SPEEDS_MPS[mode],
    geometry: { type: 'LineString', coordinates },
    maneuvers,
    originGapM: 0,
    destinationGapM: 0,
    gainM: null,
    warnings: [],
    isDemo: false,
  };
}

export function createRoutePlan(vertices: Offset[], mode?: TravelMode): RoutePlan {
  const end = getCoordinates(createTrackPoint(vertices.at(-1)!));
  return {
    kind: 'route',
    destination: { placeId: PLACE_ID, name: 'Lac Vert', ...end },
    route: createRoute(vertices, mode),
  };
}

export function createTrailPlan(track: Track, isReversed = false): TrailPlan {
  const statistics = computeTrailStatistics(track);
  return {
    kind: 'trail',
    destination: { placeId: PLACE_ID, name: 'Tour du lac Vert', ...TRAILHEAD },
    isReversed,
    trail: {
      ...statistics,
      placeId: PLACE_ID,
      isDemo: false,
      track: { type: 'MultiLineString', coordinates: simplifyTrack(track) },
      elevationSource: null,
      maxElevationM: null,
      minElevationM: null,
    },
  };
}

export function createTurn(
  offset: Offset,
  distanceM: number,
  type: TrailTurn['type'],
  reverseType: TrailTurn['type'],
): TrailTurn {
  return { ...getCoordinates(createTrackPoint(offset)), distanceM, type, reverseType };
}
