import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems, getPage } from '../../../../test/list-requests';

const backend = await startFileBackend();
const { database, server } = backend;

describe('GET /places/:id', () => {
  it('returns the place, with no rating before its first review', async () => {
    const credits = [{ attribution: 'OpenStreetMap, ODbL', url: null }];
    const { id } = await insertPlace(database, {
      descriptionEn: 'A mountain lake.',
      elevationM: 1266,
      credits: JSON.stringify(credits),
    });

    const place = (await server.inject(`/places/${id}`)).json();

    expect(place).not.toHaveProperty('coverPhotoId');
    expect(place).toMatchObject({
      id,
      description: 'A mountain lake.',
      descriptionFr: null,
      elevationM: 1266,
      ratingAvg: null,
      thumbnailUrl: null,
      credits,
    });
  });

  it('follows the redirect of a merged place', async () => {
    const { id: placeId } = await insertPlace(database);
    const { id: oldPlaceId } = await insertPlace(database, { status: 'rejected' });
    await database.insertInto('placeRedirects').values({ oldPlaceId, placeId }).execute();

    expect((await server.inject(`/places/${oldPlaceId}`)).json().id).toBe(placeId);
  });

  it.each(['', '/nearby'])('returns 404 at /places/:id%s unless published', async (suffix) => {
    const { id } = await insertPlace(database, { status: 'pending' });

    expect((await server.inject(`/places/${id}${suffix}`)).statusCode).toBe(404);
    expect((await server.inject(`/places/${randomUUID()}${suffix}`)).statusCode).toBe(404);
    expect((await server.inject(`/places/1${suffix}`)).statusCode).toBe(422);
  });
});

describe('GET /places/:id/nearby', () => {
  it('weighs popularity against distance, and omits far and unpublished places', async () => {
    const insertAt = (name, lat, notability, status = 'published') =>
      insertPlace(database, { name, lon: 0, lat, notability, status });
    const origin = await insertAt('Origin', 44, 900);
    await insertAt('Unknown, 1 km', 44.009, 50);
    await insertAt('Famous, 10 km', 44.09, 800);
    await insertAt('Unknown, 10 km', 44.09, 60);
    await insertAt('Famous, 100 km', 44.9, 1000);
    await insertAt('Pending', 44, 900, 'pending');

    const items = await getAllItems(server, { limit: '1' }, `/places/${origin.id}/nearby`);

    expect(items.map(({ name, distanceKm }) => [name, Math.round(distanceKm)])).toEqual([
      ['Famous, 10 km', 10],
      ['Unknown, 1 km', 1],
      ['Unknown, 10 km', 10],
    ]);
  });
});

describe('place summary', () => {
  it('is listed once for a place with 3 photos and 2 reviews', async () => {
    const { id } = await insertPlace(database, { name: 'Gaube', ratingAvg: 4.5, ratingCount: 2 });
    const [cover] = await Promise.all([1, 2, 3].map(() => insertPhoto(backend, { placeId: id })));
    await database
      .updateTable('places')
      .set('coverPhotoId', cover.id)
      .where('id', '=', id)
      .execute();

    const { items } = await getPage(server, { q: 'gaube' });

    expect(items).toMatchObject([{ id, ratingAvg: 4.5, ratingCount: 2 }]);
    expect((await server.inject(items[0].thumbnailUrl)).statusCode).toBe(200);
  });
});
