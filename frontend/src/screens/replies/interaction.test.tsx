import { fireEvent, screen } from 'expo-router/testing-library';

import { createReview } from '../../../test/contributionFactory';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const review = createReview(1);
const REPLIES_PATH = `/reviews/${review.id}/replies`;
const EXPLORER_PATH = `/explorers/${review.userId}`;
const profile = {
  ...review.author,
  joinMonth: '2026-03',
  placeCount: 0,
  photoCount: 0,
  reviewCount: 1,
  winCount: 1,
  isBlocked: false,
};

const createPage = (items) => ({ items, nextCursor: null });

async function openProfile(overrides) {
  const routes = {
    [EXPLORER_PATH]: profile,
    [`${EXPLORER_PATH}/reviews`]: createPage([review]),
    ...overrides,
  };
  await renderApp(`/explorer/${profile.id}`, { routes, user: createProfile() });
  await screen.findByText(review.text);
  return routes;
}

it('keeps a rejected reply in the form, and queues one without a connection', async () => {
  const routes = await openProfile({
    [`/reviews/${review.id}`]: failWithNetworkError,
    [REPLIES_PATH]: failWithNetworkError,
    [`POST ${REPLIES_PATH}`]: replyWithError(403, 'reply_not_allowed'),
  });
  await pressButton('Reply');
  await screen.findByText('Write a reply');
  await pressButton('Write a reply');
  await pressButton('Publish');
  await screen.findByText('This field is required.');

  fireEvent.changeText(screen.getByLabelText('Your reply'), 'Is it shaded?');
  await pressButton('Publish');
  await screen.findByText('You can’t reply to this review.');

  routes[`POST ${REPLIES_PATH}`] = failWithNetworkError;
  await pressButton('Publish');
  await screen.findByText('Waiting to send');
  expect(screen.getByTestId('reply')).toHaveTextContent(/Is it shaded\?/);
});

it("lists an explorer's wins", async () => {
  const win = {
    id: review.id,
    month: '2026-05',
    theme: { fr: 'Reflets', en: 'Reflections' },
    photoId: review.id,
    thumbnailUrl: '/photos/1/thumbnail.jpg',
  };
  await openProfile({ [`${EXPLORER_PATH}/wins`]: createPage([win]) });

  await pressButton('1 Win');

  expect(await screen.findByText('Reflections')).toBeOnTheScreen();
  expect(screen.queryByText(review.text)).toBeNull();
});

it('shows that a deleted account has no profile', async () => {
  await renderApp(`/explorer/${profile.id}`);

  expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
});
