import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // A database that has places also has the job queue, which is created after the first migration.
  await sql`
    ALTER TABLE places ADD COLUMN market_schedule jsonb;
    ALTER TABLE place_weather RENAME COLUMN best_months TO suitable_months;

    DO $$ BEGIN
      IF EXISTS (SELECT FROM places) AND to_regnamespace('graphile_worker') IS NOT NULL THEN
        PERFORM graphile_worker.add_job('refresh_derived_columns');
      END IF;
    END $$;
  `.execute(database);
}
