// Runs navigation sessions without a screen. The test file mocks expo-location with `locationTaskMock`.
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { getNavigationSession } from '@/features/navigation/session/navigationSession';
import { expoLocationProvider } from '@/services/location/expoLocationProvider';

import {
  createFix,
  createRoute,
  createRoutePlan,
  createTrailPlan,
} from '../../test/factories/navigation-factory';
import { createLine } from '../../test/factories/trail-factory';
import { mockDevice } from './locationTaskMock';
import { pauseBackgroundTimers, phone } from './phoneMock';
import { stubHttp } from './stubHttp';

export const PLAN_PATH = 'navigation/active-plan.json';
export const [[, executeTask]] = TaskManager.defineTask.mock.calls;
// prettier-ignore
export const routePlan = createRoutePlan([[0, 0], [1000, 0], [1000, 1000]], 'car');
// prettier-ignore
export const detour = createRoute([[300, 60], [300, 1000], [1000, 1000]], 'car');
// prettier-ignore
export const trailPlan = createTrailPlan([createLine([[0, 0], [2000, 0], [0, 0]])]);

const reportError = jest.fn();
const sessions = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-21T07:00Z') });
  pauseBackgroundTimers();
  Object.assign(mockDevice, { permission: 'granted', isLocationOn: true, taskOptions: null });
  AppState.currentState = 'active';
});

afterEach(async () => {
  for (const session of sessions.splice(0)) session.stopNavigation();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  expect(reportError).not.toHaveBeenCalled();
});

/** Each call is a launch of the app, on the storage that the previous one left. */
export async function launchSession(routes = {}, locationProvider = expoLocationProvider) {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  const requests = stubHttp(routes);
  const session = getNavigationSession({
    apiUrl: 'https://api.test',
    locationProvider,
    crashReporter: { reportError },
  });
  sessions.push(session);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...session,
    listRouteRequests: () => requests.filter(({ path }) => path === '/route'),
    getSnapshot: () => session.store.getState().snapshot,
  };
}

/** Delivers each offset through the background task, 500 ms apart. */
export async function sendFixes(...offsets) {
  for (const offset of offsets) {
    const { lon, lat } = createFix(offset);
    const coords = {
      longitude: lon,
      latitude: lat,
      accuracy: 5,
      altitude: 0,
      altitudeAccuracy: -1,
      heading: 10,
      speed: 12,
    };
    await executeTask({ data: { locations: [{ coords, timestamp: Date.now() }] }, error: null });
    await jest.advanceTimersByTimeAsync(500);
  }
}

export function listSpokenTexts() {
  return phone.utterances.map(({ text }) => text);
}
