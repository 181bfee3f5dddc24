import { type RawBuilder, type Selectable, sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

/** Rows per statement. It bounds the JSON parameter to a few megabytes. */
const BATCH_ROW_COUNT = 5000;

/** The rows of one call must all have the same keys, and be distinct on the key columns. */
type Rows<Table extends keyof Tables> = readonly Partial<Selectable<Tables[Table]>>[];
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;
type Fragment = RawBuilder<unknown>;

function joinColumns(columns: readonly string[], table?: string): Fragment {
  return sql.join(columns.map((column) => sql.ref(table ? `${table}.${column}` : column)));
}

/** Sends each batch as one JSON parameter, which PostgreSQL casts to the table's row type. */
async function writeBatches(
  database: Database,
  table: string,
  rows: readonly Record<string, unknown>[],
  buildStatement: (columns: string[], batch: Fragment) => Fragment,
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const sqlNames = columns.map((column) => column.replace(/[A-Z]/g, '_$&').toLowerCase());
  let writtenRowCount = 0;
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const values = rows
      .slice(start, start + BATCH_ROW_COUNT)
      .map((row) => Object.fromEntries(columns.map((key, index) => [sqlNames[index], row[key]])));
    const batch = sql`json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(values)})`;
    const { numAffectedRows } = await buildStatement(columns, batch).execute(database);
    writtenRowCount += Number(numAffectedRows);
  }
  return writtenRowCount;
}

function buildInsert(table: string, columns: readonly string[], batch: Fragment): Fragment {
  const columnList = joinColumns(columns);
  return sql`INSERT INTO ${sql.table(table)} (${columnList}) SELECT ${columnList} FROM ${batch}`;
}

export function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Rows<Table>,
): Promise<number> {
  return writeBatches(database, table, rows, (columns, batch) =>
    buildInsert(table, columns, batch),
  );
}

export function updateRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  keyColumn: Column<Table>,
  rows: Rows<Table>,
): Promise<number> {
  return writeBatches(
    database,
    table,
    rows,
    (columns, batch) => sql`
      UPDATE ${sql.table(table)}
      SET (${joinColumns(columns)}) = ROW(${joinColumns(columns, 'batch')})
      FROM ${batch} AS batch
      WHERE ${joinColumns([keyColumn], table)} = ${joinColumns([keyColumn], 'batch')}
    `,
  );
}

/** Inserts the missing rows, updates those that differ, and returns the number written. */
export function upsertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  keyColumns: readonly Column<Table>[],
  rows: Rows<Table>,
): Promise<number> {
  return writeBatches(
    database,
    table,
    rows,
    (columns, batch) => sql`
      ${buildInsert(table, columns, batch)}
      ON CONFLICT (${joinColumns(keyColumns)}) DO UPDATE
      SET (${joinColumns(columns)}) = ROW(${joinColumns(columns, 'excluded')})
      WHERE (${joinColumns(columns, table)}) IS DISTINCT FROM (${joinColumns(columns, 'excluded')})
    `,
  );
}
