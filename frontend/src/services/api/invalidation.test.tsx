import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceTime } from '../../../test/advanceTime';
import { createPhoto, createReview } from '../../../test/contributionFactory';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { getSession } from '../session/session';
import { invalidateAfterWrite } from './invalidation';
import { createQueryClient } from './queryClient';
import { getQueryKey } from './queryKeys';

const createPage = (items, nextCursor = null) => ({ items, nextCursor });

it.each([
  ['review', ['getPlanB', 'getExplorer', 'listExplorerReviews', 'getReview']],
  ['reply', ['listReplies', 'getReview', 'listPlaceReviews']],
  ['photo', ['listOwnPhotos', 'listOwnSubmissions', 'searchPlaces', 'listReviewQueue']],
  ['vote', ['getQueueCounts']],
  ['hiding', ['getPlace']],
])('a write of kind %s invalidates the queries that show it', async (writeKind, expectedNames) => {
  const queryClient = createQueryClient({ reportError: jest.fn() });
  for (const name of [...expectedNames, 'getPlaceWeather', 'getRoute'])
    queryClient.setQueryData(getQueryKey(ENDPOINTS[name], { params: { id: 'id' } }), {});

  await invalidateAfterWrite(queryClient, writeKind);

  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.isInvalidated });
  queryClient.clear();
  expect(queries.map(({ queryKey }) => queryKey[0].name)).toEqual(expectedNames);
});

it("a moderator's decision updates the open list and the profile", async () => {
  const user = createProfile({ suspensionReason: 'Spam' });
  const photo = createPhoto(0, { status: 'hidden', hiddenReason: 'flags' });
  const routes = { '/me/photos': createPage([photo]) };
  await renderApp('/my-photos', { user, routes });
  await screen.findByText(/flagged as not appropriate/);

  Object.assign(routes, { '/me/photos': createPage([createPhoto(0)]), '/me': createProfile() });
  const payload = { kind: 'moderation', subjectId: photo.id, placeName: null, action: 'restore' };
  const notification = { id: photo.id, payload, isRead: false, createdAt: photo.createdAt };
  const data = JSON.stringify({ type: 'notification', notification });
  await act(async () => FakeWebSocket.instances.at(-1).onmessage({ data }));
  await advanceTime(10);

  expect(screen.queryByText(/flagged as not appropriate/)).toBeNull();
  expect(getSession().user.suspensionReason).toBeNull();
});

it('a lifted suspension blocks no action, even without a live event', async () => {
  const routes = { '/me/submissions': createPage([]) };
  await renderApp('/my-submissions', { user: createProfile({ suspensionReason: 'Spam' }), routes });
  await screen.findByRole('button', { name: 'Share a place' });
  await pressButton('Share a place');
  expect(await screen.findByText(/account is suspended/)).toBeOnTheScreen();

  routes['/me'] = createProfile();
  await pressButton('Share a place');
  await advanceTime(10);

  expect(screen).toHavePathname('/submit-place');
});

it('the moderation counts follow the queue that is opened', async () => {
  const counts = {
    submissionCount: 0,
    dangerCount: 0,
    photoCount: 0,
    reviewCount: 0,
    replyCount: 0,
    reportCount: 0,
    userReportCount: 0,
  };
  const routes = {
    '/moderation/counts': counts,
    '/moderation/submissions': createPage([]),
    '/moderation/reviews': () => new Promise((resolve) => setTimeout(resolve, 50, createPage([]))),
  };
  await renderApp('/moderation', { user: createProfile({ role: 'moderator' }), routes });
  await screen.findByText('All clear');

  counts.reviewCount = 2;
  await act(async () => router.setParams({ section: 'reviews' }));
  await advanceTime(10);

  expect(await screen.findByText('Reviews · 2')).toBeOnTheScreen();
});

it('a thread loads up to its newest reply without scrolling', async () => {
  const review = createReview(0);
  const createReply = (index) => createReview(index, { reviewId: review.id });
  const routes = {
    [`/reviews/${review.id}`]: review,
    [`/reviews/${review.id}/replies`]: ({ params: { cursor } }) => {
      const index = Number(cursor ?? 1);
      return createPage([createReply(index)], index < 3 ? String(index + 1) : null);
    },
  };
  await renderApp(`/review/${review.id}`, { routes });

  expect(await screen.findByText('Text 3')).toBeOnTheScreen();
});
