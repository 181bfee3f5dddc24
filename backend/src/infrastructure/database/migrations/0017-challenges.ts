import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE challenges (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      month text NOT NULL UNIQUE,
      theme_fr text NOT NULL,
      theme_en text NOT NULL,
      rules_fr text NOT NULL DEFAULT '',
      rules_en text NOT NULL DEFAULT '',
      starts_at timestamptz(3) NOT NULL,
      ends_at timestamptz(3) NOT NULL,
      is_result_recorded boolean NOT NULL DEFAULT false,
      winner_photo_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
      winning_vote_count integer,
      EXCLUDE USING gist (tstzrange(starts_at, ends_at) WITH &&)
    );

    ALTER TABLE photos
      ADD COLUMN purpose text CHECK (purpose IN ('challenge', 'danger')),
      ADD COLUMN challenge_id uuid REFERENCES challenges,
      ADD CHECK ((challenge_id IS NULL) = (purpose IS DISTINCT FROM 'challenge'));
    CREATE UNIQUE INDEX photos_challenge_entry_index ON photos (challenge_id, user_id)
      WHERE challenge_id IS NOT NULL;
  `.execute(database);
}
