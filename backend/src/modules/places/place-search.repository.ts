import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { selectRankedMatches } from '../../infrastructure/search/ranked-matches.repository';
import {
  buildDistanceM,
  buildPlaceCondition,
  hasAreaCriterion,
  type PlaceCriteria,
} from './place-conditions.repository';
import {
  buildRelevanceQueries,
  RELEVANCE_BONUSES,
  type RelevanceBonusName,
  type RelevanceQueries,
} from './place-relevance';
import {
  IS_POPULAR,
  type PlaceRange,
  type SortedPlaceRow,
  SUMMARY_COLUMNS,
} from './places.repository';

type PlaceSelection = RawBuilder<SortedPlaceRow>;

type GetRelevanceOperand = <Name extends keyof RelevanceQueries>(
  name: Name,
) => Expression<RelevanceQueries[Name]>;

/** An area or a text selects ten places or all of them, so its best plan depends on its value. */
async function executeSelection<Row>(
  database: Database,
  criteria: PlaceCriteria,
  selection: RawBuilder<Row>,
): Promise<Row[]> {
  const hasStablePlan = !criteria.words && !hasAreaCriterion(criteria);
  return (await (hasStablePlan ? prepareStatement(selection) : selection).execute(database)).rows;
}

/** The text comes from `getOperand`, so `criteria` must have no `words`. */
function selectByRelevance(
  criteria: PlaceCriteria,
  getOperand: GetRelevanceOperand,
  range: PlaceRange,
): PlaceSelection {
  const bonuses = Object.entries(RELEVANCE_BONUSES).map(
    ([name, points]) =>
      sql`(search_vector @@ ${getOperand(name as RelevanceBonusName)}::tsquery)::integer * ${sql.lit(points)}`,
  );
  return selectRankedMatches({
    table: 'places',
    columns: SUMMARY_COLUMNS,
    filter: buildPlaceCondition(criteria),
    isProminent: IS_POPULAR,
    matchQuery: getOperand('match'),
    exactNameQuery: getOperand('exactName'),
    score: sql`popularity + ${sql.join(bonuses, sql` + `)}`,
    prominentScore: getOperand('prominentScore'),
    ...range,
  });
}

export function listPlacesByRelevance(
  database: Database,
  { words, ...criteria }: PlaceCriteria & { words: readonly string[] },
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const queries = buildRelevanceQueries(words);
  const selection = selectByRelevance(criteria, (name) => sql.val(queries[name]), range);
  return executeSelection(database, criteria, selection);
}

export function listPlacesByPopularity(
  database: Database,
  criteria: PlaceCriteria,
  { after, rowCount }: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const selection: PlaceSelection = sql`
    SELECT ${SUMMARY_COLUMNS}, popularity AS sort_key FROM places
    WHERE ${buildPlaceCondition(criteria)}
      AND ${after ? sql`(popularity, id) < (${after[0]}::float8::integer, ${after[1]})` : sql`TRUE`}
    ORDER BY popularity DESC, id DESC LIMIT ${rowCount}`;
  return executeSelection(database, criteria, selection);
}

export function listPlacesByDistance(
  database: Database,
  criteria: PlaceCriteria & { near: Coordinates },
  { after, rowCount }: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const distanceM = buildDistanceM(criteria.near);
  // A nearest-neighbour scan cannot break ties, so it returns them all for the outer sort.
  const selection: PlaceSelection = sql`
    SELECT * FROM (
      SELECT ${SUMMARY_COLUMNS}, ${distanceM} AS sort_key FROM places
      WHERE ${buildPlaceCondition(criteria)}
        AND ${after ? sql`(${distanceM}, id) > (${after[0]}, ${after[1]})` : sql`TRUE`}
      ORDER BY sort_key FETCH FIRST ${rowCount} ROWS WITH TIES
    ) AS nearest
    ORDER BY sort_key, id LIMIT ${rowCount}`;
  return executeSelection(database, criteria, selection);
}

/** Returns the correction whose best match under `criteria` is the most relevant, if any matches. */
export async function findBestCorrection(
  database: Database,
  criteria: PlaceCriteria,
  corrections: readonly string[][],
): Promise<string[] | undefined> {
  const records = corrections.map((words, index) => ({ index, ...buildRelevanceQueries(words) }));
  const bestMatch = selectByRelevance(criteria, (name) => sql.raw(`correction."${name}"`), {
    rowCount: 1,
  });
  const selection = sql<{ index: number }>`
    SELECT correction.index
    FROM json_to_recordset(${JSON.stringify(records)}) AS correction (
      index integer, match tsquery, "exactName" tsquery, phrase tsquery, subject tsquery,
      "wholeWords" tsquery, "prominentScore" integer
    ), LATERAL (${bestMatch}) AS best_match
    ORDER BY best_match.sort_key DESC, correction.index LIMIT 1`;
  const [row] = await executeSelection(database, criteria, selection);
  return row && corrections[row.index];
}
