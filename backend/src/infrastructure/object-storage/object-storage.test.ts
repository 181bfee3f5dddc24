import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { isSeaweedInstalled, startSeaweed } from '../../../../test/seaweed-server';
import { createObjectStorage } from './create-object-storage';

const directory = await mkdtemp(path.join(tmpdir(), 'vadrouille-objects-'));
afterAll(() => rm(directory, { recursive: true }));

function describeContract(title, startStore) {
  describe(title, () => {
    let storage;
    beforeAll(async () => {
      const { environment, stop } = await startStore();
      storage = await createObjectStorage(directory, environment);
      return stop;
    });

    it('returns the latest bytes of a key', async () => {
      const content = randomBytes(1_500_000);
      await storage.putObject('photos/ab/one.jpg', Buffer.from('first'));
      await storage.putObject('photos/ab/one.jpg', content);

      expect((await storage.getObject('photos/ab/one.jpg')).equals(content)).toBe(true);
    });

    it('streams an object of several upload parts, whole or by range', async () => {
      const chunks = [randomBytes(4_000_000), randomBytes(2_000_000)];
      await storage.putObjectStream('archives/one.zip', Readable.from(chunks));
      const readObject = async (range?) =>
        buffer(await storage.getObjectStream('archives/one.zip', range));

      expect((await readObject()).equals(Buffer.concat(chunks))).toBe(true);
      expect(await readObject({ start: 10, end: 19 })).toEqual(chunks[0].subarray(10, 20));
      expect(await storage.getObjectStream('archives/missing.zip')).toBeNull();
    });

    it('lists the names in a directory, empty objects included', async () => {
      expect(await storage.listObjectNames('journal')).toEqual([]);
      await storage.putObject('journal/one', Buffer.alloc(0));
      await storage.putObject('journal-old/two', Buffer.alloc(0));

      expect(await storage.listObjectNames('journal')).toEqual(['one']);
    });

    it('deletes one key, repeatably, and then returns null for it', async () => {
      await storage.putObject('photos/cd/deleted.jpg', Buffer.from('deleted'));
      await storage.putObject('photos/cd/kept.jpg', Buffer.from('kept'));

      await storage.deleteObject('photos/cd/deleted.jpg');
      await storage.deleteObject('photos/cd/deleted.jpg');

      expect(await storage.getObject('photos/cd/deleted.jpg')).toBeNull();
      expect(String(await storage.getObject('photos/cd/kept.jpg'))).toBe('kept');
    });
  });
}

describeContract('disk storage', () => ({ environment: {} }));

if (isSeaweedInstalled()) {
  describeContract('S3 storage', startSeaweed);
} else {
  console.warn('Skipped "S3 storage": weed (SeaweedFS) is not on PATH.');
  it.skip('S3 storage (weed is not on PATH)');
}

it('rejects a partial S3 configuration', async () => {
  await expect(createObjectStorage(directory, { S3_BUCKET: 'photos' })).rejects.toThrow(
    /S3_ACCESS_KEY_ID: is required/,
  );
});

it('rejects a storage directory that cannot be created', async () => {
  const pathBelowFile = path.join(import.meta.filename, 'storage');

  await expect(createObjectStorage(pathBelowFile, {})).rejects.toThrow(
    /STORAGE_DIR \(.+\) must be a writable directory/,
  );
});
