import { randomUUID } from 'node:crypto';

import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import { computeWorldSize, projectCoordinates } from '@vadrouille/domain/map/mercator';
import { expect, onTestFinished, test } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createDatabase } from '../../infrastructure/database/database';
import { updatePlaces } from '../places/place-editing.repository';

const { clock, database, databaseUrl, server } = await startFileBackend();

const WORLD = [-180, -90, 180, 90];
const CORSICA = [8, 41, 10, 43.2];

// A spiral that is dense at its center, west of Corsica.
const spiralPlaces = Array.from({ length: 2000 }, (_, index) => ({
  id: randomUUID(),
  name: `Place ${index}`,
  category: index % 4 === 0 ? 'castle' : 'museum',
  lon: 2.5 + Math.cos(index * 2.4) * 4 * (index / 2000) ** 3,
  lat: 46.5 + Math.sin(index * 2.4) * 3 * (index / 2000) ** 3,
  status: index % 10 === 0 ? 'pending' : 'published',
  source: 'catalogue',
}));
await database.insertInto('places').values(spiralPlaces).execute();
const publishedPlaces = spiralPlaces.filter(({ status }) => status === 'published');

async function fetchClusters(query) {
  const response = await server.inject(`/clusters?${new URLSearchParams(query)}`);
  expect(response.statusCode).toBe(200);
  return response.json();
}

async function countPlaces(query) {
  return (await fetchClusters(query)).items.reduce((sum, item) => sum + item.placeCount, 0);
}

async function insertTemporaryPlace(overrides) {
  const place = await insertPlace(database, { lon: 9, lat: 42, ...overrides });
  onTestFinished(() => database.deleteFrom('places').where('id', '=', place.id).execute());
  return place;
}

test.each([[WORLD], [[2.45, 46.4, 2.9, 46.6]]])(
  'counts add up, and at most 150 markers stay apart, at every zoom in %j',
  async (bbox) => {
    const expectedCount = publishedPlaces.filter((place) => isInBoundingBox(place, bbox)).length;
    for (let zoom = 0; zoom <= 24; zoom += 1.5) {
      expect(await countPlaces({ bbox, zoom })).toBe(expectedCount);
      const points = (await fetchClusters({ bbox, zoom })).items.map(projectCoordinates);
      expect(points.length).toBeLessThanOrEqual(150);
      const distances = points.flatMap((point, index) =>
        points.slice(0, index).map(({ x, y }) => Math.hypot(x - point.x, y - point.y)),
      );
      expect(Math.min(...distances) * computeWorldSize(zoom)).toBeGreaterThan(44);
    }
  },
);

test('applies the filters of the list, and its correction of a typo', async () => {
  const castleCount = publishedPlaces.filter(({ category }) => category === 'castle').length;
  expect(await countPlaces({ bbox: WORLD, zoom: 6, category: 'castle' })).toBe(castleCount);

  const { id } = await insertTemporaryPlace({ name: 'Lac de Capitello' });
  expect(await fetchClusters({ bbox: WORLD, zoom: 6, q: 'capitelo' })).toMatchObject({
    items: [{ id, lon: 9, lat: 42, place: { name: 'Lac de Capitello', category: 'lake' } }],
  });
  expect(await fetchClusters({ bbox: [0, 45, 1, 46], zoom: 6, q: 'capitello' })).toEqual({
    items: [],
    extent: [9, 42, 9, 42],
  });
  expect(await fetchClusters({ bbox: WORLD, zoom: 6, q: '%_:*' })).toEqual({
    items: [],
    extent: null,
  });
});

test('two places on one point form a cluster whose box has no area', async () => {
  await insertTemporaryPlace();
  await insertTemporaryPlace();
  const { items } = await fetchClusters({ bbox: CORSICA, zoom: 18 });
  expect(items).toMatchObject([{ placeCount: 2, bbox: [9, 42, 9, 42] }]);
});

test('a pin has the weather score of its list card', async () => {
  clock.setNow('2027-06-10T10:00:00Z');
  await insertTemporaryPlace({ elevationM: 5 });
  await insertTemporaryPlace({ lat: 42.4, elevationM: 4000 });
  const getScores = ({ items }) => new Map(items.map((item) => [item.id, item.weatherScore]));
  const expectedScores = getScores((await server.inject(`/places?bbox=${CORSICA}`)).json());
  expect(new Set(expectedScores.values()).size).toBe(2);
  const clusters = await fetchClusters({ bbox: CORSICA, zoom: 12, includeWeather: true });
  expect(getScores(clusters)).toEqual(expectedScores);
});

test('reflects each commit of another connection at once, in any commit order', async () => {
  const first = await insertTemporaryPlace({ status: 'pending' });
  const second = await insertTemporaryPlace({ status: 'pending' });
  const otherDatabase = createDatabase(databaseUrl);
  onTestFinished(() => otherDatabase.destroy());
  const setStatus = (executor, { id }, status) =>
    executor.updateTable('places').set({ status }).where('id', '=', id).execute();
  const query = { bbox: CORSICA, zoom: 8 };
  const expectAddedCount = async (expectedCount) => {
    expect(await countPlaces(query)).toBe(expectedCount);
    const { placeCount } = (await server.inject('/catalogue')).json();
    expect(placeCount).toBe(publishedPlaces.length + expectedCount);
  };

  await otherDatabase.transaction().execute(async (transaction) => {
    await setStatus(transaction, first, 'published');
    await expectAddedCount(0);
    await setStatus(otherDatabase, second, 'published');
    await expectAddedCount(1);
  });
  await expectAddedCount(2);
  await setStatus(otherDatabase, first, 'rejected');
  await expectAddedCount(1);
  expect((await fetchClusters(query)).items).toMatchObject([{ id: second.id, placeCount: 1 }]);
});

test('a rating updates the filters that depend on it', async () => {
  const { id } = await insertTemporaryPlace({ source: 'community', notability: 0 });
  const query = { bbox: CORSICA, zoom: 8, lesserKnown: true };
  expect(await countPlaces(query)).toBe(1);

  await updatePlaces(database, [
    { id, ratingAvg: 1, ratingCount: 1, communityScore: 1, coverPhotoId: null },
  ]);

  expect(await countPlaces(query)).toBe(0);
});

test('a text is corrected only while it matches nothing', async () => {
  const corrected = await insertTemporaryPlace({ name: 'Lac de Melo' });
  const query = { bbox: CORSICA, zoom: 8, q: 'mello' };
  expect((await fetchClusters(query)).items).toMatchObject([{ id: corrected.id, placeCount: 1 }]);
  const { id } = await insertTemporaryPlace({ name: 'Château de Mello', lat: 42.5 });
  expect((await fetchClusters(query)).items).toMatchObject([{ id, placeCount: 1 }]);
  await database.deleteFrom('places').where('id', '=', id).execute();
  expect((await fetchClusters(query)).items).toMatchObject([{ id: corrected.id, placeCount: 1 }]);
});

test.each(['zoom=5', 'bbox=0,45,1,46', 'bbox=1,45,0,46&zoom=5', 'bbox=0,45,1,46&zoom=99'])(
  'rejects %s',
  async (query) => {
    expect((await server.inject(`/clusters?${query}`)).statusCode).toBe(422);
  },
);
