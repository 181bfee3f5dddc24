import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { LAPSE_RATE_C_PER_M } from '@vadrouille/domain/weather/lapse-rate';
import { type DailyValues, STORM_RISKS } from '@vadrouille/domain/weather/weather';

import { getExposure } from '../climate/climate-model';
import {
  countCellValues,
  dequantizeValue,
  UNKNOWN_STORM_LEVEL,
  VALUE_OFFSET,
} from './forecast-grid';
import { FORECAST_MODELS } from './forecast-models';
import type { ForecastRun, RunIdentity, StoredRun } from './forecast-run';
import { PRESSURE_LEVELS_HPA } from './pressure-levels';
import { selectCells, type WeightedCell } from './select-cells';
import {
  adjustWind,
  createWindAdjustment,
  NO_WIND_ADJUSTMENT,
  type WindAdjustment,
} from './terrain-wind';

/** Above this altitude, a run whose terrain is unknown does not cover a point. */
const UNKNOWN_TERRAIN_MAX_ELEVATION_M = 500;

export interface ForecastPoint extends Coordinates {
  /** Null gives the model's own temperatures and wind. */
  elevationM: number | null;
}

export interface ForecastDay extends Omit<DailyValues, 'cloudCover'>, RunIdentity {
  date: string;
  /** Null when the run has no cloud field. */
  cloudCover: number | null;
}

/** The cells of a run that represent a point, and their corrections. */
export interface RunSample {
  run: StoredRun & ForecastRun;
  cells: WeightedCell[];
  /** NaN when the run's terrain is unknown. */
  modelElevationM: number;
  temperatureShiftC: number;
  wind: WindAdjustment;
}

export interface StoredForecast {
  /** The dates that some run covers, ascending. Past dates are included. */
  dates: string[];
  /** Returns the runs that cover `point`, by descending priority. */
  sampleRuns(point: ForecastPoint): RunSample[];
  /** Returns the days that cover `point`, by ascending date. */
  sampleDays(point: ForecastPoint): ForecastDay[];
}

/** One day of one run. */
interface DaySample {
  sample: RunSample;
  cellValues: Int16Array;
  valueCount: number;
}

/** Returns NaN for a value that the run lacks. */
function interpolateValue({ sample, cellValues, valueCount }: DaySample, offset: number): number {
  if (offset >= valueCount) return NaN;
  let sum = 0;
  for (const { index, weight } of sample.cells) {
    sum += weight * dequantizeValue(cellValues[index * valueCount + offset]!);
  }
  return sum;
}

/** No model locates a storm exactly, so the highest level of every cell and run applies. */
function findStormLevel(days: readonly DaySample[]): number {
  let level = UNKNOWN_STORM_LEVEL;
  for (const { sample, cellValues, valueCount } of days) {
    if (valueCount <= VALUE_OFFSET.stormLevel) continue;
    for (const { index } of sample.cells) {
      const value = dequantizeValue(cellValues[index * valueCount + VALUE_OFFSET.stormLevel]!);
      if (value > level) level = value;
    }
  }
  return level;
}

function listLevelWindsKmh(days: readonly DaySample[]): number[] {
  const day = days.find(({ valueCount }) => valueCount > VALUE_OFFSET.levelWindsKmh);
  return PRESSURE_LEVELS_HPA.map(
    (_, index) => (day && interpolateValue(day, VALUE_OFFSET.levelWindsKmh + index)) || 0,
  );
}

/** Returns undefined when temperatures at `modelElevationM` cannot be moved to `elevationM`. */
function computeTemperatureShiftC(
  modelElevationM: number,
  elevationM: number | null,
): number | undefined {
  if (elevationM === null) return 0;
  if (!Number.isNaN(modelElevationM)) return (modelElevationM - elevationM) * LAPSE_RATE_C_PER_M;
  return elevationM <= UNKNOWN_TERRAIN_MAX_ELEVATION_M ? 0 : undefined;
}

function sampleRuns(runs: readonly RunSample['run'][], point: ForecastPoint): RunSample[] {
  if (runs.length === 0) return [];
  const { lat, lon, elevationM } = point;
  const exposure = elevationM === null ? undefined : getExposure({ lat, lon, elevationM });
  return runs.flatMap((run) => {
    const cells = selectCells(run, point);
    if (!cells) return [];
    const modelElevationM = cells.reduce(
      (sum, { index, weight }) => sum + weight * run.terrainM[index]!,
      0,
    );
    const temperatureShiftC = computeTemperatureShiftC(modelElevationM, elevationM);
    if (temperatureShiftC === undefined) return [];
    const wind = exposure ? createWindAdjustment(run.model, exposure) : NO_WIND_ADJUSTMENT;
    return { run, cells, modelElevationM, temperatureShiftC, wind };
  });
}

/** The first of `days` provides the day. The others add storm risk and pressure levels. */
function createDay(date: string, days: readonly DaySample[]): ForecastDay {
  const main = days[0]!;
  const { run, temperatureShiftC, wind } = main.sample;
  const cloudCover = interpolateValue(main, VALUE_OFFSET.cloudCover);
  const surfaceWindKmh = interpolateValue(main, VALUE_OFFSET.windKmh);
  return {
    date,
    minTemperatureC: interpolateValue(main, VALUE_OFFSET.minTemperatureC) + temperatureShiftC,
    maxTemperatureC: interpolateValue(main, VALUE_OFFSET.maxTemperatureC) + temperatureShiftC,
    windKmh: adjustWind(wind, surfaceWindKmh, () => listLevelWindsKmh(days)),
    precipitationMm: interpolateValue(main, VALUE_OFFSET.precipitationMm),
    cloudCover: Number.isNaN(cloudCover) ? null : cloudCover,
    stormRisk: STORM_RISKS[findStormLevel(days)],
    model: run.model,
    runTime: run.runTime,
    isDemo: run.isDemo,
  };
}

/** `runs` must contain complete days only. */
export function createStoredForecast(runs: readonly RunSample['run'][]): StoredForecast {
  const dates = [...new Set(runs.flatMap((run) => run.aggregates.map(({ date }) => date)))].sort();
  const indexByDate = new Map(dates.map((date, index) => [date, index]));
  const runsByPriority = runs.toSorted(
    (left, right) => FORECAST_MODELS[right.model].priority - FORECAST_MODELS[left.model].priority,
  );
  return {
    dates,
    sampleRuns: (point) => sampleRuns(runsByPriority, point),
    sampleDays: (point): ForecastDay[] => {
      const daysByDate = dates.map((): DaySample[] => []);
      for (const sample of sampleRuns(runsByPriority, point)) {
        for (const { date, cellValues } of sample.run.aggregates) {
          const valueCount = countCellValues(cellValues, sample.run.cellTypes.length);
          daysByDate[indexByDate.get(date)!]!.push({ sample, cellValues, valueCount });
        }
      }
      return dates
        .map((date, index) => daysByDate[index]![0] && createDay(date, daysByDate[index]!))
        .filter((day) => day !== undefined);
    },
  };
}
