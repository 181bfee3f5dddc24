import { mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ignoreMissingFile, readOptionalFile, writeFileAtomically } from '../files';
import type { ByteRange, ObjectStorage } from './object-storage';

const WRITE_BUFFER_BYTES = 2 ** 20;

export class DiskObjectStorage implements ObjectStorage {
  private readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory);
  }

  async putObject(key: string, body: Buffer): Promise<void> {
    await writeFileAtomically(this.resolveKey(key), body);
  }

  async getObject(key: string): Promise<Buffer | null> {
    return readOptionalFile(this.resolveKey(key));
  }

  async putObjectStream(key: string, body: Readable): Promise<void> {
    const filePath = this.resolveKey(key);
    await mkdir(path.dirname(filePath), { recursive: true });
    const file = await open(filePath, 'w');
    await pipeline(
      body,
      file.createWriteStream({ highWaterMark: WRITE_BUFFER_BYTES, flush: true }),
    );
  }

  async getObjectStream(key: string, range?: ByteRange): Promise<Readable | null> {
    const file = await open(this.resolveKey(key)).catch(ignoreMissingFile);
    return file && file.createReadStream(range);
  }

  async listObjectNames(directory: string): Promise<string[]> {
    return (await readdir(this.resolveKey(directory)).catch(ignoreMissingFile)) ?? [];
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.resolveKey(key), { force: true });
  }

  private resolveKey(key: string): string {
    const filePath = path.resolve(this.rootDirectory, key);
    if (!filePath.startsWith(this.rootDirectory + path.sep)) {
      throw new Error(`key (${key}) must resolve inside the storage directory`);
    }
    return filePath;
  }
}
