import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setSession } from '@/services/session/session';

import { advanceTime } from '../../../test/advanceTime';
import { createPhoto, createReview } from '../../../test/contributionFactory';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { pressButton, pressConfirmedButton } from '../../../test/pressButton';
import { encodeReleasedStates, RELEASED_STATES } from '../../../test/releasedStorage';
import { renderApp } from '../../../test/renderApp';
import { createProfile } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const REVIEW_CREATION = `POST /places/${TEST_PLACE.id}/reviews`;
const user = createProfile();
const ownReview = createReview(0, { userId: user.id });
const REVIEW_EDIT = `PATCH /reviews/${ownReview.id}`;

let routes;
let serverReview;

beforeEach(() => {
  serverReview = null;
  routes = {
    ...createPlaceRoutes(),
    '/me/reviews': () => ({ items: serverReview ? [serverReview] : [], nextCursor: null }),
    [REVIEW_CREATION]: saveReview,
  };
});

function saveReview({ body }) {
  serverReview = { ...ownReview, ...body };
  routes[`DELETE /reviews/${serverReview.id}`] ??= () => (serverReview = null);
  return serverReview;
}

function dropResponse(handleRequest) {
  return (request) => {
    handleRequest(request);
    failWithNetworkError();
  };
}

async function openReviewSheet() {
  const app = await renderApp(`/place/${TEST_PLACE.id}?sheet=review`, { routes, user });
  await screen.findByText('Your rating');
  await advanceTime(10);
  return app;
}

async function submitReview(text, buttonName = 'Publish') {
  fireEvent.changeText(await screen.findByLabelText('Your review (optional)'), text);
  fireEvent.press(screen.getByRole('radio', { name: '4 stars out of 5' }));
  await pressButton(buttonName);
  await advanceTime(300);
}

function openQueue(url, kind) {
  const uploads = RELEASED_STATES.uploads.filter((upload) => upload.kind === kind);
  const { photoId, photoIds = [photoId] } = uploads[0].payload;
  new File(Paths.document, `unsent-photos/${photoIds[0]}.jpg`).create({
    intermediates: true,
    overwrite: true,
  });
  return renderApp(url, { routes, user, storage: encodeReleasedStates({ uploads }) });
}

const getPayload = (kind) => RELEASED_STATES.uploads.find((upload) => upload.kind === kind).payload;

