import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { drawLandscape } from '../../../../dev/server/contributions/draw-landscape';
import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { up as applyMigration } from '../../infrastructure/database/migrations/0028-removals';

const backend = await startFileBackend();
const { database } = backend;
const moderator = await createContributor(backend, { role: 'moderator' });
const HIDDEN_BY_CHECK = {
  status: 'hidden',
  hiddenReason: 'check',
  checkReasons: ['previously_removed'],
};
const PENDING = { status: 'pending', verdict: 'review', reasons: ['previously_removed'] };
const TEXT = 'Le gardien est un voleur, appelez-le chez lui.';
const OTHER_TEXT = 'Belle vue depuis le donjon, parking gratuit.';

let author;
let place;
let file;
let lat = 44;

beforeEach(async () => {
  author = await createContributor(backend);
  place = await insertPlace(database);
  file = await drawLandscape(randomUUID());
  lat += 0.1;
});

async function sendDecision(action, targetType, { id: targetId }) {
  const decision = { action, targetType, targetId, reason: 'Not allowed.' };
  expect((await moderator.sendRequest('POST', '/moderation/decisions', decision)).statusCode).toBe(
    201,
  );
}

async function submitPlace(fields = {}, user = author) {
  const { id } = (await user.submitPlace({ lat, lon: 2, ...fields })).json();
  await backend.runPendingJobs();
  return (await user.listItems('/me/submissions')).find((item) => item.id === id);
}

const addPhoto = async (fields = {}) =>
  (await author.uploadPhoto({ placeId: place.id, file, ...fields })).json();
const writeReview = async (text, placeId = place.id) =>
  (await author.writeReview(placeId, { text })).json();
const editReview = async ({ id }, text) =>
  (await author.sendRequest('PATCH', `/reviews/${id}`, { text })).json();

describe('a removed place', () => {
  it('awaits a moderator when its author deletes it and sends it under another name', async () => {
    const submission = await submitPlace();
    await sendDecision('reject', 'place', submission);
    expect(await submitPlace()).toMatchObject(PENDING);

    await author.sendRequest('DELETE', `/me/submissions/${submission.id}`);

    expect(await submitPlace({ name: 'Lac Vert', category: 'lake' })).toMatchObject(PENDING);
    expect(await submitPlace({ lon: 2.1 })).toMatchObject(PENDING);
    expect(await submitPlace({ name: 'Lac Vert', lon: 2.2 })).toMatchObject({
      status: 'published',
    });
  });

  it('hides its photo on other places, and the same place from another user', async () => {
    const photoIds = [(await author.uploadPhoto({ file })).json().id];
    await sendDecision('reject', 'place', await submitPlace({ photoIds }));
    const other = await createContributor(backend);

    expect(await addPhoto()).toMatchObject(HIDDEN_BY_CHECK);
    expect(await submitPlace({}, other)).toMatchObject(PENDING);
    expect(await submitPlace({ category: 'castle' }, other)).toMatchObject({ status: 'published' });
  });
});

describe('a deleted photo', () => {
  it('awaits a moderator when it was removed, at any size, until one approves it', async () => {
    const photo = await addPhoto();
    await sendDecision('reject', 'photo', photo);
    await author.sendRequest('DELETE', `/photos/${photo.id}`);

    const copy = await addPhoto({ file: await sharp(file).resize(700).toBuffer() });
    expect(copy).toMatchObject(HIDDEN_BY_CHECK);
    expect(await addPhoto({ file: undefined })).toMatchObject({ status: 'visible' });

    await sendDecision('approve', 'photo', copy);
    await author.sendRequest('DELETE', `/photos/${copy.id}`);
    expect(await addPhoto()).toMatchObject({ status: 'visible' });
  });

  it('awaits a moderator when flags had hidden it', async () => {
    const { id } = await addPhoto();
    for (const user of await createContributors(backend, 3))
      await user.castVote('photo', id, 'flag');
    await author.sendRequest('DELETE', `/photos/${id}`);

    expect(await addPhoto()).toMatchObject(HIDDEN_BY_CHECK);
  });
});

