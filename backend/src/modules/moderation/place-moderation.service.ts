import type { DecisionInput } from '@vadrouille/domain/moderation/decision';
import type { PlaceEdit } from '@vadrouille/domain/moderation/edits';

import { ConflictError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import { recordApproval, recordRemoval } from '../contributions/removals.service';
import { type DecisionOutcome, StaleDecisionError } from '../decision-log/decision-log.service';
import { listSubmissionPhotos } from '../photos/photos.service';
import { editPlace, replacePlaceStatus } from '../places/place-editing.service';
import { publishSubmission } from '../submissions/submissions.service';
import { refreshHighlightsJob } from '../trails/highlights/highlights.jobs';
import { lockModeratedPlace, type ModeratedPlace } from './place-moderation.repository';

async function lockExistingPlace(transaction: Database, id: string): Promise<ModeratedPlace> {
  const place = await lockModeratedPlace(transaction, id);
  if (!place || place.isWithdrawn) throw new NotFoundError('place', id);
  return place;
}

/** The author of a rejected submission may have deleted its photos, or moved them to a new one. */
async function assertRestorable(
  transaction: Database,
  { id, source, publishedAt }: ModeratedPlace,
): Promise<void> {
  if (source !== 'community' || publishedAt !== null) return;
  if ((await listSubmissionPhotos(transaction, [id])).length === 0) {
    throw new ConflictError('submission_without_photos', `submission (${id}) has no photo left`);
  }
}

export async function decidePlace(
  transaction: Database,
  input: DecisionInput,
  now: Date,
): Promise<DecisionOutcome> {
  const place = await lockExistingPlace(transaction, input.targetId);
  const { id, status, authorId } = place;
  if (input.action === 'approve' && status === 'pending') {
    await publishSubmission(transaction, id, now);
  } else if (input.action === 'restore' && status === 'rejected') {
    await assertRestorable(transaction, place);
    await publishSubmission(transaction, id, now, status);
  } else if (input.action === 'reject' && status !== 'rejected') {
    await replacePlaceStatus(transaction, id, status, 'rejected');
    await enqueueJob(transaction, refreshHighlightsJob, { placeIds: [id] });
  } else {
    throw new StaleDecisionError(input);
  }
  const isApproval = input.action !== 'reject';
  const recordDecision = isApproval ? recordApproval : recordRemoval;
  await recordDecision(transaction, { targetType: 'place', targetId: id });
  return { authorId, placeId: id, isApproval };
}

export async function applyPlaceEdit(
  transaction: Database,
  placeId: string,
  fields: Omit<PlaceEdit, 'reason'>,
): Promise<DecisionOutcome> {
  const { authorId } = await lockExistingPlace(transaction, placeId);
  await enqueueJob(transaction, refreshHighlightsJob, { placeIds: [placeId] });
  return { authorId, placeId, previousValues: await editPlace(transaction, placeId, fields) };
}
