import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertActivity } from '../../../../test/factories/activity-factory';
import { createDataDirectory } from '../../../../test/factories/data-directory-factory';
import { insertPhoto } from '../../../../test/factories/photo-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createSignedInUser } from '../../../../test/factories/user-factory';
import { CASTLE, createPlaceFiles, LAKE, HOMONYM } from '../../../../test/import-fixture';
import { importDataDirectory } from '../../importers/import-data-directory';

const backend = await startFileBackend();
const { server, database } = backend;
const moderator = await createSignedInUser(backend, { role: 'moderator', displayName: 'Maud' });
const visitor = {};
const reason = 'This is private land.';

let author;
beforeEach(async () => {
  for (const table of ['places', 'sourceRecords', 'importedFiles']) {
    await database.deleteFrom(table).execute();
  }
  author = await createSignedInUser(backend);
});

const sendRequest = ({ headers }, method, url, payload?) =>
  server.inject({ method, url, payload, headers });
const getJson = async (user, url) => (await sendRequest(user, 'GET', url)).json();
const listItems = async (user, url) => (await getJson(user, url)).items;
const sendDecision = (action, targetType, { id }, fields = { reason }) =>
  sendRequest(moderator, 'POST', '/moderation/decisions', {
    action,
    targetType,
    targetId: id,
    ...fields,
  });
const editItem = (collection, { id }, fields) =>
  sendRequest(moderator, 'PATCH', `/moderation/${collection}/${id}`, fields);
const resubmitPhoto = ({ name, category, lat, lon }, { id }) =>
  sendRequest(author, 'POST', '/places', { name, category, lat, lon, photoIds: [id] });

