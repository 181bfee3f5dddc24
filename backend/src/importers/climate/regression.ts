import { Matrix, solve } from 'ml-matrix';

export interface RegressionSample {
  /** The first feature is the constant 1. */
  features: number[];
  /** One value per regression. */
  targets: number[];
  weight: number;
}

/**
 * Solves weighted least squares for several targets at once. Returns one row per feature and one
 * column per target. `ridge` pulls each coefficient but the constant towards its value in `prior`.
 */
export function fitRidgeRegression(
  samples: readonly RegressionSample[],
  ridge: number,
  prior?: Matrix,
): Matrix {
  const design = new Matrix(samples.map((sample) => sample.features));
  const weighted = design.transpose().mulRowVector(samples.map((sample) => sample.weight));
  const penalty = Matrix.eye(design.columns, design.columns, ridge).set(0, 0, 0);
  const moments = weighted.mmul(new Matrix(samples.map((sample) => sample.targets)));
  if (prior) moments.add(penalty.mmul(prior));
  return solve(weighted.mmul(design).add(penalty), moments);
}
