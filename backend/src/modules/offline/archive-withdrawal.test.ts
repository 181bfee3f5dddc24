import { beforeEach, expect, it, vi } from 'vitest';

import { createArchiveRequests, INSIDE, renderTilePaths } from '../../../../test/archive-requests';
import { startFileBackend } from '../../../../test/backend-fixture';
import { insertActivity } from '../../../../test/factories/activity-factory';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createSignedInUser } from '../../../../test/factories/user-factory';
import { purgeArchivesJob } from './offline.jobs';

const render = vi.hoisted(() => vi.fn());
vi.mock('../tiles/render-process', () => ({
  RenderProcess: class {
    render = render;
    terminate = vi.fn();
  },
}));

const backend = await startFileBackend();
const { server, database } = backend;
const {
  buildArchive,
  downloadEntries,
  getStatusCode,
  listArchiveFiles,
  readStoredText,
  removeDirectory,
  resetArchives,
} = createArchiveRequests(backend);

const AUTHOR_NAME = 'Zéphyrine';
const NOTE = 'Loose blocks.';
let author;
let place;

const updateRows = (table, values) => () => database.updateTable(table).set(values).execute();

async function reportDanger() {
  const payload = { placeId: place.id, type: 'rockfall', note: NOTE, ...INSIDE };
  const { headers } = author;
  const { statusCode } = await server.inject({ method: 'POST', url: '/dangers', headers, payload });
  expect(statusCode).toBeLessThan(300);
}

async function replaceCover() {
  const { id } = await insertPhoto(backend, { placeId: place.id, userId: author.id });
  await updateRows('places', { coverPhotoId: id })();
}

beforeEach(async () => {
  render.mockReset().mockImplementation(renderTilePaths);
  await resetArchives();
  author = await createSignedInUser(backend, { displayName: AUTHOR_NAME });
  ({ place } = await insertActivity(backend, author.id, { place: INSIDE }));
  await reportDanger();
});

it.each([
  ['a danger appears', reportDanger],
  ['a danger expires', updateRows('dangers', { expiresAt: new Date(0) })],
  ['a danger is confirmed', updateRows('dangers', { expiresAt: null })],
  ['a danger is resolved', updateRows('dangers', { status: 'resolved' })],
  ['another photo becomes the cover', replaceCover],
  ['a rating changes', updateRows('places', { ratingAvg: 2, ratingCount: 9 })],
  ['a place is added', () => insertPlace(database, INSIDE)],
])('resumes a download after %s, and gives new requests the change', async (_name, applyChange) => {
  const { id, url, etag } = await buildArchive();

  await applyChange();
  await purgeArchivesJob.run(backend);

  const headers = { range: 'bytes=100-', 'if-range': etag };
  expect((await server.inject({ url, headers })).statusCode).toBe(206);
  expect((await buildArchive()).id).not.toBe(id);
});

it("contains a danger of its box that is on no place's page", async () => {
  await updateRows('dangers', { isOnRoute: true })();

  const entries = await downloadEntries(await buildArchive());

  expect(JSON.parse(entries['dangers.json']).dangers).toMatchObject([{ note: NOTE, placeIds: [] }]);
});

const WITHDRAWALS = [
  ['a place is removed', updateRows('places', { status: 'rejected' })],
  ['a text is edited', updateRows('places', { descriptionFr: 'Edited' })],
  ['a photo is hidden', updateRows('photos', { status: 'hidden', hiddenReason: 'flags' })],
  ['an author is renamed', updateRows('users', { displayName: 'Z.' })],
  ['a danger is rejected', updateRows('dangers', { status: 'rejected' })],
  ["a danger's note is edited", updateRows('dangers', { note: '' })],
];

it.each(WITHDRAWALS)(
  'stops serving an archive once %s, and reuses its tiles',
  async (_name, applyChange) => {
    const archive = await buildArchive();

    await applyChange();

    expect(await getStatusCode(archive.url)).toBe(404);
    await removeDirectory('tile-cache');
    render.mockClear();
    const newArchive = await buildArchive();
    expect(newArchive.tiles).toEqual(archive.tiles);
    expect(render).not.toHaveBeenCalled();
    expect([await getStatusCode(archive.url), await getStatusCode(newArchive.url)]).toEqual([
      404, 200,
    ]);
    expect(await listArchiveFiles()).toHaveLength(2);
  },
);

it.each(WITHDRAWALS)(
  'deletes the stored content without any request once %s',
  async (_name, applyChange) => {
    await buildArchive();
    expect(await readStoredText()).toContain(place.id);

    await applyChange();
    await purgeArchivesJob.run(backend);

    expect(await readStoredText()).not.toContain(place.id);
  },
);

it("deletes a user's name and notes from the stored archives with their account", async () => {
  await buildArchive();
  expect(await readStoredText()).toMatch(new RegExp(`${AUTHOR_NAME}.*${NOTE}`, 's'));

  await server.inject({ method: 'DELETE', url: '/me', headers: author.headers });
  await backend.runPendingJobs();

  expect(await readStoredText()).not.toMatch(new RegExp(`${AUTHOR_NAME}|${author.id}|${NOTE}`));
});

it('deletes the files of an archive that a restored database does not list', async () => {
  await buildArchive();
  expect(await readStoredText()).toContain(AUTHOR_NAME);
  await database.deleteFrom('offlineArchiveParts').execute();
  await database.deleteFrom('offlineArchives').execute();

  await purgeArchivesJob.run(backend);

  expect(await listArchiveFiles()).toEqual([]);
});
