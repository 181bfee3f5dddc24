import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { getAllItems, getNames } from '../../../../test/list-requests';
import { moveMergedContent } from '../../importers/publishing/move-merged-content';
import { withdrawAndRedirect } from '../places/imported-places.service';

const backend = await startFileBackend();
const { database, server } = backend;
const [author, otherUser] = await createContributors(backend, 2);

async function getRating(placeId) {
  const { ratingAvg, ratingCount } = (await server.inject(`/places/${placeId}`)).json();
  return [ratingAvg, ratingCount];
}

it('gives a place with 3 photos and 2 reviews one card, and queues them for other users', async () => {
  const { id: placeId } = await insertPlace(database, { name: 'Lac Pavin' });
  const ids = [(await otherUser.writeReview(placeId, { rating: 4 })).json().id];
  for (let index = 0; index < 3; index++)
    ids.unshift((await author.uploadPhoto({ placeId })).json().id);
  ids.unshift((await author.writeReview(placeId)).json().id);

  expect(await author.listItems('/places?q=pavin')).toMatchObject([
    { ratingAvg: 4.5, ratingCount: 2, thumbnailUrl: `/photos/${ids[3]}/thumbnail.jpg` },
  ]);
  expect(await getAllItems(server, { limit: '2' }, '/review-queue')).toMatchObject(
    ids.map((id) => ({ id, place: { name: 'Lac Pavin' } })),
  );
  expect(await author.listItems('/review-queue')).toMatchObject([
    { targetType: 'review', id: ids[4] },
  ]);
  expect(await author.listItems('/me/photos')).toHaveLength(3);
  expect((await server.inject('/review-queue')).body).not.toContain('@');
});

it('lets only the author edit and delete a review, and keeps the rating current', async () => {
  const { id: placeId } = await insertPlace(database);
  const text = '<b>Très</b> beau\n"lac" \\ 100 %';
  const { id } = (await author.writeReview(placeId, { text, visitMonth: '2024-08' })).json();
  const url = `/reviews/${id}`;

  expect((await otherUser.sendRequest('PATCH', url, { rating: 1 })).statusCode).toBe(403);
  expect((await otherUser.sendRequest('DELETE', url)).statusCode).toBe(403);
  await author.sendRequest('PATCH', url, { rating: 3 });

  const expected = [{ id, rating: 3, text, visitMonth: '2024-08', editedAt: expect.any(String) }];
  expect(await otherUser.listItems(`/places/${placeId}/reviews`)).toMatchObject(expected);
  expect(await author.listItems(`/me/reviews?placeId=${placeId}`)).toMatchObject(expected);
  expect(await getRating(placeId)).toEqual([3, 1]);

  expect((await author.sendRequest('DELETE', url)).statusCode).toBe(204);
  expect(await getRating(placeId)).toEqual([null, 0]);
});

it('sends a removed review back to the moderators when only its rating is edited', async () => {
  const moderator = await createContributor(backend, { role: 'moderator' });
  const reviewer = await createContributor(backend);
  const { id } = (await reviewer.writeReview((await insertPlace(database)).id)).json();
  const decision = { targetType: 'review', targetId: id, action: 'reject', reason: 'Off topic' };
  await moderator.sendRequest('POST', '/moderation/decisions', decision);

  const response = await reviewer.sendRequest('PATCH', `/reviews/${id}`, { rating: 2 });

  expect(response.json()).toMatchObject({ status: 'hidden', checkReasons: ['previously_removed'] });
  expect(await moderator.listItems('/moderation/reviews')).toMatchObject([{ id }]);
});

it('marks the review of a removed place, and rejects its edit', async () => {
  const { id: placeId } = await insertPlace(database);
  const { id } = (await author.writeReview(placeId)).json();
  await database
    .updateTable('places')
    .set({ status: 'rejected' })
    .where('id', '=', placeId)
    .execute();

  const response = await author.sendRequest('PATCH', `/reviews/${id}`, { rating: 2 });

  expect(response.json().error.code).toBe('place_removed');
  expect(await author.listItems(`/me/reviews?placeId=${placeId}`)).toMatchObject([
    { rating: 5, isPlaceRemoved: true },
  ]);
});

it('keeps one review per user and place, and accepts a repeated id', async () => {
  const { id: placeId } = await insertPlace(database);
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => author.writeReview(placeId, { id })));

  expect(responses.map((response) => response.json().id)).toEqual([id, id, id]);
  expect((await author.writeReview(placeId)).json().error.code).toBe('already_reviewed');
  expect((await otherUser.writeReview(placeId, { id })).json().error.code).toBe('id_in_use');
  expect(await getRating(placeId)).toEqual([5, 1]);
});

it.each([
  [{ rating: 6 }, { rating: 'too_big' }],
  [{ text: 'é'.repeat(1001) }, { text: 'too_big' }],
  [{ visitMonth: '2099-01' }, { visitMonth: 'in_future' }],
])('returns 422 for invalid review %#', async (fields, expected) => {
  const response = await author.writeReview((await insertPlace(database)).id, fields);

  expect([response.statusCode, response.json().error.fields]).toEqual([422, expected]);
});

it('counts concurrent reviews, and ranks a well-rated community place above a notable one', async () => {
  const insertCave = (values) => insertPlace(database, { category: 'cave', ...values });
  await insertCave({ name: 'Notable', notability: 550 });
  await insertCave({ name: 'Obscure', notability: 30 });
  const wellRated = await insertCave({ name: 'Well rated', source: 'community' });
  const poorlyRated = await insertCave({ name: 'Poorly rated', source: 'community' });

  await Promise.all(
    (await createContributors(backend, 12)).flatMap((user) => [
      user.writeReview(wellRated.id, { rating: 5 }),
      user.writeReview(poorlyRated.id, { rating: 2 }),
    ]),
  );

  expect(await getRating(wellRated.id)).toEqual([5, 12]);
  expect(await getNames(server, { category: 'cave', sort: 'popularity' })).toEqual([
    'Well rated',
    'Notable',
    'Obscure',
    'Poorly rated',
  ]);
});

it('moves reviews to the place that an import merges theirs into, one per author', async () => {
  const [kept, merged] = [await insertPlace(database), await insertPlace(database)];
  await author.writeReview(kept.id, { rating: 5 });
  await author.writeReview(merged.id, { rating: 1 });
  await otherUser.writeReview(merged.id, { rating: 3 });

  await withdrawAndRedirect(
    database,
    {
      withdrawnIds: [merged.id],
      redirects: [{ oldPlaceId: merged.id, placeId: kept.id }],
    },
    moveMergedContent,
  );

  expect(await getRating(kept.id)).toEqual([4, 2]);
});
