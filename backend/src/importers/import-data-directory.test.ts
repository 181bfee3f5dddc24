import { describe, expect, it } from 'vitest';

import {
  createDataDirectory,
  formatFeatures,
  formatGeoNamesLine,
  formatPlaceGeoJson,
} from '../../../test/factories/data-directory-factory';
import {
  CASTLE,
  createPhotoFiles,
  createPlaceFiles,
  LAKE,
  HOMONYM,
  startImportFixture,
} from '../../../test/import-fixture';

const { database, importDirectory, importFiles, listPlaces, getJson, listStoredPhotos } =
  await startImportFixture();

describe('a first import', () => {
  it('reads several directories, and changes nothing when one of them is bad', async () => {
    const castleDirectory = await createDataDirectory(createPlaceFiles(CASTLE));
    const lakeDirectory = await createDataDirectory(createPlaceFiles(LAKE));
    const badDirectory = await createDataDirectory({ 'places/cut.geojson': '{"type":' });

    await expect(
      importDirectory(castleDirectory, { directories: [castleDirectory, badDirectory] }),
    ).rejects.toThrow('places/cut.geojson');
    expect(await listPlaces()).toEqual([]);

    await importDirectory(castleDirectory, { directories: [castleDirectory, lakeDirectory] });
    expect((await listPlaces()).map(({ name }) => name).sort()).toEqual(
      [CASTLE.name, LAKE.name].sort(),
    );
  });

  it('publishes searchable places and accounts for every row', async () => {
    const problems = [];
    const duplicate = { ...CASTLE, id: 'other:1', lat: 49.1941 };
    const abroad = { ...LAKE, id: 'test:abroad', lat: 52.5, lon: 13.4 };
    const summary = await importFiles(
      createPlaceFiles(CASTLE, duplicate, LAKE, abroad, { ...LAKE, category: 'pond' }),
      { onRowProblem: (problem) => problems.push(problem) },
    );

    expect(summary).toMatchObject({
      importedRowCount: 2,
      mergedRowCount: 1,
      skippedRowCounts: { outside_france: 1, invalid_row: 1 },
      placeCount: 2,
    });
    expect(problems).toMatchObject([
      { file: 'places/places.geojson', position: 'feature 4' },
      { file: 'places/places.geojson', position: 'feature 5' },
    ]);
    expect((await getJson('/places?q=pavin')).items).toMatchObject([{ name: 'Lac Pavin' }]);
  });

  it('keeps homonyms 250 km apart, distinguished by commune', async () => {
    const town = { id: 2, name: 'Courcelles', lat: 47.48, lon: 0.31, communeCode: '37086' };
    await importFiles({
      ...createPlaceFiles(CASTLE, HOMONYM),
      'gazetteer/more.txt': formatGeoNamesLine(town),
    });
    expect(await listPlaces()).toMatchObject([
      { commune: 'Chantilly', department: 'Oise' },
      { commune: 'Courcelles', department: 'Indre-et-Loire' },
    ]);
  });

  it('uses the bundled towns until a gazetteer is imported', async () => {
    await importFiles({ 'places/places.geojson': formatPlaceGeoJson([{ ...CASTLE, lon: 2.472 }]) });
    expect(await listPlaces()).toMatchObject([{ commune: 'Chantilly' }]);
    expect((await getJson('/towns?q=annecy')).items[0].department).toBe('Haute-Savoie');

    const lines = [
      { elevationM: -9999 },
      { id: 2, featureCode: 'ADM4' },
      { id: 3, name: 'Hameau', population: 0 },
      { id: 4, name: 'Mons', countryCode: 'BE' },
    ].map(formatGeoNamesLine);
    await importFiles({ 'gazetteer/FR.txt': lines.join('') });
    expect(await database.selectFrom('towns').selectAll().execute()).toMatchObject([
      { id: 1, name: 'Chantilly', department: 'Oise', elevationM: null },
    ]);
  });

  it('reports an id that two places of one file share', async () => {
    const messages = [];
    await importFiles(createPlaceFiles(CASTLE, { ...LAKE, id: CASTLE.id }), {
      onRowProblem: ({ message }) => messages.push(message),
    });
    expect(messages).toEqual(['id (test:castle) is that of another place, in feature 1']);
    expect(await listPlaces()).toMatchObject([{ name: CASTLE.name, lat: CASTLE.lat }]);
  });

  it('reads a gazetteer with CR line ends, and reports a damaged town', async () => {
    const lines = [{}, { id: 2, countryCode: 'fr' }, { id: 3, name: 'Gouvieux' }].map(
      formatGeoNamesLine,
    );
    const summary = await importFiles({
      'gazetteer/FR.txt': lines.join('').replaceAll('\n', '\r'),
    });
    expect(summary.skippedRowCounts).toEqual({ invalid_row: 1 });
    expect((await getJson('/towns?q=gouvieux')).items).toHaveLength(1);
  });

  it('takes the department from the boundaries', async () => {
    const ring = [
      [2, 45],
      [4, 45],
      [3, 47],
      [2, 45],
    ];
    const boundary = {
      geometry: { type: 'Polygon', coordinates: [ring] },
      properties: { code: '63', nom: 'Puy-de-Dôme' },
    };
    await importFiles({
      ...createPlaceFiles(LAKE),
      'boundaries/departements.geojson': formatFeatures([boundary]),
    });
    expect(await listPlaces()).toMatchObject([{ departmentCode: '63' }]);
  });

  it('removes characters that PostgreSQL cannot store', async () => {
    await importFiles(createPlaceFiles({ ...LAKE, name: 'Lac\0 Pavin' }));
    expect(await listPlaces()).toMatchObject([{ name: 'Lac Pavin' }]);
  });

  it('reports unrecognized files', async () => {
    const summary = await importFiles({
      ...createPlaceFiles(LAKE),
      'places/a.xlsx': '',
      'places/.DS_Store': '',
      'README.md': '',
    });
    expect(summary.unrecognizedFiles).toEqual(['places/a.xlsx']);
  });

  it('rejects a missing or empty directory', async () => {
    const directory = await createDataDirectory({});
    await expect(importDirectory(directory)).rejects.toThrow('no file to import');
    await expect(importDirectory(`${directory}/missing`)).rejects.toThrow('no such directory');
  });
});

