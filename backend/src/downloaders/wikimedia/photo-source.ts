import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { getLocalId } from '../../importers/catalogue/sources';
import { parseOrThrow } from '../../importers/files/field-schemas';
import { readText } from '../../importers/files/read-text';
import { isMassRemoval } from '../../importers/sources/is-mass-removal';
import { type DownloadClient, DownloadError } from '../../infrastructure/download/download-client';
import { splitBatches } from '../../infrastructure/split-batches';
import type { DownloadContext, DownloadSource, Staging } from '../pipeline/download-source';
import { fetchCommonsImages } from './fetch-commons-images';
import { listPhotoCandidates } from './list-photo-candidates';
import { TITLE_BATCH_SIZE } from './query-pages';

const CREDITS_PATH = 'photos/credits.json';
const ESTIMATED_PHOTO_BYTE_COUNT = 350_000;
const THROTTLING_STATUS_CODES = [429, 503];
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;
/** Other entries of credits.json are the operator's own, and are kept. */
const DOWNLOADED_FILE_NAME = /^commons-Q\d+\.jpg$/;

const entrySchema = z.looseObject({ file: z.string() });
type CreditEntry = z.infer<typeof entrySchema>;

async function readCreditEntries(path: string): Promise<CreditEntry[]> {
  if (!existsSync(path)) return [];
  return parseOrThrow(z.array(entrySchema), await json(readText(path)), 'invalid stored file');
}

/** Yields the images that may be used, from the most popular place down. */
async function* listUsableImages(
  context: DownloadContext,
  staging: Staging,
): AsyncGenerator<{ url: string; entry: CreditEntry }> {
  const candidates = await listPhotoCandidates(context.dataDirectory);
  for (const batch of splitBatches(candidates, TITLE_BATCH_SIZE)) {
    const fileNames = batch.map(({ commonsFile }) => commonsFile);
    const imagesByFileName = await fetchCommonsImages(context, fileNames, staging.directory);
    for (const { id, commonsFile } of batch) {
      const image = imagesByFileName.get(commonsFile);
      const file = `commons-${getLocalId({ id })}.jpg`;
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

async function downloadPhotos(
  context: DownloadContext,
  staging: Staging,
  photoCount: number,
): Promise<void> {
  const photoDirectory = join(context.dataDirectory, 'photos');
  const storedEntries = await readCreditEntries(join(context.dataDirectory, CREDITS_PATH));
  const storedUrlsByFile = new Map(storedEntries.map(({ file, sourceUrl }) => [file, sourceUrl]));
  const entriesByFile = new Map<string, CreditEntry>();
  const stagedPathsByFile = new Map<string, string>();
  await mkdir(staging.durableDirectory, { recursive: true });
  let consecutiveFailureCount = 0;
  for await (const { url, entry } of listUsableImages(context, staging)) {
    const { file, sourceUrl } = entry;
    if (storedUrlsByFile.get(file) !== sourceUrl || !existsSync(join(photoDirectory, file))) {
      const stagedPath = join(staging.durableDirectory, hash('sha256', `${file} ${sourceUrl}`));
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
      stagedPathsByFile.set(file, stagedPath);
    }
    entriesByFile.set(file, entry);
    staging.reportProgress(`${entriesByFile.size} of ${photoCount} photos`);
    if (entriesByFile.size === photoCount) break;
  }
  if (entriesByFile.size === 0) throw new Error('Wikimedia Commons returned no usable photo');

  const ownEntries = storedEntries.filter(({ file }) => !DOWNLOADED_FILE_NAME.test(file));
  const expectedCount = Math.min(photoCount, storedEntries.length - ownEntries.length);
  if (isMassRemoval(expectedCount - entriesByFile.size, expectedCount)) {
    throw new Error(
      `Wikimedia Commons returned ${entriesByFile.size} usable photos, expected ${expectedCount}; ` +
        'lower --photos to accept them',
    );
  }
  const entries = [...ownEntries, ...entriesByFile.values()];
  await writeFile(staging.outputPath, JSON.stringify(entries, null, 2));
  // Images move last, so that a failed run leaves none without its credit.
  await mkdir(photoDirectory, { recursive: true });
  for (const [file, stagedPath] of stagedPathsByFile) {
    await rename(stagedPath, join(photoDirectory, file));
  }
  for (const { file } of storedEntries) {
    const isObsolete = DOWNLOADED_FILE_NAME.test(file) && !entriesByFile.has(file);
    if (isObsolete) await rm(join(photoDirectory, file), { force: true });
  }
}

export function createPhotoSource(photoCount: number): DownloadSource {
  return {
    name: 'Wikimedia Commons',
    planFiles: async (context) => [
      {
        relativePath: CREDITS_PATH,
        byteCount: photoCount * ESTIMATED_PHOTO_BYTE_COUNT,
        isSizeEstimated: true,
        requestKey: `photoCount=${photoCount}`,
        createFile: (staging) => downloadPhotos(context, staging, photoCount),
      },
    ],
  };
}
