import { buildPath } from '@vadrouille/domain/api/endpoint';
import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { PHOTO_VARIANTS } from '@vadrouille/domain/photos/photo';

import type { ObjectStorage } from '../object-storage/object-storage';
import type { EncodedPhoto } from './encode-photo';

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Returns the URL of a photo file, relative to the API origin. */
export function getPhotoUrl(photoId: string, variant: PhotoVariant): string {
  return buildPath(ENDPOINTS.getPhotoFile, { id: photoId, variant });
}

/** The two-character prefix bounds the number of files in one directory. */
export function getPhotoKey(photoId: string, variant: PhotoVariant): string {
  return `photos/${photoId.slice(0, 2)}/${photoId}-${variant}.jpg`;
}

export async function storePhotoFiles(
  objectStorage: ObjectStorage,
  photoId: string,
  photo: EncodedPhoto,
): Promise<void> {
  // One at a time, so that no write is still in flight when the caller cleans up after a failure.
  for (const variant of PHOTO_VARIANTS) {
    await objectStorage.putObject(getPhotoKey(photoId, variant), photo[variant]);
  }
}

export async function deletePhotoFiles(
  objectStorage: ObjectStorage,
  photoId: string,
): Promise<void> {
  await Promise.all(
    PHOTO_VARIANTS.map((variant) => objectStorage.deleteObject(getPhotoKey(photoId, variant))),
  );
}
