import { expect, it } from 'vitest';

import {
  formatGeoNamesLine,
  formatPlaceGeoJson,
} from '../../../../test/factories/data-directory-factory';
import { formatCommuneOutlines } from '../../../../test/factories/fact-files-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { startImportFixture } from '../../../../test/import-fixture';
import { editPlace, locatePlace } from '../../modules/places/place-editing.service';

const { database, importFiles, listPlaces, getJson } = await startImportFixture();

const OUTLINES = {
  'boundaries/communes.geojson': formatCommuneOutlines([
    ['50353', 'Le Mont-Saint-Michel', [-1.54, 48.61, -1.5, 48.637]],
    ['35247', 'Roz-sur-Couesnon', [-1.62, 48.58, -1.54, 48.63]],
    ['74268', 'Seynod', [6.05, 45.85, 6.12, 45.89]],
    ['69385', 'Lyon 5e Arrondissement', [4.78, 45.75, 4.83, 45.77]],
    [1010, 'Anglefort', [5.8, 45.9, 5.82, 45.92]],
  ]),
};
const GAZETTEER = {
  'gazetteer/FR.txt': formatGeoNamesLine({
    name: 'Roz-sur-Couesnon',
    communeCode: '35247',
    lon: -1.59,
    lat: 48.59,
  }),
};
const MOUNT = { lon: -1.511, lat: 48.636 };
const MOUNT_AREAS = {
  commune: 'Le Mont-Saint-Michel',
  communeCode: '50353',
  isCommuneApproximate: false,
  department: 'Manche',
  region: 'Normandie',
};

function createPlaceFile(fields) {
  const place = { id: 'test:1', name: 'Tour Gabriel', category: 'monument', ...MOUNT, ...fields };
  return { 'places/a.geojson': formatPlaceGeoJson([place]) };
}

it.each([
  [
    'the outline over a wrong source',
    { commune: 'Pontorson', departmentCode: '35' },
    'Le Mont-Saint-Michel',
    'Manche',
  ],
  [
    'the source on a border',
    { lon: -1.5395, lat: 48.62, commune: 'ROZ SUR COUESNON' },
    'Roz-sur-Couesnon',
    'Ille-et-Vilaine',
  ],
  ['the shore of a beach', { lat: 48.64 }, 'Le Mont-Saint-Michel', 'Manche'],
  [
    'the source of an islet',
    { lat: 48.68, commune: 'Mont-Saint-Michel' },
    'Le Mont-Saint-Michel',
    'Manche',
  ],
  [
    'the current name of a merged commune',
    { lon: 6.1, lat: 45.87, commune: 'Seynod' },
    'Annecy',
    'Haute-Savoie',
  ],
  ['the city of a district', { lon: 4.82, lat: 45.76 }, 'Lyon', 'Rhône'],
  ['a code without its leading zero', { lon: 5.81, lat: 45.91 }, 'Anglefort', 'Ain'],
])('takes the commune from %s', async (_, fields, commune, department) => {
  await importFiles({ ...OUTLINES, ...GAZETTEER, ...createPlaceFile(fields) });
  expect(await listPlaces()).toMatchObject([{ commune, department, isCommuneApproximate: false }]);
});

it('follows the majority of the sources on a border', async () => {
  const rows = ['Le Mont-Saint-Michel', 'Roz-sur-Couesnon', 'ROZ SUR COUESNON'].map(
    (commune, index) => ({
      id: `source${index}:1`,
      name: 'Tour Gabriel',
      category: 'monument',
      lon: -1.5395,
      lat: 48.62,
      commune,
    }),
  );
  await importFiles({ ...OUTLINES, ...GAZETTEER, 'places/a.geojson': formatPlaceGeoJson(rows) });
  expect(await listPlaces()).toMatchObject([{ commune: 'Roz-sur-Couesnon' }]);
});

it('stores former names and postcodes', async () => {
  await importFiles({ ...OUTLINES, ...GAZETTEER });
  const annecy = await database
    .selectFrom('communes')
    .selectAll()
    .where('code', '=', '74010')
    .executeTakeFirst();
  expect(annecy.formerNames).toContain('Seynod');
  expect(annecy.postcodes).toContain('74000');
});

it('says "near" without outlines, also in a generated name, then states the commune', async () => {
  await importFiles({ ...GAZETTEER, ...createPlaceFile({ name: 'Marché', category: 'market' }) });
  const [{ id }] = await listPlaces();
  expect(await getJson(`/places/${id}`)).toMatchObject({
    name: 'Marché près de Roz-sur-Couesnon',
    descriptionEn: 'Market near Roz-sur-Couesnon.',
    isCommuneApproximate: true,
  });

  await importFiles(OUTLINES);
  expect(await listPlaces()).toMatchObject([
    { id, name: 'Marché du Mont-Saint-Michel', ...MOUNT_AREAS },
  ]);
});

it('locates a new pin, and corrects the pins of users and moderators', async () => {
  await importFiles({ ...GAZETTEER, ...createPlaceFile({ lon: -1.6, lat: 48.6 }) });
  const [{ id }] = await listPlaces();
  await database.transaction().execute((transaction) => editPlace(transaction, id, MOUNT));
  const site = { ...MOUNT, category: 'viewpoint' };
  const estimate = await locatePlace(database, site);
  expect(estimate).toMatchObject({ commune: 'Roz-sur-Couesnon', isCommuneApproximate: true });
  await insertPlace(database, {
    ...site,
    ...estimate,
    name: 'Terrasse ouest',
    source: 'community',
  });

  await importFiles(OUTLINES);
  expect(await locatePlace(database, site)).toMatchObject(MOUNT_AREAS);
  expect(await listPlaces()).toMatchObject([MOUNT_AREAS, MOUNT_AREAS]);
  expect((await getJson('/places?q=terrasse mont saint michel')).items).toHaveLength(1);
});

it.each([
  [/swapped/, ['50353', 'A', [48.61, -1.54, 48.637, -1.5]]],
  [/code \(50\) is not a commune's INSEE code/, ['50', 'Manche', [-1.54, 48.61, -1.5, 48.637]]],
])('rejects a file with the message %s', async (message, row) => {
  const files = { 'boundaries/communes.geojson': formatCommuneOutlines([row]) };
  await expect(importFiles(files)).rejects.toThrow(message);
});
