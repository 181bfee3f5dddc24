import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceFilter } from '@vadrouille/domain/places/place-query';
import {
  TRAVEL_REGION_EXTENTS,
  type TravelRegionId,
} from '@vadrouille/domain/places/travel-regions';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { buildMatchQuery } from '../../infrastructure/search/text-query';

type Condition = RawBuilder<SqlBool>;

/** A filter whose text is already split into words, and corrected if need be. */
export type PlaceCriteria = Omit<PlaceFilter, 'q'> & { words?: readonly string[] };

export function hasAreaCriterion({ bbox, radiusKm, region }: PlaceCriteria): boolean {
  return Boolean(bbox ?? radiusKm ?? region);
}

export function hasNonTextCriterion(criteria: PlaceCriteria): boolean {
  return hasAreaCriterion(criteria) || Boolean(criteria.category?.length);
}

function buildGeography({ lon, lat }: Coordinates): RawBuilder<unknown> {
  return sql`ST_MakePoint(${lon}, ${lat})::geography`;
}

/** The great-circle distance of a place from `origin`, in metres. An index can order by it. */
export function buildDistanceM(origin: Coordinates): RawBuilder<number> {
  return sql`(places.location <-> ${buildGeography(origin)})`;
}

function buildCategoryCondition(categories: readonly PlaceCategory[]): Condition {
  // The indexes of one category need `=` and a literal.
  return categories.length === 1
    ? sql`places.category = ${sql.lit(categories[0])}`
    : sql`places.category = ANY(${categories})`;
}

function buildBoundingBoxCondition([minLon, minLat, maxLon, maxLat]: BoundingBox): Condition {
  return sql`places.lat BETWEEN ${minLat} AND ${maxLat} AND places.lon BETWEEN ${minLon} AND ${maxLon}`;
}

function buildRadiusCondition(origin: Coordinates, radiusKm: number): Condition {
  return sql`ST_DWithin(places.location, ${buildGeography(origin)}, ${radiusKm * 1000}, false)`;
}

function buildRegionCondition(regionId: TravelRegionId): Condition {
  const extent = TRAVEL_REGION_EXTENTS[regionId];
  if ('departmentCodes' in extent) {
    return sql`places.department_code = ANY(${extent.departmentCodes})`;
  }
  const lons = extent.polygon.map(([lon]) => lon);
  const lats = extent.polygon.map(([, lat]) => lat);
  const bbox = [
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ] as const;
  // The box gives the planner an index and a row estimate, which the polygon alone does not.
  return sql`${buildBoundingBoxCondition(bbox)}
    AND (point(places.lon, places.lat) <@ ${extent.polygon.join(',')}::polygon)::integer <> 0`;
}

/** The condition on `places` that selects the published places meeting every criterion. */
export function buildPlaceCondition(criteria: PlaceCriteria): Condition {
  const { words, category, bbox, near, radiusKm, region } = criteria;
  const conditions: Condition[] = [sql`places.status = 'published'`];
  if (words) conditions.push(sql`places.search_vector @@ ${buildMatchQuery(words)}::tsquery`);
  if (category?.length) conditions.push(buildCategoryCondition(category));
  if (bbox) conditions.push(buildBoundingBoxCondition(bbox));
  if (near && radiusKm) conditions.push(buildRadiusCondition(near, radiusKm));
  if (region) conditions.push(buildRegionCondition(region));
  return sql`${sql.join(conditions, sql` AND `)}`;
}
