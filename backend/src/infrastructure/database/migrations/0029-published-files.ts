import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE imported_files ADD COLUMN is_published boolean NOT NULL DEFAULT true
  `.execute(database);
}
