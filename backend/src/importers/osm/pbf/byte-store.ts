import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Fits the indexes of a department's extract. Only the written part becomes resident. */
const MEMORY_BYTE_COUNT = 2 ** 26;

/**
 * Append-only bytes. Those beyond `memoryByteCount` go to an unlinked temporary file, which the
 * system caches as far as its free memory allows.
 */
export class ByteStore {
  private readonly memory: Uint8Array;
  private memoryLength = 0;
  private fileDescriptor: number | undefined;
  private fileLength = 0;

  constructor(memoryByteCount: number = MEMORY_BYTE_COUNT) {
    this.memory = new Uint8Array(memoryByteCount);
  }

  /** Returns the address of the first byte. */
  appendBytes(bytes: Uint8Array): number {
    if (this.memoryLength + bytes.length <= this.memory.length) {
      this.memory.set(bytes, this.memoryLength);
      return (this.memoryLength += bytes.length) - bytes.length;
    }
    if (this.fileDescriptor === undefined) {
      const filePath = path.join(tmpdir(), `vadrouille-index-${randomUUID()}`);
      this.fileDescriptor = openSync(filePath, 'ax+');
      unlinkSync(filePath);
    }
    writeFileSync(this.fileDescriptor, bytes);
    return this.memory.length + (this.fileLength += bytes.length) - bytes.length;
  }

  /** The range must lie within the bytes of one `appendBytes` call. */
  readBytes(address: number, byteCount: number): Uint8Array {
    if (address < this.memory.length) return this.memory.subarray(address, address + byteCount);
    const bytes = Buffer.allocUnsafe(byteCount);
    readSync(this.fileDescriptor as number, bytes, 0, byteCount, address - this.memory.length);
    return bytes;
  }

  close(): void {
    if (this.fileDescriptor !== undefined) closeSync(this.fileDescriptor);
    this.fileDescriptor = undefined;
  }
}
