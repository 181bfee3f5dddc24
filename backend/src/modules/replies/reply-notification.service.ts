import type { Database } from '../../infrastructure/database/database';
import { isBlocked } from '../blocks/blocks.repository';
import { withdrawNotifications } from '../notifications/inbox.service';
import type { PushGateway } from '../notifications/push-gateway';
import { findPublicReview } from '../reviews/reviews.repository';
import { findReply } from './replies.repository';

/**
 * Notifies the review's author if they can read `replyId`, and withdraws the notification of a
 * hidden reply. It is idempotent.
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
  if (!review || review.userId === userId) return;
  if (await isBlocked(transaction, { blockerId: review.userId, blockedId: userId })) return;
  await pushGateway.send(
    [review.userId],
    { kind: 'reply', subjectId: replyId, reviewId, placeId, placeName: place.name },
    transaction,
  );
}
