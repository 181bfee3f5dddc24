import {
  CHILD_CATEGORIES,
  CHILD_HIKE_MAX_DISTANCE_KM,
  CHILD_HIKE_MAX_GAIN_M,
  CHILD_LOWLAND_CATEGORIES,
  CHILD_LOWLAND_MAX_ELEVATION_M,
} from '@vadrouille/domain/places/child-suitability';
import type { PlaceFilter } from '@vadrouille/domain/places/place-query';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

type Condition = RawBuilder<SqlBool>;
type TrailFilter = Pick<
  PlaceFilter,
  'difficulty' | 'minDurationMin' | 'maxDurationMin' | 'loop' | 'withChildren'
>;

// An unknown statistic is NULL, so it meets no condition.
const DURATION_MIN = sql`(places.trail ->> 'durationMin')::integer`;

export const SUITS_CHILDREN: Condition = sql`(
  places.category = 'trail'
    AND places.trail ->> 'isApproximate' = 'false'
    AND places.trail ->> 'difficulty' = 'easy'
    AND (places.trail ->> 'distanceKm')::real <= ${sql.lit(CHILD_HIKE_MAX_DISTANCE_KM)}
    AND (places.trail ->> 'gainM')::integer <= ${sql.lit(CHILD_HIKE_MAX_GAIN_M)}
  OR places.category = ANY(${CHILD_CATEGORIES})
  OR places.category = 'cave' AND places.access = 'open'
  OR places.category = ANY(${CHILD_LOWLAND_CATEGORIES})
    AND places.elevation_m < ${sql.lit(CHILD_LOWLAND_MAX_ELEVATION_M)}
  OR places.category <> 'trail' AND (
    places.practical_info ->> 'wheelchairAccess' = 'yes'
    OR places.practical_info ->> 'fee' = 'paid' AND places.practical_info ? 'openingHours'
  )
) AND places.access IN ('open', 'unknown')
  AND (places.access = 'open' OR 'private_property' <> ALL(places.labels))`;

function listHikeConditions(filter: TrailFilter): Condition[] {
  const { difficulty, minDurationMin, maxDurationMin, loop } = filter;
  const conditions: Condition[] = [];
  if (difficulty?.length) conditions.push(sql`places.trail ->> 'difficulty' = ANY(${difficulty})`);
  if (minDurationMin !== undefined) conditions.push(sql`${DURATION_MIN} >= ${minDurationMin}`);
  if (maxDurationMin !== undefined) conditions.push(sql`${DURATION_MIN} <= ${maxDurationMin}`);
  if (loop) conditions.push(sql`places.trail ->> 'isLoop' = 'true'`);
  return conditions.length > 0 ? [sql`places.category = 'trail'`, ...conditions] : [];
}

/** Lists the conditions on `places` of the hike filters and of "With children". */
export function listTrailConditions(filter: TrailFilter): Condition[] {
  return [...listHikeConditions(filter), ...(filter.withChildren ? [SUITS_CHILDREN] : [])];
}
