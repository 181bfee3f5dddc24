import { rm } from 'node:fs/promises';
import path from 'node:path';

import { readOptionalFile, writeFileAtomically } from '../files';
import type { ObjectStorage } from './object-storage';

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
