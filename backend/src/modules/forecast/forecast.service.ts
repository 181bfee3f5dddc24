import type { Database } from '../../infrastructure/database/database';
import { FORECAST_MODELS } from './forecast-models';
import type { HeldRun } from './forecast-run';
import { listHeldRuns, readHeldRuns } from './forecast.repository';
import { createHeldForecast, type HeldForecast } from './sample-forecast';

export { findCheckpoint, findLastDate, listHeldRuns, replaceHeldRun } from './forecast.repository';

interface CacheEntry {
  key: string;
  forecast: Promise<HeldForecast>;
}

/** Keyed by run ids, which are random, so it is valid across databases and transactions. */
let cacheEntry: CacheEntry | undefined;

function getCacheKey(runs: readonly HeldRun[]): string {
  return runs.map((run) => run.id).join();
}

function createCacheEntry(database: Database, key: string): CacheEntry {
  const entry: CacheEntry = {
    key,
    forecast: readHeldRuns(database).then(
      (runs) => {
        // An import may have committed since `key` was read.
        entry.key = getCacheKey(runs);
        return createHeldForecast(runs);
      },
      (error: unknown) => {
        if (cacheEntry === entry) cacheEntry = undefined;
        throw error;
      },
    ),
  };
  return entry;
}

/** Returns the held runs. Each call reads their ids; the grids are read once per import. */
export async function loadHeldForecast(database: Database): Promise<HeldForecast> {
  const key = getCacheKey(await listHeldRuns(database));
  if (cacheEntry?.key !== key) cacheEntry = createCacheEntry(database, key);
  return cacheEntry.forecast;
}

export async function listForecastAttributions(database: Database): Promise<string[]> {
  const runs = await listHeldRuns(database);
  return runs
    .filter((run) => !run.isDemo)
    .map((run) => FORECAST_MODELS[run.model])
    .map(({ publisher, name, license }) => `${publisher}, ${name}, ${license}`)
    .sort();
}
