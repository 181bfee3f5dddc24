import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Photos and reviews do not cascade from users: their files and ratings need the application.
  await sql`
    ALTER TABLE photos
      ALTER COLUMN place_id DROP NOT NULL,
      ADD COLUMN user_id uuid REFERENCES users,
      ADD COLUMN perceptual_hash bit(256),
      ADD COLUMN hidden_reason text CHECK (hidden_reason IN ('flags', 'check', 'moderator')),
      ADD COLUMN check_reasons text[] NOT NULL DEFAULT '{}';
    CREATE INDEX photos_user_id_index ON photos (user_id, created_at, id);
    CREATE INDEX photos_status_index ON photos (status, created_at, id);

    CREATE TABLE reviews (
      id uuid PRIMARY KEY,
      place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
      text text NOT NULL DEFAULT '' CHECK (char_length(text) <= 1000),
      visit_month text,
      status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
      hidden_reason text CHECK (hidden_reason IN ('flags', 'check', 'moderator')),
      check_reasons text[] NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      edited_at timestamptz(3),
      UNIQUE (user_id, place_id)
    );
    CREATE INDEX reviews_place_id_index ON reviews (place_id, created_at, id);
    CREATE INDEX reviews_status_index ON reviews (status, created_at, id);

    CREATE TABLE votes (
      target_type text NOT NULL CHECK (target_type IN ('photo', 'review')),
      target_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text CHECK (kind IN ('helpful', 'flag')),
      is_flag_dismissed boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      photo_id uuid REFERENCES photos ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'photo' THEN target_id END) STORED,
      review_id uuid REFERENCES reviews ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'review' THEN target_id END) STORED,
      PRIMARY KEY (target_id, target_type, user_id),
      CHECK (kind IS NOT NULL OR is_flag_dismissed)
    );
    CREATE INDEX votes_user_id_index ON votes (user_id);
    CREATE INDEX votes_photo_id_index ON votes (photo_id) WHERE photo_id IS NOT NULL;
    CREATE INDEX votes_review_id_index ON votes (review_id) WHERE review_id IS NOT NULL;

    CREATE TABLE submissions (
      place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
      user_id uuid REFERENCES users ON DELETE SET NULL,
      verdict text CHECK (verdict IN ('approve', 'reject', 'review')),
      reasons text[] NOT NULL DEFAULT '{}',
      checked_at timestamptz(3),
      published_at timestamptz(3)
    );
    CREATE INDEX submissions_user_id_index ON submissions (user_id);
    CREATE INDEX submissions_published_at_index ON submissions (published_at, place_id);
    CREATE INDEX places_pending_index ON places (created_at, id) WHERE status = 'pending';
  `.execute(database);
}
