import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceFilter } from '@vadrouille/domain/places/place-query';
import {
  UNENCLOSED_CATEGORIES,
  VISIT_FEATURES,
  type VisitFeature,
} from '@vadrouille/domain/places/visit-features';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { buildMarketOpenCondition, buildPeriodPath } from './planning-conditions.sql';

type Condition = RawBuilder<SqlBool>;

const OPEN_AIR_CATEGORIES: readonly PlaceCategory[] = [
  'beach',
  'waterfall',
  'trail',
  'village',
  'lake',
  'panorama',
  'viewpoint',
  'natural_site',
];

/** These nouns name an enclosure or a building, which often has a gate or a ticket office. */
const ENCLOSED_SITE_PATTERN = String.raw`\m(jardins?|parcs?|domaine|arboretum|bambouseraie|roseraie|zoo|ferme|maison|centre|base|tour|toit|donjon|beffroi|clocher|terrasse|phare|observatoire|t[ée]l[ée](ph[ée]rique|cabine))\M`;

/** True for a place that is assumed to be free and always open, because nothing suggests a gate. */
export const IS_OPEN_AIR: Condition = sql`(
  places.category = ANY(${sql.lit(`{${OPEN_AIR_CATEGORIES.join()}}`)})
  AND coalesce(places.practical_info ->> 'fee', 'free') = 'free'
  AND NOT places.practical_info ? 'openingHours'
  AND (places.category = ANY(${sql.lit(`{${UNENCLOSED_CATEGORIES.join()}}`)})
    OR places.name !~* ${sql.lit(ENCLOSED_SITE_PATTERN)})
)`;

/** True for a place that admits visitors on unknown days. The equivalent of `hasUnknownHours`. */
export const HAS_UNKNOWN_HOURS: Condition = sql`(
  places.access = 'open' AND places.category <> 'market'
  AND places.opening_schedule IS NULL AND NOT ${IS_OPEN_AIR}
)`;

/** Must equal the predicate of `places_facilities_index`. */
const HAS_FACILITIES: Condition = sql`places.practical_info ?| '{dogAccess,wheelchairAccess}'`;

const FEATURE_CONDITIONS: Record<VisitFeature, Condition> = {
  free: sql`(places.practical_info ->> 'fee' IN ('free', 'donation')
    OR places.category = 'market' OR ${IS_OPEN_AIR})`,
  wheelchair: sql`${HAS_FACILITIES} AND places.practical_info ->> 'wheelchairAccess' = 'yes'`,
  dogs: sql`${HAS_FACILITIES} AND places.practical_info ->> 'dogAccess' IN ('yes', 'leashed', 'outside')`,
  train: sql`places.is_near_station`,
};

/** The array of the features that a row of `places` has. */
export const VISIT_FEATURE_ARRAY = sql<VisitFeature[]>`array_remove(ARRAY[${sql.join(
  VISIT_FEATURES.map(
    (feature) => sql`CASE WHEN ${FEATURE_CONDITIONS[feature]} THEN ${sql.lit(feature)} END`,
  ),
)}], NULL)`;

/** The equivalent of `getDayOpening`: NULL for a place without opening periods. */
export function buildOpeningCondition(date: string): Condition {
  return sql`(places.opening_schedule @? ${sql.lit(buildPeriodPath(date))})`;
}

function buildOpenDateCondition(dates: readonly string[]): Condition {
  const alternatives = dates.map(
    (date) => sql`CASE WHEN places.category = 'market' THEN ${buildMarketOpenCondition(date)}
      ELSE ${buildOpeningCondition(date)} END`,
  );
  return sql`(${IS_OPEN_AIR} OR ${HAS_UNKNOWN_HOURS} OR ${sql.join(alternatives, sql` OR `)})`;
}

export function listVisitConditions({
  visit = [],
  openDate,
}: Pick<PlaceFilter, 'visit' | 'openDate'>): Condition[] {
  const conditions = visit.map((feature) => FEATURE_CONDITIONS[feature]);
  return openDate ? [...conditions, buildOpenDateCondition(openDate)] : conditions;
}
