import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '../../../test/advanceTime';
import { createReview } from '../../../test/contributionFactory';
import { TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const TRACK_ERROR = 'The track couldn’t be loaded.';

it('distinguishes a failed track request from a hike without a track', async () => {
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

describe('a review', () => {
  const moderator = createProfile({ role: 'moderator' });
  const review = { ...createReview(1), place: TEST_PLACE };
  const createPage = (items) => ({ items, nextCursor: null });
  const reviewRoutes = {
    [`/reviews/${review.id}`]: review,
    [`/reviews/${review.id}/replies`]: createPage([]),
  };

  it('has no removal button for an explorer', async () => {
    await renderApp(`/review/${review.id}`, { routes: { ...reviewRoutes }, user: createProfile() });
    await screen.findByText(review.text);

    expect(screen.queryByRole('button', { name: 'Remove the review' })).toBeNull();
  });

  it('is removed by a moderator from where it shows', async () => {
    const postDecision = jest.fn(failWithNetworkError);
    const routes = { ...reviewRoutes, 'POST /moderation/decisions': postDecision };
    await renderApp(`/review/${review.id}`, { routes, user: moderator });
    await screen.findByLabelText('Remove the review');

    await pressButton('Remove the review');
    fireEvent.changeText(screen.getByLabelText('Reason, shown to the author'), 'Off topic.');
    await advanceTime(1000);
    fireEvent.press(screen.getAllByRole('button', { name: 'Remove the review' }).at(-1));
    await advanceTime(10);

    expect(postDecision.mock.calls).toMatchObject([
      [
        {
          body: {
            targetType: 'review',
            targetId: review.id,
            action: 'reject',
            reason: 'Off topic.',
          },
        },
      ],
    ]);
    expect(screen.getByDisplayValue('Off topic.')).toBeOnTheScreen();
  });

  it('cannot be approved by the moderator who wrote it', async () => {
    const ownReview = { ...review, userId: moderator.id, author: moderator };
    const routes = {
      '/moderation/submissions': createPage([]),
      '/moderation/reviews': createPage([ownReview]),
    };
    await renderApp('/moderation', { routes, user: moderator });

    fireEvent.press(await screen.findByText('Reviews'));

    expect(await screen.findByText(/Only another moderator/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
  });
});

it('offers to restore a resolved danger, and not a deleted photo', async () => {
  const items = [
    ['danger', 'resolve'],
    ['photo', 'reject'],
  ].map(([targetType, action], index) => ({
    id: createReview(index).id,
    targetType,
    targetId: createReview(index).id,
    action,
    reason: '',
    placeName: null,
    thumbnailUrl: null,
    previousValues: {},
    author: null,
    moderator: null,
    createdAt: TEST_PLACE.createdAt,
  }));
  const routes = { '/moderation/decisions': { items, nextCursor: null } };
  await renderApp('/moderation?section=log', {
    routes,
    user: createProfile({ role: 'moderator' }),
  });

  expect(await screen.findByText(/Since deleted/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Restore' })).toHaveLength(1);
});
