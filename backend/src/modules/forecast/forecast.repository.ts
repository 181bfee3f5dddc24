import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import type { ForecastGrid } from './forecast-grid';
import type { ForecastRun, StoredRun, RunIdentity } from './forecast-run';

function viewAsBuffer({ buffer, byteOffset, byteLength }: ArrayBufferView): Buffer {
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** Copies `bytes`, since a pooled Buffer may not be aligned for a typed array. */
function copyToArrayBuffer(bytes: Buffer): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/** Sorted by id. */
export async function listStoredRuns(database: Database): Promise<StoredRun[]> {
  const query = sql<StoredRun>`SELECT id, model, run_time, is_demo FROM forecast_runs ORDER BY id`;
  return (await prepareStatement(query).execute(database)).rows;
}

/** Reads every run with its complete days, in one snapshot. Sorted by id. */
export async function readStoredRuns(database: Database): Promise<(StoredRun & ForecastRun)[]> {
  const rows = await database
    .selectFrom('forecastRuns')
    .innerJoin('forecastAggregates', 'runId', 'id')
    .selectAll('forecastRuns')
    .select(['date', 'endTime', 'isComplete', 'cellValues'])
    .where('isComplete', '=', true)
    .orderBy('id')
    .execute();
  const runs: (StoredRun & ForecastRun)[] = [];
  for (const { date, endTime, isComplete, cellValues, terrain, ...run } of rows) {
    if (runs.at(-1)?.id !== run.id) {
      runs.push({ ...run, terrainM: new Float32Array(copyToArrayBuffer(terrain)), aggregates: [] });
    }
    const values = new Int16Array(copyToArrayBuffer(cellValues));
    runs.at(-1)?.aggregates.push({ date, endTime, isComplete, cellValues: values });
  }
  return runs;
}

/** Returns the stored run with its values from Paris midnight to the start of `run`, on `grid`. */
export async function findCheckpoint(
  database: Database,
  run: RunIdentity,
  grid: ForecastGrid,
): Promise<(Pick<ForecastRun, 'stepLayout'> & { id: string; cellValues: Int16Array }) | undefined> {
  const row = await database
    .selectFrom('forecastRuns')
    .innerJoin('forecastAggregates', 'runId', 'id')
    .select(['id', 'stepLayout', 'cellValues'])
    .where('model', '=', run.model)
    .where('isDemo', '=', run.isDemo)
    .where('grid', '=', sql<ForecastGrid>`${JSON.stringify(grid)}::jsonb`)
    .where('endTime', '=', run.runTime)
    .where('isComplete', '=', false)
    .executeTakeFirst();
  return row && { ...row, cellValues: new Int16Array(copyToArrayBuffer(row.cellValues)) };
}

/** Returns the last date that the stored run `runId` covers whole. */
export async function findLastDate(database: Database, runId: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('forecastAggregates')
    .select('date')
    .where('runId', '=', runId)
    .where('isComplete', '=', true)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.date;
}

/** Replaces the stored run of the same model, and returns the new id. */
export async function replaceStoredRun(
  transaction: Database,
  { aggregates, terrainM, cellTypes, ...run }: ForecastRun,
): Promise<string> {
  await transaction.deleteFrom('forecastRuns').where('model', '=', run.model).execute();
  const { id: runId } = await transaction
    .insertInto('forecastRuns')
    .values({ ...run, terrain: viewAsBuffer(terrainM), cellTypes: viewAsBuffer(cellTypes) })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const aggregate of aggregates) {
    await transaction
      .insertInto('forecastAggregates')
      .values({ ...aggregate, runId, cellValues: viewAsBuffer(aggregate.cellValues) })
      .execute();
  }
  return runId;
}
