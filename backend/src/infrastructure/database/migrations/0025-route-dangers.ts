import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE dangers
      ADD COLUMN is_on_route boolean NOT NULL DEFAULT false,
      ADD COLUMN route_commune text;
    CREATE INDEX notifications_danger_index ON notifications (subject_id) WHERE kind = 'danger';
  `.execute(database);
}
