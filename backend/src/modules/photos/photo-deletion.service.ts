import { UNATTACHED_PHOTO_LIFETIME_DAYS } from '@vadrouille/domain/photos/photo';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { z } from 'zod';

import { ConflictError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { deletePhotoFiles } from '../../infrastructure/images/photo-files';
import { defineJob } from '../../infrastructure/jobs/job';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { recordDeletion } from '../contributions/tombstones.service';
import { lockOwnContent } from '../contributions/visibility.service';
import { findPlaceStatus } from '../places/places.service';
import { deletePhotoRows, findUpload, lockUnattachedPhotos } from './photos.repository';

export const deletePhotoFilesJob = defineJob({
  name: 'delete_photo_files',
  payloadSchema: z.object({ photoIds: z.array(z.guid()) }),
  async run({ database, objectStorage }, { photoIds }) {
    for (const photoId of photoIds) {
      // A client may have uploaded under the same id since the deletion.
      if (!(await findUpload(database, photoId))) await deletePhotoFiles(objectStorage, photoId);
    }
  },
});

/** Deletes photos with their votes. A job removes the files once `transaction` has committed. */
export async function deletePhotos(
  transaction: Database,
  photoIds: readonly string[],
): Promise<void> {
  const rows = await deletePhotoRows(transaction, photoIds);
  if (rows.length === 0) return;
  await enqueueJob(transaction, deletePhotoFilesJob, { photoIds: rows.map(({ id }) => id) });
}

export async function deleteOwnPhoto(
  { database, clock, challengeSchedule }: ServerDependencies,
  userId: string,
  photoId: string,
): Promise<void> {
  await recordDeletion(database, { userId, id: photoId });
  await challengeSchedule.recordResults({ database, clock });
  return runTransaction(database, async (transaction) => {
    const target = { targetType: 'photo', targetId: photoId } as const;
    const { placeId } = await lockOwnContent(transaction, target, userId);
    if (placeId && (await findPlaceStatus(transaction, placeId)) === 'pending') {
      throw new ConflictError(
        'submission_pending',
        `photo (${photoId}) belongs to a pending submission (${placeId})`,
      );
    }
    await deletePhotos(transaction, [photoId]);
  });
}

export const expireUnattachedPhotosJob = defineJob({
  name: 'expire_unattached_photos',
  payloadSchema: z.object({}),
  cron: '43 * * * *',
  async run({ database, clock }) {
    const time = new Date(clock.getNow().getTime() - UNATTACHED_PHOTO_LIFETIME_DAYS * DAY_MS);
    await runTransaction(database, async (transaction) => {
      const photos = await lockUnattachedPhotos(transaction, time);
      await deletePhotos(
        transaction,
        photos.map(({ id }) => id),
      );
    });
  },
});
