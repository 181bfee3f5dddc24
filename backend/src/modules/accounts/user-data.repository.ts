import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** In the lock order of `runTransaction`. */
const CONTENT_TABLES = ['dangers', 'reviews', 'replies', 'photos'];

interface UserDataSection {
  /** The foreign key to `users` that the section covers, as `table.column`. */
  userColumn: string;
  selection: RawBuilder<unknown>;
}

/** The sections of a data export. A test fails when a foreign key to `users` has none. */
export const USER_DATA_SECTIONS: Record<string, UserDataSection> = {
  sessions: {
    userColumn: 'sessions.user_id',
    selection: sql`SELECT created_at, last_used_at FROM sessions`,
  },
  submissions: {
    userColumn: 'submissions.user_id',
    selection: sql`
      SELECT id, name, category, lat, lon, description_fr, description_en, status, verdict, reasons,
        created_at, (SELECT ST_AsGeoJSON(line)::json FROM trails WHERE place_id = id) AS track
      FROM submissions JOIN places ON places.id = place_id`,
  },
  photos: {
    userColumn: 'photos.user_id',
    selection: sql`
      SELECT photos.id, place_id, name AS place_name, photos.status, hidden_reason, photos.created_at,
        purpose, challenges.month AS challenge_month, photos.id = winner_photo_id AS is_winner
      FROM photos LEFT JOIN places ON places.id = place_id
        LEFT JOIN challenges ON challenges.id = challenge_id`,
  },
  reviews: {
    userColumn: 'reviews.user_id',
    selection: sql`
      SELECT reviews.id, place_id, name AS place_name, rating, text, visit_month, reviews.status,
        hidden_reason, reviews.created_at, edited_at
      FROM reviews JOIN places ON places.id = place_id`,
  },
  replies: {
    userColumn: 'replies.user_id',
    selection: sql`
      SELECT id, review_id, place_id, text, status, hidden_reason, created_at FROM replies`,
  },
  blocks: {
    userColumn: 'blocks.blocker_id',
    selection: sql`
      SELECT display_name, blocks.created_at FROM blocks JOIN users ON users.id = blocked_id`,
  },
  userReports: {
    userColumn: 'user_reports.user_id',
    selection: sql`
      SELECT user_reports.id, display_name, problem, note, user_reports.created_at
      FROM user_reports JOIN users ON users.id = reported_user_id`,
  },
  votes: {
    userColumn: 'votes.user_id',
    selection: sql`SELECT target_type, target_id, kind, created_at FROM votes`,
  },
  dangers: {
    userColumn: 'dangers.user_id',
    selection: sql`
      SELECT id, place_id, type, note, photo_id, lat, lon, status, observed_at, expires_at, created_at
      FROM dangers`,
  },
  listingReports: {
    userColumn: 'listing_reports.user_id',
    selection: sql`SELECT id, place_id, problem, note, status, created_at FROM listing_reports`,
  },
  notifications: {
    userColumn: 'notifications.user_id',
    selection: sql`SELECT payload, is_read, created_at FROM notifications`,
  },
  notificationSettings: {
    userColumn: 'notification_settings.user_id',
    selection: sql`SELECT kind, is_enabled FROM notification_settings`,
  },
  alertPositions: {
    userColumn: 'alert_positions.user_id',
    selection: sql`SELECT lat, lon, updated_at FROM alert_positions`,
  },
  decisionsReceived: {
    userColumn: 'moderation_decisions.author_id',
    selection: sql`
      SELECT target_type, target_id, place_name, action, reason, previous_values, created_at
      FROM moderation_decisions`,
  },
  removalFingerprints: {
    userColumn: 'removal_fingerprints.user_id',
    selection: sql`
      SELECT target_type, target_id, kind, hash, parent_id, ST_AsGeoJSON(location)::json AS location
      FROM removal_fingerprints`,
  },
  decisionsMade: {
    userColumn: 'moderation_decisions.moderator_id',
    selection: sql`SELECT target_type, action, reason, created_at FROM moderation_decisions`,
  },
};

/** Foreign keys to `users` that are not exported: the rows would expose a blocker or a reporter. */
export const UNEXPORTED_USER_COLUMNS = ['blocks.blocked_id', 'user_reports.reported_user_id'];

export async function readUserData(
  database: Database,
  userId: string,
): Promise<Record<string, unknown[]>> {
  const rowsBySection: Record<string, unknown[]> = {};
  for (const [name, { userColumn, selection }] of Object.entries(USER_DATA_SECTIONS)) {
    const query = sql`${selection} WHERE ${sql.ref(userColumn)} = ${userId}`;
    rowsBySection[name] = (await query.execute(database)).rows;
  }
  return rowsBySection;
}

/**
 * Locks the content of `userId`, while others can still reference the user: a reply or a vote that
 * has locked some of that content may be about to notify its author.
 */
export async function lockUserContent(transaction: Database, userId: string): Promise<void> {
  // Two deletions would each cascade to the other user's replies, so they run one at a time.
  await sql`SELECT pg_advisory_xact_lock(hashtext('account deletion'))`.execute(transaction);
  await sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`.execute(transaction);
  await sql`
    SELECT FROM submissions JOIN places ON id = place_id
    WHERE user_id = ${userId} AND status <> 'published' ORDER BY id FOR UPDATE OF places
  `.execute(transaction);
  for (const table of CONTENT_TABLES) {
    await sql`
      SELECT FROM ${sql.table(table)} WHERE user_id = ${userId} ORDER BY id FOR UPDATE
    `.execute(transaction);
  }
}
