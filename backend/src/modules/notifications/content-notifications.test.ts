import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { insertNotifications } from './notifications.repository';

const backend = await startFileBackend();

let reviewer;
let asker;
let place;
let review;

beforeEach(async () => {
  [reviewer, asker] = await createContributors(backend, 2);
  place = await insertPlace(backend.database);
  review = (await reviewer.writeReview(place.id)).json();
});

const listPayloads = async (user) =>
  (await user.listItems('/me/notifications')).map(({ payload }) => payload);
const sendReply = async (user, text) =>
  (await user.sendRequest('POST', `/reviews/${review.id}/replies`, { text })).json();

async function hideByFlags(targetType, { id }) {
  for (const user of await createContributors(backend, 3))
    await user.castVote(targetType, id, 'flag');
}

it('tells an author each time that flags hide their photo', async () => {
  const photo = (await asker.uploadPhoto({ placeId: place.id })).json();
  const payload = { action: 'hide', placeName: place.name, content: { targetType: 'photo' } };
  await hideByFlags('photo', photo);
  expect(await listPayloads(asker)).toMatchObject([payload]);

  const moderator = await createContributor(backend, { role: 'moderator' });
  await moderator.sendRequest('POST', '/moderation/decisions', {
    targetType: 'photo',
    targetId: photo.id,
    action: 'approve',
  });
  await hideByFlags('photo', photo);

  expect(await listPayloads(asker)).toMatchObject([payload, { action: 'approve' }]);
});

it('withdraws the notification of a reply that flags hide, and tells its author', async () => {
  await hideByFlags('reply', await sendReply(asker, 'Nul.'));

  expect(await listPayloads(reviewer)).toEqual([]);
  expect(await listPayloads(asker)).toMatchObject([
    { content: { targetType: 'reply', reviewId: review.id } },
  ]);
});

it('tells the user who asked in a reply that it was answered, unless they block its author', async () => {
  const other = await createContributor(backend);
  await sendReply(asker, 'Les chiens sont-ils admis ?');
  await asker.sendRequest('POST', '/me/blocks', { userId: other.id });

  const answer = await sendReply(reviewer, 'Oui, en laisse.');
  await sendReply(other, 'Aucune idée.');

  expect(await listPayloads(asker)).toMatchObject([{ subjectId: answer.id, isFollowUp: true }]);
  expect((await listPayloads(reviewer)).map(({ isFollowUp }) => isFollowUp)).toEqual([
    undefined,
    undefined,
  ]);
  expect(await listPayloads(other)).toEqual([]);
});

it.each([
  { kind: 'moderation', placeName: null, action: 'reject' },
  { kind: 'reply', reviewId: randomUUID(), placeId: randomUUID(), placeName: 'Lac Vert' },
])('lists a stored $kind payload that has no optional field', async (fields) => {
  const payload = { ...fields, subjectId: (await sendReply(asker, 'Merci.')).id };
  await insertNotifications(backend.database, [asker.id], {
    id: randomUUID(),
    payload,
    createdAt: backend.clock.getNow(),
  });

  expect(await listPayloads(asker)).toEqual([payload]);
});
