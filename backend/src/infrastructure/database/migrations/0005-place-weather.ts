import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE place_weather (
      place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
      place_popularity integer NOT NULL,
      first_day integer NOT NULL,
      last_day integer NOT NULL,
      dated_keys integer[] NOT NULL,
      typical_keys smallint[] NOT NULL,
      best_months smallint[] NOT NULL,
      dated_codes smallint[] NOT NULL,
      typical_codes smallint[] NOT NULL
    );
    CREATE INDEX place_weather_popularity_index ON place_weather (place_popularity, place_id);
    CREATE INDEX place_weather_first_day_index ON place_weather (first_day);
    CREATE INDEX place_weather_last_day_index ON place_weather (last_day);
    CREATE INDEX place_weather_keys_index ON place_weather
      USING gin (dated_keys, typical_keys, best_months);

    CREATE FUNCTION copy_place_popularity() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE place_weather SET place_popularity = NEW.popularity WHERE place_id = NEW.id;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER places_popularity_trigger AFTER UPDATE ON places FOR EACH ROW
      WHEN (OLD.popularity <> NEW.popularity) EXECUTE FUNCTION copy_place_popularity();
  `.execute(database);
}
