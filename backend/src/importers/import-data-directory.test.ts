import { readdir } from 'node:fs/promises';

import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../test/backend-fixture';
import {
  createDataDirectory,
  formatFeatures,
  formatGeoNamesLine,
  formatPlaceGeoJson,
  writeFiles,
} from '../../../test/factories/data-directory-factory';
import { importDataDirectory } from './import-data-directory';
import { MERGE_HANDLERS } from './publishing/place-redirects.repository';

const { database, objectStorage, server, storageDirectory } = await startFileBackend();

const CASTLE = {
  id: 'test:castle',
  name: 'Château de Chantilly',
  category: 'castle',
  lat: 49.194,
  lon: 2.486,
};
const NAMESAKE = { ...CASTLE, id: 'test:namesake', lat: 47.474, lon: 0.308 };
const LAKE = { id: 'test:lake', name: 'Lac Pavin', category: 'lake', lat: 45.496, lon: 2.888 };
const GAZETTEER = { 'gazetteer/FR.txt': formatGeoNamesLine() };

beforeEach(async () => {
  for (const table of [
    'places',
    'towns',
    'importedFiles',
    'importedPhotos',
    'sourceRecords',
    'gazetteerEntries',
    'boundaries',
  ] as const) {
    await database.deleteFrom(table).execute();
  }
});

function importDirectory(directory, options = {}) {
  return importDataDirectory({ database, objectStorage, directory, ...options });
}

function createPlaceFiles(...places) {
  return { ...GAZETTEER, 'places/places.geojson': formatPlaceGeoJson(places) };
}

async function importFiles(files, options = {}) {
  return importDirectory(await createDataDirectory(files), options);
}

/** `xmin` changes whenever a row is rewritten. */
function listPlaces() {
  return database
    .selectFrom('places')
    .selectAll()
    .select(sql`xmin`.as('rowVersion'))
    .where('status', '=', 'published')
    .orderBy('lat', 'desc')
    .execute();
}

async function getJson(url) {
  return (await server.inject(url)).json();
}

