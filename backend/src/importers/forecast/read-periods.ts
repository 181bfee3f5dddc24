import { KMH_PER_MPS } from '@vadrouille/domain/units/conversions';
import { HOUR_MS } from '@vadrouille/domain/units/durations';

import type { GridCrop } from './crop-grid';
import type { SourceRun } from './group-runs';
import { hasInstantFields, type InstantFields, listSteps } from './list-steps';
import { type Field, readFieldValues } from './read-fields';

/** Each array has one value per cell. */
interface InstantValues {
  temperatureK: Float32Array;
  windKmh: Float32Array;
  cloudCover?: Float32Array;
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
}

async function readInstantValues(fields: InstantFields, crop: GridCrop): Promise<InstantValues> {
  const eastward = await readFieldValues(fields.eastwardWindMps, crop);
  const northward = await readFieldValues(fields.northwardWindMps, crop);
  const windKmh = new Float32Array(eastward.length);
  for (let cell = 0; cell < windKmh.length; cell++) {
    windKmh[cell] = Math.sqrt(eastward[cell]! ** 2 + northward[cell]! ** 2) * KMH_PER_MPS;
  }
  return {
    temperatureK: await readFieldValues(fields.temperatureK, crop),
    windKmh,
    cloudCover: fields.cloudCover && (await readFieldValues(fields.cloudCover, crop)),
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
    yield {
      startMs: runTimeMs + startHour * HOUR_MS,
      endMs: runTimeMs + hour * HOUR_MS,
      atStart: atStart ?? atEnd,
      atEnd,
      precipitationMm: await readPrecipitation(fields.precipitationMm, crop, totalsMm),
      minTemperatureK: await readExtreme(fields.minTemperatureK),
      maxTemperatureK: await readExtreme(fields.maxTemperatureK),
    };
    atStart = atEnd;
    startHour = hour;
  }
}
