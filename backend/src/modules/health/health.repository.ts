import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}

type JobCounts = Record<'waiting' | 'running' | 'failed', number>;

/** A job counts as failed once it has no attempt left. */
export async function countJobs(database: Database): Promise<JobCounts | undefined> {
  const { rows } = await sql<JobCounts>`
    SELECT count(*) FILTER (WHERE locked_at IS NULL AND attempts < max_attempts) AS waiting,
      count(locked_at) AS running,
      count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts) AS failed
    FROM graphile_worker.jobs
  `.execute(database);
  return rows[0];
}
