import { expect, it } from 'vitest';

import {
  CASTLE,
  createPlaceFiles,
  LAKE,
  startImportFixture,
} from '../../../../../test/import-fixture';
import { runTransaction } from '../../../infrastructure/database/transaction';
import { editPlace } from '../place-editing.service';

const { database, importFiles, listPlaces } = await startImportFixture();

const MILL = { ...CASTLE, name: 'Moulin Neuf', category: 'museum' };
const AMENITY_FILES = {
  'amenities/local.geojson': JSON.stringify({
    type: 'FeatureCollection',
    attribution: 'Test',
    features: [
      {
        type: 'Feature',
        properties: { id: 'test:parking', kind: 'parking' },
        geometry: { type: 'Point', coordinates: [MILL.lon, MILL.lat + 0.001] },
      },
    ],
  }),
};

async function findMill() {
  return (await listPlaces()).find(({ name }) => name === MILL.name);
}

async function editMill(changes) {
  const { id } = await findMill();
  await runTransaction(database, (transaction) => editPlace(transaction, id, changes));
  return findMill();
}

it('follows a move and a change of category, also after the next import', async () => {
  await importFiles({ ...createPlaceFiles(MILL), ...AMENITY_FILES });
  expect((await findMill()).descriptionEn).toMatch(/^Visitor attraction.*parking 110 m away\.$/);

  const { descriptionFr, descriptionEn } = await editMill({
    category: 'monument',
    lat: MILL.lat - 0.002,
  });
  expect(descriptionFr).toMatch(/^Moulin.*parking à 330 m\.$/);
  expect(descriptionEn).toMatch(/^Mill.*parking 330 m away\.$/);

  await importFiles({ ...createPlaceFiles(MILL, LAKE), ...AMENITY_FILES });
  expect(await findMill()).toMatchObject({ descriptionFr, descriptionEn });
});

it("keeps a moderator's text, and composes the other language", async () => {
  await importFiles(createPlaceFiles(MILL));
  await editMill({ description: 'Sa roue tourne encore.' });

  expect(await editMill({ category: 'monument' })).toMatchObject({
    descriptionFr: 'Sa roue tourne encore.',
    descriptionEn: expect.stringMatching(/^Mill/),
  });
});

it("keeps a source's text", async () => {
  const descriptionFr = 'Sa roue à aubes du XVIIIe siècle entraîne encore deux meules.';
  await importFiles(createPlaceFiles({ ...MILL, descriptionFr }));

  expect(await editMill({ category: 'monument' })).toMatchObject({ descriptionFr });
});
