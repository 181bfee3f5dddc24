import { type MonthlyNormals, MONTHS } from '@vadrouille/domain/climate/climate';
import { LAPSE_RATE_C_PER_M } from '@vadrouille/domain/weather/lapse-rate';

import {
  type ClimateVariable,
  TERRAIN_FEATURES,
  type TerrainVariable,
  TRANSFORMS,
  type TrendVariable,
} from './climate-variables';
import { computeExposure, type Exposure, type Relief } from './exposure';
import { addLayer, type ClimateSite, type Layer } from './layer';

/** The high and the low are fitted separately, and converge on summits. */
const MIN_DAILY_RANGE_C = 3;

/** A transformed value is intercept + slope × elevation in km + residual, with a channel per month. */
export interface TrendModel {
  intercept: Layer;
  slope: Layer;
  residual: Layer;
  /** Above it, temperatures follow the standard lapse rate and sunshine is constant. */
  maxElevationM: Layer;
}

/** A transformed value is intercept + Σ coefficient × terrain feature, with a channel per month. */
export interface TerrainModel {
  intercept: Layer;
  coefficients: Layer[];
}

export interface ClimateModel {
  stationCount: number;
  relief: Relief;
  variables: Record<TrendVariable, TrendModel> & Record<TerrainVariable, TerrainModel>;
}

/** Returns twelve transformed values, without the residual. */
export function evaluateTrend(
  variable: ClimateVariable,
  model: Omit<TrendModel, 'residual'>,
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
export function evaluateTrendModel(
  variable: ClimateVariable,
  model: TrendModel,
  site: ClimateSite,
): number[] {
  const sums = evaluateTrend(variable, model, site);
  addLayer(sums, model.residual, site, 1);
  return sums.map(TRANSFORMS[variable].invert);
}

function evaluateTerrainModel(
  variable: TerrainVariable,
  { intercept, coefficients }: TerrainModel,
  site: ClimateSite,
  exposure: Exposure,
): number[] {
  const sums = MONTHS.map((): number => 0);
  addLayer(sums, intercept, site, 1);
  TERRAIN_FEATURES[variable](exposure).forEach((feature, index) => {
    if (feature !== 0) addLayer(sums, coefficients[index]!, site, feature);
  });
  return sums.map(TRANSFORMS[variable].invert);
}

export function evaluateModel(model: ClimateModel, site: ClimateSite): MonthlyNormals[] {
  const exposure = computeExposure(model.relief, site);
  const listTrendValues = (variable: TrendVariable): number[] =>
    evaluateTrendModel(variable, model.variables[variable], site);
  const listTerrainValues = (variable: TerrainVariable): number[] =>
    evaluateTerrainModel(variable, model.variables[variable], site, exposure);
  const highsC = listTrendValues('avgHighC');
  const lowsC = listTrendValues('avgLowC');
  const sunshineShares = listTrendValues('sunshineShare');
  const rainsMm = listTerrainValues('rainMm');
  const rainShares = listTerrainValues('rainShare');
  const windsKmh = listTerrainValues('meanWindKmh');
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