describe('a failed import', () => {
  it.each([
    ['places/z.geojson', formatPlaceGeoJson([LAKE]).slice(0, -40)],
    ['places/z.csv', 'id,name,category,lat,lon\n1,Lac Pavin,lake,2.888,45.496\n'],
    ['boundaries/regions.geojson', formatPlaceGeoJson([LAKE])],
    ['gazetteer/FR.txt', formatGeoNamesLine().slice(0, 30)],
    ['gazetteer/FR.zip', 'not a zip file'],
    ['photos/credits.json', '[{"file":'],
    ['photos/b.jpg', 'not an image'],
  ])('changes nothing when %s is invalid', async (relativePath, content) => {
    await importFiles(createPlaceFiles(CASTLE));
    const getState = async () => [
      await listPlaces(),
      await listStoredPhotos(),
      await database.selectFrom('sourceRecords').selectAll().execute(),
    ];
    const expected = await getState();

    const photoFiles = await createPhotoFiles(LAKE.id, 'orange', ['a.jpg', 'b.jpg']);
    const files = { ...createPlaceFiles(LAKE), ...photoFiles, [relativePath]: content };
    await expect(importFiles(files)).rejects.toThrow(`${relativePath}: `);
    expect(await getState()).toEqual(expected);
  });
});

describe('the data credits', () => {
  it("list each trail producer with the licence of its portal, or else the file's", async () => {
    const features = [
      { producteur: 'PNC', url: 'https://destination.cevennes-parcnational.fr/trek/1' },
      { producteur: 'Syndicat du Tarn', url: 'https://example.org/1' },
    ].map((properties) => ({
      type: 'Feature',
      geometry: {
        type: 'LineString',
        coordinates: [
          [3.6, 44.3],
          [3.6, 44.35],
        ],
      },
      properties: { id_local: '1', nom_itineraire: 'Les crêtes', pratique: 'trail', ...properties },
    }));
    const collection = { type: 'FeatureCollection', features, attribution: 'Lozère, ODbL 1.0' };
    await importFiles({ 'trails/trails.geojson': JSON.stringify(collection) });

    expect((await getJson('/catalogue')).attributions).toEqual(
      expect.arrayContaining([
        'PNC, Parc national des Cévennes, Licence Ouverte',
        'Syndicat du Tarn, Lozère, ODbL 1.0',
      ]),
    );
  });
});
