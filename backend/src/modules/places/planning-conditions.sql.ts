import {
  LESSER_KNOWN_EXCLUDED_LABELS,
  LESSER_KNOWN_LIMITS,
} from '@vadrouille/domain/places/lesser-known';
import { getAnnualDay } from '@vadrouille/domain/places/market-schedule';
import { getIsoWeekday } from '@vadrouille/domain/weather/paris-days';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { buildFavorableDayCondition } from './place-weather.sql';

type Condition = RawBuilder<SqlBool>;

/** Values are literals, so that a prepared statement keeps one plan. */
export const IS_LESSER_KNOWN: Condition = sql`
  places.popularity < ${sql.lit(LESSER_KNOWN_LIMITS.maxPopularity)}
  AND NOT places.labels && ${sql.lit(`{${LESSER_KNOWN_EXCLUDED_LABELS.join()}}`)}
  AND (places.rating_avg IS NULL OR places.rating_avg >= ${sql.lit(LESSER_KNOWN_LIMITS.minRating)})
  AND (
    places.labels <> '{}'
    OR places.rating_avg >= ${sql.lit(LESSER_KNOWN_LIMITS.goodRating)}
    OR places.cover_photo_id IS NOT NULL
    OR places.source = 'community'
    OR greatest(length(places.description_fr), length(places.description_en))
      >= ${sql.lit(LESSER_KNOWN_LIMITS.minDescriptionLength)}
  )`;

/** Returns the JSON path of the periods of a schedule that open on `date`. */
export function buildPeriodPath(date: string): string {
  const day = JSON.stringify(getAnnualDay(date));
  return `$.periods[*] ? (
    @.weekdays[*] == ${getIsoWeekday(date)} && !(@.closedDays[*] == ${day}) && (
      @.start <= ${day} && @.end >= ${day}
      || @.start > @.end && (@.start <= ${day} || @.end >= ${day})))`;
}

/** The equivalent of `isAvailableOnDate` for a market. */
export function buildMarketOpenCondition(date: string): Condition {
  return sql`(${sql.lit(getIsoWeekday(date))} = ANY(places.market_weekdays)
    AND (places.market_schedule @? ${sql.lit(buildPeriodPath(date))}) IS NOT FALSE)`;
}

/** Among the places where one of `dates` is favourable, drops the markets closed on such a date. */
export function buildMarketDayCondition(dates: readonly string[]): Condition {
  if (dates.length === 1) {
    return sql`(places.category <> 'market' OR ${buildMarketOpenCondition(dates[0]!)})`;
  }
  const alternatives = dates.map(
    (date) => sql`${buildMarketOpenCondition(date)} AND ${buildFavorableDayCondition([date])}`,
  );
  return sql`(places.category <> 'market' OR (
    SELECT ${sql.join(alternatives, sql` OR `)} FROM place_weather WHERE place_id = places.id
  ))`;
}
