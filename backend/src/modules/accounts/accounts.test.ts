import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { dumpDatabase } from '../../../../test/dump-database';
import { insertActivity } from '../../../../test/factories/activity-factory';
import { createSignedInUser } from '../../../../test/factories/user-factory';
import { readZipEntries } from '../../../../test/read-zip-entries';
import { moderatorCommand } from '../../cli/moderator-command';
import { getPhotoKey } from '../../infrastructure/images/photo-files';
import { USER_DATA_SECTIONS, UNEXPORTED_USER_COLUMNS } from './user-data.repository';

const backend = await startFileBackend();
const { server, database, objectStorage } = backend;

const sendRequest = ({ headers }, method, url, payload?) =>
  server.inject({ method, url, payload, headers });
const getJson = async (url) => (await server.inject(url)).json();
const readPhoto = ({ id }) => objectStorage.getObject(getPhotoKey(id, 'full'));

/** Creates a user with a row in every table that references `users`. */
async function createActiveUser() {
  const user = await createSignedInUser(backend, { role: 'moderator' });
  const otherUser = await createSignedInUser(backend, { role: 'moderator' });
  const published = await insertActivity(backend, user.id);
  const pending = await insertActivity(backend, user.id, { place: { status: 'pending' } });
  const visited = await insertActivity(backend, otherUser.id);
  await sendRequest(user, 'PATCH', '/me/notification-settings', { danger: true });
  const reportId = randomUUID();
  for (const [url, payload] of Object.entries({
    [`/places/${visited.place.id}/reviews`]: { rating: 1, text: 'Too crowded.' },
    [`/places/${visited.place.id}/reports`]: { id: reportId, problem: 'closed' },
    '/dangers': { ...visited.place, id: undefined, placeId: visited.place.id, type: 'rockfall' },
    '/votes': { targetType: 'review', targetId: visited.review.id, kind: 'helpful' },
    '/moderation/decisions': { targetType: 'report', targetId: reportId, action: 'approve' },
    [`/reviews/${visited.review.id}/replies`]: { text: 'Thank you.' },
    [`/explorers/${otherUser.id}/reports`]: { problem: 'spam' },
    '/me/blocks': { userId: otherUser.id },
    '/me/alert-position': { lon: 6.15, lat: 45.9 },
    '/auth/request': { email: user.email },
  })) {
    expect((await sendRequest(user, 'POST', url, payload)).statusCode, url).toBeLessThan(300);
  }
  await sendRequest(otherUser, 'POST', `/explorers/${user.id}/reports`, { problem: 'spam' });
  await sendRequest(otherUser, 'POST', '/me/blocks', { userId: user.id });
  await sendRequest(otherUser, 'POST', '/moderation/decisions', {
    targetType: 'reply',
    targetId: published.reply.id,
    action: 'reject',
    reason: 'Off topic.',
  });
  return { user, otherUser, published, pending, visited };
}

it("gives the profile the length of each of the user's lists", async () => {
  const { user } = await createActiveUser();
  const profile = (await sendRequest(user, 'GET', '/me')).json();

  for (const name of ['submission', 'review', 'photo']) {
    const { items } = (await sendRequest(user, 'GET', `/me/${name}s`)).json();
    expect(profile[`${name}Count`], name).toBe(items.length);
  }
});

describe('PATCH /me', () => {
  it('completes a new profile and changes only the given fields', async () => {
    const user = await createSignedInUser(backend, { displayName: null, termsAcceptedAt: null });

    await sendRequest(user, 'PATCH', '/me', { displayName: ' Zoé \n  L. ', acceptsTerms: true });
    await sendRequest(user, 'PATCH', '/me', { locale: 'fr' });
    const response = await sendRequest(user, 'PATCH', '/me', { role: 'moderator' });

    expect(response.json()).toMatchObject({
      displayName: 'Zoé L.',
      locale: 'fr',
      role: 'explorer',
      isProfileComplete: true,
    });
  });

  it.each([
    ['displayName', ' \u200b\0 ', 'too_small'],
    ['displayName', 'a'.repeat(41), 'too_big'],
    ['displayName', '...', 'invalid_format'],
    ['displayName', 'zoe@example.org', 'contains_email'],
    ['displayName', 'Promo example.com', 'spam_link'],
    ['displayName', 'Gros connard', 'profanity'],
    ['acceptsTerms', false, 'invalid_value'],
  ])('rejects %s %j', async (field, value, expectedCode) => {
    const response = await sendRequest(await createSignedInUser(backend), 'PATCH', '/me', {
      [field]: value,
    });

    expect(response.json().error.fields).toEqual({ [field]: expectedCode });
  });
});

