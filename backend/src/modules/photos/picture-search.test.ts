import fc from 'fast-check';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { isPictureInUse } from './picture-search.repository';

const backend = await startFileBackend();
const { database } = backend;

const listIndexes = (length) => Array.from({ length }, (_, index) => index);
const storedHash = listIndexes(256)
  .map((index) => Number(Math.sin(index ** 2) > 0))
  .join('');
const flipBits = (indexes) =>
  [...storedHash].map((bit, index) => Number(bit) ^ Number(indexes.includes(index))).join('');

const place = await insertPlace(database);
await insertPhoto(backend, { placeId: place.id, perceptualHash: storedHash });

it.each(listIndexes(11))('matches 32 differing bits, 3 in each segment but %i', async (index) => {
  const indexes = listIndexes(33).map((offset) => offset + 220);

  expect(await isPictureInUse(database, flipBits(indexes.toSpliced(index, 1)))).toBe(true);
  expect(await isPictureInUse(database, flipBits(indexes))).toBe(false);
});

it('matches exactly the hashes within 32 bits', () =>
  fc.assert(
    fc.asyncProperty(
      fc.subarray(listIndexes(256), { minLength: 28, maxLength: 36 }),
      async (indexes) => {
        expect(await isPictureInUse(database, flipBits(indexes))).toBe(indexes.length <= 32);
      },
    ),
    { numRuns: 40 },
  ));

it('matches nothing for the ignored place or a missing hash', async () => {
  expect(await isPictureInUse(database, storedHash)).toBe(true);
  expect(await isPictureInUse(database, storedHash, { placeId: place.id })).toBe(false);
  expect(await isPictureInUse(database, null)).toBe(false);
});
