import type { DecisionInput } from '@vadrouille/domain/moderation/decision';
import type { VoteTarget } from '@vadrouille/domain/votes/vote';

import { ConflictError, InvalidInputError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { refreshPlaceStatistics } from '../places/place-statistics.service';
import { findPublishedPlace } from '../places/places.service';
import { hideContent, restoreContent } from '../votes/visibility.service';
import { lockVoteTarget, type VoteTargetRow } from '../votes/votes.repository';
import { movePhoto, replaceText, type TextTarget } from './content-moderation.repository';
import { type DecisionOutcome, StaleDecisionError } from './decision-outcome';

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
  target: TextTarget,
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
  const place = await findPublishedPlace(transaction, placeId);
  if (!place) {
    throw new InvalidInputError(`placeId (${placeId}) must be a published place`, {
      placeId: 'not_found',
    });
  }
  await movePhoto(transaction, targetId, place.id);
  await refreshPlaceStatistics(transaction, [photo.placeId, place.id]);
  return { authorId: photo.userId, placeId: place.id, previousValues: { placeId: photo.placeId } };
}
