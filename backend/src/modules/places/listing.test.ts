import { createIndexedPlace } from '@vadrouille/domain/offline/archive-format';
import { clusterIndexedPlaces, searchIndexedPlaces } from '@vadrouille/domain/offline/place-search';
import { resolveSavedQuery } from '@vadrouille/domain/offline/saved-query';
import { placeQuerySchema } from '@vadrouille/domain/places/place-query';
import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems } from '../../../../test/list-requests';
import { readPlaceEntry } from '../offline/place-entry';
import { listRegionPlaces } from '../offline/region-places.repository';
import { refreshAllStationProximities, refreshSchedules } from './derived-columns.service';

const backend = await startFileBackend();
const { database, server } = backend;
backend.clock.setNow('2027-07-14T10:00Z');
const TODAY = '2027-07-14';
const BBOX = [1.1, 45, 1.3, 45.2];

let placeCount = 0;
function addPlace(name, category, { practicalInfo = {}, ...values } = {}) {
  placeCount += 1;
  return insertPlace(database, {
    name,
    category,
    commune: 'Montignac',
    departmentCode: '24',
    lon: 1.17,
    lat: 45.01 + placeCount / 100,
    elevationM: 100,
    notability: 900 - placeCount,
    practicalInfo: JSON.stringify(practicalInfo),
    ...values,
  });
}

const replica = await addPlace('Lascaux IV', 'cave', {
  access: 'open',
  practicalInfo: { openingHours: 'Tu-Su 10:00-18:00', fee: 'paid', wheelchairAccess: 'yes' },
});
const original = await addPlace('Grotte de Lascaux', 'cave', {
  access: 'closed',
  alternativeId: replica.id,
  otherNames: ['Trou du Renard'],
  practicalInfo: { fee: 'free' },
});
await addPlace('Gouffre Berger', 'cave', { access: 'specialists' });
await addPlace('Puy Pelé', 'natural_site', { isImportedLandmark: true });
const site = await addPlace('Château de Losse', 'castle', {
  access: 'open',
  practicalInfo: { dogAccess: 'leashed' },
});
const part = await addPlace('Tour du Guet', 'castle', { parentId: site.id });
await addPlace('Château de Coulonges', 'castle', { access: 'exterior_only' });
await addPlace('Étang Neuf', 'lake', { practicalInfo: { dogAccess: 'no' } });
await addPlace('Jardins du Manoir', 'natural_site');
await addPlace('Marché du Lundi', 'market', { marketWeekdays: [1] });
await database
  .insertInto('amenities')
  .values({ id: 'sncf:1', kind: 'station', lon: 1.17, lat: 45.005 })
  .execute();
await refreshSchedules(database);
await refreshAllStationProximities(database);

const indexedPlaces = await Promise.all(
  (await listRegionPlaces(database, BBOX)).map(async (row) =>
    createIndexedPlace((await readPlaceEntry(backend, row, new Set())).entry, row),
  ),
);

const LISTED = [
  'Lascaux IV',
  'Château de Losse',
  'Château de Coulonges',
  'Étang Neuf',
  'Jardins du Manoir',
  'Marché du Lundi',
];

const listSortedNames = (places) => places.map(({ name }) => name).toSorted();
const getReply = async (path) => (await server.inject(path)).json();

