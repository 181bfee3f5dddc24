import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A rejection handler that rethrows any error but ENOENT. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Resolves to null when `filePath` does not exist. */
export function readOptionalFile(filePath: string): Promise<Buffer | null> {
  return readFile(filePath).catch(ignoreMissingFile);
}

/** Resolves to 0 when `filePath` does not exist. */
export async function readFileSize(filePath: string): Promise<number> {
  return (await stat(filePath).catch(ignoreMissingFile))?.size ?? 0;
}

/** Streams `filePath`, and returns its digest in hexadecimal. */
export async function hashFile(algorithm: string, filePath: string): Promise<string> {
  const hash = createHash(algorithm);
  for await (const chunk of createReadStream(filePath)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/**
 * Writes `filePath` through a rename, so a reader never sees a partial file.
 * `flush` also waits for the disk, which data that can be rebuilt does not need.
 */
export async function writeFileAtomically(
  filePath: string,
  content: Uint8Array | string,
  { flush = true }: { flush?: boolean } = {},
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}