it('hides the successor of a removed review, and that text on any place or in an edit', async () => {
  const review = await writeReview(TEXT);
  await sendDecision('reject', 'review', review);
  await author.sendRequest('DELETE', `/reviews/${review.id}`);

  const successor = await writeReview('Bof.');
  expect(successor).toMatchObject(HIDDEN_BY_CHECK);
  expect(await editReview(successor, OTHER_TEXT)).toMatchObject(HIDDEN_BY_CHECK);
  await sendDecision('approve', 'review', successor);
  expect(await editReview(successor, 'Très bien.')).toMatchObject({ status: 'visible' });
  expect(await editReview(successor, TEXT)).toMatchObject(HIDDEN_BY_CHECK);

  const elsewhere = await writeReview(TEXT, (await insertPlace(database)).id);
  expect(elsewhere).toMatchObject(HIDDEN_BY_CHECK);
  expect(await editReview(elsewhere, OTHER_TEXT)).toMatchObject({ status: 'visible' });
});

it('hides a removed reply that is edited or replaced, and notifies nobody of it', async () => {
  const reviewer = await createContributor(backend);
  const { id } = (await reviewer.writeReview(place.id)).json();
  const sendReply = async (text) =>
    (await author.sendRequest('POST', `/reviews/${id}/replies`, { text })).json();
  const reply = await sendReply(TEXT);
  await sendDecision('reject', 'reply', reply);

  expect(await sendReply('LE GARDIEN est un vrai voleur !! Appelez le chez lui')).toMatchObject(
    HIDDEN_BY_CHECK,
  );
  expect(await reviewer.listItems('/me/notifications')).toEqual([]);
  expect(await sendReply(OTHER_TEXT)).toMatchObject({ status: 'visible' });
  await author.sendRequest('DELETE', `/replies/${reply.id}`);
  expect(await sendReply('Un escroc.')).toMatchObject(HIDDEN_BY_CHECK);
});

it('publishes a rejected danger again without its note and photo', async () => {
  async function reportDanger() {
    const photoId = (await author.uploadPhoto({ file })).json().id;
    const input = {
      placeId: place.id,
      lat: place.lat,
      lon: place.lon,
      type: 'other',
      note: TEXT,
      photoId,
    };
    return (await author.sendRequest('POST', '/dangers', input)).json();
  }
  await sendDecision('reject', 'danger', await reportDanger());

  expect(await reportDanger()).toMatchObject({ checkReasons: ['previously_removed'] });
  expect(await moderator.listItems(`/places/${place.id}/dangers`)).toMatchObject([
    { note: '', photo: null },
  ]);
});

it("deletes the fingerprints with their author's account", async () => {
  await sendDecision('reject', 'photo', await addPhoto());
  await sendDecision('reject', 'place', await submitPlace());
  const query = sql`SELECT kind FROM removal_fingerprints WHERE user_id = ${author.id}`;
  expect((await query.execute(database)).rows).toHaveLength(4);

  await author.sendRequest('DELETE', '/me');

  expect((await query.execute(database)).rows).toEqual([]);
});

it('covers the removals made before the migration, which also annuls a win with no vote', async () => {
  const [photo, review] = [await addPhoto(), await writeReview(TEXT)];
  await sendDecision('reject', 'photo', photo);
  await sendDecision('reject', 'review', review);
  await sendDecision('reject', 'place', await submitPlace());
  const readChallenge = async () => (await backend.server.inject('/challenges/current')).json();
  const entry = (await author.uploadPhoto({ challengeId: (await readChallenge()).id })).json();
  await database
    .updateTable('challenges')
    .set({ winnerPhotoId: entry.id, winningVoteCount: 0 })
    .execute();
  await sql`
    DROP TABLE removal_fingerprints; DROP FUNCTION compute_text_hash;
    ALTER TABLE dangers DROP COLUMN resolved_at
  `.execute(database);

  await applyMigration(database);

  expect(await readChallenge()).toMatchObject({ winner: null, winningVoteCount: null });
  await author.sendRequest('DELETE', `/photos/${photo.id}`);
  await author.sendRequest('DELETE', `/reviews/${review.id}`);
  expect(await addPhoto()).toMatchObject(HIDDEN_BY_CHECK);
  expect(await writeReview(TEXT)).toMatchObject(HIDDEN_BY_CHECK);
  expect(await submitPlace()).toMatchObject(PENDING);
});
