import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { type BoundingBox, METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import type { Track } from '@vadrouille/domain/trails/track';
import { TRAIL_LINE_MAX_COUNT } from '@vadrouille/domain/trails/trail-lines';
import type { Geometry } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import { convertAmenityRow } from '../amenities/amenities.sql';
import type { AmenitiesTable } from '../amenities/amenities.tables';
import { buildPlaceCondition, type PlaceCriteria } from '../places/place-conditions.sql';
import { selectWithWeather } from '../places/place-weather.sql';
import { type PlaceSummaryRow, SUMMARY_COLUMNS } from '../places/places.sql';
import { selectBoxes } from './box-list.sql';

const CANDIDATE_MAX_COUNT = 50;

type NearbyHikeRow = PlaceSummaryRow & { offsetM: number };

export async function listAmenitiesInBoxes(
  database: Database,
  kinds: readonly AmenityKind[],
  boxes: readonly BoundingBox[],
): Promise<Amenity[]> {
  const selection = sql<AmenitiesTable>`
    SELECT DISTINCT ON (id) amenity.* FROM ${selectBoxes(boxes)}, LATERAL (
      SELECT * FROM amenities WHERE point(lon, lat) <@ area OFFSET 0
    ) AS amenity
    WHERE kind = ANY(${kinds}) ORDER BY id`;
  return (await prepareStatement(selection).execute(database)).rows.map(convertAmenityRow);
}

/** Lists the hikes within `radiusM` of `geometry`: those that can be followed, then by popularity. */
export async function listHikesNear(
  database: Database,
  geometry: Geometry,
  radiusM: number,
  today: string,
): Promise<NearbyHikeRow[]> {
  const target = sql`ST_GeomFromGeoJSON(${JSON.stringify(geometry)}::text)::geography`;
  const selection = sql<NearbyHikeRow>`
    SELECT hike.*, ST_Distance(line, ${target}, false) AS offset_m FROM trails, LATERAL (
      SELECT ${SUMMARY_COLUMNS} FROM places
      WHERE id = place_id AND ${buildPlaceCondition({ category: ['trail'] })} OFFSET 0
    ) AS hike
    WHERE ST_DWithin(line, ${target}, ${radiusM}, false)
    ORDER BY trail ->> 'isApproximate', popularity DESC, id DESC
    LIMIT ${sql.lit(CANDIDATE_MAX_COUNT)}`;
  return (await selectWithWeather(selection, today).execute(database)).rows;
}

type TrailLineRow = PlaceSummaryRow & { line: { coordinates: Track } };

/** Lists the most popular hikes that meet `criteria` and whose track enters `bbox`. */
export async function listHikesInBox(
  database: Database,
  criteria: PlaceCriteria,
  { bbox, toleranceM, today }: { bbox: BoundingBox; toleranceM: number; today: string },
): Promise<TrailLineRow[]> {
  const envelope = sql`ST_MakeEnvelope(${sql.join(bbox)}, 4326)`;
  const selection = sql<TrailLineRow>`
    SELECT hikes.*, (
      SELECT ST_AsGeoJSON(ST_Multi(ST_Simplify(line::geometry, ${toleranceM / METERS_PER_DEGREE}, true)), 5)::json
      FROM trails WHERE place_id = hikes.id
    ) AS line
    FROM (
      SELECT ${SUMMARY_COLUMNS} FROM trails JOIN places ON places.id = place_id
      WHERE line && ${envelope}::geography AND ST_Intersects(line::geometry, ${envelope})
        AND category = 'trail' AND ${buildPlaceCondition(criteria)}
      ORDER BY popularity + 0 DESC, id DESC LIMIT ${sql.lit(TRAIL_LINE_MAX_COUNT)}
    ) AS hikes`;
  return (await selectWithWeather(selection, today).execute(database)).rows;
}
