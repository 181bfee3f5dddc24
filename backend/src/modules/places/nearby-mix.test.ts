import { createIndexedPlace } from '@vadrouille/domain/offline/archive-format';
import { searchIndexedPlaces } from '@vadrouille/domain/offline/place-search';
import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import { placeQuerySchema } from '@vadrouille/domain/places/place-query';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems } from '../../../../test/list-requests';
import { readPlaceEntry } from '../offline/place-entry';
import { listRegionPlaces } from '../offline/region-places.repository';

const backend = await startFileBackend();
const { database, server } = backend;
const TODAY = '2027-07-14';
backend.clock.setNow(`${TODAY}T10:00Z`);
const NEAR = '1.2,44.9';
const PLACE_COUNT = 130;

for (let index = 0; index < PLACE_COUNT; index += 1) {
  await insertPlace(database, {
    name: `Lieu ${index}`,
    category: index % 2 ? 'castle' : PLACE_CATEGORIES[index % PLACE_CATEGORIES.length],
    lon: 1.0013 + ((index * 37) % 101) / 257,
    lat: 44.7 + ((index * 53) % 127) / 250,
    elevationM: 100,
    notability: 100 + ((index * 71) % 600),
  });
}
const farPlace = await insertPlace(database, {
  category: 'castle',
  lon: 2.12,
  lat: 48.8,
  notability: 981,
});
const alertedPlace = await insertPlace(database, {
  category: 'village',
  lon: 1.2,
  lat: 44.9,
  notability: 900,
  alerts: JSON.stringify([
    { kind: 'vigilance', date: TODAY, level: 3, endsAt: '2027-07-14T22:00:00.000Z', isDemo: false },
  ]),
});

const indexedPlaces = await Promise.all(
  (await listRegionPlaces(database, [0, 44, 3, 49])).map(async (row) =>
    createIndexedPlace((await readPlaceEntry(backend, row, new Set())).entry, row),
  ),
);

const listIds = (places) => places.map(({ id }) => id);
const getPage = async (query) => (await server.inject({ url: '/places', query })).json();

it('opens on a mix of near places that have no bulletin', async () => {
  const { items } = await getPage({ near: NEAR });

  expect(new Set(items.map(({ category }) => category)).size).toBeGreaterThanOrEqual(6);
  expect(items.map(({ category }) => category)).toContain('trail');
  expect(listIds(items)).not.toContain(farPlace.id);
  expect(listIds(items)).not.toContain(alertedPlace.id);
});

it.each([
  [{ near: NEAR }],
  [{ near: NEAR, category: 'castle,beach' }],
  [{ near: NEAR, radiusKm: '12' }],
  [{ near: NEAR, bbox: '2,48,3,49' }],
  [{ near: '2.2,44.9' }],
  [{ near: '-74,40.7' }],
])('pages through every match once, in the offline order, for %j', async (query) => {
  const ids = listIds(await getAllItems(server, { ...query, limit: '16' }));
  const expectedIds = listIds(
    await getAllItems(server, { ...query, sort: 'popularity', limit: '100' }),
  );

  expect(ids.toSorted()).toEqual(expectedIds.toSorted());
  expect(ids).toEqual(
    listIds(searchIndexedPlaces(indexedPlaces, placeQuerySchema.parse(query), TODAY)),
  );
});

it('keeps the order of the first page after midnight', async () => {
  const { items } = await getPage({ near: NEAR, limit: '40' });
  const { nextCursor } = await getPage({ near: NEAR });

  backend.clock.setNow('2027-07-14T22:30Z');

  const nextPage = await getPage({ near: NEAR, cursor: nextCursor });
  expect(listIds(nextPage.items)).toEqual(listIds(items.slice(20)));
});
