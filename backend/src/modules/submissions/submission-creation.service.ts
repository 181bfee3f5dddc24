import { randomUUID } from 'node:crypto';

import { PENDING_SUBMISSION_MAX_COUNT } from '@vadrouille/domain/submissions/limits';
import type { Submission, SubmissionInput } from '@vadrouille/domain/submissions/submission';

import { assertOwnClientId } from '../../http/client-id';
import { ConflictError, InvalidInputError, UnauthorizedError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { assertNotDeleted } from '../contributions/tombstones.service';
import { attachPhotos } from '../photos/photos.service';
import {
  insertPendingPlace,
  locatePlace,
  refreshSearchData,
} from '../places/place-editing.service';
import { encodeSubmittedTrack } from '../trails/submitted-track';
import { saveTrail } from '../trails/trail-storage.service';
import { matchTrailJob } from '../trails/trail-ways.jobs';
import { lockUser } from '../users/users.service';
import type { UserRow } from '../users/users.tables';
import { detectLocale } from './detect-locale';
import { checkSubmissionJob } from './submission-check.jobs';
import {
  findSubmissionRow,
  insertSubmission,
  lockUnpublishedSubmissions,
} from './submissions.repository';
import { getSubmission } from './submissions.service';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'authSecret'>;

async function assertPendingCount(transaction: Database, userId: string): Promise<void> {
  const submissions = await lockUnpublishedSubmissions(transaction, userId);
  const pendingCount = submissions.filter(({ status }) => status === 'pending').length;
  if (pendingCount > PENDING_SUBMISSION_MAX_COUNT) {
    throw new ConflictError(
      'too_many_pending_submissions',
      `A user may have at most ${PENDING_SUBMISSION_MAX_COUNT} pending submissions`,
    );
  }
}

/** Stores a complete pending place, so that publishing it only changes its status. */
export async function submitPlace(
  dependencies: Dependencies,
  { id: userId, locale }: Pick<UserRow, 'id' | 'locale'>,
  { id = randomUUID(), photoIds, description, gpx, ...fields }: SubmissionInput,
): Promise<Submission> {
  const { database, clock } = dependencies;
  const descriptionLocale = await detectLocale(description ?? '', locale);
  const trackData = gpx === undefined ? undefined : await encodeSubmittedTrack(gpx, fields);
  const place = {
    id,
    ...fields,
    ...(await locatePlace(database, { ...fields, trackData })),
    [descriptionLocale === 'fr' ? 'descriptionFr' : 'descriptionEn']: description || null,
    createdAt: clock.getNow(),
  };

  await runTransaction(database, async (transaction) => {
    // The lock serializes one user's submissions, so concurrent ones cannot exceed the limit.
    if (!(await lockUser(transaction, userId))) throw new UnauthorizedError();
    if (!(await insertPendingPlace(transaction, place))) {
      assertOwnClientId(await findSubmissionRow(transaction, { id }), userId, id);
      return;
    }
    await insertSubmission(transaction, { placeId: id, userId });
    await assertNotDeleted(transaction, { userId, id });
    await assertPendingCount(transaction, userId);
    if ((await attachPhotos(transaction, { placeId: id, userId, photoIds })) < photoIds.length) {
      throw new InvalidInputError(`photoIds (${photoIds}) must be the user's unattached uploads`, {
        photoIds: 'photo_unavailable',
      });
    }
    if (trackData) await saveTrail(transaction, id, trackData);
    await enqueueJob(transaction, checkSubmissionJob, { placeId: id });
    if (trackData) await enqueueJob(transaction, matchTrailJob, { placeId: id });
    await refreshSearchData(transaction, id);
  });
  return getSubmission(dependencies, { id });
}
