import { createHash } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';
import pg from 'pg';

const PREPARED_MARKER = '/* prepared */';

/**
 * Marks `query` to run as a named statement, which each connection parses once and whose plan it
 * may reuse. For frequent reads that take longer to plan than to run, whose SQL text has a bounded
 * number of forms, and whose best plan does not depend on the parameter values.
 */
export function prepareStatement<Row>(query: RawBuilder<Row>): RawBuilder<Row> {
  return sql<Row>`${sql.raw(PREPARED_MARKER)} ${query}`;
}

const nameByStatement = new Map<string, string>();

function getStatementName(statement: string): string {
  const name =
    nameByStatement.get(statement) ?? createHash('sha1').update(statement).digest('base64url');
  nameByStatement.set(statement, name);
  return name;
}

/** Names the statements that `prepareStatement` marked, since Kysely passes only their text. */
export class PreparingClient extends pg.Client {
  // `never` is assignable to the return type of each overload.
  override query(statement: unknown, ...otherArguments: unknown[]): never {
    const config =
      typeof statement === 'string' && statement.startsWith(PREPARED_MARKER)
        ? { name: getStatementName(statement), text: statement }
        : statement;
    return Reflect.apply(super.query, this, [config, ...otherArguments]) as never;
  }
}
