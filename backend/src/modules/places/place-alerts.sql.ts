import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { buildFavorableDayCondition } from './place-weather.sql';

type Condition = RawBuilder<SqlBool>;

/** The negation of `hasAlertOn`. Dates are literals, so that a prepared statement keeps one plan. */
export function buildNoAlertCondition(dates: readonly string[]): Condition {
  const matches = dates.map((date) => sql`places.alerts @> ${sql.lit(JSON.stringify([{ date }]))}`);
  return sql`(places.alerts IS NULL OR NOT (${sql.join(matches, sql` OR `)}))`;
}

/** Keeps a place out of the lists that recommend it for the dates of an orange or red bulletin. */
export function listAlertConditions({
  topScoreDate,
  favorableDate,
}: {
  topScoreDate?: string;
  favorableDate?: readonly string[];
}): Condition[] {
  const conditions: Condition[] = [];
  if (topScoreDate)
    conditions.push(buildNoAlertCondition(listDates(topScoreDate, SCORED_DAY_COUNT)));
  if (favorableDate) {
    const alternatives = favorableDate.map(
      (date) => sql`${buildNoAlertCondition([date])} AND ${buildFavorableDayCondition([date])}`,
    );
    conditions.push(sql`(places.alerts IS NULL OR (
      SELECT ${sql.join(alternatives, sql` OR `)} FROM place_weather WHERE place_id = places.id
    ))`);
  }
  return conditions;
}
