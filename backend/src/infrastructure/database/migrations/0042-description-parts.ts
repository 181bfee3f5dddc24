import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE imported_places ADD COLUMN description_parts jsonb`.execute(database);
}
