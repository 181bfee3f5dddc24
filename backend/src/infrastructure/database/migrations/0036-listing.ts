import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The three B-tree indexes include `is_listed`, so that lists of an area remain index-only scans.
  await sql`
    DROP INDEX places_category_index, places_popularity_index, places_lat_lon_index;
    ALTER TABLE places
      ADD COLUMN is_listed boolean NOT NULL GENERATED ALWAYS AS (
        access NOT IN ('closed', 'specialists') AND parent_id IS NULL
        AND NOT (is_imported_landmark AND rating_count = 0 AND community_score = 0)
      ) STORED,
      ADD COLUMN is_near_station boolean NOT NULL DEFAULT false,
      ADD COLUMN opening_schedule jsonb;
    CREATE INDEX places_category_index ON places (category, popularity, id, lat, lon)
      INCLUDE (department_code, is_listed) WHERE status = 'published';
    CREATE INDEX places_popularity_index ON places (popularity, id, lat, lon)
      INCLUDE (department_code, is_listed) WHERE status = 'published';
    CREATE INDEX places_lat_lon_index ON places (lat, lon, popularity)
      INCLUDE (id, category, is_listed) WHERE status = 'published';
    CREATE INDEX places_facilities_index ON places (popularity, id)
      WHERE status = 'published' AND practical_info ?| '{dogAccess,wheelchairAccess}';
    ANALYZE places;

    DO $$ BEGIN
      IF EXISTS (SELECT FROM places) AND to_regnamespace('graphile_worker') IS NOT NULL THEN
        PERFORM graphile_worker.add_job('refresh_derived_columns');
      END IF;
    END $$;
  `.execute(database);
}
