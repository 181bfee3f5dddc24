import { MONTHS } from '@vadrouille/domain/climate/climate';
import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';

import type { TerrainVariable } from '../../modules/climate/climate-variables';
import type { TerrainModel } from '../../modules/climate/evaluate-model';
import { createGrid, createLayer, listNodes } from './model-grid';

// A Gaussian process: a value is a field of position, plus each terrain feature times a coefficient
// that also varies with position. Amplitudes are standard deviations, relative to a coefficient's.

interface Covariance {
  regional: { amplitude: number; rangeM: number };
  local: { amplitude: number; rangeM: number };
  coefficient: { amplitude: number; rangeM: number };
  /** What a station measures that no neighbour shares. */
  noise: number;
  interceptStepDegrees: number;
}

const RAIN_COVARIANCE: Covariance = {
  regional: { amplitude: 0.125, rangeM: 300_000 },
  local: { amplitude: 0.015, rangeM: 7500 },
  coefficient: { amplitude: 0.15, rangeM: 300_000 },
  noise: 0.04,
  interceptStepDegrees: 0.05,
};

const COVARIANCES: Record<TerrainVariable, Covariance> = {
  rainMm: RAIN_COVARIANCE,
  rainShare: { ...RAIN_COVARIANCE, interceptStepDegrees: 0.1 },
  meanWindKmh: {
    regional: { amplitude: 0.1, rangeM: 150_000 },
    local: { amplitude: 0.05, rangeM: 10_000 },
    coefficient: { amplitude: 0.12, rangeM: 400_000 },
    noise: 0.12,
    interceptStepDegrees: 0.1,
  },
};

const MEAN_VARIANCE = 4;
const COEFFICIENT_STEP_DEGREES = 0.25;

export interface TerrainObservation extends Coordinates {
  features: number[];
  /** Twelve transformed values. */
  values: number[];
}

function computeFieldCovariance({ regional, local }: Covariance, distanceM: number): number {
  return (
    MEAN_VARIANCE +
    regional.amplitude ** 2 * Math.exp(-distanceM / regional.rangeM) +
    local.amplitude ** 2 * Math.exp(-0.5 * (distanceM / local.rangeM) ** 2)
  );
}

function computeCoefficientCovariance({ coefficient }: Covariance, distanceM: number): number {
  return 1 + coefficient.amplitude ** 2 * Math.exp(-distanceM / coefficient.rangeM);
}

function decomposeCovariance(
  covariance: Covariance,
  observations: readonly TerrainObservation[],
): CholeskyDecomposition {
  const matrix = Matrix.eye(observations.length, observations.length, covariance.noise ** 2);
  observations.forEach((left, row) => {
    observations.slice(0, row + 1).forEach((right, column) => {
      const distanceM = computeDistanceM(left, right);
      const product = left.features.reduce(
        (sum, feature, index) => sum + feature * right.features[index]!,
        0,
      );
      const value =
        matrix.get(row, column) +
        computeFieldCovariance(covariance, distanceM) +
        product * computeCoefficientCovariance(covariance, distanceM);
      matrix.set(row, column, value).set(column, row, value);
    });
  });
  return new CholeskyDecomposition(matrix);
}

/** Returns one row of twelve weights per observation, and the monthly means that they leave out. */
function solveWeights(
  decomposition: CholeskyDecomposition,
  observations: readonly TerrainObservation[],
): { weights: number[][]; means: number[] } {
  const values = new Matrix(observations.map((observation) => observation.values));
  const means = values.mean('column');
  return { weights: decomposition.solve(values.subRowVector(means)).to2DArray(), means };
}

function addWeights(sums: number[], weights: readonly number[], factor: number): void {
  for (let month = 0; month < sums.length; month++) sums[month]! += factor * weights[month]!;
}

export function fitTerrainModel(
  variable: TerrainVariable,
  observations: readonly TerrainObservation[],
): TerrainModel {
  const covariance = COVARIANCES[variable];
  const decomposition = decomposeCovariance(covariance, observations);
  const { weights, means } = solveWeights(decomposition, observations);

  const interceptGrid = createGrid(covariance.interceptStepDegrees);
  const intercepts = listNodes(interceptGrid).map((node) => {
    const sums = [...means];
    observations.forEach((observation, index) => {
      const distanceM = computeDistanceM(node, observation);
      addWeights(sums, weights[index]!, computeFieldCovariance(covariance, distanceM));
    });
    return sums;
  });

  const grid = createGrid(COEFFICIENT_STEP_DEGREES);
  const coefficients = observations[0]!.features.map((_, featureIndex) => {
    const nodeValues = listNodes(grid).map((node) => {
      const sums = MONTHS.map((): number => 0);
      observations.forEach((observation, index) => {
        const factor = computeCoefficientCovariance(
          covariance,
          computeDistanceM(node, observation),
        );
        addWeights(sums, weights[index]!, factor * observation.features[featureIndex]!);
      });
      return sums;
    });
    return createLayer(grid, nodeValues);
  });
  return { intercept: createLayer(interceptGrid, intercepts), coefficients };
}

/** Predicts the transformed values of each observation from all the others, in closed form. */
export function predictLeftOut(
  variable: TerrainVariable,
  observations: readonly TerrainObservation[],
): number[][] {
  const decomposition = decomposeCovariance(COVARIANCES[variable], observations);
  const { weights } = solveWeights(decomposition, observations);
  const precisions = decomposition.solve(Matrix.eye(observations.length)).diag();
  return observations.map(({ values }, index) =>
    values.map((value, month) => value - weights[index]![month]! / precisions[index]!),
  );
}
