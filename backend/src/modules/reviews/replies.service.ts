import { randomUUID } from 'node:crypto';

import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { Reply, ReplyInput } from '@vadrouille/domain/replies/reply';

import { assertOwnClientId } from '../../http/client-id';
import { ForbiddenError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { isBlocked } from '../blocks/blocks.service';
import { assertNotDeleted, recordDeletion } from '../contributions/tombstones.service';
import { checkText, hideResentContent, lockOwnContent } from '../contributions/visibility.service';
import { withdrawNotifications } from '../notifications/inbox.service';
import { deleteReply, findReply, insertReply, listRepliesOfReview } from './replies.repository';
import type { ReplyRow } from './replies.sql';
import { syncReplyNotification } from './reply-notification.service';
import { getPublicReview } from './reviews.service';

function convertReplyRow(row: ReplyRow): Reply {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function createReplyPage(rows: ReplyRow[], { limit }: PageQuery): Page<Reply> {
  return createPage(rows, { limit, getKey: getCreationKey, convertRow: convertReplyRow });
}

export async function createReply(
  dependencies: ServerDependencies,
  userId: string,
  reviewId: string,
  { id = randomUUID(), text }: ReplyInput,
): Promise<Reply> {
  const { database, clock, pushGateway } = dependencies;
  let row = await findReply(database, id);
  if (!row) {
    const { placeId, userId: reviewerId } = await getPublicReview(database, reviewId, userId);
    if (await isBlocked(database, { blockerId: reviewerId, blockedId: userId })) {
      throw new ForbiddenError(
        'reply_not_allowed',
        `The user cannot reply to review (${reviewId})`,
      );
    }
    const visibility = await checkText(dependencies, text, placeId);
    const values = { id, reviewId, placeId, userId, text, createdAt: clock.getNow() };
    row = await runTransaction(database, async (transaction) => {
      await assertNotDeleted(transaction, { userId, id });
      await insertReply(transaction, { ...values, ...visibility });
      await hideResentContent(transaction, { targetType: 'reply', targetId: id });
      await syncReplyNotification(pushGateway, transaction, id);
      return findReply(transaction, id);
    });
  }
  assertOwnClientId(row, userId, id);
  return convertReplyRow(row);
}

export async function deleteOwnReply(
  { database }: ServerDependencies,
  userId: string,
  id: string,
): Promise<void> {
  await recordDeletion(database, { userId, id });
  return runTransaction(database, async (transaction) => {
    await lockOwnContent(transaction, { targetType: 'reply', targetId: id }, userId);
    // The foreign key would delete the notification without publishing `inbox_changed`.
    await withdrawNotifications(transaction, 'reply', id);
    await deleteReply(transaction, id);
  });
}

export async function listReviewReplies(
  { database }: ServerDependencies,
  reviewId: string,
  query: PageQuery,
  viewerId?: string,
): Promise<Page<Reply>> {
  const review = await getPublicReview(database, reviewId, viewerId);
  const rows = await listRepliesOfReview(database, review.id, getCreationRange(query), viewerId);
  return createReplyPage(rows, query);
}
