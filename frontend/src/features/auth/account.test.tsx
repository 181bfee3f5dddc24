import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import { File } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { createApiClient } from '@/services/api/apiClient';
import { getSession, setSession } from '@/services/session/session';

import { advanceTime } from '../../../test/advanceTime';
import { pressButton, pressConfirmedButton } from '../../../test/pressButton';
import { renderApp, TEST_API_URL } from '../../../test/renderApp';
import { getItemAsync, secureItems } from '../../../test/secureStoreMock';
import { createProfile, TEST_TOKEN } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError, stubHttp } from '../../../test/stubHttp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const user = createProfile();
const otherUser = createProfile({ id: '22222222-2222-4222-8222-222222222222', displayName: 'Sam' });

async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function requestCode(email = user.email) {
  await typeText('Email address', email);
  await pressButton('Email me a code');
}

test('explains each failure of a code request, and stays a visitor', async () => {
  const routes = {};
  await renderApp('/sign-in', { routes });
  await requestCode('camille@');
  expect(await screen.findByText(/^Enter an address such as/)).toBeVisible();

  for (const [reply, expectedMessage] of [
    [failWithNetworkError, /^We can’t reach Vadrouille/],
    [replyWithError(422, 'invalid_input', { email: 'undeliverable' }), /can’t be delivered/],
    [replyWithError(429, 'rate_limited', {}, { 'retry-after': '601' }), /in 11 minutes/],
    [replyWithError(503, 'service_unavailable', {}, { 'retry-after': '1' }), /is unavailable/],
    [replyWithError(503, 'storage_full', {}, { 'retry-after': '300' }), /can’t save anything/],
  ]) {
    routes['/auth/request'] = reply;
    await requestCode();
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  }
  expect(getSession()).toBeNull();
});

test('replaces an expired code after the delay, and keeps the token in the secure store', async () => {
  const routes = {
    '/me': user,
    '/auth/request': {},
    '/auth/verify': ({ body }) =>
      body.code === '654321'
        ? { token: 'new-token', user }
        : replyWithError(422, 'invalid_input', { code: 'expired_code' }),
  };
  const { requests } = await renderApp('/profile', { routes });
  await pressButton('Sign in');
  await requestCode();
  await typeText('6-digit code', '123456');
  expect(await screen.findByText(/no longer valid/)).toBeVisible();
  expect(screen.getByText(/^Send a new code in 30/)).toBeVisible();

  // The clock advances while the app is in the background, and timers do not.
  jest.setSystemTime(Date.now() + 30_000);
  await advanceTime(1000);
  await pressButton('Send a new code');
  expect(await screen.findByText(/^Send a new code in 30/)).toBeVisible();
  await typeText('6-digit code', ' 654 321\n');

  expect(await screen.findByText('Exploring since May 2026')).toBeVisible();
  expect(screen).toHavePathname('/profile');
  expect(requests.at(-1).headers.Authorization).toBe('Bearer new-token');
  expect(secureItems.get('vadrouille.credential')).toContain('new-token');
  expect(await AsyncStorage.getItem('vadrouille.account')).not.toContain('new-token');
});

test('returns to the code field after Back, a restart or another address, until the code expires', async () => {
  const routes = { '/auth/request': {} };
  const app = await renderApp('/profile', { routes });
  await pressButton('Sign in');
  await requestCode();
  await screen.findByLabelText('6-digit code');
  await pressButton('Back');
  await pressButton('Sign in');
  await screen.findByLabelText('6-digit code');
  app.unmount();

  const { requests } = await renderApp('/sign-in', { routes });
  await screen.findByLabelText('6-digit code');
  await pressButton('Use another address');
  await pressButton('I already have a code');
  expect(screen.getByText(/We sent a code to camille@example.org/)).toBeVisible();
  expect(requests.filter(({ method }) => method === 'POST')).toEqual([]);

  await pressButton('Back');
  jest.setSystemTime(Date.now() + 600_000);
  await pressButton('Sign in');
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('');
});

describe('an account deletion', () => {
  const unauthorized = replyWithError(401, 'unauthorized');

  test('whose response is lost is reported as done', async () => {
    const routes = {
      'DELETE /me': () => {
        routes['DELETE /me'] = unauthorized;
        failWithNetworkError();
      },
    };
    await renderApp('/delete-account', { user, routes });
    await pressConfirmedButton(/^Delete/);

    expect(screen.getByText('Your account has been deleted.')).toBeVisible();
    expect(getSession()).toBeNull();
  });

  test('is unconfirmed without a connection, and confirmed at the next start', async () => {
    const app = await renderApp('/delete-account', {
      user,
      routes: { 'DELETE /me': failWithNetworkError },
    });
    await pressConfirmedButton(/^Delete/);
    expect(screen.getByText(/we don’t know yet/)).toBeVisible();
    app.unmount();

    await renderApp('/profile', { routes: { '/me': unauthorized } });
    expect(await screen.findByText('Your account has been deleted.')).toBeVisible();
  });

  test('is not claimed when the session had already ended', async () => {
    const routes = {};
    await renderApp('/delete-account', { user, routes });
    routes['/me'] = unauthorized;
    await pressConfirmedButton(/^Delete/);

    expect(screen.getByText(/Your session has ended/)).toBeVisible();
  });
});

