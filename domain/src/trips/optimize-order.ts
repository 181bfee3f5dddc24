import { createSeededRandom } from '../random/seeded-random';
import type { StopOrder } from './stop-order';

/** Seconds, indexed by origin and then destination. Null for a pair with no route. */
export type DurationMatrix = (number | null)[][];

/** Exceeds the duration of any trip, so the count of legs with no route is minimized first. */
const NO_ROUTE_PENALTY_S = 100_000_000;

const PERTURBATION_COUNT = 200;
const SWAPS_PER_PERTURBATION = 3;

/** Integer costs, with one more column of zeros: a virtual last stop, since a trip does not return. */
type CostMatrix = Int32Array[];

function createCostMatrix(matrix: DurationMatrix): CostMatrix {
  return matrix.map((row) =>
    Int32Array.from([...row, 0], (durationS) => Math.round(durationS ?? NO_ROUTE_PENALTY_S)),
  );
}

function computeTotalCost(costs: CostMatrix, order: number[]): number {
  return order.reduce(
    (sum, stop, index) => sum + costs[stop]![order[index + 1] ?? order.length]!,
    0,
  );
}

/**
 * Lowers the cost of `order` in place, by reversing a segment from `start` (2-opt) or swapping
 * its two parts (3-opt). Returns false when neither helps.
 */
function improveSegment(costs: CostMatrix, order: number[], start: number): boolean {
  const first = order[start]!;
  const entryCosts = costs[order[start - 1]!]!;
  // The matrix is asymmetric, so a reversal also changes the cost of the segment's own edges.
  let reversalDelta = 0;
  for (let end = start + 1; end < order.length; end++) {
    const last = order[end]!;
    const next = order[end + 1] ?? order.length;
    const exitCosts = costs[last]!;
    const boundaryCost = entryCosts[first]! + exitCosts[next]!;
    reversalDelta += exitCosts[order[end - 1]!]! - costs[order[end - 1]!]![last]!;
    if (entryCosts[last]! + reversalDelta + costs[first]![next]! < boundaryCost) {
      order.splice(start, 0, ...order.splice(start, end + 1 - start).reverse());
      return true;
    }
    for (let split = start + 1; split <= end; split++) {
      const middle = order[split]!;
      const splitCosts = costs[order[split - 1]!]!;
      const swappedCost = entryCosts[middle]! + exitCosts[first]! + splitCosts[next]!;
      if (swappedCost < boundaryCost + splitCosts[middle]!) {
        order.splice(start, 0, ...order.splice(split, end + 1 - split));
        return true;
      }
    }
  }
  return false;
}

function findLocalOptimum(costs: CostMatrix, initialOrder: number[]): number[] {
  const order = [...initialOrder];
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let start = 1; start < order.length - 1; start++) {
      if (improveSegment(costs, order, start)) hasImproved = true;
    }
  }
  return order;
}

function perturbOrder(order: number[], generateRandom: () => number): number[] {
  const pickIndex = (): number => 1 + Math.floor(generateRandom() * (order.length - 1));
  const result = [...order];
  for (let count = 0; count < SWAPS_PER_PERTURBATION; count++) {
    const [left, right] = [pickIndex(), pickIndex()];
    [result[left], result[right]] = [result[right]!, result[left]!];
  }
  return result;
}

/**
 * Finds a low-cost open path from stop 0 through two or more stops, by iterated local search. The
 * result is deterministic, and is the given order unless a faster one is found.
 */
export function optimizeOrder(matrix: DurationMatrix): StopOrder {
  const generateRandom = createSeededRandom('stop-order');
  const costs = createCostMatrix(matrix);
  let order = findLocalOptimum(costs, [...matrix.keys()]);
  for (let count = 0; count < PERTURBATION_COUNT; count++) {
    const candidate = findLocalOptimum(costs, perturbOrder(order, generateRandom));
    if (computeTotalCost(costs, candidate) < computeTotalCost(costs, order)) order = candidate;
  }
  const legDurationsS = order.slice(1).map((to, index) => matrix[order[index]!]![to] ?? null);
  return { order, legDurationsS };
}
