import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE highlight_sites (
      place_id uuid PRIMARY KEY,
      highlight text NOT NULL,
      lon double precision NOT NULL,
      lat double precision NOT NULL
    );
    CREATE INDEX highlight_sites_position_index ON highlight_sites USING spgist (point(lon, lat));

    ALTER TABLE trails ADD COLUMN has_stale_highlights boolean NOT NULL DEFAULT true;
    ALTER TABLE trails ALTER COLUMN has_stale_highlights SET DEFAULT false;
    CREATE INDEX trails_stale_highlights_index ON trails (place_id) WHERE has_stale_highlights;

    DO $$ BEGIN
      IF EXISTS (SELECT FROM places) AND to_regnamespace('graphile_worker') IS NOT NULL THEN
        PERFORM graphile_worker.add_job('refresh_trail_highlights', '{}');
      END IF;
    END $$;
  `.execute(database);

  // Every hike filter is tested in the index, so a list reads only the rows that match.
  const expressions = sql`
    ((trail ->> 'durationMin')::float8), ((trail ->> 'distanceKm')::float8),
    ((trail ->> 'gainM')::float8), ((trail ->> 'maxElevationM')::float8),
    (trail ->> 'difficulty'), (trail ->> 'shape'), (trail ->> 'isLoop')`;
  const highlights = sql`
    (trail -> 'highlights' ? 'lake'), (trail -> 'highlights' ? 'waterfall'),
    (trail -> 'highlights' ? 'summit'), (trail -> 'highlights' ? 'castle'),
    (trail -> 'highlights' ? 'sea')`;
  await sql`
    CREATE INDEX places_hike_index ON places (
      popularity, id, lat, lon, is_near_station, ${expressions}, ${highlights}
    )
      WHERE status = 'published' AND category = 'trail';
    DROP STATISTICS places_trail_statistics;
    CREATE STATISTICS places_trail_statistics (mcv) ON category, ${expressions} FROM places;
    CREATE STATISTICS places_highlight_statistics (mcv) ON category, ${highlights} FROM places;
    ANALYZE places;
  `.execute(database);
}
