import { createHash } from 'node:crypto';
import { basename, dirname, join, sep } from 'node:path';

import { ImportError, nameFileInErrors } from '../../infrastructure/import-error';
import { publishImportedPhotos } from '../../modules/photos/imported-photos.service';
import type { DataFile } from '../pipeline/data-directory';
import {
  computeFileHash,
  type FileResult,
  importChangedFiles,
} from '../pipeline/import-changed-files';
import type { ImportContext, PublicationContext } from '../pipeline/import-context';
import { isLocalId, loadLocalRecords } from '../sources/local-ids';
import { listUnattachedPhotos } from './imported-photos.repository';
import { parsePhotoCredits } from './parse-photo-credits';
import { type PhotoInput, storeCreditedPhotos } from './store-credited-photos';

const CREDITS_PATH = 'photos/credits.json';

async function computeCombinedHash(files: readonly DataFile[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file.relativePath + (await computeFileHash(file)));
  return hash.digest('hex');
}

async function importCredits(
  context: ImportContext,
  creditsPath: string,
  images: readonly DataFile[],
): Promise<FileResult> {
  const { transaction, skipRow, summary } = context;
  const photoDirectory = dirname(creditsPath);
  const invalidPaths = new Set<string>();
  function skipEntry(position: string, message: string, file?: string): void {
    skipRow({ file: CREDITS_PATH, position, reason: 'invalid_row', message });
    if (file) invalidPaths.add(join(photoDirectory, file).normalize());
  }
  const entries = await nameFileInErrors(CREDITS_PATH, () =>
    parsePhotoCredits(creditsPath, skipEntry),
  );
  const localIds = entries.map((entry) => entry.placeSourceId).filter(isLocalId);
  const getLocalRecords = await loadLocalRecords(transaction, localIds);
  const dataDirectory = join(photoDirectory, '..', sep);
  // macOS stores file names in decomposed form.
  const imagesByPath = new Map(images.map((image) => [image.path.normalize(), image]));
  const uncreditedImages = new Set(images);

  const inputs: PhotoInput[] = [];
  for (const { position, file, placeSourceId, credit } of entries) {
    const image = imagesByPath.get(join(photoDirectory, file).normalize());
    if (!image) {
      skipEntry(position, `file ("${file}") is not an image in photos/`, file);
      continue;
    }
    const localRecord = getLocalRecords(placeSourceId).find(({ filePath }) =>
      filePath.startsWith(dataDirectory),
    );
    inputs.push({ image, sourceId: localRecord?.sourceId ?? placeSourceId, credit });
    uncreditedImages.delete(image);
  }
  for (const image of uncreditedImages) summary.unrecognizedFiles.push(image.relativePath);
  await storeCreditedPhotos(context, { photoDirectory, inputs, invalidPaths });
  return { rowCount: entries.length };
}

/** Stores the photos of credits.json. The directory counts as one file, changed or not. */
export async function importPhotos(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  if (files.length === 0) return;
  const creditsFile = files.find((file) => file.relativePath.toLowerCase() === CREDITS_PATH);
  if (!creditsFile) throw new ImportError(`${CREDITS_PATH}: missing; every photo needs a credit`);
  const images = files.filter((file) => file !== creditsFile);
  await importChangedFiles(
    // A file read earlier in this run may define a local id that the credits name.
    { ...context, force: context.force || context.readPaths.size > 0 },
    [creditsFile],
    () => importCredits(context, creditsFile.path, images),
    () => computeCombinedHash(files),
  );
}

/** Links the stored photos to the published places. A photo with no place stays pending. */
export async function attachPhotos({ database, skipRow }: PublicationContext): Promise<void> {
  await publishImportedPhotos(database);
  for (const { filePath, sourceId } of await listUnattachedPhotos(database)) {
    skipRow({
      file: CREDITS_PATH,
      position: basename(filePath),
      reason: 'photo_without_place',
      message: `no place has the source id ${sourceId}`,
    });
  }
}
