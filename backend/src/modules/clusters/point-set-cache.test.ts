import { randomUUID } from 'node:crypto';

import { clusterPoints } from '@vadrouille/domain/map/cluster-points';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { refreshPlaceWeather } from '../places/place-weather.service';
import { countPublishedPlaces } from '../places/places.repository';
import { readChangeCursor, readPlaceChanges } from './place-changes.repository';
import { PointSetCache } from './point-set-cache';

const dependencies = await startFileBackend();
const { clock, database } = dependencies;

/** Also exceeds one chunk of `readPoints`. */
const BULK_ROW_COUNT = 2001;

beforeEach(async () => {
  clock.setNow('2027-06-10T10:00:00Z');
  await database.deleteFrom('places').execute();
});

function insertBulkPlaces() {
  const rows = Array.from({ length: BULK_ROW_COUNT }, (_, index) => ({
    id: randomUUID(),
    name: `Place ${index}`,
    category: 'castle',
    lon: 2 + index / 1000,
    lat: 46,
    status: 'published',
    source: 'catalogue',
  }));
  return database.insertInto('places').values(rows).execute();
}

async function listClusters(cache, query) {
  return clusterPoints(await cache.getPointSet(query), [-5, 41, 10, 51], 7).map(
    ({ id, placeCount, bbox, weatherScore }) => ({ id, placeCount, bbox, weatherScore }),
  );
}

test('after each of many random writes, a cached set equals a new one', async () => {
  const getFraction = createSeededRandom(1);
  const pickItem = (items) => items[Math.floor(getFraction() * items.length)];
  const generateValues = () => [
    { lon: 2 + getFraction() * 2, lat: 45 + getFraction() * 2 },
    { status: pickItem(['published', 'published', 'pending']) },
    { category: pickItem(['lake', 'castle']) },
    { elevationM: pickItem([5, 4000]) },
  ];
  const queries = [{ includeWeather: true }, { category: ['lake'] }, { favorableWeather: true }];
  const cache = new PointSetCache(dependencies, 0);
  const ids = [];

  for (let index = 0; index < 45; index += 1) {
    const id = pickItem(ids);
    if (index % 3 === 0) {
      ids.push((await insertPlace(database, Object.assign({}, ...generateValues()))).id);
    } else if (index % 10 === 0) {
      await database.deleteFrom('places').where('id', '=', id).execute();
    } else {
      const values = pickItem(generateValues());
      await database.updateTable('places').set(values).where('id', '=', id).execute();
      for (const query of queries) await cache.getPointSet(query);
      await refreshPlaceWeather(database, [id]);
    }

    const newCache = new PointSetCache(dependencies);
    for (const query of queries) {
      expect(await listClusters(cache, query)).toEqual(await listClusters(newCache, query));
    }
    expect(await countPublishedPlaces(database)).toBe((await newCache.getPointSet({})).pointCount);
  }
});

test('a write that moves no point keeps the tree', async () => {
  const { id } = await insertPlace(database);
  const cache = new PointSetCache(dependencies);
  const { rootNode } = await cache.getPointSet({});
  await database.updateTable('places').set({ ratingCount: 1 }).where('id', '=', id).execute();
  const equivalentQuery = { q: '', near: { lon: 2, lat: 45 }, includeWeather: false };
  expect((await cache.getPointSet(equivalentQuery)).rootNode).toBe(rootNode);
});

test('a small set includes a bulk write at once', async () => {
  const cache = new PointSetCache(dependencies);
  await cache.getPointSet({});
  await insertBulkPlaces();
  expect(await cache.getPointSet({})).toMatchObject({
    pointCount: BULK_ROW_COUNT,
    extent: [2, 46, 4, 46],
  });
  expect(await countPublishedPlaces(database)).toBe(BULK_ROW_COUNT);
});

test('a large set loads a bulk write in the background, and includes a publication meanwhile', async () => {
  const cache = new PointSetCache(dependencies, 0);
  await cache.getPointSet({});
  await insertBulkPlaces();
  await insertPlace(database, { lon: 9, lat: 42 });

  expect(await cache.getPointSet({})).toMatchObject({ pointCount: 1, extent: [9, 42, 9, 42] });
  await cache.waitForLoads();
  expect((await cache.getPointSet({})).pointCount).toBe(BULK_ROW_COUNT + 1);
});

test('a refresh gives a large set the scores of a new date before any request', async () => {
  await insertPlace(database, { lon: 2.35, lat: 48.85, elevationM: 50 });
  const cache = new PointSetCache(dependencies, 0);
  const query = { favorableWeather: true };
  expect((await cache.getPointSet(query)).pointCount).toBe(1);

  clock.setNow('2028-01-10T10:00:00Z');
  await cache.refreshSets();

  expect((await cache.getPointSet(query)).pointCount).toBe(0);
});

test('an unused large set expires, even though refreshes load it again', async () => {
  const cache = new PointSetCache(dependencies, 0);
  const query = { category: ['castle'] };
  await cache.getPointSet(query);
  const getUptimeMs = vi.spyOn(performance, 'now').mockReturnValue(4 * HOUR_MS);
  onTestFinished(() => getUptimeMs.mockRestore());
  await insertBulkPlaces();
  await cache.refreshSets();

  getUptimeMs.mockReturnValue(8 * HOUR_MS);
  await insertBulkPlaces();

  // A cached set would not include the second bulk write yet.
  expect((await cache.getPointSet(query)).pointCount).toBe(2 * BULK_ROW_COUNT);
});

test('a restored change that has the id of a running transaction is not reported', async () => {
  await database.transaction().execute(async (transaction) => {
    const { rows } = await sql`SELECT pg_current_xact_id() AS id`.execute(transaction);
    await sql`
      INSERT INTO place_changes (table_name, transaction_id) VALUES ('places', ${rows[0].id})
    `.execute(database);

    const cursor = await readChangeCursor(database);
    const changes = await readPlaceChanges(database, cursor, { includesWeather: false });
    expect(changes).toMatchObject({ positions: [], isComplete: true });
  });
});

test('a set includes writes that commit out of order, and none that rolls back', async () => {
  const cache = new PointSetCache(dependencies);
  await insertPlace(database, { lon: 3, lat: 46 });
  const committed = await database.startTransaction().execute();
  const rolledBack = await database.startTransaction().execute();
  await insertPlace(committed, { lon: 2, lat: 45 });
  await insertPlace(rolledBack, { lon: 9, lat: 42 });
  await insertPlace(database, { lon: 3, lat: 46 });
  expect((await cache.getPointSet({})).extent).toEqual([3, 46, 3, 46]);

  await committed.commit().execute();
  await rolledBack.rollback().execute();

  expect((await cache.getPointSet({})).extent).toEqual([2, 45, 3, 46]);
  expect(await countPublishedPlaces(database)).toBe(3);
});

test('a write removes the changes that are older than seven days', async () => {
  await insertPlace(database);
  await sql`UPDATE place_changes SET created_at = now() - interval '8 days'`.execute(database);
  await insertPlace(database, { lon: 9, lat: 42 });
  const { rows } = await sql`SELECT DISTINCT lon, lat FROM place_changes`.execute(database);
  expect(rows).toEqual([{ lon: 9, lat: 42 }]);
});
