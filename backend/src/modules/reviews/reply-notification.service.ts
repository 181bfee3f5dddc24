import type { Database } from '../../infrastructure/database/database';
import type { PushGateway } from '../../infrastructure/push-gateway';
import { isBlocked } from '../blocks/blocks.service';
import { withdrawNotifications } from '../notifications/inbox.service';
import { findReply, listEarlierAuthorIds } from './replies.repository';
import { findPublicReview } from './reviews.repository';

/**
 * Notifies the authors of the review and of its earlier replies who can read `replyId`, and withdraws
 * the notifications of a hidden reply. It is idempotent.
 */
export async function syncReplyNotification(
  pushGateway: PushGateway,
  transaction: Database,
  replyId: string,
): Promise<void> {
  const reply = await findReply(transaction, replyId);
  if (reply?.status !== 'visible') return withdrawNotifications(transaction, 'reply', replyId);
  const { reviewId, placeId, place, userId } = reply;
  const review = await findPublicReview(transaction, reviewId);
  if (!review) return;
  const payload = {
    kind: 'reply',
    subjectId: replyId,
    reviewId,
    placeId,
    placeName: place.name,
  } as const;
  const block = { blockerId: review.userId, blockedId: userId };
  if (review.userId !== userId && !(await isBlocked(transaction, block))) {
    await pushGateway.send([review.userId], payload, transaction);
  }
  const authorIds = await listEarlierAuthorIds(transaction, reply, review.userId);
  await pushGateway.send(authorIds, { ...payload, isFollowUp: true }, transaction);
}
