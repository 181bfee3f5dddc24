import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Without `status` in its predicate, the planner can intersect this index with a text index.
  // Continuous values leave the list of most common values, where no combination was common.
  await sql`
    CREATE INDEX places_hike_position_index ON places (
      lat, lon, is_near_station,
      ((trail ->> 'durationMin')::float8), ((trail ->> 'distanceKm')::float8),
      ((trail ->> 'gainM')::float8), ((trail ->> 'maxElevationM')::float8),
      (trail ->> 'difficulty'), (trail ->> 'shape'), (trail ->> 'isLoop'),
      (trail -> 'highlights' ? 'lake'), (trail -> 'highlights' ? 'waterfall'),
      (trail -> 'highlights' ? 'summit'), (trail -> 'highlights' ? 'castle'),
      (trail -> 'highlights' ? 'sea')
    ) WHERE category = 'trail';

    DROP STATISTICS places_trail_statistics;
    CREATE STATISTICS places_trail_statistics (mcv) ON
      category, (trail ->> 'difficulty'), (trail ->> 'shape'), (trail ->> 'isLoop') FROM places;
    CREATE STATISTICS places_duration_statistics ON ((trail ->> 'durationMin')::float8) FROM places;
    CREATE STATISTICS places_length_statistics ON ((trail ->> 'distanceKm')::float8) FROM places;
    CREATE STATISTICS places_gain_statistics ON ((trail ->> 'gainM')::float8) FROM places;
    CREATE STATISTICS places_height_statistics ON ((trail ->> 'maxElevationM')::float8) FROM places;
    ANALYZE places;
  `.execute(database);
}
