import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildExactNameQuery } from '../../infrastructure/search/text-query';
import {
  buildPlaceCondition,
  hasNonTextCriterion,
  type PlaceCriteria,
} from './place-conditions.sql';
import {
  buildRelevanceQueries,
  MAX_INEXACT_BONUS,
  PROMINENT_PLACE_MIN_POPULARITY,
} from './place-relevance';
import {
  buildMatchCondition,
  buildRelevanceScore,
  extractMatches,
  IS_PROMINENT,
  listPlacesByRelevance,
  type MatchRow,
  selectUnlessBroad,
} from './place-relevance.repository';
import { executeSelection } from './place-search.repository';
import { IS_POPULAR, type PlaceRange } from './places.repository';
import type { SortedPlaceRow } from './places.sql';

/** True if one of `names`, which must not be empty, is the whole name of a popular place. */
export async function hasPopularName(
  database: Database,
  names: readonly string[][],
): Promise<boolean> {
  const query = names.map(buildExactNameQuery).join(' | ');
  const condition = buildMatchCondition(sql.val(query), IS_POPULAR);
  const selection = sql<{ count: number }>`SELECT count(*) FROM places WHERE ${condition}`;
  return (await prepareStatement(selection).execute(database)).rows[0]!.count > 0;
}

export interface Correction {
  words: string[];
  /** The first matches of `words`, by relevance. */
  rows: SortedPlaceRow[];
}

function getCandidateQuery(name: string): RawBuilder<string> {
  return sql.raw(`candidate."${name}"`);
}

/** Selects the `index` of the row of `candidate` that has the most relevant match. */
function selectBestIndex(criteria: PlaceCriteria): RawBuilder<unknown> {
  const selectBranch = (
    condition: Expression<SqlBool>,
    minScore: number,
  ): RawBuilder<unknown> => sql`(
    SELECT index FROM candidate, LATERAL (
      SELECT max(${buildRelevanceScore(getCandidateQuery)}) AS score FROM places
      WHERE ${buildPlaceCondition(criteria, getCandidateQuery('named'))} AND (${condition})
    ) AS best_match
    WHERE score >= ${minScore}::float8 ORDER BY score DESC, index LIMIT 1
  )`;
  const isMatch = sql<SqlBool>`search_vector @@ candidate.match`;
  // No other match can reach the first branch's score, so the second runs only if it is empty.
  const prominentBranch = selectBranch(
    sql`${IS_PROMINENT} AND ${isMatch} OR search_vector @@ candidate."exactName"`,
    PROMINENT_PLACE_MIN_POPULARITY + MAX_INEXACT_BONUS,
  );
  return sql`${prominentBranch} UNION ALL ${selectBranch(isMatch, -Infinity)} LIMIT 1`;
}

/** Finds the candidate whose best match under `criteria` is the most relevant, if any matches. */
export async function findBestCorrection(
  database: Database,
  criteria: PlaceCriteria,
  { candidates, ...range }: PlaceRange & { candidates: readonly string[][] },
): Promise<Correction | undefined> {
  if (candidates.length === 0) return undefined;
  const records = candidates.map((words, index) => ({ index, ...buildRelevanceQueries(words) }));
  const selection = sql<MatchRow & { index: number }>`
    WITH candidate AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(records)}) AS candidate (
        index integer, match tsquery, "exactName" tsquery, phrase tsquery, subject tsquery,
        "wholeWords" tsquery, named tsquery
      )
    )
    SELECT index, best_matches.*
    FROM candidate, LATERAL (${selectUnlessBroad(criteria, getCandidateQuery, range)}) AS best_matches
    WHERE index = (${selectBestIndex(criteria)})`;
  const isPrepared = !hasNonTextCriterion(criteria);
  const matchRows = await executeSelection(database, selection, { ...range, isPrepared });
  const words = matchRows[0] && candidates[matchRows[0].index];
  if (!words) return undefined;
  const rows =
    extractMatches(matchRows) ??
    (await listPlacesByRelevance(database, { ...criteria, words }, range));
  return { words, rows };
}
