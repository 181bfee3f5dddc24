import { expect, it } from 'vitest';

import { createDataDirectory } from '../../../../test/factories/data-directory-factory';
import { insertUser } from '../../../../test/factories/user-factory';
import {
  CASTLE,
  createPlaceFiles,
  LAKE,
  startImportFixture,
} from '../../../../test/import-fixture';
import { getAssetPath } from '../../infrastructure/assets';
import { runTransaction } from '../../infrastructure/database/transaction';
import { editPlace } from '../../modules/places/place-editing.service';
import { refreshPlaceStatistics } from '../../modules/places/place-statistics.service';
import { readCorrections } from './read-corrections';

const { database, importFiles, importDirectory, listPlaces, getJson } = await startImportFixture();

const STABLES = {
  ...CASTLE,
  id: 'test:stables',
  name: 'Grandes Écuries',
  category: 'monument',
  lat: 49.19,
};
const SUMMIT = {
  id: 'osm:node/1',
  name: 'Pic Rond',
  category: 'natural_site',
  elevationM: 1500,
  lat: 45.5,
  lon: 2.8,
};

function createCorrectionFiles(...lines) {
  return { 'corrections/local.csv': `${lines.join('\n')}\n` };
}

async function addReview(placeId) {
  const user = await insertUser(database);
  await database
    .insertInto('reviews')
    .values({ id: crypto.randomUUID(), placeId, userId: user.id, rating: 1, status: 'visible' })
    .execute();
  await runTransaction(database, (transaction) => refreshPlaceStatistics(transaction, [placeId]));
}

it('applies a corrections file that is imported after the places, and keeps their ids', async () => {
  await importFiles(createPlaceFiles(CASTLE, STABLES, LAKE));
  const [castle, stables, lake] = await listPlaces();

  await importFiles(
    createCorrectionFiles(
      'id;name;category;elevationM;minPopularity;access;alternative;partOf;note;descriptionEn',
      'test:lake;Gour Pavin;natural_site;1197;700;Closed;test:castle;;Landslide;Its crater holds 92 m of water.',
      'test:stables;;;;;;;test:castle;;',
    ),
  );

  expect(await listPlaces()).toMatchObject([
    { id: castle.id, parentId: null },
    { id: stables.id, parentId: castle.id },
    {
      id: lake.id,
      name: 'Gour Pavin',
      category: 'natural_site',
      descriptionEn: 'Its crater holds 92 m of water.',
      elevationM: 1197,
      popularity: 700,
      access: 'closed',
      alternativeId: castle.id,
    },
  ]);
  expect((await getJson('/places?q=lac+pavin')).items).toMatchObject([{ id: lake.id }]);
});

it('keeps the link, review and edits of a place that is merged into another', async () => {
  await importFiles(createPlaceFiles(CASTLE, STABLES));
  const [castle, stables] = await listPlaces();
  await addReview(stables.id);
  await runTransaction(database, async (transaction) => {
    await editPlace(transaction, castle.id, { name: 'Domaine de Chantilly' });
    await editPlace(transaction, stables.id, { description: 'Texte du modérateur.' });
  });

  await importFiles(createCorrectionFiles('id,duplicateOf,note', 'test:stables,test:castle,'));

  const [place, ...others] = await listPlaces();
  expect(others).toEqual([]);
  expect(place).toMatchObject({
    name: 'Domaine de Chantilly',
    descriptionFr: 'Texte du modérateur.',
    ratingCount: 1,
  });
  for (const { id } of [castle, stables])
    expect((await getJson(`/places/${id}`)).id).toBe(place.id);
});

it('makes a destination of a landmark with its first review', async () => {
  await importFiles(createPlaceFiles(SUMMIT));
  const [summit] = await listPlaces();
  expect((await getJson('/places')).items).toEqual([]);

  await addReview(summit.id);

  expect((await getJson('/places')).items).toMatchObject([{ id: summit.id }]);
});

it('reports an id that no row has', async () => {
  const messages = [];
  const files = {
    ...createPlaceFiles(LAKE),
    ...createCorrectionFiles('id,role,note', 'test:lac,excluded,'),
  };
  await importFiles(files, { onProgress: (message) => messages.push(message) });
  expect(messages).toContain('Corrections name ids that no imported row has: test:lac');
});

it.each([
  [/row 2: access \("shut"\)/, 'id,access,note', 'test:lake,shut,'],
  [/row 2: .*lat and lon must both be set/, 'id,lat,note', 'test:lake,45.5,'],
  [/unknown column "altitude"/, 'id,altitude,note', 'test:lake,1197,'],
])('rejects the whole file with %s', async (message, ...lines) => {
  const directory = await createDataDirectory({
    ...createPlaceFiles(LAKE),
    ...createCorrectionFiles(...lines),
  });
  await expect(importDirectory(directory)).rejects.toThrow(message);
  expect(await listPlaces()).toEqual([]);
});

it('bundles valid corrections, one per id', async () => {
  const ids = (await readCorrections(getAssetPath('corrections.csv'))).map(({ id }) => id);
  expect(ids.length).toBeGreaterThan(0);
  expect(new Set(ids).size).toBe(ids.length);
});
