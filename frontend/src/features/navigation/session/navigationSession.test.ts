import { onlineManager } from '@tanstack/react-query';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { readTextFile } from '@/services/files/textFiles';
import { expoLocationProvider } from '@/services/location/expoLocationProvider';
import { updatePreferences } from '@/services/preferences';
import { showToast } from '@/services/toasts';

import { createSimulatedLocationProvider } from '../../../../../dev/fakes/location/simulatedLocationProvider';
import { updateSimulation } from '../../../../../dev/fakes/location/simulationStore';
import { createFix } from '../../../../../test/factories/navigation-factory';
import { mockDevice } from '../../../../test/locationTaskMock';
import {
  detour,
  executeTask,
  launchSession,
  listSpokenTexts,
  PLAN_PATH,
  routePlan,
  sendFixes,
  trailPlan,
} from '../../../../test/navigationHarness';
import { phone } from '../../../../test/phoneMock';
import { replyWithError } from '../../../../test/stubHttp';

jest.mock('@/services/toasts');
jest.mock('expo-location', () => require('../../../../test/locationTaskMock').expoLocation);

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

test('keeps the route while offline, and backs off after an error response', async () => {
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

test('continues guiding after a return to the start from 250 m', async () => {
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

test('continues guiding when the route cannot be saved', async () => {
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
