import { RegionError } from './RegionError';
import { regionStorage } from './regionStorage';

/** Left free for the system and the app's other data. */
const RESERVED_BYTES = 20_000_000;

/** The archive and its unpacked copy, which has the same size, exist together. */
export function computeRequiredBytes(archiveSizeBytes: number): number {
  return 2 * archiveSizeBytes + RESERVED_BYTES;
}

export async function assertFreeSpace(
  archiveSizeBytes: number,
  storedBytes: number,
): Promise<void> {
  const requiredBytes = computeRequiredBytes(archiveSizeBytes) - storedBytes;
  const freeBytes = await regionStorage.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
  throw new RegionError(
    'storage_full',
    `freeBytes (${freeBytes}) is less than requiredBytes (${requiredBytes})`,
  );
}

/** A phone's write error has no specific code, so the remaining space identifies it. */
export async function isStorageFullError(error: unknown): Promise<boolean> {
  if ((error as Partial<Error> | null)?.name === 'QuotaExceededError') return true;
  return (await regionStorage.getFreeBytes().catch(() => Infinity)) < RESERVED_BYTES;
}
