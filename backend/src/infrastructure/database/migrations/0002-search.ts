import { type Kysely, sql } from 'kysely';

const CATEGORIES = `beach waterfall castle museum trail village cave lake panorama viewpoint market
  monument natural_site`.split(/\s+/);

export async function up(database: Kysely<unknown>): Promise<void> {
  // Every search scans a GIN index's whole pending list, so gin_pending_list_limit (kB) is low.
  await sql`
    ALTER TABLE places
      ADD COLUMN location geography(Point, 4326) NOT NULL
        GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lon, lat), 4326)::geography) STORED,
      ADD COLUMN search_vector tsvector;

    CREATE INDEX places_popularity_index ON places (popularity, id) WHERE status = 'published';
    CREATE INDEX places_category_index ON places (category, popularity, id)
      WHERE status = 'published';
    CREATE INDEX places_department_index ON places (department_code) WHERE status = 'published';
    CREATE INDEX places_lat_lon_index ON places (lat, lon) WHERE status = 'published';
    CREATE INDEX places_location_index ON places USING gist (location) WHERE status = 'published';
    CREATE INDEX places_popular_location_index ON places USING gist (location)
      WHERE status = 'published' AND popularity >= 400;
    CREATE INDEX places_search_index ON places USING gin (search_vector)
      WITH (gin_pending_list_limit = 256) WHERE status = 'published';
    CREATE INDEX places_popular_search_index ON places USING gin (search_vector)
      WITH (fastupdate = off) WHERE status = 'published' AND popularity >= 400;

    CREATE TABLE search_words (
      word text COLLATE "C" PRIMARY KEY,
      deletion_keys text[] COLLATE "C" NOT NULL
    );
    CREATE INDEX search_words_deletion_keys_index ON search_words USING gin (deletion_keys)
      WITH (gin_pending_list_limit = 256);

    ALTER TABLE towns ADD COLUMN search_vector tsvector;
    CREATE INDEX towns_search_index ON towns USING gin (search_vector)
      WITH (gin_pending_list_limit = 256);
    CREATE INDEX towns_populous_search_index ON towns USING gin (search_vector)
      WITH (fastupdate = off) WHERE population >= 5000;
  `.execute(database);

  // A nearest-neighbour scan of one index on (location, category) is three times slower.
  for (const category of CATEGORIES) {
    await sql`
      CREATE INDEX ${sql.id(`places_${category}_location_index`)} ON places USING gist (location)
        WHERE status = 'published' AND category = ${sql.lit(category)}
    `.execute(database);
  }
}
