import { type Insertable, sql } from 'kysely';

import {
  applyCreationRange,
  type CreationRange,
} from '../../infrastructure/database/creation-order';
import type { Database } from '../../infrastructure/database/database';
import {
  buildReadableCondition,
  REPLY_ORDER_COLUMNS,
  type ReplyRow,
  selectReplies,
} from './replies.sql';
import type { RepliesTable } from './reviews.tables';

export function findReply(database: Database, id: string): Promise<ReplyRow | undefined> {
  return selectReplies(database).where('replies.id', '=', id).executeTakeFirst();
}

/** Lists the replies to `reviewId` that `viewerId` may read, oldest first. */
export function listRepliesOfReview(
  database: Database,
  reviewId: string,
  range: CreationRange,
  viewerId?: string,
): Promise<ReplyRow[]> {
  const selection = selectReplies(database, viewerId)
    .where('replies.reviewId', '=', reviewId)
    .where(buildReadableCondition(viewerId));
  return applyCreationRange(selection, REPLY_ORDER_COLUMNS, range, 'asc').execute();
}

/** Lists who else replied visibly before `reply`, unless they block its author or `reviewerId`. */
export async function listEarlierAuthorIds(
  database: Database,
  reply: ReplyRow,
  reviewerId: string,
): Promise<string[]> {
  const excludedIds = [reply.userId, reviewerId];
  const { rows } = await sql<{ userId: string }>`
    SELECT user_id FROM replies
    WHERE review_id = ${reply.reviewId} AND status = 'visible' AND created_at <= ${reply.createdAt}
      AND user_id <> ALL(${excludedIds})
    EXCEPT SELECT blocker_id FROM blocks WHERE blocked_id = ANY(${excludedIds})
  `.execute(database);
  return rows.map(({ userId }) => userId);
}

/** Does nothing when `values.id` exists. */
export async function insertReply(
  database: Database,
  values: Insertable<RepliesTable>,
): Promise<void> {
  await database
    .insertInto('replies')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteReply(database: Database, id: string): Promise<void> {
  await database.deleteFrom('replies').where('id', '=', id).execute();
}
