import {
  CHILD_CATEGORIES,
  CHILD_HIKE_MAX_DISTANCE_KM,
  CHILD_HIKE_MAX_GAIN_M,
  CHILD_LOWLAND_CATEGORIES,
  CHILD_LOWLAND_MAX_ELEVATION_M,
} from '@vadrouille/domain/places/child-suitability';
import type { PlaceFilter } from '@vadrouille/domain/places/place-query';
import { HIKE_RANGE_PARAMS } from '@vadrouille/domain/trails/hike-filter';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

type Condition = RawBuilder<SqlBool>;
type TrailFilter = Omit<PlaceFilter, 'q' | 'favorableWeather'>;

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

/** Each expression must equal one of the two hike indexes. An unknown statistic meets no condition. */
function listHikeConditions(filter: TrailFilter): Condition[] {
  const { difficulty, shape, highlight = [], loop, maxDistanceKm } = filter;
  const conditions: Condition[] = [];
  for (const { statistic, minName, maxName } of HIKE_RANGE_PARAMS) {
    const value = sql`(places.trail ->> ${sql.lit(statistic)})::float8`;
    if (filter[minName] !== undefined) conditions.push(sql`${value} >= ${filter[minName]}`);
    if (filter[maxName] !== undefined) conditions.push(sql`${value} <= ${filter[maxName]}`);
  }
  if (maxDistanceKm !== undefined) {
    conditions.push(sql`(places.trail -> 'isDistanceMinimum' = 'true') IS NOT TRUE`);
  }
  if (difficulty?.length) {
    conditions.push(sql`places.trail ->> 'difficulty' IN (${sql.join(difficulty)})`);
  }
  if (shape?.length) conditions.push(sql`places.trail ->> 'shape' IN (${sql.join(shape)})`);
  for (const name of highlight)
    conditions.push(sql`places.trail -> 'highlights' ? ${sql.lit(name)}`);
  if (loop) conditions.push(sql`places.trail ->> 'isLoop' = 'true'`);
  return conditions.length > 0 ? [sql`places.category = 'trail'`, ...conditions] : [];
}

/** Lists the conditions on `places` of the hike filters and of "With children". */
export function listTrailConditions(filter: TrailFilter): Condition[] {
  return [...listHikeConditions(filter), ...(filter.withChildren ? [SUITS_CHILDREN] : [])];
}
