import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';

import { drawLandscape } from '../../../../dev/server/contributions/draw-landscape';
import { startTestBackend } from '../../../../test/backend-fixture';
import { loadSponsors } from './load-sponsors';

const BANNER = {
  url: 'https://example.org/refuge',
  fr: { title: 'Refuge des Crêtes', message: 'Une nuit en altitude.' },
  en: { title: 'Refuge des Crêtes', message: 'A night in the mountains.' },
};

const directory = await mkdtemp(path.join(tmpdir(), 'vadrouille-sponsors-'));
afterAll(() => rm(directory, { recursive: true }));

async function loadBanners(banners) {
  const filePath = path.join(directory, 'sponsors.json');
  await writeFile(filePath, `\ufeff${JSON.stringify(banners)}`);
  return loadSponsors(filePath);
}

it('serves the configured banners, with their images on its own origin', async () => {
  await writeFile(path.join(directory, 'logo.jpg'), await drawLandscape('logo'));
  const sponsors = await loadBanners([{ ...BANNER, image: 'logo.jpg' }, BANNER]);
  const { server } = await startTestBackend({ sponsors });

  const { items } = (await server.inject('/sponsors')).json();

  expect(items).toEqual([
    { ...BANNER, imageUrl: expect.any(String) },
    { ...BANNER, imageUrl: null },
  ]);
  const { rawPayload } = await server.inject(items[0].imageUrl);
  expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'png', width: 168 });
  expect((await server.inject('/sponsors/unknown.png')).statusCode).toBe(404);
});

it.each([
  [{ url: 'http://example.org' }, 'must be an https URL'],
  [{ en: undefined }, '[0].en'],
  [{ imageUrl: 'https://example.org/pixel.gif' }, 'imageUrl'],
  [{ image: 'missing.png' }, 'missing.png'],
  [{ image: 'sponsors.json' }, 'cannot be decoded'],
])('rejects a banner with %j', async (overrides, expectedMessage) => {
  await expect(loadBanners([{ ...BANNER, ...overrides }])).rejects.toThrow(expectedMessage);
});
