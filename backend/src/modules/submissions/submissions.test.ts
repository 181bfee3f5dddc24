import { randomUUID } from 'node:crypto';

import { METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { afterEach, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import {
  createContributor,
  createContributors,
  listPhotoFiles,
} from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { checkSubmissionJob } from './submission-check.jobs';

const backend = await startFileBackend();
const { database, server, submissionChecker } = backend;
const [author, otherUser] = await createContributors(backend, 2);

afterEach(async () => {
  submissionChecker.setVerdict('approve');
  await backend.runPendingJobs();
});

it('acceptance check 3: an approved place is published to a second account, complete', async () => {
  const position = { lat: 45.25, lon: 5.77 };
  const commune = {
    name: 'Le Sappey',
    featureCode: 'ADM4',
    departmentCode: '38',
    communeCode: '38471',
  };
  await database
    .insertInto('gazetteerEntries')
    .values({
      id: 1,
      ...position,
      ...commune,
      population: 1100,
      elevationM: 1010,
      isBundled: false,
    })
    .execute();
  const photos = [
    (await author.uploadPhoto()).json(),
    (await author.uploadPhoto()).json(),
  ].reverse();
  const photoIds = photos.map(({ id }) => id);
  const fields = { ...position, category: 'waterfall', description: 'A hidden fall.', photoIds };

  const submission = (await author.submitPlace({ ...fields, name: ' Saut  du\nLoup ' })).json();
  expect(submission).toMatchObject({ name: 'Saut du Loup', status: 'pending', verdict: null });
  await backend.runPendingJobs();

  const { id } = submission;
  const getJson = async (suffix) =>
    (await otherUser.sendRequest('GET', `/places/${id}${suffix}`)).json();
  expect(await getJson('')).toMatchObject({
    status: 'published',
    source: 'community',
    commune: 'Le Sappey',
    department: 'Isère',
    elevationM: 1010,
    descriptionEn: 'A hidden fall.',
    thumbnailUrl: photos[0].thumbnailUrl,
    author: { id: author.id, displayName: author.displayName },
  });
  expect((await getJson('/photos')).items.map((photo) => photo.id)).toEqual(photoIds);
  expect((await getJson('/weather')).days).toHaveLength(7);
  expect((await getJson('/climate')).months).toHaveLength(12);
  for (const url of [
    '/places?q=loup+sappey',
    '/places?sort=weather',
    '/places/new',
    '/clusters?bbox=5,45,6,46&zoom=9',
  ]) {
    expect(await otherUser.listItems(url), url).toMatchObject([{ id }]);
  }
  expect((await author.sendRequest('DELETE', `/me/submissions/${id}`)).statusCode).toBe(409);
});

it('acceptance check 4: the duplicate lookup names a published beach 100 m away', async () => {
  const insertAt = (distanceM, values) =>
    insertPlace(database, {
      category: 'beach',
      lat: 43 + distanceM / METERS_PER_DEGREE,
      lon: 6.2,
      ...values,
    });
  await insertAt(100, { name: 'Plage d’Argent' });
  await insertAt(151);
  await insertAt(10, { category: 'cave' });
  await insertAt(10, { status: 'pending' });

  expect(await author.listItems('/places/duplicates?near=6.2,43&category=beach')).toMatchObject([
    { name: 'Plage d’Argent', distanceM: 100 },
  ]);
});

it('checks that a pin is in France before a category is chosen', async () => {
  expect(await author.listItems('/places/duplicates?near=6.2,43')).toEqual([]);
  const genevaResponse = await server.inject('/places/duplicates?near=6.14,46.2');
  expect(genevaResponse.json().error.fields).toEqual({ near: 'outside_france' });
});

it.each([
  ['review', 'pending', 'profanity'],
  ['reject', 'rejected', 'gibberish'],
])('shows a submission with the verdict %s to its author only', async (verdict, status, reason) => {
  const expectedCatalogue = (await server.inject('/catalogue')).json();
  submissionChecker.setVerdict(verdict, [reason]);
  const { id } = (
    await author.submitPlace({ name: 'Plage Confidentielle', lat: 44, lon: 1 })
  ).json();
  await backend.runPendingJobs();

  const [submission] = await author.listItems('/me/submissions');
  const [photo] = submission.photos;
  expect(submission).toMatchObject({ id, status, verdict, reasons: [reason] });
  expect((await server.inject(photo.thumbnailUrl)).statusCode).toBe(200);

  expect((await server.inject('/catalogue')).json()).toEqual(expectedCatalogue);
  const neighbor = await insertPlace(database, { lat: 44.2, lon: 1 });
  for (const url of [
    '/places?limit=100',
    '/places?sort=weather&limit=100',
    '/places?q=confidentielle',
    '/places?q=confidentiele',
    '/places/new',
    '/places/duplicates?near=1,44&category=beach',
    `/places/${neighbor.id}/nearby`,
    '/clusters?bbox=0.99,43.99,1.01,44.01&zoom=15',
    '/review-queue',
    '/me/submissions',
  ]) {
    const response = await otherUser.sendRequest('GET', url);
    expect(response.statusCode, url).toBe(200);
    expect(response.body, url).not.toMatch(new RegExp(`${id}|confidentielle`, 'i'));
  }
  const placeUrls = ['', '/photos', '/reviews', '/nearby', '/weather', '/climate'].map(
    (suffix) => `/places/${id}${suffix}`,
  );
  for (const url of [
    ...placeUrls,
    `/photos/${photo.id}/full.jpg`,
    `/photos/${photo.id}/thumbnail.jpg`,
  ]) {
    expect((await otherUser.sendRequest('GET', url)).statusCode, url).toBe(404);
  }
  expect((await otherUser.writeReview(id)).statusCode).toBe(404);
  expect((await otherUser.uploadPhoto({ placeId: id })).statusCode).toBe(404);
  expect((await otherUser.castVote('photo', photo.id, 'flag')).statusCode).toBe(404);
});

it('queues a submission for moderation after three interrupted checks', async () => {
  const user = await createContributor(backend);
  const { id } = (await user.submitPlace()).json();

  await checkSubmissionJob.run(backend, { placeId: id }, 4);

  expect(await user.listItems('/me/submissions')).toMatchObject([
    { status: 'pending', verdict: 'review', reasons: ['check_failed'] },
  ]);
});

it('accepts 5 of 20 parallel submissions', async () => {
  const user = await createContributor(backend);
  const photoIds = Array.from({ length: 20 }, () => randomUUID());
  const photoRows = photoIds.map((id) => ({ id, userId: user.id, width: 1, height: 1 }));
  await database.insertInto('photos').values(photoRows).execute();

  const responses = await Promise.all(photoIds.map((id) => user.submitPlace({ photoIds: [id] })));

  expect(responses.flatMap((response) => response.json().error?.code ?? [])).toEqual(
    Array(15).fill('too_many_pending_submissions'),
  );
  expect(await user.listItems('/me/submissions')).toHaveLength(5);
});

it('returns the first result for a repeated id, to its author only', async () => {
  const user = await createContributor(backend);
  const fields = { id: randomUUID(), photoIds: [(await user.uploadPhoto()).json().id] };

  const [first, second] = await Promise.all([user.submitPlace(fields), user.submitPlace(fields)]);

  expect(second.json()).toEqual(first.json());
  expect(await user.listItems('/me/submissions')).toMatchObject([{ id: fields.id }]);
  expect((await otherUser.submitPlace({ id: fields.id })).json().error.code).toBe('id_in_use');
});

it('returns 422 with field codes, and stores nothing', async () => {
  const user = await createContributor(backend);
  const foreignPhotoId = (await otherUser.uploadPhoto()).json().id;

  for (const [fields, expected] of [
    [{ photoIds: [] }, { photoIds: 'too_small' }],
    [{ photoIds: [foreignPhotoId] }, { photoIds: 'photo_unavailable' }],
    [{ name: ' 🌊🌊\0 ' }, { name: 'too_small' }],
    [
      { lat: 46.2044, lon: 6.1432 },
      { lat: 'outside_france', lon: 'outside_france' },
    ],
  ]) {
    const response = await user.submitPlace(fields);
    expect([response.statusCode, response.json().error.fields]).toEqual([422, expected]);
  }
  expect(await user.listItems('/me/submissions')).toEqual([]);
});

it('lets the author resubmit the photos of a rejected place, then withdraw the submission', async () => {
  const user = await createContributor(backend);
  submissionChecker.setVerdict('reject', ['spam_link']);
  const rejected = (await user.submitPlace()).json();
  const photoId = rejected.photos[0].id;
  await backend.runPendingJobs();

  const { id } = (await user.submitPlace({ photoIds: [photoId] })).json();
  expect((await user.sendRequest('DELETE', `/photos/${photoId}`)).statusCode).toBe(409);
  expect((await otherUser.sendRequest('DELETE', `/me/submissions/${id}`)).statusCode).toBe(404);
  expect((await user.sendRequest('DELETE', `/me/submissions/${id}`)).statusCode).toBe(204);
  await backend.runPendingJobs();

  expect(await user.listItems('/me/submissions')).toMatchObject([{ id: rejected.id }]);
  expect(await listPhotoFiles(backend, photoId)).toEqual([]);
});
