import { PAGE_LIMIT_DEFAULT } from '@vadrouille/domain/http/pagination';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { listDayOptions, resolveDayOption } from '@vadrouille/domain/weather/day-options';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import {
  buildScoreCondition,
  buildWeatherScore,
  buildWeatherSemiJoin,
  WEATHER_SCORES,
} from '../weather/weather-search.repository';
import {
  buildPlaceCondition,
  hasNonTextCriterion,
  listWeatherConditions,
  type PlaceCriteria,
} from './place-conditions.repository';
import { executeSelection, hasCorrelatedCriteria, hasStablePlan } from './place-search.repository';
import { type PlaceRange, type SortedPlaceRow, SUMMARY_COLUMNS } from './places.repository';
import { buildMarketDayCondition } from './planning-conditions.repository';

/** A row's sort key is `score * SCORE_WEIGHT + popularity`. */
const SCORE_WEIGHT = 1_000_000;

/** Up to this radius, scoring every match is faster than planning one query per score. */
const SINGLE_PASS_MAX_RADIUS_KM = 50;

function selectInSinglePass(
  criteria: PlaceCriteria,
  { after, rowCount, today }: PlaceRange & { today: string },
): RawBuilder<SortedPlaceRow> {
  return sql`
    SELECT * FROM (
      SELECT ${SUMMARY_COLUMNS},
        popularity + ${sql.lit(SCORE_WEIGHT)} * coalesce(${buildWeatherScore(today)}, 0) AS sort_key
      FROM places WHERE ${buildPlaceCondition(criteria)}
      OFFSET 0 -- Prevents inlining, which would compute the score at each use.
    ) AS scored
    WHERE ${after ? sql`(sort_key, id) < (${after[0]}::float8, ${after[1]})` : sql`TRUE`}
    ORDER BY sort_key DESC, id DESC LIMIT ${rowCount}`;
}

/** A range by popularity, whose sort keys are offset by `baseKey`. */
type PopularityRange = PlaceRange & { baseKey: number };

function buildColumns({ baseKey }: PopularityRange): RawBuilder<unknown> {
  return sql`${SUMMARY_COLUMNS}, popularity + ${sql.lit(baseKey)} AS sort_key`;
}

function buildRangeClauses(
  { after, rowCount, baseKey }: PopularityRange,
  popularity: string,
  id: string,
): RawBuilder<unknown> {
  const order = sql.raw(`ORDER BY ${popularity} DESC, ${id} DESC LIMIT ${rowCount}`);
  if (!after || after[0] > baseKey + SCORE_WEIGHT / 2) return order;
  const rowKey = sql.raw(`(${popularity}, ${id})`);
  // The subquery hides the value from the planner, so that every page has the same plan.
  return sql`AND ${rowKey} < ((SELECT ${after[0] - baseKey}::float8::integer), ${after[1]}) ${order}`;
}

function selectFromWeatherTable(
  weatherCondition: RawBuilder<unknown>,
  range: PopularityRange,
  placeCondition: RawBuilder<unknown> = sql`TRUE`,
): RawBuilder<SortedPlaceRow> {
  // OFFSET 0 makes the narrow table filter and sort, so `places` is read only for the page's rows.
  return sql`(
    SELECT ${buildColumns(range)} FROM place_weather, LATERAL (
      SELECT ${SUMMARY_COLUMNS} FROM places
      WHERE id = place_id AND status = 'published' AND ${placeCondition} OFFSET 0
    ) AS place
    WHERE ${weatherCondition} ${buildRangeClauses(range, 'place_popularity', 'place_id')}
  )`;
}

/** Selects, by popularity, the places that have one weather score. */
function selectScoreGroup(
  criteria: PlaceCriteria,
  score: number,
  range: PlaceRange & { today: string },
): RawBuilder<SortedPlaceRow> {
  const hasScore = buildScoreCondition(range.today, score);
  const groupRange = { ...range, baseKey: score * SCORE_WEIGHT };
  if (!criteria.words && !hasNonTextCriterion(criteria)) {
    return selectFromWeatherTable(hasScore, groupRange);
  }
  const popularity = hasCorrelatedCriteria(criteria) ? 'popularity + 0' : 'popularity';
  return sql`(
    SELECT ${buildColumns(groupRange)} FROM places
    WHERE ${buildPlaceCondition(criteria)} AND ${buildWeatherSemiJoin(hasScore)}
    ${buildRangeClauses(groupRange, popularity, 'id')}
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
  if (!topScoreDate && criteria.radiusKm && criteria.radiusKm <= SINGLE_PASS_MAX_RADIUS_KM) {
    return executeSelection(database, selectInSinglePass(criteria, range), {
      ...range,
      isPrepared: false,
    });
  }
  const groups = (topScoreDate ? [SCORED_DAY_COUNT] : WEATHER_SCORES)
    .filter((score) => !after || score <= Math.round(after[0] / SCORE_WEIGHT))
    .map((score) => selectScoreGroup(criteria, score, range));
  if (groups.length === 0) return [];
  const selection = sql<SortedPlaceRow>`${sql.join(groups, sql` UNION ALL `)}`;
  const isPrepared = hasStablePlan(criteria) && hasDefaultPageSize(range);
  return executeSelection(
    database,
    sql<SortedPlaceRow>`SELECT * FROM (${selection}) AS score_groups LIMIT ${sql.lit(rowCount)}`,
    { ...range, isPrepared },
  );
}

/** True when the only criterion is either `favorableDate` or `bestMonth`. */
export function hasOnlyDayOrMonth({
  favorableDate,
  bestMonth,
  ...criteria
}: PlaceCriteria): boolean {
  return (
    Boolean(favorableDate) !== Boolean(bestMonth) &&
    !criteria.words &&
    !hasNonTextCriterion(criteria)
  );
}

/** Lists by popularity. `criteria` must satisfy `hasOnlyDayOrMonth`. */
export function listPlacesByDayOrMonth(
  database: Database,
  criteria: PlaceCriteria,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { favorableDate } = criteria;
  const selection = selectFromWeatherTable(
    sql.join(listWeatherConditions(criteria), sql` AND `),
    { ...range, baseKey: 0 },
    favorableDate && buildMarketDayCondition(favorableDate),
  );
  // Dates are literals too, so only those that the app offers are prepared.
  const hasBoundedText =
    !favorableDate ||
    listDayOptions(range.today).some(
      (option) => resolveDayOption(option, range.today).join() === favorableDate.join(),
    );
  return executeSelection(database, selection, {
    ...range,
    isPrepared: hasBoundedText && hasDefaultPageSize(range),
  });
}
