import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // An area's places are ranked from an index alone, and only the page's rows are read.
  await sql`
    DROP INDEX places_lat_lon_index, places_popularity_index, places_category_index;
    CREATE INDEX places_lat_lon_index ON places (lat, lon, popularity) INCLUDE (id, category)
      WHERE status = 'published';
    CREATE INDEX places_popularity_index ON places (popularity, id, lat, lon)
      INCLUDE (department_code) WHERE status = 'published';
    CREATE INDEX places_category_index ON places (category, popularity, id, lat, lon)
      INCLUDE (department_code) WHERE status = 'published';
  `.execute(database);

  // With these copies, weather combines with a category or an area without a join. The trigger is
  // deferred: locking a weather row before `acquireRefreshLock` would deadlock with an import.
  await sql`
    CREATE UNLOGGED TABLE located_weather AS
      SELECT place_weather.*, category, lat, lon FROM place_weather JOIN places ON id = place_id;
    TRUNCATE place_weather;
    DROP INDEX place_weather_keys_index;
    ALTER TABLE place_weather ADD COLUMN place_category text NOT NULL,
      ADD COLUMN place_lat double precision NOT NULL, ADD COLUMN place_lon double precision NOT NULL;
    INSERT INTO place_weather SELECT * FROM located_weather ORDER BY place_popularity, place_id;
    DROP TABLE located_weather;

    CREATE INDEX place_weather_keys_index ON place_weather
      USING gin (dated_keys, typical_keys, best_months);
    CREATE INDEX place_weather_category_index
      ON place_weather (place_category, place_popularity, place_id);
    CREATE INDEX place_weather_position_index
      ON place_weather (place_category, floor(place_lat * 4), place_lon, place_lat, place_popularity)
      INCLUDE (place_id, first_day, dated_codes, typical_codes);

    DROP FUNCTION copy_place_popularity CASCADE;
    CREATE FUNCTION copy_place_columns() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE place_weather
        SET place_popularity = NEW.popularity, place_category = NEW.category,
          place_lat = NEW.lat, place_lon = NEW.lon
        WHERE place_id = NEW.id;
        RETURN NULL;
      END
    $$;
    CREATE CONSTRAINT TRIGGER places_copy_trigger AFTER UPDATE ON places
      INITIALLY DEFERRED FOR EACH ROW
      WHEN ((OLD.popularity, OLD.category, OLD.lat, OLD.lon)
        <> (NEW.popularity, NEW.category, NEW.lat, NEW.lon))
      EXECUTE FUNCTION copy_place_columns();
    ANALYZE place_weather;
  `.execute(database);
}
