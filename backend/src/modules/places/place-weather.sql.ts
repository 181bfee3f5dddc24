import { COMFORT_C } from '@vadrouille/domain/climate/climate-score';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { getEpochDay, getMonth, listDates } from '@vadrouille/domain/weather/paris-days';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { FAVORABLE_BIT, HIGH_SHIFT } from './day-code';
import {
  buildSearchKey,
  countOverflowDays,
  FAVORABLE_DAY_TAG,
  getTypicalDayIndex,
} from './search-keys';

type Condition = RawBuilder<SqlBool>;

export interface WeatherCodesColumn {
  /** The codes of the scored days, then of the requested dates and month: see day-code.ts. */
  weatherCodes?: number[] | null;
}

/** Substitutes for `places` in a query that needs only the weather and the copied columns. */
export const WEATHER_AS_PLACES = sql`(
  SELECT *, place_id AS id, place_popularity AS popularity, place_category AS category,
    place_lat AS lat, place_lon AS lon
  FROM place_weather
) AS places`;

/** Every weather score, highest first. */
const WEATHER_SCORES = Array.from(
  { length: SCORED_DAY_COUNT + 1 },
  (_, index) => SCORED_DAY_COUNT - index,
);

/** Values are literals, so that the planner sees the frequency of the keys. */
function buildKeyCondition(date: string, overflowCount: number, tags: number[]): Condition {
  const epochDay = getEpochDay(date);
  const formatKeys = (dayIndex: number): string =>
    `'{${tags.map((tag) => buildSearchKey(dayIndex, tag)).join()}}'`;
  return sql.raw(`(dated_keys && ${formatKeys(epochDay)}
    OR (first_day > ${epochDay} OR last_day < ${epochDay})
      AND typical_keys && ${formatKeys(getTypicalDayIndex(getMonth(date), overflowCount))})`);
}

/** The condition on `place_weather` that the weather score on `date` equals `score`. */
export function buildScoreCondition(date: string, score: number): Condition {
  const overflowCount = countOverflowDays(date);
  return score > 0
    ? buildKeyCondition(date, overflowCount, [score])
    : sql`${buildKeyCondition(date, overflowCount, WEATHER_SCORES.slice(0, -1))} IS FALSE`;
}

/** The condition on `place_weather` that at least one of `dates` is favourable. */
export function buildFavorableDayCondition(dates: readonly string[]): Condition {
  const alternatives = dates.map((date) => buildKeyCondition(date, 0, [FAVORABLE_DAY_TAG]));
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

export function buildBestMonthCondition(month: number): Condition {
  return sql`suitable_months && ${sql.lit(`{${month}}`)}`;
}

/** The equivalent of `computeComfortGapC` for a row of `place_weather`. */
export function buildComfortGapC(month: number): RawBuilder<number> {
  const highC = sql`floor((typical_codes[${month}] >> ${sql.lit(HIGH_SHIFT)}) / 10::float8 + 0.5)`;
  const { idealMin, idealMax } = COMFORT_C;
  return sql`greatest(0, ${sql.lit(idealMin)} - ${highC}, ${highC} - ${sql.lit(idealMax)})`;
}

/** Converts a condition on `place_weather` to a condition on `places`. */
export function buildWeatherSemiJoin(condition: Condition): Condition {
  return sql`places.id IN (SELECT place_id FROM place_weather WHERE ${condition})`;
}

function listDayCodes(dates: readonly string[]): RawBuilder<unknown>[] {
  // Subscripts start at 1, and one that is out of range gives NULL.
  return dates.map(
    (date) =>
      sql`coalesce(dated_codes[${getEpochDay(date) + 1} - first_day], typical_codes[${getMonth(date)}])`,
  );
}

/** The weather score of a row of `place_weather`. */
export function buildStoredScore(today: string): RawBuilder<number | null> {
  const terms = listDayCodes(listDates(today, SCORED_DAY_COUNT)).map(
    (code) => sql`(${code} & ${sql.lit(FAVORABLE_BIT)})`,
  );
  return sql`${sql.join(terms, sql` + `)}`;
}

/** Equivalent to `buildFavorableDayCondition`, on the columns of `place_weather_position_index`. */
export function buildFavorableCodeCondition(dates: readonly string[]): Condition {
  return sql`(${sql.join(listDayCodes(dates), sql` | `)}) & ${sql.lit(FAVORABLE_BIT)} <> 0`;
}

/** Adds the scored days from `today`, `dates` and `month` to each row of `selection`, in its order. */
export function selectWithWeather<Row extends { id: string }>(
  selection: RawBuilder<Row>,
  today: string,
  dates: readonly string[] = [],
  month?: number,
): RawBuilder<Row & WeatherCodesColumn> {
  const codes = listDayCodes([...listDates(today, SCORED_DAY_COUNT), ...dates]);
  if (month) codes.push(sql`typical_codes[${month}]`);
  return sql`
    SELECT selection.*, (
      SELECT json_build_array(${sql.join(codes)}) FROM place_weather WHERE place_id = selection.id
    ) AS weather_codes
    FROM (${selection}) AS selection`;
}
