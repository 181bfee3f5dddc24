import { ZERO_CELSIUS_K } from '@vadrouille/domain/units/conversions';
import { getParisDate, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { range } from 'd3-array';

import type { Database } from '../../infrastructure/database/database';
import {
  type ForecastGrid,
  MISSING_VALUE,
  quantizeValues,
} from '../../modules/forecast/forecast-grid';
import { insertStepBlocks, selectStepBlocks } from '../../modules/forecast/forecast.service';
import { PRESSURE_LEVELS_HPA } from '../../modules/forecast/pressure-levels';
import {
  compressBlock,
  countBlocks,
  decompressBlock,
  getSeriesOffset,
  listBlockCells,
  type StepLayout,
  type StepVariable,
} from '../../modules/forecast/step-blocks';
import type { InstantValues, Period } from './read-periods';

const BATCH_BLOCK_COUNT = 200;

type StepFields<Values> = Partial<Record<StepVariable, Values>>;

function listInstantFields(values: InstantValues): StepFields<Float32Array> {
  const { temperatureK, levelWindsKmh } = values;
  return {
    temperatureC: temperatureK.map((kelvins) => kelvins - ZERO_CELSIUS_K),
    windKmh: values.windKmh,
    cloudCover: values.cloudCover,
    dewPointDepressionC: values.dewPointK?.map((kelvins, cell) => temperatureK[cell]! - kelvins),
    snowDepthCm: values.snowDepthCm,
    freezingLevelKm: values.freezingLevelKm,
    ...Object.fromEntries(
      PRESSURE_LEVELS_HPA.map((level, index) => [`wind${level}Kmh`, levelWindsKmh?.[index]]),
    ),
  };
}

/** Returns the index of the last step at or before the start of `date`, or 0 when all are later. */
function findMidnightStep(timesMs: readonly number[], date: string): number {
  const midnightMs = getParisDayStart(date).getTime();
  return Math.max(
    0,
    timesMs.findLastIndex((stepMs) => stepMs <= midnightMs),
  );
}

/** Gathers the steps of a run, quantized, then stores them by block of cells. */
export class StepCollector {
  private readonly fieldsByTime = new Map<number, StepFields<Int16Array>>();

  constructor(private readonly grid: ForecastGrid) {}

  /** Passes `periods` on, so that the days and the steps share one decoding. */
  async *collectPeriods(periods: AsyncIterable<Period>): AsyncGenerator<Period> {
    for await (const period of periods) {
      const { startMs, endMs, atStart, atEnd, precipitationMm, gustKmh, stormLevel } = period;
      if (this.fieldsByTime.size === 0) this.addStep(startMs, listInstantFields(atStart));
      this.addStep(endMs, { ...listInstantFields(atEnd), precipitationMm, gustKmh, stormLevel });
      yield period;
    }
  }

  /** Adds the steps of the stored run `runId` from Paris midnight to `endTime`, included. */
  async addEarlierSteps(
    database: Database,
    runId: string,
    layout: StepLayout,
    endTime: Date,
  ): Promise<void> {
    const firstIndex = findMidnightStep(layout.timesMs, getParisDate(endTime));
    const lastIndex = layout.timesMs.indexOf(endTime.getTime());
    if (lastIndex < 0) return;
    const cellCount = this.grid.columnCount * this.grid.rowCount;
    const steps = layout.timesMs.slice(firstIndex, lastIndex + 1).map((timeMs) => {
      const fields = layout.variables.map((name) => [name, new Int16Array(cellCount)] as const);
      this.fieldsByTime.set(timeMs, Object.fromEntries(fields));
      return fields.map(([, values]) => values);
    });
    for (const blockIndexes of this.listBatches()) {
      const keys = blockIndexes.map((blockIndex) => ({ runId, blockIndex }));
      for (const { blockIndex, data } of await selectStepBlocks(database, keys)) {
        const block = decompressBlock(data);
        this.visitSeries(layout, blockIndex, (cell, variableIndex, offset) => {
          for (let step = 0; step < steps.length; step++) {
            steps[step]![variableIndex]![cell] = block[offset + firstIndex + step]!;
          }
        });
      }
    }
  }

  /** Lists the steps from the Paris midnight of `firstDate`. */
  createLayout(firstDate: string): StepLayout {
    const timesMs = [...this.fieldsByTime.keys()].sort((left, right) => left - right);
    const variables = [...this.fieldsByTime.values()].flatMap((fields) => Object.keys(fields));
    const firstIndex = findMidnightStep(timesMs, firstDate);
    return {
      variables: [...new Set(variables)] as StepVariable[],
      timesMs: timesMs.slice(firstIndex),
    };
  }

  async storeBlocks(transaction: Database, runId: string, layout: StepLayout): Promise<void> {
    const stepsByVariable = layout.variables.map((variable) =>
      layout.timesMs.map((timeMs) => this.fieldsByTime.get(timeMs)![variable]),
    );
    const slotCount = listBlockCells(this.grid, 0).length;
    const block = new Int16Array(getSeriesOffset(layout, slotCount, 0));
    for (const blockIndexes of this.listBatches()) {
      const blocks = blockIndexes.map((blockIndex) => {
        block.fill(MISSING_VALUE);
        this.visitSeries(layout, blockIndex, (cell, variableIndex, offset) => {
          const steps = stepsByVariable[variableIndex]!;
          for (let step = 0; step < steps.length; step++) {
            block[offset + step] = steps[step]?.[cell] ?? MISSING_VALUE;
          }
        });
        return { blockIndex, data: compressBlock(block) };
      });
      await insertStepBlocks(transaction, runId, blocks);
    }
  }

  private addStep(timeMs: number, fields: StepFields<Float32Array>): void {
    const entries = Object.entries(fields).flatMap(([variable, values]) =>
      values ? [[variable, quantizeValues(values)]] : [],
    );
    this.fieldsByTime.set(timeMs, Object.fromEntries(entries));
  }

  private listBatches(): number[][] {
    const blockCount = countBlocks(this.grid);
    return range(0, blockCount, BATCH_BLOCK_COUNT).map((start) =>
      range(start, Math.min(blockCount, start + BATCH_BLOCK_COUNT)),
    );
  }

  private visitSeries(
    layout: StepLayout,
    blockIndex: number,
    visit: (cell: number, variableIndex: number, offset: number) => void,
  ): void {
    const cells = listBlockCells(this.grid, blockIndex);
    for (let variableIndex = 0; variableIndex < layout.variables.length; variableIndex++) {
      cells.forEach((cell, slot) => {
        if (cell >= 0) visit(cell, variableIndex, getSeriesOffset(layout, slot, variableIndex));
      });
    }
  }
}
