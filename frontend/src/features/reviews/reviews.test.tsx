import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '../../../test/advanceTime';
import { createReview } from '../../../test/contributionFactory';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const REVIEWS_PATH = `/places/${TEST_PLACE.id}/reviews`;
const user = createProfile();

const createPage = (items, nextCursor = null) => ({ items, nextCursor });

async function openPlace(overrides) {
  const routes = { ...createPlaceRoutes(), '/me/reviews': createPage([]), ...overrides };
  const { requests } = await renderApp(`/place/${TEST_PLACE.id}`, { routes, user });
  await screen.findByText('Reviews');
  return { routes, listWrites: () => requests.filter(({ method }) => method !== 'GET') };
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function submitReview(text, buttonName = 'Publish') {
  fireEvent.changeText(screen.getByLabelText('Your review (optional)'), text);
  await pressControl('radio', '4 stars out of 5');
  await pressButton(buttonName);
}

it('pages the reviews and collapses a text of many lines', async () => {
  const reviews = [1, 2, 3].map((index) => createReview(index));
  reviews.unshift(createReview(0, { text: 'a\nb\nc\nd\ne\nf\nlast', visitMonth: '2026-05' }));
  await openPlace({
    [REVIEWS_PATH]: ({ params }) =>
      params.cursor ? createPage([createReview(4)]) : createPage(reviews, 'next'),
  });

  await screen.findByText('Visited in May 2026');
  expect(screen.getAllByTestId('review')).toHaveLength(3);
  expect(screen.getByText('a b c d…')).toBeOnTheScreen();
  await pressButton('Read more');
  expect(screen.getByText(/f last$/)).toBeOnTheScreen();

  await pressButton('Show more reviews');
  await screen.findByText('Text 4');
  expect(screen.queryByText('Show more reviews')).toBeNull();
});

it('keeps a rejected draft, and sends the last review edit after a lost response', async () => {
  const { routes, listWrites } = await openPlace({
    [`POST ${REVIEWS_PATH}`]: replyWithError(422, 'invalid_input', { text: 'spam_link' }),
  });
  await pressButton('Review');
  await pressButton('Publish');
  expect(screen.getByText('Choose a rating.')).toBeOnTheScreen();
  await submitReview('See example.com');
  await screen.findByText('Remove the links from this text.');
  expect(screen.getByDisplayValue('See example.com')).toBeOnTheScreen();

  routes[`POST ${REVIEWS_PATH}`] = failWithNetworkError;
  await submitReview('First');
  await screen.findByText('Waiting to send');
  await pressButton('Edit');
  await submitReview('Second');

  const { id } = listWrites()[0].body;
  const review = createReview(0, { id, userId: user.id, text: 'Second' });
  routes[`POST ${REVIEWS_PATH}`] = { ...review, text: 'First' };
  routes[`PATCH /reviews/${id}`] = review;
  routes['/me/reviews'] = createPage([review]);
  await advanceTime(3000);

  expect(listWrites().at(-1)).toMatchObject({ path: `/reviews/${id}`, body: { text: 'Second' } });
  expect(await screen.findByTestId('own-review')).toHaveTextContent(/Second/);
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

it('asks before a draft replaces an existing review', async () => {
  const review = createReview(0, { userId: user.id });
  const { routes, listWrites } = await openPlace({
    [`POST ${REVIEWS_PATH}`]: ({ body }) => {
      routes['/me/reviews'] = createPage([review]);
      return body.id === review.id ? review : replyWithError(409, 'already_reviewed');
    },
    [`PATCH /reviews/${review.id}`]: review,
  });
  await pressButton('Review');
  await submitReview('Newer');
  await screen.findByText(/will replace that one/);
  expect(listWrites()).toHaveLength(1);

  await pressButton('Replace my review');
  expect(listWrites().at(-1)).toMatchObject({ method: 'PATCH', body: { text: 'Newer' } });
});

it('shows a queued vote at once, reverts a rejected one and removes hidden content', async () => {
  const { routes } = await openPlace({
    [REVIEWS_PATH]: createPage([createReview(0, { helpful: 4 })]),
    'POST /votes': failWithNetworkError,
  });
  await pressControl('checkbox', 'Helpful · 4');
  expect(screen.getByRole('checkbox', { name: 'Helpful · 5' })).toBeChecked();

  routes['POST /votes'] = replyWithError(403, 'account_suspended');
  await pressControl('checkbox', 'Not appropriate');
  await screen.findByText(/account is suspended/);
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();

  routes['POST /votes'] = replyWithError(404, 'not_found');
  routes[REVIEWS_PATH] = createPage([]);
  await pressControl('checkbox', 'Helpful · 4');
  await screen.findByText(/^No reviews yet/);
});

it('requires a note to report an unlisted problem', async () => {
  const { listWrites } = await openPlace({
    [`/places/${TEST_PLACE.id}/reports`]: failWithNetworkError,
  });
  await pressButton('Report');
  await pressButton('Report a problem with this listing');
  await screen.findByText('Something else');
  await pressControl('radio', 'Something else');
  await pressButton('Send report');
  expect(screen.getByText('This field is required.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Details'), 'No beach here');
  await pressButton('Send report');
  await screen.findByText(/as soon as the connection allows/);
  expect(listWrites()).toMatchObject([{ body: { problem: 'other', note: 'No beach here' } }]);
});

it('gives the reason of each hidden review in My reviews', async () => {
  const reviews = ['moderator', 'flags', 'check'].map((hiddenReason, index) =>
    createReview(index, { userId: user.id, hiddenReason, checkReasons: ['profanity'] }),
  );
  const decision = {
    ...reviews[0],
    targetType: 'review',
    action: 'reject',
    reason: 'Off topic',
    placeName: null,
    previousValues: {},
  };
  const routes = {
    '/me/reviews': createPage(reviews),
    '/me/moderation-decisions': ({ params }) => createPage([{ ...decision, ...params }]),
  };
  await renderApp('/my-reviews', { routes, user });

  for (const expectedText of ['Off topic', /flagged as not appropriate/, /offensive language/]) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('selects the month of an old review that loads after the form has opened', async () => {
  const review = createReview(0, { userId: user.id, visitMonth: '2019-05' });
  const routes = {
    ...createPlaceRoutes(),
    '/me/reviews': () => new Promise((resolve) => setTimeout(resolve, 500, createPage([review]))),
  };
  await renderApp(`/place/${TEST_PLACE.id}?sheet=review`, { routes, user });
  await screen.findByText('Your rating');
  await advanceTime(500);

  expect(await screen.findByRole('checkbox', { name: 'May 2019' })).toBeChecked();
});

it('shows a failed deletion, and no error for a review that is already deleted', async () => {
  const review = createReview(0, { userId: user.id });
  const routes = {
    '/me/reviews': createPage([review]),
    [`DELETE /reviews/${review.id}`]: failWithNetworkError,
  };
  await renderApp('/my-reviews', { routes, user });
  async function deleteReview() {
    await pressControl('button', 'Delete');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await advanceTime(10);
  }

  await deleteReview();
  expect(screen.getByTestId('own-review')).toBeOnTheScreen();
  await pressButton('Close');

  routes[`DELETE /reviews/${review.id}`] = replyWithError(404, 'not_found');
  routes['/me/reviews'] = createPage([]);
  await deleteReview();
  await screen.findByText('No reviews yet');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
