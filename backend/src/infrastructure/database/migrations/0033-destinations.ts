import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The communes of existing rows were not taken from outlines, so they start as approximate.
  await sql`
    ALTER TABLE places
      ADD COLUMN access text NOT NULL DEFAULT 'unknown'
        CHECK (access IN ('open', 'exterior_only', 'closed', 'specialists', 'unknown')),
      ADD COLUMN is_imported_landmark boolean NOT NULL DEFAULT false,
      ADD COLUMN is_landmark boolean NOT NULL GENERATED ALWAYS AS
        (is_imported_landmark AND rating_count = 0 AND cover_photo_id IS NULL) STORED,
      ADD COLUMN parent_id uuid,
      ADD COLUMN alternative_id uuid,
      ADD COLUMN other_names text[] NOT NULL DEFAULT '{}',
      ADD COLUMN commune_code text,
      ADD COLUMN is_commune_approximate boolean NOT NULL DEFAULT true;
    ALTER TABLE places ALTER COLUMN is_commune_approximate SET DEFAULT false;
    UPDATE places SET is_commune_approximate = false WHERE name = commune;
    CREATE INDEX places_parent_id_index ON places (parent_id) WHERE parent_id IS NOT NULL;
  `.execute(database);
}
