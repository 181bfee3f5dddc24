import type { ByteRange } from '../../../infrastructure/download/download-client';
import { getErrorMessage } from '../../../infrastructure/import-error';
import { readMessageLength } from './sections';

/** Sections 0 to 4 take under 300 bytes in the files of both publishers. */
const HEADER_LENGTH = 2048;

/** A local or remote file. */
interface ByteSource {
  byteCount: number;
  readRange(range: ByteRange): Promise<Buffer>;
}

export function createMessageError({ offset }: Pick<ByteRange, 'offset'>, cause: unknown): Error {
  return new Error(`message at byte ${offset}: ${getErrorMessage(cause)}`, { cause });
}

/**
 * Reads only the header of each message of `source`, and returns the results of `parseHeader`
 * that are defined.
 */
export async function scanMessages<Result>(
  { byteCount, readRange }: ByteSource,
  parseHeader: (header: Buffer, range: ByteRange) => Result | undefined,
): Promise<Result[]> {
  if (byteCount === 0) throw new Error('the file is empty');
  const results: Result[] = [];
  let offset = 0;
  while (offset < byteCount) {
    const remainingCount = byteCount - offset;
    const header = await readRange({ offset, length: Math.min(HEADER_LENGTH, remainingCount) });
    try {
      const length = readMessageLength(header);
      if (length > remainingCount) {
        throw new Error(`truncated: ${remainingCount} bytes, expected ${length}`);
      }
      const result = parseHeader(header.subarray(0, length), { offset, length });
      if (result !== undefined) results.push(result);
      offset += length;
    } catch (cause) {
      throw createMessageError({ offset }, cause);
    }
  }
  return results;
}
