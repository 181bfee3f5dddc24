import type { Database } from '@vadrouille/backend/infrastructure/database/database';
import {
  DEVELOPMENT_MARKER_TABLE,
  isDevelopmentDatabase,
} from '@vadrouille/backend/infrastructure/database/development-marker';
import { OperatorError } from '@vadrouille/backend/infrastructure/operator-error';
import { sql } from 'kysely';

export type DataSetName = 'sample' | 'open_data';

const markerTable = sql.table(DEVELOPMENT_MARKER_TABLE);

/** Triggers fill these from other tables, and migrations add rows to them in an empty database. */
const DERIVED_TABLES = ['place_changes', 'published_place_counts'];

/** Returns a table that has rows, ignoring derived tables, the migration log and extensions. */
async function findNonEmptyTable(database: Database): Promise<string | undefined> {
  const { rows: tables } = await sql<{ quotedName: string }>`
    SELECT relid::regclass::text AS quoted_name
    FROM pg_stat_user_tables
    WHERE relname NOT LIKE '%migration%' AND relname <> ALL(${DERIVED_TABLES})
      AND NOT EXISTS (SELECT FROM pg_depend WHERE objid = relid AND deptype = 'e')
  `.execute(database);
  for (const { quotedName } of tables) {
    const { rows } = await sql`SELECT FROM ${sql.raw(quotedName)} LIMIT 1`.execute(database);
    if (rows.length > 0) return quotedName;
  }
  return undefined;
}

/** Marks `database` as a development database for `dataSetName`. Throws if it has other data. */
export async function markDevelopmentDatabase(
  database: Database,
  dataSetName: DataSetName,
): Promise<void> {
  const remedy = 'Set DATABASE_URL to a new or empty database, or unset it.';
  if (await isDevelopmentDatabase(database)) {
    const { rows } = await sql<{ dataSetName: string }>`TABLE ${markerTable}`.execute(database);
    const storedDataSetName = rows[0]?.dataSetName;
    if (storedDataSetName === dataSetName) return;
    throw new OperatorError(
      `The database contains the ${storedDataSetName} data set, not ${dataSetName}. ${remedy}`,
    );
  }

  const tableName = await findNonEmptyTable(database);
  if (tableName) {
    throw new OperatorError(
      `Cannot seed a database that already contains data (table ${tableName}). ${remedy}`,
    );
  }
  await sql`
    CREATE TABLE ${markerTable} AS SELECT ${sql.lit(dataSetName)} AS data_set_name
  `.execute(database);
}
