import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { MAX_LOOP_ERROR, MAX_REPEATED_SHARE } from '@vadrouille/domain/routing/loop';
import { sum } from 'd3-array';

import { listPathNodes, type WalkNetwork } from './walk-network';

/** The weights of a score, beside the mean cost of a metre. */
const WEIGHTS = { error: 2.5, repeatedShare: 2.5, roundness: 0.9, place: 0.08 };
const MAX_SCORED_PLACE_COUNT = 5;

/** Leaves a margin for the parallel ways that a walker takes for the same. */
const MAX_EDGE_REPEATED_SHARE = 0.9 * MAX_REPEATED_SHARE;

/** Two loops differ when each has at most this share of its length on the other's edges. */
const MAX_SHARED_SHARE = 0.65;

export interface LoopTotals {
  lengthM: number;
  cost: number;
  /** Counts both passes over an edge. */
  repeatedM: number;
}

export interface LoopCandidate extends LoopTotals {
  edgeIndexes: number[];
  /** Lower is better. */
  score: number;
}

/** Returns Infinity for a loop that misses a limit. */
export function scoreTotals({ lengthM, cost, repeatedM }: LoopTotals, targetM: number): number {
  const [error, repeatedShare] = [Math.abs(lengthM / targetM - 1), repeatedM / lengthM];
  if (error >= MAX_LOOP_ERROR || repeatedShare >= MAX_EDGE_REPEATED_SHARE) return Infinity;
  return cost / lengthM + WEIGHTS.error * error + WEIGHTS.repeatedShare * repeatedShare;
}

/** Returns 1 for a circle, and about 0 for a loop that returns on the other side of its street. */
function computeRoundness(network: WalkNetwork, edgeIndexes: number[], lengthM: number): number {
  const positions = listPathNodes(network, edgeIndexes).map(
    (node) => network.nodes[node]!.position,
  );
  const lat = positions[0]![1];
  const areaDeg2 = sum(positions, (to, index) => {
    const from = positions[index - 1] ?? to;
    return ((to[0] - from[0]) * (to[1] + from[1] - 2 * lat)) / 2;
  });
  const areaM2 = Math.abs(areaDeg2) * METERS_PER_DEGREE ** 2 * Math.cos(lat * RADIANS_PER_DEGREE);
  return (2 * Math.sqrt(Math.PI * areaM2)) / lengthM;
}

export function createCandidate(
  network: WalkNetwork,
  edgeIndexes: number[],
  targetM: number,
): LoopCandidate {
  const totals = { lengthM: 0, cost: 0, repeatedM: 0 };
  const [usedEdges, placeIndexes] = [new Set<number>(), new Set<number>()];
  for (const edgeIndex of edgeIndexes) {
    const { lengthM, cost, placeIndex } = network.edges[edgeIndex]!;
    totals.lengthM += lengthM;
    totals.cost += cost;
    if (usedEdges.has(edgeIndex)) totals.repeatedM += 2 * lengthM;
    usedEdges.add(edgeIndex);
    if (placeIndex >= 0) placeIndexes.add(placeIndex);
  }
  const score =
    scoreTotals(totals, targetM) -
    WEIGHTS.roundness * computeRoundness(network, edgeIndexes, totals.lengthM) -
    WEIGHTS.place * Math.min(placeIndexes.size, MAX_SCORED_PLACE_COUNT);
  return { ...totals, edgeIndexes, score };
}

export function isDistinctLoop(
  { edges }: WalkNetwork,
  candidate: LoopCandidate,
  others: readonly LoopCandidate[],
): boolean {
  const ownEdges = new Set(candidate.edgeIndexes);
  return others.every(({ edgeIndexes, lengthM }) => {
    const sharedM = sum(edgeIndexes, (index) => (ownEdges.has(index) ? edges[index]!.lengthM : 0));
    return sharedM <= MAX_SHARED_SHARE * Math.min(lengthM, candidate.lengthM);
  });
}
