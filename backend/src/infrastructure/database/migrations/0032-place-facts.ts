import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE amenities (
      id text COLLATE "C" PRIMARY KEY,
      kind text NOT NULL CHECK (kind IN (
        'parking', 'water', 'toilets', 'picnic', 'shelter', 'hut', 'station'
      )),
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      name text,
      is_drinkable boolean,
      has_fee boolean,
      is_wheelchair_accessible boolean,
      capacity integer,
      elevation_m integer,
      website_url text
    );
    CREATE INDEX amenities_position_index ON amenities USING spgist (point(lon, lat));
    CREATE INDEX amenities_station_index ON amenities USING gist (point(lon, lat))
      WHERE kind = 'station';

    CREATE TABLE amenity_batches (
      file_path text NOT NULL,
      amenities json NOT NULL
    );

    CREATE TABLE communes (
      code text PRIMARY KEY,
      name text NOT NULL,
      department_code text NOT NULL,
      population integer,
      postcodes text[] NOT NULL,
      former_names text[] NOT NULL
    );

    CREATE TABLE commune_outlines (
      code text PRIMARY KEY,
      commune_code text NOT NULL REFERENCES communes,
      min_lon double precision NOT NULL,
      min_lat double precision NOT NULL,
      max_lon double precision NOT NULL,
      max_lat double precision NOT NULL,
      rings bytea NOT NULL
    );
    -- Coordinates do not compress.
    ALTER TABLE commune_outlines ALTER rings SET STORAGE EXTERNAL;

    CREATE TABLE bathing_sites (
      source_id text PRIMARY KEY,
      quality jsonb,
      season jsonb
    );

    ALTER TABLE places ADD COLUMN bathing_quality jsonb, ADD COLUMN bathing_season jsonb;
  `.execute(database);
}
