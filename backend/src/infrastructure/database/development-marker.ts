import { sql } from 'kysely';

import { OperatorError } from '../operator-error';
import type { Database } from './database';

/** `npm run dev` creates this table in a database before it seeds it. */
export const DEVELOPMENT_MARKER_TABLE = 'development_marker';

export async function isDevelopmentDatabase(database: Database): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 WHERE to_regclass(${DEVELOPMENT_MARKER_TABLE}) IS NOT NULL
  `.execute(database);
  return rows.length > 0;
}

export async function assertProductionDatabase(database: Database): Promise<void> {
  if (await isDevelopmentDatabase(database)) {
    throw new OperatorError(
      'DATABASE_URL names a database that "npm run dev" seeded with demo data. Set DATABASE_URL ' +
        'to another database. To develop on open data, set OPEN_DATA_DIR for "npm run dev".',
    );
  }
}
