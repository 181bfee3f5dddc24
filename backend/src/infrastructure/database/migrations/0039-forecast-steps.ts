import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The blocks are compressed already.
  await sql`
    ALTER TABLE forecast_runs ADD COLUMN step_layout jsonb;

    CREATE TABLE forecast_step_blocks (
      run_id uuid NOT NULL REFERENCES forecast_runs ON DELETE CASCADE,
      block_index integer NOT NULL,
      data bytea NOT NULL,
      PRIMARY KEY (run_id, block_index)
    );
    ALTER TABLE forecast_step_blocks ALTER COLUMN data SET STORAGE EXTERNAL;
  `.execute(database);
}
