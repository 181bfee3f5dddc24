import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // `places.trail` contains the statistics that lists show and filter on, so they need no join.
  await sql`
    ALTER TABLE source_records ADD COLUMN track_hash text, ADD COLUMN track_data bytea;
    CREATE INDEX source_records_track_hash_index ON source_records (track_hash)
      WHERE track_hash IS NOT NULL;
    ALTER TABLE imported_places ADD COLUMN track_hash text;

    ALTER TABLE places ADD COLUMN trail jsonb;
    CREATE STATISTICS places_trail_statistics (mcv) ON
      category, (trail ->> 'difficulty'), (trail ->> 'isLoop') FROM places;

    CREATE TABLE trails (
      place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
      track_hash text,
      track_data bytea NOT NULL,
      latest_model_id integer,
      line geography(MultiLineString, 4326) NOT NULL
    );
    CREATE INDEX trails_line_index ON trails USING gist (line);
  `.execute(database);
}
