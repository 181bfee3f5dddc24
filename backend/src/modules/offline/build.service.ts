import { randomUUID } from 'node:crypto';

import type { ArchiveErrorCode } from '@vadrouille/domain/offline/archive';

import type { Database } from '../../infrastructure/database/database';
import { isConnectionError } from '../../infrastructure/database/database-errors';
import { runTransaction } from '../../infrastructure/database/transaction';
import { StorageUnavailableError } from '../../infrastructure/object-storage/object-storage';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { evictArchives, getBuildIdleCutoff, purgeWithdrawnContent } from './archive-cache.service';
import { deleteDiscardedParts, getPartKey } from './archive-files.service';
import { insertPart, updateParts } from './archive-parts.repository';
import { lockPendingArchive, updateArchive } from './archives.repository';
import type { ArchiveRow } from './offline.tables';
import { ZipSizeError } from './store-zip';
import { type BuildAttempt, writeNextPart, type WrittenPart } from './write-part';

const MAX_ERROR_COUNT = 3;

/** Limits the attempts at one step, in case that step itself crashes the process. */
const MAX_ATTEMPT_COUNT = 20;

async function failBuild(
  transaction: Database,
  filter: { id: string; fileId?: string },
  errorCode: ArchiveErrorCode,
): Promise<void> {
  const values = { errorCode, clientHash: null, fileId: null, sizeBytes: 0 };
  const row = await updateArchive(transaction, filter, { ...values, status: 'failed' });
  if (row) await updateParts(transaction, { archiveId: row.id }, { archiveId: null });
}

/** Supersedes any earlier attempt. Returns nothing when the build has ended or has no client. */
function startAttempt(
  { database, clock }: ServerDependencies,
  id: string,
  attemptCount: number,
): Promise<BuildAttempt | undefined> {
  return runTransaction(database, async (transaction) => {
    const row = await lockPendingArchive(transaction, id);
    if (!row) return undefined;
    if (attemptCount > MAX_ATTEMPT_COUNT) {
      await failBuild(transaction, { id }, 'build_failed');
      return undefined;
    }
    if (row.usedAt < getBuildIdleCutoff(clock)) {
      await updateArchive(
        transaction,
        { id },
        { status: 'paused', clientHash: null, fileId: null },
      );
      return undefined;
    }
    const fileId = randomUUID();
    await updateArchive(transaction, { id }, { status: 'building', fileId });
    await insertPart(transaction, { fileId, archiveId: id });
    return { ...row, fileId };
  });
}

/** Returns nothing when the attempt has been superseded. */
function commitPart(
  database: Database,
  { id, fileId }: BuildAttempt,
  { part, archive }: WrittenPart,
): Promise<ArchiveRow | undefined> {
  return runTransaction(database, async (transaction) => {
    const row = await updateArchive(transaction, { id, fileId }, { ...archive, errorCount: 0 });
    if (row) await updateParts(transaction, { fileId }, part);
    return row;
  });
}

/** Fails the build, or throws `error` again so that the job is retried. */
async function handleWriteError(
  database: Database,
  { id, fileId, errorCount }: BuildAttempt,
  error: Error,
): Promise<undefined> {
  if (error instanceof StorageUnavailableError || isConnectionError(error)) throw error;
  const isTooLarge = error instanceof ZipSizeError;
  if (isTooLarge || errorCount + 1 >= MAX_ERROR_COUNT) {
    const errorCode = isTooLarge ? 'region_too_large' : 'build_failed';
    await runTransaction(database, (transaction) =>
      failBuild(transaction, { id, fileId }, errorCode),
    );
  } else {
    await updateArchive(database, { id, fileId }, { errorCount: errorCount + 1 });
  }
  if (!isTooLarge) throw error;
}

/** Adds one part to a pending archive, and returns its row if it needs another step. */
export async function runBuildStep(
  dependencies: ServerDependencies,
  id: string,
  attemptCount = 1,
): Promise<ArchiveRow | undefined> {
  const { database, objectStorage } = dependencies;
  const attempt = await startAttempt(dependencies, id, attemptCount);
  await deleteDiscardedParts(dependencies);
  if (!attempt) return undefined;

  // The part's row may be deleted before its object is complete, so the writer deletes it too.
  const deletePartObject = (): Promise<void> =>
    objectStorage.deleteObject(getPartKey(attempt.fileId));
  const writtenPart = await writeNextPart(dependencies, attempt).catch(async (error: Error) => {
    await deletePartObject();
    return handleWriteError(database, attempt, error);
  });
  const row = writtenPart && (await commitPart(database, attempt, writtenPart));
  if (row?.status === 'building') return row;
  if (row) await purgeWithdrawnContent(dependencies, row);
  else await deletePartObject();
  await evictArchives(dependencies);
  return undefined;
}
