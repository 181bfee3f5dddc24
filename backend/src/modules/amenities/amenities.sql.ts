import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { type BoundingBox, METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { AmenitiesTable } from './amenities.tables';

/** A position in SQL, such as the columns of an outer query. */
interface PositionExpressions {
  lon: Expression<number>;
  lat: Expression<number>;
}

const DEGREE_M = sql.lit(METERS_PER_DEGREE);

/** The expression of the indexes of `amenities`. */
const POSITION = sql`point(amenities.lon, amenities.lat)`;

export function buildAmenityBoxCondition([
  minLon,
  minLat,
  maxLon,
  maxLat,
]: BoundingBox): RawBuilder<SqlBool> {
  return sql`${POSITION} <@ box(point(${minLon}, ${minLat}), point(${maxLon}, ${maxLat}))`;
}

/**
 * Selects the columns of the nearest amenity of `kind` within `radiusM`, and its `distance_m`, for
 * a `LATERAL` join or an `EXISTS`. For `water`, it selects drinking water only.
 */
export function selectNearestAmenity(
  kind: AmenityKind,
  { lon, lat }: PositionExpressions,
  radiusM: number,
): RawBuilder<AmenitiesTable & { distanceM: number }> {
  const latDelta = sql.lit(radiusM / METERS_PER_DEGREE);
  const lonScale = sql`cos(radians(${lat}))`;
  const distanceM = sql`${DEGREE_M} * sqrt(
    (amenities.lat - ${lat}) ^ 2 + ((amenities.lon - ${lon}) * ${lonScale}) ^ 2)`;
  return sql`
    SELECT amenities.*, ${distanceM} AS distance_m FROM amenities
    WHERE amenities.kind = ${sql.lit(kind)} ${kind === 'water' ? sql`AND is_drinkable` : sql``}
      AND ${POSITION} <@ box(
        point(${lon} - ${latDelta} / ${lonScale}, ${lat} - ${latDelta}),
        point(${lon} + ${latDelta} / ${lonScale}, ${lat} + ${latDelta}))
      AND ${distanceM} <= ${sql.lit(radiusM)}
    ORDER BY distance_m LIMIT 1`;
}

export function convertAmenityRow(row: AmenitiesTable): Amenity {
  return {
    id: row.id,
    kind: row.kind,
    lat: row.lat,
    lon: row.lon,
    name: row.name ?? undefined,
    isDrinkable: row.isDrinkable ?? undefined,
    hasFee: row.hasFee ?? undefined,
    isWheelchairAccessible: row.isWheelchairAccessible ?? undefined,
    capacity: row.capacity ?? undefined,
    elevationM: row.elevationM ?? undefined,
    websiteUrl: row.websiteUrl ?? undefined,
  };
}
