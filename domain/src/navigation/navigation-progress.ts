import { computeBearingDeg } from '../geo/bearing';
import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { Maneuver } from '../routing/route';
import { findIndexAtDistance, interpolateSeries, type Series } from '../trails/series';
import type { Course } from './course';
import { findNearestPoint, getPoseAtDistance } from './indexed-line';
import { isOffRoute, type NavigationState } from './navigation-state';
import { getMovingHeadingDeg } from './position-fix';
import { findSunsetMs } from './sunset';
import { MANEUVER_PASSED_M, TRACK_GAP_MARGIN_M } from './thresholds';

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
  progressM: number;
  /** The distance on the trail's unreversed profile. Null for a route. */
  profileDistanceM: number | null;
  remainingDistanceM: number;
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
  hasArrived: boolean;
}

function findNextManeuver(course: Course, progressM: number): NextManeuver | null {
  const { maneuvers, maneuverDistancesM } = course;
  const passedIndex = findIndexAtDistance(maneuverDistancesM, progressM - MANEUVER_PASSED_M);
  const index = Math.min(passedIndex + 1, maneuvers.length - 1);
  const maneuver = maneuvers[index];
  if (!maneuver) return null;
  return { maneuver, index, distanceM: Math.max(0, (maneuverDistancesM[index] ?? 0) - progressM) };
}

function describeOffRoute({ line }: Course, state: NavigationState): OffRoute | null {
  const { fix, progressM, joinedAtM } = state;
  if (!fix || !isOffRoute(state)) return null;
  const gap =
    joinedAtM === null
      ? undefined
      : line.gaps.find(
          ({ distanceM }) => distanceM >= progressM && distanceM - progressM <= TRACK_GAP_MARGIN_M,
        );
  const target = gap?.end ?? findNearestPoint(line, fix);
  const joinedReason = gap ? 'track_gap' : 'strayed';
  return {
    reason: joinedAtM === null ? 'not_joined' : joinedReason,
    target,
    distanceM: computeDistanceM(fix, target),
    bearingDeg: computeBearingDeg(fix, target),
  };
}

function computeRemainder(cumulativeSeries: Series | null, progressM: number): number | null {
  if (!cumulativeSeries) return null;
  return (cumulativeSeries.values.at(-1) ?? 0) - interpolateSeries(cumulativeSeries, progressM);
}

/** Derives what is shown and spoken from `state`. */
export function computeProgress(
  course: Course,
  state: NavigationState,
  nowMs: number,
): NavigationProgress {
  const { line, mode, profileDistancesM } = course;
  const { fix, hasArrived } = state;
  const progressM = hasArrived ? line.lengthM : state.progressM;
  const { point, bearingDeg } = getPoseAtDistance(line, progressM);
  const isOnLine = fix !== null && state.joinedAtM !== null && state.offRouteFixCount === 0;
  const offRoute = describeOffRoute(course, state);
  const isWrongWay = state.isWrongWay && !offRoute;
  const remainingDurationS = computeRemainder(course.durationsS, progressM);
  const etaMs = remainingDurationS === null ? null : nowMs + remainingDurationS * 1000;
  const sunsetMs = findSunsetMs(point, nowMs, etaMs ?? nowMs);
  return {
    snappedPosition: isOnLine ? point : null,
    headingDeg: (fix && getMovingHeadingDeg(fix)) ?? (isOnLine && !isWrongWay ? bearingDeg : null),
    nextManeuver: offRoute || isWrongWay ? null : findNextManeuver(course, progressM),
    progressM,
    profileDistanceM: profileDistancesM && interpolateSeries(profileDistancesM, progressM),
    remainingDistanceM: (course.totalDistanceM * (line.lengthM - progressM)) / (line.lengthM || 1),
    remainingGainM: computeRemainder(course.gainsM, progressM),
    remainingDurationS,
    etaMs,
    sunsetMs,
    isAfterSunset: mode === 'walk' && sunsetMs !== null && (etaMs ?? nowMs) > sunsetMs,
    offRoute,
    isWrongWay,
    hasArrived,
  };
}
