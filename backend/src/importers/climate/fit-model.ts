import { EXTRAPOLATION_ELEVATION_M, MONTHS } from '@vadrouille/domain/climate/climate';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { createPointIndex } from '../../geography/point-index';
import { ImportError } from '../../infrastructure/import-error';
import {
  type ClimateVariable,
  TERRAIN_FEATURES,
  type TerrainVariable,
  TRANSFORMS,
} from '../../modules/climate/climate-variables';
import {
  type ClimateModel,
  evaluateTrend,
  type TerrainModel,
  type TrendModel,
} from '../../modules/climate/evaluate-model';
import { computeExposure, type Relief } from '../../modules/climate/exposure';
import type { ClimateSite, Layer } from '../../modules/climate/layer';
import { fitTerrainModel, type TerrainObservation } from './kriging';
import { createGrid, createLayer, listNodes } from './model-grid';
import { fitRidgeRegression, type RegressionSample } from './regression';
import type { Station } from './station';

const MIN_STATION_COUNT = 8;

const TREND = { stepDegrees: 0.25, stationCount: 40, ridge: 0.1, halfWeightDistanceM: 50_000 };

/** A slope applies up to `marginM` above the highest of the nearest stations. */
const SLOPE_RANGE = { stationCount: 16, marginM: 100 };

/** Weights are 1 / (distance² + smoothingM²). A zero residual is assumed at `decayDistanceM`. */
const RESIDUAL = { stepDegrees: 0.1, stationCount: 8, smoothingM: 3000, decayDistanceM: 20_000 };

/** The transformed values of one variable at one station. */
interface Observation extends ClimateSite {
  values: number[];
}

function createSample(point: Observation, origin: Coordinates, weight: number): RegressionSample {
  const features = [1, point.elevationM / 1000, point.lat - origin.lat, point.lon - origin.lon];
  return { features, targets: point.values, weight };
}

/** Regresses on elevation and position around each node, with the national fit as the prior. */
function fitTrend(observations: readonly Observation[]): Omit<TrendModel, 'residual'> {
  const nationalSamples = observations.map((point) => createSample(point, { lat: 0, lon: 0 }, 1));
  const nationalFit = fitRidgeRegression(nationalSamples, TREND.ridge);
  const index = createPointIndex(observations);
  const grid = createGrid(TREND.stepDegrees);
  const fits = listNodes(grid).map((node) => {
    const samples = index
      .findNearest(node, TREND.stationCount)
      .map(({ point, distanceM }) =>
        createSample(point, node, 1 / (1 + (distanceM / TREND.halfWeightDistanceM) ** 2)),
      );
    return fitRidgeRegression(samples, TREND.ridge, nationalFit);
  });
  const intercepts = fits.map((fit) => fit.getRow(0));
  const slopes = fits.map((fit) => fit.getRow(1));
  const maxElevationsM = listNodes(grid).map((node) => {
    const neighbors = index.findNearest(node, SLOPE_RANGE.stationCount);
    const highestM = Math.max(...neighbors.map(({ point }) => point.elevationM));
    return [Math.min(highestM + SLOPE_RANGE.marginM, EXTRAPOLATION_ELEVATION_M)];
  });
  return {
    maxElevationM: createLayer(grid, maxElevationsM),
    intercept: createLayer(grid, intercepts),
    slope: createLayer(grid, slopes),
  };
}

function interpolateResiduals(residuals: readonly Observation[]): Layer {
  const index = createPointIndex(residuals);
  const grid = createGrid(RESIDUAL.stepDegrees);
  const nodeValues = listNodes(grid).map((node) => {
    let weightSum = 1 / RESIDUAL.decayDistanceM ** 2;
    const sums = MONTHS.map((): number => 0);
    for (const { point, distanceM } of index.findNearest(node, RESIDUAL.stationCount)) {
      const weight = 1 / (distanceM ** 2 + RESIDUAL.smoothingM ** 2);
      weightSum += weight;
      point.values.forEach((value, monthIndex) => {
        sums[monthIndex] = (sums[monthIndex] as number) + weight * value;
      });
    }
    return sums.map((sum) => sum / weightSum);
  });
  return createLayer(grid, nodeValues);
}

function listObservations(stations: readonly Station[], variable: ClimateVariable): Observation[] {
  const observations = stations.flatMap(({ lat, lon, elevationM, normals }) => {
    const values = normals[variable]?.map(TRANSFORMS[variable].apply);
    return values ? { lat, lon, elevationM, values } : [];
  });
  if (observations.length < MIN_STATION_COUNT) {
    throw new ImportError(
      `${observations.length} stations in metropolitan France have twelve months of ${variable}, ` +
        `expected at least ${MIN_STATION_COUNT}`,
    );
  }
  return observations;
}

export function listTerrainObservations(
  stations: readonly Station[],
  variable: TerrainVariable,
  relief: Relief,
): TerrainObservation[] {
  return listObservations(stations, variable).map((observation) => ({
    ...observation,
    features: TERRAIN_FEATURES[variable](computeExposure(relief, observation)),
  }));
}

export function fitTrendModel(stations: readonly Station[], variable: ClimateVariable): TrendModel {
  const observations = listObservations(stations, variable);
  const trend = fitTrend(observations);
  const residuals = observations.map((point) => {
    const trendValues = evaluateTrend(variable, trend, point);
    const values = point.values.map((value, index) => value - (trendValues[index] as number));
    return { ...point, values };
  });
  return { ...trend, residual: interpolateResiduals(residuals) };
}

export function fitClimateModel(stations: readonly Station[], relief: Relief): ClimateModel {
  const fitTerrain = (variable: TerrainVariable): TerrainModel =>
    fitTerrainModel(variable, listTerrainObservations(stations, variable, relief));
  const variables = {
    avgHighC: fitTrendModel(stations, 'avgHighC'),
    avgLowC: fitTrendModel(stations, 'avgLowC'),
    sunshineShare: fitTrendModel(stations, 'sunshineShare'),
    rainMm: fitTerrain('rainMm'),
    rainShare: fitTerrain('rainShare'),
    meanWindKmh: fitTerrain('meanWindKmh'),
  };
  return { stationCount: stations.length, relief, variables };
}
