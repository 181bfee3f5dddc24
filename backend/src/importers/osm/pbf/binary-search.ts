/** Returns the index of the last of `sortedValues` that is at most `target`, or -1. */
export function findFloorIndex(sortedValues: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedValues[middle] as number) <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
