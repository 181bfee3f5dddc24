import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import { insertNotifications } from './notifications.repository';

const backend = await startFileBackend();

let reviewer;
let replyAuthor;
let place;
let review;

beforeEach(async () => {
  [reviewer, replyAuthor] = await createContributors(backend, 2);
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

it('notifies an author each time that flags hide their photo', async () => {
  const photo = (await replyAuthor.uploadPhoto({ placeId: place.id })).json();
  const payload = { action: 'hide', placeName: place.name, content: { targetType: 'photo' } };
  await hideByFlags('photo', photo);
  expect(await listPayloads(replyAuthor)).toMatchObject([payload]);

  const moderator = await createContributor(backend, { role: 'moderator' });
  await moderator.sendRequest('POST', '/moderation/decisions', {
    targetType: 'photo',
    targetId: photo.id,
    action: 'approve',
  });
  await hideByFlags('photo', photo);

  expect(await listPayloads(replyAuthor)).toMatchObject([payload, { action: 'approve' }]);
});

it('withdraws the notification of a reply that flags hide, and notifies its author', async () => {
  await hideByFlags('reply', await sendReply(replyAuthor, 'Nul.'));

  expect(await listPayloads(reviewer)).toEqual([]);
  expect(await listPayloads(replyAuthor)).toMatchObject([
    { content: { targetType: 'reply', reviewId: review.id } },
  ]);
});

it('notifies an earlier replier of a follow-up, unless they block its author', async () => {
  const other = await createContributor(backend);
  await sendReply(replyAuthor, 'Les chiens sont-ils admis ?');
  await replyAuthor.sendRequest('POST', '/me/blocks', { userId: other.id });

  const answer = await sendReply(reviewer, 'Oui, en laisse.');
  await sendReply(other, 'Aucune idée.');

  expect(await listPayloads(replyAuthor)).toMatchObject([
    { subjectId: answer.id, isFollowUp: true },
  ]);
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
  const payload = { ...fields, subjectId: (await sendReply(replyAuthor, 'Merci.')).id };
  await insertNotifications(backend.database, [replyAuthor.id], {
    id: randomUUID(),
    payload,
    createdAt: backend.clock.getNow(),
  });

  expect(await listPayloads(replyAuthor)).toEqual([payload]);
});
