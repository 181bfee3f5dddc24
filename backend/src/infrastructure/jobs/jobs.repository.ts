import { sql } from 'kysely';
import type { ClientBase } from 'pg';

import type { Database } from '../database/database';
import { isConnectionError } from '../database/database-errors';
import type { Job } from './job';

/**
 * Queues `job`. In a transaction, the job exists only if that transaction commits.
 * Jobs that share a `queueName` run one at a time, across all processes.
 * Jobs start in order of arrival, and this one counts as having waited for `initialAgeS` seconds.
 */
export async function enqueueJob<Payload>(
  database: Database,
  { name, maxAttempts }: Job<Payload>,
  payload: NoInfer<Payload>,
  { queueName, initialAgeS = 0 }: { queueName?: string; initialAgeS?: number } = {},
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts ?? null},
      queue_name => ${queueName ?? null}, run_at => now() - make_interval(secs => ${initialAgeS})
    )
  `.execute(database);
}

export function isDatabaseUnreachable(database: Database): Promise<boolean> {
  return sql`SELECT`.execute(database).then(() => false, isConnectionError);
}

/** Marks `workerId` as alive until the connection of `client` closes. */
export async function acquireWorkerLock(client: ClientBase, workerId: string): Promise<void> {
  await client.query('SELECT pg_advisory_lock_shared(hashtextextended($1, 0))', [workerId]);
}

/** Unlocks the jobs of workers that hold no lock. The interval lets a new worker acquire its own. */
export async function unlockOrphanedJobs(database: Database): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE locked_at < now() - interval '10 seconds'
        AND pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
    ))
  `.execute(database);
}
