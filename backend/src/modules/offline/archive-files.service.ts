import { Readable } from 'node:stream';

import type { ByteRange } from '../../infrastructure/object-storage/object-storage';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import {
  type ArchivePart,
  deletePartRow,
  listDiscardedParts,
  listPartFileIds,
  listParts,
} from './archive-parts.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'objectStorage'>;

const PART_DIRECTORY = 'offline-archives';

export function getPartKey(fileId: string): string {
  return `${PART_DIRECTORY}/${fileId}.zip`;
}

/** Deletes each row last, so that a later call retries after a failure of the storage. */
export async function deleteDiscardedParts({
  database,
  objectStorage,
}: Dependencies): Promise<void> {
  for (const { fileId } of await listDiscardedParts(database)) {
    await objectStorage.deleteObject(getPartKey(fileId));
    await deletePartRow(database, fileId);
  }
}

/** Deletes the files that have no row, such as those built after a backup that was then restored. */
export async function deleteOrphanedParts({
  database,
  objectStorage,
}: Dependencies): Promise<void> {
  // A part's row commits before its file is created, so the files must be listed first.
  const names = await objectStorage.listObjectNames(PART_DIRECTORY);
  const referencedKeys = new Set((await listPartFileIds(database)).map(getPartKey));
  for (const name of names) {
    const key = `${PART_DIRECTORY}/${name}`;
    if (name.endsWith('.zip') && !referencedKeys.has(key)) await objectStorage.deleteObject(key);
  }
}

/**
 * Streams a range of the ZIP file, with one part open at a time. The error of `onMissingPart`
 * rejects the call for the first part, and ends the stream for a later one.
 */
export async function openArchiveStream(
  { database, objectStorage }: Dependencies,
  archiveId: string,
  { start, end }: ByteRange,
  onMissingPart: () => Promise<never>,
): Promise<Readable> {
  async function openPart({ fileId, startOffset, sizeBytes }: ArchivePart): Promise<Readable> {
    const stream = await objectStorage.getObjectStream(getPartKey(fileId), {
      start: Math.max(start - startOffset, 0),
      end: Math.min(end - startOffset, sizeBytes - 1),
    });
    return stream ?? onMissingPart();
  }

  const [firstPart, ...laterParts] = (await listParts(database, archiveId)).filter(
    ({ startOffset, sizeBytes }) => startOffset <= end && startOffset + sizeBytes > start,
  );
  const firstStream = await (firstPart ? openPart(firstPart) : onMissingPart());

  async function* generateChunks(): AsyncGenerator<Buffer> {
    yield* firstStream;
    for (const part of laterParts) yield* await openPart(part);
  }

  // A generator that never starts would leave `firstStream` open.
  return Readable.from(generateChunks(), { objectMode: false }).once('close', () =>
    firstStream.destroy(),
  );
}
