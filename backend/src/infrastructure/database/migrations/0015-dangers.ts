import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE dangers (
      id uuid PRIMARY KEY,
      place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
      user_id uuid REFERENCES users,
      type text NOT NULL,
      note text NOT NULL,
      note_check_reasons text[] NOT NULL DEFAULT '{}',
      photo_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      location geography(Point, 4326) NOT NULL
        GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lon, lat), 4326)::geography) STORED,
      status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'resolved', 'rejected')),
      observed_at timestamptz(3) NOT NULL,
      expires_at timestamptz(3),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX dangers_place_id_index ON dangers (place_id);
    CREATE INDEX dangers_user_id_index ON dangers (user_id);
    CREATE INDEX dangers_location_index ON dangers USING gist (location) WHERE status = 'active';
    CREATE INDEX dangers_expires_at_index ON dangers (expires_at) WHERE status = 'active';
  `.execute(database);
}
