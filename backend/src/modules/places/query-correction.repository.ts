import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildExactNameQuery } from '../../infrastructure/search/text-query';
import {
  buildPlaceCondition,
  hasNonTextCriterion,
  type PlaceCriteria,
} from './place-conditions.repository';
import {
  buildRelevanceQueries,
  MAX_INEXACT_BONUS,
  PROMINENT_PLACE_MIN_POPULARITY,
} from './place-relevance';
import {
  buildMatchCondition,
  buildRelevanceScore,
  IS_PROMINENT,
  listPlacesByRelevance,
} from './place-relevance.repository';
import { IS_POPULAR, type PlaceRange, type SortedPlaceRow } from './places.repository';

/** True if one of `names`, which must not be empty, is the whole name of a popular place. */
export async function hasPopularName(
  database: Database,
  names: readonly string[][],
): Promise<boolean> {
  const condition = buildMatchCondition(names.map(buildExactNameQuery).join(' | '), IS_POPULAR);
  const selection = sql<{ count: number }>`SELECT count(*) FROM places WHERE ${condition}`;
  return (await prepareStatement(selection).execute(database)).rows[0]!.count > 0;
}

export interface Correction {
  words: string[];
  /** The first matches of `words`, by relevance. */
  rows: SortedPlaceRow[];
}

async function findBestCandidate(
  database: Database,
  criteria: PlaceCriteria,
  candidates: readonly string[][],
): Promise<string[] | undefined> {
  if (candidates.length <= 1) return candidates[0];
  const records = candidates.map((words, index) => ({ index, ...buildRelevanceQueries(words) }));
  const score = buildRelevanceScore((name) => sql.raw(`candidate."${name}"`));
  const selectBest = (
    condition: Expression<SqlBool>,
    minScore: number,
  ): RawBuilder<unknown> => sql`(
    SELECT index FROM candidate, LATERAL (
      SELECT max(${score}) AS score FROM places
      WHERE ${buildPlaceCondition(criteria)} AND (${condition})
    ) AS best_match
    WHERE score >= ${minScore}::float8 ORDER BY score DESC, index LIMIT 1
  )`;
  const isMatch = sql<SqlBool>`search_vector @@ candidate.match`;
  const isProminentOrExact = sql<SqlBool>`${IS_PROMINENT} AND ${isMatch} OR search_vector @@ candidate."exactName"`;
  // No other match can reach the first branch's score, so the second runs only if it is empty.
  const selection = sql<{ index: number }>`
    WITH candidate AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(records)}) AS candidate (
        index integer, match tsquery, "exactName" tsquery, phrase tsquery, subject tsquery,
        "wholeWords" tsquery
      )
    )
    ${selectBest(isProminentOrExact, PROMINENT_PLACE_MIN_POPULARITY + MAX_INEXACT_BONUS)}
    UNION ALL ${selectBest(isMatch, -Infinity)} LIMIT 1`;
  const statement = hasNonTextCriterion(criteria) ? selection : prepareStatement(selection);
  const [row] = (await statement.execute(database)).rows;
  return row && candidates[row.index];
}

/** Finds the candidate whose best match under `criteria` is the most relevant, if any matches. */
export async function findBestCorrection(
  database: Database,
  criteria: PlaceCriteria,
  { candidates, ...range }: PlaceRange & { candidates: readonly string[][] },
): Promise<Correction | undefined> {
  const words = await findBestCandidate(database, criteria, candidates);
  if (!words) return undefined;
  const rows = await listPlacesByRelevance(database, { ...criteria, words }, range);
  return rows.length > 0 ? { words, rows } : undefined;
}
