import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // A user's photo raises community_score. An imported one does not: Commons also has private houses.
  await sql`
    CREATE TABLE place_corrections (
      file_path text PRIMARY KEY,
      corrections jsonb NOT NULL
    );
    ALTER TABLE places
      DROP COLUMN is_landmark,
      ADD COLUMN is_landmark boolean NOT NULL GENERATED ALWAYS AS
        (is_imported_landmark AND rating_count = 0 AND community_score = 0) STORED;
  `.execute(database);
}
