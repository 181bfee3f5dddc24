import { EXTRAPOLATION_ELEVATION_M, MONTHS } from '@vadrouille/domain/climate/climate';
import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';

import { createPointIndex } from '../../geography/point-index';
import { type GridAxis, listAxisCoordinates, type RasterGrid } from '../../geography/raster-grid';
import { ImportError } from '../../infrastructure/import-error';
import {
  type ClimateVariable,
  mapVariables,
  TRANSFORMS,
} from '../../modules/climate/climate-variables';
import {
  type ClimateModel,
  type ClimateSite,
  evaluateTrend,
  type Layer,
  type VariableModel,
} from '../../modules/climate/evaluate-model';
import { fitRidgeRegression, type RegressionSample } from './regression';
import type { Station } from './station';

/** Metropolitan France with Corsica. A point outside takes the values of the nearest edge. */
export const MODEL_BBOX: BoundingBox = [-5.25, 41.25, 9.75, 51.25];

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

function createGrid(step: number): RasterGrid {
  const [minLon, minLat, maxLon, maxLat] = MODEL_BBOX;
  function createAxis(start: number, end: number): GridAxis {
    return { start, step, count: Math.round((end - start) / step) + 1 };
  }
  return { lon: createAxis(minLon, maxLon), lat: createAxis(minLat, maxLat) };
}

function listNodes(grid: RasterGrid): Coordinates[] {
  const lons = listAxisCoordinates(grid.lon);
  return listAxisCoordinates(grid.lat).flatMap((lat) => lons.map((lon) => ({ lon, lat })));
}

function createLayer(grid: RasterGrid, nodeValues: readonly number[][]): Layer {
  const values = Int16Array.from(nodeValues.flat(), Math.round);
  return { grid, channelCount: values.length / nodeValues.length, values };
}

function createSample(point: Observation, origin: Coordinates, weight: number): RegressionSample {
  const features = [1, point.elevationM / 1000, point.lat - origin.lat, point.lon - origin.lon];
  return { features, targets: point.values, weight };
}

/** Regresses on elevation and position around each node, with the national fit as the prior. */
function fitTrend(observations: readonly Observation[]): Omit<VariableModel, 'residual'> {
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

export function fitVariable(
  stations: readonly Station[],
  variable: ClimateVariable,
): VariableModel {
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
  const trend = fitTrend(observations);
  const residuals = observations.map((point) => {
    const trendValues = evaluateTrend(variable, trend, point);
    const values = point.values.map((value, index) => value - (trendValues[index] as number));
    return { ...point, values };
  });
  return { ...trend, residual: interpolateResiduals(residuals) };
}

export function fitClimateModel(stations: readonly Station[]): ClimateModel {
  const variables = mapVariables((variable) => fitVariable(stations, variable));
  return { stationCount: stations.length, variables };
}
