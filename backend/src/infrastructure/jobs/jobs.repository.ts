import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { Job } from './job';

/** Queues `job`. In a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  { name, maxAttempts }: Job<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts ?? null}
    )
  `.execute(database);
}
