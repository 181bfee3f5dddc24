import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE towns ADD COLUMN aliases text[] NOT NULL DEFAULT '{}'`.execute(database);
}
