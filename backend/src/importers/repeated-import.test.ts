import { rm } from 'node:fs/promises';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import {
  createDataDirectory,
  formatPlaceGeoJson,
  writeFiles,
} from '../../../test/factories/data-directory-factory';
import { insertUser } from '../../../test/factories/user-factory';
import {
  CASTLE,
  createPhotoFiles,
  createPlaceFiles,
  LAKE,
  HOMONYM,
  startImportFixture,
} from '../../../test/import-fixture';
import { MERGE_HANDLERS } from './publishing/move-merged-content';

const { database, importDirectory, importFiles, listPlaces, getJson, deleteImportedData } =
  await startImportFixture();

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

  it('merges another directory into the stored places, keeping their ids', async () => {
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

  it('distinguishes an unrelated row from an edit when ids have no prefix', async () => {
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
    await importFiles({ ...createPlaceFiles(HOMONYM), ...(await createPhotoFiles(HOMONYM.id)) });
    const [{ id: castleId }, { id: homonymId, coverPhotoId }] = await listPlaces();
    const userPhoto = { id: crypto.randomUUID(), placeId: homonymId, width: 1, height: 1 };
    await database.insertInto('photos').values(userPhoto).execute();

    await importFiles(createPlaceFiles({ ...CASTLE, id: HOMONYM.id }));
    expect(await listPlaces()).toMatchObject([{ id: castleId, coverPhotoId }]);
    expect((await getJson(`/places/${castleId}/photos`)).items).toHaveLength(2);
    expect((await getJson(`/places/${homonymId}`)).id).toBe(castleId);

    await importFiles(createPlaceFiles(HOMONYM));
    expect(await listPlaces()).toMatchObject([{ id: castleId }, { id: homonymId, coverPhotoId }]);
    expect((await getJson(`/places/${homonymId}`)).id).toBe(homonymId);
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

  it('withdraws a place whose row is now filtered out, but not one with an invalid row', async () => {
    await importFiles(createPlaceFiles(CASTLE, LAKE));
    const memorial = { ...CASTLE, name: 'Monument aux morts', category: 'monument' };
    await importFiles(createPlaceFiles(memorial, { ...LAKE, name: '' }));
    expect(await listPlaces()).toMatchObject([{ name: LAKE.name }]);
  });
});

describe('a row that is removed from its file', () => {
  const LAKES = Array.from({ length: 10 }, (_, index) => ({
    ...LAKE,
    id: index % 2 ? `test:${index}` : index,
    lat: 47 - index / 10,
  }));

  async function importLakes() {
    const directory = await createDataDirectory(createPlaceFiles(...LAKES));
    await importDirectory(directory);
    return { directory, places: await listPlaces() };
  }

  it('unpublishes its place until it returns, unless someone has contributed to it', async () => {
    const { directory, places } = await importLakes();
    const [reviewedId, photographedId, editedId] = places.map(({ id }) => id);
    const { id: userId } = await insertUser(database);
    const review = { id: crypto.randomUUID(), placeId: reviewedId, userId, rating: 4 };
    const photo = { id: crypto.randomUUID(), placeId: photographedId, userId, width: 1, height: 1 };
    await database.insertInto('reviews').values(review).execute();
    await database.insertInto('photos').values(photo).execute();
    await database
      .updateTable('importedPlaces')
      .set({ overrides: { name: 'Lac Chauvet' } })
      .where('placeId', '=', editedId)
      .execute();
    const expected = places.map(({ id }) => ({ id }));

    await writeFiles(directory, createPlaceFiles(...LAKES.slice(4)));
    expect(await importDirectory(directory)).toMatchObject({
      importedRowCount: 6,
      withdrawnPlaceCount: 1,
    });
    expect(await listPlaces()).toMatchObject(expected.toSpliced(3, 1));

    await writeFiles(directory, createPlaceFiles(...LAKES));
    await importDirectory(directory);
    expect(await listPlaces()).toMatchObject(expected);
  });

  it('stops the import when over a tenth are missing, until that is confirmed', async () => {
    const { directory, places } = await importLakes();
    await writeFiles(directory, createPlaceFiles(CASTLE, ...LAKES.slice(2)));

    await expect(importDirectory(directory)).rejects.toThrow(
      /places.geojson: .* 2 of 10 rows.* --allow-removals/,
    );
    expect(await listPlaces()).toEqual(places);
    expect(await importDirectory(directory, { allowRemovals: true })).toMatchObject({
      placeCount: 9,
    });
  });

  it('is distinguished from an invalid row, a moved row and a missing file', async () => {
    const { directory, places } = await importLakes();
    const invalidSourceRows = [
      { ...LAKES[0], lat: 'north' },
      { ...LAKES[1], category: 'pond' },
    ];
    await writeFiles(directory, {
      ...createPlaceFiles(...invalidSourceRows, ...LAKES.slice(2, 6)),
      'places/south.geojson': formatPlaceGeoJson(LAKES.slice(6)),
    });
    await importDirectory(directory);

    await rm(`${directory}/places/south.geojson`);
    await writeFiles(directory, createPlaceFiles({ ...LAKES[0], id: '' }, ...LAKES.slice(1, 6)));
    await importDirectory(directory);
    expect(await listPlaces()).toEqual(places);
  });
});

describe('a data directory at another path', () => {
  const LOCAL_CASTLE = { ...CASTLE, id: 1 };
  const LOCAL_LAKE = { ...LAKE, id: 2 };

  it('rewrites nothing, and gives the same ids in a new database', async () => {
    const files = { ...createPlaceFiles(LOCAL_CASTLE, LAKE), ...(await createPhotoFiles(1)) };
    await importFiles(files);
    const expected = await listPlaces();

    expect(await importFiles(files)).toMatchObject({ addedPhotoCount: 0, mergedRowCount: 0 });
    expect(await listPlaces()).toEqual(expected);
    expect(await database.selectFrom('sourceRecords').selectAll().execute()).toHaveLength(2);

    await deleteImportedData();
    await importFiles(files);
    expect(await listPlaces()).toMatchObject(
      expected.map(({ id, coverPhotoId }) => ({ id, coverPhotoId })),
    );
  });

  it('applies the edits made during the move', async () => {
    await importFiles({
      ...createPlaceFiles(LOCAL_CASTLE, LOCAL_LAKE),
      ...(await createPhotoFiles(2, 'red')),
    });
    const [castle, lake] = await listPlaces();

    const editedLake = { ...LOCAL_LAKE, name: 'Lac Chauvet', lat: 45.46, lon: 2.83 };
    await importFiles({
      ...createPlaceFiles(LOCAL_CASTLE, editedLake),
      ...(await createPhotoFiles(2, 'blue')),
    });
    expect(await listPlaces()).toMatchObject([castle, { id: lake.id, name: 'Lac Chauvet' }]);
    expect((await getJson(`/places/${lake.id}/photos`)).items).toHaveLength(1);
  });
});
