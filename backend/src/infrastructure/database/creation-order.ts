import { type SelectQueryBuilder, sql } from 'kysely';

/** A slice of a list in order of creation. */
export interface CreationRange {
  /** The last row of the previous page. */
  after?: readonly [createdAt: string, id: string];
  rowCount: number;
}

/** Sorts `query` by a timestamp column and an id column, and keeps the rows of `range`. */
export function applyCreationRange<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  [timeColumn, idColumn]: readonly [string, string],
  { after, rowCount }: CreationRange,
  direction: 'asc' | 'desc' = 'desc',
): SelectQueryBuilder<Tables, Table, Row> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const sortedQuery = query.orderBy(time, direction).orderBy(id, direction).limit(rowCount);
  if (!after) return sortedQuery;
  const operator = direction === 'asc' ? '>' : '<';
  return sortedQuery.where(sql`(${time}, ${id})`, operator, sql`(${after[0]}, ${after[1]})`);
}
