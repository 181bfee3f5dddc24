import { computeDistanceM } from '../geo/coordinates';
import type { Course } from './course';
import { getPoseAtDistance, listProjections } from './indexed-line';
import { computeShiftM, type Direction, wrapDistanceM } from './line-distances';
import type { RankedCandidate } from './map-matching';
import type { NavigationState } from './navigation-state';
import {
  ARRIVAL_THRESHOLD_M,
  COMPLETION_SHARE,
  DEPARTURE_DISTANCE_M,
  LOOP_ARRIVAL_THRESHOLD_M,
  OFF_ROUTE_THRESHOLD_M,
  REJOIN_THRESHOLD_M,
} from './thresholds';
import { computeWalkedM, isWalked } from './trail-coverage';

/** A lap that passes its entry point within this last share of its length ends at that pass. */
const MAX_SKIPPED_SHARE = 0.15;

/** After this share of its length, a loop ends at its entry point, whichever pass is matched. */
const FULL_LAP_SHARE = 0.98;

/**
 * Where passes meet, a loop may be joined on another one than the matched pass. Within this distance
 * (m) of a full lap, it ends near its entry point if the line is already walked at each probe ahead.
 */
const MAX_LAP_SHORTFALL_M = 150;
const WALKED_AHEAD_PROBES_M = [80, 120, 160];

/** The last metres to an end count as walked, up to this share of a short trail. */
const MAX_ALLOWANCE_SHARE = 0.005;

/** With sparse fixes, an end still counts when the first fix after it is this far (m) past. */
const MAX_OVERSHOOT_M = 100;

/** The shares of a span at which it is tested for a second pass. All but one must have it. */
const RETRACE_SAMPLE_SHARES = [0.1, 0.25, 0.4, 0.55, 0.7, 0.85];

/** It is shorter on a trail of a few hundred metres. */
export function getDepartureDistanceM({ line }: Course): number {
  return Math.min(DEPARTURE_DISTANCE_M, line.lengthM / 8);
}

/** Lists the distances at which the line passes its own point at `distanceM`, that one included. */
export function listPassesM({ line }: Pick<Course, 'line'>, distanceM: number): number[] {
  const { point } = getPoseAtDistance(line, distanceM);
  return listProjections(line, point, REJOIN_THRESHOLD_M).map((pass) => pass.distanceM);
}

/** Tests whether a loop takes the same path from its trailhead to `entryM` and back. */
function isRetracedFromTrailhead(course: Course, entryM: number): boolean {
  const entryShiftM = computeShiftM(course, 0, entryM);
  const singlePassShares = RETRACE_SAMPLE_SHARES.filter((share) =>
    listPassesM(course, wrapDistanceM(course, share * entryShiftM)).every(
      (passM) => Math.sign(computeShiftM(course, 0, passM)) === Math.sign(entryShiftM),
    ),
  );
  return singlePassShares.length <= 1;
}

/** Tests whether `distanceM` is at the first or last point of the line. */
export function isAtTrailhead(course: Course, distanceM: number): boolean {
  return Math.min(distanceM, course.line.lengthM - distanceM) <= getDepartureDistanceM(course);
}

/**
 * Lists the distances along the line at which a trail can end. A loop ends where it was joined.
 * Joined far along an out-and-back path, it also ends at the trailhead, where that path leads.
 */
export function listEndsM(course: Course, joinedAtM: number, direction: Direction): number[] {
  const { lengthM } = course.line;
  if (!course.isLoop) return [0, lengthM];
  const departureDistanceM = getDepartureDistanceM(course);
  const isJoinedAtTrailhead = isAtTrailhead(course, joinedAtM);
  const maxSkippedM = isJoinedAtTrailhead ? 2 * departureDistanceM : MAX_SKIPPED_SHARE * lengthM;
  const earlyEndsM = listPassesM(course, joinedAtM).filter((passM) => {
    const skippedM = wrapDistanceM(course, direction * (joinedAtM - passM));
    return skippedM > departureDistanceM && skippedM <= maxSkippedM;
  });
  const endsAtTrailhead =
    isJoinedAtTrailhead || (earlyEndsM.length === 0 && isRetracedFromTrailhead(course, joinedAtM));
  return [joinedAtM, ...earlyEndsM, ...(endsAtTrailhead ? [0] : [])];
}

/** Returns the length of line up to the next end. Before departing, a loop lies wholly ahead. */
export function computeRemainingM(course: Course, state: NavigationState): number {
  const { progressM, direction, joinedAtM, departureM } = state;
  const { lengthM } = course.line;
  if (state.hasArrived) return 0;
  if (!course.isLoop || joinedAtM === null)
    return direction === 1 ? lengthM - progressM : progressM;
  const minAheadM = departureM === null ? 0 : 3 * getDepartureDistanceM(course);
  const aheadDistancesM = state.endsM
    .map((endM) => wrapDistanceM(course, direction * (endM - progressM)))
    .filter((aheadM) => aheadM > minAheadM);
  return Math.min(lengthM, ...aheadDistancesM);
}

/** Tests whether `match` is within `thresholdM` of an end, or passed one by up to `overshootM`. */
function isNearEnd(
  course: Course,
  { endsM }: NavigationState,
  { distanceM, direction }: RankedCandidate,
  thresholdM: number,
  overshootM = 0,
): boolean {
  return endsM.some((endM) => {
    const aheadM = direction * computeShiftM(course, distanceM, endM);
    return aheadM <= thresholdM && -aheadM <= Math.max(thresholdM, overshootM);
  });
}

export function isAtEnd(course: Course, state: NavigationState, match: RankedCandidate): boolean {
  const thresholdM = Math.min(ARRIVAL_THRESHOLD_M.walk, getDepartureDistanceM(course));
  return isNearEnd(course, state, match, thresholdM);
}

function isWalkedAhead(course: Course, state: NavigationState, match: RankedCandidate): boolean {
  return WALKED_AHEAD_PROBES_M.every((aheadM) =>
    isWalked(state, wrapDistanceM(course, match.distanceM + match.direction * aheadM)),
  );
}

/** A trail is complete when most of it has been walked, and the walker is at an end. */
export function isComplete(
  course: Course,
  state: NavigationState,
  match: RankedCandidate,
): boolean {
  const { line, isLoop } = course;
  const thresholdM = Math.min(
    isLoop ? LOOP_ARRIVAL_THRESHOLD_M : ARRIVAL_THRESHOLD_M.walk,
    getDepartureDistanceM(course),
  );
  const allowanceM = Math.min(thresholdM, MAX_ALLOWANCE_SHARE * line.lengthM);
  if (computeWalkedM(state) + allowanceM < COMPLETION_SHARE * line.lengthM) return false;
  if (isNearEnd(course, state, match, thresholdM, Math.min(match.advanceM, MAX_OVERSHOOT_M)))
    return true;
  const { fix, joinedAtM, odometerM } = state;
  if (!isLoop || !fix) return false;
  const entryDistanceM = computeDistanceM(fix, getPoseAtDistance(line, joinedAtM ?? 0).point);
  if (entryDistanceM > OFF_ROUTE_THRESHOLD_M) return false;
  const isFullLap = odometerM + thresholdM >= FULL_LAP_SHARE * line.lengthM;
  if (isFullLap && entryDistanceM <= thresholdM) return true;
  return line.lengthM - odometerM <= MAX_LAP_SHORTFALL_M && isWalkedAhead(course, state, match);
}
