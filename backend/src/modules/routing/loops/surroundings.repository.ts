import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { LoopPlace } from '@vadrouille/domain/routing/loop';
import type { MultiLineString } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../../../infrastructure/database/database';
import { MAX_SAC_SCALE } from '../valhalla-request';

const MAX_PLACE_COUNT = 500;

/** `demanding` is a T3 path, `road` has through traffic, and `waymarked` is a catalogue hike. */
export type LineKind = 'path' | 'demanding' | 'road' | 'private' | 'waymarked';

export interface LineGroup {
  kind: LineKind;
  lines: MultiLineString;
}

export async function listLineGroups(database: Database, bbox: BoundingBox): Promise<LineGroup[]> {
  const envelope = sql`ST_MakeEnvelope(${sql.join(bbox)}, 4326)`;
  const { rows } = await sql<LineGroup>`
    WITH ways AS (
      SELECT CASE WHEN sac_scale = ${MAX_SAC_SCALE} THEN 'demanding' ELSE 'path' END AS kind, geometry
      FROM osm_paths WHERE geometry && ST_Transform(${envelope}, 3857) AND class <> 'sidewalk'
      UNION ALL
      SELECT 'road', geometry FROM osm_roads
      WHERE geometry && ST_Transform(${envelope}, 3857)
        AND class IN ('trunk', 'primary', 'secondary', 'tertiary')
      UNION ALL
      SELECT 'private', geometry FROM (
        SELECT geometry, is_private FROM osm_paths UNION ALL SELECT geometry, is_private FROM osm_roads
      ) AS all_ways
      WHERE geometry && ST_Transform(${envelope}, 3857) AND is_private
    ), groups AS (
      SELECT kind, ST_Transform(ST_Simplify(ST_Collect(geometry), 2), 4326) AS geometry
      FROM ways GROUP BY kind
      UNION ALL
      SELECT 'waymarked', ST_Collect(ST_ClipByBox2D(line::geometry, ${envelope}))
      FROM trails JOIN places ON places.id = trails.place_id
      WHERE line && ${envelope}::geography AND status = 'published' AND source = 'catalogue'
        AND NOT (trail ->> 'isApproximate')::boolean
    )
    SELECT kind, ST_AsGeoJSON(ST_Multi(ST_CollectionExtract(geometry, 2)), 5, 0)::json AS lines
    FROM groups WHERE geometry IS NOT NULL
  `.execute(database);
  return rows;
}

/** Lists the destinations other than hikes, from the most popular. */
export function listLoopPlaces(
  database: Database,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): Promise<LoopPlace[]> {
  return database
    .selectFrom('places')
    .select(['id', 'name', 'category', 'lon', 'lat'])
    .where(
      sql<boolean>`status = 'published' AND is_listed AND category NOT IN ('trail', 'market')
        AND lat BETWEEN ${minLat} AND ${maxLat} AND lon BETWEEN ${minLon} AND ${maxLon}`,
    )
    .orderBy('popularity', 'desc')
    .orderBy('id')
    .limit(MAX_PLACE_COUNT)
    .execute();
}
