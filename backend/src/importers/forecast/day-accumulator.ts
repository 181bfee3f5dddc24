import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { interpolateLinearly } from '@vadrouille/domain/math/interpolate-linearly';
import { ZERO_CELSIUS_K } from '@vadrouille/domain/units/conversions';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';

import {
  countCellValues,
  dequantizeValue,
  quantizeValues,
  UNKNOWN_STORM_LEVEL,
  VALUE_OFFSET,
} from '../../modules/forecast/forecast-grid';
import type { DayAggregate } from '../../modules/forecast/forecast-run';
import { PRESSURE_LEVELS_HPA } from '../../modules/forecast/pressure-levels';
import type { Period } from './read-periods';

/** Cloud cover is averaged over these UTC hours, which surround solar noon in France. */
const DAYTIME_UTC_HOURS = { start: 8, end: 16 };

/** Fractions of a period's duration. */
type Overlap = [from: number, to: number];

function computeOverlap(period: Period, startMs: number, endMs: number): Overlap {
  const computeFraction = (timeMs: number): number =>
    clampValue((timeMs - period.startMs) / (period.endMs - period.startMs), 0, 1);
  return [computeFraction(startMs), computeFraction(endMs)];
}

/** Aggregates the periods that overlap one Paris day. A masked cell ends as NaN. */
export class DayAccumulator {
  readonly startMs: number;
  readonly endMs: number;
  private readonly valueCount: number;
  private readonly values: Float32Array;

  constructor(
    readonly date: string,
    private readonly cellCount: number,
    { checkpoint, hasLevelWinds }: { checkpoint?: Int16Array; hasLevelWinds?: boolean } = {},
  ) {
    this.startMs = getParisDayStart(date).getTime();
    this.endMs = getParisDayStart(addDays(date, 1)).getTime();
    this.valueCount = VALUE_OFFSET.levelWindsKmh + (hasLevelWinds ? PRESSURE_LEVELS_HPA.length : 0);
    this.values = new Float32Array(cellCount * this.valueCount);
    for (let offset = 0; offset < this.values.length; offset += this.valueCount) {
      this.values[offset + VALUE_OFFSET.minTemperatureC] = Infinity;
      this.values[offset + VALUE_OFFSET.maxTemperatureC] = -Infinity;
      this.values[offset + VALUE_OFFSET.stormLevel] = UNKNOWN_STORM_LEVEL;
    }
    if (checkpoint) this.restoreCheckpoint(checkpoint);
  }

  /** Adds the part of `period` that is within the day. Values at midnight are interpolated. */
  addPeriod(period: Period): void {
    const { atStart, atEnd, stormLevel } = period;
    const overlap = computeOverlap(period, this.startMs, this.endMs);
    const share = overlap[1] - overlap[0];
    this.addTemperatures(atStart.temperatureK, atEnd.temperatureK, overlap);
    this.addMaximum(VALUE_OFFSET.windKmh, atStart.windKmh, atEnd.windKmh, overlap);
    atEnd.levelWindsKmh?.forEach((endKmh, index) => {
      const startKmh = atStart.levelWindsKmh?.[index] ?? endKmh;
      this.addMaximum(VALUE_OFFSET.levelWindsKmh + index, startKmh, endKmh, overlap);
    });
    if (stormLevel) this.addMaximum(VALUE_OFFSET.stormLevel, stormLevel, stormLevel, overlap);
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

  /** The records of `checkpoint` may have another length. */
  private restoreCheckpoint(checkpoint: Int16Array): void {
    const storedCount = countCellValues(checkpoint, this.cellCount);
    const sharedCount = Math.min(storedCount, this.valueCount);
    for (let cell = 0; cell < this.cellCount; cell++) {
      for (let offset = 0; offset < sharedCount; offset++) {
        const value = dequantizeValue(checkpoint[cell * storedCount + offset]!);
        this.values[cell * this.valueCount + offset] = value;
      }
    }
  }

  private addTemperatures(startK: Float32Array, endK: Float32Array, [from, to]: Overlap): void {
    const { values } = this;
    for (let cell = 0; cell < this.cellCount; cell++) {
      const firstC = interpolateLinearly(startK[cell]!, endK[cell]!, from) - ZERO_CELSIUS_K;
      const lastC = interpolateLinearly(startK[cell]!, endK[cell]!, to) - ZERO_CELSIUS_K;
      const minIndex = cell * this.valueCount + VALUE_OFFSET.minTemperatureC;
      const maxIndex = cell * this.valueCount + VALUE_OFFSET.maxTemperatureC;
      values[minIndex] = Math.min(values[minIndex]!, firstC, lastC);
      values[maxIndex] = Math.max(values[maxIndex]!, firstC, lastC);
    }
  }

  private addMaximum(
    valueOffset: number,
    start: Float32Array,
    end: Float32Array,
    [from, to]: Overlap,
  ): void {
    if (valueOffset >= this.valueCount) return;
    const { values } = this;
    for (let cell = 0; cell < this.cellCount; cell++) {
      const index = cell * this.valueCount + valueOffset;
      values[index] = Math.max(
        values[index]!,
        interpolateLinearly(start[cell]!, end[cell]!, from),
        interpolateLinearly(start[cell]!, end[cell]!, to),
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
      values[cell * this.valueCount + valueOffset]! += addends[cell]! * weight;
    }
  }
}