describe('a flagged submission', () => {
  const insertFlaggedPlace = async () =>
    (await insertActivity(backend, author.id, { place: { status: 'pending' } })).place;

  it('is queued with its reasons, then edited and published', async () => {
    const place = await insertFlaggedPlace();
    expect(await getJson(moderator, '/moderation/counts')).toMatchObject({ submissionCount: 1 });
    expect(await listItems(moderator, '/moderation/submissions')).toMatchObject([
      { id: place.id, reasons: ['profanity'] },
    ]);

    const edit = (await editItem('places', place, { name: 'Lac Turquoise' })).json();
    expect(edit.previousValues).toEqual({ name: place.name });
    expect(await listItems(visitor, '/places?q=turquoise')).toEqual([]);
    await sendDecision('approve', 'place', place, {});

    expect(await listItems(visitor, '/places?q=turquoise')).toMatchObject([{ id: place.id }]);
    expect(await listItems(moderator, '/moderation/submissions')).toEqual([]);
  });

  it('is rejected with a reason that only its author and moderators read', async () => {
    const place = await insertFlaggedPlace();
    const errorResponse = await sendDecision('reject', 'place', place, { reason: ' ' });
    expect(errorResponse.json().error.fields).toEqual({ reason: 'required' });

    await sendDecision('reject', 'place', place);

    const decisions = await listItems(author, '/me/moderation-decisions');
    expect(decisions).toMatchObject([{ action: 'reject', reason, placeName: place.name }]);
    expect(JSON.stringify(decisions)).not.toContain(moderator.id);
    const query = `decisions?targetId=${place.id}`;
    expect(await listItems(await createSignedInUser(backend), `/me/moderation-${query}`)).toEqual(
      [],
    );
    expect(await listItems(moderator, `/moderation/${query}`)).toMatchObject([
      { moderator: { displayName: 'Maud' }, author: { id: author.id } },
    ]);
  });

  it('takes one of two parallel decisions, and only restore reverts a rejection', async () => {
    const place = await insertFlaggedPlace();

    const responses = await Promise.all([1, 2].map(() => sendDecision('reject', 'place', place)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
    expect((await sendDecision('approve', 'place', place)).json().error.code).toBe(
      'already_decided',
    );
    await sendDecision('restore', 'place', place);
    expect(await getJson(visitor, `/places/${place.id}`)).toMatchObject({ status: 'published' });
  });

  it('cannot be restored once its photos were resubmitted', async () => {
    const { place, photo } = await insertActivity(backend, author.id, {
      place: { status: 'rejected' },
    });
    expect((await resubmitPhoto(place, photo)).statusCode).toBe(201);

    const response = await sendDecision('restore', 'place', place);

    expect(response.json().error.code).toBe('submission_without_photos');
    expect((await sendRequest(visitor, 'GET', `/places/${place.id}`)).statusCode).toBe(404);
  });
});

describe('a place removed after its publication', () => {
  it('keeps its photos for a restoration', async () => {
    const { place, photo } = await insertActivity(backend, author.id);
    await sendDecision('reject', 'place', place);

    expect((await resubmitPhoto(place, photo)).statusCode).toBe(422);
    await sendDecision('restore', 'place', place);

    expect(await listItems(visitor, `/places/${place.id}/photos`)).toHaveLength(1);
  });

  it.each(['place', 'account'])(
    "keeps other users' content when the author deletes the %s",
    async (target) => {
      const { place } = await insertActivity(backend, author.id);
      const explorer = await createSignedInUser(backend);
      const photo = await insertPhoto(backend, { placeId: place.id, userId: explorer.id });
      await sendRequest(explorer, 'POST', `/places/${place.id}/reviews`, { rating: 5 });
      await sendDecision('reject', 'place', place);

      await sendRequest(
        author,
        'DELETE',
        target === 'place' ? `/me/submissions/${place.id}` : '/me',
      );

      expect(await database.selectFrom('submissions').select('userId').execute()).toEqual([
        { userId: null },
      ]);
      await sendDecision('restore', 'place', place);
      expect(await listItems(visitor, `/places/${place.id}/photos`)).toMatchObject([
        { id: photo.id },
      ]);
      expect(await listItems(explorer, '/me/reviews')).toMatchObject([{ rating: 5 }]);
    },
  );
});

describe.each(['photo', 'review'])('a hidden %s', (targetType) => {
  const queueUrl = `/moderation/${targetType}s`;

  it.each([
    ['approve', 1],
    ['reject', 0],
  ])('leaves the queue on %s', async (action, expectedPublicCount) => {
    const activity = await insertActivity(backend, author.id, { hiddenReason: 'flags' });
    const { place, [targetType]: target } = activity;
    expect(await listItems(moderator, queueUrl)).toMatchObject([{ id: target.id }]);
    expect((await getJson(moderator, '/moderation/counts'))[`${targetType}Count`]).toBe(1);

    await sendDecision(action, targetType, target);

    expect(await listItems(moderator, queueUrl)).toEqual([]);
    const publicItems = await listItems(visitor, `/places/${place.id}/${targetType}s`);
    expect(publicItems).toHaveLength(expectedPublicCount);
    expect(await listItems(author, '/me/moderation-decisions')).toMatchObject([{ action, reason }]);
    expect((await sendDecision('approve', targetType, target)).statusCode).toBe(409);
  });
});

it("edits a review's text but not its rating, and moves a photo with its cover", async () => {
  const { place, photo, review } = await insertActivity(backend, author.id);
  const otherPlace = await insertPlace(database);

  await editItem('reviews', review, { text: 'A spot.', rating: 1 });
  await editItem('photos', photo, { placeId: otherPlace.id });

  expect(await listItems(visitor, `/places/${place.id}/reviews`)).toMatchObject([
    { text: 'A spot.', rating: review.rating },
  ]);
  expect((await getJson(visitor, `/places/${place.id}`)).thumbnailUrl).toBeNull();
  expect((await getJson(visitor, `/places/${otherPlace.id}`)).thumbnailUrl).toContain(photo.id);
});

it('stores a repeated listing report once, pages the queue and notifies the reporter', async () => {
  const url = `/places/${(await insertPlace(database)).id}/reports`;
  const report = { id: randomUUID(), problem: 'closed' };
  await Promise.all([1, 2].map(() => sendRequest(author, 'POST', url, report)));
  await sendRequest(author, 'POST', url, { problem: 'other', note: 'Dry in summer.' });

  expect((await sendRequest(moderator, 'POST', url, report)).statusCode).toBe(409);
  expect((await sendRequest(author, 'POST', url, { problem: 'other' })).statusCode).toBe(422);
  const { items, nextCursor } = await getJson(moderator, '/moderation/reports?limit=1');
  expect(items).toMatchObject([report]);
  expect(await listItems(moderator, `/moderation/reports?cursor=${nextCursor}`)).toMatchObject([
    { note: 'Dry in summer.' },
  ]);

  await sendDecision('reject', 'report', report);
  expect(await getJson(moderator, '/moderation/counts')).toMatchObject({ reportCount: 1 });
  expect(await listItems(author, '/me/moderation-decisions')).toMatchObject([{ reason }]);
});

it('suspends and restores an explorer, and never suspends a moderator', async () => {
  const url = `/places/${(await insertPlace(database)).id}/reports`;
  const sendReport = () => sendRequest(author, 'POST', url, { problem: 'closed' });

  await sendDecision('suspend', 'user', author);
  expect((await sendReport()).json().error.code).toBe('account_suspended');
  expect(await getJson(author, '/me')).toMatchObject({ suspensionReason: reason });
  expect(await listItems(moderator, '/moderation/suspended-users')).toEqual([
    { id: author.id, displayName: author.displayName, suspensionReason: reason },
  ]);

  await sendDecision('restore', 'user', author);
  expect((await sendReport()).statusCode).toBe(201);
  expect((await sendDecision('suspend', 'user', moderator)).statusCode).toBe(403);
  expect((await sendDecision('approve', 'user', author)).statusCode).toBe(422);
});

describe('a catalogue place', () => {
  async function importPlaces(...places) {
    const directory = await createDataDirectory(createPlaceFiles(...places));
    await importDataDirectory({ ...backend, directories: [directory] });
    return listItems(visitor, '/places');
  }

  it('keeps its edited fields in a later import, which updates the others', async () => {
    const [place] = await importPlaces(LAKE);
    await editItem('places', place, { name: 'Lac Turquoise' });
    await editItem('places', place, { lat: 45.5, lon: LAKE.lon });
    expect((await editItem('places', place, { lat: 52, lon: 13 })).statusCode).toBe(422);

    await importPlaces({ ...LAKE, lon: 2.889, descriptionEn: 'A crater lake in a forest.' });

    expect(await getJson(visitor, `/places/${place.id}`)).toMatchObject({
      name: 'Lac Turquoise',
      lat: 45.5,
      lon: LAKE.lon,
      descriptionEn: 'A crater lake in a forest.',
    });
    expect(await listItems(visitor, '/places?q=turquoise')).toHaveLength(1);
  });

  it('stays rejected in later imports, without hiding the place that it duplicates', async () => {
    const [duplicate] = await importPlaces(HOMONYM);
    await sendDecision('reject', 'place', duplicate);

    const places = await importPlaces(CASTLE, { ...HOMONYM, elevationM: 60 });
    expect(places).toMatchObject([{ lat: CASTLE.lat }]);
    expect(await importPlaces({ ...CASTLE, id: HOMONYM.id })).toMatchObject([{ id: places[0].id }]);
  });
});
