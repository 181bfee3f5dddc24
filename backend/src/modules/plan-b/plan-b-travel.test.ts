import path from 'node:path';

import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { writeFiles } from '../../../../test/factories/data-directory-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { encodeRoads, ROAD_ORIGIN } from '../../../../test/factories/road-factory';
import { GAZETTEER } from '../../../../test/import-fixture';
import { importDataDirectory } from '../../importers/import-data-directory';

const backend = await startFileBackend();
const directory = path.join(backend.storageDirectory, 'data');
await writeFiles(directory, {
  ...GAZETTEER,
  'osm/roads.osm.pbf': encodeRoads([
    ['0,0 2000,0 9000,0 9000,500 0,500', 'secondary'],
    ['2000,0 2000,-9000', 'secondary', { 'access:conditional': 'no @ (Nov-May)' }],
  ]),
});
await importDataDirectory({ ...backend, directories: [directory] });

/** The first entry is the origin. Returns a function that lists its shelters on a date. */
async function insertPlaces(positions) {
  const places = [];
  for (const [name, position] of Object.entries(positions)) {
    const category = places.length === 0 ? 'beach' : 'museum';
    places.push(
      await insertPlace(backend.database, {
        name,
        category,
        elevationM: 0,
        labels: ['museum_of_france'],
        ...position,
      }),
    );
  }
  return async (date = '2027-07-14') =>
    (await backend.server.inject(`/places/${places[0].id}/plan-b?date=${date}`)).json().indoor;
}

const getNames = (places) => places.map(({ name }) => name);

it('ranks by driving time on the date where roads are imported', async () => {
  const listShelters = await insertPlaces({
    Origin: ROAD_ORIGIN,
    'Across the gorge': offsetCoordinates(ROAD_ORIGIN, 0, 500),
    'Down the road': offsetCoordinates(ROAD_ORIGIN, 3000, 0),
    'Behind the pass': offsetCoordinates(ROAD_ORIGIN, 2000, -9000),
  });
  const shelters = await listShelters();
  expect(getNames(shelters)).toEqual(['Down the road', 'Behind the pass', 'Across the gorge']);
  expect(shelters[2].driveDurationS).toBeGreaterThan(600);
  expect(getNames(await listShelters('2027-01-15'))).toEqual(['Down the road', 'Across the gorge']);
});

it.each([
  [
    'the Gironde',
    {
      Talmont: { lon: -0.907, lat: 45.535 },
      'Same bank, far': { lon: -0.635, lat: 45.745 },
      'Same bank, 380 m': { lon: -0.903, lat: 45.537 },
      'Le Verdon': { lon: -1.065, lat: 45.56 },
    },
  ],
  [
    'the Raz de Sein',
    {
      'Pointe du Raz': { lon: -4.73, lat: 48.039 },
      'Same bank, far': { lon: -4.54, lat: 48.03 },
      'Same bank, 380 m': { lon: -4.725, lat: 48.039 },
      'Île de Sein': { lon: -4.851, lat: 48.038 },
    },
  ],
])('lists nothing across %s where no road is imported', async (_water, positions) => {
  const listShelters = await insertPlaces(positions);
  expect(getNames(await listShelters())).toEqual(['Same bank, 380 m', 'Same bank, far']);
});

it('lists alternatives to a private walk from its start', async () => {
  const start = { lon: 2.9, lat: 47.1 };
  await insertPlaces({ Beach: start, 'Near the walk': offsetCoordinates(start, 500, 0) });
  const response = await backend.server.inject(
    '/tracks/plan-b?near=2.9,47.1&date=2027-07-14&difficulty=easy&durationMin=120',
  );
  expect(response.json().indoor).toMatchObject([{ name: 'Near the walk', distanceKm: 0.5 }]);
});
