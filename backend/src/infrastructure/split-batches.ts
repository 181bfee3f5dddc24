import { range } from 'd3-array';

export function splitBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return range(0, items.length, batchSize).map((start) => items.slice(start, start + batchSize));
}
