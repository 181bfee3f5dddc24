import { RELEVANCE_BONUSES, type RelevanceBonusName } from '@vadrouille/domain/places/ranking';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import {
  buildGenericTextCondition,
  selectRankedMatches,
  selectTopRows,
  type TopRowOptions,
} from '../../infrastructure/search/ranked-matches.repository';
import {
  buildPlaceCondition,
  hasNonTextCriterion,
  type TextCriteria,
} from './place-conditions.repository';
import {
  BAND_MIN_POPULARITIES,
  buildRelevanceQueries,
  narrowMatchQuery,
  PROMINENT_PLACE_MIN_POPULARITY,
  type RelevanceQueries,
} from './place-relevance';
import { executeSelection } from './place-search.repository';
import { type PlaceRange, type SortedPlaceRow, SUMMARY_COLUMNS } from './places.repository';

export const IS_PROMINENT = sql<SqlBool>`popularity >= ${sql.lit(PROMINENT_PLACE_MIN_POPULARITY)}`;

/** One place in 64. Must equal the predicate of `places_sample_search_index`. */
export const IS_SAMPLED = sql<SqlBool>`uuid_hash(id) & 63 = 0`;

/** A text with more matches in the sample is broad: it has too many matches to score them all. */
const MAX_SAMPLED_MATCH_COUNT = 4;

export function buildRelevanceScore(
  getQuery: (name: RelevanceBonusName) => Expression<string>,
): RawBuilder<number> {
  const bonuses = Object.entries(RELEVANCE_BONUSES).map(
    ([name, points]) =>
      sql`(search_vector @@ ${getQuery(name as RelevanceBonusName)}::tsquery)::integer * ${sql.lit(points)}`,
  );
  return sql`popularity + ${sql.join(bonuses, sql` + `)}`;
}

export function buildMatchCondition(
  query: string,
  condition: Expression<SqlBool> = sql`TRUE`,
): RawBuilder<SqlBool> {
  return sql`${buildPlaceCondition({})} AND ${buildGenericTextCondition(sql.val(query))} AND ${condition}`;
}

function createRankingOptions(queries: RelevanceQueries, range: PlaceRange): TopRowOptions {
  const score = buildRelevanceScore((name) => sql.val(queries[name]));
  return { table: 'places', columns: SUMMARY_COLUMNS, score, ...range };
}

/** Scores every match. Returns undefined for a broad text, without reading its matches. */
async function listMatchesUnlessBroad(
  database: Database,
  queries: RelevanceQueries,
  range: PlaceRange,
): Promise<SortedPlaceRow[] | undefined> {
  const condition = buildMatchCondition(queries.match, sql`NOT is_broad`);
  const selection = sql<SortedPlaceRow & { isBroad: boolean }>`
    SELECT * FROM (
      SELECT count(*) > 0 AS is_broad FROM (
        SELECT FROM places WHERE ${buildMatchCondition(queries.match, IS_SAMPLED)}
        OFFSET ${sql.lit(MAX_SAMPLED_MATCH_COUNT)} LIMIT 1
      ) AS excess_matches
    ) AS sample
    LEFT JOIN LATERAL ${selectTopRows(createRankingOptions(queries, range), condition)} AS matches ON TRUE`;
  const rows = await executeSelection(database, selection, { ...range, isPrepared: true });
  return rows[0]?.isBroad ? undefined : rows.filter(({ id }) => id !== null);
}

/**
 * Reads the popularity bands from the highest. Once the page is full, a place of a lower band needs
 * some bonuses to enter it, which narrows the query, and then ends the search.
 */
async function listMatchesByBand(
  database: Database,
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
      createRankingOptions(queries, range),
      buildMatchCondition(query, isInBand),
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
  if (hasNonTextCriterion(criteria)) {
    const selection = selectRankedMatches<SortedPlaceRow>({
      ...createRankingOptions(queries, range),
      filter: buildPlaceCondition(criteria),
      hasGenericPlan: false,
      isProminent: IS_PROMINENT,
      matchQuery: sql.val(queries.match),
      exactNameQuery: sql.val(queries.exactName),
      prominentScore: sql.val(queries.prominentScore),
    });
    return executeSelection(database, selection, { ...range, isPrepared: false });
  }
  return (
    (await listMatchesUnlessBroad(database, queries, range)) ??
    // In one snapshot, a place whose popularity changes is in exactly one band.
    database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => listMatchesByBand(transaction, queries, range))
  );
}
