import { rename } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import {
  createDataDirectory,
  createDataFile,
  writeFiles,
} from '../../../../test/factories/data-directory-factory';
import {
  createPhotoFiles,
  createPlaceFiles,
  GAZETTEER,
  LAKE,
  startImportFixture,
} from '../../../../test/import-fixture';
import { computePerceptualHash } from '../../infrastructure/images/image-analysis';
import { DiskObjectStorage } from '../../infrastructure/object-storage/disk-object-storage';
import {
  isPictureInUse,
  isPictureOfOtherUser,
} from '../../modules/photos/picture-search.repository';

const { database, server, importDirectory, importFiles, listPlaces, getJson, listStoredPhotos } =
  await startImportFixture();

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

  it('indexes a picture for the reuse check, also one that was stored without a hash', async () => {
    const files = { ...createPlaceFiles(LAKE), ...(await createPhotoFiles(LAKE.id)) };
    const directory = await createDataDirectory(files);
    const perceptualHash = await computePerceptualHash(files['photos/a.jpg']);

    await importDirectory(directory);
    expect(await isPictureOfOtherUser(database, perceptualHash, crypto.randomUUID())).toBe(true);

    for (const table of ['photos', 'importedPhotos']) {
      await database.updateTable(table).set({ perceptualHash: null }).execute();
    }
    expect(await isPictureInUse(database, perceptualHash)).toBe(false);
    await importDirectory(directory, { force: true });
    expect(await isPictureInUse(database, perceptualHash)).toBe(true);
  });

  it('names the image that cannot be stored, and changes nothing', async () => {
    const objectStorage = new DiskObjectStorage(await createDataFile('not-a-directory', ''));
    const files = { ...createPlaceFiles(LAKE), ...(await createPhotoFiles(LAKE.id)) };

    await expect(importFiles(files, { objectStorage })).rejects.toThrow(
      /^photos\/a.jpg cannot be stored: ENOTDIR/,
    );
    expect(await listPlaces()).toEqual([]);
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

  async function importPhotoPair() {
    const { 'photos/a.jpg': image } = await createPhotoFiles(LAKE.id, 'red');
    const files = {
      ...(await createPhotoFiles(LAKE.id, 'blue', ['a.jpg', 'b.jpg'])),
      'photos/b.jpg': image,
    };
    const directory = await createDataDirectory({ ...createPlaceFiles(LAKE), ...files });
    await importDirectory(directory);
    const [{ id, coverPhotoId }] = await listPlaces();
    const listPhotoIds = async () =>
      (await getJson(`/places/${id}/photos`)).items.map((photo) => photo.id);
    return {
      directory,
      credits: JSON.parse(files['photos/credits.json']),
      coverPhotoId,
      listPhotoIds,
    };
  }

  it.each([
    ['in the same directory', false],
    ['after the directory has moved', true],
  ])('unpublishes a photo that the credits no longer list, %s', async (_title, isMoved) => {
    const { directory, credits, coverPhotoId, listPhotoIds } = await importPhotoPair();
    await writeFiles(directory, { 'photos/credits.json': JSON.stringify(credits.slice(1)) });
    const newDirectory = isMoved ? await createDataDirectory({}) : directory;
    await rename(directory, newDirectory);
    await importDirectory(newDirectory);

    const [place] = await listPlaces();
    expect(await listPhotoIds()).toEqual([place.coverPhotoId]);
    expect(place.coverPhotoId).not.toBe(coverPhotoId);
    expect((await listStoredPhotos()).join()).not.toContain(coverPhotoId);
  });

  it('keeps the photo of an invalid entry, and those of other directories', async () => {
    const { directory, credits, listPhotoIds } = await importPhotoPair();
    await importFiles({ 'photos/credits.json': '[]' });
    const invalidCredits = credits.with(0, { ...credits[0], author: '' });
    await writeFiles(directory, { 'photos/credits.json': JSON.stringify(invalidCredits) });
    await importDirectory(directory);

    expect(await listPhotoIds()).toHaveLength(2);
  });
});
