import { z } from 'zod';

import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import type { Course } from './course';
import { getPoseAtDistance, listProjections } from './indexed-line';
import { type MatchCandidate, rankCandidates } from './map-matching';
import { isAccurateFix, type PositionFix } from './position-fix';
import {
  ARRIVAL_THRESHOLD_M,
  BACKWARD_TOLERANCE_M,
  CORRECTION_STEP_M,
  FIX_GAP_M,
  LOOP_APPROACH_M,
  LOOP_DEPARTURE_M,
  MAX_SMOOTHED_CORRECTION_M,
  OFF_ROUTE_FIX_COUNT,
  OFF_ROUTE_THRESHOLD_M,
  REJOIN_THRESHOLD_M,
  TRAIL_END_MARGIN_M,
  WRONG_WAY_RECOVERY_M,
  WRONG_WAY_THRESHOLD_M,
} from './thresholds';

/** The part of the state that is stored, from which a navigation resumes. */
export const checkpointSchema = z.object({
  /** Distance along the course's line. */
  progressM: z.number(),
  /** The progress at which the user joined the line. Null until then. */
  joinedAtM: z.number().nullable(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export interface NavigationState extends Checkpoint {
  /** The last accurate fix. */
  fix: PositionFix | null;
  /** The last position that was matched to the line. */
  matchedPosition: Coordinates | null;
  candidates: MatchCandidate[];
  offRouteFixCount: number;
  /** Progress recently lost by going backward. */
  backtrackM: number;
  isWrongWay: boolean;
  hasArrived: boolean;
}

export function createNavigationState(
  course: Course,
  { progressM, joinedAtM }: Checkpoint = { progressM: 0, joinedAtM: null },
): NavigationState {
  return {
    progressM,
    joinedAtM,
    fix: null,
    matchedPosition: joinedAtM === null ? null : getPoseAtDistance(course.line, progressM).point,
    candidates: [{ distanceM: progressM, costM: 0 }],
    offRouteFixCount: 0,
    backtrackM: 0,
    isWrongWay: false,
    hasArrived: false,
  };
}

export function isOffRoute({ offRouteFixCount }: NavigationState): boolean {
  return offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
}

/** Excludes the end of a trail until departure, so that starting near it is not an arrival. */
function getMaxMatchDistanceM({ isLoop, line, maneuvers }: Course, state: NavigationState): number {
  if (!isLoop) {
    const isUnjoinedTrail = maneuvers.length === 0 && state.joinedAtM === null;
    const marginM = Math.min(TRAIL_END_MARGIN_M, line.lengthM / 4);
    return isUnjoinedTrail ? line.lengthM - marginM : Infinity;
  }
  const approachM = Math.min(LOOP_APPROACH_M, line.lengthM / 4);
  const advanceM = state.progressM - (state.joinedAtM ?? state.progressM);
  const hasDeparted = advanceM >= Math.min(LOOP_DEPARTURE_M, approachM);
  return hasDeparted ? Infinity : line.lengthM - approachM;
}

/** Ignores backward noise, and spreads a small correction of the match over several fixes. */
function smoothProgressM(state: NavigationState, matchM: number, movedM: number): number {
  const { progressM } = state;
  const targetM = clampValue(progressM, matchM, matchM + BACKWARD_TOLERANCE_M);
  const isJoining = state.joinedAtM === null || state.offRouteFixCount > 0 || movedM > FIX_GAP_M;
  if (isJoining || Math.abs(targetM - progressM) > MAX_SMOOTHED_CORRECTION_M) return matchM;
  const maxStepM = movedM + CORRECTION_STEP_M;
  return clampValue(targetM, progressM - maxStepM, progressM + maxStepM);
}

function updateWrongWay(
  state: NavigationState,
  progressM: number,
  movedM: number,
): Pick<NavigationState, 'backtrackM' | 'isWrongWay'> {
  if (isOffRoute(state)) return { backtrackM: 0, isWrongWay: false };
  const lostM = Math.min(state.progressM - progressM, movedM);
  const backtrackM = clampValue(state.backtrackM + lostM, 0, WRONG_WAY_THRESHOLD_M);
  const thresholdM = WRONG_WAY_THRESHOLD_M - (state.isWrongWay ? WRONG_WAY_RECOVERY_M : 0);
  return { backtrackM, isWrongWay: backtrackM >= thresholdM };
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
    return { ...state, fix, offRouteFixCount: state.offRouteFixCount + 1 };
  }

  const maxDistanceM = getMaxMatchDistanceM(course, state);
  const movedM = computeDistanceM(state.matchedPosition ?? fix, fix);
  const candidates = rankCandidates(
    state.candidates,
    projections.filter(({ distanceM }) => distanceM <= maxDistanceM),
    movedM,
  );
  const matchM = candidates[0]?.distanceM;
  if (matchM === undefined) return { ...createNavigationState(course), fix };

  const progressM = smoothProgressM(state, matchM, movedM);
  return {
    progressM,
    joinedAtM: state.joinedAtM ?? progressM,
    fix,
    matchedPosition: fix,
    candidates,
    offRouteFixCount: 0,
    ...updateWrongWay(state, progressM, movedM),
    hasArrived: course.line.lengthM - matchM <= ARRIVAL_THRESHOLD_M[course.mode],
  };
}
