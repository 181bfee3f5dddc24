import type { Database } from '../../infrastructure/database/database';
import { isBlocked } from '../blocks/blocks.repository';
import type { PushGateway } from '../notifications/push-gateway';
import { findPublicReview } from '../reviews/reviews.repository';
import { findReply } from './replies.repository';

/** Notifies the review's author if they can read `replyId`. The gateway ignores a repetition. */
export async function notifyReviewAuthor(
  pushGateway: PushGateway,
  transaction: Database,
  replyId: string,
): Promise<void> {
  const reply = await findReply(transaction, replyId);
  if (reply?.status !== 'visible') return;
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
