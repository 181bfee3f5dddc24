import { type MonthlyNormals, MONTHS } from '@vadrouille/domain/climate/climate';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { locateOnAxis, type RasterGrid } from '../../geography/raster-grid';
import { type ClimateVariable, TRANSFORMS } from './climate-variables';

export const LAPSE_RATE_C_PER_M = 0.0065;

/** The high and the low are fitted separately, and converge on summits. */
const MIN_DAILY_RANGE_C = 3;

/** `channelCount` values for each node of `grid`, in row-major order. */
export interface Layer {
  grid: RasterGrid;
  channelCount: number;
  values: Int16Array;
}

/** A transformed value is intercept + slope × elevation in km + residual, with a channel per month. */
export interface VariableModel {
  intercept: Layer;
  slope: Layer;
  residual: Layer;
  /** Above it, temperatures follow the standard lapse rate and other variables are constant. */
  maxElevationM: Layer;
}

export interface ClimateModel {
  stationCount: number;
  variables: Record<ClimateVariable, VariableModel>;
}

export interface ClimateSite extends Coordinates {
  elevationM: number;
}

/** Adds the bilinear interpolation of `layer`, multiplied by `factor`, to one sum per channel. */
function addLayer(sums: number[], layer: Layer, point: Coordinates, factor: number): void {
  const { grid, values } = layer;
  const x = locateOnAxis(grid.lon, point.lon);
  const y = locateOnAxis(grid.lat, point.lat);
  for (let row = 0; row < 2; row++) {
    for (let column = 0; column < 2; column++) {
      const weight = (row ? y.fraction : 1 - y.fraction) * (column ? x.fraction : 1 - x.fraction);
      const offset = ((y.index + row) * grid.lon.count + x.index + column) * sums.length;
      for (let index = 0; index < sums.length; index++) {
        sums[index] =
          (sums[index] as number) + factor * weight * (values[offset + index] as number);
      }
    }
  }
}

/** Returns twelve transformed values, without the residual. */
export function evaluateTrend(
  variable: ClimateVariable,
  model: Omit<VariableModel, 'residual'>,
  site: ClimateSite,
): number[] {
  const maxElevationM: [number] = [0];
  addLayer(maxElevationM, model.maxElevationM, site, 1);
  const excessM = Math.max(0, site.elevationM - maxElevationM[0]);
  const isTemperature = variable === 'avgHighC' || variable === 'avgLowC';
  const offset = isTemperature ? TRANSFORMS[variable].apply(-LAPSE_RATE_C_PER_M * excessM) : 0;
  const sums = MONTHS.map(() => offset);
  addLayer(sums, model.intercept, site, 1);
  addLayer(sums, model.slope, site, (site.elevationM - excessM) / 1000);
  return sums;
}

/** Returns twelve values, January first. */
export function evaluateVariable(
  variable: ClimateVariable,
  model: VariableModel,
  site: ClimateSite,
): number[] {
  const sums = evaluateTrend(variable, model, site);
  addLayer(sums, model.residual, site, 1);
  return sums.map(TRANSFORMS[variable].invert);
}

export function evaluateModel({ variables }: ClimateModel, site: ClimateSite): MonthlyNormals[] {
  const listValues = (variable: ClimateVariable): number[] =>
    evaluateVariable(variable, variables[variable], site);
  const highsC = listValues('avgHighC');
  const lowsC = listValues('avgLowC');
  const rainsMm = listValues('rainMm');
  const rainShares = listValues('rainShare');
  const sunshineShares = listValues('sunshineShare');
  const windsKmh = listValues('meanWindKmh');
  return highsC.map((avgHighC, index) => ({
    month: index + 1,
    avgHighC,
    avgLowC: Math.min(lowsC[index] as number, avgHighC - MIN_DAILY_RANGE_C),
    rainMm: rainsMm[index] as number,
    rainShare: rainShares[index] as number,
    sunshineShare: sunshineShares[index] as number,
    meanWindKmh: windsKmh[index] as number,
  }));
}
