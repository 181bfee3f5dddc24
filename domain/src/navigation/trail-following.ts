import { computeDistanceM } from '../geo/coordinates';
import type { Course } from './course';
import type { Projection } from './indexed-line';
import { computeShiftM, type Direction, wrapDistanceM } from './line-distances';
import {
  equalizeDirectionCosts,
  rankCandidates,
  type RankedCandidate,
  selectMatch,
} from './map-matching';
import {
  isOffRoute,
  type NavigationState,
  smoothProgressM,
  updateWrongWay,
} from './navigation-state';
import type { PositionFix } from './position-fix';
import { MAX_SMOOTHED_CORRECTION_M, MIN_WALK_M, TURN_BACK_M } from './thresholds';
import { addCoverage, isWalked } from './trail-coverage';
import { getDepartureDistanceM, isAtEnd, isAtTrailhead, isComplete, listEndsM } from './trail-ends';

/** Lead (m) in cost that the other direction needs, so that noise cannot alternate the two. */
const DIRECTION_MARGIN_M = 60;

/** Until departure, a lead (m) up to this keeps the chosen direction and the first pass. */
const DEPARTURE_MARGIN_M = 20;

/** Distance (m) after which a walker who had turned back, and turns again, is followed. */
const RESUME_DISTANCE_M = 130;

/** A step was walked if it is at most this multiple of the distance moved, plus the margin (m). */
const MAX_SINUOSITY = 3;
const STEP_MARGIN_M = 50;

const DIRECTIONS: Direction[] = [1, -1];
const ON_COURSE = { backtrackM: 0, isWrongWay: false };

interface Observation {
  fix: PositionFix;
  /** Not empty. */
  projections: Projection[];
}

function selectNearest(projections: Projection[]): Projection[] {
  const minOffsetM = Math.min(...projections.map(({ offsetM }) => offsetM));
  return projections.filter(({ offsetM }) => offsetM <= minOffsetM + DEPARTURE_MARGIN_M);
}

/** Leaves the pass and the direction open, as on joining the trail or at one of its ends. */
function awaitDeparture(
  course: Course,
  state: NavigationState,
  { fix, projections: allProjections }: Observation,
): NavigationState {
  // A loop ends where it was joined, so a pass that is only in range must not become that point.
  const isJoiningLoop = course.isLoop && state.joinedAtM === null;
  const possibleProjections = isJoiningLoop ? selectNearest(allProjections) : allProjections;
  // A walker at the trailhead is on no later pass that comes by it.
  const trailheadProjections = possibleProjections.filter(({ distanceM }) =>
    isAtTrailhead(course, distanceM),
  );
  const projections = trailheadProjections.length > 0 ? trailheadProjections : possibleProjections;
  const progressM = Math.min(...selectNearest(projections).map(({ distanceM }) => distanceM));
  const joinedAtM = state.joinedAtM ?? progressM;
  const { lengthM } = course.line;
  const startsAtFinish =
    !course.isLoop && lengthM - Math.min(joinedAtM, progressM) <= Math.min(MIN_WALK_M, lengthM / 4);
  const direction = startsAtFinish ? -1 : 1;
  return {
    ...state,
    ...ON_COURSE,
    progressM,
    joinedAtM,
    direction,
    departureM: progressM,
    hasTurnedBack: false,
    fix,
    matchedPosition: fix,
    endsM: listEndsM(course, joinedAtM, direction),
    offRouteFixCount: 0,
    candidates: projections.flatMap(({ distanceM, offsetM }) =>
      DIRECTIONS.map((candidateDirection) => ({
        distanceM,
        direction: candidateDirection,
        joinedAtM: state.joinedAtM ?? distanceM,
        costM: offsetM,
      })),
    ),
  };
}

function isWalkable(shiftM: number, movedM: number): boolean {
  return Math.abs(shiftM) <= MAX_SINUOSITY * movedM + STEP_MARGIN_M;
}

