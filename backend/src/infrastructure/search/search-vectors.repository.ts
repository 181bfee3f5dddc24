import { sql } from 'kysely';

import type { Database } from '../database/database';

/** Moves the pending entries of a GIN index, which every search would scan, into its tree. */
export async function flushPendingList(database: Database, indexName: string): Promise<void> {
  await sql`SELECT gin_clean_pending_list(${indexName}::regclass)`.execute(database);
}
