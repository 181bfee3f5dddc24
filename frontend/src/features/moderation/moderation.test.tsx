import { screen } from 'expo-router/testing-library';

import { advanceTime } from '../../../test/advanceTime';
import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const TRACK_ERROR = 'The track couldn’t be loaded.';

it('tells a failed track request from a hike without a track', async () => {
  const submission = {
    ...TEST_PLACE,
    category: 'trail',
    status: 'pending',
    submittedBy: null,
    author: null,
    verdict: 'review',
    reasons: [],
    checkedAt: null,
    photos: [],
  };
  const trailPath = `/moderation/places/${submission.id}/trail`;
  const routes = {
    '/moderation/submissions': { items: [submission], nextCursor: null },
    [trailPath]: failWithNetworkError,
  };
  await renderApp('/moderation', { routes, user: createProfile({ role: 'moderator' }) });
  await screen.findByText(submission.name);
  await pressButton('Show on the map');
  await advanceTime(10_000);
  expect(screen.getByText(TRACK_ERROR)).toBeOnTheScreen();

  routes[trailPath] = replyWithError(404, 'not_found');
  await pressButton('Try again');
  await advanceTime(10);
  expect(screen.queryByText(TRACK_ERROR)).toBeNull();
});

it('offers an appeal against a rejection, and not against an approval', async () => {
  const items = ['approve', 'reject'].map((action, index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    targetType: 'place',
    targetId: TEST_PLACE.id,
    action,
    reason: '',
    placeName: null,
    previousValues: {},
    createdAt: TEST_PLACE.createdAt,
  }));
  const routes = { '/me/moderation-decisions': { items, nextCursor: null } };
  await renderApp('/my-decisions', { routes, user: createProfile() });
  expect(await screen.findAllByText('Appeal')).toHaveLength(1);

  await pressButton('Appeal');

  expect(await screen.findByText('Write to us')).toBeOnTheScreen();
});
