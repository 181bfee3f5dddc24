import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

export interface RankedMatchOptions {
  /** A table with the columns `id` and `search_vector`. */
  table: string;
  columns: Expression<unknown>;
  /** Selects rows by anything but text. */
  filter: Expression<SqlBool>;
  /** Hides the text from the planner, so that a prepared statement is planned only once. */
  hasGenericPlan: boolean;
  /** The predicate of the table's small partial GIN index. */
  isProminent: Expression<SqlBool>;
  matchQuery: Expression<string>;
  exactNameQuery: Expression<string>;
  score: Expression<number>;
  /** A score that a row can reach only if it is prominent or has the exact name. */
  prominentScore: Expression<number>;
  /** The score and id of the last row of the previous page. */
  after?: readonly [score: number, id: string | number];
  rowCount: number;
}

/**
 * Selects text matches in descending order of `score` (returned as `sort_key`), then of id.
 *
 * A short prefix matches half the table, which is too much to score at every keystroke. The first
 * branch reads only the small index, and PostgreSQL runs the second only if the page is not full.
 * The result is exact, since each row of the first branch outranks each row of the second.
 */
export function selectRankedMatches<Row>(options: RankedMatchOptions): RawBuilder<Row> {
  const { table, columns, filter, isProminent, score, prominentScore, after } = options;
  const buildTextCondition = (query: Expression<string>): RawBuilder<SqlBool> =>
    options.hasGenericPlan
      ? sql`search_vector @@ (SELECT ${query}::tsquery)`
      : sql`search_vector @@ ${query}::tsquery`;
  const isMatch = buildTextCondition(options.matchQuery);
  const hasExactName = buildTextCondition(options.exactNameQuery);
  const limit = sql`LIMIT ${options.rowCount}`;

  const selectBranch = (
    textCondition: Expression<unknown>,
    scoreOperator: '>=' | '<',
  ): RawBuilder<Row> => sql`(
    SELECT * FROM (
      SELECT ${columns}, ${score} AS sort_key FROM ${sql.table(table)}
      WHERE ${filter} AND (${textCondition})
      OFFSET 0 -- Prevents inlining, which would compute the score at each use.
    ) AS matches
    WHERE sort_key ${sql.raw(scoreOperator)} ${prominentScore}
      AND ${after ? sql`(sort_key, id) < (${after[0]}::float8, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC ${limit}
  )`;

  return sql<Row>`
    ${selectBranch(sql`${isProminent} AND ${isMatch} OR ${hasExactName}`, '>=')}
    UNION ALL ${selectBranch(isMatch, '<')} ${limit}`;
}