describe('GET /me/export', () => {
  it('has a section for every foreign key to users', async () => {
    const { rows } = await sql`
      SELECT conrelid::regclass || '.' || attname AS name
      FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
      WHERE confrelid = 'users'::regclass
    `.execute(database);

    const coveredColumns = Object.values(USER_DATA_SECTIONS).map(({ userColumn }) => userColumn);
    expect([...coveredColumns, ...UNEXPORTED_USER_COLUMNS].sort()).toEqual(
      rows.map(({ name }) => name).sort(),
    );
  });

  it("contains the user's rows and photos, and nothing of other users", async () => {
    const { user, otherUser, published, pending } = await createActiveUser();

    const response = await sendRequest(user, 'GET', '/me/export');
    const { 'data.json': json, ...files } = await readZipEntries(response.rawPayload);
    const { profile, ...sections } = JSON.parse(json);

    const expectedCounts = { submissionCount: 2, reviewCount: 3, photoCount: 1 };
    expect(profile).toMatchObject({ email: user.email, ...expectedCounts });
    for (const name of Object.keys(USER_DATA_SECTIONS))
      expect(sections[name], name).not.toEqual([]);
    expect(sections.reviews).toContainEqual(expect.objectContaining({ text: 'Too crowded.' }));
    expect(String(json)).not.toContain(otherUser.id);
    expect(files).toEqual({
      [`photos/${published.photo.id}.jpg`]: await readPhoto(published.photo),
      [`photos/${pending.photo.id}.jpg`]: await readPhoto(pending.photo),
    });
  });
});

describe('DELETE /me', () => {
  it('leaves no data of the user, keeps published places and recomputes totals', async () => {
    const { user, published, pending, visited } = await createActiveUser();
    const code = backend.mailer.findSignInCode(user.email);

    expect((await sendRequest(user, 'DELETE', '/me')).json()).toMatchObject({ id: user.id });
    await backend.runPendingJobs();

    const dump = await dumpDatabase(database);
    for (const trace of [user.id, user.email, pending.place.id, published.photo.id]) {
      expect(dump.includes(trace), trace).toBe(false);
    }
    expect([await readPhoto(published.photo), await readPhoto(pending.photo)]).toEqual([
      null,
      null,
    ]);
    expect((await sendRequest(user, 'GET', '/me')).statusCode).toBe(401);
    expect(
      (await sendRequest({}, 'POST', '/auth/verify', { email: user.email, code })).statusCode,
    ).toBe(422);
    expect(await getJson(`/places/${published.place.id}`)).toMatchObject({
      ratingAvg: null,
      thumbnailUrl: null,
    });
    const visitedUrl = `/places/${visited.place.id}`;
    expect(await getJson(visitedUrl)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
    expect((await getJson(`${visitedUrl}/reviews`)).items).toMatchObject([{ helpful: 0 }]);
  });

  it('accepts a JSON content type without a body', async () => {
    const user = await createSignedInUser(backend);
    const headers = { ...user.headers, 'content-type': 'application/json' };

    expect((await sendRequest({ headers }, 'PATCH', '/me')).statusCode).toBe(422);
    expect((await sendRequest({ headers }, 'DELETE', '/me')).statusCode).toBe(200);
  });

  it('loses nothing when it fails midway, and retries until the files are deleted', async () => {
    const { user, published } = await createActiveUser();
    await sql`CREATE TABLE blockers (user_id uuid REFERENCES users)`.execute(database);
    await sql`INSERT INTO blockers VALUES (${user.id})`.execute(database);
    const expectedDump = await dumpDatabase(database);

    expect((await sendRequest(user, 'DELETE', '/me')).statusCode).toBe(409);
    expect(await dumpDatabase(database)).toBe(expectedDump);

    await sql`DROP TABLE blockers`.execute(database);
    const deleteObject = vi
      .spyOn(objectStorage, 'deleteObject')
      .mockRejectedValue(new Error('EIO'));
    expect((await sendRequest(user, 'DELETE', '/me')).json()).toMatchObject({ id: user.id });
    await backend.runPendingJobs();
    expect(await readPhoto(published.photo)).not.toBeNull();

    deleteObject.mockRestore();
    await backend.runPendingJobs();
    expect(await readPhoto(published.photo)).toBeNull();
  });
});

it('appoints and revokes a moderator from the command line, with immediate effect', async () => {
  vi.stubEnv('DATABASE_URL', backend.databaseUrl);
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.spyOn(console, 'log').mockReturnValue();
  const user = await createSignedInUser(backend);
  const runCommand = (...values) => moderatorCommand.parseAsync(values, { from: 'user' });

  await runCommand(user.email.toUpperCase());
  expect((await sendRequest(user, 'GET', '/moderation/counts')).statusCode).toBe(200);
  await runCommand(user.email, '--revoke');
  expect((await sendRequest(user, 'GET', '/moderation/counts')).statusCode).toBe(403);
  await expect(runCommand('unknown@example.org')).rejects.toThrow('has no account');
});