/** Moves the progress to `match`, and counts the step if it was walked on the trail. */
function advanceToMatch(
  course: Course,
  state: NavigationState,
  { fix, projections }: Observation,
  { distanceM, direction, joinedAtM, advanceM }: RankedCandidate,
  movedM: number,
): NavigationState {
  const hasTurned = direction !== state.direction;
  const crossesLoopStart =
    course.isLoop && Math.abs(distanceM - state.progressM) > course.line.lengthM / 2;
  const isSmoothed = !hasTurned && !crossesLoopStart && state.departureM === null;
  const progressM = isSmoothed ? smoothProgressM(state, distanceM, movedM) : distanceM;
  const shiftM = computeShiftM(course, state.progressM, progressM);
  const isStepWalked = !isOffRoute(state) && isWalkable(shiftM, movedM);
  const hasTurnedBack = hasTurned
    ? state.isWrongWay &&
      isWalked(state, wrapDistanceM(course, progressM + direction * STEP_MARGIN_M))
    : state.hasTurnedBack;
  const canBeWrongWay = isStepWalked && !hasTurned && !hasTurnedBack;
  const hasSameEnds = !hasTurned && joinedAtM === state.joinedAtM;
  // When the match moves to another pass of the same path, the step is the one made on that pass.
  const isPassStep = !isOffRoute(state) && advanceM > 0 && isWalkable(advanceM, movedM);
  const passShiftM = isPassStep ? direction * advanceM : 0;
  const walkedShiftM = isStepWalked ? shiftM : passShiftM;
  const step = { fromM: progressM, shiftM: -walkedShiftM, projections };
  return {
    ...state,
    ...addCoverage(course, state, step),
    ...(canBeWrongWay ? updateWrongWay(state, direction * shiftM, movedM) : ON_COURSE),
    progressM,
    joinedAtM,
    direction,
    departureM: null,
    hasTurnedBack,
    fix,
    matchedPosition: fix,
    endsM: hasSameEnds ? state.endsM : listEndsM(course, joinedAtM, direction),
    offRouteFixCount: 0,
  };
}

/** At an end, a trail that is mostly walked is complete. Otherwise the walker may depart again. */
function applyEnds(
  course: Course,
  state: NavigationState,
  observation: Observation,
  match: RankedCandidate,
): NavigationState {
  if (isComplete(course, state, match))
    return { ...state, progressM: match.distanceM, hasArrived: true };
  return isAtEnd(course, state, match) ? awaitDeparture(course, state, observation) : state;
}

/** Compares each fix with the point of departure, until one is far enough to show the direction. */
function followDeparture(
  course: Course,
  state: NavigationState,
  observation: Observation,
  movedM: number,
): NavigationState {
  const { fix, projections } = observation;
  const step = { projections, movedM, turnCostM: Infinity };
  const candidates = rankCandidates(course, state.candidates, step).filter(
    ({ advanceM }) => advanceM >= 0,
  );
  const match = selectMatch(candidates, state.direction, DEPARTURE_MARGIN_M);
  if (!match || match.advanceM <= getDepartureDistanceM(course)) {
    const getSeparationM = ({ distanceM }: Projection): number =>
      Math.abs(computeShiftM(course, state.departureM ?? 0, distanceM));
    const { distanceM } = projections.reduce((nearest, other) =>
      getSeparationM(other) < getSeparationM(nearest) ? other : nearest,
    );
    return { ...state, fix, progressM: distanceM, offRouteFixCount: 0 };
  }
  const progressM = wrapDistanceM(course, match.distanceM - match.direction * match.advanceM);
  const origin = { ...state, progressM, candidates };
  const nextState = advanceToMatch(course, origin, observation, match, movedM);
  return applyEnds(course, nextState, observation, match);
}

/** Crossing the trail on the way to its car park must not fix where a loop starts. */
function isJoining(course: Course, state: NavigationState, projections: Projection[]): boolean {
  if (state.joinedAtM === null) return true;
  if (!isOffRoute(state) || state.odometerM >= MIN_WALK_M) return false;
  return projections.every(
    ({ distanceM }) =>
      Math.abs(computeShiftM(course, state.progressM, distanceM)) > MAX_SMOOTHED_CORRECTION_M,
  );
}

/** Returns the state after a `fix` on the trail. `projections` must not be empty. */
export function followTrail(
  course: Course,
  state: NavigationState,
  fix: PositionFix,
  projections: Projection[],
): NavigationState {
  const observation = { fix, projections };
  if (isJoining(course, state, projections)) {
    const unjoinedState = { ...state, joinedAtM: null, walkedRanges: [], odometerM: 0 };
    return awaitDeparture(course, unjoinedState, observation);
  }
  const movedM = computeDistanceM(state.matchedPosition ?? fix, fix);
  if (state.departureM !== null) return followDeparture(course, state, observation, movedM);

  const turnCostM = (state.hasTurnedBack ? RESUME_DISTANCE_M : TURN_BACK_M) - DIRECTION_MARGIN_M;
  const step = { projections, movedM, turnCostM };
  const candidates = equalizeDirectionCosts(course, rankCandidates(course, state.candidates, step));
  const match = selectMatch(candidates, state.direction, DIRECTION_MARGIN_M) as RankedCandidate;
  const nextState = advanceToMatch(course, { ...state, candidates }, observation, match, movedM);
  return applyEnds(course, nextState, observation, match);
}
