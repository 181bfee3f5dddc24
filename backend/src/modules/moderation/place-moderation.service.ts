import type { Decision, DecisionInput } from '@vadrouille/domain/moderation/decision';
import type { PlaceEdit } from '@vadrouille/domain/moderation/edits';

import { ConflictError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { OVERRIDE_COLUMN_GROUPS } from '../catalogue/catalogue.tables';
import { recordApproval, recordRemoval } from '../removals/removals.service';
import { updatePlace } from '../submissions/place-editing.repository';
import { editPlace } from '../submissions/place-editing.service';
import { listSubmissionPhotos } from '../submissions/submission-photos.repository';
import { publishSubmission } from '../submissions/submissions.repository';
import { type DecisionOutcome, StaleDecisionError } from './decision-outcome';
import {
  addPlaceOverrides,
  lockModeratedPlace,
  type ModeratedPlace,
} from './place-moderation.repository';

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
    await updatePlace(transaction, id, { status: 'pending' });
    await publishSubmission(transaction, id, now);
  } else if (input.action === 'reject' && status !== 'rejected') {
    await updatePlace(transaction, id, { status: 'rejected' });
  } else {
    throw new StaleDecisionError(input);
  }
  const isApproval = input.action !== 'reject';
  const recordDecision = isApproval ? recordApproval : recordRemoval;
  await recordDecision(transaction, { targetType: 'place', targetId: id });
  return { authorId, placeId: id, isApproval };
}

/** Edits a place. The changed columns of a catalogue place override those of later imports. */
export async function applyPlaceEdit(
  transaction: Database,
  placeId: string,
  { descriptionEn, ...fields }: Omit<PlaceEdit, 'reason'>,
): Promise<DecisionOutcome> {
  const original = await lockExistingPlace(transaction, placeId);
  await editPlace(transaction, placeId, fields);
  if (descriptionEn !== undefined) {
    await updatePlace(transaction, placeId, { descriptionEn: descriptionEn || null });
  }
  const edited = await lockExistingPlace(transaction, placeId);

  const changedColumns = OVERRIDE_COLUMN_GROUPS.filter((group) =>
    group.some((column) => edited[column] !== original[column]),
  ).flat();
  const pickChangedColumns = (place: ModeratedPlace): Decision['previousValues'] =>
    Object.fromEntries(changedColumns.map((column) => [column, place[column]]));
  await addPlaceOverrides(transaction, placeId, pickChangedColumns(edited));
  return { authorId: original.authorId, placeId, previousValues: pickChangedColumns(original) };
}
