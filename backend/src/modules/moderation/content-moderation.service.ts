import type { DecisionInput } from '@vadrouille/domain/moderation/decision';
import type { VoteTarget } from '@vadrouille/domain/votes/vote';

import { ConflictError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import {
  hideContent,
  lockVoteTarget,
  restoreContent,
  type VoteTargetRow,
} from '../contributions/visibility.service';
import { type DecisionOutcome, StaleDecisionError } from '../decision-log/decision-log.service';
import { movePhoto } from '../photos/photos.service';
import { replaceText } from '../reviews/reviews.service';

async function lockContent(transaction: Database, target: VoteTarget): Promise<VoteTargetRow> {
  const content = await lockVoteTarget(transaction, target);
  // An unattached upload is still private to its author.
  if (!content || (content.placeId === null && !content.isStandalone)) {
    throw new NotFoundError(target.targetType, target.targetId);
  }
  return content;
}

/** Decides on a photo, a review or a reply. */
export async function decideContent(
  transaction: Database,
  input: DecisionInput & VoteTarget,
): Promise<DecisionOutcome> {
  const { status, hiddenReason, userId, placeId } = await lockContent(transaction, input);
  const isRejected = hiddenReason === 'moderator';
  if (input.action === 'reject' && !isRejected) {
    await hideContent(transaction, input, 'moderator');
  } else if (input.action === (isRejected ? 'restore' : 'approve') && status === 'hidden') {
    await restoreContent(transaction, input);
  } else {
    throw new StaleDecisionError(input);
  }
  return { authorId: userId, placeId, isApproval: input.action !== 'reject' };
}

export async function applyTextEdit(
  transaction: Database,
  target: VoteTarget & { targetType: 'review' | 'reply' },
  text: string,
): Promise<DecisionOutcome> {
  const { userId, placeId } = await lockContent(transaction, target);
  const previousValues = { text: await replaceText(transaction, target, text) };
  return { authorId: userId, placeId, previousValues };
}

export async function applyPhotoEdit(
  transaction: Database,
  targetId: string,
  { placeId }: { placeId: string },
): Promise<DecisionOutcome> {
  const photo = await lockContent(transaction, { targetType: 'photo', targetId });
  if (photo.placeId === null) throw new NotFoundError('place of photo', targetId);
  if (photo.userId === null) {
    throw new ConflictError('imported_photo', `Imports set the place of photo (${targetId})`);
  }
  return {
    authorId: photo.userId,
    placeId: await movePhoto(transaction, targetId, placeId),
    previousValues: { placeId: photo.placeId },
  };
}
