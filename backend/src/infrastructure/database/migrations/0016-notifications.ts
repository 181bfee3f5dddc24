import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE notifications (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      kind text NOT NULL,
      subject_id uuid NOT NULL,
      payload jsonb NOT NULL,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (subject_id, kind, user_id)
    );
    CREATE INDEX notifications_inbox_index ON notifications (user_id, created_at, id);

    CREATE TABLE notification_settings (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL,
      is_enabled boolean NOT NULL,
      PRIMARY KEY (user_id, kind)
    );

    CREATE TABLE alert_positions (
      session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      lon double precision NOT NULL,
      lat double precision NOT NULL,
      updated_at timestamptz(3) NOT NULL
    );
    CREATE INDEX alert_positions_user_id_index ON alert_positions (user_id);
    CREATE INDEX alert_positions_point_index ON alert_positions
      USING gist ((ST_Point(lon, lat)::geography));

    -- Covers sign-out, expiry and account deletion alike.
    CREATE FUNCTION publish_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_notify(
        'live_events', json_build_object('userId', OLD.user_id, 'endedSessionId', OLD.id)::text
      );
      RETURN NULL;
    END $$;
    CREATE TRIGGER sessions_publish_end AFTER DELETE ON sessions
      FOR EACH ROW EXECUTE FUNCTION publish_session_end();
  `.execute(database);
}
