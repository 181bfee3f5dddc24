import { range } from 'd3-array';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startTestBackend } from '../../../test/backend-fixture';
import { waitForBlockedSessions } from '../../../test/blocked-sessions';
import { createContributor } from '../../../test/contribution-client';
import { createDataDirectory } from '../../../test/factories/data-directory-factory';
import { CASTLE, createPlaceFiles, LAKE } from '../../../test/import-fixture';
import { importDataDirectory } from './import-data-directory';

async function startImportBackend() {
  const backend = await startTestBackend();
  const importDirectory = (directory, options?) =>
    importDataDirectory({ ...backend, directories: [directory], ...options });
  return {
    backend,
    importDirectory,
    importPlaces: async (places) =>
      importDirectory(await createDataDirectory(createPlaceFiles(...places))),
    getJson: async (url) => (await backend.server.inject(url)).json(),
  };
}

it("accepts users' writes to the places that a running import has written", async () => {
  const { backend, importPlaces, getJson } = await startImportBackend();
  const lakes = range(450).map((index) => ({
    ...LAKE,
    id: `test:${index}`,
    lat: 45 + Math.floor(index / 20) / 10,
    lon: 1 + (index % 20) / 10,
  }));
  await importPlaces(lakes);
  const [place] = (await getJson('/places')).items;
  const explorer = await createContributor(backend);
  const moderator = await createContributor(backend, { role: 'moderator' });
  const descriptionEn = 'A crater lake in a forest.';

  let runningImport;
  await backend.database.transaction().execute(async (transaction) => {
    // This lock pauses the import once it has written every place.
    await sql`LOCK place_redirects IN SHARE MODE`.execute(transaction);
    runningImport = importPlaces(lakes.map((lake) => ({ ...lake, descriptionEn })));
    await waitForBlockedSessions(backend.database);

    const responses = [
      await explorer.writeReview(place.id),
      await explorer.uploadPhoto({ placeId: place.id }),
      await explorer.submitPlace(),
      await moderator.sendRequest('PATCH', `/moderation/places/${place.id}`, { name: 'Lac Bleu' }),
    ];
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([201, 201, 201, 200]);
  });

  expect(await runningImport).toMatchObject({ updatedPlaceCount: 450 });
  expect(await getJson(`/places/${place.id}`)).toMatchObject({
    name: 'Lac Bleu',
    ratingCount: 1,
    descriptionEn,
  });
});

it('keeps an edit that is made after the import has planned its changes', async () => {
  const { backend, importPlaces, getJson } = await startImportBackend();
  await importPlaces([LAKE]);
  const [place] = (await getJson('/places')).items;
  const moderator = await createContributor(backend, { role: 'moderator' });

  let runningImport;
  await backend.database.transaction().execute(async (transaction) => {
    // The import inserts this word after its plan and before its first place.
    await sql`INSERT INTO search_words VALUES ('chantilly', '{}')`.execute(transaction);
    runningImport = importPlaces([CASTLE, { ...LAKE, descriptionEn: 'A crater lake.' }]);
    await waitForBlockedSessions(backend.database);
    await moderator.sendRequest('PATCH', `/moderation/places/${place.id}`, { name: 'Lac Bleu' });
  });

  expect(await runningImport).toMatchObject({ updatedPlaceCount: 1 });
  expect(await getJson(`/places/${place.id}`)).toMatchObject({ name: 'Lac Bleu' });
  expect((await getJson('/places?q=bleu')).items).toHaveLength(1);
});

it("keeps a moderator's access value through the next import", async () => {
  const { backend, importPlaces, getJson } = await startImportBackend();
  await importPlaces([CASTLE]);
  const [place] = (await getJson('/places')).items;
  const moderator = await createContributor(backend, { role: 'moderator' });

  await moderator.sendRequest('PATCH', `/moderation/places/${place.id}`, { access: 'closed' });
  await importPlaces([{ ...CASTLE, fee: 'paid' }]);

  expect(await getJson(`/places/${place.id}`)).toMatchObject({
    access: 'closed',
    practicalInfo: { fee: 'paid' },
  });
  expect((await getJson('/places')).items).toEqual([]);
});

it('publishes at the next run the files of an interrupted import', async () => {
  const { importDirectory, getJson } = await startImportBackend();
  const directory = await createDataDirectory(createPlaceFiles(CASTLE, LAKE));
  const onProgress = (message) => {
    if (message.startsWith('Writing')) throw new Error('Interrupted');
  };
  await expect(importDirectory(directory, { onProgress })).rejects.toThrow('Interrupted');

  expect(await importDirectory(directory)).toMatchObject({ readFileCount: 0, addedPlaceCount: 2 });
  expect((await getJson('/places?q=chantily')).items).toHaveLength(1);
});
