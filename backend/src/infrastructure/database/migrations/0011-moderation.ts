import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE listing_reports (
      id uuid PRIMARY KEY,
      place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      problem text NOT NULL,
      note text NOT NULL,
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'rejected')),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX listing_reports_place_id_index ON listing_reports (place_id);
    CREATE INDEX listing_reports_user_id_index ON listing_reports (user_id);
    CREATE INDEX listing_reports_open_index ON listing_reports (created_at, id)
      WHERE status = 'open';

    CREATE TABLE moderation_decisions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      moderator_id uuid REFERENCES users ON DELETE SET NULL,
      author_id uuid REFERENCES users ON DELETE CASCADE,
      target_type text NOT NULL,
      target_id uuid NOT NULL,
      action text NOT NULL,
      reason text NOT NULL,
      place_name text,
      previous_values jsonb NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX moderation_decisions_created_at_index ON moderation_decisions (created_at, id);
    CREATE INDEX moderation_decisions_moderator_id_index ON moderation_decisions (moderator_id);
    CREATE INDEX moderation_decisions_author_id_index ON moderation_decisions (author_id);
    CREATE INDEX moderation_decisions_target_id_index ON moderation_decisions (target_id);

    CREATE INDEX photos_queue_index ON photos (created_at, id)
      WHERE hidden_reason IN ('flags', 'check');
    CREATE INDEX reviews_queue_index ON reviews (created_at, id)
      WHERE hidden_reason IN ('flags', 'check');

    ALTER TABLE imported_places ADD COLUMN overrides jsonb;
  `.execute(database);
}
