import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';

const backend = await startFileBackend();
const { database, submissionChecker } = backend;
const moderator = await createContributor(backend, { role: 'moderator' });

async function createThread() {
  const [reviewer, replier] = await createContributors(backend, 2);
  const review = (await reviewer.writeReview((await insertPlace(database)).id)).json();
  const url = `/reviews/${review.id}/replies`;
  const sendReply = (fields = {}, user = replier) =>
    user.sendRequest('POST', url, { text: 'Thank you.', ...fields });
  return { reviewer, replier, review, url, sendReply };
}

const sendDecision = (action, targetType, { id }) =>
  moderator.sendRequest('POST', '/moderation/decisions', {
    action,
    targetType,
    targetId: id,
    reason: 'Off topic',
  });

const listReplyNotifications = ({ id }) =>
  database
    .selectFrom('notifications')
    .select('subjectId')
    .where('userId', '=', id)
    .where('kind', '=', 'reply')
    .execute();

it("stores a repeated reply once, and notifies the review's author of others' replies", async () => {
  const { reviewer, review, url, sendReply } = await createThread();
  const id = randomUUID();

  expect((await sendReply({ id })).json()).toEqual((await sendReply({ id })).json());
  expect((await sendReply({ id }, reviewer)).json().error.code).toBe('id_in_use');
  await sendReply({ text: 'You are welcome.' }, reviewer);

  expect(await reviewer.listItems(url)).toHaveLength(2);
  expect(await reviewer.listItems('/me/reviews')).toMatchObject([{ replyCount: 2 }]);
  expect(await listReplyNotifications(reviewer)).toEqual([{ subjectId: id }]);
  await sendDecision('reject', 'review', review);
  expect((await reviewer.sendRequest('GET', url)).statusCode).toBe(404);
  expect((await sendReply()).statusCode).toBe(404);
});

it('rejects invalid text, and notifies of a hidden reply only after its approval', async () => {
  onTestFinished(() => submissionChecker.setVerdict('approve', []));
  const { reviewer, replier, url, sendReply } = await createThread();
  const getTextError = async (text) => (await sendReply({ text })).json().error.fields.text;
  expect(await getTextError(' \u200b\0')).toBe('required');
  expect(await getTextError('a'.repeat(501))).toBe('too_big');
  submissionChecker.setVerdict('reject', ['spam_link']);
  expect(await getTextError('example.com')).toBe('spam_link');

  submissionChecker.setVerdict('review', ['profanity']);
  const reply = (await sendReply()).json();
  expect(await replier.listItems(url)).toMatchObject([{ hiddenReason: 'check' }]);
  expect(await reviewer.listItems(url)).toEqual([]);
  expect(await listReplyNotifications(reviewer)).toEqual([]);

  await moderator.sendRequest('PATCH', `/moderation/replies/${reply.id}`, { text: 'Edited.' });
  await sendDecision('approve', 'reply', reply);
  expect(await reviewer.listItems(url)).toMatchObject([{ text: 'Edited.' }]);
  expect(await listReplyNotifications(reviewer)).toEqual([{ subjectId: reply.id }]);
});

it('hides a reply at the third flag, and notifies its author of the decision', async () => {
  const { reviewer, replier, url, sendReply } = await createThread();
  const reply = (await sendReply()).json();
  for (const voter of await createContributors(backend, 3)) {
    await voter.castVote('reply', reply.id, 'flag');
  }

  expect(await reviewer.listItems(url)).toEqual([]);
  expect(await moderator.listItems('/moderation/replies')).toMatchObject([{ flags: 3 }]);
  await sendDecision('reject', 'reply', reply);
  expect(await replier.listItems('/me/moderation-decisions')).toMatchObject([
    { targetType: 'reply', reason: 'Off topic' },
  ]);
  expect(await listReplyNotifications(reviewer)).toEqual([]);
  await sendDecision('restore', 'reply', reply);
  expect(await listReplyNotifications(reviewer)).toHaveLength(1);
  await replier.sendRequest('DELETE', `/replies/${reply.id}`);
  expect(await replier.listItems(url)).toEqual([]);
  expect(await listReplyNotifications(reviewer)).toEqual([]);
});

it("hides a blocked user's replies from the blocker, and rejects new ones", async () => {
  onTestFinished(() => submissionChecker.setVerdict('approve', []));
  const { reviewer, replier, url, sendReply } = await createThread();
  submissionChecker.setVerdict('review', ['profanity']);
  const hiddenReply = (await sendReply()).json();

  await reviewer.sendRequest('POST', '/me/blocks', { userId: replier.id });
  await sendDecision('approve', 'reply', hiddenReply);

  expect((await sendReply()).json().error.code).toBe('reply_not_allowed');
  expect(await listReplyNotifications(reviewer)).toEqual([]);
  expect(await reviewer.listItems(url)).toEqual([]);
  expect(await reviewer.listItems('/me/reviews')).toMatchObject([{ replyCount: 0 }]);
  expect(await moderator.listItems(url)).toHaveLength(1);
});

it("deletes a reply's notification with the account of its author", async () => {
  const { reviewer, replier, sendReply } = await createThread();
  await sendReply();
  expect(await listReplyNotifications(reviewer)).toHaveLength(1);

  await replier.sendRequest('DELETE', '/me');

  expect(await listReplyNotifications(reviewer)).toEqual([]);
});

it('moves replies with their review, and deletes them with it', async () => {
  const { reviewer, replier, review, url, sendReply } = await createThread();
  const reply = (await sendReply()).json();
  const { id: placeId } = await insertPlace(database);

  await database.updateTable('reviews').set({ placeId }).where('id', '=', review.id).execute();
  expect(await reviewer.listItems(url)).toMatchObject([{ place: { id: placeId } }]);

  await reviewer.sendRequest('DELETE', `/reviews/${review.id}`);
  expect((await replier.sendRequest('DELETE', `/replies/${reply.id}`)).statusCode).toBe(404);
});
