import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE dangers
      ADD COLUMN is_on_route boolean NOT NULL DEFAULT false,
      ADD COLUMN route_commune text;
    CREATE INDEX notifications_danger_index ON notifications (subject_id) WHERE kind = 'danger';
    -- The check of a note or a review reads the localities around its position.
    CREATE INDEX gazetteer_entries_position_index ON gazetteer_entries (lat, lon);
  `.execute(database);
}
