import { ApiError } from '../api/ApiError';
import { waitForDelay } from '../waitForDelay';
import { requestArchive, type TransferContext } from './archiveRequests';
import { setDownloadProgress } from './downloadProgress';
import { isStorageFullError } from './freeSpace';
import { deleteOrphanedFiles } from './regionActions';
import { RegionError } from './RegionError';
import {
  commitDownload,
  findDownload,
  patchDownload,
  type RegionDownload,
  regionsStore,
  type RemoteArchive,
} from './regionsStore';
import { regionStorage } from './regionStorage';
import { transferArchive } from './transferArchive';
import { unpackArchive } from './unpackArchive';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface DownloadContext extends TransferContext {
  /** Called once the region is saved, or with the `errorCode` of a failure that needs the user. */
  onSettled: (download: RegionDownload) => void;
  reportError: (error: Error) => void;
}

async function discardArchive(directory: string): Promise<void> {
  await regionStorage.deleteDirectory(directory);
  patchDownload(directory, { archive: null });
}

/** Requests a current archive, and keeps the stored bytes that it shares with the previous one. */
async function renewArchive(
  download: RegionDownload,
  context: TransferContext,
): Promise<RemoteArchive> {
  const { directory } = download;
  const archive = await requestArchive(download, context);
  if (archive.tiles && archive.tiles.hash === download.archive?.tiles?.hash) {
    await regionStorage.truncateArchive(directory, archive.tiles.sizeBytes);
  } else {
    await regionStorage.deleteDirectory(directory);
  }
  patchDownload(directory, { archive });
  await regionsStore.hydrate();
  return archive;
}

async function installRegion(
  directory: string,
  archive: RemoteArchive,
  context: TransferContext,
): Promise<void> {
  await transferArchive(directory, archive, context);
  const manifest = await unpackArchive(directory, context.signal);
  const downloadedAt = new Date().toISOString();
  commitDownload(directory, { manifest, sizeBytes: archive.sizeBytes, downloadedAt });
}

/** Retries through lost connections and server outages, and rejects on any other failure. */
async function installWithRetries(directory: string, context: DownloadContext): Promise<void> {
  let isArchiveGone = false;
  for (let delayMs = FIRST_RETRY_DELAY_MS; ; delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS)) {
    // Another browser tab may have finished or canceled it.
    await regionsStore.hydrate();
    const download = findDownload(directory);
    if (context.signal.aborted || download?.errorCode !== null) return;
    const storedBytes = await regionStorage.getArchiveSize(directory);
    try {
      let { archive } = download;
      if (!archive || isArchiveGone) archive = await renewArchive(download, context);
      isArchiveGone = false;
      await installRegion(directory, archive, context);
      return context.onSettled(download);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The server has evicted or withdrawn the archive, so the next attempt requests a new one.
      if (error.status === 404) isArchiveGone = true;
      else if (error.status !== null && error.status <= 500) throw error;
      const hasAdvanced = (await regionStorage.getArchiveSize(directory)) > storedBytes;
      if (hasAdvanced) delayMs = FIRST_RETRY_DELAY_MS;
      setDownloadProgress(directory, 'paused');
      await waitForDelay(delayMs, context.signal);
    }
  }
}

async function recordFailure(
  directory: string,
  error: unknown,
  { onSettled, reportError }: DownloadContext,
): Promise<void> {
  const download = findDownload(directory);
  if (!download) return;
  let errorCode = 'storage_failed';
  if (error instanceof RegionError || error instanceof ApiError) errorCode = error.code;
  else if (await isStorageFullError(error)) errorCode = 'storage_full';
  else reportError(error as Error);

  if (!(error instanceof ApiError)) await discardArchive(directory).catch(reportError);
  patchDownload(directory, { errorCode });
  onSettled({ ...download, errorCode });
}

/** Runs the download of `directory` until it settles or `context.signal` aborts. Never rejects. */
export async function runDownload(directory: string, context: DownloadContext): Promise<void> {
  async function handleFailure(error: unknown): Promise<void> {
    if (!context.signal.aborted) await recordFailure(directory, error, context);
  }

  /** Stores the result before the lock passes to another browser tab, which would restart it. */
  async function settleDownload(): Promise<void> {
    if (context.signal.aborted) return;
    setDownloadProgress(directory, 'preparing', 0);
    await installWithRetries(directory, context).catch(handleFailure);
    await regionsStore.hydrate();
    setDownloadProgress(directory, 'queued', 0);
  }

  await regionStorage.runWithWriteLock(settleDownload).catch(handleFailure);
  await deleteOrphanedFiles().catch(context.reportError);
}
