/** Returns the upper median of `values`, or 0 when it is empty. */
export function computeMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}
