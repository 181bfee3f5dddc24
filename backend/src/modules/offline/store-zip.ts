import { once } from 'node:events';
import { promisify } from 'node:util';

import type { ObjectStorage } from '../../infrastructure/object-storage/object-storage';

export interface ZipEntry {
  name: string;
  content: Buffer;
}

export class ZipSizeError extends Error {}

/** The writer waits for the storage once it holds this much. */
const BUFFER_BYTES = 2 ** 20;

/** Streams `entries` to an uncompressed ZIP file at `key`, and returns its size in bytes. */
export async function storeZip(
  objectStorage: ObjectStorage,
  entries: AsyncIterable<ZipEntry>,
  { key, maxBytes }: { key: string; maxBytes: number },
): Promise<number> {
  const { default: ZipStream } = await import('zip-stream');
  const zip = new ZipStream();
  const addEntry = promisify(zip.entry.bind(zip));

  function assertSize(): void {
    if (zip.getBytesWritten() > maxBytes) {
      throw new ZipSizeError(`The ZIP file (${key}) exceeds maxBytes (${maxBytes})`);
    }
  }

  async function writeEntries(): Promise<void> {
    for await (const { name, content } of entries) {
      if (zip.destroyed) return;
      await addEntry(content, { name, store: true });
      assertSize();
      if (zip.writableLength > BUFFER_BYTES) await once(zip, 'drain');
    }
    zip.finalize();
    assertSize();
  }

  // A failure of either side destroys the stream, which ends the other side.
  const errors: Error[] = [];
  const destroyZip = (error: Error): void => {
    errors.push(error);
    zip.destroy(error);
  };
  zip.on('error', destroyZip);
  await Promise.all([
    writeEntries().catch(destroyZip),
    objectStorage.putObjectStream(key, zip).catch(destroyZip),
  ]);
  if (errors[0]) throw errors[0];
  return zip.getBytesWritten();
}
