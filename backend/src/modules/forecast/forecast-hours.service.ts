import { getEpochDay } from '@vadrouille/domain/weather/paris-days';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../infrastructure/database/database';
import { loadStoredForecast } from './forecast.service';
import type { WeatherPoint } from './point-weather';
import type { RunSample } from './sample-forecast';
import { createPointSeries, type SampledHours, sampleHours } from './sample-hours';
import { decompressBlock, locateCell } from './step-blocks';
import { type BlockKey, selectStepBlocks } from './step-blocks.repository';

const CACHE_MAX_BYTES = 32_000_000;

/** Keyed by run id, which is random, so it is valid across databases and transactions. */
const blockCache = new LRUCache<string, Int16Array>({
  maxSize: CACHE_MAX_BYTES,
  sizeCalculation: (block) => block.byteLength,
});

function formatKey({ runId, blockIndex }: BlockKey): string {
  return `${runId}/${blockIndex}`;
}

/** Returns undefined when an import has replaced one of the runs. */
async function loadBlocks(
  database: Database,
  samples: readonly RunSample[],
): Promise<Map<string, Int16Array> | undefined> {
  const blocks = new Map<string, Int16Array>();
  const missingKeys = new Map<string, BlockKey>();
  for (const { run, cells } of samples) {
    for (const { index } of cells) {
      const key = { runId: run.id, blockIndex: locateCell(run.grid, index).blockIndex };
      const block = blockCache.get(formatKey(key));
      if (block) blocks.set(formatKey(key), block);
      else missingKeys.set(formatKey(key), key);
    }
  }
  if (missingKeys.size === 0) return blocks;
  const rows = await selectStepBlocks(database, [...missingKeys.values()]);
  for (const row of rows) {
    const block = decompressBlock(row.data);
    blockCache.set(formatKey(row), block);
    blocks.set(formatKey(row), block);
  }
  return rows.length === missingKeys.size ? blocks : undefined;
}

/** Returns the hours of `dayCount` days at `point`. A run stored without its steps gives none. */
export async function loadPointHours(
  database: Database,
  point: WeatherPoint,
  firstDate: string,
  dayCount: number,
  retryCount = 1,
): Promise<SampledHours> {
  const forecast = await loadStoredForecast(database);
  const dates = forecast.dates.filter(
    (date) => date >= firstDate && getEpochDay(date) < getEpochDay(firstDate) + dayCount,
  );
  const samples = forecast
    .sampleRuns(point)
    .filter(({ run }) => run.stepLayout && run.aggregates.some(({ date }) => dates.includes(date)));
  const blocks = await loadBlocks(database, samples);
  if (!blocks) {
    if (retryCount > 0) return loadPointHours(database, point, firstDate, dayCount, retryCount - 1);
    throw new Error(`step blocks are missing at ${point.lat}° N, ${point.lon}° E`);
  }
  const seriesList = samples.map((sample) =>
    createPointSeries(sample, sample.run.stepLayout!, (blockIndex) =>
      blocks.get(formatKey({ runId: sample.run.id, blockIndex }))!,
    ),
  );
  return sampleHours(point, seriesList, dates);
}
