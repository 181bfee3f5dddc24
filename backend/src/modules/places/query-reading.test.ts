import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems, getNames, getPage } from '../../../../test/list-requests';
import { selectTowns } from '../towns/select-towns';
import { replaceTowns } from '../towns/towns.repository';

const { database, server, clock } = await startFileBackend();
clock.setNow('2027-07-14T10:00Z');

const ANNECY = { commune: 'Annecy', departmentCode: '74', lon: 6.13, lat: 45.9 };
const TALLOIRES = { commune: 'Talloires', departmentCode: '74', lon: 6.22, lat: 45.84 };
const JURA = { commune: 'Bonlieu', departmentCode: '39', lon: 5.87, lat: 46.61 };
const ORBEY = { commune: 'Orbey', departmentCode: '68', lon: 7.09, lat: 48.13 };
for (const [name, category, notability, fields] of [
  ['Lac d’Annecy', 'lake', 800, ANNECY],
  ['Château d’Annecy', 'castle', 100, ANNECY],
  ['Château de Menthon', 'castle', 700, TALLOIRES],
  ['Marché de la Vieille Ville', 'market', 300, { ...ANNECY, marketWeekdays: [7] }],
  ['Marché de Novel', 'market', 100, { ...ANNECY, marketWeekdays: [4] }],
  ['Cascade d’Angon', 'waterfall', 400, TALLOIRES],
  ['Saut du Moine', 'waterfall', 200, TALLOIRES],
  ['Musée des Cascades', 'museum', 500, { ...TALLOIRES, commune: 'Veyrier-du-Lac' }],
  ['Dolmen de Reignier', 'monument', 200, { ...TALLOIRES, labels: ['unesco'] }],
  ['Cascades du Hérisson', 'waterfall', 750, JURA],
  ['Grotte des Planches', 'cave', 300, JURA],
  ['Abbaye du Mont-Saint-Michel', 'monument', 900, ORBEY],
  ['Lac Blanc', 'lake', 300, ORBEY],
  ['Fontgombault', 'village', 500, { ...ORBEY, commune: 'Fontgombault', lon: 1.06, lat: 46.7 }],
  ['Preuilly', 'village', 500, { ...ORBEY, commune: 'Preuilly', lon: 1.06, lat: 46.95 }],
  ['Léman', 'lake', 880, { ...ANNECY, commune: 'Publier', lat: 46.42 }],
]) {
  await insertPlace(database, { name, category, notability, ...fields });
}
const TOWNS = [
  ['Annecy', 50_000, ANNECY],
  ['Seynod', 18_000, { ...ANNECY, lon: 6.09 }],
  ['Saint-Michel-sur-Orge', 20_000, { departmentCode: '91', lon: 2.31, lat: 48.63 }],
  ['Le Blanc', 6000, { departmentCode: '36', lon: 1.06, lat: 46.63 }],
  ['Hérisson', 600, { departmentCode: '03', lon: 2.71, lat: 46.51 }],
].map(([name, population, site], id) => ({ id, name, population, elevationM: null, ...site }));
const COMMUNE = {
  name: 'Annecy',
  departmentCode: '74',
  postcodes: ['74000'],
  formerNames: ['Seynod', 'Meythet'],
};
await replaceTowns(database, selectTowns(TOWNS, [COMMUNE]));

it.each([
  ['cascade près d’Annecy', ['Cascade d’Angon', 'Saut du Moine']],
  ['waterfalls near anecy', ['Cascade d’Angon', 'Saut du Moine']],
  ['cascade 39', ['Cascades du Hérisson']],
  ['cascade', ['Cascades du Hérisson', 'Cascade d’Angon', 'Saut du Moine']],
  ['marché dimanche annecy', ['Marché de la Vieille Ville']],
  ['marché demain', ['Marché de Novel']],
  ['mégalithes haute-savoie', ['Dolmen de Reignier']],
  ['sites unesco', ['Dolmen de Reignier']],
  ['châteaux annecy', ['Château de Menthon', 'Château d’Annecy']],
  ['château annecy', ['Château d’Annecy', 'Château de Menthon']],
  ['Lac Blanc', ['Lac Blanc']],
  ['cascade hérisson', ['Cascades du Hérisson']],
  ['abbaye saint michel', ['Abbaye du Mont-Saint-Michel']],
  ['cascades du he', ['Cascades du Hérisson']],
  ['village à 20 km du Blanc', ['Fontgombault']],
  ['day trips from annecy', ['Léman']],
  ['lake geneva', ['Léman']],
])('answers %j', async (q, expected) => {
  expect(await getNames(server, { q })).toEqual(expected);
});

