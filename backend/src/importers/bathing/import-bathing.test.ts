import { expect, it } from 'vitest';

import {
  encodeBathingClasses,
  encodeBathingSeasons,
  formatAmenities,
} from '../../../../test/factories/fact-files-factory';
import { createPlaceFiles, startImportFixture } from '../../../../test/import-fixture';

const { importFiles, listPlaces, getJson } = await startImportFixture();

const BEACH = {
  id: 'baignade:FR1',
  name: 'Plage du Fogeo',
  category: 'beach',
  beachType: 'sand',
  lon: -2.88,
  lat: 47.536,
};
const CLASSES_PATH = 'places/saison-balneaire-2024-caracteristiques-des-sites-de-baignade.csv';
const SEASONS_PATH = 'places/saison-balneaire-2024-informations-sur-la-saison.csv';

async function getBeach() {
  return getJson(`/places/${(await listPlaces())[0].id}`);
}

it.each([
  ['Windows-1252', (content) => content],
  ['UTF-8', (content) => `\uFEFF${content.toString('latin1')}`],
])('gives a beach its class, season and composed line from files in %s', async (_, encodeFile) => {
  const seasons = [
    ['FR1', 'Interdiction sanitaire', '01/08/2024', '03/08/2024'],
    ['FR1', 'Saison balnéaire', '15/06/2024', '1/9/2024'],
  ];
  await importFiles({
    ...createPlaceFiles(BEACH),
    [CLASSES_PATH]: encodeFile(encodeBathingClasses([[2024, 'FR1', 1]])),
    [SEASONS_PATH]: encodeFile(encodeBathingSeasons(seasons)),
    'amenities/a.geojson': formatAmenities([
      { id: 'a:1', kind: 'toilets', lon: -2.88, lat: 47.5367 },
    ]),
  });
  expect(await getBeach()).toMatchObject({
    bathingQuality: { year: 2024, grade: 'excellent' },
    bathingSeason: { startDate: '2024-06-15', endDate: '2024-09-01' },
    descriptionEn: 'Sandy beach, excellent water in 2024, toilets 80 m away.',
    descriptionFr: "Plage de sable, eau d'excellente qualité en 2024, toilettes à 80 m.",
  });
});

it('keeps the latest year whatever the order of the imports, even when it has no class', async () => {
  await importFiles({
    ...createPlaceFiles(BEACH),
    'bathing/a.csv': encodeBathingClasses([[2024, 'FR1', 4]]),
  });
  await importFiles({ 'bathing/b.csv': encodeBathingClasses([[2023, 'FR1', 1]]) });
  expect((await getBeach()).bathingQuality).toEqual({ year: 2024, grade: 'poor' });

  await importFiles({ 'bathing/c.csv': encodeBathingClasses([[2025, 'FR1', 0]]) });
  expect(await getBeach()).not.toHaveProperty('bathingQuality');
});

it('gives a beach with two sampling points the worse class', async () => {
  await importFiles({
    ...createPlaceFiles(BEACH, { ...BEACH, id: 'baignade:FR2', lon: -2.8801 }),
    'bathing/a.csv': encodeBathingClasses([
      [2024, 'FR1', 1],
      [2024, 'FR2', 3],
    ]),
  });
  expect(await listPlaces()).toMatchObject([{ bathingQuality: { grade: 'sufficient' } }]);
});

it('names the row and the value of a date that does not exist', async () => {
  const content = encodeBathingSeasons([['FR1', 'Saison balnéaire', '06/15/2024', '15/09/2024']]);
  await expect(importFiles({ [SEASONS_PATH]: content })).rejects.toThrow(
    /row 2: startDate .*day\/month\/year/,
  );
});
