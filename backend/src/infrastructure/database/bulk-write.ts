import { setImmediate } from 'node:timers/promises';

import { type RawBuilder, type Selectable, sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

/** Rows per statement. A batch fits in the socket's buffer, so it is sent without blocking. */
const BATCH_ROW_COUNT = 200;

/** The rows of one call must all have the same keys, and be distinct on the key columns. */
type Rows<Table extends keyof Tables> = readonly Partial<Selectable<Tables[Table]>>[];
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;
type Fragment = RawBuilder<unknown>;

function joinColumns(columns: readonly string[], table?: string): Fragment {
  return sql.join(columns.map((column) => sql.ref(table ? `${table}.${column}` : column)));
}

function encodeBytea(value: unknown): unknown {
  return Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
}

function serializeRows(rows: readonly Record<string, unknown>[], columns: string[]): string {
  const names = columns.map((key) => [key, key.replace(/[A-Z]/g, '_$&').toLowerCase()] as const);
  return JSON.stringify(
    rows.map((row) => {
      const sqlRow: Record<string, unknown> = {};
      for (const [key, sqlName] of names) sqlRow[sqlName] = encodeBytea(row[key]);
      return sqlRow;
    }),
  );
}

/**
 * Sends each batch as one JSON parameter, which PostgreSQL casts to the table's row type. The next
 * batch is serialized while the server runs the current one.
 */
async function writeBatches(
  database: Database,
  table: string,
  rows: readonly Record<string, unknown>[],
  buildStatement: (columns: string[], batch: Fragment) => Fragment,
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const serializeBatch = (start: number): string =>
    serializeRows(rows.slice(start, start + BATCH_ROW_COUNT), columns);
  let writtenRowCount = 0;
  let json = serializeBatch(0);
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = sql`json_populate_recordset(NULL::${sql.table(table)}, ${json})`;
    const [{ numAffectedRows }, nextJson] = await Promise.all([
      buildStatement(columns, batch).execute(database),
      setImmediate(start + BATCH_ROW_COUNT).then(serializeBatch),
    ]);
    writtenRowCount += Number(numAffectedRows);
    json = nextJson;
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
