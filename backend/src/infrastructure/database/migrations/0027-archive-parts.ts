import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE offline_archives
      DROP CONSTRAINT offline_archives_status_check,
      ADD CHECK (status IN ('queued', 'building', 'paused', 'ready', 'failed')),
      ADD error_count integer NOT NULL DEFAULT 0,
      ADD map_version text,
      ADD tile_bytes integer NOT NULL DEFAULT 0,
      ADD tile_hash text NOT NULL DEFAULT '',
      ADD photo_ids uuid[] NOT NULL DEFAULT '{}',
      ADD danger_ids uuid[] NOT NULL DEFAULT '{}';

    CREATE TABLE offline_archive_parts (
      file_id uuid PRIMARY KEY,
      archive_id uuid REFERENCES offline_archives ON DELETE SET NULL,
      start_offset integer,
      size_bytes integer NOT NULL DEFAULT 0,
      tile_count integer NOT NULL DEFAULT 0,
      central_headers bytea NOT NULL DEFAULT ''
    );
    CREATE INDEX offline_archive_parts_archive_index ON offline_archive_parts (archive_id);

    INSERT INTO offline_archive_parts (file_id, archive_id, start_offset, size_bytes)
    SELECT file_id, id, CASE WHEN status = 'ready' THEN 0 END, size_bytes
    FROM offline_archives WHERE file_id IS NOT NULL;
  `.execute(database);
}
