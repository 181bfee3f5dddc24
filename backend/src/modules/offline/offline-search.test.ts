import { mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';

import { createIndexedPlace } from '@vadrouille/domain/offline/archive-format';
import { searchIndexedPlaces } from '@vadrouille/domain/offline/place-search';
import { resolveSavedQuery } from '@vadrouille/domain/offline/saved-query';
import { placeQuerySchema } from '@vadrouille/domain/places/place-query';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';
import { expect, it } from 'vitest';

import { startFileBackend, startTestBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createLine, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { getAllItems, getPage } from '../../../../test/list-requests';
import { describeWithRealFiles } from '../../../../test/real-files';
import { importDataDirectory } from '../../importers/import-data-directory';
import { encodeTrack } from '../../geography/track-codec';
import { replaceTowns } from '../towns/towns.repository';
import { saveTrail } from '../trails/trail-storage.service';
import { readPlaceEntry } from './place-entry';
import { listRegionPlaces } from './region-places.repository';

const backend = await startFileBackend();
backend.clock.setNow('2027-07-14T10:00Z');
const today = getParisDate(backend.clock.getNow());

const VANNES = { commune: 'Vannes', departmentCode: '56', lon: -2.76, lat: 47.66 };
const ANNECY = { commune: 'Annecy', departmentCode: '74', lon: 6.2, lat: 45.85 };
const LYON = { commune: 'Lyon', departmentCode: '69', lon: 4.83, lat: 45.76 };
const FRANCE_BBOX = [-6, 41, 10, 52];
// In ascending order of popularity.
const PLACES = [
  ['Château de l’Hermine', 'castle', VANNES],
  ['Sacré-Cœur', 'monument', VANNES],
  ['Plage du Château', 'beach', VANNES],
  ['Chapelle Saint-Michel', 'monument', VANNES],
  ['Tour de la Reine', 'castle', ANNECY],
  ['Basilique du Sacré-Cœur', 'monument', ANNECY],
  ['Saut du Loup', 'waterfall', ANNECY],
  ['Musée des Cascades', 'museum', ANNECY],
  ['Marché des Lices', 'market', { ...VANNES, marketWeekdays: [3, 6] }],
  ['Lac d’Annecy', 'lake', { ...ANNECY, labels: ['registered_site'] }],
  ['Musée de Lyon', 'museum', LYON],
  ['Halle de Lyons', 'monument', ANNECY],
  ['Abbaye Saint-Vanne', 'monument', LYON],
  ['Cathédrale de Laon', 'monument', LYON],
  ['Cathédrale Saint-Jean', 'monument', LYON],
];
for (const [index, [name, category, town]] of PLACES.entries()) {
  const lat = town.lat + index / 100;
  await insertPlace(backend.database, { ...town, name, category, lat, notability: index * 17 });
}
// Each town is as the offline search derives it: small, and at the median of its places.
await replaceTowns(
  backend.database,
  [
    [VANNES, 0.02],
    [ANNECY, 0.07],
    [LYON, 0.13],
  ].map(([{ commune, lon, lat }, offset], id) => ({
    id,
    name: commune,
    lon,
    lat: lat + offset,
    population: 2500,
  })),
);
const START = [0, 0, 1000];
const HIKES = {
  'Boucle du Pré': [START, [500, 0, 1000], [500, 500, 1000], START],
  'Montée du Pic': [START, [0, 9000, 2500]],
};
for (const [name, vertices] of Object.entries(HIKES)) {
  const { id } = await insertPlace(backend.database, { ...TRAILHEAD, name, category: 'trail' });
  await saveTrail(backend.database, id, encodeTrack({ track: [createLine(vertices)] }));
}
const indexedPlaces = await Promise.all(
  (await listRegionPlaces(backend.database, FRANCE_BBOX)).map(async (row) => {
    const { entry } = await readPlaceEntry(backend, row, new Set());
    return createIndexedPlace(entry, row);
  }),
);

const TEXTS = [
  'chateau',
  'CHÂTEAUX',
  'castles in vann',
  'sacre coeur',
  'st michel',
  'waterfall',
  'cascade',
  'tower',
  'annecy',
  'la',
  'château bretagne',
  'haute-savoie',
  'lyon',
  'lyons',
  'vanne',
  'vannes',
  'cathédrale de la',
  'la cascade',
  'cathédrales du Rhône',
  'rando facile en boucle',
  'marché samedi 56',
  'châteaux près d’Annecy',
  'que faire à Vannes',
  'cascade autour de lyonn',
];

async function searchOffline(places, params) {
  const query = placeQuerySchema.parse(params);
  const { criteria } = await resolveSavedQuery(places, query, today);
  return searchIndexedPlaces(places, query, today, criteria);
}

function selectComparedFields({ name, distanceKm, weatherScore, favorableDays, typicalMonth }) {
  return { name, distanceKm, weatherScore, favorableDays, typicalMonth };
}

it.each([
  ...TEXTS.map((q) => ({ q })),
  { category: 'castle,lake', sort: 'distance', near: '6.2,45.8' },
  { near: '-2.76,47.66', radiusKm: '2' },
  { favorableDate: '2027-07-15' },
  { favorableDate: '2027-07-17,2027-07-18' },
  { favorableWeather: 'true' },
  { difficulty: 'easy' },
  { minDurationMin: '120' },
  { maxDurationMin: '120' },
  { loop: 'true' },
  { category: 'trail', withChildren: 'true' },
  { lesserKnown: 'true' },
  { region: 'alps', sort: 'weather' },
  { region: 'brittany', withChildren: 'true' },
  { bbox: '6,45,7,46', bestMonth: String(indexedPlaces[0].bestMonths[0]) },
  { bestMonth: '5' },
  { bestMonth: '7', category: 'beach' },
  { mildestMonth: '1', q: 'vannes', favorableDate: '2027-07-17,2027-07-18' },
  { mildestMonth: '1', category: 'castle,monument,lake' },
])('lists the same places offline as the server, in the same order, for %j', async (query) => {
  const expected = await getAllItems(backend.server, query);

  const actual = await searchOffline(indexedPlaces, query);

  expect(expected).not.toHaveLength(0);
  expect(actual.map(selectComparedFields)).toEqual(expected.map(selectComparedFields));
});

it('drops the weather score, then the weather of the day, as the saved days expire', () => {
  const getFirstPlace = (dayCount) =>
    searchIndexedPlaces(indexedPlaces, {}, addDays(today, dayCount))[0];

  expect(getFirstPlace(4).weatherScore).toBeDefined();
  expect(getFirstPlace(5).weatherScore).toBeUndefined();
  expect(getFirstPlace(6).weatherToday).toBeDefined();
  expect(getFirstPlace(7).weatherToday).toBeUndefined();
});

/** Lists whole and partial names, communes in both grammatical numbers, and category phrases. */
function listSampleTexts(places) {
  return places
    .filter((_, index) => index % 1500 === 0)
    .flatMap(({ name, commune, department, category }) => [
      name.slice(0, 80),
      name.split(' ').slice(0, 3).join(' '),
      ...(commune ? [commune, commune.slice(0, 4), `${commune}s`.replace(/ss$/, '')] : []),
      `${category} ${department}`,
    ]);
}

describeWithRealFiles('OPEN_DATA_DIR', 'the real catalogue', (openDataDirectory) => {
  it('has the same first page offline as on the server', { timeout: 300_000 }, async () => {
    const { database, objectStorage, server, storageDirectory } = await startTestBackend();
    const directory = path.join(storageDirectory, 'data');
    await mkdir(directory);
    await symlink(path.join(openDataDirectory, 'places'), path.join(directory, 'places'));
    await importDataDirectory({ database, objectStorage, directories: [directory] });
    const rows = await listRegionPlaces(database, FRANCE_BBOX);
    const departmentCodes = new Map(rows.map((row) => [row.id, row.departmentCode]));
    const nameRows = await database.selectFrom('places').select(['id', 'otherNames']).execute();
    const otherNames = new Map(nameRows.map((row) => [row.id, row.otherNames]));
    const summaries = await getAllItems(server, { limit: '100', includeUnlisted: 'true' });
    const places = summaries.map((place) => ({
      ...place,
      otherNames: otherNames.get(place.id),
      departmentCode: departmentCodes.get(place.id),
      weatherDays: [],
    }));
    const queries = [...new Set([...TEXTS, ...listSampleTexts(places)])].map((q) => ({ q }));
    const formatPlace = ({ name, commune, id }) => `${name}, ${commune} (${id})`;

    let comparedQueryCount = 0;
    for (const query of queries) {
      const { items, correctedQuery, aroundTown } = await getPage(server, {
        ...query,
        limit: '50',
      });
      // Offline, towns are derived from the places, and fewer typos are corrected.
      if (correctedQuery ?? aroundTown) continue;
      const offlineQuery = await resolveSavedQuery(places, query, today);
      // This database has no towns, so the server cannot search around a commune without a match.
      if (items.length === 0 && offlineQuery.aroundTown) continue;
      const expected = items;
      const actual = searchIndexedPlaces(places, query, today, offlineQuery.criteria).slice(0, 50);
      expect.soft(actual.map(formatPlace), query.q).toEqual(expected.map(formatPlace));
      if (expected.length > 1) comparedQueryCount += 1;
    }
    expect(comparedQueryCount).toBeGreaterThan(50);
  });
});
