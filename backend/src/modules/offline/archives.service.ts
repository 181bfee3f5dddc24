import { buildPath } from '@vadrouille/domain/api/endpoint';
import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import type { Archive, ArchiveRequest } from '@vadrouille/domain/offline/archive';
import { MAX_REGION_BYTES } from '@vadrouille/domain/offline/limits';

import { HttpError, NotFoundError, RateLimitError } from '../../http/http-error';
import type { RangedFile } from '../../http/ranged-file';
import { runTransaction } from '../../infrastructure/database/transaction';
import { computeHmac } from '../../infrastructure/hmac';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { TileSource } from '../tiles/tile-source';
import {
  deleteArchive,
  getBuildIdleCutoff,
  purgeWithdrawnContent,
  readDataVersion,
  readRegionContent,
} from './archive-cache.service';
import { openArchiveStream } from './archive-files.service';
import { updateParts } from './archive-parts.repository';
import {
  deleteArchiveRow,
  findReusableArchive,
  insertArchive,
  listPendingArchives,
  lockArchiveCreation,
  lockPausedArchive,
  updateArchive,
} from './archives.repository';
import { createBusyError, type EstimateArchive } from './estimate.service';
import { enqueueBuildStep } from './offline.jobs';
import type { ArchiveRow } from './offline.tables';

const MAX_PENDING_BUILD_COUNT = 50;
const MAX_PENDING_BUILD_COUNT_PER_CLIENT = 3;
const PENDING_BUILD_RETRY_AFTER_S = 60;

function getArchiveEtag({ fileId }: ArchiveRow): string {
  return `"${fileId}"`;
}

function convertArchiveRow(row: ArchiveRow): Archive {
  const { id, status, progress, sizeBytes, errorCode } = row;
  if (status === 'failed') return { id, status, errorCode: errorCode ?? 'build_failed' };
  if (status === 'paused') throw new NotFoundError('archive', id);
  if (status !== 'ready') return { id, status, progress };
  const url = buildPath(ENDPOINTS.getArchiveFile, { id });
  const tiles = { sizeBytes: row.tileBytes, hash: row.tileHash };
  return { id, status, sizeBytes, url, etag: getArchiveEtag(row), tiles };
}

async function assertBuildCapacity(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  clientHash: Buffer,
): Promise<void> {
  const rows = await listPendingArchives(database, getBuildIdleCutoff(clock));
  const clientRows = rows.filter((row) => row.clientHash?.equals(clientHash));
  if (clientRows.length >= MAX_PENDING_BUILD_COUNT_PER_CLIENT) {
    throw new RateLimitError(PENDING_BUILD_RETRY_AFTER_S);
  }
  if (rows.length >= MAX_PENDING_BUILD_COUNT) {
    throw createBusyError(`${MAX_PENDING_BUILD_COUNT} builds are already pending`);
  }
}

/** Returns the archive of an identical request, or else queues a build. */
export async function requestArchive(
  dependencies: ServerDependencies & { tileSource: TileSource; estimateArchive: EstimateArchive },
  request: ArchiveRequest,
  clientKey: string,
): Promise<Archive> {
  const { database, clock, authSecret, tileSource, estimateArchive } = dependencies;
  const { sizeBytes, isTooLarge } = await estimateArchive(request);
  if (isTooLarge) {
    const message = `The estimated size of bbox (${sizeBytes} bytes) exceeds ${MAX_REGION_BYTES} bytes`;
    throw new HttpError(422, 'region_too_large', message);
  }
  const content = await readRegionContent(dependencies, request.bbox);
  const dataVersion = await readDataVersion(dependencies, await tileSource.getVersion(), content);
  const clientHash = computeHmac(authSecret, 'offline archive', clientKey);
  const usedAt = clock.getNow();

  return runTransaction(database, async (transaction) => {
    await lockArchiveCreation(transaction);
    const match = await findReusableArchive(transaction, request, dataVersion);
    const reusedRow = match && (await updateArchive(transaction, match, { usedAt }));
    if (reusedRow) return convertArchiveRow(reusedRow);

    await assertBuildCapacity({ database: transaction, clock }, clientHash);
    const pausedRow = await lockPausedArchive(transaction, request);
    const row = await insertArchive(transaction, {
      ...request,
      clientHash,
      usedAt,
      progress: pausedRow?.progress,
      sizeBytes: pausedRow?.sizeBytes,
      mapVersion: pausedRow?.mapVersion,
    });
    if (pausedRow) {
      await updateParts(transaction, { archiveId: pausedRow.id }, { archiveId: row.id });
      await deleteArchiveRow(transaction, pausedRow.id);
    }
    await enqueueBuildStep(transaction, row);
    return convertArchiveRow(row);
  });
}

/** Records a use of the archive. One that contains content that is not public is not found. */
async function loadArchive(dependencies: ServerDependencies, id: string): Promise<ArchiveRow> {
  const { database, clock } = dependencies;
  const row = await updateArchive(database, { id }, { usedAt: clock.getNow() });
  if (row && !(await purgeWithdrawnContent(dependencies, row))) return row;
  throw new NotFoundError('archive', id);
}

export async function getArchive(dependencies: ServerDependencies, id: string): Promise<Archive> {
  return convertArchiveRow(await loadArchive(dependencies, id));
}

export async function getArchiveFile(
  dependencies: ServerDependencies,
  id: string,
): Promise<RangedFile> {
  const row = await loadArchive(dependencies, id);
  if (row.status !== 'ready') throw new NotFoundError('file of archive', id);
  return {
    contentType: 'application/zip',
    sizeBytes: row.sizeBytes,
    etag: getArchiveEtag(row),
    openStream: (range = { start: 0, end: row.sizeBytes - 1 }) =>
      openArchiveStream(dependencies, id, range, async () => {
        // Without its row, the next request builds the archive again.
        await deleteArchive(dependencies, id);
        throw new NotFoundError('file of archive', id);
      }),
  };
}
