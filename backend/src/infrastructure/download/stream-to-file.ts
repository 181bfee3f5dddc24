import { type FileHandle, open, rm } from 'node:fs/promises';

import type { Got, PlainResponse, Request } from 'got';

import { readFileSize } from '../files';

export interface TransferOptions {
  /** The file's length, which applies when the response states none. */
  byteCount?: number;
  /** Identifies the version whose first bytes the local file contains. */
  validator?: string;
  onProgress?: (writtenByteCount: number) => void;
}

/** Returns the offset of the body within the file, and the file's length if it is stated. */
function locateBody(
  { statusCode, headers }: PlainResponse,
  requestedOffset: number,
): { offset: number; byteCount?: number } {
  if (headers['content-type']?.startsWith('text/html')) {
    throw new Error('the response is an HTML page');
  }
  if (statusCode !== 206) {
    return { offset: 0, byteCount: Number(headers['content-length']) || undefined };
  }
  const contentRange = headers['content-range'] ?? '';
  const [, offset, byteCount] = /^bytes (\d+)-\d+\/(\d+)$/.exec(contentRange) ?? [];
  if (Number(offset) !== requestedOffset) {
    throw new Error(`Content-Range (${contentRange}) does not start at ${requestedOffset}`);
  }
  return { offset: requestedOffset, byteCount: Number(byteCount) };
}

async function writeBody(
  request: Request,
  path: string,
  requestedOffset: number,
  { byteCount, onProgress }: TransferOptions,
): Promise<void> {
  let file: FileHandle | undefined;
  let expectedByteCount = byteCount;
  let writtenByteCount = 0;
  try {
    for await (const chunk of request as AsyncIterable<Buffer>) {
      if (!file) {
        const body = locateBody(request.response as PlainResponse, requestedOffset);
        expectedByteCount = body.byteCount ?? byteCount;
        writtenByteCount = body.offset;
        file = await open(path, body.offset > 0 ? 'a' : 'w');
      }
      await file.appendFile(chunk);
      writtenByteCount += chunk.length;
      onProgress?.(writtenByteCount);
    }
  } finally {
    await file?.close();
  }
  if (!file) throw new Error('the response is empty');
  if (expectedByteCount && writtenByteCount !== expectedByteCount) {
    await rm(path);
    throw new Error(`received ${writtenByteCount} bytes, expected ${expectedByteCount}`);
  }
}

/** Each retry requests only the missing bytes. got decides whether and when to retry. */
export async function streamToFile(
  http: Got,
  url: string,
  path: string,
  options: TransferOptions,
): Promise<void> {
  const { validator, byteCount = 0 } = options;
  for (let retryCount = 0; ; retryCount++) {
    const existingByteCount = validator ? await readFileSize(path) : 0;
    if (existingByteCount > 0 && existingByteCount === byteCount) return;
    const offset = existingByteCount < byteCount ? existingByteCount : 0;
    const request = http.stream(url, {
      headers: offset > 0 ? { range: `bytes=${offset}-`, 'if-range': validator } : {},
      // A large file may take hours, so only the idle timeouts apply.
      timeout: { request: undefined },
    });
    request.retryCount = retryCount;
    let shouldRetry = false;
    request.once('retry', () => (shouldRetry = true));
    try {
      return await writeBody(request, path, offset, options);
    } catch (error) {
      if (!shouldRetry) throw error;
    }
  }
}
