import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { readTextFile, writeTextFile } from '@/services/files/textFiles';
import { expoLocationProvider } from '@/services/location/expoLocationProvider';
import { updatePreferences } from '@/services/preferences';
import { showToast } from '@/services/toasts';

import { createSimulatedLocationProvider } from '../../../../../dev/fakes/location/simulatedLocationProvider';
import { updateSimulation } from '../../../../../dev/fakes/location/simulationStore';
import {
  createFix,
  createRoute,
  createRoutePlan,
  createTrailPlan,
} from '../../../../../test/factories/navigation-factory';
import { createLine } from '../../../../../test/factories/trail-factory';
import { pauseBackgroundTimers, phone } from '../../../../test/phoneMock';
import { replyWithError, stubHttp } from '../../../../test/stubHttp';
import { getNavigationSession } from './navigationSession';

jest.mock('@/services/toasts');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5, BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2, Fitness: 3 },
  getForegroundPermissionsAsync: async () => ({ status: mockDevice.permission }),
  requestForegroundPermissionsAsync: async () => ({ status: mockDevice.permission }),
  hasServicesEnabledAsync: async () => mockDevice.isLocationOn,
  hasStartedLocationUpdatesAsync: async () => mockDevice.taskOptions !== null,
  startLocationUpdatesAsync: jest.fn(async (_name, options) => (mockDevice.taskOptions = options)),
  stopLocationUpdatesAsync: async () => (mockDevice.taskOptions = null),
}));

const PLAN_PATH = 'navigation/active-plan.json';
const [[, executeTask]] = TaskManager.defineTask.mock.calls;
// prettier-ignore
const routePlan = createRoutePlan([[0, 0], [1000, 0], [1000, 1000]], 'car');
// prettier-ignore
const detour = createRoute([[300, 60], [300, 1000], [1000, 1000]], 'car');
// prettier-ignore
const trailPlan = createTrailPlan([createLine([[0, 0], [2000, 0], [0, 0]])]);

let mockDevice;
const reportError = jest.fn();
const sessions = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-21T07:00Z') });
  pauseBackgroundTimers();
  mockDevice = { permission: 'granted', isLocationOn: true, taskOptions: null };
  AppState.currentState = 'active';
});

afterEach(async () => {
  for (const session of sessions.splice(0)) session.stopNavigation();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  expect(reportError).not.toHaveBeenCalled();
});

/** Each call is a launch of the app, on the storage that the previous one left. */
async function launchSession(routes = {}, locationProvider = expoLocationProvider) {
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
async function sendFixes(...offsets) {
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

function listSpokenTexts() {
  return phone.utterances.map(({ text }) => text);
}

test('guides to arrival with the screen locked, then stops the task and deletes the route', async () => {
  const session = await launchSession();
  const plan = { ...routePlan, route: { ...routePlan.route, destinationGapM: 880 } };
  expect(await session.startNavigation(plan)).toBe('started');
  expect(mockDevice.taskOptions).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Lac Vert' },
  });

  AppState.currentState = 'background';
  await executeTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  await sendFixes([0, 0], [690, 0], [950, 0], [1000, 990]);

  expect(listSpokenTexts()).toEqual([
    'Instruction 0.',
    'In 300 metres, Alert 1.',
    'Instruction 1.',
    'The route ends here. Your destination is 900 metres away.',
  ]);
  expect(session.getSnapshot()).toMatchObject({ hasArrived: true, position: { altitudeM: null } });
  expect(mockDevice.taskOptions).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
  expect(await readTextFile(PLAN_PATH)).toBeNull();
  expect((await launchSession()).getSnapshot()).toBeNull();
});

test('sends one request for ten fixes 60 m off the route, and resumes on the new route', async () => {
  const session = await launchSession({ '/route': detour });
  await session.startNavigation(routePlan);

  await sendFixes([300, 0], ...Array(10).fill([300, 60]));

  const from = formatPointQuery(createFix([300, 60]));
  expect(session.listRouteRequests()).toMatchObject([
    { params: { from, mode: 'car', locale: 'en', heading: 10 } },
  ]);
  expect(session.getSnapshot()).toMatchObject({ offRoute: null, isRerouting: false });
  expect((await launchSession()).getSnapshot().plan.route).toEqual(detour);
});

test('warns once when a new route crosses a tidal way', async () => {
  const session = await launchSession({ '/route': { ...detour, warnings: ['tidal'] } });
  await session.startNavigation(routePlan);

  await sendFixes([300, 0], ...Array(10).fill([300, 60]));

  expect(listSpokenTexts().filter((text) => text.includes('high tide'))).toHaveLength(1);
});

