import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE coast_polygons (
      is_land boolean NOT NULL,
      geometry geometry(Polygon, 3857) NOT NULL
    );
    CREATE INDEX coast_polygons_geometry_index ON coast_polygons USING gist (geometry);

    CREATE INDEX towns_lat_lon_index ON towns (lat, lon);
  `.execute(database);
}
