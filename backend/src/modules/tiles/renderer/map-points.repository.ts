import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../infrastructure/database/database';
import { DRAWN_LANDFORMS } from '../drawn-catalogue.sql';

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
  bbox: BoundingBox,
  minPopulation: number,
): Promise<Town[]> {
  return database
    .selectFrom('towns')
    .select(['name', 'lat', 'lon', 'population'])
    .where(buildBoxCondition(bbox))
    .where('population', '>=', minPopulation)
    .execute();
}

export async function hasTowns(database: Database): Promise<boolean> {
  return (await database.selectFrom('towns').select('id').limit(1).execute()).length > 0;
}

export interface Landform extends Coordinates {
  name: string;
  category: PlaceCategory;
  elevationM: number | null;
  isElevationEstimated: boolean;
}

function buildBoxCondition([minLon, minLat, maxLon, maxLat]: BoundingBox): RawBuilder<boolean> {
  return sql`lat BETWEEN ${minLat} AND ${maxLat} AND lon BETWEEN ${minLon} AND ${maxLon}`;
}

/** In Mercator metres: an extract's water this near to a lake is that lake, and has its label. */
const LAKE_MARGIN_M = 200;

export async function listLandforms(database: Database, bbox: BoundingBox): Promise<Landform[]> {
  const { rows } = await sql<Landform>`
    SELECT name, category, lon, lat, elevation_m, is_elevation_estimated
    FROM ${DRAWN_LANDFORMS} AND ${buildBoxCondition(bbox)}
      AND (category <> 'lake' OR NOT EXISTS (
        SELECT FROM osm_water_areas
        WHERE geometry && ST_Expand(ST_Transform(location::geometry, 3857), ${LAKE_MARGIN_M})
      ))
    ORDER BY id
  `.execute(database);
  return rows;
}

/** Lists the gazetteer's inhabited localities that have no population, and so are no towns. */
export async function listHamlets(database: Database, bbox: BoundingBox): Promise<MapPoint[]> {
  const { rows } = await sql<MapPoint>`
    SELECT 'hamlet' AS kind, name, NULL AS population, NULL AS elevation_m, lon, lat
    FROM gazetteer_entries
    WHERE population = 0 AND feature_code IN ('PPL', 'PPLL', 'PPLF') AND ${buildBoxCondition(bbox)}
    ORDER BY id
  `.execute(database);
  return rows;
}
