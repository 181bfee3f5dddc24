import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE offline_archives (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      bbox double precision[] NOT NULL,
      scale smallint NOT NULL,
      status text NOT NULL DEFAULT 'queued'
        CHECK (status IN ('queued', 'building', 'ready', 'failed')),
      progress real NOT NULL DEFAULT 0,
      error_code text,
      client_hash bytea,
      file_id uuid,
      size_bytes integer NOT NULL DEFAULT 0,
      place_ids uuid[] NOT NULL DEFAULT '{}',
      content_hash text,
      data_version text,
      used_at timestamptz NOT NULL
    );
    CREATE INDEX offline_archives_bbox_index ON offline_archives (bbox);
  `.execute(database);
}
