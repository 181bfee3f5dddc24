import { runTransaction } from '../../infrastructure/database/transaction';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { revokeSignInCode } from '../auth/sign-in.service';
import { recordChallengeResults } from '../challenges/challenge-results.service';
import { deleteUserDangers } from '../dangers/dangers.service';
import { enqueueArchivePurge } from '../offline/offline.jobs';
import { deletePhotos } from '../photos/photo-deletion.service';
import { listPhotoIds } from '../photos/photos.service';
import { deleteReviews } from '../reviews/reviews.service';
import { deleteUnpublishedSubmissions } from '../submissions/submissions.service';
import { deleteUser, filterExistingUserIds, lockUser } from '../users/users.service';
import { listDeletedUserIds, recordDeletion, recordDeletionJob } from './deletion-journal';
import { lockUserContent } from './user-data.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'objectStorage' | 'clock' | 'authSecret'>;

/**
 * Deletes an account in one transaction, which also queues the job that deletes its files. Foreign
 * keys delete or anonymize the rows that no step here handles.
 */
export async function deleteAccount(
  { database, objectStorage, clock, authSecret }: Dependencies,
  userId: string,
): Promise<void> {
  await recordChallengeResults({ database, clock });
  await runTransaction(database, async (transaction) => {
    await lockUserContent(transaction, userId);
    const user = await lockUser(transaction, userId);
    if (!user) return;
    await deleteUserDangers(transaction, userId, clock.getNow());
    await deleteReviews(transaction, { userId });
    await deletePhotos(transaction, await listPhotoIds(transaction, userId));
    await deleteUnpublishedSubmissions(transaction, userId);
    await revokeSignInCode({ database: transaction, authSecret }, user.email);
    await deleteUser(transaction, userId);
    await enqueueArchivePurge(transaction);
    await enqueueJob(transaction, recordDeletionJob, { userId });
  });
  // The job repeats this write until it succeeds.
  await recordDeletion(objectStorage, userId).catch(() => undefined);
}

/** Deletes again the accounts that a restored backup contains. Returns their number. */
export async function replayAccountDeletions(dependencies: Dependencies): Promise<number> {
  const deletedUserIds = await listDeletedUserIds(dependencies.objectStorage);
  const userIds = await filterExistingUserIds(dependencies.database, deletedUserIds);
  for (const userId of userIds) await deleteAccount(dependencies, userId);
  return userIds.length;
}
