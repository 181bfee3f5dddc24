import { randomUUID } from 'node:crypto';

import type { ArchiveErrorCode } from '@vadrouille/domain/offline/archive';
import { MAX_REGION_BYTES } from '@vadrouille/domain/offline/limits';

import type { ServerDependencies } from '../../server-dependencies';
import { createTileSource, type TileSource } from '../tiles/tile-source';
import {
  computeContentHash,
  deleteArchive,
  getArchiveKey,
  getBuildIdleCutoff,
  readDataVersion,
} from './archive-cache.service';
import { countArchiveEntries, generateArchiveEntries } from './archive-entries';
import { findPendingArchive, updateArchive } from './archives.repository';
import type { ArchiveRow } from './offline.tables';
import { listRegionPlaces } from './region-places.repository';
import { storeZip, type ZipEntry, ZipSizeError } from './store-zip';

const MAX_ATTEMPT_COUNT = 2;
const PROGRESS_INTERVAL_MS = 500;

/** Selects the archive's row only while no later attempt has replaced this one. */
interface BuildAttempt {
  id: string;
  fileId: string;
}

class BuildCanceledError extends Error {}

async function saveProgress(
  { database, clock }: ServerDependencies,
  attempt: BuildAttempt,
  progress: number,
): Promise<void> {
  const row = await updateArchive(database, attempt, { progress });
  if (!row || row.usedAt < getBuildIdleCutoff(clock)) throw new BuildCanceledError();
}

async function* trackProgress(
  entries: AsyncIterable<ZipEntry>,
  reportProgress: (writtenCount: number) => Promise<void>,
): AsyncGenerator<ZipEntry> {
  let writtenCount = 0;
  let reportedAtMs = -Infinity;
  for await (const entry of entries) {
    yield entry;
    writtenCount++;
    if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) continue;
    await reportProgress(writtenCount);
    reportedAtMs = performance.now();
  }
}

async function writeArchive(
  dependencies: ServerDependencies,
  tileSource: TileSource,
  { bbox, scale }: ArchiveRow,
  attempt: BuildAttempt,
): Promise<void> {
  const { database, objectStorage } = dependencies;
  // Both hashes precede the content, so a change during the build invalidates the archive.
  const places = await listRegionPlaces(database, bbox);
  const dataVersion = await readDataVersion(dependencies, await tileSource.getVersion(), places);
  const content = { bbox, scale, places };
  const entryCount = countArchiveEntries(content);
  const entries = trackProgress(
    generateArchiveEntries(dependencies, tileSource, content),
    (writtenCount) => saveProgress(dependencies, attempt, writtenCount / entryCount),
  );
  const key = getArchiveKey(attempt.fileId);
  const sizeBytes = await storeZip(objectStorage, entries, { key, maxBytes: MAX_REGION_BYTES });
  const row = await updateArchive(database, attempt, {
    status: 'ready',
    clientHash: null,
    sizeBytes,
    placeIds: places.map(({ id }) => id),
    contentHash: computeContentHash(places),
    dataVersion,
  });
  if (!row) throw new BuildCanceledError();
}

export async function buildArchive(
  dependencies: ServerDependencies,
  id: string,
  attemptCount: number,
): Promise<void> {
  const { database, objectStorage, clock } = dependencies;
  const failBuild = async (errorCode: ArchiveErrorCode): Promise<void> => {
    await updateArchive(database, { id }, { status: 'failed', errorCode, clientHash: null });
  };

  const row = await findPendingArchive(database, id);
  if (!row) return;
  if (row.usedAt < getBuildIdleCutoff(clock)) return deleteArchive(dependencies, row);
  // An attempt whose process was killed leaves a partial file.
  if (row.fileId) await objectStorage.deleteObject(getArchiveKey(row.fileId));
  if (attemptCount > MAX_ATTEMPT_COUNT) return failBuild('build_failed');

  const attempt = { id, fileId: randomUUID() };
  await updateArchive(database, { id }, { status: 'building', fileId: attempt.fileId });
  // The build has a render process of its own, so live tiles never queue behind it.
  const tileSource = createTileSource(dependencies);
  try {
    await writeArchive(dependencies, tileSource, row, attempt);
  } catch (error) {
    if (error instanceof BuildCanceledError) return await deleteArchive(dependencies, attempt);
    await objectStorage.deleteObject(getArchiveKey(attempt.fileId));
    if (!(error instanceof ZipSizeError)) throw error;
    await failBuild('region_too_large');
  } finally {
    await tileSource.close();
  }
}
