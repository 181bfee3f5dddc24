import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // EXTERNAL storage skips TOAST compression, which is slow and gains little on these values.
  await sql`
    CREATE TABLE forecast_runs (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      model text NOT NULL UNIQUE,
      run_time timestamptz NOT NULL,
      is_demo boolean NOT NULL,
      grid jsonb NOT NULL,
      terrain bytea NOT NULL,
      cell_types bytea NOT NULL
    );

    CREATE TABLE forecast_aggregates (
      run_id uuid NOT NULL REFERENCES forecast_runs ON DELETE CASCADE,
      date date NOT NULL,
      end_time timestamptz NOT NULL,
      is_complete boolean NOT NULL,
      cell_values bytea NOT NULL,
      PRIMARY KEY (run_id, end_time)
    );
    ALTER TABLE forecast_aggregates ALTER COLUMN cell_values SET STORAGE EXTERNAL;
  `.execute(database);
}
