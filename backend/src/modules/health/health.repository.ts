import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
