import type { PhotoPurpose } from '@vadrouille/domain/photos/photo';

import { InvalidInputError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import { getPhotoKey } from '../../infrastructure/images/photo-files';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { checkContent, type CheckDependencies } from '../content-check/check-content';
import {
  getVisibilityAfterCheck,
  hideResentContent,
  type Visibility,
} from '../contributions/visibility.service';
import { findUpload, updateUnattachedPhoto } from './photos.repository';
import { isPictureOfOtherUser } from './picture-search.repository';

type Dependencies = CheckDependencies & Pick<ServerDependencies, 'database' | 'objectStorage'>;

type CheckedUpload = Visibility & { id: string; userId: string };

function createUnavailableError(id: string): InvalidInputError {
  return new InvalidInputError(`photoId (${id}) must be an unattached photo of the user`, {
    photoId: 'photo_unavailable',
  });
}

/** Runs the automatic check on an upload of `userId`. It is slow: call it outside a transaction. */
export async function checkUnattachedPhoto(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<CheckedUpload> {
  const { database, objectStorage } = dependencies;
  const row = await findUpload(database, id);
  if (row?.userId !== userId) throw createUnavailableError(id);
  const content = await objectStorage.getObject(getPhotoKey(id, 'thumbnail'));
  if (!content) throw createUnavailableError(id);
  const isReused = await isPictureOfOtherUser(database, row.perceptualHash, userId);
  const checkResult = await checkContent(dependencies, { photos: [{ content, isReused }] });
  return { id, userId, ...getVisibilityAfterCheck(checkResult) };
}

/** Keeps `photo` without a place. It is then public if visible, and awaits a moderator if hidden. */
export async function attachStandalonePhoto(
  transaction: Database,
  photo: CheckedUpload,
  purpose: Exclude<PhotoPurpose, 'challenge'>,
): Promise<void> {
  const isAttached = await updateUnattachedPhoto(transaction, { ...photo, purpose });
  if (!isAttached) throw createUnavailableError(photo.id);
  await hideResentContent(transaction, { targetType: 'photo', targetId: photo.id });
}
