import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { DailyValues } from '@vadrouille/domain/weather/weather';

import { LAPSE_RATE_C_PER_M } from '../climate/evaluate-model';
import { dequantizeValue, VALUE_OFFSET, VALUES_PER_CELL } from './forecast-grid';
import { FORECAST_MODELS } from './forecast-models';
import type { ForecastRun, RunIdentity } from './forecast-run';
import { selectCells, type WeightedCell } from './select-cells';

/** Above this altitude, a run whose terrain is unknown does not cover a point. */
const UNKNOWN_TERRAIN_MAX_ELEVATION_M = 500;

export interface ForecastPoint extends Coordinates {
  /** Null gives the temperatures at the model's own terrain. */
  elevationM: number | null;
}

export interface ForecastDay extends Omit<DailyValues, 'cloudCover'>, RunIdentity {
  date: string;
  /** Null when the run has no cloud field. */
  cloudCover: number | null;
}

export interface StoredForecast {
  /** The dates that some run covers, ascending. Past dates are included. */
  dates: string[];
  /** Returns the days that cover `point`, by ascending date. */
  sampleDays(point: ForecastPoint): ForecastDay[];
}

function interpolateValue(values: Int16Array, cells: WeightedCell[], offset: number): number {
  let sum = 0;
  for (const { index, weight } of cells) {
    sum += weight * dequantizeValue(values[index * VALUES_PER_CELL + offset]!);
  }
  return sum;
}

/** Returns undefined when the temperatures of `cells` cannot be moved to `elevationM`. */
function computeTemperatureShiftC(
  { terrainM }: ForecastRun,
  cells: WeightedCell[],
  elevationM: number | null,
): number | undefined {
  if (elevationM === null) return 0;
  const modelElevationM = cells.reduce((sum, cell) => sum + cell.weight * terrainM[cell.index]!, 0);
  if (!Number.isNaN(modelElevationM)) return (modelElevationM - elevationM) * LAPSE_RATE_C_PER_M;
  return elevationM <= UNKNOWN_TERRAIN_MAX_ELEVATION_M ? 0 : undefined;
}

function sampleRun(run: ForecastRun, point: ForecastPoint): ForecastDay[] {
  const cells = selectCells(run, point);
  const shiftC = cells && computeTemperatureShiftC(run, cells, point.elevationM);
  if (!cells || shiftC === undefined) return [];
  return run.aggregates.map(({ date, cellValues }) => {
    const cloudCover = interpolateValue(cellValues, cells, VALUE_OFFSET.cloudCover);
    return {
      date,
      minTemperatureC: interpolateValue(cellValues, cells, VALUE_OFFSET.minTemperatureC) + shiftC,
      maxTemperatureC: interpolateValue(cellValues, cells, VALUE_OFFSET.maxTemperatureC) + shiftC,
      windKmh: interpolateValue(cellValues, cells, VALUE_OFFSET.windKmh),
      precipitationMm: interpolateValue(cellValues, cells, VALUE_OFFSET.precipitationMm),
      cloudCover: Number.isNaN(cloudCover) ? null : cloudCover,
      model: run.model,
      runTime: run.runTime,
      isDemo: run.isDemo,
    };
  });
}

/** `runs` must contain complete days only. */
export function createStoredForecast(runs: readonly ForecastRun[]): StoredForecast {
  const dates = [...new Set(runs.flatMap((run) => run.aggregates.map(({ date }) => date)))].sort();
  const indexByDate = new Map(dates.map((date, index) => [date, index]));
  const runsByPriority = runs.toSorted(
    (left, right) => FORECAST_MODELS[right.model].priority - FORECAST_MODELS[left.model].priority,
  );
  return {
    dates,
    sampleDays: (point): ForecastDay[] => {
      const days = new Array<ForecastDay | undefined>(dates.length);
      for (const run of runsByPriority) {
        for (const day of sampleRun(run, point)) days[indexByDate.get(day.date)!] ??= day;
      }
      return days.filter((day) => day !== undefined);
    },
  };
}
