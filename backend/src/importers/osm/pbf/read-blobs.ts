import type { FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

import Pbf from 'pbf';

// Field numbers and size limits: https://wiki.openstreetmap.org/wiki/PBF_Format

const LENGTH_PREFIX_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
/** Fits a typical block, so that inflating it takes one task of the thread pool. */
const INFLATE_CHUNK_BYTES = 256 * 1024;

export interface BlobLocation {
  type: string;
  offset: number;
  byteCount: number;
}

async function readBytes(file: FileHandle, offset: number, byteCount: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(byteCount), 0, byteCount, offset);
  if (bytesRead < byteCount) throw createTruncationError(offset + bytesRead);
  return buffer;
}

function createTruncationError(fileSize: number): Error {
  return new Error(
    `truncated: the file ends inside a block, at byte ${fileSize}. Download it again`,
  );
}

function createFramingError(offset: number): Error {
  return new Error(
    offset === 0
      ? 'not an OpenStreetMap PBF file: it does not start with an OSMHeader block'
      : `corrupt block header at byte ${offset}. Download the file again`,
  );
}

async function readBlobLocation(file: FileHandle, offset: number): Promise<BlobLocation> {
  const headerByteCount = (await readBytes(file, offset, LENGTH_PREFIX_BYTES)).readUInt32BE();
  if (headerByteCount > MAX_HEADER_BYTES) throw createFramingError(offset);
  const headerOffset = offset + LENGTH_PREFIX_BYTES;
  const pbf = new Pbf(await readBytes(file, headerOffset, headerByteCount));
  const location = { type: '', offset: headerOffset + headerByteCount, byteCount: Infinity };
  try {
    pbf.readFields((field) => {
      if (field === 1) location.type = pbf.readString();
      else if (field === 3) location.byteCount = pbf.readVarint();
    }, null);
  } catch {
    throw createFramingError(offset);
  }
  // Headers have no checksum, so skipping an unknown type could silently drop a data block.
  const expectedType = offset === 0 ? 'OSMHeader' : 'OSMData';
  if (location.type !== expectedType || location.byteCount > MAX_BLOB_BYTES) {
    throw createFramingError(offset);
  }
  return location;
}

/** Lists the header blob, then the data blobs. Detects a truncated file without decoding it. */
export async function listBlobs(file: FileHandle): Promise<[BlobLocation, ...BlobLocation[]]> {
  const { size } = await file.stat();
  let last = await readBlobLocation(file, 0);
  const locations: [BlobLocation, ...BlobLocation[]] = [last];
  while (last.offset + last.byteCount < size) {
    last = await readBlobLocation(file, last.offset + last.byteCount);
    locations.push(last);
  }
  if (last.offset + last.byteCount > size) throw createTruncationError(size);
  return locations;
}

/** Returns the decompressed content of a blob. */
export async function readBlob(file: FileHandle, location: BlobLocation): Promise<Uint8Array> {
  const pbf = new Pbf(await readBytes(file, location.offset, location.byteCount));
  const blob: { raw?: Uint8Array; zlib?: Uint8Array } = {};
  pbf.readFields((field) => {
    if (field === 1) blob.raw = pbf.readBytes();
    else if (field === 3) blob.zlib = pbf.readBytes();
  }, null);
  if (blob.raw) return blob.raw;
  if (!blob.zlib) throw new Error('compression is not zlib; convert the file with "osmium cat"');
  return promisify(inflate)(blob.zlib, {
    chunkSize: INFLATE_CHUNK_BYTES,
    maxOutputLength: MAX_BLOB_BYTES,
  });
}
