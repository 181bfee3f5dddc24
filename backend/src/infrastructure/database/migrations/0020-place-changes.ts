import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // A transaction logs the positions of its first 1,000 changed rows of a table, then one row with
  // no position. A transaction-local setting counts them.
  await sql`
    DROP FUNCTION record_place_revision CASCADE;
    DROP TABLE place_revisions;

    CREATE TABLE place_changes (
      table_name text NOT NULL,
      lon double precision,
      lat double precision,
      transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
      created_at timestamptz NOT NULL DEFAULT clock_timestamp()
    );
    CREATE INDEX place_changes_transaction_id_index ON place_changes (transaction_id);
    CREATE INDEX place_changes_created_at_index ON place_changes (created_at);

    CREATE FUNCTION log_place_change() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        max_row_count CONSTANT integer := 1000;
        setting_name text := 'vadrouille.changed_' || TG_TABLE_NAME;
        changed_row_count integer := coalesce(nullif(current_setting(setting_name, true), ''), '0');
      BEGIN
        IF changed_row_count > max_row_count THEN
          RETURN NULL;
        END IF;
        PERFORM set_config(setting_name, (changed_row_count + 1)::text, true);

        IF changed_row_count = 0 THEN
          DELETE FROM place_changes WHERE ctid = ANY(ARRAY(
            SELECT ctid FROM place_changes WHERE created_at < now() - interval '7 days'
            FOR UPDATE SKIP LOCKED
          ));
        END IF;

        IF changed_row_count = max_row_count OR TG_OP = 'TRUNCATE' THEN
          INSERT INTO place_changes VALUES (TG_TABLE_NAME);
        ELSIF TG_TABLE_NAME = 'places' THEN
          INSERT INTO place_changes
          SELECT TG_TABLE_NAME, OLD.lon, OLD.lat WHERE TG_OP <> 'INSERT'
          UNION SELECT TG_TABLE_NAME, NEW.lon, NEW.lat WHERE TG_OP <> 'DELETE';
        ELSE
          INSERT INTO place_changes
          SELECT TG_TABLE_NAME, lon, lat FROM places WHERE id = coalesce(NEW.place_id, OLD.place_id);
        END IF;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER places_change_trigger AFTER INSERT OR UPDATE OR DELETE
      ON places FOR EACH ROW EXECUTE FUNCTION log_place_change();
    CREATE TRIGGER places_truncate_trigger AFTER TRUNCATE
      ON places EXECUTE FUNCTION log_place_change();
    CREATE TRIGGER place_weather_change_trigger AFTER INSERT OR DELETE OR UPDATE OF
        first_day, last_day, dated_keys, typical_keys, best_months, dated_codes, typical_codes
      ON place_weather FOR EACH ROW EXECUTE FUNCTION log_place_change();
    CREATE TRIGGER place_weather_truncate_trigger AFTER TRUNCATE
      ON place_weather EXECUTE FUNCTION log_place_change();
  `.execute(database);

  // The number of published places is the sum of the rows. A writer merges those that are not
  // locked. With a single row, every writer would wait for the lock that a long import holds.
  await sql`
    CREATE TABLE published_place_counts (place_count integer NOT NULL);

    CREATE FUNCTION count_published_places() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        difference integer := 0;
      BEGIN
        IF TG_OP = 'TRUNCATE' THEN
          DELETE FROM published_place_counts;
        END IF;
        IF TG_OP IN ('INSERT', 'UPDATE') THEN
          difference := (SELECT count(*) FROM new_places WHERE status = 'published');
        END IF;
        IF TG_OP IN ('UPDATE', 'DELETE') THEN
          difference := difference - (SELECT count(*) FROM old_places WHERE status = 'published');
        END IF;
        IF difference <> 0 THEN
          WITH merged AS (
            DELETE FROM published_place_counts WHERE ctid = ANY(ARRAY(
              SELECT ctid FROM published_place_counts FOR UPDATE SKIP LOCKED
            )) RETURNING place_count
          )
          INSERT INTO published_place_counts
          SELECT coalesce(sum(place_count), 0) + difference FROM merged;
        END IF;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER places_insert_count_trigger AFTER INSERT ON places
      REFERENCING NEW TABLE AS new_places EXECUTE FUNCTION count_published_places();
    CREATE TRIGGER places_update_count_trigger AFTER UPDATE ON places
      REFERENCING OLD TABLE AS old_places NEW TABLE AS new_places
      EXECUTE FUNCTION count_published_places();
    CREATE TRIGGER places_delete_count_trigger AFTER DELETE ON places
      REFERENCING OLD TABLE AS old_places EXECUTE FUNCTION count_published_places();
    CREATE TRIGGER places_truncate_count_trigger AFTER TRUNCATE ON places
      EXECUTE FUNCTION count_published_places();

    INSERT INTO published_place_counts SELECT count(*) FROM places WHERE status = 'published';
  `.execute(database);
}