async function listStoredPhotos() {
  const paths = await readdir(storageDirectory, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg')).sort();
}

async function createPhotoFiles(placeSourceId, background = 'green', fileNames = ['a.jpg']) {
  const image = sharp({ create: { width: 30, height: 20, channels: 3, background } });
  const credits = fileNames.map((file) => ({
    file,
    placeSourceId,
    author: 'Test',
    license: 'CC0',
  }));
  return {
    'photos/a.jpg': await image.jpeg().toBuffer(),
    'photos/credits.json': JSON.stringify(credits),
  };
}

describe('a first import', () => {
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

  it('keeps namesakes 250 km apart, told apart by commune', async () => {
    const town = { id: 2, name: 'Courcelles', lat: 47.48, lon: 0.31, communeCode: '37086' };
    await importFiles({
      ...createPlaceFiles(CASTLE, NAMESAKE),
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

  it('refuses a missing or empty directory', async () => {
    const directory = await createDataDirectory({});
    await expect(importDirectory(directory)).rejects.toThrow('no file to import');
    await expect(importDirectory(`${directory}/missing`)).rejects.toThrow('no such directory');
  });
});

describe('a later import', () => {
  it.each([false, true])('of the same files rewrites nothing (force: %s)', async (force) => {
    const directory = await createDataDirectory({
      ...createPlaceFiles(CASTLE, LAKE),
      ...(await createPhotoFiles(LAKE.id)),
    });
    await importDirectory(directory);
    const expected = await listPlaces();

    const summary = await importDirectory(directory, { force });
    expect(summary).toMatchObject({ unchangedFileCount: force ? 0 : 3, addedPhotoCount: 0 });
    expect(await listPlaces()).toEqual(expected);
  });

  it('rewrites only the edited place, under the same id', async () => {
    const directory = await createDataDirectory(createPlaceFiles(CASTLE, LAKE));
    await importDirectory(directory);
    const [castle, lake] = await listPlaces();

    await writeFiles(directory, createPlaceFiles(CASTLE, { ...LAKE, name: 'Lac Chauvet' }));
    await importDirectory(directory);
    expect(await listPlaces()).toMatchObject([castle, { id: lake.id, name: 'Lac Chauvet' }]);
    expect((await getJson('/places?q=chauvet')).items).toHaveLength(1);
  });

  it('merges another directory into the held places, keeping their ids', async () => {
    await importFiles(createPlaceFiles({ ...CASTLE, descriptionEn: 'A castle on a lake.' }, LAKE));
    const [castle, lake] = await listPlaces();

    await importFiles(
      createPlaceFiles({ ...CASTLE, id: 'wikidata:Q1', descriptionFr: 'Un château sur un lac.' }),
    );
    expect(await listPlaces()).toMatchObject([
      {
        id: castle.id,
        descriptionEn: 'A castle on a lake.',
        descriptionFr: 'Un château sur un lac.',
      },
      lake,
    ]);
  });

  it('tells an unrelated row from an edit when ids have no prefix', async () => {
    await importFiles(createPlaceFiles({ ...CASTLE, id: 1 }));
    await importFiles({ ...createPlaceFiles({ ...LAKE, id: 1 }), ...(await createPhotoFiles(1)) });
    await importFiles(createPlaceFiles({ ...LAKE, id: 1, name: 'Lac Chauvet' }));
    expect(await listPlaces()).toMatchObject([
      { name: CASTLE.name, coverPhotoId: null },
      { name: 'Lac Chauvet', coverPhotoId: expect.any(String) },
    ]);
  });

  it('keeps links and photos when two places become one, then two again', async () => {
    await importFiles(createPlaceFiles(CASTLE));
    await importFiles({ ...createPlaceFiles(NAMESAKE), ...(await createPhotoFiles(NAMESAKE.id)) });
    const [{ id: castleId }, { id: namesakeId, coverPhotoId }] = await listPlaces();
    const userPhoto = { id: crypto.randomUUID(), placeId: namesakeId, width: 1, height: 1 };
    await database.insertInto('photos').values(userPhoto).execute();

    await importFiles(createPlaceFiles({ ...CASTLE, id: NAMESAKE.id }));
    expect(await listPlaces()).toMatchObject([{ id: castleId, coverPhotoId }]);
    expect((await getJson(`/places/${castleId}/photos`)).items).toHaveLength(2);
    expect((await getJson(`/places/${namesakeId}`)).id).toBe(castleId);

    await importFiles(createPlaceFiles(NAMESAKE));
    expect(await listPlaces()).toMatchObject([{ id: castleId }, { id: namesakeId, coverPhotoId }]);
    expect((await getJson(`/places/${namesakeId}`)).id).toBe(namesakeId);
  });

  it('has a merge rule for every table that refers to places', async () => {
    const { rows } = await sql<{ name: string }>`
      SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
      WHERE confrelid = 'places'::regclass
    `.execute(database);
    expect(Object.keys(MERGE_HANDLERS).sort()).toEqual(rows.map(({ name }) => name).sort());
  });

  it('does not republish a rejected place', async () => {
    await importFiles(createPlaceFiles(LAKE));
    await database.updateTable('places').set({ status: 'rejected' }).execute();
    const summary = await importFiles(createPlaceFiles({ ...LAKE, elevationM: 1197 }));
    expect(summary).toMatchObject({ updatedPlaceCount: 1, placeCount: 0 });
  });

  it('runs after a concurrent import', async () => {
    const summaries = await Promise.all([
      importFiles(createPlaceFiles(CASTLE)),
      importFiles(createPlaceFiles({ ...CASTLE, id: 'other:1' })),
    ]);
    expect(summaries.map((summary) => summary.addedPlaceCount).sort()).toEqual([0, 1]);
    expect(await listPlaces()).toHaveLength(1);
  });

  it.each([
    ['places/z.geojson', formatPlaceGeoJson([LAKE]).slice(0, -40)],
    ['places/z.csv', 'id,name,category,lat,lon\n1,Lac Pavin,lake,2.888,45.496\n'],
    ['boundaries/regions.geojson', formatPlaceGeoJson([LAKE])],
    ['gazetteer/FR.txt', formatGeoNamesLine().slice(0, 30)],
    ['gazetteer/FR.zip', 'not a zip file'],
    ['photos/credits.json', '[{"file":'],
    ['photos/b.jpg', 'not an image'],
  ])('changes nothing when %s is bad', async (relativePath, content) => {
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

describe('photos', () => {
  it('waits for the place of a photo, then makes it the cover', async () => {
    const summary = await importFiles({ ...GAZETTEER, ...(await createPhotoFiles(LAKE.id)) });
    expect(summary.skippedRowCounts).toEqual({ photo_without_place: 1 });

    await importFiles(createPlaceFiles(LAKE));
    const [{ id, thumbnailUrl }] = (await getJson('/places')).items;
    expect((await server.inject(thumbnailUrl)).statusCode).toBe(200);
    expect((await getJson(`/places/${id}/photos`)).items).toMatchObject([
      { width: 30, credit: { author: 'Test', license: 'CC0', sourceUrl: null } },
    ]);
  });

  it('replaces an edited image', async () => {
    const directory = await createDataDirectory({
      ...createPlaceFiles(LAKE),
      ...(await createPhotoFiles(LAKE.id, 'red')),
    });
    await importDirectory(directory);
    const [{ coverPhotoId: oldPhotoId }] = await listPlaces();

    await writeFiles(directory, await createPhotoFiles(LAKE.id, 'blue'));
    await importDirectory(directory);
    const [{ id, coverPhotoId }] = await listPlaces();
    expect((await getJson(`/places/${id}/photos`)).items).toMatchObject([{ id: coverPhotoId }]);
    expect((await listStoredPhotos()).join()).not.toContain(oldPhotoId);
  });
});
