import type { Database } from '../../infrastructure/database/database';
import { FORECAST_MODELS } from './forecast-models';
import type { StoredRun } from './forecast-run';
import { listStoredRuns, readStoredRuns } from './forecast.repository';
import { createStoredForecast, type StoredForecast } from './sample-forecast';

export {
  findCheckpoint,
  findLastDate,
  listStoredRuns,
  replaceStoredRun,
} from './forecast.repository';
export { insertStepBlocks, selectStepBlocks } from './step-blocks.repository';

interface CacheEntry {
  key: string;
  forecast: Promise<StoredForecast>;
}

/** Keyed by run ids, which are random, so it is valid across databases and transactions. */
let cacheEntry: CacheEntry | undefined;

function getCacheKey(runs: readonly StoredRun[]): string {
  return runs.map((run) => run.id).join();
}

function createCacheEntry(database: Database, key: string): CacheEntry {
  const entry: CacheEntry = {
    key,
    forecast: readStoredRuns(database).then(
      (runs) => {
        // An import may have committed since `key` was read.
        entry.key = getCacheKey(runs);
        return createStoredForecast(runs);
      },
      (error: unknown) => {
        if (cacheEntry === entry) cacheEntry = undefined;
        throw error;
      },
    ),
  };
  return entry;
}

/** Returns the stored runs. Each call reads their ids; the grids are read once per import. */
export async function loadStoredForecast(database: Database): Promise<StoredForecast> {
  const key = getCacheKey(await listStoredRuns(database));
  if (cacheEntry?.key !== key) cacheEntry = createCacheEntry(database, key);
  return cacheEntry.forecast;
}

export async function listForecastAttributions(database: Database): Promise<string[]> {
  const runs = await listStoredRuns(database);
  return runs
    .filter((run) => !run.isDemo)
    .map((run) => FORECAST_MODELS[run.model])
    .map(({ publisher, name, license }) => `${publisher}, ${name}, ${license}`)
    .sort();
}