test('keeps the route while offline, and backs off after a refusal', async () => {
  const session = await launchSession({ '/route': replyWithError(422, 'no_route') });
  await session.startNavigation(routePlan);

  onlineManager.setOnline(false);
  await sendFixes([300, 0], ...Array(5).fill([300, 200]));
  expect(session.listRouteRequests()).toHaveLength(0);
  expect(session.getSnapshot()).toMatchObject({
    offRoute: { reason: 'strayed' },
    nextManeuver: null,
  });

  onlineManager.setOnline(true);
  await sendFixes(...Array(40).fill([300, 200]));
  expect(session.listRouteRequests()).toHaveLength(2);
  expect(session.getSnapshot()).toMatchObject({ plan: routePlan, rerouteErrorCode: 'no_route' });
});

test('discards a new route that arrives after the user has rejoined', async () => {
  const session = await launchSession({
    '/route': () => new Promise((resolve) => setTimeout(resolve, 8000, detour)),
  });
  await session.startNavigation(routePlan);
  await sendFixes(...Array(15).fill([300, 60]));
  expect(session.getSnapshot().isRerouting).toBe(true);

  await sendFixes(...Array(10).fill([350, 0]));

  expect(session.listRouteRequests()).toHaveLength(1);
  expect(session.getSnapshot()).toMatchObject({ plan: routePlan, isRerouting: false });
});

test('keeps the route without a GPS signal', async () => {
  const session = await launchSession();
  await session.startNavigation(routePlan);
  await sendFixes([0, 0]);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(session.getSnapshot()).toMatchObject({
    isGpsLost: true,
    plan: routePlan,
    nextManeuver: null,
  });
  expect(listSpokenTexts()).toEqual(['Instruction 0.', 'GPS signal lost.']);

  await sendFixes([1000, 200]);
  expect(session.getSnapshot()).toMatchObject({ isGpsLost: false, nextManeuver: { index: 2 } });
});

test('alerts off the track in the chosen language and units, and only vibrates when muted', async () => {
  updatePreferences({ language: 'fr', units: 'imperial' });
  const session = await launchSession();
  await session.startNavigation(trailPlan);
  const strayingOffsets = [[100, 0], ...Array(4).fill([100, 60])];

  await sendFixes(...strayingOffsets);
  phone.utterances.forEach(({ onDone }) => onDone?.());
  const isIos = Platform.OS === 'ios';
  expect(Audio.setAudioModeAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(Audio.setIsAudioActiveAsync.mock.calls.flat()).toEqual(isIos ? [true, true, false] : []);
  session.setMuted(true);
  await sendFixes(...strayingOffsets);

  expect(listSpokenTexts()).toEqual([
    'Vous êtes sur le sentier. Il reste 2,4 miles.',
    'Vous avez quitté le sentier. Il est à 200 pieds.',
  ]);
  expect(phone.utterances.at(-1).language).toBe('fr-FR');
  expect(phone.speechStopCount).toBe(1);
  expect(phone.vibrationCount).toBe(2);
  expect(session.listRouteRequests()).toHaveLength(0);
});

describe('with the phone locked', () => {
  async function startLockedWalk() {
    const session = await launchSession();
    await session.startNavigation(routePlan);
    await session.startNavigation(trailPlan);
    AppState.currentState = 'background';
    await sendFixes([0, 0]);
    return session;
  }

  test('announces a lost signal, and lets the phone sleep once stopped', async () => {
    const session = await startLockedWalk();

    await jest.advanceTimersByTimeAsync(20_000);
    expect(listSpokenTexts().at(-1)).toBe('GPS signal lost.');

    session.stopNavigation();
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.headlessTaskCount).toBe(0);
  });

  test.each(['wasActivityDestroyed', 'isBatterySaverOn'])(
    'speaks and vibrates when %s',
    async (condition) => {
      await startLockedWalk();
      phone[condition] = true;

      await sendFixes(...Array(3).fill([0, 60]));

      expect(listSpokenTexts().at(-1)).toMatch(/^You have left the trail/);
      expect(phone.vibrationCount).toBe(1);
    },
  );
});

test('goes on guiding after a return to the start from 250 m', async () => {
  const session = await launchSession();
  await session.startNavigation(trailPlan);

  const eastOffsetsM = [0, 50, 100, 150, 200, 250, 200, 150, 100, 50, 0, 50, 100];
  await sendFixes(...eastOffsetsM.map((eastM) => [eastM, 0]));

  expect(listSpokenTexts()).toEqual([
    'You are on the trail, with 4 kilometres to go.',
    'You are back at the start.',
    'You are on the trail, with 3.9 kilometres to go.',
  ]);
  expect(mockDevice.taskOptions).not.toBeNull();
});

