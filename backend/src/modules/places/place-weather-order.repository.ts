import type { PlaceSort } from '@vadrouille/domain/places/place-query';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { readSnapshot } from '../../infrastructure/database/transaction';
import { IS_VISITABLE } from './listing-conditions.sql';
import { listAlertConditions } from './place-alerts.sql';
import {
  buildPlaceCondition,
  buildUnindexedDistanceM,
  buildVicinityCondition,
  type PlaceCriteria,
  type Vicinity,
} from './place-conditions.sql';
import { executeSelection, listPlacesByPopularity } from './place-search.repository';
import {
  buildComfortGapC,
  buildFavorableCodeCondition,
  buildStoredScore,
  WEATHER_AS_PLACES,
} from './place-weather.sql';
import type { PlaceRange } from './places.repository';
import { selectRankedPlaces, type SortedPlaceRow } from './places.sql';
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

/** Lists by weather score, then popularity. A lower score is read only if the page is not full. */
export function listPlacesByWeather(
  database: Database,
  criteria: PlaceCriteria,
  range: PlaceRange & { today: string },
): Promise<SortedPlaceRow[]> {
  const { after, today } = range;
  const firstScore = Math.min(
    Math.round((after?.[0] ?? Infinity) / SCORE_WEIGHT),
    SCORED_DAY_COUNT,
  );
  // In one snapshot, a place whose weather changes has exactly one score.
  return readSnapshot(database, async (transaction) => {
    const rows: SortedPlaceRow[] = [];
    for (let score = firstScore; score >= 0 && rows.length < range.rowCount; score -= 1) {
      const baseKey = score * SCORE_WEIGHT;
      const scoreRows = await listPlacesByPopularity(
        transaction,
        { ...criteria, weatherScore: { date: today, score } },
        {
          ...range,
          after: after && score === firstScore ? [after[0] - baseKey, after[1]] : undefined,
          rowCount: range.rowCount - rows.length,
        },
      );
      rows.push(...scoreRows.map((row) => ({ ...row, sortKey: row.sortKey + baseKey })));
    }
    return rows;
  });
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
