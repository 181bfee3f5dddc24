/** Below this radius, rounding errors would dominate an average. */
const MIN_RADIUS_M = 0.01;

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

/** Integrates the series times a weight that rises linearly from 0 at `zeroM` to 1 at `unitM`. */
function integrateWeighted(series: Series, zeroM: number, unitM: number): number {
  const { distancesM, values } = series;
  const endM = Math.max(zeroM, unitM);
  let fromM = Math.min(zeroM, unitM);
  let fromValue = interpolateSeries(series, fromM);
  let integral = 0;
  for (let index = findIndexAtDistance(distancesM, fromM) + 1; fromM < endM; index++) {
    const toM = Math.min(distancesM[index] ?? endM, endM);
    const toValue = toM < endM ? (values[index] ?? NaN) : interpolateSeries(series, endM);
    const fromTerm = (fromM - zeroM) * (2 * fromValue + toValue);
    const toTerm = (toM - zeroM) * (fromValue + 2 * toValue);
    integral += ((toM - fromM) * (fromTerm + toTerm)) / 6;
    fromM = toM;
    fromValue = toValue;
  }
  return integral / (unitM - zeroM);
}

/**
 * Returns the mean around `centerM`, with weights that fall linearly to 0 at `radiusM`. It is an
 * exact integral, so it does not depend on the density of the points.
 */
export function averageSeries(series: Series, centerM: number, radiusM: number): number {
  if (radiusM < MIN_RADIUS_M) return interpolateSeries(series, centerM);
  const before = integrateWeighted(series, centerM - radiusM, centerM);
  const after = integrateWeighted(series, centerM + radiusM, centerM);
  return (before + after) / radiusM;
}

/** Returns the largest absolute difference between two values that are `lengthM` apart. */
export function computeMaxChange(series: Series, lengthM: number): number {
  return series.distancesM.reduce((maxChange, distanceM, index) => {
    const value = series.values[index] ?? NaN;
    return Math.max(
      maxChange,
      Math.abs(interpolateSeries(series, distanceM - lengthM) - value),
      Math.abs(interpolateSeries(series, distanceM + lengthM) - value),
    );
  }, 0);
}
