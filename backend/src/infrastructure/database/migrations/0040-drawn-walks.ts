import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE trails ADD COLUMN unmatched_line geometry(MultiLineString, 4326);

    CREATE TABLE map_catalogue (hash text NOT NULL);
    CREATE UNIQUE INDEX map_catalogue_single_row_index ON map_catalogue ((true));
  `.execute(database);
}
