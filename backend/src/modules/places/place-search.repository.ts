import { type Coordinates, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { RELEVANCE_BONUSES, type RelevanceBonusName } from '@vadrouille/domain/places/ranking';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { selectRankedMatches } from '../../infrastructure/search/ranked-matches.repository';
import { selectWithWeather } from '../weather/weather-search.repository';
import {
  buildDistanceM,
  buildPlaceCondition,
  buildUnindexedDistanceM,
  hasNonTextCriterion,
  type PlaceCriteria,
  type TextCriteria,
} from './place-conditions.repository';
import { buildRelevanceQueries, type RelevanceQueries } from './place-relevance';
import {
  IS_POPULAR,
  type PlaceRange,
  type SortedPlaceRow,
  SUMMARY_COLUMNS,
} from './places.repository';

/** A shorter prefix matches places of every category and area. */
const CORRELATED_TEXT_MIN_LENGTH = 3;

type PlaceSelection = RawBuilder<SortedPlaceRow>;

type GetRelevanceOperand = <Name extends keyof RelevanceQueries>(
  name: Name,
) => Expression<RelevanceQueries[Name]>;

export async function executeSelection<Row extends SortedPlaceRow>(
  database: Database,
  selection: RawBuilder<Row>,
  { isPrepared, today, outlookDates }: PlaceRange & { isPrepared: boolean },
): Promise<Row[]> {
  const query = today ? selectWithWeather(selection, today, outlookDates) : selection;
  return (await (isPrepared ? prepareStatement(query) : query).execute(database)).rows;
}

/** A criterion other than `category` and `lesserKnown` may select ten places or all, by its value. */
export function hasStablePlan(criteria: PlaceCriteria): boolean {
  return !criteria.words && !hasNonTextCriterion({ ...criteria, category: [], lesserKnown: false });
}

/** With a visible parameter as its limit, a prepared statement would be planned at each run. */
function buildRowLimit(criteria: PlaceCriteria, rowCount: number): RawBuilder<number> {
  return hasStablePlan(criteria) ? sql`(SELECT ${rowCount}::integer)` : sql.val(rowCount);
}

/**
 * The planner assumes that a text and a filter are independent. For "château" among beaches, it
 * would read a whole index in sort order to fill the page, so such a list is filtered, then sorted.
 */
export function hasCorrelatedCriteria(criteria: PlaceCriteria): boolean {
  const letterCount = criteria.words?.join('').length ?? 0;
  return letterCount >= CORRELATED_TEXT_MIN_LENGTH && hasNonTextCriterion(criteria);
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
    hasGenericPlan: !hasNonTextCriterion(criteria),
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
  { words, ...criteria }: TextCriteria,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const queries = buildRelevanceQueries(words);
  const selection = selectByRelevance(criteria, (name) => sql.val(queries[name]), range);
  return executeSelection(database, selection, {
    ...range,
    isPrepared: !hasNonTextCriterion(criteria),
  });
}

export function listPlacesByPopularity(
  database: Database,
  criteria: PlaceCriteria,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const { after, rowCount } = range;
  const sortKey = hasCorrelatedCriteria(criteria) ? sql`popularity + 0` : sql`popularity`;
  const selection: PlaceSelection = sql`
    SELECT ${SUMMARY_COLUMNS}, ${sortKey} AS sort_key FROM places
    WHERE ${buildPlaceCondition(criteria)}
      AND ${after ? sql`(popularity, id) < (${after[0]}::float8::integer, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC LIMIT ${buildRowLimit(criteria, rowCount)}`;
  return executeSelection(database, selection, { ...range, isPrepared: hasStablePlan(criteria) });
}

export function listPlacesByDistance(
  database: Database,
  criteria: PlaceCriteria & { near: Coordinates },
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const { after, rowCount } = range;
  const { near, bbox, region } = criteria;
  // To reach a remote area, a nearest-neighbour scan would read every place that is nearer.
  const mayBeRemote = region !== undefined || (bbox !== undefined && !isInBoundingBox(near, bbox));
  const distanceM =
    mayBeRemote || hasCorrelatedCriteria(criteria)
      ? buildUnindexedDistanceM(near)
      : buildDistanceM(near);
  // A nearest-neighbour scan cannot break ties, so it returns them all for the outer sort.
  const selection: PlaceSelection = sql`
    SELECT * FROM (
      SELECT ${SUMMARY_COLUMNS}, ${distanceM} AS sort_key FROM places
      WHERE ${buildPlaceCondition(criteria)}
        AND ${after ? sql`(${distanceM}, id) > (${after[0]}, ${after[1]})` : sql`TRUE`}
      ORDER BY sort_key FETCH FIRST ${buildRowLimit(criteria, rowCount)} ROWS WITH TIES
    ) AS nearest
    ORDER BY sort_key, id LIMIT ${rowCount}`;
  return executeSelection(database, selection, { ...range, isPrepared: hasStablePlan(criteria) });
}

export interface Correction {
  words: string[];
  /** The first matches of `words`, by relevance. */
  rows: SortedPlaceRow[];
}

/** Finds the candidate whose best match under `criteria` is the most relevant, if any matches. */
export async function findBestCorrection(
  database: Database,
  criteria: PlaceCriteria,
  { candidates, ...range }: PlaceRange & { candidates: readonly string[][] },
): Promise<Correction | undefined> {
  if (candidates.length === 0) return undefined;
  const records = candidates.map((words, index) => ({ index, ...buildRelevanceQueries(words) }));
  const matches = selectByRelevance(criteria, (name) => sql.raw(`candidate."${name}"`), {
    rowCount: range.rowCount,
  });
  const selection = sql<SortedPlaceRow & { index: number }>`
    SELECT * FROM (
      SELECT candidate.index, matches.*
      FROM json_to_recordset(${JSON.stringify(records)}) AS candidate (
        index integer, match tsquery, "exactName" tsquery, phrase tsquery, subject tsquery,
        "wholeWords" tsquery, "prominentScore" integer
      ), LATERAL (${matches}) AS matches
      ORDER BY max(sort_key) OVER (PARTITION BY index) DESC, index FETCH FIRST ROW WITH TIES
    ) AS best_matches
    ORDER BY sort_key DESC, id DESC`;
  const rows = await executeSelection(database, selection, {
    ...range,
    isPrepared: !hasNonTextCriterion(criteria),
  });
  const words = rows[0] && candidates[rows[0].index];
  return words && { words, rows };
}
