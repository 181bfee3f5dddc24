import { type Kysely, sql } from 'kysely';

/** Few places have one of these as a best month, so a scan by popularity is slow to fill a page. */
const OFF_SEASON_MONTHS = [1, 2, 3, 4, 10, 11, 12];

export async function up(database: Kysely<unknown>): Promise<void> {
  // The scope `attributes` leaves out the columns that a review or a photo updates.
  await sql`
    ALTER TABLE place_revisions ADD COLUMN scope text NOT NULL DEFAULT 'all',
      DROP CONSTRAINT place_revisions_pkey, ADD PRIMARY KEY (scope, transaction_id);

    CREATE OR REPLACE FUNCTION record_place_revision() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        trigger_scope text := coalesce(TG_ARGV[0], 'all');
      BEGIN
        INSERT INTO place_revisions VALUES (pg_current_xact_id(), trigger_scope)
          ON CONFLICT DO NOTHING;
        IF FOUND THEN
          DELETE FROM place_revisions WHERE scope = trigger_scope AND transaction_id IN (
            SELECT transaction_id FROM place_revisions
            WHERE scope = trigger_scope AND transaction_id <> pg_current_xact_id()
            FOR UPDATE SKIP LOCKED
          );
        END IF;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER places_attribute_revision_trigger
      AFTER INSERT OR DELETE OR TRUNCATE OR UPDATE OF
        status, category, lat, lon, department_code, elevation_m, labels, market_weekdays,
        practical_info, trail
      ON places EXECUTE FUNCTION record_place_revision('attributes');
    CREATE TRIGGER place_weather_attribute_revision_trigger
      AFTER INSERT OR DELETE OR TRUNCATE OR UPDATE OF
        first_day, last_day, dated_keys, typical_keys, best_months, dated_codes, typical_codes
      ON place_weather EXECUTE FUNCTION record_place_revision('attributes');
  `.execute(database);

  // With `lat` and `lon`, a scan by popularity skips the places outside a box without reading them.
  await sql`
    DROP INDEX places_popularity_index, places_category_index;
    CREATE INDEX places_popularity_index ON places (popularity, id, lat, lon)
      WHERE status = 'published';
    CREATE INDEX places_category_index ON places (category, popularity, id, lat, lon)
      WHERE status = 'published';
  `.execute(database);

  for (const month of OFF_SEASON_MONTHS) {
    await sql`
      CREATE INDEX ${sql.id(`place_weather_month_${month}_index`)}
        ON place_weather (place_popularity, place_id) WHERE best_months && ${sql.lit(`{${month}}`)}
    `.execute(database);
  }
}
