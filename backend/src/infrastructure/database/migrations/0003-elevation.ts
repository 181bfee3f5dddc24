import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE elevation_models (
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      file_path text NOT NULL UNIQUE,
      resolution_m real NOT NULL,
      bbox double precision[] NOT NULL,
      levels jsonb NOT NULL
    );

    CREATE TABLE elevation_blocks (
      model_id integer NOT NULL REFERENCES elevation_models ON DELETE CASCADE,
      level smallint NOT NULL,
      block_index integer NOT NULL,
      data bytea NOT NULL,
      PRIMARY KEY (model_id, level, block_index)
    );
    -- The data is already compressed.
    ALTER TABLE elevation_blocks ALTER data SET STORAGE EXTERNAL;

    ALTER TABLE places ADD is_elevation_estimated boolean NOT NULL DEFAULT false;
  `.execute(database);
}
