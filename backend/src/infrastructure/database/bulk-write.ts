import { setImmediate } from 'node:timers/promises';

import { type RawBuilder, type Selectable, sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

/** Rows per statement. A batch fits in the socket's buffer, so it is sent without blocking. */
const BATCH_ROW_COUNT = 200;

/** The rows of one call must all have the same keys, and be distinct on the key columns. */
type Rows<Table extends keyof Tables> = Iterable<Partial<Selectable<Tables[Table]>>>;
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;
type Fragment = RawBuilder<unknown>;

interface SerializedBatch {
  columns: string[];
  json: string;
}

function joinColumns(columns: readonly string[], table?: string): Fragment {
  return sql.join(columns.map((column) => sql.ref(table ? `${table}.${column}` : column)));
}

function encodeBytea(value: unknown): unknown {
  return Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
}

function serializeRows(rows: readonly Record<string, unknown>[]): SerializedBatch {
  const columns = Object.keys(rows[0] ?? {});
  const names = columns.map((key) => [key, key.replace(/[A-Z]/g, '_$&').toLowerCase()] as const);
  const sqlRows = rows.map((row) => {
    const sqlRow: Record<string, unknown> = {};
    for (const [key, sqlName] of names) sqlRow[sqlName] = encodeBytea(row[key]);
    return sqlRow;
  });
  return { columns, json: JSON.stringify(sqlRows) };
}

/** Defers `createRow`, so that a bulk write builds each batch while the server runs the previous. */
export function* mapLazily<Item, Row>(
  items: Iterable<Item>,
  createRow: (item: Item) => Row,
): Generator<Row> {
  for (const item of items) yield createRow(item);
}

function* serializeBatches(rows: Iterable<Record<string, unknown>>): Generator<SerializedBatch> {
  let batchRows: Record<string, unknown>[] = [];
  for (const row of rows) {
    if (batchRows.push(row) < BATCH_ROW_COUNT) continue;
    yield serializeRows(batchRows);
    batchRows = [];
  }
  if (batchRows.length > 0) yield serializeRows(batchRows);
}

/**
 * Sends each batch as one JSON parameter, which PostgreSQL casts to the table's row type. The next
 * batch is serialized while the server runs the current one.
 */
async function writeBatches(
  database: Database,
  table: string,
  rows: Iterable<Record<string, unknown>>,
  buildStatement: (columns: string[], batch: Fragment) => Fragment,
): Promise<number> {
  const batches = serializeBatches(rows);
  let writtenRowCount = 0;
  let current = batches.next();
  while (!current.done) {
    const { columns, json } = current.value;
    const batch = sql`json_populate_recordset(NULL::${sql.table(table)}, ${json})`;
    const [{ numAffectedRows }, next] = await Promise.all([
      buildStatement(columns, batch).execute(database),
      setImmediate().then(() => batches.next()),
    ]);
    writtenRowCount += Number(numAffectedRows);
    current = next;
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
