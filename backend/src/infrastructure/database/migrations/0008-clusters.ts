import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Each writing transaction adds a row, so the visible rows change when it commits. With a single
  // counter row, every writer would wait for the row lock that a long import holds.
  await sql`
    CREATE TABLE place_revisions (transaction_id xid8 PRIMARY KEY);

    CREATE FUNCTION record_place_revision() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO place_revisions VALUES (pg_current_xact_id()) ON CONFLICT DO NOTHING;
        IF FOUND THEN
          DELETE FROM place_revisions WHERE transaction_id IN (
            SELECT transaction_id FROM place_revisions
            WHERE transaction_id <> pg_current_xact_id() FOR UPDATE SKIP LOCKED
          );
        END IF;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER places_revision_trigger AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE
      ON places EXECUTE FUNCTION record_place_revision();
    CREATE TRIGGER place_weather_revision_trigger AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE
      ON place_weather EXECUTE FUNCTION record_place_revision();
  `.execute(database);
}