test('starts signed in offline or after a keychain error, but not after a reinstall', async () => {
  const routes = { '/me': failWithNetworkError };
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  (await renderApp('/profile', { user, routes })).unmount();

  const { unmount } = await renderApp('/profile', { routes });
  expect(screen.getByText('Camille')).toBeVisible();
  unmount();

  await AsyncStorage.clear();
  await renderApp('/profile', { routes });
  expect(screen.getByText('Visitor')).toBeVisible();
  expect(secureItems.size).toBe(0);
});

test('ends the server session of an offline sign-out after a restart, and no other', async () => {
  const routes = { '/auth/sign-out': failWithNetworkError };
  const { unmount } = await renderApp('/profile', { user, routes });
  await pressButton('Sign out');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );
  expect(await screen.findByText('Visitor')).toBeVisible();
  unmount();

  const { requests } = await renderApp('/profile', { routes });
  await act(() => setSession({ token: 'other-token', user: otherUser }));
  expect(secureItems.get('vadrouille.pendingSignOuts')).toContain(TEST_TOKEN);
  routes['/auth/sign-out'] = replyWithError(401, 'unauthorized');
  await act(async () => onlineManager.setOnline(false));
  await act(async () => onlineManager.setOnline(true));
  await advanceTime(0);

  const { headers } = requests.findLast(({ path }) => path === '/auth/sign-out');
  expect(headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
  expect([...secureItems.keys()]).toEqual(['vadrouille.credential']);
  expect(getSession().token).toBe('other-token');
});

test('never shows a user the cached lists of the previous one', async () => {
  const decision = {
    id: user.id,
    targetType: 'user',
    targetId: user.id,
    action: 'suspend',
    reason: 'Repeated insults',
    placeName: null,
    previousValues: {},
    createdAt: user.createdAt,
  };
  const routes = { '/me/moderation-decisions': { items: [decision], nextCursor: null } };
  await renderApp('/my-decisions', { user, routes });
  expect(await screen.findByText('Repeated insults')).toBeVisible();

  routes['/me/moderation-decisions'] = failWithNetworkError;
  await act(() => setSession({ token: 'other-token', user: otherUser }));
  await advanceTime(5000);

  expect(screen.getByText('No connection')).toBeVisible();
  expect(screen.queryByText('Repeated insults')).toBeNull();
});

test('binds each request to the session in which it was made', async () => {
  const requests = stubHttp({ '/photos': replyWithError(401, 'unauthorized') });
  const api = createApiClient(TEST_API_URL);
  const uploadAs = ({ id }) =>
    api
      .sendRequest(CONTRIBUTION_ENDPOINTS.uploadPhoto, { body: new FormData(), userId: id })
      .catch((error) => error);
  await setSession({ token: TEST_TOKEN, user });

  await Promise.all([uploadAs(user), setSession({ token: 'other-token', user: otherUser })]);
  expect(await uploadAs(user)).toMatchObject({ status: 401 });
  expect(requests).toMatchObject([
    { headers: { Authorization: `Bearer ${TEST_TOKEN}`, 'Content-Type': 'multipart/form-data' } },
  ]);
  expect(getSession().user).toEqual(otherUser);

  await uploadAs(otherUser);
  expect(getSession()).toBeNull();
});

test('streams the data export to a file and shares it, or shows the error', async () => {
  const body = new ReadableStream({
    start(controller) {
      for (const chunk of ['ZIP ', 'bytes']) controller.enqueue(new TextEncoder().encode(chunk));
      controller.close();
    },
  });
  const headers = new Headers({ 'Retry-After': '60' });
  globalThis.fetch = jest
    .fn()
    .mockResolvedValueOnce({ status: 429, headers, json: async () => ({}) })
    .mockResolvedValueOnce({ ok: true, body });
  await renderApp('/profile', { user });

  await pressButton('Export my data');
  expect(await screen.findByText(/Try again in 1 minute\./)).toBeVisible();
  await screen.findByRole('button', { name: 'Export my data' });
  await pressButton('Export my data');
  await advanceTime(0);

  expect(fetch.mock.lastCall[1].headers).toEqual({ Authorization: `Bearer ${TEST_TOKEN}` });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('application/zip');
  expect(await new File(uri).text()).toBe('ZIP bytes');
});

test('a rejection needs a reason, and one that comes too late refreshes the queue', async () => {
  const report = {
    id: user.id,
    place: {
      id: user.id,
      name: 'Fort du Loch',
      category: 'castle',
      commune: null,
      status: 'published',
    },
    author: otherUser,
    problem: 'closed',
    note: '',
    status: 'open',
    createdAt: user.createdAt,
  };
  const routes = {
    '/moderation/reports': { items: [report], nextCursor: null },
    'POST /moderation/decisions': replyWithError(409, 'already_decided'),
  };
  const confirmRejection = () =>
    act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1)));
  await renderApp('/moderation?section=reports', {
    user: createProfile({ role: 'moderator' }),
    routes,
  });
  await screen.findByText('Fort du Loch');

  await pressButton('Reject');
  await confirmRejection();
  expect(await screen.findByText('This field is required.')).toBeVisible();
  await typeText(/^Reason/, 'Still open');
  routes['/moderation/reports'].items = [];
  await confirmRejection();

  expect(await screen.findByText('All clear')).toBeVisible();
  expect(screen.getByText('A moderator has already decided on this.')).toBeVisible();
});
