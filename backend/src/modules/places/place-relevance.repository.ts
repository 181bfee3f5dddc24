import { RELEVANCE_BONUSES, type RelevanceBonusName } from '@vadrouille/domain/places/ranking';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { readSnapshot } from '../../infrastructure/database/transaction';
import {
  buildGenericTextCondition,
  selectRankedMatches,
  selectTopRows,
  type TopRowOptions,
} from '../../infrastructure/search/ranked-matches.repository';
import {
  ALL_PLACES,
  buildPlaceCondition,
  hasNonTextCriterion,
  type PlaceCriteria,
  type TextCriteria,
} from './place-conditions.sql';
import {
  BAND_MIN_POPULARITIES,
  buildRelevanceQueries,
  narrowMatchQuery,
  PROMINENT_PLACE_MIN_POPULARITY,
  type RelevanceQueries,
} from './place-relevance';
import { executeSelection } from './place-search.repository';
import type { PlaceRange } from './places.repository';
import { type SortedPlaceRow, SUMMARY_COLUMNS } from './places.sql';

export const IS_PROMINENT = sql<SqlBool>`popularity >= ${sql.lit(PROMINENT_PLACE_MIN_POPULARITY)}`;

/** One place in 64. Must equal the predicate of `places_sample_search_index`. */
export const IS_SAMPLED = sql<SqlBool>`uuid_hash(id) & 63 = 0`;

/** A text with more matches in the sample is broad: it has too many matches to score them all. */
const MAX_SAMPLED_MATCH_COUNT = 4;

/** Returns a parameter or a column that contains one of the `RelevanceQueries`. */
type GetQuery = (name: 'match' | 'named' | RelevanceBonusName) => Expression<string>;

/** With no match, or for a broad text, the only row has a null `id`. */
export type MatchRow = SortedPlaceRow & { isBroad: boolean };

export function buildRelevanceScore(getQuery: GetQuery): RawBuilder<number> {
  const bonuses = Object.entries(RELEVANCE_BONUSES).map(
    ([name, points]) =>
      sql`(search_vector @@ ${getQuery(name as RelevanceBonusName)}::tsquery)::integer * ${sql.lit(points)}`,
  );
  return sql`popularity + ${sql.join(bonuses, sql` + `)}`;
}

export function buildMatchCondition(
  query: Expression<string>,
  condition: Expression<SqlBool>,
  filter = buildPlaceCondition(ALL_PLACES),
): RawBuilder<SqlBool> {
  return sql`${filter} AND ${buildGenericTextCondition(query)} AND ${condition}`;
}

function createRankingOptions(getQuery: GetQuery, range: PlaceRange): TopRowOptions {
  return {
    table: 'places',
    columns: SUMMARY_COLUMNS,
    score: buildRelevanceScore(getQuery),
    ...range,
  };
}

/** Scores every match of a text, unless it is broad. `criteria` must have no `words`. */
export function selectUnlessBroad(
  criteria: PlaceCriteria,
  getQuery: GetQuery,
  range: PlaceRange,
): RawBuilder<MatchRow> {
  const filter = buildPlaceCondition(criteria, getQuery('named'));
  const condition = buildMatchCondition(getQuery('match'), sql`NOT is_broad`, filter);
  return sql`
    SELECT * FROM (
      SELECT count(*) > 0 AS is_broad FROM (
        SELECT FROM places WHERE ${buildMatchCondition(getQuery('match'), IS_SAMPLED)}
        OFFSET ${sql.lit(MAX_SAMPLED_MATCH_COUNT)} LIMIT 1
      ) AS excess_matches
    ) AS sample
    LEFT JOIN LATERAL ${selectTopRows(createRankingOptions(getQuery, range), condition)} AS matches ON TRUE`;
}

/** Returns undefined for a broad text. */
export function extractMatches(rows: MatchRow[]): SortedPlaceRow[] | undefined {
  return rows[0]?.isBroad ? undefined : rows.filter(({ id }) => id !== null);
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
  let rows: SortedPlaceRow[] = [];
  for (let index = 0; ; index += 1) {
    const endPopularity = BAND_MIN_POPULARITIES[index - 1];
    const minScore = rows[range.rowCount - 1]?.sortKey ?? -Infinity;
    const query = narrowMatchQuery(queries, minScore - (endPopularity ?? Infinity) + 1);
    // An exact name is rare, so one statement reads it in all the remaining bands.
    const minPopularity = query === queries.exactName ? undefined : BAND_MIN_POPULARITIES[index];
    const isInBand = sql<SqlBool>`
      ${minPopularity ? sql`popularity >= ${sql.lit(minPopularity)}` : sql`TRUE`}
      AND ${endPopularity ? sql`popularity < ${sql.lit(endPopularity)}` : sql`TRUE`}`;
    const selection = selectTopRows<SortedPlaceRow>(
      createRankingOptions((name) => sql.val(queries[name]), range),
      buildMatchCondition(
        sql.val(query),
        isInBand,
        buildPlaceCondition(criteria, sql.val(queries.named)),
      ),
      sql`sort_key >= ${minScore}::float8`,
    );
    const bandRows = await executeSelection(database, selection, { ...range, isPrepared: true });
    rows = [...rows, ...bandRows]
      .sort((left, right) => right.sortKey - left.sortKey || (left.id < right.id ? 1 : -1))
      .slice(0, range.rowCount);
    if (!minPopularity) return rows;
  }
}

export async function listPlacesByRelevance(
  database: Database,
  { words, ...criteria }: TextCriteria,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const queries = buildRelevanceQueries(words);
  const getQuery: GetQuery = (name) => sql.val(queries[name]);
  if (hasNonTextCriterion(criteria)) {
    const selection = selectRankedMatches<SortedPlaceRow>({
      ...createRankingOptions(getQuery, range),
      filter: buildPlaceCondition(criteria, getQuery('named')),
      hasGenericPlan: false,
      isProminent: IS_PROMINENT,
      matchQuery: getQuery('match'),
      exactNameQuery: getQuery('exactName'),
      prominentScore: sql.val(queries.prominentScore),
    });
    return executeSelection(database, selection, { ...range, isPrepared: false });
  }
  const selection = selectUnlessBroad(criteria, getQuery, range);
  return (
    extractMatches(await executeSelection(database, selection, { ...range, isPrepared: true })) ??
    // In one snapshot, a place whose popularity changes is in exactly one band.
    readSnapshot(database, (transaction) =>
      listMatchesByBand(transaction, criteria, queries, range),
    )
  );
}
