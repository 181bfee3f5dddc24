import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createUuid } from '@/services/createUuid';
import { getPositionSource } from '@/services/location/positionSource';
import { getSession, setSession } from '@/services/session/session';
import { hydratePersistedStores } from '@/services/storage/createPersistedStore';
import { startApp } from '@/shell/startApp';

import { advanceTime } from '../../../test/advanceTime';
import { createFakeLocationProvider } from '../../../test/createFakeLocationProvider';
import { renderApp, TEST_API_URL } from '../../../test/renderApp';
import { createProfile, storeSession, TEST_TOKEN } from '../../../test/storeSession';
import { failWithNetworkError, replyWithError, stubHttp } from '../../../test/stubHttp';

// Only Metro provides the `require.context` that it calls.
jest.mock('@/shell/App', () => ({ App: () => null }));

const UNREAD_PATH = '/me/notifications/unread';
const POSITION = { lon: 6.13, lat: 45.9 };

function createAlert(payload = {}) {
  return {
    id: createUuid(),
    isRead: false,
    createdAt: new Date().toISOString(),
    payload: {
      kind: 'danger',
      dangerType: 'rockfall',
      subjectId: createUuid(),
      placeId: createUuid(),
      placeName: 'Talloires',
      ...payload,
    },
  };
}

const createSummary = (...items) => ({ items, unreadCount: items.length });
const getTime = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

describe('the background task that the entry defines', () => {
  const listShownNotifications = () => Notifications.scheduleNotificationAsync.mock.calls.flat();

  /** Loads the entry as the system does for a closed app: with a stored session and no screen. */
  async function launchHeadless(unreadReply) {
    AppState.currentState = 'background';
    await setSession(null);
    await hydratePersistedStores();
    await storeSession(createProfile());
    const requests = stubHttp({ [UNREAD_PATH]: unreadReply });
    startApp({
      apiUrl: TEST_API_URL,
      locationProvider: createFakeLocationProvider(),
      crashReporter: { startReporting: jest.fn(), reportError: jest.fn() },
    });
    const [, runTask] = defineTask.mock.calls.find(([name]) => name === 'notification-catch-up');
    return { runTask, requests };
  }

  test('shows the alert of an active danger once, and none for an expired one', async () => {
    const alert = createAlert({ expiresAt: getTime(60_000), routePosition: POSITION });
    const summary = createSummary(alert, createAlert({ expiresAt: getTime(-1) }));
    const { runTask, requests } = await launchHeadless(summary);

    expect(await Promise.all([runTask(), runTask()])).toEqual(
      Array(2).fill(BackgroundTaskResult.Success),
    );

    expect(JSON.stringify(requests.at(-1))).toContain(TEST_TOKEN);
    expect(listShownNotifications()).toMatchObject([
      {
        identifier: alert.id,
        content: {
          body: 'Rockfall · Near Talloires',
          data: { href: expect.stringMatching(/^\/map\?center=6\.130*,45\.90*&zoom=/) },
        },
      },
    ]);
  });

  test('keeps an alert for a later run while notifications are denied', async () => {
    const { runTask } = await launchHeadless(createSummary(createAlert()));
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

    await runTask();
    expect(listShownNotifications()).toEqual([]);
    await runTask();
    expect(listShownNotifications()).toHaveLength(1);
  });

  test.each([
    ['no network', failWithNetworkError, true],
    ['an ended session', replyWithError(401, 'unauthorized'), false],
  ])('reports a failure with %s', async (_title, reply, expectedIsSignedIn) => {
    const { runTask } = await launchHeadless(reply);

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
    expect(getSession() !== null).toBe(expectedIsSignedIn);
  });
});

describe('the open app', () => {
  const openApp = (...alerts) =>
    renderApp('/profile', {
      user: createProfile(),
      routes: {
        [UNREAD_PATH]: createSummary(...alerts),
        '/me/notification-settings': {
          danger: true,
          submission: true,
          moderation: true,
          reply: true,
          challenge: true,
        },
        '/me/alert-position': {},
        '/dangers': { items: [], nextCursor: null },
      },
      services: {
        locationProvider: createFakeLocationProvider({
          permission: 'granted',
          coordinates: POSITION,
        }),
      },
    });

  test('loads the danger of an alert, and drops its banner at expiry', async () => {
    const { requests } = await openApp(createAlert({ expiresAt: getTime(50_000) }));
    expect(await screen.findByText('Rockfall · Talloires')).toBeVisible();

    await advanceTime(65_000);

    expect(screen.queryByText('Rockfall · Talloires')).toBeNull();
    expect(requests.filter(({ path }) => path === '/dangers')).toHaveLength(1);
  });

  test('sends the position of a moving user once a minute, also with the phone locked', async () => {
    const { requests, services } = await openApp();
    await advanceTime(1000);
    AppState.currentState = 'background';

    for (let stepCount = 1; stepCount <= 10; stepCount++) {
      await advanceTime(10_000);
      const fix = { ...offsetCoordinates(POSITION, 0, 370 * stepCount), timestampMs: Date.now() };
      await act(async () => getPositionSource(services).recordFix(fix));
    }

    const updates = requests.filter(({ path }) => path === '/me/alert-position');
    expect(updates.map(({ body }) => body.lat)).toEqual([45.9, 45.92]);
  });
});
