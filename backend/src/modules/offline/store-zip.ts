// Writes the records of PKWARE's APPNOTE, section 4.3, for uncompressed entries. Another process
// may continue the file from stored central headers, which yazl, fflate and zip.js cannot do.
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';

import type { ObjectStorage } from '../../infrastructure/object-storage/object-storage';

export interface ZipEntry {
  /** An ASCII path. */
  name: string;
  content: Buffer;
}

export interface ZipPart {
  sizeBytes: number;
  entryCount: number;
  centralHeaders: Buffer;
}

export interface ZipPartOptions {
  key: string;
  startOffset: number;
  /** Limits the whole file. */
  maxBytes: number;
  /** Given for the last part, which ends with the central directory of every entry. */
  precedingEntries?: Omit<ZipPart, 'sizeBytes'>;
}

export class ZipSizeError extends Error {}

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const ZIP_VERSION = 10;

/** 1980-01-01, the earliest MS-DOS date. */
const ENTRY_DATE = 0x21;

/** More entries would need ZIP64. */
const MAX_ENTRY_COUNT = 0xfffe;

function createHeaders(
  { name, content }: ZipEntry,
  offset: number,
): { local: Buffer; central: Buffer } {
  const local = Buffer.allocUnsafe(30 + name.length).fill(0);
  local.writeUInt32LE(LOCAL_HEADER_SIGNATURE, 0);
  local.writeUInt16LE(ZIP_VERSION, 4);
  local.writeUInt16LE(ENTRY_DATE, 12);
  local.writeUInt32LE(crc32(content), 14);
  local.writeUInt32LE(content.length, 18);
  local.writeUInt32LE(content.length, 22);
  local.writeUInt16LE(name.length, 26);
  local.write(name, 30, 'ascii');

  const central = Buffer.allocUnsafe(46 + name.length).fill(0);
  central.writeUInt32LE(CENTRAL_HEADER_SIGNATURE, 0);
  central.writeUInt16LE(ZIP_VERSION, 4);
  // Both headers have the same fields, from the required version to the extra field's length.
  local.copy(central, 6, 4, 30);
  central.writeUInt32LE(offset, 42);
  central.write(name, 46, 'ascii');
  return { local, central };
}

function createEndRecord(entryCount: number, directoryBytes: number, offset: number): Buffer {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ZipSizeError(`entryCount (${entryCount}) exceeds ${MAX_ENTRY_COUNT}`);
  }
  const record = Buffer.alloc(END_RECORD_BYTES);
  record.writeUInt32LE(END_RECORD_SIGNATURE, 0);
  record.writeUInt16LE(entryCount, 8);
  record.writeUInt16LE(entryCount, 10);
  record.writeUInt32LE(directoryBytes, 12);
  record.writeUInt32LE(offset, 16);
  return record;
}

/** Streams `entries` to an object at `key`, as the bytes of a ZIP file from `startOffset` on. */
export async function storeZipPart(
  objectStorage: ObjectStorage,
  entries: AsyncIterable<ZipEntry>,
  { key, startOffset, maxBytes, precedingEntries }: ZipPartOptions,
): Promise<ZipPart> {
  const centralHeaders: Buffer[] = [];
  let offset = startOffset;

  function countChunk(chunk: Buffer): Buffer {
    offset += chunk.length;
    if (offset <= maxBytes) return chunk;
    throw new ZipSizeError(`The ZIP file of part (${key}) exceeds maxBytes (${maxBytes})`);
  }

  async function* generateChunks(): AsyncGenerator<Buffer> {
    for await (const entry of entries) {
      const { local, central } = createHeaders(entry, offset);
      centralHeaders.push(central);
      yield countChunk(local);
      yield countChunk(entry.content);
    }
    if (!precedingEntries) return;
    const directory = Buffer.concat([precedingEntries.centralHeaders, ...centralHeaders]);
    const entryCount = precedingEntries.entryCount + centralHeaders.length;
    const endRecord = createEndRecord(entryCount, directory.length, offset);
    yield countChunk(directory);
    yield countChunk(endRecord);
  }

  await objectStorage.putObjectStream(key, Readable.from(generateChunks()));
  return {
    sizeBytes: offset - startOffset,
    entryCount: centralHeaders.length,
    centralHeaders: Buffer.concat(centralHeaders),
  };
}