describe('a review', () => {
  it('keeps its text when it is rejected after its sheet was closed', async () => {
    const refusal = replyWithError(422, 'invalid_input', { text: 'spam_link' });
    routes[REVIEW_CREATION] = () => new Promise((resolve) => setTimeout(resolve, 2000, refusal));
    await openReviewSheet();
    await submitReview('See example.com');
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    expect(screen.queryByText('Your rating')).toBeNull();
    await advanceTime(2000);

    expect(screen.getByText(/wasn’t accepted/)).toBeOnTheScreen();
    expect(screen.getByTestId('own-review')).toHaveTextContent(/example.com.*Remove the links/);
  });

  it('is deleted from the server after a lost response, even across a restart', async () => {
    routes[REVIEW_CREATION] = dropResponse(saveReview);
    const app = await openReviewSheet();
    await submitReview('Public by now');
    const deletionRoute = `DELETE /reviews/${serverReview.id}`;
    const deleteReview = routes[deletionRoute];
    routes[deletionRoute] = failWithNetworkError;

    await pressConfirmedButton('Delete');
    expect(screen.queryByTestId('own-review')).toBeNull();
    app.unmount();
    routes[deletionRoute] = deleteReview;
    await renderApp('/uploads', { routes, user });
    await advanceTime(10);

    expect(serverReview).toBeNull();
    expect(JSON.parse(await AsyncStorage.getItem('vadrouille.uploads')).state).toEqual([]);
  });

  it('returns to its earlier version when an edit is discarded after a lost response', async () => {
    serverReview = ownReview;
    routes[REVIEW_EDIT] = dropResponse(saveReview);
    await openReviewSheet();
    await submitReview('Regretted', 'Save');
    expect(serverReview.text).toBe('Regretted');

    routes[REVIEW_EDIT] = saveReview;
    await pressConfirmedButton('Discard');

    expect(serverReview.text).toBe(ownReview.text);
  });

  it('stays deleted after an offline edit, until its author publishes the text again', async () => {
    serverReview = ownReview;
    routes[REVIEW_EDIT] = routes[REVIEW_CREATION] = failWithNetworkError;
    await openReviewSheet();
    await submitReview('Edited offline', 'Save');
    serverReview = null;
    routes[REVIEW_EDIT] = replyWithError(404, 'not_found');
    routes[REVIEW_CREATION] = saveReview;
    await advanceTime(3000);

    expect(serverReview).toBeNull();
    expect(screen.getByTestId('own-review')).toHaveTextContent(/Edited offline.*You deleted this/);
    await pressButton('Edit');
    await submitReview('Edited offline');
    expect(serverReview.text).toBe('Edited offline');
    expect(serverReview.id).not.toBe(ownReview.id);
  });

  it('asks for a sign-in when the session has ended, and is sent after it', async () => {
    routes[REVIEW_CREATION] = replyWithError(401, 'unauthorized');
    await openReviewSheet();
    await submitReview('Kept');

    expect(screen.getByText(/Sign in again to send/)).toBeOnTheScreen();
    expect(screen.queryByText(/as soon as the connection allows/)).toBeNull();
    routes[REVIEW_CREATION] = saveReview;
    await act(() => setSession({ token: 'new-token', user }));
    await advanceTime(10);
    expect(serverReview.text).toBe('Kept');
  });

  it('is sent without any user action once a long outage ends', async () => {
    routes['/health'] = routes[REVIEW_CREATION] = replyWithError(503, 'service_unavailable');
    const { requests } = await openQueue('/uploads', 'review');
    for (const delayMs of [2000, 8000, 30_000, 15_000, 15_000]) await advanceTime(delayMs);
    expect(requests.filter(({ method }) => method === 'POST')).toHaveLength(4);

    Object.assign(routes, { '/health': {}, [REVIEW_CREATION]: saveReview });
    await advanceTime(15_000);

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

describe('a discarded upload', () => {
  it.each([
    ['photo', 'DELETE', `/photos/${getPayload('photo').photoId}`],
    ['challengeEntry', 'DELETE', `/photos/${getPayload('challengeEntry').photoId}`],
    ['reply', 'DELETE', `/replies/${getPayload('reply').id}`],
    ['submission', 'DELETE', `/me/submissions/${getPayload('submission').id}`],
    ['danger', 'POST', `/dangers/${getPayload('danger').report.id}/resolve`],
  ])('of kind %s is retracted, silently if it never arrived', async (kind, method, path) => {
    for (const creationPath of [
      '/photos',
      '/dangers',
      `/reviews/${getPayload('reply').reviewId}/replies`,
    ]) {
      routes[`POST ${creationPath}`] = failWithNetworkError;
    }
    const { requests } = await openQueue('/uploads', kind);

    await pressConfirmedButton('Discard');

    expect(requests.filter((request) => request.path === path)).toMatchObject([{ method }]);
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t be withdrawn|wasn’t accepted/)).toBeNull();
  });

  it('is reported when the server cannot retract it', async () => {
    routes['POST /photos'] = failWithNetworkError;
    routes[`DELETE /me/submissions/${getPayload('submission').id}`] = replyWithError(
      409,
      'already_published',
    );
    await openQueue('/uploads', 'submission');

    await pressConfirmedButton('Discard');

    expect(screen.getByText(/Pointe des Émigrés.* was already published/)).toBeOnTheScreen();
  });
});

it('does not send again a listed photo that was deleted while still queued', async () => {
  const photos = [createPhoto(0, { id: getPayload('photo').photoId, userId: user.id })];
  routes['POST /photos'] = failWithNetworkError;
  routes['/me/photos'] = { items: photos, nextCursor: null };
  routes[`DELETE /photos/${photos[0].id}`] = () => photos.pop();
  const { requests } = await openQueue('/my-photos', 'photo');

  await pressConfirmedButton('Delete');
  requests.length = 0;
  await advanceTime(10_000);

  expect(photos).toEqual([]);
  expect(requests.filter(({ method }) => method === 'POST')).toEqual([]);
});
