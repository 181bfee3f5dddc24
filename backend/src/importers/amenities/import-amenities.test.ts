import { expect, it } from 'vitest';

import { createDataDirectory, writeFiles } from '../../../../test/factories/data-directory-factory';
import { formatAmenities } from '../../../../test/factories/fact-files-factory';
import { encodeGridExtract } from '../../../../test/factories/osm-factory';
import { createPlaceFiles, startImportFixture } from '../../../../test/import-fixture';

const { importFiles, importDirectory, listPlaces, getJson, server } = await startImportFixture();

const CHAPEL = {
  id: 'test:chapel',
  name: 'Chapelle du Rohic',
  category: 'monument',
  lon: -2.76,
  lat: 47.66,
};

function locateNorth(distanceM) {
  return { lon: CHAPEL.lon, lat: CHAPEL.lat + distanceM / 111_195 };
}

function createAmenity(id, kind, distanceM, facts = {}) {
  return { id, kind, ...locateNorth(distanceM), ...facts };
}

function createFiles(amenities, otherFiles = {}) {
  return {
    ...createPlaceFiles(CHAPEL),
    'amenities/a.geojson': formatAmenities(amenities),
    ...otherFiles,
  };
}

async function listAmenities(query = '') {
  const { id } = (await listPlaces()).find(({ name }) => name === CHAPEL.name);
  return getJson(`/places/${id}/amenities${query}`);
}

it('lists the nearest of each kind, nearest first, so that toilets never hide the station', async () => {
  const toilets = Array.from({ length: 25 }, (_, index) =>
    createAmenity(`a:t${index}`, 'toilets', 100 + index * 30),
  );
  const stations = `Nom,Position géographique,Code(s) UIC\nLe Rohic,"${locateNorth(4000).lat}, -2.76",87000001\n`;
  const amenities = [
    ...toilets,
    createAmenity('a:far', 'picnic', 1500),
    createAmenity('a:p', 'parking', 50),
  ];
  await importFiles(createFiles(amenities, { 'amenities/gares.csv': stations }));

  const { items } = await listAmenities();
  expect(items.map(({ kind, distanceM }) => [kind, distanceM])).toEqual([
    ['parking', 50],
    ['toilets', 100],
    ['toilets', 130],
    ['toilets', 160],
    ['station', 4000],
  ]);
  const firstPage = await listAmenities('?limit=3');
  const secondPage = await listAmenities(`?limit=3&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items]).toEqual(items);
  expect(secondPage.nextCursor).toBeNull();
});

it('answers 404 for an unknown place', async () => {
  const response = await server.inject('/places/00000000-0000-4000-8000-000000000000/amenities');
  expect(response.statusCode).toBe(404);
});

it('calls water drinkable only when no source says otherwise', async () => {
  await importFiles(
    createFiles([
      createAmenity('a:unknown', 'water', 40),
      createAmenity('a:disputed', 'water', 120, { isDrinkable: true }),
      createAmenity('b:disputed', 'water', 125, { name: 'Fontaine (non potable)' }),
      createAmenity('a:tap', 'water', 400, { isDrinkable: true }),
      createAmenity('b:tap', 'water', 380, { name: 'Fontaine du bourg' }),
    ]),
  );
  const [unknown, tap, ...others] = (await listAmenities()).items;
  expect(unknown).not.toHaveProperty('isDrinkable');
  expect(tap).toMatchObject({ isDrinkable: true, name: 'Fontaine du bourg', distanceM: 400 });
  expect(others).toEqual([]);
  expect((await listPlaces())[0].descriptionEn).not.toContain('water');
});

it('reads the public amenities of an OSM extract, without those that another file has', async () => {
  const nodes = [
    [60, { amenity: 'parking', access: 'private' }],
    [90, { amenity: 'parking', access: 'customers' }],
    [200, { amenity: 'parking', fee: 'yes', capacity: '40' }],
    [300, { amenity: 'toilets', wheelchair: 'yes' }],
    [350, { amenity: 'shelter' }],
    [400, { amenity: 'fountain' }],
    [450, { amenity: 'drinking_water' }],
    [500, { tourism: 'picnic_site' }],
    [600, { railway: 'station', station: 'subway' }],
    [650, { railway: 'station', name: 'République' }],
    [700, { tourism: 'alpine_hut', name: 'Refuge du Lac' }],
  ].map(([distanceM, tags], index) => ({ id: index + 1, ...locateNorth(distanceM), tags }));
  const amenities = [createAmenity('a:1', 'toilets', 305, { hasFee: false })];
  await importFiles(createFiles(amenities, { 'osm/a.osm.pbf': encodeGridExtract({ nodes }) }));

  expect((await listAmenities()).items).toMatchObject([
    { kind: 'parking', hasFee: true, capacity: 40 },
    { kind: 'toilets', hasFee: false, isWheelchairAccessible: true },
    { kind: 'water', isDrinkable: true },
    { kind: 'picnic' },
    { kind: 'hut', name: 'Refuge du Lac' },
  ]);
});

it('follows a new version of a file, unless it has lost most rows', async () => {
  const amenities = [createAmenity('a:1', 'toilets', 80), createAmenity('a:2', 'parking', 200)];
  const directory = await createDataDirectory(createFiles(amenities));
  await importDirectory(directory);
  await writeFiles(directory, createFiles(amenities.slice(1)));

  await expect(importDirectory(directory)).rejects.toThrow(/a\.geojson: .* remove 1 of 2 rows/);
  expect((await listAmenities()).items).toHaveLength(2);
  await importDirectory(directory, { allowRemovals: true });
  expect((await listAmenities()).items).toMatchObject([{ kind: 'parking' }]);
  expect((await listPlaces())[0].descriptionEn).toMatch(/^Chapel.*, parking 200 m away\.$/);
});

it('reports invalid, foreign and private rows', async () => {
  const summary = await importFiles(
    createFiles([
      createAmenity('a:1', 'toilets', 80),
      createAmenity('a:2', 'bench', 80),
      createAmenity('a:3', 'hut', 80, { website: 'javascript:alert(1)' }),
      createAmenity('a:4', 'shelter', 80, { name: 'Cabane privée du Bois' }),
      { id: 'a:5', kind: 'water', lon: 6.14, lat: 46.2 },
    ]),
  );
  expect(summary.skippedRowCounts).toEqual({ invalid_row: 2, closed_site: 1, outside_france: 1 });
});

it.each([
  [/swapped/, formatAmenities([{ id: 'a:1', kind: 'water', lon: 47.66, lat: -2.76 }])],
  [/truncated/, formatAmenities([createAmenity('a:1', 'water', 0)]).slice(0, -20)],
  [/no valid row; feature 1: kind/, formatAmenities([createAmenity('a:1', 'bench', 0)])],
])('rejects a file with the message %s', async (message, content) => {
  await expect(importFiles({ 'amenities/a.geojson': content })).rejects.toThrow(message);
});
