import { PAGE_LIMIT_DEFAULT } from '@vadrouille/domain/http/pagination';
import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import { listDayOptions, resolveDayOption } from '@vadrouille/domain/weather/day-options';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { selectTopRows } from '../../infrastructure/search/ranked-matches.repository';
import { IS_VISITABLE } from './listing-conditions.sql';
import { listAlertConditions } from './place-alerts.sql';
import {
  buildCategoryCondition,
  buildPlaceCondition,
  buildUnindexedDistanceM,
  buildVicinityCondition,
  hasOnlyCategories,
  listWeatherConditions,
  type PlaceCriteria,
  type Vicinity,
} from './place-conditions.sql';
import { executeSelection, hasCorrelatedCriteria, hasStablePlan } from './place-search.repository';
import {
  buildComfortGapC,
  buildFavorableCodeCondition,
  buildScoreCondition,
  buildStoredScore,
  buildWeatherSemiJoin,
  WEATHER_AS_PLACES,
  WEATHER_SCORES,
} from './place-weather.sql';
import type { PlaceRange } from './places.repository';
import { selectRankedPlaces, type SortedPlaceRow, SUMMARY_COLUMNS } from './places.sql';
import { buildMarketDayCondition } from './planning-conditions.sql';

/** A row's sort key is `score * SCORE_WEIGHT + popularity`. */
const SCORE_WEIGHT = 1_000_000;

/** Up to this radius, ranking every place from an index is faster than a join or a query per score. */
const VICINITY_MAX_RADIUS_KM = 50;

/** True for a list without a text that is filtered or sorted by weather within a small radius. */
export function isVicinityWeatherQuery(
  criteria: PlaceCriteria,
  sort: PlaceSort,
): criteria is PlaceCriteria & Vicinity {
  const { words, radiusKm = Infinity, topScoreDate, favorableDate } = criteria;
  const usesWeather = sort === 'weather' || Boolean(topScoreDate ?? favorableDate);
  return usesWeather && !words && radiusKm <= VICINITY_MAX_RADIUS_KM;
}

export function listVicinityByWeather(
  database: Database,
  criteria: PlaceCriteria & Vicinity,
  sort: PlaceSort,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { category, near, radiusKm, topScoreDate, favorableDate, ...otherCriteria } = criteria;
  const { after, rowCount, today } = range;
  const conditions = [buildVicinityCondition({ category, near, radiusKm })];
  const placeConditions = [
    buildPlaceCondition(otherCriteria),
    ...((topScoreDate ?? favorableDate) ? [IS_VISITABLE] : []),
    ...listAlertConditions(criteria),
  ];
  if (topScoreDate) conditions.push(sql`${buildStoredScore(topScoreDate)} = ${SCORED_DAY_COUNT}`);
  if (favorableDate) {
    conditions.push(buildFavorableCodeCondition(favorableDate));
    placeConditions.push(buildMarketDayCondition(favorableDate));
  }

  const score = sort === 'weather' ? buildStoredScore(today) : sql`0`;
  const [sortKey, operator, direction] =
    sort === 'distance'
      ? [buildUnindexedDistanceM(near), sql`>`, sql`ASC`]
      : [sql`popularity + ${sql.lit(SCORE_WEIGHT)} * (${score})`, sql`<`, sql`DESC`];
  if (after) conditions.push(sql`(${sortKey}, id) ${operator} (${after[0]}::float8, ${after[1]})`);
  const ranking = sql`
    SELECT id, ${sortKey} AS sort_key FROM ${WEATHER_AS_PLACES}
    WHERE ${sql.join(conditions, sql` AND `)} ORDER BY sort_key ${direction}, id ${direction}`;
  const selection = selectRankedPlaces(
    ranking,
    rowCount,
    sql`${sql.join(placeConditions, sql` AND `)}`,
  );
  return executeSelection(database, selection, { ...range, isPrepared: false });
}

function selectInSinglePass(
  criteria: PlaceCriteria,
  range: PlaceRange & { today: string },
): RawBuilder<SortedPlaceRow> {
  const weatherScore = sql`SELECT ${buildStoredScore(range.today)} FROM place_weather WHERE place_id = id`;
  const score = sql<number>`popularity + ${sql.lit(SCORE_WEIGHT)} * coalesce((${weatherScore}), 0)`;
  const options = { table: 'places', columns: SUMMARY_COLUMNS, score, ...range };
  return selectTopRows(options, buildPlaceCondition(criteria));
}

/** A range by popularity, whose sort keys are offset by `baseKey`. */
type PopularityRange = PlaceRange & { baseKey: number };

function buildColumns({ baseKey }: PopularityRange): RawBuilder<unknown> {
  return sql`${SUMMARY_COLUMNS}, popularity + ${sql.lit(baseKey)} AS sort_key`;
}

function buildRangeClauses(
  { after, rowCount, baseKey }: PopularityRange,
  popularity = 'places.popularity',
): RawBuilder<unknown> {
  const order = sql.raw(`ORDER BY ${popularity} DESC, places.id DESC LIMIT ${rowCount}`);
  if (!after || after[0] > baseKey + SCORE_WEIGHT / 2) return order;
  const rowKey = sql.raw(`(${popularity}, places.id)`);
  // The subquery hides the value from the planner, so that every page has the same plan.
  return sql`AND ${rowKey} < ((SELECT ${after[0] - baseKey}::float8::integer), ${after[1]}) ${order}`;
}

