import { createRequestContext, REQUEST_TIMEOUT_MS } from '../api/requestContext';
import { fetchResponse } from '../api/fetchResponse';
import type { TransferContext } from './archiveRequests';
import { setDownloadProgress } from './downloadProgress';
import { assertFreeSpace } from './freeSpace';
import { RegionError } from './RegionError';
import type { RemoteArchive } from './regionsStore';
import { regionStorage } from './regionStorage';

/** Received bytes are written once this many are in memory. */
const BUFFER_SIZE_BYTES = 1_000_000;

interface ArchiveWriter {
  writeBytes: (bytes: Uint8Array) => Promise<void>;
  flushBuffer: () => Promise<void>;
}

function createArchiveWriter(directory: string): ArchiveWriter {
  const buffer = new Uint8Array(BUFFER_SIZE_BYTES);
  let bufferedLength = 0;

  async function flushBuffer(): Promise<void> {
    const bytes = buffer.slice(0, bufferedLength);
    bufferedLength = 0;
    if (bytes.length > 0) await regionStorage.appendToArchive(directory, bytes);
  }

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      const slice = bytes.subarray(offset, offset + BUFFER_SIZE_BYTES - bufferedLength);
      buffer.set(slice, bufferedLength);
      bufferedLength += slice.length;
      offset += slice.length;
      if (bufferedLength === BUFFER_SIZE_BYTES) await flushBuffer();
    }
  }

  return { writeBytes, flushBuffer };
}

/** Streams the part of an archive that `directory` does not contain yet. */
export async function transferArchive(
  directory: string,
  { url, sizeBytes }: RemoteArchive,
  { api, signal }: TransferContext,
): Promise<void> {
  let offset = await regionStorage.getArchiveSize(directory);
  if (offset >= sizeBytes) return;
  await assertFreeSpace(sizeBytes, offset);
  setDownloadProgress(directory, 'downloading', offset / sizeBytes);

  const { createConnectionError } = createRequestContext(`GET ${url}`);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  const writer = createArchiveWriter(directory);
  try {
    const { status, body } = await fetchResponse(api, url, {
      headers: { Range: `bytes=${offset}-` },
      controller,
    });
    // A proxy that ignores the range sends the whole file.
    if (status !== 206) {
      await regionStorage.deleteArchive(directory);
      offset = 0;
    }
    const reader = body.getReader();
    while (offset < sizeBytes) {
      const stallTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      const result = await reader.read().catch(() => undefined);
      clearTimeout(stallTimer);
      if (!result?.value) throw createConnectionError(controller.signal.aborted);
      offset += result.value.length;
      if (offset > sizeBytes) {
        throw new RegionError('damaged_archive', `The body exceeds sizeBytes (${sizeBytes})`);
      }
      await writer.writeBytes(result.value);
      setDownloadProgress(directory, 'downloading', offset / sizeBytes);
    }
  } finally {
    signal.removeEventListener('abort', abortRequest);
    if (offset !== sizeBytes) abortRequest();
    await writer.flushBuffer();
  }
}
