import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { createUuid } from '@/services/createUuid';
import { defineBackgroundTask } from '@/services/notifications/backgroundTask';
import { getSession, setSession } from '@/services/session/session';

import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { pressButton } from '../../../test/pressButton';
import { renderApp, TEST_API_URL } from '../../../test/renderApp';
import { createProfile, storeSession, TEST_TOKEN } from '../../../test/storeSession';
import { failWithNetworkError, stubHttp } from '../../../test/stubHttp';
import { presentMissedNotifications } from './presentNotifications';

const DANGER = { kind: 'danger', dangerType: 'rockfall', placeId: createUuid() };

function createNotification(payload) {
  return {
    id: createUuid(),
    isRead: false,
    createdAt: new Date().toISOString(),
    payload: { subjectId: createUuid(), placeName: 'Lac Vert', ...payload },
  };
}

function createRoutes(items) {
  const settings = {
    danger: false,
    submission: true,
    moderation: true,
    reply: true,
    challenge: true,
  };
  return {
    '/me/notifications': { items, nextCursor: null },
    '/me/notifications/unread': () => {
      const unreadItems = items.filter(({ isRead }) => !isRead);
      return { items: unreadItems, unreadCount: unreadItems.length };
    },
    '/me/notifications/read': ({ body }) =>
      items.forEach((item) => (item.isRead ||= !body.id || body.id === item.id)),
    '/me/notification-settings': ({ body }) => Object.assign(settings, body),
    '/me/alert-position': {},
  };
}

const getSocket = () => FakeWebSocket.instances.at(-1);
const receiveMessage = (message) =>
  act(async () => getSocket().onmessage({ data: JSON.stringify(message) }));

beforeEach(() => {
  AppState.currentState = 'active';
});

it('reconnects after missed heartbeats, resynchronizes, and stops when the session ends', async () => {
  const items = [];
  await renderApp('/profile', { user: createProfile(), routes: createRoutes(items) });
  const firstSocket = getSocket();
  firstSocket.onopen();
  expect(firstSocket.url).toBe('wss://api.test/live');
  expect(firstSocket.send).toHaveBeenCalledWith(JSON.stringify({ token: TEST_TOKEN }));
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled();

  items.push(createNotification(DANGER));
  await advanceTime(55_000);
  expect(getSocket()).not.toBe(firstSocket);
  await receiveMessage({ type: 'ready' });
  expect(await screen.findByText('Rockfall · Lac Vert')).toBeVisible();
  expect(screen.getByLabelText('Profile, 1 unread')).toBeVisible();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  getSocket().onclose({ code: 4401 });
  await advanceTime(2000);
  await act(async () => getSocket().onclose({ code: 4401 }));
  await advanceTime(0);
  expect(getSession()).toBeNull();
  expect(screen.queryByText('Rockfall · Lac Vert')).toBeNull();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('opens the subject of an inbox item and marks only that item as read', async () => {
  const items = [
    createNotification({ kind: 'submission', verdict: 'reject' }),
    createNotification({ kind: 'moderation', action: 'edit' }),
  ];
  await renderApp('/notifications', { user: createProfile(), routes: createRoutes(items) });

  await screen.findByText('Your place was not accepted');
  await pressButton(/^Unread, A moderator edited/);

  expect(screen).toHavePathname('/my-decisions');
  await waitFor(() => expect(items.map(({ isRead }) => isRead)).toEqual([false, true]));
});

it('sends a rounded position only while opted in, and reverts a change that was not saved', async () => {
  const locationProvider = createFakeLocationProvider({
    coordinates: { lon: 6.12945, lat: 45.89921 },
  });
  const routes = createRoutes([]);
  const { requests } = await renderApp('/notification-settings', {
    user: createProfile(),
    routes,
    services: { locationProvider },
  });
  const listPositions = () =>
    requests.filter(({ path }) => path === '/me/alert-position').map(({ body }) => body);
  const toggleAlerts = async () => {
    fireEvent.press(await screen.findByRole('switch', { name: 'Danger alerts' }));
    await advanceTime(100);
  };

  await toggleAlerts();
  await waitFor(() => expect(listPositions()).toEqual([{ lon: 6.13, lat: 45.9 }]));
  await advanceTime(301_000);
  await toggleAlerts();
  await advanceTime(301_000);
  expect(listPositions()).toHaveLength(2);

  routes['PATCH /me/notification-settings'] = failWithNetworkError;
  await toggleAlerts();
  expect(await screen.findByText(/^The change was not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Danger alerts' })).not.toBeChecked();
});

it('shows each missed notification once from the background task, with no component mounted', async () => {
  AppState.currentState = 'background';
  await setSession(null);
  await presentMissedNotifications(TEST_API_URL);
  await storeSession(createProfile());
  const notification = createNotification(DANGER);
  const routes = createRoutes([notification]);
  stubHttp(routes);
  defineBackgroundTask(() => presentMissedNotifications(TEST_API_URL));
  const runTask = defineTask.mock.lastCall[1];

  expect([await runTask(), await runTask()]).toEqual([1, 1]);

  expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    {
      identifier: notification.id,
      content: { title: 'Danger reported near you', data: { href: `/place/${DANGER.placeId}` } },
      trigger: Platform.OS === 'android' ? { channelId: 'danger' } : null,
    },
  ]);
  routes['/me/notifications/unread'] = failWithNetworkError;
  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

it('opens the subject of the system notification that launched the app', async () => {
  const request = { identifier: createUuid(), content: { data: { href: '/my-decisions' } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  await renderApp('/profile', { user: createProfile(), routes: createRoutes([]) });

  await waitFor(() => expect(screen).toHavePathname('/my-decisions'));
});