function selectFromWeatherTable(
  { category, favorableDate, topScoreDate }: PlaceCriteria,
  weatherCondition: RawBuilder<unknown>,
  range: PopularityRange,
): RawBuilder<SortedPlaceRow> {
  const conditions = [
    buildPlaceCondition({}),
    ...listAlertConditions({ favorableDate, topScoreDate }),
  ];
  // OFFSET 0 makes the narrow table filter and sort, so `places` is read only for the page's rows.
  return sql`(
    SELECT place.* FROM ${WEATHER_AS_PLACES}, LATERAL (
      SELECT ${buildColumns(range)} FROM places
      WHERE id = place_id AND ${sql.join(conditions, sql` AND `)}
        AND ${favorableDate ? buildMarketDayCondition(favorableDate) : sql`TRUE`}
      OFFSET 0
    ) AS place
    WHERE ${weatherCondition} AND ${category?.length ? buildCategoryCondition(category) : sql`TRUE`}
    ${buildRangeClauses(range)}
  )`;
}

/** Selects, by popularity, the places that have one weather score. */
function selectScoreGroup(
  criteria: PlaceCriteria,
  score: number,
  range: PlaceRange & { today: string; isFiltered: boolean },
): RawBuilder<SortedPlaceRow> {
  const hasScore = buildScoreCondition(range.today, score);
  const groupRange = { ...range, baseKey: score * SCORE_WEIGHT };
  const topScoreDate = range.isFiltered ? range.today : undefined;
  if (hasOnlyCategories(criteria))
    return selectFromWeatherTable({ ...criteria, topScoreDate }, hasScore, groupRange);
  const filters = topScoreDate
    ? [IS_VISITABLE, ...listAlertConditions({ topScoreDate })]
    : [sql`TRUE`];
  const popularity = hasCorrelatedCriteria(criteria) ? 'popularity + 0' : 'popularity';
  return sql`(
    SELECT ${buildColumns(groupRange)} FROM places
    WHERE ${buildPlaceCondition(criteria)} AND ${buildWeatherSemiJoin(hasScore)}
      AND ${sql.join(filters, sql` AND `)}
    ${buildRangeClauses(groupRange, popularity)}
  )`;
}

/** The limit is a literal, so preparing one page size only bounds the number of statements. */
function hasDefaultPageSize({ rowCount }: PlaceRange): boolean {
  return rowCount === PAGE_LIMIT_DEFAULT + 1;
}

/** Lists by weather score, then popularity. A lower score is read only if the page is not full. */
export async function listPlacesByWeather(
  database: Database,
  { topScoreDate, ...criteria }: PlaceCriteria,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { after, rowCount } = range;
  // Each score group would read every match again.
  if (!topScoreDate && hasCorrelatedCriteria(criteria)) {
    const selection = selectInSinglePass(criteria, range);
    return executeSelection(database, selection, { ...range, isPrepared: false });
  }
  const groups = (topScoreDate ? [SCORED_DAY_COUNT] : WEATHER_SCORES)
    .filter((score) => !after || score <= Math.round(after[0] / SCORE_WEIGHT))
    .map((score) =>
      selectScoreGroup(criteria, score, { ...range, isFiltered: Boolean(topScoreDate) }),
    );
  if (groups.length === 0) return [];
  const selection = sql<SortedPlaceRow>`${sql.join(groups, sql` UNION ALL `)}`;
  const isPrepared = hasStablePlan(criteria) && hasDefaultPageSize(range);
  return executeSelection(
    database,
    sql<SortedPlaceRow>`SELECT * FROM (${selection}) AS score_groups LIMIT ${sql.lit(rowCount)}`,
    { ...range, isPrepared },
  );
}

/** Lists the places whose high in `month` is nearest the ideal range first, then by popularity. */
export function listPlacesByMildness(
  database: Database,
  criteria: PlaceCriteria,
  month: number,
  range: PlaceRange,
): Promise<SortedPlaceRow[]> {
  const { after, rowCount } = range;
  const sortKey = sql`popularity - ${sql.lit(SCORE_WEIGHT)} * ${buildComfortGapC(month)}`;
  const ranking = sql`
    SELECT id, ${sortKey} AS sort_key FROM places JOIN place_weather ON place_id = id
    WHERE ${buildPlaceCondition(criteria)} AND ${IS_VISITABLE}
      AND ${after ? sql`(${sortKey}, id) < (${after[0]}::float8, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC LIMIT ${rowCount}`;
  const selection = selectRankedPlaces(ranking, rowCount);
  return executeSelection(database, selection, { ...range, isPrepared: false });
}

/** True when the only criterion besides categories is either `favorableDate` or `bestMonth`. */
export function hasOnlyDayOrMonth({
  favorableDate,
  bestMonth,
  ...criteria
}: PlaceCriteria): boolean {
  return Boolean(favorableDate) !== Boolean(bestMonth) && hasOnlyCategories(criteria);
}

/** Lists by popularity. `criteria` must satisfy `hasOnlyDayOrMonth`. */
export function listPlacesByDayOrMonth(
  database: Database,
  criteria: PlaceCriteria,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { favorableDate } = criteria;
  const selection = selectFromWeatherTable(
    criteria,
    sql.join(listWeatherConditions(criteria), sql` AND `),
    { ...range, baseKey: 0 },
  );
  // Dates are literals too, so only those that the app offers are prepared.
  const hasBoundedText =
    !favorableDate ||
    listDayOptions(range.today).some(
      (option) => resolveDayOption(option, range.today).join() === favorableDate.join(),
    );
  return executeSelection(database, selection, {
    ...range,
    isPrepared: hasBoundedText && !criteria.category?.length && hasDefaultPageSize(range),
  });
}
