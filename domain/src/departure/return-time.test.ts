import { expect, it } from 'vitest';

import { HOUR_MS } from '../units/durations';
import {
  estimateAbsenceMs,
  getDefaultStartMs,
  isDurationMinimum,
  isReturnAssumed,
} from './return-time';

const LOOP = { distanceKm: 10, gainM: 800, lossM: 800, durationMin: 240, isLoop: true };
const CLIMB = { distanceKm: 5, gainM: 1000, lossM: 0, durationMin: 160, isLoop: false };

it.each([
  ['breaks', LOOP, false, 5],
  ['the way back down', CLIMB, true, 6],
  ['one way only', CLIMB, false, 3.5],
  ['four nights for 32 h of walking', { ...LOOP, durationMin: 1920 }, false, 4 * 24 + 8],
])('counts %s', (_name, trail, hasReturn, expectedHours) => {
  expect(estimateAbsenceMs(trail, { hasReturn })).toBe(expectedHours * HOUR_MS);
});

it('assumes a return only for a one-way hike that fits in a day', () => {
  expect(isReturnAssumed(CLIMB)).toBe(true);
  expect(isReturnAssumed(LOOP)).toBe(false);
  expect(isReturnAssumed({ ...CLIMB, longRoute: {} })).toBe(false);
  expect(isReturnAssumed({ ...CLIMB, distanceKm: 40, durationMin: 580 })).toBe(false);
});

it('marks the estimate of a track without elevation as a minimum', () => {
  expect(isDurationMinimum({ ...LOOP, durationMin: null })).toBe(true);
  expect(isDurationMinimum(LOOP)).toBe(false);
});

it('starts at the next half hour today, and at 09:00 on a later day', () => {
  const nowMs = Date.parse('2027-07-14T10:10+02:00');
  expect(getDefaultStartMs('2027-07-14', nowMs)).toBe(Date.parse('2027-07-14T10:30+02:00'));
  expect(getDefaultStartMs('2027-07-16', nowMs)).toBe(Date.parse('2027-07-16T09:00+02:00'));
});

it('starts in the morning when planned just after midnight', () => {
  expect(getDefaultStartMs('2027-07-14', Date.parse('2027-07-14T00:30+02:00'))).toBe(
    Date.parse('2027-07-14T09:00+02:00'),
  );
});
