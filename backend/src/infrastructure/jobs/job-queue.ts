import type { RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

import { type Database, getConnectionString } from '../database/database';
import { createPool } from '../database/pool';

type JobQueueCallback = (
  library: typeof import('graphile-worker'),
  options: RunnerOptions,
) => Promise<void>;

/** Calls `callback` with graphile-worker and its options, on a connection pool of its own. */
export async function withJobQueue(
  { database, logger }: { database: Database; logger?: Logger },
  callback: JobQueueCallback,
  concurrency = 1,
): Promise<void> {
  const library = await import('graphile-worker');
  const connectionString = getConnectionString(database);
  // One connection listens for new jobs. Each of the others fetches and completes them.
  const pgPool = createPool({ connectionString, max: concurrency + 1 }, logger);
  const libraryLogger = new library.Logger(() => (level, message, metadata) => {
    // The task logs its own failure, since this message contains the unredacted error.
    if (['error', 'warning'].includes(level) && !metadata?.failure) logger?.warn(message);
  });
  try {
    await callback(library, {
      pgPool,
      logger: libraryLogger,
      concurrency,
      noHandleSignals: true,
    });
  } finally {
    await pgPool.end();
  }
}

/** Creates or updates the `graphile_worker` schema. */
export function migrateJobQueue(database: Database): Promise<void> {
  return withJobQueue({ database }, ({ runMigrations }, options) => runMigrations(options));
}
