import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor, createContributors } from '../../../../test/contribution-client';
import { insertActivity } from '../../../../test/factories/activity-factory';

const backend = await startFileBackend();
const LIST_NAMES = ['places', 'photos', 'reviews', 'wins'];

function insertWin({ photo }, month) {
  return backend.database
    .insertInto('challenges')
    .values({
      month,
      themeFr: 'Reflets',
      themeEn: 'Reflections',
      startsAt: new Date(`${month}-01`),
      endsAt: new Date(`${month}-28`),
      isResultRecorded: true,
      winnerPhotoId: photo.id,
    })
    .execute();
}

const countItems = (user, urls) =>
  Promise.all(urls.map(async (url) => (await user.listItems(url)).length));

it('shows only public fields and content, and none of it to a blocker', async () => {
  const [author, viewer] = await createContributors(backend, 2);
  const activity = await insertActivity(backend, author.id);
  await insertWin(activity, '2020-01');
  await insertWin(await insertActivity(backend, author.id, { hiddenReason: 'flags' }), '2020-02');
  await insertActivity(backend, author.id, { place: { status: 'pending' } });
  const url = `/explorers/${author.id}`;
  const listUrls = [
    ...LIST_NAMES.map((name) => `${url}/${name}`),
    ...['photos', 'reviews'].map((name) => `/places/${activity.place.id}/${name}`),
    '/review-queue',
    '/places/new',
  ];
  const expectedCounts = [2, 1, 1, 1, 1, 1, 2, 2];

  expect((await backend.server.inject(url)).json()).toEqual({
    id: author.id,
    displayName: 'Camille',
    joinMonth: author.createdAt.toISOString().slice(0, 7),
    placeCount: 2,
    photoCount: 1,
    reviewCount: 1,
    winCount: 1,
    isBlocked: false,
  });

  await viewer.sendRequest('POST', '/me/blocks', { userId: author.id });
  expect(await countItems(viewer, listUrls)).toEqual(listUrls.map(() => 0));
  expect(await countItems(await createContributor(backend), listUrls)).toEqual(expectedCounts);
  expect(await viewer.listItems('/me/blocks')).toEqual([{ id: author.id, displayName: 'Camille' }]);

  await viewer.sendRequest('DELETE', `/me/blocks/${author.id}`);
  expect(await countItems(viewer, listUrls)).toEqual(expectedCounts);
});

it('has no profile for an incomplete account, and rejects blocking oneself', async () => {
  const user = await createContributor(backend, { termsAcceptedAt: null });

  expect((await backend.server.inject(`/explorers/${user.id}`)).statusCode).toBe(404);
  const response = await user.sendRequest('POST', '/me/blocks', { userId: user.id.toUpperCase() });
  expect(response.json().error.code).toBe('own_account');
});

it('queues one report per reporter, until a dismissal or a suspension', async () => {
  const [reportedUser, ...reporters] = await createContributors(backend, 3);
  const moderator = await createContributor(backend, { role: 'moderator' });
  const sendReport = (user) =>
    user.sendRequest('POST', `/explorers/${reportedUser.id}/reports`, { problem: 'spam' });
  const sendDecision = (decision) =>
    moderator.sendRequest('POST', '/moderation/decisions', { reason: 'Checked', ...decision });
  const { id } = (await sendReport(reporters[0])).json();
  await sendReport(reporters[1]);
  expect((await sendReport(reporters[0])).json().error.code).toBe('already_reported');

  await sendDecision({ targetType: 'user_report', targetId: id, action: 'reject' });
  expect(await moderator.listItems('/moderation/user-reports')).toMatchObject([
    { author: { id: reporters[1].id }, reportedUser: { id: reportedUser.id } },
  ]);
  expect(await reportedUser.listItems('/me/moderation-decisions')).toEqual([]);

  await sendDecision({ targetType: 'user', targetId: reportedUser.id, action: 'suspend' });
  expect(await moderator.listItems('/moderation/user-reports')).toEqual([]);
});
