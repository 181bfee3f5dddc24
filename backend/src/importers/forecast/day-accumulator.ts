import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { ZERO_CELSIUS_K } from '@vadrouille/domain/units/conversions';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';

import {
  dequantizeValue,
  quantizeValues,
  VALUE_OFFSET,
  VALUES_PER_CELL,
} from '../../modules/forecast/forecast-grid';
import type { DayAggregate } from '../../modules/forecast/forecast-run';
import type { Period } from './read-periods';

/** Cloud cover is averaged over these UTC hours, which surround solar noon in France. */
export const DAYTIME_UTC_HOURS = { start: 8, end: 16 };

/** Fractions of a period's duration. */
type Overlap = [from: number, to: number];

function computeOverlap(period: Period, startMs: number, endMs: number): Overlap {
  const computeFraction = (timeMs: number): number =>
    clampValue((timeMs - period.startMs) / (period.endMs - period.startMs), 0, 1);
  return [computeFraction(startMs), computeFraction(endMs)];
}

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Aggregates the periods that overlap one Paris day. A masked cell ends as NaN. */
export class DayAccumulator {
  readonly startMs: number;
  readonly endMs: number;
  private readonly values: Float32Array;

  constructor(
    readonly date: string,
    private readonly cellCount: number,
    checkpoint?: Int16Array,
  ) {
    this.startMs = getParisDayStart(date).getTime();
    this.endMs = getParisDayStart(addDays(date, 1)).getTime();
    if (checkpoint) {
      this.values = new Float32Array(checkpoint).map(dequantizeValue);
      return;
    }
    this.values = new Float32Array(cellCount * VALUES_PER_CELL);
    for (let offset = 0; offset < this.values.length; offset += VALUES_PER_CELL) {
      this.values[offset + VALUE_OFFSET.minTemperatureC] = Infinity;
      this.values[offset + VALUE_OFFSET.maxTemperatureC] = -Infinity;
    }
  }

  /** Adds the part of `period` that is within the day. Values at midnight are interpolated. */
  addPeriod(period: Period): void {
    const { atStart, atEnd } = period;
    const overlap = computeOverlap(period, this.startMs, this.endMs);
    const share = overlap[1] - overlap[0];
    this.addTemperatures(atStart.temperatureK, atEnd.temperatureK, overlap);
    this.addWind(atStart.windKmh, atEnd.windKmh, overlap);
    this.addWeightedValues(VALUE_OFFSET.precipitationMm, period.precipitationMm, share);
    this.addCloudCover(period);

    // The extremes of a period that spans midnight cannot be assigned to either day.
    const minK = period.minTemperatureK ?? period.maxTemperatureK;
    if (minK && share === 1) this.addTemperatures(minK, period.maxTemperatureK ?? minK, overlap);
  }

  createAggregate(endMs: number): DayAggregate {
    return {
      date: this.date,
      endTime: new Date(endMs),
      isComplete: endMs === this.endMs,
      cellValues: quantizeValues(this.values),
    };
  }

  private addTemperatures(startK: Float32Array, endK: Float32Array, [from, to]: Overlap): void {
    const { values } = this;
    for (let cell = 0; cell < this.cellCount; cell++) {
      const firstC = interpolateLinearly(startK[cell]!, endK[cell]!, from) - ZERO_CELSIUS_K;
      const lastC = interpolateLinearly(startK[cell]!, endK[cell]!, to) - ZERO_CELSIUS_K;
      const minIndex = cell * VALUES_PER_CELL + VALUE_OFFSET.minTemperatureC;
      const maxIndex = cell * VALUES_PER_CELL + VALUE_OFFSET.maxTemperatureC;
      values[minIndex] = Math.min(values[minIndex]!, firstC, lastC);
      values[maxIndex] = Math.max(values[maxIndex]!, firstC, lastC);
    }
  }

  private addWind(startKmh: Float32Array, endKmh: Float32Array, [from, to]: Overlap): void {
    const { values } = this;
    for (let cell = 0; cell < this.cellCount; cell++) {
      const index = cell * VALUES_PER_CELL + VALUE_OFFSET.windKmh;
      values[index] = Math.max(
        values[index]!,
        interpolateLinearly(startKmh[cell]!, endKmh[cell]!, from),
        interpolateLinearly(startKmh[cell]!, endKmh[cell]!, to),
      );
    }
  }

  /** Adds the period's share of the daytime mean, by the trapezoidal rule. */
  private addCloudCover(period: Period): void {
    const daytimeStartMs = Date.parse(this.date) + DAYTIME_UTC_HOURS.start * HOUR_MS;
    const daytimeEndMs = Date.parse(this.date) + DAYTIME_UTC_HOURS.end * HOUR_MS;
    const [from, to] = computeOverlap(period, daytimeStartMs, daytimeEndMs);
    if (from === to) return;
    const share = ((to - from) * (period.endMs - period.startMs)) / (daytimeEndMs - daytimeStartMs);
    const midpoint = (from + to) / 2;
    const atEnd = period.atEnd.cloudCover ?? new Float32Array(this.cellCount).fill(NaN);
    // AROME has no cloud field at step 0.
    const atStart = period.atStart.cloudCover ?? atEnd;
    this.addWeightedValues(VALUE_OFFSET.cloudCover, atStart, share * (1 - midpoint));
    this.addWeightedValues(VALUE_OFFSET.cloudCover, atEnd, share * midpoint);
  }

  private addWeightedValues(valueOffset: number, addends: Float32Array, weight: number): void {
    const { values } = this;
    for (let cell = 0; cell < this.cellCount; cell++) {
      values[cell * VALUES_PER_CELL + valueOffset]! += addends[cell]! * weight;
    }
  }
}
