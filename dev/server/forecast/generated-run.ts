import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAYTIME_UTC_HOURS } from '@vadrouille/backend/importers/forecast/day-accumulator';
import type { GribGrid } from '@vadrouille/backend/importers/forecast/grib/parse-grid';
import { importForecastFiles } from '@vadrouille/backend/importers/forecast/import-forecast';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { KMH_PER_MPS, ZERO_CELSIUS_K } from '@vadrouille/domain/units/conversions';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDayStart, listDates } from '@vadrouille/domain/weather/paris-days';
import type { DailyValues } from '@vadrouille/domain/weather/weather';

import { createFieldEncoder, listGridPoints } from './field-encoder';

const FRANCE_GRID: GribGrid = {
  firstLon: -6,
  firstLat: 51.5,
  lonStep: 0.5,
  latStep: -0.5,
  columnCount: 34,
  rowCount: 22,
};

/** The steps between two midnights. `rangeFraction` is 0 at the low and 1 at the high. */
const DAY_STEPS = [
  { utcHour: 3, rangeFraction: 0 },
  { utcHour: DAYTIME_UTC_HOURS.start, rangeFraction: 0.4 },
  { utcHour: 13, rangeFraction: 1 },
  { utcHour: 18, rangeFraction: 0.6 },
];

export interface GeneratedRun {
  /** The run starts at the Paris midnight of this date. */
  firstDate: string;
  dayCount: number;
  /**
   * The values at sea level. The import returns them to within 0.01, except a low that is above
   * the high of an adjacent day.
   */
  getDay(point: Coordinates, date: string): DailyValues;
}

/** The values of one point at one step. Precipitation is that since the previous step. */
interface StepValues extends Omit<DailyValues, 'minTemperatureC' | 'maxTemperatureC'> {
  temperatureC: number;
}

function computeDaytimeValues(day: DailyValues, rangeFraction: number): StepValues {
  return {
    temperatureC: day.minTemperatureC + (day.maxTemperatureC - day.minTemperatureC) * rangeFraction,
    windKmh: day.windKmh,
    precipitationMm: day.precipitationMm / DAY_STEPS.length,
    cloudCover: day.cloudCover,
  };
}

/** Midnight belongs to both days, so its values stay within the extremes of each. */
function computeMidnightValues(day: DailyValues, nextDay = day): StepValues {
  const lowC = Math.max(day.minTemperatureC, nextDay.minTemperatureC);
  return {
    temperatureC: Math.min(lowC, day.maxTemperatureC, nextDay.maxTemperatureC),
    windKmh: Math.min(day.windKmh, nextDay.windKmh),
    precipitationMm: 0,
    cloudCover: day.cloudCover,
  };
}

function listSteps(run: GeneratedRun, points: Coordinates[]): [timeMs: number, StepValues[]][] {
  const dates = listDates(run.firstDate, run.dayCount);
  const daysByDate = new Map(
    dates.map((date) => [date, points.map((point) => run.getDay(point, date))]),
  );
  const steps: [number, StepValues[]][] = [];
  for (const [date, days] of daysByDate) {
    for (const { utcHour, rangeFraction } of DAY_STEPS) {
      const values = days.map((day) => computeDaytimeValues(day, rangeFraction));
      steps.push([Date.parse(date) + utcHour * HOUR_MS, values]);
    }
    const nextDate = addDays(date, 1);
    const nextDays = daysByDate.get(nextDate);
    const values = days.map((day, index) => computeMidnightValues(day, nextDays?.[index]));
    steps.push([getParisDayStart(nextDate).getTime(), values]);
  }
  return steps;
}

/** Encodes an IFS run that is marked as a test product, over land at sea level. */
function encodeRun(run: GeneratedRun): Buffer {
  const runTime = getParisDayStart(run.firstDate);
  const encodeField = createFieldEncoder({ model: 'ifs', runTime, isDemo: true }, FRANCE_GRID);
  const points = listGridPoints(FRANCE_GRID);
  const zeros = new Float32Array(points.length);
  const messages = [encodeField('h', 0, zeros), encodeField('lsm', 0, zeros.slice().fill(1))];
  let totalsMm = zeros;
  for (const [timeMs, values] of listSteps(run, points)) {
    const hour = (timeMs - runTime.getTime()) / HOUR_MS;
    const temperaturesK = values.map((value) => value.temperatureC + ZERO_CELSIUS_K);
    const windsMps = values.map((value) => value.windKmh / KMH_PER_MPS);
    const cloudPercentages = values.map((value) => value.cloudCover * 100);
    totalsMm = totalsMm.map((totalMm, index) => totalMm + values[index]!.precipitationMm);
    messages.push(
      encodeField('2t', hour, temperaturesK),
      encodeField('10u', hour, windsMps),
      encodeField('10v', hour, zeros),
      encodeField('tcc', hour, cloudPercentages),
      encodeField('tp', hour, totalsMm),
    );
  }
  return Buffer.concat(messages);
}

/** Writes `run` as a GRIB2 file and imports it. It replaces any generated run that is stored. */
export async function importGeneratedRun(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  run: GeneratedRun,
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'vadrouille-generated-run-'));
  const relativePath = 'generated.grib2';
  const path = join(directory, relativePath);
  try {
    await writeFile(path, encodeRun(run));
    await importForecastFiles(dependencies, [{ path, relativePath }]);
  } finally {
    await rm(directory, { recursive: true });
  }
}
