import { type Amenity, AMENITY_KINDS } from '@vadrouille/domain/amenities/amenity';
import { AMENITY_RADII_M } from '@vadrouille/domain/amenities/nearby-amenities';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { buildAmenityBoxCondition, convertAmenityRow } from './amenities.sql';

/** Covers the error of a box that is expanded on a plane. */
const MARGIN_FACTOR = 1.01;

export async function listAmenitiesInBox(
  database: Database,
  bbox: BoundingBox,
): Promise<Amenity[]> {
  const query = database.selectFrom('amenities').selectAll().where(buildAmenityBoxCondition(bbox));
  return (await query.orderBy('id').execute()).map(convertAmenityRow);
}

/** Lists every amenity that can be near a place within `bbox`. */
export async function listAmenitiesAround(
  database: Database,
  bbox: BoundingBox,
): Promise<Amenity[]> {
  const conditions = AMENITY_KINDS.map((kind) => {
    const kindBbox = expandBoundingBox(bbox, AMENITY_RADII_M[kind] * MARGIN_FACTOR);
    return sql<boolean>`(kind = ${sql.lit(kind)} AND ${buildAmenityBoxCondition(kindBbox)})`;
  });
  const rows = await database
    .selectFrom('amenities')
    .selectAll()
    .where((row) => row.or(conditions))
    .orderBy('id')
    .execute();
  return rows.map(convertAmenityRow);
}
