import { createSeededRandom } from '../random/seeded-random';
import type { StopOrder } from './stop-order';

/** Seconds, indexed by origin and then destination. Null for a pair with no route. */
export type DurationMatrix = (number | null)[][];

/** Exceeds the duration of any trip, so the count of legs with no route is minimized first. */
const NO_ROUTE_PENALTY_S = 100_000_000;

const PERTURBATION_COUNT = 200;
const SWAPS_PER_PERTURBATION = 3;

/** `to` is undefined past the last stop, which costs nothing: a trip does not return. */
function getCost(matrix: DurationMatrix, from: number, to: number | undefined): number {
  return to === undefined ? 0 : Math.round(matrix[from]![to] ?? NO_ROUTE_PENALTY_S);
}

function computeTotalCost(matrix: DurationMatrix, order: number[]): number {
  return order.reduce((sum, stop, index) => sum + getCost(matrix, stop, order[index + 1]), 0);
}

/** Returns a cheaper order that reverses one segment (2-opt) or swaps two adjacent ones (3-opt). */
function findImprovement(matrix: DurationMatrix, order: number[]): number[] | undefined {
  const getEdgeCost = (from: number, to: number): number =>
    getCost(matrix, order[from]!, order[to]);
  for (let start = 1; start < order.length - 1; start++) {
    // The matrix is asymmetric, so a reversal also changes the cost of the segment's own edges.
    let reversalDelta = 0;
    for (let end = start + 1; end < order.length; end++) {
      const replaceSegment = (segment: number[]): number[] =>
        order.slice(0, start).concat(segment, order.slice(end + 1));
      const boundaryCost = getEdgeCost(start - 1, start) + getEdgeCost(end, end + 1);
      reversalDelta += getEdgeCost(end, end - 1) - getEdgeCost(end - 1, end);
      if (
        getEdgeCost(start - 1, end) + reversalDelta + getEdgeCost(start, end + 1) <
        boundaryCost
      ) {
        return replaceSegment(order.slice(start, end + 1).reverse());
      }
      for (let split = start + 1; split <= end; split++) {
        const swappedCost =
          getEdgeCost(start - 1, split) + getEdgeCost(end, start) + getEdgeCost(split - 1, end + 1);
        if (swappedCost < boundaryCost + getEdgeCost(split - 1, split)) {
          return replaceSegment([...order.slice(split, end + 1), ...order.slice(start, split)]);
        }
      }
    }
  }
  return undefined;
}

function findLocalOptimum(matrix: DurationMatrix, order: number[]): number[] {
  const improvedOrder = findImprovement(matrix, order);
  return improvedOrder ? findLocalOptimum(matrix, improvedOrder) : order;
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
 * Finds a quick open path from stop 0 through two or more stops, by iterated local search. The
 * result is deterministic, and is the given order unless a quicker one is found.
 */
export function optimizeOrder(matrix: DurationMatrix): StopOrder {
  const generateRandom = createSeededRandom('stop-order');
  let order = findLocalOptimum(matrix, [...matrix.keys()]);
  for (let count = 0; count < PERTURBATION_COUNT; count++) {
    const candidate = findLocalOptimum(matrix, perturbOrder(order, generateRandom));
    if (computeTotalCost(matrix, candidate) < computeTotalCost(matrix, order)) order = candidate;
  }
  const legDurationsS = order.slice(1).map((to, index) => matrix[order[index]!]![to] ?? null);
  return { order, legDurationsS };
}
