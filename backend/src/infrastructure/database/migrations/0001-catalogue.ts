import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE places (
      id uuid PRIMARY KEY,
      name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 80),
      category text NOT NULL CHECK (category IN (
        'beach', 'waterfall', 'castle', 'museum', 'trail', 'village', 'cave', 'lake', 'panorama',
        'viewpoint', 'market', 'monument', 'natural_site'
      )),
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      commune text,
      department_code text,
      department text,
      region text,
      description_fr text CHECK (char_length(description_fr) <= 2000),
      description_en text CHECK (char_length(description_en) <= 2000),
      elevation_m integer,
      labels text[] NOT NULL DEFAULT '{}',
      market_weekdays smallint[] NOT NULL DEFAULT '{}',
      wikipedia_url text,
      credits jsonb NOT NULL DEFAULT '[]',
      status text NOT NULL CHECK (status IN ('pending', 'published', 'rejected')),
      source text NOT NULL CHECK (source IN ('catalogue', 'community')),
      rating_avg real,
      rating_count integer NOT NULL DEFAULT 0,
      notability integer NOT NULL DEFAULT 0,
      community_score integer NOT NULL DEFAULT 0,
      popularity integer NOT NULL GENERATED ALWAYS AS (notability + community_score) STORED,
      cover_photo_id uuid,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    -- No query filters on these columns, and sorting their samples is half the cost of ANALYZE.
    ALTER TABLE places ALTER description_fr SET STATISTICS 0, ALTER description_en SET STATISTICS 0,
      ALTER wikipedia_url SET STATISTICS 0, ALTER credits SET STATISTICS 0;

    CREATE TABLE photos (
      id uuid PRIMARY KEY,
      place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
      width integer NOT NULL,
      height integer NOT NULL,
      status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
      credit jsonb,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX photos_place_id_index ON photos (place_id, created_at, id);

    ALTER TABLE places ADD FOREIGN KEY (cover_photo_id) REFERENCES photos ON DELETE SET NULL;
    CREATE INDEX places_cover_photo_id_index ON places (cover_photo_id)
      WHERE cover_photo_id IS NOT NULL;

    CREATE TABLE towns (
      id integer PRIMARY KEY,
      name text NOT NULL,
      department text,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      population integer NOT NULL,
      elevation_m integer
    );

    CREATE TABLE imported_files (
      path text PRIMARY KEY,
      sha256 text NOT NULL,
      attribution text,
      imported_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE source_records (
      source_id text COLLATE "C" NOT NULL,
      file_path text NOT NULL,
      position text NOT NULL,
      record json NOT NULL
    );
    CREATE INDEX source_records_source_id_index ON source_records (source_id);

    CREATE TABLE gazetteer_entries (
      id integer PRIMARY KEY,
      name text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      feature_code text NOT NULL,
      department_code text,
      commune_code text,
      population integer NOT NULL,
      elevation_m integer,
      is_bundled boolean NOT NULL
    );

    CREATE TABLE boundaries (
      kind text NOT NULL CHECK (kind IN ('region', 'department', 'land')),
      code text NOT NULL,
      name text NOT NULL,
      geometry jsonb NOT NULL,
      PRIMARY KEY (kind, code)
    );

    CREATE TABLE imported_photos (
      id uuid PRIMARY KEY,
      source_id text NOT NULL,
      file_path text NOT NULL,
      sort_index integer NOT NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      credit jsonb NOT NULL
    );

    CREATE TABLE imported_places (
      place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
      source_ids text[] NOT NULL,
      content_hash text NOT NULL,
      status_before_withdrawal text
    );

    CREATE TABLE place_redirects (
      old_place_id uuid PRIMARY KEY,
      place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE
    );
  `.execute(database);
}
