import { StorageUnavailableError } from './object-storage';

/** A full disk, an exceeded disk quota, and PostgreSQL's `disk_full`. */
const STORAGE_FULL_CODES: unknown[] = ['ENOSPC', 'EDQUOT', '53100'];

/** The object store rejected a write for lack of space. */
export class BucketFullError extends StorageUnavailableError {
  override readonly name: string = 'BucketFullError';
}

/** Tests whether a file, the object store or the database was not written for lack of space. */
export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof BucketFullError ||
    (error instanceof Error && 'code' in error && STORAGE_FULL_CODES.includes(error.code))
  );
}
