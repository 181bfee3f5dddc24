import { TrackFileError } from './TrackFileError';

const CHUNK_BYTES = 16 * 1024;
const DECLARATION_MAX_BYTES = 200;

export function* splitBytes(bytes: Uint8Array, chunkBytes = CHUNK_BYTES): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    yield bytes.subarray(offset, offset + chunkBytes);
  }
}

/** Reads one character per byte, which is enough for a signature or an XML declaration. */
export function readHeader(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, DECLARATION_MAX_BYTES));
}

/** Only names the encoding in the error. */
function describeEncoding(header: string): string {
  if (/^(\xFF\xFE|\xFE\xFF)/.test(header)) return 'UTF-16';
  return /encoding=["']((?!utf-?8)[\w-]+)/i.exec(header)?.[1] ?? 'ANSI';
}

/** Decodes UTF-8, the only encoding of Hermes, and drops its byte order mark. */
export function* decodeChunks(byteChunks: Iterable<Uint8Array>): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let header = '';
  for (const byteChunk of byteChunks) {
    header ||= readHeader(byteChunk);
    for (const bytes of splitBytes(byteChunk)) {
      let text;
      try {
        text = decoder.decode(bytes, { stream: true });
      } catch {
        throw new TrackFileError('encoding', { encoding: describeEncoding(header) });
      }
      yield text;
    }
  }
}
