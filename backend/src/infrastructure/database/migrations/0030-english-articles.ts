import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE places ADD COLUMN wikipedia_en_url text`.execute(database);
}
