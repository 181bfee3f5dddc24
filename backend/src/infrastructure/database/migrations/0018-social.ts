import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The composite foreign key moves a reply with its review when an import merges two places.
  await sql`
    ALTER TABLE reviews ADD UNIQUE (id, place_id);

    CREATE TABLE replies (
      id uuid PRIMARY KEY,
      review_id uuid NOT NULL,
      place_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
      status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
      hidden_reason text CHECK (hidden_reason IN ('flags', 'check', 'moderator')),
      check_reasons text[] NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      FOREIGN KEY (review_id, place_id) REFERENCES reviews (id, place_id)
        ON UPDATE CASCADE ON DELETE CASCADE
    );
    CREATE INDEX replies_review_id_index ON replies (review_id, created_at, id);
    CREATE INDEX replies_user_id_index ON replies (user_id);
    CREATE INDEX replies_queue_index ON replies (created_at, id)
      WHERE hidden_reason IN ('flags', 'check');

    ALTER TABLE votes
      DROP CONSTRAINT votes_target_type_check,
      ADD CHECK (target_type IN ('photo', 'review', 'reply')),
      ADD COLUMN reply_id uuid REFERENCES replies ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'reply' THEN target_id END) STORED;
    CREATE INDEX votes_reply_id_index ON votes (reply_id) WHERE reply_id IS NOT NULL;

    ALTER TABLE notifications
      ADD COLUMN reply_id uuid REFERENCES replies ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN kind = 'reply' THEN subject_id END) STORED;
    CREATE INDEX notifications_reply_id_index ON notifications (reply_id) WHERE reply_id IS NOT NULL;

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX blocks_blocked_id_index ON blocks (blocked_id);

    CREATE TABLE user_reports (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      problem text NOT NULL,
      note text NOT NULL,
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'rejected')),
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX user_reports_user_id_index ON user_reports (user_id);
    CREATE INDEX user_reports_reported_user_id_index ON user_reports (reported_user_id);
    CREATE UNIQUE INDEX user_reports_open_index ON user_reports (reported_user_id, user_id)
      WHERE status = 'open';
  `.execute(database);
}