it.each([
  [{}, LISTED],
  [{ bbox: BBOX.join() }, LISTED],
  [{ sort: 'weather' }, LISTED],
  [{ sort: 'weather', near: '1.17,45', radiusKm: '30' }, LISTED],
  [{ sort: 'distance', near: '1.17,45' }, LISTED],
  [{ bestMonth: '7' }, LISTED],
  [{ mildestMonth: '1' }, LISTED],
  [{ q: 'montignac' }, LISTED],
  [{ category: 'cave' }, ['Lascaux IV']],
  [{ q: 'grotte' }, ['Lascaux IV']],
  [{ q: 'grot' }, ['Lascaux IV']],
  [{ q: 'grottes dordogne' }, ['Lascaux IV']],
  [{ q: 'grotte montignac' }, ['Lascaux IV']],
  [{ q: 'lasc' }, ['Lascaux IV', 'Grotte de Lascaux']],
  [{ q: 'lascaux', sort: 'popularity' }, ['Lascaux IV', 'Grotte de Lascaux']],
  [{ q: 'lascaux', category: 'cave' }, ['Lascaux IV', 'Grotte de Lascaux']],
  [{ q: 'trou du renard' }, ['Grotte de Lascaux']],
  [{ q: 'berger montignac' }, ['Gouffre Berger']],
  [{ q: 'puy pelé' }, ['Puy Pelé']],
  [{ q: 'guet' }, ['Tour du Guet']],
  [{ q: 'lascaux', bestMonth: '7' }, ['Lascaux IV']],
  [{ q: 'lascaux', mildestMonth: '1' }, ['Lascaux IV']],
  [{ q: 'lascaux', favorableWeather: 'true' }, ['Lascaux IV']],
  [{ q: 'lascaux', favorableDate: TODAY }, ['Lascaux IV']],
  [
    { category: 'castle', includeUnlisted: 'true' },
    ['Château de Losse', 'Château de Coulonges', 'Tour du Guet'],
  ],
  [{ withChildren: 'true' }, ['Lascaux IV', 'Château de Losse', 'Étang Neuf', 'Marché du Lundi']],
  [{ visit: 'free' }, ['Étang Neuf', 'Marché du Lundi']],
  [{ visit: 'free', includeUnlisted: 'true' }, ['Étang Neuf', 'Marché du Lundi', 'Puy Pelé']],
  [{ visit: 'dogs' }, ['Château de Losse']],
  [{ visit: 'train' }, ['Lascaux IV']],
  [{ visit: 'wheelchair,train' }, ['Lascaux IV']],
  [{ visit: 'wheelchair,dogs' }, []],
  [{ openDate: '2027-07-19' }, ['Château de Losse', 'Étang Neuf', 'Marché du Lundi']],
  [{ openDate: '2027-07-17,2027-07-18' }, ['Lascaux IV', 'Château de Losse', 'Étang Neuf']],
])('selects the same places online and offline for %j', async (query, expected) => {
  const parsedQuery = placeQuerySchema.parse(query);
  const { criteria } = await resolveSavedQuery(indexedPlaces, parsedQuery, TODAY);
  const offlinePlaces = searchIndexedPlaces(indexedPlaces, parsedQuery, TODAY, criteria);

  expect(listSortedNames(await getAllItems(server, query))).toEqual(expected.toSorted());
  expect(listSortedNames(offlinePlaces)).toEqual(expected.toSorted());
});

it.each([
  [{ openDate: '2027-07-17' }, ['Château de Losse']],
  [{}, []],
])('marks the same unknown hours online and offline for %j', async (query, expected) => {
  const offlinePlaces = searchIndexedPlaces(indexedPlaces, placeQuerySchema.parse(query), TODAY);

  for (const places of [await getAllItems(server, query), offlinePlaces]) {
    expect(listSortedNames(places.filter((place) => place.hasUnknownHours))).toEqual(expected);
  }
});

it.each([{ visit: 'free' }, { openDate: '2027-07-19' }])(
  'applies %j to an archive without visit fields',
  (query) => {
    const market = indexedPlaces.find(({ category }) => category === 'market');
    const places = ['market', 'beach', 'museum'].map((category) => ({
      ...market,
      name: category,
      category,
      isOpenAir: undefined,
      visitFeatures: undefined,
    }));

    const matches = searchIndexedPlaces(places, placeQuerySchema.parse(query), TODAY);
    expect(listSortedNames(matches)).toEqual(['beach', 'market']);
  },
);

it('corrects a typo in the name of an unlisted place', async () => {
  expect(listSortedNames((await getReply('/places?q=gouffre+bergre')).items)).toEqual([
    'Gouffre Berger',
  ]);
});

it('suggests only listed places nearby', async () => {
  const { items } = await getReply(`/places/${original.id}/nearby`);
  expect(listSortedNames(items)).toEqual(LISTED.toSorted());
});

it.each([
  [12, LISTED.length],
  [13, placeCount],
])('maps the places at zoom %i', async (zoom, expectedCount) => {
  const countPlaces = ({ items }) => items.reduce((sum, item) => sum + item.placeCount, 0);

  expect(countPlaces(await getReply(`/clusters?bbox=${BBOX}&zoom=${zoom}`))).toBe(expectedCount);
  expect(countPlaces(clusterIndexedPlaces(indexedPlaces, { bbox: BBOX, zoom }, TODAY))).toBe(
    expectedCount,
  );
});

describe('GET /places/:id', () => {
  it('links a closed place to its replica', async () => {
    expect(await getReply(`/places/${original.id}`)).toMatchObject({
      access: 'closed',
      alternative: { id: replica.id, name: 'Lascaux IV' },
    });
  });

  it('links a site and its part to each other', async () => {
    expect(await getReply(`/places/${site.id}`)).toMatchObject({
      access: 'open',
      parts: [{ id: part.id, name: 'Tour du Guet' }],
    });
    expect((await getReply(`/places/${part.id}`)).site.id).toBe(site.id);
  });
});
