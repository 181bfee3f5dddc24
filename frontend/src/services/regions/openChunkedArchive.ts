import { type Entry, Reader, ZipReader } from '@zip.js/zip.js/index-native.cjs';
import { buf as computeCrc32 } from 'crc-32';

import type { ExtractOptions, StoredArchive } from './storageContract';

/** Bytes of extracted files that are written in one transaction. */
const BATCH_SIZE_BYTES = 2_000_000;

/** The local file header of PKWARE's APPNOTE, section 4.3.7. */
const LOCAL_HEADER_BYTES = 30;
const NAME_LENGTH_OFFSET = 26;
const EXTRA_FIELD_LENGTH_OFFSET = 28;

interface ExtractedFile {
  path: string;
  bytes: Uint8Array;
}

interface ChunkStore {
  /** The offset after the last byte of each chunk, in ascending order. */
  endOffsets: number[];
  readChunk: (endOffset: number) => Promise<Uint8Array | undefined>;
  writeFiles: (files: ExtractedFile[]) => Promise<void>;
}

/** Gives random access to an archive while keeping one of its chunks in memory. */
class ChunkReader extends Reader<ChunkStore> {
  private readonly chunkStore: ChunkStore;
  private cachedChunk?: { endOffset: number; bytes: ReturnType<ChunkStore['readChunk']> };

  constructor(chunkStore: ChunkStore) {
    super(chunkStore);
    this.chunkStore = chunkStore;
    this.size = chunkStore.endOffsets.at(-1) ?? 0;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const result = new Uint8Array(Math.max(0, Math.min(length, this.size - offset)));
    let copiedLength = 0;
    for (const endOffset of this.chunkStore.endOffsets) {
      if (copiedLength === result.length) break;
      if (endOffset <= offset) continue;
      if (this.cachedChunk?.endOffset !== endOffset) {
        this.cachedChunk = { endOffset, bytes: this.chunkStore.readChunk(endOffset) };
      }
      const chunk = await this.cachedChunk.bytes;
      if (!chunk) throw new Error(`The archive chunk at endOffset ${endOffset} is missing`);
      const startIndex = offset + copiedLength - (endOffset - chunk.length);
      const slice = chunk.subarray(startIndex, startIndex + result.length - copiedLength);
      result.set(slice, copiedLength);
      copiedLength += slice.length;
    }
    return result;
  }
}

/** Copies an uncompressed entry. zip.js would create a pipeline of streams for each one. */
async function readStoredEntry(reader: ChunkReader, entry: Entry): Promise<Uint8Array> {
  const { buffer } = await reader.readUint8Array(entry.offset, LOCAL_HEADER_BYTES);
  const header = new DataView(buffer);
  const headerLength =
    LOCAL_HEADER_BYTES +
    header.getUint16(NAME_LENGTH_OFFSET, true) +
    header.getUint16(EXTRA_FIELD_LENGTH_OFFSET, true);
  const bytes = await reader.readUint8Array(entry.offset + headerLength, entry.uncompressedSize);
  if (computeCrc32(bytes) >>> 0 === entry.crc32) return bytes;
  throw new Error(`The content of entry "${entry.filename}" does not match its CRC-32`);
}

export async function openChunkedArchive(chunkStore: ChunkStore): Promise<StoredArchive> {
  const reader = new ChunkReader(chunkStore);
  const entries = await new ZipReader(reader).getEntries();

  async function extractEntries({ signal, onProgress }: ExtractOptions): Promise<void> {
    let batch: ExtractedFile[] = [];
    let batchSizeBytes = 0;
    for (const [index, entry] of entries.entries()) {
      if (entry.directory) continue;
      if (signal.aborted) throw new Error(`Extraction was aborted at entry ${index}`);
      const bytes = await readStoredEntry(reader, entry);
      batch.push({ path: entry.filename, bytes });
      batchSizeBytes += bytes.length;
      if (batchSizeBytes < BATCH_SIZE_BYTES) continue;
      await chunkStore.writeFiles(batch);
      onProgress((index + 1) / entries.length);
      batch = [];
      batchSizeBytes = 0;
    }
    await chunkStore.writeFiles(batch);
    onProgress(1);
  }

  return {
    entries: entries.map((entry) => ({ path: entry.filename, size: entry.uncompressedSize })),
    extractEntries,
  };
}