describe('after a restart', () => {
  async function walkToReturnLeg() {
    await (await launchSession()).startNavigation(trailPlan);
    await sendFixes([0, 0], [2000, 0], [500, 0]);
  }

  test('resumes on the return leg, on the task that the system restored', async () => {
    await walkToReturnLeg();
    AppState.currentState = 'background';

    const session = await launchSession();
    await sendFixes([400, 0]);

    expect(session.getSnapshot().remainingDistanceM).toBeCloseTo(400, 0);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('resumes and completes a navigation stored in version 1', async () => {
    const planId = '00000000-0000-4000-8000-0000000000a1';
    const record = { id: planId, plan: trailPlan, maneuverLocale: 'en' };
    const checkpoint = { planId, progressM: 3500, joinedAtM: 0, savedAtMs: Date.now() };
    const storedState = { version: 1, state: { isMuted: true, checkpoint } };
    await writeTextFile(PLAN_PATH, JSON.stringify({ version: 1, state: record }));
    await AsyncStorage.setItem('vadrouille.navigation', JSON.stringify(storedState));

    const session = await launchSession();
    await sendFixes([400, 0]);
    expect(session.getSnapshot().remainingDistanceM).toBeCloseTo(400, 0);

    await sendFixes([200, 0], [0, 0]);
    expect(session.getSnapshot().hasArrived).toBe(true);
    expect(listSpokenTexts()).toEqual([]);
    expect(showToast).not.toHaveBeenCalled();
  });

  test('shows no turn countdown when its first fix is off the route', async () => {
    await (await launchSession()).startNavigation(routePlan);
    onlineManager.setOnline(false);
    await sendFixes([300, 0], ...Array(3).fill([300, 200]));

    const session = await launchSession();
    await sendFixes([300, 200]);
    expect(session.getSnapshot()).toMatchObject({
      offRoute: { reason: 'strayed' },
      nextManeuver: null,
    });

    await sendFixes([400, 0], [400, 60]);
    expect(session.getSnapshot().offRoute).toBeNull();
  });

  test('starts watching once location is turned on', async () => {
    await walkToReturnLeg();
    Object.assign(mockDevice, { isLocationOn: false, taskOptions: null });
    expect((await launchSession()).getSnapshot().isGpsLost).toBe(true);

    mockDevice.isLocationOn = true;
    await jest.advanceTimersByTimeAsync(5000);

    expect(mockDevice.taskOptions).not.toBeNull();
  });

  test.each([
    ['is a day old', () => jest.setSystemTime(Date.now() + 86_400_000), 0],
    ['has a damaged file', () => writeTextFile(PLAN_PATH, '{"version":1,'), 1],
  ])('stops the task of a navigation that %s', async (_title, alterState, expectedToastCount) => {
    await walkToReturnLeg();
    await alterState();

    expect((await launchSession()).store.getState()).toEqual({
      isRestored: true,
      isSuspended: false,
      snapshot: null,
    });
    expect(mockDevice.taskOptions).toBeNull();
    expect(showToast).toHaveBeenCalledTimes(expectedToastCount);
  });
});

test('goes on guiding when the route cannot be saved', async () => {
  const session = await launchSession();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await session.startNavigation(routePlan);
  await sendFixes([300, 0]);

  expect(session.getSnapshot().progressM).toBeCloseTo(300, 0);
  expect(showToast).toHaveBeenCalledTimes(1);
});

test.each([
  [{ permission: 'denied' }, 'denied'],
  [{ isLocationOn: false }, 'unavailable'],
])('does not start with %j', async (deviceState, expectedResult) => {
  Object.assign(mockDevice, deviceState);
  const session = await launchSession();

  expect(await session.startNavigation(routePlan)).toBe(expectedResult);
  expect(session.getSnapshot()).toBeNull();
});

test('keeps navigating when the route is replaced while location is off', async () => {
  const session = await launchSession();
  await session.startNavigation(routePlan);
  mockDevice.isLocationOn = false;

  expect(await session.startNavigation({ ...routePlan, route: detour })).toBe('started');
  await jest.advanceTimersByTimeAsync(0);

  expect(session.getSnapshot()).toMatchObject({ isGpsLost: true, plan: { route: detour } });
});

test('stops a task that is still starting', async () => {
  const session = await launchSession();
  Location.startLocationUpdatesAsync.mockImplementationOnce(async (_name, options) => {
    session.stopNavigation();
    await jest.advanceTimersByTimeAsync(100);
    mockDevice.taskOptions = options;
  });

  await session.startNavigation(routePlan);
  await sendFixes([0, 0]);

  expect(mockDevice.taskOptions).toBeNull();
  expect(listSpokenTexts()).toEqual([]);
  expect((await launchSession()).getSnapshot()).toBeNull();
});

test('the simulated location follows the route, strays and arrives by the new route', async () => {
  mockDevice.permission = 'denied';
  updateSimulation({ position: createFix([0, 0]), speedFactor: '20' });
  const provider = createSimulatedLocationProvider(expoLocationProvider, () =>
    session.getSnapshot(),
  );
  const session = await launchSession({ '/route': detour }, provider);
  await session.startNavigation(routePlan);

  await jest.advanceTimersByTimeAsync(1000);
  expect(session.getSnapshot().progressM).toBeCloseTo(280, 0);
  updateSimulation({ movement: 'stray' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(session.getSnapshot()).toMatchObject({ hasArrived: true, plan: { route: detour } });
});
