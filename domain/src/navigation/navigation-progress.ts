import { computeBearingDeg } from '../geo/bearing';
import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { Maneuver } from '../routing/route';
import { findIndexAtDistance, interpolateSeries, type Series } from '../trails/series';
import type { Course } from './course';
import { findNearestPoint, getPoseAtDistance } from './indexed-line';
import { computeShiftM, type Direction, wrapDistanceM } from './line-distances';
import { isOffRoute, type NavigationState } from './navigation-state';
import { getMovingHeadingDeg } from './position-fix';
import { findSunsetMs } from './sunset';
import {
  MANEUVER_PASSED_M,
  MIN_WALK_M,
  OFF_ROUTE_THRESHOLD_M,
  TRACK_GAP_MARGIN_M,
} from './thresholds';
import { computeWalkedM } from './trail-coverage';
import { findNextTurn, listNextAmenities, type NextAmenity, type NextTurn } from './trail-cues';
import { computeRemainingM } from './trail-ends';
import { isAtDestination } from './update-navigation-state';

export interface NextManeuver {
  maneuver: Maneuver;
  /** In the route's `maneuvers`. */
  index: number;
  distanceM: number;
}

/** Where to rejoin the line, in a straight line from the user. */
export interface OffRoute {
  reason: 'strayed' | 'not_joined' | 'track_gap';
  target: Coordinates;
  distanceM: number;
  bearingDeg: number;
}

export interface NavigationProgress {
  /** The user's position on the line. Null when the last fix is not on it. */
  snappedPosition: Coordinates | null;
  headingDeg: number | null;
  /** Null on a trail, off route and going the wrong way. */
  nextManeuver: NextManeuver | null;
  /** Null on a route, while the walker is not following the trail, and far from any turn. */
  nextTurn: NextTurn | null;
  /** The next water and the next hut of a trail. */
  nextAmenities: NextAmenity[];
  /** The distance along the course's line. */
  progressM: number;
  direction: Direction;
  /** The length of line from `progressM` to the end, in `direction`. */
  remainingLineM: number;
  /** The distance on the trail's unreversed profile. Null for a route. */
  profileDistanceM: number | null;
  remainingDistanceM: number;
  /** The length of a trail that has been walked. 0 for a route. */
  walkedDistanceM: number;
  /** Null for a route, and for a trail without a profile. */
  remainingGainM: number | null;
  /** Null for a trail of unknown duration, as is `etaMs`. */
  remainingDurationS: number | null;
  etaMs: number | null;
  sunsetMs: number | null;
  /** True when a walk or a trail ends after `sunsetMs`. */
  isAfterSunset: boolean;
  offRoute: OffRoute | null;
  isWrongWay: boolean;
  hasTurnedBack: boolean;
  /** The end of a trail that the walker has reached, with too little walked to complete it. */
  reachedEnd: 'start' | 'finish' | null;
  hasArrived: boolean;
  /** True after an arrival at the place itself, wherever its route ends. */
  isAtDestination: boolean;
}

function findNextManeuver(course: Course, progressM: number): NextManeuver | null {
  const { maneuvers, maneuverDistancesM } = course;
  const passedIndex = findIndexAtDistance(maneuverDistancesM, progressM - MANEUVER_PASSED_M);
  const index = Math.min(passedIndex + 1, maneuvers.length - 1);
  const maneuver = maneuvers[index];
  if (!maneuver) return null;
  return { maneuver, index, distanceM: Math.max(0, (maneuverDistancesM[index] ?? 0) - progressM) };
}

/** Returns the far side of a gap just ahead. A loop that does not close has one at its start. */
function findGapTarget(course: Course, state: NavigationState): Coordinates | undefined {
  const { line, isLoop } = course;
  const { progressM, direction } = state;
  const start = getPoseAtDistance(line, line.lengthM).point;
  const end = getPoseAtDistance(line, 0).point;
  const hasClosingGap = isLoop && computeDistanceM(start, end) > OFF_ROUTE_THRESHOLD_M;
  const crossesClosingGap = hasClosingGap && !state.endsM.includes(0);
  const gaps = crossesClosingGap ? [...line.gaps, { distanceM: 0, start, end }] : line.gaps;
  const gap = gaps.find(({ distanceM }) => {
    const aheadM = Math.round(direction * computeShiftM(course, progressM, distanceM));
    return aheadM >= 0 && aheadM <= TRACK_GAP_MARGIN_M;
  });
  return direction === 1 ? gap?.end : gap?.start;
}

