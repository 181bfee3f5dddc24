import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/database';

/** In the lock order of `runTransaction`. */
const CONTENT_TABLES = ['dangers', 'reviews', 'replies', 'photos'];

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
