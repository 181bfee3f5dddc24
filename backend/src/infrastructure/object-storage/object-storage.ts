import type { Readable } from 'node:stream';

/** Both offsets are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** The store is unreachable or reports a server error, so a later retry may succeed. */
export class StorageUnavailableError extends Error {
  override readonly name: string = 'StorageUnavailableError';
}

/** Stores immutable blobs by key. A key is a relative path with forward slashes. */
export interface ObjectStorage {
  putObject(key: string, body: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  getObject(key: string): Promise<Buffer | null>;
  /** Until this resolves, and after a failure, `key` may contain a partial object. */
  putObjectStream(key: string, body: Readable): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  getObjectStream(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Lists the last segment of each key directly under `directory`, which may not exist. */
  listObjectNames(directory: string): Promise<string[]>;
  /** Succeeds when `key` does not exist, so a deletion can be retried. */
  deleteObject(key: string): Promise<void>;
}
