import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { getErrorMessage, ImportError } from '../../infrastructure/import-error';

/** Each chunk is a round trip to the thread pool, and the default is 16 kB. */
const GUNZIP_OPTIONS = { chunkSize: 256 * 1024 };

/** Decodes text chunk by chunk, and drops the byte order mark of UTF-8. */
export async function* decodeText(
  bytes: AsyncIterable<Uint8Array>,
  encoding = 'utf-8',
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
    decoder.decode();
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new ImportError('the text is not valid UTF-8; save the file as UTF-8', { cause });
    }
    if (code?.startsWith('Z_')) {
      throw new ImportError(`truncated or invalid gzip: ${getErrorMessage(cause)}`, { cause });
    }
    throw cause;
  }
}

/** Streams a text file, decompressing it when its name ends in `.gz`. */
export function readText(path: string, encoding?: string): AsyncGenerator<string> {
  const bytes = createReadStream(path);
  // pipeline() destroys the last stream with any error, so the iterator receives it.
  return decodeText(
    /\.gz$/i.test(path) ? pipeline(bytes, createGunzip(GUNZIP_OPTIONS), () => {}) : bytes,
    encoding,
  );
}

/** Regroups text chunks into arrays of whole lines, which costs one promise per chunk. */
export async function* splitLines(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let remainder = '';
  for await (const chunk of chunks) {
    // A final CR stays in the remainder, since the next chunk may start with its LF.
    const lines = (remainder + chunk).split(/\r?\n|\r(?!$)/);
    remainder = lines.pop() ?? '';
    yield lines;
  }
  yield [remainder];
}
