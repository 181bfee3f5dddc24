import type { TrailAmenity } from '../trails/trail-amenities';
import type { TurnType } from '../trails/trail-ways';
import type { Course, CourseTurn } from './course';
import { computeShiftM, type Direction, wrapDistanceM } from './line-distances';
import type { NavigationState } from './navigation-state';
import {
  AMENITY_PASSED_M,
  MANEUVER_PASSED_M,
  PROVISIONAL_DIRECTION_M,
  TURN_END_MARGIN_M,
  TURN_SEQUENCE_M,
  TURN_VISIBLE_M,
} from './thresholds';
import { isAtTrailhead } from './trail-ends';

export interface NextTurn {
  /** Distinct for each junction and direction. */
  key: number;
  type: TurnType;
  /** The name of the way that it leads onto. */
  wayName?: string;
  distanceM: number;
  /** A second turn that follows too closely for a timely warning of its own. */
  followingType?: TurnType;
}

export interface NextAmenity {
  amenity: TrailAmenity;
  /** Along the trail. */
  distanceM: number;
}

/** Returns the distance ahead, from `−passedM` upward on a loop, whose every point lies ahead. */
function computeAheadM(
  course: Course,
  progressM: number,
  direction: Direction,
  targetM: number,
  passedM: number,
): number {
  return wrapDistanceM(course, direction * (targetM - progressM) + passedM) - passedM;
}

/** Until the direction is settled, it is that of the first steps, or the planned one at an end. */
function findDirection(course: Course, state: NavigationState): Direction | undefined {
  const { departureM, progressM, direction } = state;
  if (departureM === null) return direction;
  const shiftM = computeShiftM(course, departureM, progressM);
  if (Math.abs(shiftM) >= PROVISIONAL_DIRECTION_M) return shiftM > 0 ? 1 : -1;
  return isAtTrailhead(course, departureM) ? direction : undefined;
}

/** Returns the next turn, when it is near and comes before the end of the walk. */
export function findNextTurn(
  course: Course,
  state: NavigationState,
  remainingLineM: number,
): NextTurn | null {
  const direction = course.turns.length > 0 ? findDirection(course, state) : undefined;
  if (!direction) return null;
  const maxAheadM = course.isLoop ? remainingLineM - TURN_END_MARGIN_M : Infinity;
  const turnsAhead: (Pick<NextTurn, 'key' | 'distanceM'> & NonNullable<CourseTurn['forward']>)[] =
    [];
  course.turns.forEach((turn, index) => {
    const exit = direction === 1 ? turn.forward : turn.backward;
    // The junction at which the walker sets off has no approach.
    const isAtDeparture =
      state.departureM !== null &&
      Math.abs(computeShiftM(course, state.departureM, turn.lineM)) <= TURN_END_MARGIN_M;
    if (!exit || isAtDeparture) return;
    const aheadM = computeAheadM(course, state.progressM, direction, turn.lineM, MANEUVER_PASSED_M);
    const isNear = aheadM > -MANEUVER_PASSED_M && aheadM <= TURN_VISIBLE_M;
    if (isNear && aheadM <= maxAheadM) {
      turnsAhead.push({ ...exit, key: direction * (index + 1), distanceM: aheadM });
    }
  });
  const [next, following] = turnsAhead.sort((left, right) => left.distanceM - right.distanceM);
  if (!next) return null;
  const isSequence = following && following.distanceM - next.distanceM <= TURN_SEQUENCE_M;
  return {
    ...next,
    distanceM: Math.max(0, next.distanceM),
    followingType: isSequence ? following.type : undefined,
  };
}

/** Lists the next water and the next hut before the end of the walk, the nearer first. */
export function listNextAmenities(
  course: Course,
  { progressM, direction }: NavigationState,
  remainingLineM: number,
): NextAmenity[] {
  const distanceScale = course.totalDistanceM / (course.line.lengthM || 1);
  return course.amenities
    .map(({ amenity, lineM }) => ({
      amenity,
      aheadM: computeAheadM(course, progressM, direction, lineM, AMENITY_PASSED_M),
    }))
    .filter(
      ({ aheadM }) => aheadM >= -AMENITY_PASSED_M && aheadM <= remainingLineM + AMENITY_PASSED_M,
    )
    .sort((left, right) => left.aheadM - right.aheadM)
    .filter(
      ({ amenity }, index, items) =>
        index === items.findIndex((item) => item.amenity.kind === amenity.kind),
    )
    .map(({ amenity, aheadM }) => ({ amenity, distanceM: distanceScale * Math.max(0, aheadM) }));
}
