import { randomUUID } from 'node:crypto';

import type { PhotoFields, UploadedPhoto } from '@vadrouille/domain/photos/photo';

import { NotFoundError } from '../../http/http-error';
import { assertOwnClientId } from '../../http/client-id';
import { computePerceptualHash } from '../../infrastructure/images/image-analysis';
import type { ServerDependencies } from '../../server-dependencies';
import { findPublishedPlace } from '../places/places.repository';
import { type CheckDependencies, checkContent } from '../submissions/check/check-content';
import { refreshPlaceStatistics } from '../reviews/place-statistics.service';
import { getVisibilityAfterCheck } from '../votes/visibility.service';
import { encodeUpload } from './encode-upload';
import { deletePhotoFiles, getPhotoUrl, storePhotoFiles } from './photo-files';
import { findUpload, insertPhoto, isPictureInUse } from './photos.repository';

type Dependencies = CheckDependencies &
  Pick<ServerDependencies, 'database' | 'objectStorage' | 'clock'>;

type Upload = PhotoFields & { file: Buffer };

async function saveUpload(
  dependencies: Dependencies,
  userId: string,
  { id, placeId, file }: Upload & { id: string },
): Promise<void> {
  const { database, objectStorage, clock } = dependencies;
  const place = placeId ? await findPublishedPlace(database, placeId) : undefined;
  if (placeId && !place) throw new NotFoundError('place', placeId);

  const photo = await encodeUpload(file);
  const { width, height, thumbnail } = photo;
  const perceptualHash = await computePerceptualHash(thumbnail);
  // A photo without a place is checked with the submission that it joins.
  const checkResult =
    place &&
    (await checkContent(dependencies, {
      photos: [{ content: thumbnail, isReused: await isPictureInUse(database, perceptualHash) }],
    }));

  await database.transaction().execute(async (transaction) => {
    // The row comes first, so that a concurrent upload with the same id cannot replace the files.
    const isInserted = await insertPhoto(transaction, {
      id,
      placeId: place?.id,
      userId,
      width,
      height,
      perceptualHash,
      createdAt: clock.getNow(),
      ...(checkResult && getVisibilityAfterCheck(checkResult)),
    });
    if (!isInserted) return;
    try {
      await storePhotoFiles(objectStorage, id, photo);
      if (place) await refreshPlaceStatistics(transaction, [place.id]);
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
  assertOwnClientId(row, userId, id);
  return {
    ...row,
    url: getPhotoUrl(id, 'full'),
    thumbnailUrl: getPhotoUrl(id, 'thumbnail'),
    createdAt: row.createdAt.toISOString(),
  };
}
