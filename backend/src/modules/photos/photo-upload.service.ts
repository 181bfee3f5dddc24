import { randomUUID } from 'node:crypto';

import type { PhotoFields, UploadedPhoto } from '@vadrouille/domain/photos/photo';

import { assertOwnClientId } from '../../http/client-id';
import { ConflictError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { flushDeferredWrites, runTransaction } from '../../infrastructure/database/transaction';
import { computePerceptualHash } from '../../infrastructure/images/image-analysis';
import {
  deletePhotoFiles,
  getPhotoUrl,
  storePhotoFiles,
} from '../../infrastructure/images/photo-files';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { checkContent, type CheckDependencies } from '../content-check/check-content';
import { assertNotDeleted } from '../contributions/tombstones.service';
import {
  getVisibilityAfterCheck,
  hideContentByCheck,
  hideResentContent,
  type Visibility,
} from '../contributions/visibility.service';
import { getPublishedPlace } from '../places/places.service';
import { encodeUpload } from './encode-upload';
import { findUpload, insertPhoto } from './photos.repository';
import {
  isPictureInUse,
  isPictureOfOtherUser,
  lockPictureSearch,
} from './picture-search.repository';

type Dependencies = CheckDependencies &
  Pick<ServerDependencies, 'database' | 'objectStorage' | 'clock' | 'challengeSchedule'>;

type Upload = PhotoFields & { file: Buffer };

async function saveUpload(
  dependencies: Dependencies,
  userId: string,
  { id, placeId, challengeId, file }: Upload & { id: string },
): Promise<void> {
  const { database, objectStorage, clock, challengeSchedule } = dependencies;
  const createdAt = clock.getNow();
  const place = placeId ? await getPublishedPlace(database, placeId) : undefined;

  const photo = await encodeUpload(file);
  const { width, height, thumbnail } = photo;
  const perceptualHash = await computePerceptualHash(thumbnail);
  // An unattached photo is checked with the submission or the danger report it is attached to.
  const isAttached = Boolean(place || challengeId);
  // An entry may repeat a picture that its own author has published.
  const detectReuse = (source: Database): Promise<boolean> =>
    place
      ? isPictureInUse(source, perceptualHash, { photoId: id })
      : isPictureOfOtherUser(source, perceptualHash, userId);
  const isReused = isAttached && (await detectReuse(database));
  let visibility: Visibility | undefined;
  if (isAttached) {
    const photos = [{ content: thumbnail, isReused }];
    visibility = getVisibilityAfterCheck(await checkContent(dependencies, { photos }));
  }

  await runTransaction(database, async (transaction) => {
    await assertNotDeleted(transaction, { userId, id });
    if (
      challengeId &&
      !(await challengeSchedule.tryLockOpen(transaction, challengeId, createdAt))
    ) {
      throw new ConflictError('challenge_not_open', `challenge (${challengeId}) is not open`);
    }
    // The row comes first, so that a concurrent upload with the same id cannot replace the files.
    const isInserted = await insertPhoto(transaction, {
      id,
      placeId: place?.id,
      userId,
      width,
      height,
      perceptualHash,
      challengeId,
      purpose: challengeId ? 'challenge' : null,
      createdAt,
      ...visibility,
    });
    if (!isInserted) return;
    try {
      await storePhotoFiles(objectStorage, id, photo);
      if (!isAttached) return;
      const target = { targetType: 'photo', targetId: id } as const;
      await hideResentContent(transaction, target);
      // Here a failed update of the place deletes the files, and a slow one blocks no other upload.
      await flushDeferredWrites(transaction);
      if (isReused) return;
      // A concurrent upload of this picture may have committed since the first search.
      await lockPictureSearch(transaction);
      if (!(await detectReuse(transaction))) return;
      await hideContentByCheck(transaction, target, ['reused_photo']);
      await flushDeferredWrites(transaction);
    } catch (error) {
      await deletePhotoFiles(objectStorage, id);
      throw error;
    }
  });
}

/** The returned URLs are permanent and unsigned, so only the author reads a private photo. */
export async function uploadPhoto(
  dependencies: Dependencies,
  userId: string,
  { id = randomUUID(), ...upload }: Upload,
): Promise<UploadedPhoto> {
  let row = await findUpload(dependencies.database, id);
  if (!row) {
    await saveUpload(dependencies, userId, { id, ...upload });
    row = await findUpload(dependencies.database, id);
  }
  if (!row && upload.challengeId) {
    throw new ConflictError(
      'already_entered',
      `challenge (${upload.challengeId}) already has an entry of the user`,
    );
  }
  assertOwnClientId(row, userId, id);
  return {
    ...row,
    url: getPhotoUrl(id, 'full'),
    thumbnailUrl: getPhotoUrl(id, 'thumbnail'),
    createdAt: row.createdAt.toISOString(),
  };
}
