import type { Database } from '@vadrouille/backend/infrastructure/database/database';
import { sql } from 'kysely';
import { vi } from 'vitest';

/** Resolves once `sessionCount` sessions of the database are waiting for a lock. */
export async function waitForBlockedSessions(database: Database, sessionCount = 1) {
  const blockedSessions = sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(
    async () => (await blockedSessions.execute(database)).rows.length >= sessionCount,
    30_000,
  );
}
