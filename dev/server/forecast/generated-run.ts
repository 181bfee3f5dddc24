import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { GribGrid } from '@vadrouille/backend/importers/forecast/grib/parse-grid';
import { importForecastFiles } from '@vadrouille/backend/importers/forecast/import-forecast';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { getExposure } from '@vadrouille/backend/modules/climate/climate-model';
import {
  LEVEL_ALTITUDES_M,
  PRESSURE_LEVELS_HPA,
} from '@vadrouille/backend/modules/forecast/pressure-levels';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { interpolateLinearly } from '@vadrouille/domain/math/interpolate-linearly';
import { KMH_PER_MPS, ZERO_CELSIUS_K } from '@vadrouille/domain/units/conversions';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { LAPSE_RATE_C_PER_M } from '@vadrouille/domain/weather/lapse-rate';
import { addDays, getParisDayStart, listDates } from '@vadrouille/domain/weather/paris-days';
import type { DailyValues } from '@vadrouille/domain/weather/weather';

import { createFieldEncoder, type FieldName, listGridPoints } from './field-encoder';

const FRANCE_GRID: GribGrid = {
  firstLon: -6,
  firstLat: 51.5,
  lonStep: 0.5,
  latStep: -0.5,
  columnCount: 34,
  rowCount: 22,
};

const STEP_HOURS = 3;

/**
 * The steps between two midnights, from 03:00 in Paris. `warmth` is 0 at the low and 1 at the high.
 * `wind` is a share of the day's highest, and `rain` and `stormRain` are shares of its total.
 */
const DAY_STEPS = [
  { warmth: 0.1, wind: 0.5, rain: 0.1, stormRain: 0 },
  { warmth: 0, wind: 0.5, rain: 0.1, stormRain: 0 },
  { warmth: 0.3, wind: 0.7, rain: 0.15, stormRain: 0 },
  { warmth: 0.8, wind: 0.9, rain: 0.2, stormRain: 0 },
  { warmth: 1, wind: 1, rain: 0.2, stormRain: 0 },
  { warmth: 0.7, wind: 0.85, rain: 0.15, stormRain: 0.8 },
  { warmth: 0.4, wind: 0.6, rain: 0.1, stormRain: 0.2 },
];
const MIDNIGHT_WIND_SHARE = 0.5;
const STORM_CAPE_JKG = 1200;
const SNOW = { maxMeanTemperatureC: 2, waterMmPerDegree: 25 };
const WIND_GAIN_PER_M = 1 / 2000;

export interface GeneratedRun {
  /** The run starts at the Paris midnight of this date. */
  firstDate: string;
  dayCount: number;
  /**
   * The values at sea level. The import returns them to within 0.01, except a low that is above
   * the high of an adjacent day.
   */
  getDay(point: Coordinates, date: string): DailyValues;
  /** Adds terrain, snow and pressure levels, which make the import several times slower. */
  hasMountains?: boolean;
}

/** The values of one point at one step. Precipitation is that since the previous step. */
interface StepValues {
  temperatureC: number;
  windKmh: number;
  precipitationMm: number;
  day: DailyValues;
}

function computeDaytimeValues(day: DailyValues, step: (typeof DAY_STEPS)[number]): StepValues {
  return {
    temperatureC: interpolateLinearly(day.minTemperatureC, day.maxTemperatureC, step.warmth),
    windKmh: day.windKmh * step.wind,
    precipitationMm: day.precipitationMm * (day.stormRisk === 'high' ? step.stormRain : step.rain),
    day,
  };
}

/** Midnight belongs to both days, so its values stay within the extremes of each. */
function computeMidnightValues(day: DailyValues, nextDay = day): StepValues {
  const lowC = Math.max(day.minTemperatureC, nextDay.minTemperatureC) + 1;
  return {
    temperatureC: Math.min(lowC, day.maxTemperatureC, nextDay.maxTemperatureC),
    windKmh: Math.min(day.windKmh, nextDay.windKmh) * MIDNIGHT_WIND_SHARE,
    precipitationMm: 0,
    day,
  };
}

function computeMeanTemperatureC({ day }: StepValues, elevationM: number): number {
  return (day.minTemperatureC + day.maxTemperatureC) / 2 - LAPSE_RATE_C_PER_M * elevationM;
}

function listSteps(run: GeneratedRun, points: Coordinates[]): [timeMs: number, StepValues[]][] {
  const dates = listDates(run.firstDate, run.dayCount);
  const daysByDate = new Map(
    dates.map((date) => [date, points.map((point) => run.getDay(point, date))]),
  );
  const steps: [number, StepValues[]][] = [];
  for (const [date, days] of daysByDate) {
    const startMs = getParisDayStart(date).getTime();
    DAY_STEPS.forEach((step, index) => {
      const values = days.map((day) => computeDaytimeValues(day, step));
      steps.push([startMs + (index + 1) * STEP_HOURS * HOUR_MS, values]);
    });
    const nextDate = addDays(date, 1);
    const nextDays = daysByDate.get(nextDate);
    const values = days.map((day, index) => computeMidnightValues(day, nextDays?.[index]));
    steps.push([getParisDayStart(nextDate).getTime(), values]);
  }
  return steps;
}

/** Encodes an IFS run that is marked as a test product, over land. */
function encodeRun(run: GeneratedRun): Buffer {
  const runTime = getParisDayStart(run.firstDate);
  const encodeField = createFieldEncoder({ model: 'ifs', runTime, isDemo: true }, FRANCE_GRID);
  const points = listGridPoints(FRANCE_GRID);
  const terrainM = points.map((point) =>
    run.hasMountains ? getExposure({ ...point, elevationM: 0 }).regionalElevationM : 0,
  );
  const messages = [
    encodeField('h', 0, terrainM),
    encodeField(
      'lsm',
      0,
      points.map(() => 1),
    ),
  ];
  const totalsMm = points.map(() => 0);
  for (const [timeMs, values] of listSteps(run, points)) {
    const addField = (
      name: FieldName,
      getValue: (value: StepValues, index: number) => number,
      overrides?: { level: number },
    ): void => {
      const hour = (timeMs - runTime.getTime()) / HOUR_MS;
      messages.push(encodeField(name, hour, values.map(getValue), overrides));
    };
    addField(
      '2t',
      ({ temperatureC }, index) =>
        temperatureC - LAPSE_RATE_C_PER_M * terrainM[index]! + ZERO_CELSIUS_K,
    );
    addField('10u', ({ windKmh }) => windKmh / KMH_PER_MPS);
    addField('10v', () => 0);
    addField('tcc', ({ day }) => day.cloudCover * 100);
    addField('tp', ({ precipitationMm }, index) => (totalsMm[index]! += precipitationMm));
    addField('mucape', ({ day }) => (day.stormRisk === 'high' ? STORM_CAPE_JKG : 0));
    if (!run.hasMountains) continue;
    addField('sd', (value, index) => {
      const coldC = SNOW.maxMeanTemperatureC - computeMeanTemperatureC(value, terrainM[index]!);
      return Math.max(0, coldC) * SNOW.waterMmPerDegree;
    });
    PRESSURE_LEVELS_HPA.forEach((levelHpa, index) => {
      const [altitudeM, level] = [LEVEL_ALTITUDES_M[index]!, { level: levelHpa * 100 }];
      const windFactor = (1 + WIND_GAIN_PER_M * altitudeM) / KMH_PER_MPS;
      addField('t', (value) => computeMeanTemperatureC(value, altitudeM) + ZERO_CELSIUS_K, level);
      addField('u', ({ windKmh }) => windKmh * windFactor, level);
      addField('v', () => 0, level);
    });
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
