import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { writeTextFile } from '@/services/files/textFiles';
import { showToast } from '@/services/toasts';

import { mockDevice } from '../../../../test/locationTaskMock';
import {
  launchSession,
  listSpokenTexts,
  PLAN_PATH,
  routePlan,
  sendFixes,
  trailPlan,
} from '../../../../test/navigationHarness';
import { phone } from '../../../../test/phoneMock';

jest.mock('@/services/toasts');
jest.mock('expo-location', () => require('../../../../test/locationTaskMock').expoLocation);

describe('with the phone locked', () => {
  async function startLockedWalk() {
    const session = await launchSession();
    await session.startNavigation(routePlan);
    await session.startNavigation(trailPlan);
    AppState.currentState = 'background';
    await sendFixes([0, 0]);
    return session;
  }

  test('announces a lost signal, and releases the timers once stopped', async () => {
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
