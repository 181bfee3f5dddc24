import { greatest, groups } from 'd3-array';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { buildGenericTextCondition } from '../../infrastructure/search/ranked-matches.repository';
import { buildExactNameQuery } from '../../infrastructure/search/text-query';
import {
  ALL_PLACES,
  buildPlaceCondition,
  hasNonTextCriterion,
  type PlaceCriteria,
} from './place-conditions.sql';
import { buildRelevanceQueries } from './place-relevance';
import { type MatchRow, resolveMatchRows, selectUnlessBroad } from './place-relevance.repository';
import { executeSelection } from './place-search.repository';
import { IS_POPULAR, type PlaceRange } from './places.repository';
import type { SortedPlaceRow } from './places.sql';

/** True if one of `names`, which must not be empty, is the whole name of a popular place. */
export async function hasPopularName(
  database: Database,
  names: readonly string[][],
): Promise<boolean> {
  const hasName = buildGenericTextCondition(sql.val(names.map(buildExactNameQuery).join(' | ')));
  const selection = sql<{ count: number }>`
    SELECT count(*) FILTER (WHERE ${IS_POPULAR}) FROM places
    WHERE ${buildPlaceCondition(ALL_PLACES)} AND ${hasName}`;
  return (await prepareStatement(selection).execute(database)).rows[0]!.count > 0;
}

export interface Correction {
  words: string[];
  /** The first matches of `words`, by relevance. */
  rows: SortedPlaceRow[];
}

/** Finds the first candidate whose best match under `criteria` is the most relevant, if any matches. */
export async function findBestCorrection(
  database: Database,
  criteria: PlaceCriteria,
  { candidates, ...range }: PlaceRange & { candidates: readonly string[][] },
): Promise<Correction | undefined> {
  if (candidates.length === 0) return undefined;
  const records = candidates.map((words, index) => ({ index, ...buildRelevanceQueries(words) }));
  const selection = sql<MatchRow & { index: number }>`
    SELECT index, matches.*
    FROM json_to_recordset(${JSON.stringify(records)}) AS candidate (
      index integer, match tsquery, "exactName" tsquery, phrase tsquery, subject tsquery,
      "wholeWords" tsquery, named tsquery
    ), LATERAL (${selectUnlessBroad(criteria, (name) => sql.raw(`candidate."${name}"`), range)}) AS matches
    WHERE is_broad OR id IS NOT NULL`;
  const isPrepared = !hasNonTextCriterion(criteria);
  const matchRows = await executeSelection(database, selection, { ...range, isPrepared });

  const corrections: Correction[] = [];
  for (const [index, candidateRows] of groups(matchRows, (row) => row.index)) {
    const words = candidates[index]!;
    const rows = await resolveMatchRows(database, { ...criteria, words }, candidateRows, range);
    corrections.push({ words, rows });
  }
  return greatest(corrections, ({ rows }) => rows[0]?.sortKey);
}
