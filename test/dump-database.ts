import type { Database } from '@vadrouille/backend/infrastructure/database/database';
import { sql } from 'kysely';

/** Returns the text of every row of the application's tables and of the job queue. */
export async function dumpDatabase(database: Database) {
  const { rows } = await sql<{ content: string }>`
    SELECT table_to_xml(relid::regclass, false, false, '') AS content
    FROM pg_stat_user_tables WHERE relname <> 'spatial_ref_sys' ORDER BY relid
  `.execute(database);
  return rows.map(({ content }) => content).join('');
}
