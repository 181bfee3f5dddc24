import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import { sql } from 'kysely';

import type { Database } from '../../../infrastructure/database/database';

/** A feature drawn as a label, an icon or both. */
export interface MapPoint extends Coordinates {
  kind: string;
  name: string | null;
  population: number | null;
  elevationM: number | null;
}

export interface Town extends Coordinates {
  name: string;
  population: number;
}

export async function listOsmPoints(
  database: Database,
  bbox: BoundingBox,
  zoom: number,
): Promise<MapPoint[]> {
  const condition = sql`min_zoom <= ${sql.lit(zoom)}
    AND geometry && ST_Transform(ST_MakeEnvelope(${sql.join(bbox)}, 4326), 3857)`;
  const { rows } = await sql<MapPoint>`
    SELECT class AS kind, name, population, elevation_m, ST_X(point) AS lon, ST_Y(point) AS lat
    FROM (
      SELECT class, name, population, NULL AS elevation_m, geometry
      FROM osm_place_labels WHERE ${condition}
      UNION ALL
      SELECT class, name, NULL, elevation_m, geometry FROM osm_points WHERE ${condition}
    ) AS points, ST_Transform(ST_Centroid(geometry), 4326) AS point
  `.execute(database);
  return rows;
}

export function listTowns(
  database: Database,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  minPopulation: number,
): Promise<Town[]> {
  return database
    .selectFrom('towns')
    .select(['name', 'lat', 'lon', 'population'])
    .where((eb) => eb.between('lat', minLat, maxLat))
    .where((eb) => eb.between('lon', minLon, maxLon))
    .where('population', '>=', minPopulation)
    .execute();
}

export async function hasTowns(database: Database): Promise<boolean> {
  return (await database.selectFrom('towns').select('id').limit(1).execute()).length > 0;
}