function describeOffRoute(course: Course, state: NavigationState): OffRoute | null {
  const { fix, joinedAtM } = state;
  if (!fix || !isOffRoute(state) || state.hasArrived) return null;
  const gap = joinedAtM === null ? undefined : findGapTarget(course, state);
  const target = gap ?? findNearestPoint(course.line, fix);
  const joinedReason = gap ? 'track_gap' : 'strayed';
  return {
    reason: joinedAtM === null ? 'not_joined' : joinedReason,
    target,
    distanceM: computeDistanceM(fix, target),
    bearingDeg: computeBearingDeg(fix, target),
  };
}

/** Sums a cumulative series between two distances. On a loop, `toM` may be past either end. */
function sumSeries(
  course: Course,
  series: Series | null,
  fromM: number,
  toM: number,
): number | null {
  if (!series) return null;
  const wrappedM = wrapDistanceM(course, toM);
  const lapTotal = Math.sign(toM - wrappedM) * (series.values.at(-1) ?? 0);
  return Math.abs(
    lapTotal + interpolateSeries(series, wrappedM) - interpolateSeries(series, fromM),
  );
}

function findReachedEnd(
  { isLoop, line }: Course,
  state: NavigationState,
  remainingM: number,
): NavigationProgress['reachedEnd'] {
  if (state.departureM === null || state.odometerM < MIN_WALK_M || isOffRoute(state)) return null;
  return !isLoop && remainingM < line.lengthM / 2 ? 'finish' : 'start';
}

/** Derives the displayed and spoken progress from `state`. */
export function computeProgress(
  course: Course,
  state: NavigationState,
  nowMs: number,
): NavigationProgress {
  const { line, mode, profileDistancesM } = course;
  const { fix, hasArrived, direction } = state;
  const progressM = hasArrived && course.kind === 'route' ? line.lengthM : state.progressM;
  const { point, bearingDeg: lineBearingDeg } = getPoseAtDistance(line, progressM);
  const bearingDeg = direction === 1 ? lineBearingDeg : (lineBearingDeg + 180) % 360;
  const isOnLine = fix !== null && state.joinedAtM !== null && state.offRouteFixCount === 0;
  const offRoute = describeOffRoute(course, state);
  const isWrongWay = state.isWrongWay && !offRoute && !hasArrived;
  const remainingLineM = computeRemainingM(course, state);
  const endM = progressM + direction * remainingLineM;
  const distanceScale = course.totalDistanceM / (line.lengthM || 1);
  const effort = (direction === -1 && course.reverseEffort) || course.effort;
  const remainingDurationS = sumSeries(course, effort.durationsS, progressM, endM);
  const etaMs = remainingDurationS === null ? null : nowMs + remainingDurationS * 1000;
  const sunsetMs = findSunsetMs(point, nowMs, etaMs ?? nowMs);
  const reachedEnd = findReachedEnd(course, state, remainingLineM);
  const isFollowing =
    fix !== null && state.joinedAtM !== null && !offRoute && !isWrongWay && !hasArrived;
  return {
    snappedPosition: isOnLine ? point : null,
    headingDeg: (fix && getMovingHeadingDeg(fix)) ?? (isOnLine && !isWrongWay ? bearingDeg : null),
    nextManeuver: offRoute || isWrongWay ? null : findNextManeuver(course, progressM),
    nextTurn: isFollowing && !reachedEnd ? findNextTurn(course, state, remainingLineM) : null,
    nextAmenities: hasArrived ? [] : listNextAmenities(course, state, remainingLineM),
    progressM,
    direction,
    remainingLineM,
    profileDistanceM: profileDistancesM && interpolateSeries(profileDistancesM, progressM),
    remainingDistanceM: distanceScale * remainingLineM,
    walkedDistanceM: distanceScale * computeWalkedM(state),
    remainingGainM: sumSeries(course, effort.gainsM, progressM, endM),
    remainingDurationS,
    etaMs,
    sunsetMs,
    isAfterSunset: mode === 'walk' && sunsetMs !== null && (etaMs ?? nowMs) > sunsetMs,
    offRoute,
    isWrongWay,
    hasTurnedBack: state.hasTurnedBack,
    reachedEnd,
    hasArrived,
    isAtDestination: hasArrived && fix !== null && isAtDestination(course, fix),
  };
}
