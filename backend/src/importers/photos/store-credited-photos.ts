import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, dirname, sep } from 'node:path';

import pMap from 'p-map';
import { v5 as createNameUuid } from 'uuid';

import { encodePhoto } from '../../infrastructure/images/encode-photo';
import { computePerceptualHash } from '../../infrastructure/images/image-analysis';
import { deletePhotoFiles, storePhotoFiles } from '../../infrastructure/images/photo-files';
import { nameFileInErrors } from '../../infrastructure/import-error';
import type { DataFile } from '../pipeline/data-directory';
import { computeFileHash } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import type { ImportedPhotosTable } from '../pipeline/import.tables';
import {
  deleteImportedPhoto,
  listImportedPhotos,
  saveImportedPhotos,
} from './imported-photos.repository';

const PHOTO_ID_NAMESPACE = '0c1d5f0e-6c0b-4b53-9a43-5f3f4c8f6e21';

/** The size of libuv's thread pool, on which sharp runs. */
const ENCODING_CONCURRENCY = 4;
const PROGRESS_INTERVAL_COUNT = 500;

export interface PhotoInput extends Pick<ImportedPhotosTable, 'sourceId' | 'credit'> {
  image: DataFile;
}

interface CreditedDirectory {
  photoDirectory: string;
  inputs: readonly PhotoInput[];
  /** The images of invalid entries, which keep their stored version. */
  invalidPaths: ReadonlySet<string>;
}

async function storeImage(
  { objectStorage, beforeRollback, summary, reportProgress }: ImportContext,
  photoId: string,
  { path, relativePath }: DataFile,
): Promise<Pick<ImportedPhotosTable, 'width' | 'height' | 'perceptualHash'>> {
  const photo = await nameFileInErrors(relativePath, async () => encodePhoto(await readFile(path)));
  beforeRollback.push(() => deletePhotoFiles(objectStorage, photoId));
  await nameFileInErrors(`${relativePath} cannot be stored`, () =>
    storePhotoFiles(objectStorage, photoId, photo),
  );
  if (++summary.addedPhotoCount % PROGRESS_INTERVAL_COUNT === 0) {
    reportProgress(`Stored ${summary.addedPhotoCount} photos`);
  }
  const { width, height, thumbnail } = photo;
  return { width, height, perceptualHash: await computePerceptualHash(thumbnail) };
}

/** Identifies a photo across its edits, wherever the data directory is. */
function getVersionKey({ sourceId, filePath }: ImportedPhotosTable): string {
  return `${sourceId} ${basename(filePath)}`;
}

/** Encodes the images that are not stored yet, and drops the edited and withdrawn ones. */
export async function storeCreditedPhotos(
  context: ImportContext,
  { photoDirectory, inputs, invalidPaths }: CreditedDirectory,
): Promise<void> {
  const { transaction, objectStorage, afterPublication } = context;
  const storedPhotos = await listImportedPhotos(transaction);
  const storedPhotosById = new Map(storedPhotos.map((photo) => [photo.id, photo]));
  const inputsById = new Map<string, PhotoInput>();
  for (const input of inputs) {
    // Photo URLs are cached as immutable, so other content must have another id.
    const contentKey = `${input.sourceId} ${await computeFileHash(input.image)}`;
    inputsById.set(createNameUuid(contentKey, PHOTO_ID_NAMESPACE), input);
  }

  const photos = await pMap(
    inputsById,
    async ([id, { image, sourceId, credit }], sortIndex): Promise<ImportedPhotosTable> => {
      const photo = storedPhotosById.get(id) ?? (await storeImage(context, id, image));
      photo.perceptualHash ??= await computePerceptualHash(await readFile(image.path));
      return { ...photo, id, sourceId, filePath: image.path, sortIndex, credit };
    },
    // Every write must have ended before a rollback deletes the stored files.
    { concurrency: ENCODING_CONCURRENCY, stopOnError: false },
  ).catch((error: AggregateError) => {
    throw error.errors[0];
  });
  await saveImportedPhotos(transaction, photos);

  const versionKeys = new Set(photos.map(getVersionKey));
  const formerDirectories = new Set(
    storedPhotos.filter(({ id }) => inputsById.has(id)).map(({ filePath }) => dirname(filePath)),
  );
  // A directory that no longer exists, and whose photos are in this one, has moved here.
  const directories = [
    photoDirectory,
    ...[...formerDirectories].filter((path) => !existsSync(path)),
  ];
  for (const photo of storedPhotos) {
    if (inputsById.has(photo.id) || invalidPaths.has(photo.filePath.normalize())) continue;
    const isFromDirectory = directories.some((path) => photo.filePath.startsWith(path + sep));
    if (!isFromDirectory && !versionKeys.has(getVersionKey(photo))) continue;
    await deleteImportedPhoto(transaction, photo.id);
    afterPublication.push(() => deletePhotoFiles(objectStorage, photo.id));
  }
}
