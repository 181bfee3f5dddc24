import { KMH_PER_MPS } from '@vadrouille/domain/units/conversions';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

import { PRESSURE_LEVELS_HPA } from '../../modules/forecast/pressure-levels';
import type { GridCrop } from './crop-grid';
import { computeFreezingLevelsKm, computeSnowDepthsCm, computeStormLevels } from './derive-fields';
import type { FieldSet, SourceRun } from './group-runs';
import { hasInstantFields, type InstantFields, listSteps } from './list-steps';
import { type Field, readFieldValues } from './read-fields';

/** Each array has one value per cell. */
export interface InstantValues {
  temperatureK: Float32Array;
  windKmh: Float32Array;
  cloudCover?: Float32Array;
  dewPointK?: Float32Array;
  capeJkg?: Float32Array;
  snowDepthCm?: Float32Array;
  freezingLevelKm?: Float32Array;
  /** One array per pressure level. */
  levelWindsKmh?: Float32Array[];
}

/** The interval between two consecutive steps of a run. */
export interface Period {
  startMs: number;
  endMs: number;
  atStart: InstantValues;
  atEnd: InstantValues;
  precipitationMm: Float32Array;
  minTemperatureK?: Float32Array;
  maxTemperatureK?: Float32Array;
  gustKmh?: Float32Array;
  stormLevel?: Float32Array;
}

export async function readSpeedsKmh(
  eastwardField: Field,
  northwardField: Field,
  crop: GridCrop,
): Promise<Float32Array> {
  const speeds = await readFieldValues(eastwardField, crop);
  const northward = await readFieldValues(northwardField, crop);
  for (let cell = 0; cell < speeds.length; cell++) {
    speeds[cell] = Math.sqrt(speeds[cell]! ** 2 + northward[cell]! ** 2) * KMH_PER_MPS;
  }
  return speeds;
}

export function hasLevelWinds(fields: FieldSet): boolean {
  return PRESSURE_LEVELS_HPA.every(
    (level) => fields[`eastwardWind${level}Mps`] && fields[`northwardWind${level}Mps`],
  );
}

async function readLevelWinds(fields: FieldSet, crop: GridCrop): Promise<Float32Array[]> {
  return Promise.all(
    PRESSURE_LEVELS_HPA.map((level) =>
      readSpeedsKmh(fields[`eastwardWind${level}Mps`]!, fields[`northwardWind${level}Mps`]!, crop),
    ),
  );
}

async function readFreezingLevels(
  fields: FieldSet,
  crop: GridCrop,
): Promise<Float32Array | undefined> {
  const levelFields = PRESSURE_LEVELS_HPA.map((level) => fields[`temperature${level}K`]);
  if (!levelFields.every((field) => field !== undefined)) return undefined;
  return computeFreezingLevelsKm(
    await Promise.all(levelFields.map((field) => readFieldValues(field, crop))),
  );
}

async function readInstantValues(fields: InstantFields, crop: GridCrop): Promise<InstantValues> {
  const readOptional = async (field?: Field): Promise<Float32Array | undefined> =>
    field && readFieldValues(field, crop);
  const snowWaterMm = await readOptional(fields.snowWaterMm);
  return {
    windKmh: await readSpeedsKmh(fields.eastwardWindMps, fields.northwardWindMps, crop),
    temperatureK: await readFieldValues(fields.temperatureK, crop),
    cloudCover: await readOptional(fields.cloudCover),
    dewPointK: await readOptional(fields.dewPointK),
    capeJkg: await readOptional(fields.capeJkg),
    snowDepthCm:
      snowWaterMm && computeSnowDepthsCm(snowWaterMm, await readOptional(fields.snowDensityKgm3)),
    freezingLevelKm: await readFreezingLevels(fields, crop),
    levelWindsKmh: hasLevelWinds(fields) ? await readLevelWinds(fields, crop) : undefined,
  };
}

/** Returns the precipitation since the previous step, and adds it to `totalsMm`. */
async function readPrecipitation(
  field: Field,
  crop: GridCrop,
  totalsMm: Float32Array,
): Promise<Float32Array> {
  const values = await readFieldValues(field, crop);
  const isRunTotal = field.product.startHour === 0;
  for (let cell = 0; cell < values.length; cell++) {
    // Packing errors can make a total decrease slightly.
    values[cell] = Math.max(0, values[cell]! - (isRunTotal ? totalsMm[cell]! : 0));
    totalsMm[cell]! += values[cell]!;
  }
  return values;
}

/** Decodes `run` one step at a time, from its reference time to its last step. */
export async function* readPeriods(run: SourceRun, crop: GridCrop): AsyncGenerator<Period> {
  const steps = listSteps(run);
  const runTimeMs = run.identity.runTime.getTime();
  const totalsMm = new Float32Array(crop.pointIndexes.length);
  const analysis = run.fieldsByHour.get(0);
  let atStart = hasInstantFields(analysis) ? await readInstantValues(analysis, crop) : undefined;
  let startHour = 0;

  /** An extreme over a longer interval than the period may belong to another day. */
  const readExtreme = async (field?: Field): Promise<Float32Array | undefined> =>
    field && field.product.startHour >= startHour ? readFieldValues(field, crop) : undefined;

  for (const { hour, fields } of steps) {
    const atEnd = await readInstantValues(fields, crop);
    const precipitationMm = await readPrecipitation(fields.precipitationMm, crop, totalsMm);
    const startCapeJkg = atStart?.capeJkg ?? atEnd.capeJkg;
    yield {
      startMs: runTimeMs + startHour * HOUR_MS,
      endMs: runTimeMs + hour * HOUR_MS,
      atStart: atStart ?? atEnd,
      atEnd,
      precipitationMm,
      gustKmh: fields.gustKmh && (await readFieldValues(fields.gustKmh, crop)),
      stormLevel:
        atEnd.capeJkg &&
        computeStormLevels(startCapeJkg!, atEnd.capeJkg, precipitationMm, hour - startHour),
      minTemperatureK: await readExtreme(fields.minTemperatureK),
      maxTemperatureK: await readExtreme(fields.maxTemperatureK),
    };
    atStart = atEnd;
    startHour = hour;
  }
}
