import { computeDistanceM } from '../geo/coordinates';
import { type Checkpoint, createCheckpoint } from './checkpoint';
import type { Course } from './course';
import { getPoseAtDistance, listProjections, type Projection } from './indexed-line';
import { rankCandidates } from './map-matching';
import {
  isOffRoute,
  type NavigationState,
  smoothProgressM,
  updateWrongWay,
} from './navigation-state';
import { isAccurateFix, type PositionFix } from './position-fix';
import {
  ARRIVAL_THRESHOLD_M,
  DESTINATION_RADIUS_M,
  MAX_ARRIVAL_SPEED_MPS,
  OFF_ROUTE_THRESHOLD_M,
  REJOIN_THRESHOLD_M,
} from './thresholds';
import { listEndsM } from './trail-ends';
import { followTrail } from './trail-following';

export function createNavigationState(
  course: Course,
  checkpoint: Checkpoint = createCheckpoint({ progressM: 0, joinedAtM: null }),
): NavigationState {
  const { progressM, joinedAtM, direction } = checkpoint;
  return {
    ...checkpoint,
    fix: null,
    matchedPosition: joinedAtM === null ? null : getPoseAtDistance(course.line, progressM).point,
    endsM: listEndsM(course, joinedAtM ?? 0, direction),
    offRouteFixCount: 0,
    backtrackM: 0,
    isWrongWay: false,
    hasArrived: false,
  };
}

/** Tests whether `fix` is at the place that a route leads to, and not driving past it. */
export function isAtDestination({ destination }: Course, fix: PositionFix): boolean {
  if (!destination || (fix.speedMps ?? 0) > MAX_ARRIVAL_SPEED_MPS) return false;
  return computeDistanceM(fix, destination) <= DESTINATION_RADIUS_M;
}

function followRoute(
  course: Course,
  state: NavigationState,
  fix: PositionFix,
  projections: Projection[],
): NavigationState {
  const movedM = computeDistanceM(state.matchedPosition ?? fix, fix);
  const candidates = rankCandidates(course, state.candidates, { projections, movedM });
  const matchM = candidates[0]?.distanceM ?? state.progressM;
  const progressM = smoothProgressM(state, matchM, movedM);
  return {
    ...state,
    progressM,
    joinedAtM: state.joinedAtM ?? progressM,
    fix,
    matchedPosition: fix,
    candidates,
    offRouteFixCount: 0,
    ...updateWrongWay(state, progressM - state.progressM, movedM),
    hasArrived: course.line.lengthM - matchM <= ARRIVAL_THRESHOLD_M[course.mode],
  };
}

/** Returns the state after `fix`. An inaccurate fix, or any fix after arrival, returns `state`. */
export function updateNavigationState(
  course: Course,
  state: NavigationState,
  fix: PositionFix,
): NavigationState {
  if (state.hasArrived || !isAccurateFix(fix)) return state;

  const radiusM = isOffRoute(state) ? REJOIN_THRESHOLD_M : OFF_ROUTE_THRESHOLD_M;
  const projections = listProjections(course.line, fix, radiusM);
  if (projections.length === 0) {
    const hasArrived = isAtDestination(course, fix);
    return { ...state, fix, offRouteFixCount: state.offRouteFixCount + 1, hasArrived };
  }
  return (course.kind === 'trail' ? followTrail : followRoute)(course, state, fix, projections);
}
