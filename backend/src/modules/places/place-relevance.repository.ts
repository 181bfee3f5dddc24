import { RELEVANCE_BONUSES, type RelevanceBonusName } from '@vadrouille/domain/places/ranking';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { readSnapshot } from '../../infrastructure/database/transaction';
import {
  buildGenericTextCondition,
  selectTopRows,
} from '../../infrastructure/search/ranked-matches.repository';
import {
  buildPlaceCondition,
  hasNonTextCriterion,
  type PlaceCriteria,
  type TextCriteria,
} from './place-conditions.sql';
import {
  buildRelevanceQueries,
  narrowMatchQuery,
  POPULARITY_BAND_BOUNDS,
  type RelevanceQueries,
} from './place-relevance';
import { executeSelection } from './place-search.repository';
import type { PlaceRange } from './places.repository';
import { type SortedPlaceRow, SUMMARY_COLUMNS } from './places.sql';

/** One place in 64. Must equal the predicate of `places_sample_search_index`. */
export const IS_SAMPLED = sql<SqlBool>`uuid_hash(id) & 63 = 0`;

/** With more matches in the sample, a search is broad: it has too many matches to score them all. */
const MAX_SAMPLED_MATCH_COUNT = 4;

/** Must equal the second column of `places_search_index`. */
const POPULARITY_BAND = sql`ARRAY[width_bucket(popularity, ${sql.lit(`{${POPULARITY_BAND_BOUNDS.join()}}`)}::integer[])]`;

/** Returns a parameter or a column that contains one of the `RelevanceQueries`. */
type GetQuery = (name: keyof RelevanceQueries) => Expression<string>;

/** With no match, or for a broad search, the only row has a null `id`. */
export type MatchRow = SortedPlaceRow & { isBroad: boolean };

/** Without a filter the statement is prepared. With one, the planner must see the text's frequency. */
function buildMatchCondition(criteria: PlaceCriteria, getQuery: GetQuery): RawBuilder<SqlBool> {
  const isMatch = hasNonTextCriterion(criteria)
    ? sql`search_vector @@ ${getQuery('match')}::tsquery`
    : buildGenericTextCondition(getQuery('match'));
  return sql`${buildPlaceCondition(criteria, getQuery('named'))} AND ${isMatch}`;
}

function selectTopMatches(
  getQuery: GetQuery,
  condition: Expression<SqlBool>,
  range: PlaceRange,
): RawBuilder<SortedPlaceRow> {
  const bonuses = Object.entries(RELEVANCE_BONUSES).map(
    ([name, points]) =>
      sql`(search_vector @@ ${getQuery(name as RelevanceBonusName)}::tsquery)::integer * ${sql.lit(points)}`,
  );
  const score = sql<number>`popularity + ${sql.join(bonuses, sql` + `)}`;
  return selectTopRows({ table: 'places', columns: SUMMARY_COLUMNS, score, ...range }, condition);
}

/** Scores every match, unless the search is broad. `criteria` must have no `words`. */
export function selectUnlessBroad(
  criteria: PlaceCriteria,
  getQuery: GetQuery,
  range: PlaceRange,
): RawBuilder<MatchRow> {
  const isMatch = buildMatchCondition(criteria, getQuery);
  return sql`
    SELECT * FROM (
      SELECT count(*) > 0 AS is_broad FROM (
        SELECT FROM places WHERE ${isMatch} AND ${IS_SAMPLED}
        OFFSET ${sql.lit(MAX_SAMPLED_MATCH_COUNT)} LIMIT 1
      ) AS excess_matches
    ) AS sample
    LEFT JOIN LATERAL ${selectTopMatches(getQuery, sql`${isMatch} AND NOT is_broad`, range)} AS matches ON TRUE`;
}

function buildPopularityCondition(
  minPopularity?: number,
  endPopularity?: number,
): RawBuilder<SqlBool> {
  return sql`${minPopularity ? sql`popularity >= ${minPopularity}` : sql`TRUE`}
    AND ${endPopularity ? sql`popularity < ${endPopularity}` : sql`TRUE`}`;
}

/**
 * Reads the popularity bands from the highest. Once the page is full, a place of a lower band needs
 * some bonuses to enter it, which narrows the query, and then ends the search.
 */
async function listMatchesByBand(
  database: Database,
  criteria: PlaceCriteria,
  queries: RelevanceQueries,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const isPrepared = !hasNonTextCriterion(criteria);
  let rows: SortedPlaceRow[] = [];
  for (let band = POPULARITY_BAND_BOUNDS.length; band >= 0; band -= 1) {
    const endPopularity = POPULARITY_BAND_BOUNDS[band] ?? Infinity;
    const minScore = rows[range.rowCount - 1]?.sortKey ?? -Infinity;
    const match = narrowMatchQuery(queries, minScore - endPopularity + 1);
    const getQuery: GetQuery = (name) => sql.val(name === 'match' ? match : queries[name]);
    // An exact name is rare, so one statement reads it in all the remaining bands.
    const isLastStatement = match === queries.exactName;
    const minPopularity = isLastStatement ? undefined : POPULARITY_BAND_BOUNDS[band - 1];
    // The indexes of the filters contain the popularity, and the text index contains the band.
    const isInBand =
      isPrepared && !isLastStatement
        ? sql`${POPULARITY_BAND} @> ARRAY[${sql.lit(band)}]`
        : buildPopularityCondition(minPopularity, POPULARITY_BAND_BOUNDS[band]);
    const condition = sql<SqlBool>`${buildMatchCondition(criteria, getQuery)} AND ${isInBand}`;
    const selection = selectTopMatches(getQuery, condition, range);
    const bandRows = await executeSelection(database, selection, { ...range, isPrepared });
    rows = [...rows, ...bandRows]
      .sort((left, right) => right.sortKey - left.sortKey || (left.id < right.id ? 1 : -1))
      .slice(0, range.rowCount);
    if (isLastStatement) break;
  }
  return rows;
}

/** Returns the page for `rows`, the result of `selectUnlessBroad` for the same search. */
export async function resolveMatchRows(
  database: Database,
  { words, ...criteria }: TextCriteria,
  rows: MatchRow[],
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  if (!rows[0]?.isBroad) return rows.filter(({ id }) => id !== null);
  // In one snapshot, a place whose popularity changes is in exactly one band.
  return readSnapshot(database, (transaction) =>
    listMatchesByBand(transaction, criteria, buildRelevanceQueries(words), range),
  );
}

export async function listPlacesByRelevance(
  database: Database,
  { words, ...criteria }: TextCriteria,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const queries = buildRelevanceQueries(words);
  const selection = selectUnlessBroad(criteria, (name) => sql.val(queries[name]), range);
  const isPrepared = !hasNonTextCriterion(criteria);
  const rows = await executeSelection(database, selection, { ...range, isPrepared });
  return resolveMatchRows(database, { words, ...criteria }, rows, range);
}
