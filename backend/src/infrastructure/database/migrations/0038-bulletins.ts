import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // `places.alerts` copies the orange and red ratings, so that lists need no join.
  await sql`
    CREATE TABLE bulletins (
      kind text NOT NULL CHECK (kind IN ('vigilance', 'fire', 'avalanche')),
      zone_code text NOT NULL,
      zone_name text NOT NULL,
      issued_at timestamptz NOT NULL,
      starts_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL,
      ratings jsonb NOT NULL,
      is_demo boolean NOT NULL,
      PRIMARY KEY (kind, zone_code, ends_at)
    );

    CREATE TABLE bulletin_zones (
      kind text NOT NULL CHECK (kind IN ('department', 'massif')),
      code text NOT NULL,
      name text NOT NULL,
      area geometry(Geometry, 4326) NOT NULL,
      PRIMARY KEY (kind, code)
    );
    CREATE INDEX bulletin_zones_area_index ON bulletin_zones USING gist (area);

    ALTER TABLE places ADD COLUMN alerts jsonb;
  `.execute(database);
}
