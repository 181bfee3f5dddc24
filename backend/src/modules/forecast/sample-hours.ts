import { interpolateLinearly } from '@vadrouille/domain/math/interpolate-linearly';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { createWeatherHour } from '@vadrouille/domain/weather/create-hour';
import { LAPSE_RATE_C_PER_M } from '@vadrouille/domain/weather/lapse-rate';
import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { STORM_RISKS } from '@vadrouille/domain/weather/weather';
import type { HourlyReport, WeatherHour } from '@vadrouille/domain/weather/weather-hour';

import { dequantizeValue } from './forecast-grid';
import type { RunIdentity } from './forecast-run';
import type { WeatherPoint } from './point-weather';
import { PRESSURE_LEVELS_HPA } from './pressure-levels';
import type { RunSample } from './sample-forecast';
import { getSeriesOffset, locateCell, type StepLayout, type StepVariable } from './step-blocks';
import { adjustWind } from './terrain-wind';

/** The usual ratio of gusts to the mean speed over land, for a run without gusts. */
const DEFAULT_GUST_FACTOR = 1.5;

/** The steps of one run at one point. A missing value is NaN. */
interface PointSeries extends RunSample {
  timesMs: readonly number[];
  values: Partial<Record<StepVariable, Float64Array>>;
}

/** An hour that starts at `fraction` of the interval from step `index - 1` to step `index`. */
interface StepPosition {
  series: PointSeries;
  index: number;
  fraction: number;
  stepHours: number;
}

export interface SampledHours extends Pick<HourlyReport, 'hours' | 'snowElevationM'> {
  runs: RunIdentity[];
}

/** Interpolates between the cells of `sample`. The storm level is the highest of them. */
export function createPointSeries(
  sample: RunSample,
  layout: StepLayout,
  getBlock: (blockIndex: number) => Int16Array,
): PointSeries {
  const values: PointSeries['values'] = {};
  for (const { index, weight } of sample.cells) {
    const { blockIndex, slot } = locateCell(sample.run.grid, index);
    const block = getBlock(blockIndex);
    layout.variables.forEach((variable, variableIndex) => {
      const sums = (values[variable] ??= new Float64Array(layout.timesMs.length));
      const offset = getSeriesOffset(layout, slot, variableIndex);
      const isMaximum = variable === 'stormLevel';
      for (let step = 0; step < sums.length; step++) {
        const value = dequantizeValue(block[offset + step]!);
        sums[step] = isMaximum ? Math.max(sums[step]!, value) : sums[step]! + weight * value;
      }
    });
  }
  return { ...sample, timesMs: layout.timesMs, values };
}

function locateHour(series: PointSeries, timeMs: number): StepPosition | undefined {
  const index = series.timesMs.findIndex((stepMs) => stepMs > timeMs);
  if (index <= 0) return undefined;
  const startMs = series.timesMs[index - 1]!;
  const stepMs = series.timesMs[index]! - startMs;
  return { series, index, fraction: (timeMs - startMs) / stepMs, stepHours: stepMs / HOUR_MS };
}

function getIntervalValue({ series, index }: StepPosition, variable: StepVariable): number | null {
  const value = series.values[variable]?.[index] ?? NaN;
  return Number.isNaN(value) ? null : value;
}

function getInstantValue(position: StepPosition, variable: StepVariable): number | null {
  const end = getIntervalValue(position, variable);
  const start = getIntervalValue({ ...position, index: position.index - 1 }, variable) ?? end;
  return start === null ? null : interpolateLinearly(start, end ?? start, position.fraction);
}

/** Takes `variable` from the first run that has it. */
function findInstantValue(positions: StepPosition[], variable: StepVariable): number | null {
  for (const position of positions) {
    const value = getInstantValue(position, variable);
    if (value !== null) return value;
  }
  return null;
}

/** The first of `positions` provides the hour. The others fill the variables that it lacks. */
function createHour(point: WeatherPoint, timeMs: number, positions: StepPosition[]): WeatherHour {
  const main = positions[0]!;
  const temperatureC = getInstantValue(main, 'temperatureC')! + main.series.temperatureShiftC;
  const modelWindKmh = getInstantValue(main, 'windKmh')!;
  const modelGustKmh = getIntervalValue(main, 'gustKmh') ?? modelWindKmh * DEFAULT_GUST_FACTOR;
  const windKmh = adjustWind(main.series.wind, modelWindKmh, () =>
    PRESSURE_LEVELS_HPA.map((level) => findInstantValue(positions, `wind${level}Kmh`) ?? 0),
  );
  const stormLevels = positions.map((position) => getIntervalValue(position, 'stormLevel') ?? -1);
  const freezingLevelKm = findInstantValue(positions, 'freezingLevelKm');
  return createWeatherHour(point, {
    timeMs,
    temperatureC,
    windKmh,
    // Exposure raises the mean speed, and leaves the model's turbulence on top of it.
    gustKmh: windKmh + Math.max(0, modelGustKmh - modelWindKmh),
    precipitationMm: getIntervalValue(main, 'precipitationMm')! / main.stepHours,
    cloudCover: findInstantValue(positions, 'cloudCover'),
    dewPointDepressionC: findInstantValue(positions, 'dewPointDepressionC'),
    stormRisk: STORM_RISKS[Math.max(...stormLevels)] ?? null,
    freezingLevelM:
      freezingLevelKm === null
        ? point.elevationM + temperatureC / LAPSE_RATE_C_PER_M
        : freezingLevelKm * 1000,
    snowDepthCm: findInstantValue(positions, 'snowDepthCm'),
    stepHours: main.stepHours,
    isInterpolated: main.fraction > 0,
  });
}

/** Returns the hours of `date` from the runs that cover it whole. */
function sampleDay(point: WeatherPoint, seriesList: PointSeries[], date: string): WeatherHour[] {
  const covering = seriesList.filter(({ run }) => run.aggregates.some((day) => day.date === date));
  const hours: WeatherHour[] = [];
  const endMs = getParisDayStart(addDays(date, 1)).getTime();
  for (let timeMs = getParisDayStart(date).getTime(); timeMs < endMs; timeMs += HOUR_MS) {
    const positions = covering.flatMap((series) => locateHour(series, timeMs) ?? []);
    if (positions.length > 0) hours.push(createHour(point, timeMs, positions));
  }
  return hours;
}

/** `seriesList` is by descending priority. */
export function sampleHours(
  point: WeatherPoint,
  seriesList: PointSeries[],
  dates: readonly string[],
): SampledHours {
  const snowSeries = seriesList.find(({ values }) => values.snowDepthCm);
  const snowElevationM = snowSeries?.modelElevationM ?? NaN;
  return {
    hours: dates.flatMap((date) => sampleDay(point, seriesList, date)),
    runs: seriesList.map(({ run }) => run),
    snowElevationM: Number.isNaN(snowElevationM) ? null : Math.round(snowElevationM),
  };
}
