import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { isMassRemoval } from '../../importers/sources/is-mass-removal';
import { type DownloadClient, DownloadError } from '../../infrastructure/download/download-client';
import { readFileSize } from '../../infrastructure/files';
import { splitBatches } from '../../infrastructure/split-batches';
import type { DownloadContext, DownloadSource, Staging } from '../pipeline/download-source';
import { formatByteCount } from '../pipeline/format-size';
import { fetchCommonsImages } from './fetch-commons-images';
import { listPhotoCandidates, type PhotoCandidate } from './list-photo-candidates';
import {
  type CreditEntry,
  CREDITS_PATH,
  getPhotoFileName,
  PhotoDirectory,
} from './photo-directory';
import { TITLE_BATCH_SIZE } from './query-pages';

const ESTIMATED_PHOTO_COUNT = 17_000;
const ESTIMATED_PHOTO_BYTE_COUNT = 350_000;
/** The number of new photos after which they are installed, so that an import can use them. */
const INSTALL_BATCH_SIZE = 100;
const THROTTLING_STATUS_CODES = [429, 503];
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

interface PhotoDownload {
  context: DownloadContext;
  staging: Staging;
  photos: PhotoDirectory;
  photoCount: number;
}

/** Yields the images that may be used, in the order of `candidates`. */
async function* listUsableImages(
  { context, staging }: PhotoDownload,
  candidates: readonly PhotoCandidate[],
): AsyncGenerator<{ url: string; entry: CreditEntry }> {
  for (const batch of splitBatches(candidates, TITLE_BATCH_SIZE)) {
    const fileNames = batch.map(({ commonsFile }) => commonsFile);
    const imagesByFileName = await fetchCommonsImages(context, fileNames, staging.directory);
    for (const { id, commonsFile } of batch) {
      const image = imagesByFileName.get(commonsFile);
      const file = getPhotoFileName(id);
      if (image) yield { url: image.url, entry: { file, placeSourceId: id, ...image.credit } };
    }
  }
}

async function stageImage(client: DownloadClient, url: string, path: string): Promise<void> {
  if (existsSync(path)) return;
  const { default: sharp } = await import('sharp');
  const partialPath = `${path}.part`;
  await client.downloadFile(url, partialPath);
  await sharp(await readFile(partialPath))
    .raw()
    .toBuffer();
  await rename(partialPath, path);
}

/** Tests for a failed transfer or a rate limit, as opposed to a missing or corrupt image. */
function isHostFailure(error: unknown): boolean {
  if (!(error instanceof DownloadError)) return false;
  return error.statusCode === undefined || THROTTLING_STATUS_CODES.includes(error.statusCode);
}

async function installStagedPhotos({ photos, staging }: PhotoDownload): Promise<void> {
  if (photos.stagedCount === 0) return;
  await photos.writeFiles(staging.outputPath);
  await staging.installPartialFile();
}

async function fetchImages(download: PhotoDownload): Promise<void> {
  const { context, staging, photos, photoCount } = download;
  const candidates = await listPhotoCandidates(context.dataDirectory);
  const maxCount = Math.min(photoCount, candidates.length);
  staging.reportNotice('The directory can be imported at any time, with the photos so far.');
  await mkdir(staging.durableDirectory, { recursive: true });
  let consecutiveFailureCount = 0;
  let byteCount = 0;
  for await (const { url, entry } of listUsableImages(download, candidates)) {
    let stagedPath: string | undefined;
    if (!photos.hasImage(entry)) {
      stagedPath = join(
        staging.durableDirectory,
        hash('sha256', `${entry.file} ${entry.sourceUrl}`),
      );
      try {
        await stageImage(context.wikimediaClient, url, stagedPath);
      } catch (error) {
        consecutiveFailureCount++;
        if (isHostFailure(error) || consecutiveFailureCount > MAX_CONSECUTIVE_FAILURE_COUNT) {
          throw error;
        }
        continue;
      }
      consecutiveFailureCount = 0;
      byteCount += await readFileSize(stagedPath);
    }
    photos.addEntry(entry, stagedPath);
    staging.reportProgress(
      `${photos.currentCount} of at most ${maxCount} photos, ${formatByteCount(byteCount)} downloaded`,
    );
    if (photos.currentCount === photoCount) break;
    if (photos.stagedCount >= INSTALL_BATCH_SIZE) await installStagedPhotos(download);
  }
}

async function downloadPhotos(download: PhotoDownload): Promise<void> {
  const { staging, photos, photoCount } = download;
  try {
    await fetchImages(download);
    if (photos.currentCount === 0) throw new Error('Wikimedia Commons returned no usable photo');
    const expectedCount = Math.min(photoCount, photos.storedCount);
    if (isMassRemoval(expectedCount - photos.currentCount, expectedCount)) {
      throw new Error(
        `Wikimedia Commons returned ${photos.currentCount} usable photos, expected ${expectedCount}; ` +
          `pass --photos ${photos.currentCount} to accept them`,
      );
    }
  } catch (error) {
    await installStagedPhotos(download);
    throw error;
  }
  await photos.deleteWithdrawnPhotos();
  await photos.writeFiles(staging.outputPath);
}

/** Gives a photo to the `photoCount` most popular places that name one. */
export function createPhotoSource(photoCount: number): DownloadSource {
  return {
    name: 'Wikimedia Commons',
    async planFiles(context) {
      const { storedCount } = await PhotoDirectory.open(context.dataDirectory);
      const missingCount = Math.max(0, Math.min(photoCount, ESTIMATED_PHOTO_COUNT) - storedCount);
      return [
        {
          relativePath: CREDITS_PATH,
          byteCount: missingCount * ESTIMATED_PHOTO_BYTE_COUNT,
          isSizeEstimated: true,
          requestKey: `photoCount=${photoCount}`,
          async createFile(staging): Promise<void> {
            const photos = await PhotoDirectory.open(context.dataDirectory);
            await downloadPhotos({ context, staging, photos, photoCount });
          },
        },
      ];
    },
  };
}
