import { type RawBuilder, sql } from 'kysely';

/** True unless `viewerId` has blocked the user in `userIdColumn`, a table-qualified column. */
export function buildUnblockedCondition(
  userIdColumn: string,
  viewerId?: string,
): RawBuilder<boolean> {
  if (!viewerId) return sql`true`;
  return sql`NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${sql.ref(userIdColumn)}
  )`;
}
