import { type RawBuilder, type Selectable, sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

/** Rows per statement. It bounds the JSON parameter to a few megabytes. */
const BATCH_ROW_COUNT = 5000;

type Row<Table extends keyof Tables> = Partial<Selectable<Tables[Table]>>;

function joinColumns(columns: readonly string[], table?: string): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(table ? `${table}.${column}` : column)));
}

/** Sends each batch as one JSON parameter, which PostgreSQL casts to the table's row type. */
async function writeBatches(
  database: Database,
  table: string,
  rows: readonly Record<string, unknown>[],
  conflictClause: RawBuilder<unknown>,
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const sqlNames = columns.map((column) => column.replace(/[A-Z]/g, '_$&').toLowerCase());
  let writtenRowCount = 0;
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows
      .slice(start, start + BATCH_ROW_COUNT)
      .map((row) => Object.fromEntries(columns.map((key, index) => [sqlNames[index], row[key]])));
    const { numAffectedRows } = await sql`
      INSERT INTO ${sql.table(table)} (${joinColumns(columns)})
      SELECT ${joinColumns(columns)}
      FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(batch)})
      ${conflictClause}
    `.execute(database);
    writtenRowCount += Number(numAffectedRows);
  }
  return writtenRowCount;
}

/** Inserts any number of rows, which must all have the same keys. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  await writeBatches(database, table, rows, sql``);
}

/**
 * Inserts rows, or updates those that differ, and returns the number written. The rows must all
 * have the same keys, and be distinct on `keyColumns`.
 */
export function upsertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  keyColumns: readonly (keyof Tables[Table] & string)[],
  rows: readonly Row<Table>[],
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {}).filter((key) => !keyColumns.some((id) => id === key));
  const conflictClause = sql`
    ON CONFLICT (${joinColumns(keyColumns)}) DO UPDATE
    SET (${joinColumns(columns)}) = ROW(${joinColumns(columns, 'excluded')})
    WHERE (${joinColumns(columns, table)}) IS DISTINCT FROM (${joinColumns(columns, 'excluded')})
  `;
  return writeBatches(database, table, rows, conflictClause);
}
