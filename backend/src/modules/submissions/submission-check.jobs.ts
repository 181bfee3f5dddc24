import { type CheckResult, createCheckResult } from '@vadrouille/domain/contributions/check-reason';
import { z } from 'zod';

import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { getPhotoKey } from '../../infrastructure/images/photo-files';
import { defineJob } from '../../infrastructure/jobs/job';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { CheckedPhoto } from '../../infrastructure/submission-checker';
import { checkContent } from '../content-check/check-content';
import { listRemovalReasons } from '../contributions/removals.service';
import { isPictureInUse, listSubmissionPhotos } from '../photos/photos.service';
import { lockPlace, replacePlaceStatus } from '../places/place-editing.service';
import { listLocalityNames } from '../towns/gazetteer.service';
import { lockUserKey } from '../users/users.service';
import {
  findSubmissionRow,
  listPossibleDuplicates,
  lockVerdicts,
  saveCheckResult,
} from './submissions.repository';
import { publishSubmission } from './submissions.service';

/** A check that keeps crashing its process is sent to the moderators after this many attempts. */
const CHECK_MAX_ATTEMPT_COUNT = 3;

async function loadPhotos(
  { database, objectStorage }: ServerDependencies,
  placeId: string,
): Promise<CheckedPhoto[]> {
  const photos: CheckedPhoto[] = [];
  for (const { id, perceptualHash } of await listSubmissionPhotos(database, [placeId])) {
    const content = await objectStorage.getObject(getPhotoKey(id, 'thumbnail'));
    if (!content) throw new Error(`photo (${id}) has no stored thumbnail`);
    photos.push({ content, isReused: await isPictureInUse(database, perceptualHash, { placeId }) });
  }
  return photos;
}

/** Has no effect on a submission that already has a verdict. */
async function applyCheckResult(
  { clock, pushGateway }: ServerDependencies,
  transaction: Database,
  placeId: string,
  result: CheckResult,
): Promise<void> {
  const checkedAt = clock.getNow();
  const submission = await findSubmissionRow(transaction, { id: placeId });
  // Creation and account deletion lock the user before the place. The reverse order can deadlock.
  if (submission?.userId) await lockUserKey(transaction, submission.userId);
  await lockPlace(transaction, placeId);
  if (!(await saveCheckResult(transaction, placeId, { ...result, checkedAt }))) return;
  const { verdict } = result;
  if (verdict === 'approve') await publishSubmission(transaction, placeId, checkedAt);
  if (verdict === 'reject') await replacePlaceStatus(transaction, placeId, 'pending', 'rejected');

  if (!submission?.userId) return;
  await pushGateway.send(
    [submission.userId],
    { kind: 'submission', subjectId: placeId, placeName: submission.name, verdict },
    transaction,
  );
}

export async function checkSubmission(
  dependencies: ServerDependencies,
  placeId: string,
): Promise<void> {
  const { database } = dependencies;
  const submission = await findSubmissionRow(database, { id: placeId });
  if (submission?.status !== 'pending' || submission.verdict) return;

  const neighbors = await listPossibleDuplicates(database, submission);
  const localityNames = await listLocalityNames(database, submission);
  const content = loadPhotos(dependencies, placeId).then((photos) => ({
    name: submission.name,
    nearbyPlaceNames: neighbors.map(({ name }) => name),
    text: submission.description ?? '',
    localityNames,
    photos,
  }));
  let result = await checkContent(dependencies, content);
  const reasons = await listRemovalReasons(database, { targetType: 'place', targetId: placeId });
  if (reasons.length > 0 && result.verdict !== 'reject') {
    result = { verdict: 'review', reasons: [...reasons, ...result.reasons] };
  }

  const hasNewNeighbor = await runTransaction(database, async (transaction) => {
    // Of two concurrent submissions of one place, the second must be checked against the first.
    await lockVerdicts(transaction);
    const currentNeighbors = await listPossibleDuplicates(transaction, submission);
    if (currentNeighbors.length > neighbors.length) return true;

    await applyCheckResult(dependencies, transaction, placeId, result);
    return false;
  });
  if (hasNewNeighbor) await checkSubmission(dependencies, placeId);
}

export const checkSubmissionJob = defineJob({
  name: 'check_submission',
  payloadSchema: z.object({ placeId: z.guid() }),
  async run(dependencies, { placeId }, attemptCount) {
    if (attemptCount <= CHECK_MAX_ATTEMPT_COUNT) return checkSubmission(dependencies, placeId);
    const result = createCheckResult(['check_failed']);
    await runTransaction(dependencies.database, (transaction) =>
      applyCheckResult(dependencies, transaction, placeId, result),
    );
  },
});
