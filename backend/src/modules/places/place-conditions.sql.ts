import type { AreaExtent } from '@vadrouille/domain/areas/area';
import { findArea } from '@vadrouille/domain/areas/area-table';
import { computeCircleBoundingBox } from '@vadrouille/domain/geo/circle';
import {
  type BoundingBox,
  computeBoundingBox,
  type Coordinates,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { PLACE_CATEGORIES, type PlaceCategory } from '@vadrouille/domain/places/category';
import { isRecommendation } from '@vadrouille/domain/places/listing';
import type { PlaceFilter } from '@vadrouille/domain/places/place-query';
import { TRAVEL_REGION_EXTENTS } from '@vadrouille/domain/places/travel-regions';
import type { QueryCriteria, Subject } from '@vadrouille/domain/search/query-criteria';
import {
  buildNameWordCondition,
  buildTextCondition,
} from '@vadrouille/domain/search/relevance-conditions';
import { SCORED_DAY_COUNT } from '@vadrouille/domain/weather/favorable-weather';
import { range } from 'd3-array';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import { InvalidInputError } from '../../http/http-error';
import { TSQUERY_BUILDER } from '../../infrastructure/search/text-query';
import {
  buildListedOrNamedCondition,
  buildNamedQuery,
  IS_LISTED,
  IS_VISITABLE,
} from './listing-conditions.sql';
import { listAlertConditions } from './place-alerts.sql';
import {
  buildBestMonthCondition,
  buildFavorableDayCondition,
  buildScoreCondition,
  buildWeatherSemiJoin,
} from './place-weather.sql';
import { buildMarketDayCondition, IS_LESSER_KNOWN } from './planning-conditions.sql';
import { listTrailConditions } from './trail-conditions.sql';
import { listVisitConditions } from './visit-conditions.sql';

/** Must equal the factor of the latitude in `place_weather_position_index`. */
const STRIPS_PER_DEGREE = 4;

type Condition = RawBuilder<SqlBool>;

/** A filter whose text is already read. */
export type PlaceCriteria = Omit<PlaceFilter, 'q' | 'favorableWeather'> & {
  /** `createPlaceCriteria` replaces it with `topScoreDate`. */
  favorableWeather?: never;
  /** The date on which the weather score must be the highest possible. */
  topScoreDate?: string;
  weatherScore?: { date: string; score: number };
  words?: readonly string[];
} & Omit<QueryCriteria, 'words'>;
export type TextCriteria = PlaceCriteria & { words: readonly string[] };

/** Selects every published place. */
export const ALL_PLACES: PlaceCriteria = { includeUnlisted: true };

export function createPlaceCriteria(
  { favorableWeather, ...filter }: Omit<PlaceFilter, 'q'> & QueryCriteria,
  today: string,
): PlaceCriteria {
  return { ...filter, topScoreDate: favorableWeather ? today : undefined };
}

/** The great-circle distance of a place from a point, in metres. An index can order by it. */
export function buildDistanceM({ lon, lat }: Coordinates): RawBuilder<number> {
  // The subquery makes a prepared statement build the point once instead of once per row.
  return sql`(places.location <-> (SELECT ST_MakePoint(${lon}, ${lat})::geography))`;
}

/** The same distance by the haversine formula: much faster per row, but with no index. */
export function buildUnindexedDistanceM({ lon, lat }: Coordinates): RawBuilder<number> {
  return sql`(${sql.lit(2 * EARTH_RADIUS_M)} * asin(least(1, sqrt((
    1 - cos(radians(places.lat - ${lat}))
    + cos(radians(places.lat)) * ${Math.cos(lat * RADIANS_PER_DEGREE)} * (1 - cos(radians(places.lon - ${lon})))
  ) / 2))))`;
}

function buildCategoryCondition(categories: readonly PlaceCategory[]): Condition {
  // A scan in index order needs `=`, and the hike indexes need a literal.
  return categories.length === 1
    ? sql`places.category = ${sql.lit(categories[0])}`
    : sql`places.category = ANY(${categories})`;
}

function buildBoundingBoxCondition([minLon, minLat, maxLon, maxLat]: BoundingBox): Condition {
  return sql`places.lat BETWEEN ${minLat} AND ${maxLat} AND places.lon BETWEEN ${minLon} AND ${maxLon}`;
}

export function buildRadiusCondition(origin: Coordinates, radiusKm: number): Condition {
  const radiusM = radiusKm * 1000;
  // The planner estimates the rows of a box well, but assumes that ST_DWithin selects almost none.
  return sql`${buildBoundingBoxCondition(computeCircleBoundingBox(origin, radiusM))}
    AND ${buildUnindexedDistanceM(origin)} <= ${radiusM}`;
}

export interface Vicinity {
  category?: readonly PlaceCategory[];
  near: Coordinates;
  radiusKm: number;
}

/** Names each category and strip of latitude, which lead `place_weather_position_index`. */
export function buildVicinityCondition({ category, near, radiusKm }: Vicinity): Condition {
  const [, minLat, , maxLat] = computeCircleBoundingBox(near, radiusKm * 1000);
  const strips = range(
    Math.floor(minLat * STRIPS_PER_DEGREE),
    Math.floor(maxLat * STRIPS_PER_DEGREE) + 1,
  );
  return sql`${buildCategoryCondition(category?.length ? category : PLACE_CATEGORIES)}
    AND floor(places.lat * ${sql.lit(STRIPS_PER_DEGREE)}) = ANY(${strips})
    AND ${buildRadiusCondition(near, radiusKm)}`;
}

function buildExtentCondition({ departmentCodes, polygon }: AreaExtent): Condition {
  const conditions: Condition[] = [];
  if (departmentCodes) conditions.push(sql`places.department_code = ANY(${departmentCodes})`);
  if (polygon) {
    // The box gives the planner an index and a row estimate, which the polygon alone does not.
    conditions.push(
      buildBoundingBoxCondition(computeBoundingBox(polygon)),
      sql`(point(places.lon, places.lat) <@ ${polygon.join(',')}::polygon)::integer <> 0`,
    );
  }
  return sql`${sql.join(conditions, sql` AND `)}`;
}

function buildAreaCondition(areaId: string): Condition {
  const area = findArea(areaId);
  if (!area) throw new InvalidInputError(`area (${areaId}) does not exist`, { area: 'invalid' });
  return buildExtentCondition(area);
}

function buildSubjectCondition({ categories, nameWords }: Subject): Condition {
  const isInCategory = buildCategoryCondition(categories);
  if (!nameWords) return isInCategory;
  const query = buildNameWordCondition(nameWords, TSQUERY_BUILDER);
  return sql`${isInCategory} AND places.search_vector @@ ${query}::tsquery`;
}

/** Lists the conditions that only the reading of a text sets. */
function listQuestionConditions(criteria: PlaceCriteria): Condition[] {
  const { circle, areaIds = [], departmentCodes, labels, subjects } = criteria;
  const conditions = areaIds.map(buildAreaCondition);
  if (circle) conditions.push(buildRadiusCondition(circle, circle.radiusKm));
  if (circle?.minRadiusKm) {
    conditions.push(sql`${buildUnindexedDistanceM(circle)} >= ${circle.minRadiusKm * 1000}`);
  }
  if (departmentCodes) conditions.push(buildExtentCondition({ departmentCodes }));
  if (labels) conditions.push(sql`places.labels && ${labels}`);
  if (subjects) conditions.push(sql`(${sql.join(subjects.map(buildSubjectCondition), sql` OR `)})`);
  return conditions;
}

/** Lists the conditions on `place_weather`. */
export function listWeatherConditions(criteria: PlaceCriteria): Condition[] {
  const { topScoreDate, weatherScore, favorableDate, bestMonth } = criteria;
  const conditions: Condition[] = [];
  if (weatherScore) conditions.push(buildScoreCondition(weatherScore.date, weatherScore.score));
  if (topScoreDate) conditions.push(buildScoreCondition(topScoreDate, SCORED_DAY_COUNT));
  if (favorableDate) conditions.push(buildFavorableDayCondition(favorableDate));
  if (bestMonth) conditions.push(buildBestMonthCondition(bestMonth));
  return conditions;
}

/** Lists one condition for each criterion other than the text. */
function listFilterConditions(criteria: PlaceCriteria): Condition[] {
  const { category, bbox, near, radiusKm, region, favorableDate, lesserKnown } = criteria;
  const conditions: Condition[] = [];
  if (category?.length) conditions.push(buildCategoryCondition(category));
  if (bbox) conditions.push(buildBoundingBoxCondition(bbox));
  if (near && radiusKm) conditions.push(buildRadiusCondition(near, radiusKm));
  if (region) conditions.push(buildExtentCondition(TRAVEL_REGION_EXTENTS[region]));
  if (criteria.area) conditions.push(buildAreaCondition(criteria.area));
  conditions.push(...listQuestionConditions(criteria));
  if (favorableDate) conditions.push(buildMarketDayCondition(favorableDate));
  if (lesserKnown) conditions.push(IS_LESSER_KNOWN);
  conditions.push(...listTrailConditions(criteria), ...listVisitConditions(criteria));
  return [...conditions, ...listWeatherConditions(criteria).map(buildWeatherSemiJoin)];
}

export function hasNonTextCriterion(criteria: PlaceCriteria): boolean {
  return listFilterConditions(criteria).length > 0;
}

function listScopeConditions(
  criteria: PlaceCriteria,
  namedQuery?: Expression<string>,
): Condition[] {
  const { words, includeUnlisted, topScoreDate } = criteria;
  const conditions = topScoreDate || isRecommendation(criteria) ? [IS_VISITABLE] : [];
  if (includeUnlisted) return conditions;
  const query = namedQuery ?? (words && sql.val(buildNamedQuery(words)));
  return query ? [...conditions, buildListedOrNamedCondition(query)] : [IS_LISTED];
}

/**
 * The condition on `places` that selects the published places meeting every criterion. An unlisted
 * place must be named by `criteria.words`, or by `namedQuery` when the caller matches the text.
 */
export function buildPlaceCondition(
  criteria: PlaceCriteria,
  namedQuery?: Expression<string>,
): Condition {
  const conditions = [
    sql`places.status = 'published'`,
    ...listScopeConditions(criteria, namedQuery),
    ...listFilterConditions(criteria),
    ...listAlertConditions(criteria),
  ];
  if (criteria.words) {
    const query = buildTextCondition(criteria.words, TSQUERY_BUILDER);
    conditions.push(sql`places.search_vector @@ ${query}::tsquery`);
  }
  return sql`${sql.join(conditions, sql` AND `)}`;
}
