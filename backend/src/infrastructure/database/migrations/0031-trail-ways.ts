import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE trails ADD COLUMN matched_graph_id uuid`.execute(database);
}
