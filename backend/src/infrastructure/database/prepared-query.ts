import { createHash } from 'node:crypto';

import type { CompiledQuery } from 'kysely';
import type { Pool, QueryResultRow } from 'pg';

/**
 * Runs `query` as a named prepared statement, which Kysely's driver cannot do. Each connection then
 * parses the statement once, and may reuse its plan. Use it for frequent reads whose planning takes
 * longer than their execution, and whose SQL text has a bounded number of forms.
 */
export async function executePrepared<Row extends QueryResultRow>(
  pool: Pool,
  query: CompiledQuery<Row>,
): Promise<Row[]> {
  const name = createHash('sha1').update(query.sql).digest('base64url');
  const { rows } = await pool.query<Row>({ name, text: query.sql, values: [...query.parameters] });
  return rows;
}
