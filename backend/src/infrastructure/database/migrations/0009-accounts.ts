import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE CHECK (email = lower(email)),
      display_name text,
      locale text NOT NULL CHECK (locale IN ('fr', 'en')),
      role text NOT NULL DEFAULT 'explorer' CHECK (role IN ('explorer', 'moderator')),
      terms_accepted_at timestamptz(3),
      suspension_reason text,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX users_suspended_index ON users (created_at, id)
      WHERE suspension_reason IS NOT NULL;

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token_hash bytea NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      last_used_at timestamptz(3) NOT NULL
    );
    CREATE INDEX sessions_user_id_index ON sessions (user_id);

    CREATE TABLE sign_in_codes (
      email_hash bytea PRIMARY KEY,
      code_hash bytea NOT NULL,
      locale text NOT NULL,
      failed_attempt_count integer NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );

    CREATE TABLE rate_limits (
      key_hash bytea PRIMARY KEY,
      hit_times timestamptz(3)[] NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
  `.execute(database);
}
