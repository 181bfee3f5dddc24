import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

export interface TopRowOptions {
  /** A table with the columns `id` and `search_vector`. */
  table: string;
  columns: Expression<unknown>;
  score: Expression<number>;
  /** The score and id of the last row of the previous page. */
  after?: readonly [score: number, id: string | number];
  rowCount: number;
}

interface RankedMatchOptions extends TopRowOptions {
  /** The predicate of the table's small partial GIN index. */
  isProminent: Expression<SqlBool>;
  matchQuery: Expression<string>;
  exactNameQuery: Expression<string>;
  /** A score that a row can reach only if it is prominent or has the exact name. */
  prominentScore: Expression<number>;
}

/** The subquery hides `query` from the planner, so that a prepared statement is planned only once. */
export function buildGenericTextCondition(query: Expression<string>): RawBuilder<SqlBool> {
  return sql`search_vector @@ (SELECT ${query}::tsquery)`;
}

/** Selects in descending order of `score` (returned as `sort_key`), then of id. */
export function selectTopRows<Row>(
  { table, columns, score, after, rowCount }: TopRowOptions,
  condition: Expression<SqlBool>,
  scoreCondition: Expression<SqlBool> = sql`TRUE`,
): RawBuilder<Row> {
  return sql`(
    SELECT * FROM (
      SELECT ${columns}, ${score} AS sort_key FROM ${sql.table(table)} WHERE ${condition}
      OFFSET 0 -- Prevents inlining, which would compute the score at each use.
    ) AS matches
    WHERE ${scoreCondition}
      AND ${after ? sql`(sort_key, id) < (${after[0]}::float8, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC LIMIT (SELECT ${rowCount}::integer)
  )`;
}

/**
 * Selects text matches in the order of `selectTopRows`.
 *
 * A short prefix matches half the table, which is too much to score at every keystroke. The first
 * branch reads only the small index, and PostgreSQL runs the second only if the page is not full.
 * The result is exact, since each row of the first branch outranks each row of the second.
 */
export function selectRankedMatches<Row>(options: RankedMatchOptions): RawBuilder<Row> {
  const { isProminent, prominentScore } = options;
  const isMatch = buildGenericTextCondition(options.matchQuery);
  const hasExactName = buildGenericTextCondition(options.exactNameQuery);
  const prominentRows = selectTopRows(
    options,
    sql`${isProminent} AND ${isMatch} OR ${hasExactName}`,
    sql`sort_key >= ${prominentScore}`,
  );
  const otherRows = selectTopRows(options, isMatch, sql`sort_key < ${prominentScore}`);
  return sql`${prominentRows} UNION ALL ${otherRows} LIMIT (SELECT ${options.rowCount}::integer)`;
}
