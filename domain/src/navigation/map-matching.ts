import { z } from 'zod';

import type { Course } from './course';
import type { Projection } from './indexed-line';
import { computeShiftM, type Direction, wrapDistanceM } from './line-distances';
import { OFF_ROUTE_THRESHOLD_M } from './thresholds';

/**
 * Beyond this unexplained distance (m), the cost grows only logarithmically. It is therefore about
 * the distance to walk back on an out-and-back track before the return leg becomes the best match.
 */
const JUMP_COST_M = 100;

/** Cost (m) added each time a jump's length is multiplied by e, to prefer shorter jumps. */
const JUMP_COST_GROWTH_M = 10;

/** Number of candidates kept per direction, which bounds an update where many passes overlap. */
const MAX_CANDIDATE_COUNT = 12;

/** Two matches of one fix farther apart (m) along the line are on a path that the line retraces. */
const MIN_PASS_SEPARATION_M = 300;

export const directionSchema = z.literal([1, -1]);

/** A possible position and direction on the line. */
export const matchCandidateSchema = z.object({
  distanceM: z.number(),
  direction: directionSchema,
  /** Where the movement that leads to this candidate joined the line. */
  joinedAtM: z.number(),
  /** The movement that this candidate leaves unexplained, relative to the best one. */
  costM: z.number(),
});
export type MatchCandidate = z.infer<typeof matchCandidateSchema>;

export interface RankedCandidate extends MatchCandidate {
  /** From the previous candidate that leads to this one, in `direction`. */
  advanceM: number;
}

/** Advancing by up to the distance moved is free. Advancing more, or going back, has a cost. */
function computeTransitionCostM(advanceM: number, movedM: number): number {
  const unexplainedM = advanceM < 0 ? -advanceM : Math.max(0, advanceM - movedM);
  if (unexplainedM <= JUMP_COST_M) return unexplainedM;
  const growthM = advanceM < 0 ? 2 * JUMP_COST_GROWTH_M : JUMP_COST_GROWTH_M;
  return JUMP_COST_M + growthM * Math.log(unexplainedM / JUMP_COST_M);
}

/** Weighting by distance makes the result independent of the fix rate, and of pauses. */
function computeOffsetCostM(offsetM: number, movedM: number): number {
  return Math.min(movedM, OFF_ROUTE_THRESHOLD_M) * (offsetM / OFF_ROUTE_THRESHOLD_M) ** 2;
}

interface MatchStep {
  projections: readonly Projection[];
  /** The straight distance from the fix that the previous candidates match. */
  movedM: number;
  /** The cost of changing direction. Without it, only the line's own direction is considered. */
  turnCostM?: number;
}

function findCheapestCandidate(
  course: Course,
  previousCandidates: readonly MatchCandidate[],
  { distanceM, offsetM }: Projection,
  direction: Direction,
  { movedM, turnCostM = 0 }: MatchStep,
): RankedCandidate {
  const candidate = { distanceM, direction, joinedAtM: 0, costM: Infinity, advanceM: 0 };
  for (const previous of previousCandidates) {
    const baseCostM = previous.costM + (previous.direction === direction ? 0 : turnCostM);
    const aheadM = wrapDistanceM(course, direction * (distanceM - previous.distanceM));
    // On a loop, every point is both ahead and behind.
    for (const advanceM of course.isLoop ? [aheadM, aheadM - course.line.lengthM] : [aheadM]) {
      const costM = baseCostM + computeTransitionCostM(advanceM, movedM);
      if (costM >= candidate.costM) continue;
      candidate.costM = costM;
      candidate.advanceM = advanceM;
      candidate.joinedAtM = previous.joinedAtM;
    }
  }
  candidate.costM += computeOffsetCostM(offsetM, movedM);
  return candidate;
}

/**
 * One step of the Viterbi algorithm: ranks the projections in each direction, best first, by the
 * lowest-cost transition to each from `previousCandidates`.
 */
export function rankCandidates(
  course: Course,
  previousCandidates: readonly MatchCandidate[],
  step: MatchStep,
): RankedCandidate[] {
  const directions: Direction[] = step.turnCostM === undefined ? [1] : [1, -1];
  const candidates: RankedCandidate[] = [];
  for (const projection of step.projections) {
    for (const direction of directions) {
      candidates.push(
        findCheapestCandidate(course, previousCandidates, projection, direction, step),
      );
    }
  }
  candidates.sort(
    (first, second) => first.costM - second.costM || first.distanceM - second.distanceM,
  );
  const minCostM = candidates[0]?.costM ?? 0;
  for (const candidate of candidates) candidate.costM -= minCostM;
  return candidates.slice(0, MAX_CANDIDATE_COUNT * directions.length);
}

/** Returns the best candidate in `direction`, unless the best of all leads it by over `marginM`. */
export function selectMatch(
  candidates: readonly RankedCandidate[],
  direction: Direction,
  marginM: number,
): RankedCandidate | undefined {
  const match = candidates.find((candidate) => candidate.direction === direction);
  return match && match.costM <= marginM ? match : candidates[0];
}

/**
 * Walking a retraced path fits both directions, one on each pass. The small differences between the
 * recorded passes are no evidence for either, so both directions are given the same cost there.
 */
export function equalizeDirectionCosts(
  course: Course,
  candidates: RankedCandidate[],
): RankedCandidate[] {
  const [best] = candidates;
  const opposite = candidates.find(({ direction }) => direction !== best?.direction);
  if (!best || !opposite) return candidates;
  const separationM = Math.abs(computeShiftM(course, best.distanceM, opposite.distanceM));
  if (separationM < MIN_PASS_SEPARATION_M) return candidates;
  return candidates.map((candidate) =>
    candidate.direction === opposite.direction
      ? { ...candidate, costM: candidate.costM - opposite.costM }
      : candidate,
  );
}