it.each([
  ['74000', 'Annecy'],
  ['Seynod', 'Seynod'],
  ['Meythet', 'Annecy'],
])('lists the places around %j', async (q, townName) => {
  const { items, aroundTown } = await getPage(server, { q });

  expect(aroundTown).toBe(townName);
  expect(new Set(items.map(({ name }) => name))).toContain('Lac d’Annecy');
  expect(items).toHaveLength(9);
});

it('reads a last stop word as the start of a name', async () => {
  expect((await getNames(server, { q: 'lac d’a' }))[0]).toBe('Lac d’Annecy');
});

it('lists only lakes for "lac", whatever the sort', async () => {
  expect(await getNames(server, { q: 'lac', near: '6.22,45.84', sort: 'distance' })).toEqual([
    'Lac d’Annecy',
    'Léman',
    'Lac Blanc',
  ]);
});

it.each([
  ['grotte annecy', 'Grotte des Planches', { label: 'Annecy', isWidened: true, radiusKm: 100 }],
  ['grotte 74', 'Grotte des Planches', { label: 'Haute-Savoie', isWidened: true }],
  ['village près du Blanc', 'Fontgombault', { label: 'Le Blanc', isWidened: true, radiusKm: 50 }],
  ['cascade xylophone annecy', 'Cascade d’Angon', { label: 'xylophone', isDropped: true }],
  ['marché lundi annecy', 'Marché de la Vieille Ville', { label: 'lundi', isDropped: true }],
])('loosens %j, and says how', async (q, expectedName, expectedPart) => {
  const { items, reading } = await getPage(server, { q });

  expect(items[0].name).toBe(expectedName);
  expect(reading.parts.filter((part) => part.isWidened ?? part.isDropped)).toMatchObject([
    expectedPart,
  ]);
});

it('does not loosen a question that only a filter leaves empty', async () => {
  const { items, reading } = await getPage(server, { q: 'cascade annecy', visit: 'dogs' });

  expect(items).toEqual([]);
  expect(reading.parts.some((part) => part.isWidened ?? part.isDropped)).toBe(false);
});

it('reads a category word as a name when the filter has another category', async () => {
  expect(await getNames(server, { q: 'cascade', category: 'museum' })).toEqual([
    'Musée des Cascades',
  ]);
});

it.each([
  { q: 'que faire à Annecy' },
  { q: 'lacs et châteaux autour d’Annecy' },
  { q: 'cascade', near: '6.1,45.9' },
  { q: 'visiter annecy', sort: 'weather' },
  { q: 'lacs sommets volcans mégalithes jardins ruines romaines phares îles gorges châteaux 74' },
])('pages %j without repeating or skipping a place', async (query) => {
  const expected = await getAllItems(server, query);

  expect(expected.length).toBeGreaterThan(2);
  expect(await getAllItems(server, { ...query, limit: '1' })).toEqual(expected);
});

it('shows on the map the places that the list has, also after midnight', async () => {
  const query = { q: 'marché demain annecy', bbox: '-5,41,10,51', zoom: '5' };
  const getMapName = async () => (await getPage(server, query, '/clusters')).items[0].place.name;
  expect(await getMapName()).toBe('Marché de Novel');

  clock.setNow('2027-07-17T10:00Z');

  expect(await getMapName()).toBe('Marché de la Vieille Ville');
});
