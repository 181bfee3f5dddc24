import { readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { Logger } from 'pino';

import { writeFileAtomically } from '../../infrastructure/files';

/** A file counts for at least this size, which bounds the number of files. */
const MIN_FILE_BYTES = 32_768;

/** An eviction frees this share of the capacity, and the next one runs when it is consumed. */
const EVICTION_RATIO = 0.1;

/** One file per metatile, evicted by least recent use. A failure of the disk never fails a request. */
export class MetatileDiskCache {
  private freeBytes = 0;
  private pendingWrites = Promise.resolve();

  constructor(
    private readonly directory: string,
    private readonly maxBytes: number,
    private readonly logger: Logger,
  ) {}

  /** Resolves to null when the file is missing, unreadable or truncated. */
  async read(key: string): Promise<Buffer[] | null> {
    const filePath = path.join(this.directory, key);
    try {
      const [content] = await Promise.all([
        readFile(filePath),
        utimes(filePath, new Date(), new Date()),
      ]);
      return deserialize(content) as Buffer[];
    } catch {
      return null;
    }
  }

  enqueueWrite(key: string, tiles: Buffer[]): void {
    this.pendingWrites = this.pendingWrites
      .then(() => this.write(key, serialize(tiles)))
      .catch((error: unknown) => this.logger.warn({ err: error }, 'Tile cache write failed'));
  }

  flush(): Promise<void> {
    return this.pendingWrites;
  }

  private async write(key: string, content: Buffer): Promise<void> {
    const byteCount = Math.max(content.length, MIN_FILE_BYTES);
    if (byteCount > this.freeBytes) await this.evictFiles();
    this.freeBytes -= byteCount;
    await writeFileAtomically(path.join(this.directory, key), content);
  }

  /** Measures the directory itself, since other processes write to it too. */
  private async evictFiles(): Promise<void> {
    const files = [];
    for (const fileName of await readdir(this.directory).catch(() => [])) {
      const filePath = path.join(this.directory, fileName);
      const stats = await stat(filePath).catch(() => null);
      if (stats) files.push({ filePath, size: stats.size, usedAtMs: stats.mtimeMs });
    }
    this.freeBytes = this.maxBytes * EVICTION_RATIO;
    let totalBytes = this.freeBytes;
    for (const { filePath, size } of files.sort((left, right) => right.usedAtMs - left.usedAtMs)) {
      totalBytes += Math.max(size, MIN_FILE_BYTES);
      if (totalBytes > this.maxBytes) await rm(filePath, { force: true });
    }
  }
}
