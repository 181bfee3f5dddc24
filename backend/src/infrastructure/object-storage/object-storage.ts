/** Stores immutable blobs by key. A key is a relative path with forward slashes. */
export interface ObjectStorage {
  putObject(key: string, body: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  getObject(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist, so a deletion can be retried. */
  deleteObject(key: string): Promise<void>;
}
