import { readFile } from 'node:fs/promises';

import { v5 as createNameUuid } from 'uuid';

import { encodePhoto } from '../../infrastructure/images/encode-photo';
import { deletePhotoFiles, storePhotoFiles } from '../../modules/photos/photo-files';
import type { DataFile } from '../pipeline/data-directory';
import { computeFileHash } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { nameFileInErrors } from '../pipeline/import-error';
import {
  deleteImportedPhoto,
  type ImportedPhoto,
  listImportedPhotos,
  saveImportedPhotos,
} from './imported-photos.repository';

const PHOTO_ID_NAMESPACE = '0c1d5f0e-6c0b-4b53-9a43-5f3f4c8f6e21';

export interface PhotoInput extends Pick<ImportedPhoto, 'sourceId' | 'credit'> {
  image: DataFile;
}

async function storeImage(
  { objectStorage, beforeRollback, summary }: ImportContext,
  photoId: string,
  { path, relativePath }: DataFile,
): Promise<{ width: number; height: number }> {
  const photo = await nameFileInErrors(relativePath, async () => encodePhoto(await readFile(path)));
  beforeRollback.push(() => deletePhotoFiles(objectStorage, photoId));
  await storePhotoFiles(objectStorage, photoId, photo);
  summary.addedPhotoCount++;
  return photo;
}

/** Encodes the images that are not held yet, and drops the former versions of edited ones. */
export async function storeCreditedPhotos(
  context: ImportContext,
  inputs: readonly PhotoInput[],
): Promise<void> {
  const { transaction, objectStorage, afterCommit } = context;
  const heldPhotos = await listImportedPhotos(transaction);
  const heldPhotosById = new Map(heldPhotos.map((photo) => [photo.id, photo]));
  const photosById = new Map<string, ImportedPhoto>();
  for (const [sortIndex, { image, sourceId, credit }] of inputs.entries()) {
    // Photo URLs are cached as immutable, so other content must have another id.
    const id = createNameUuid(`${sourceId} ${await computeFileHash(image)}`, PHOTO_ID_NAMESPACE);
    if (photosById.has(id)) continue;
    const { width, height } = heldPhotosById.get(id) ?? (await storeImage(context, id, image));
    photosById.set(id, { id, sourceId, filePath: image.path, sortIndex, width, height, credit });
  }
  await saveImportedPhotos(transaction, [...photosById.values()]);

  const imagePaths = new Set(inputs.map(({ image }) => image.path));
  for (const { id, filePath } of heldPhotos) {
    if (!imagePaths.has(filePath) || photosById.has(id)) continue;
    await deleteImportedPhoto(transaction, id);
    afterCommit.push(() => deletePhotoFiles(objectStorage, id));
  }
}
