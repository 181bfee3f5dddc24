import type { Projection } from './indexed-line';
import { OFF_ROUTE_THRESHOLD_M } from './thresholds';

/**
 * Beyond this unexplained distance (m), the cost grows only logarithmically. It is therefore about
 * the distance to walk back on an out-and-back track before the return leg becomes the best match.
 */
const JUMP_COST_M = 100;

/** Cost (m) added each time a jump's length is multiplied by e, so that shorter jumps win. */
const JUMP_COST_GROWTH_M = 10;

/** Number of candidates kept, which bounds the cost of an update where many passes overlap. */
const MAX_CANDIDATE_COUNT = 12;

/** A possible position along the line. */
export interface MatchCandidate {
  distanceM: number;
  /** The movement that this candidate leaves unexplained, relative to the best one. */
  costM: number;
}

/** Advancing by up to the distance moved is free. Advancing more, or going back, has a cost. */
function computeTransitionCostM(advanceM: number, movedM: number): number {
  const unexplainedM = advanceM < 0 ? -advanceM : Math.max(0, advanceM - movedM);
  if (unexplainedM <= JUMP_COST_M) return unexplainedM;
  const growthM = advanceM < 0 ? 2 * JUMP_COST_GROWTH_M : JUMP_COST_GROWTH_M;
  return JUMP_COST_M + growthM * Math.log(unexplainedM / JUMP_COST_M);
}

/**
 * One step of the Viterbi algorithm: ranks `projections`, best first, by the cheapest way to reach
 * each from `previousCandidates`. `movedM` is the straight distance from the previous matched fix.
 */
export function rankCandidates(
  previousCandidates: readonly MatchCandidate[],
  projections: readonly Projection[],
  movedM: number,
): MatchCandidate[] {
  // Weighting by distance makes the result independent of the fix rate, and of pauses.
  const offsetWeightM = Math.min(movedM, OFF_ROUTE_THRESHOLD_M);
  const candidates = projections
    .map(({ distanceM, offsetM }) => {
      let pathCostM = Infinity;
      for (const previous of previousCandidates) {
        const transitionCostM = computeTransitionCostM(distanceM - previous.distanceM, movedM);
        pathCostM = Math.min(pathCostM, previous.costM + transitionCostM);
      }
      const offsetCostM = offsetWeightM * (offsetM / OFF_ROUTE_THRESHOLD_M) ** 2;
      return { distanceM, costM: pathCostM + offsetCostM };
    })
    .sort((first, second) => first.costM - second.costM || first.distanceM - second.distanceM);
  const minCostM = candidates[0]?.costM ?? 0;
  return candidates
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ distanceM, costM }) => ({ distanceM, costM: costM - minCostM }));
}
