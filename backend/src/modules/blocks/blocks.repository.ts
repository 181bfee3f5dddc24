import type { Author } from '@vadrouille/domain/contributions/author';
import { sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import { buildUnblockedCondition } from './blocks.sql';
import type { Block } from './blocks.tables';

export async function isBlocked(database: Database, block: Block): Promise<boolean> {
  const row = await database
    .selectFrom('blocks')
    .select('blockedId')
    .where((builder) => builder.and(block))
    .executeTakeFirst();
  return row !== undefined;
}

/** Does nothing when the block exists. */
export async function insertBlock(
  database: Database,
  block: Block,
  createdAt: Date,
): Promise<void> {
  await database
    .insertInto('blocks')
    .values({ ...block, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(database: Database, block: Block): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((builder) => builder.and(block))
    .execute();
}

/** Lists the users that `blockerId` has blocked, latest block first. */
export function listBlockedUserRows(
  database: Database,
  blockerId: string,
  range: CreationRange,
): Promise<(Author & { createdAt: Date })[]> {
  const selection = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId);
  return applyCreationRange(selection, ['blocks.createdAt', 'users.id'], range).execute();
}

interface BlockedCoverRow {
  photoId: string;
  /** The place's first photo by a user who is not blocked. */
  replacementId: string | null;
}

/** Lists the cover photos that are by users whom `blockerId` has blocked. */
export async function listBlockedCoverRows(
  database: Database,
  blockerId: string,
): Promise<BlockedCoverRow[]> {
  const { rows } = await sql<BlockedCoverRow>`
    SELECT covers.id AS photo_id, (
      SELECT id FROM photos WHERE place_id = covers.place_id AND status = 'visible'
        AND ${buildUnblockedCondition('photos.userId', blockerId)}
      ORDER BY credit IS NULL, created_at, id LIMIT 1
    ) AS replacement_id
    FROM blocks JOIN photos AS covers ON covers.user_id = blocked_id
      JOIN places ON places.id = covers.place_id AND cover_photo_id = covers.id
    WHERE blocker_id = ${blockerId} AND places.status = 'published'
  `.execute(database);
  return rows;
}
