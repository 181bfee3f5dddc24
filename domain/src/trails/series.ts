/** A piecewise linear function of distance. `distancesM` is ascending and not empty. */
export interface Series {
  distancesM: number[];
  values: number[];
}

/** Returns the last index whose distance is at most `distanceM`, or 0. */
export function findIndexAtDistance(distancesM: readonly number[], distanceM: number): number {
  let low = 0;
  let high = distancesM.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((distancesM[middle] ?? Infinity) <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the value at `distanceM`. The series is constant beyond its ends. */
export function interpolateSeries({ distancesM, values }: Series, distanceM: number): number {
  const index = findIndexAtDistance(distancesM, distanceM);
  const startM = distancesM[index] ?? NaN;
  const startValue = values[index] ?? NaN;
  if (distanceM <= startM || index === values.length - 1) return startValue;
  const ratio = (distanceM - startM) / ((distancesM[index + 1] ?? NaN) - startM);
  return startValue + ratio * ((values[index + 1] ?? NaN) - startValue);
}

/** Returns the exact mean between two distances, whatever the density of the points. */
export function averageSeries(series: Series, startM: number, endM: number): number {
  const { distancesM, values } = series;
  let previousM = startM;
  let previousValue = interpolateSeries(series, startM);
  if (endM <= startM) return previousValue;
  let area = 0;
  for (let index = findIndexAtDistance(distancesM, startM) + 1; index < values.length; index++) {
    const distanceM = distancesM[index] ?? NaN;
    if (distanceM >= endM) break;
    const value = values[index] ?? NaN;
    area += ((distanceM - previousM) * (value + previousValue)) / 2;
    previousM = distanceM;
    previousValue = value;
  }
  area += ((endM - previousM) * (interpolateSeries(series, endM) + previousValue)) / 2;
  return area / (endM - startM);
}
