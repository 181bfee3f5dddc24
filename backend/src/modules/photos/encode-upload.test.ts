import sharp from 'sharp';
import { expect, it, vi } from 'vitest';

import { encodePhoto } from '../../infrastructure/images/encode-photo';
import { encodeUpload } from './encode-upload';

vi.mock('../../infrastructure/images/encode-photo');

const createProgressiveJpeg = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg({ progressive: true })
    .toBuffer();

it('decodes large images one at a time, sheds their excess, and encodes a small one meanwhile', async () => {
  const largeFile = await createProgressiveJpeg(3000, 2000);
  const smallFile = await createProgressiveJpeg(2048, 1536);
  let unblockEncodes;
  const barrier = new Promise((resolve) => (unblockEncodes = () => resolve('large')));
  vi.mocked(encodePhoto).mockImplementation(async (file) =>
    file === largeFile ? barrier : 'small',
  );

  const results = Array.from({ length: 18 }, () => encodeUpload(largeFile).catch((error) => error));

  expect(await Promise.race(results)).toMatchObject({ statusCode: 503 });
  expect(encodePhoto).toHaveBeenCalledTimes(1);
  expect(await encodeUpload(smallFile)).toBe('small');
  unblockEncodes();
  expect((await Promise.all(results)).filter((result) => result === 'large')).toHaveLength(17);
  expect(sharp.cache().items.max).toBe(0);
});
