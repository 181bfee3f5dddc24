import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';

const backend = await startFileBackend();
const { database, server } = backend;

describe('GET /places/:id/photos', () => {
  it('returns the credit and URLs that serve both variants', async () => {
    const place = await insertPlace(database);
    const credit = { author: 'Author', license: 'CC BY 4.0', sourceUrl: 'https://example.org/1' };
    await insertPhoto(backend, { placeId: place.id, credit: JSON.stringify(credit) });

    const [photo] = (await server.inject(`/places/${place.id}/photos`)).json().items;

    expect(photo).toMatchObject({ placeId: place.id, width: 800, height: 600, credit });
    const getWidth = async (url) =>
      (await sharp((await server.inject(url)).rawPayload).metadata()).width;
    expect(await getWidth(photo.url)).toBe(800);
    expect(await getWidth(photo.thumbnailUrl)).toBe(480);
  });

  it('pages through every photo once', async () => {
    const place = await insertPlace(database);
    const photos = await Promise.all(
      [1, 2, 3].map(() => insertPhoto(backend, { placeId: place.id })),
    );
    const url = `/places/${place.id}/photos?limit=2`;

    const firstPage = (await server.inject(url)).json();
    const secondPage = (await server.inject(`${url}&cursor=${firstPage.nextCursor}`)).json();

    const listedIds = [...firstPage.items, ...secondPage.items].map((photo) => photo.id);
    expect(listedIds.toSorted()).toEqual(photos.map((photo) => photo.id).toSorted());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('returns 404 for an unknown place and 422 for a bad cursor', async () => {
    const place = await insertPlace(database);

    expect((await server.inject(`/places/${randomUUID()}/photos`)).statusCode).toBe(404);
    const response = await server.inject(`/places/${place.id}/photos?cursor=abc`);
    expect(response.statusCode).toBe(422);
    expect(response.json().error.fields).toEqual({ cursor: 'invalid_cursor' });
  });
});

describe('GET /photos/:id/:variant.jpg', () => {
  it.each([
    ['a hidden photo', 'published', 'hidden'],
    ['a photo of a pending place', 'pending', 'visible'],
  ])('returns 404 for %s', async (_title, placeStatus, photoStatus) => {
    const place = await insertPlace(database, { status: placeStatus });
    const photo = await insertPhoto(backend, { placeId: place.id, status: photoStatus });

    expect((await server.inject(`/photos/${photo.id}/full.jpg`)).statusCode).toBe(404);
    expect((await server.inject(`/photos/${photo.id}/thumbnail.jpg`)).statusCode).toBe(404);
  });

  it.each([
    ['is resolved', (author, { id }) => author.sendRequest('POST', `/dangers/${id}/resolve`)],
    ['has expired', (_author, { expiresAt }) => backend.clock.setNow(new Date(expiresAt))],
  ])('serves the photo of a danger that %s to its author only', async (_title, endDanger) => {
    const { id: placeId, lat, lon } = await insertPlace(database);
    const author = await createContributor(backend);
    const { id: photoId, url, thumbnailUrl } = (await author.uploadPhoto()).json();
    const report = { placeId, lat, lon, photoId, type: 'rockfall', note: '' };
    const danger = (await author.sendRequest('POST', '/dangers', report)).json();
    expect((await server.inject(url)).statusCode).toBe(200);

    await endDanger(author, danger);

    expect((await server.inject(url)).statusCode).toBe(404);
    expect((await server.inject(thumbnailUrl)).statusCode).toBe(404);
    expect((await author.sendRequest('GET', url)).statusCode).toBe(200);
  });
});
