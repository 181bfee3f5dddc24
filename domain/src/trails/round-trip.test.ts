import { describe, expect, it } from 'vitest';

import { appendReturn } from '../departure/append-return';
import { createWalk } from '../departure/walk-weather';
import { computeRoundTrip } from './round-trip';

const CLIMB = { shape: 'one_way', distanceKm: 5, gainM: 900, lossM: 0, durationMin: 150 };

describe('computeRoundTrip', () => {
  it('adds the descent of a line that ends on a summit', () => {
    expect(computeRoundTrip(CLIMB)).toEqual({
      distanceKm: 10,
      gainM: 900,
      durationMin: 255,
      isExpected: true,
    });
  });

  it('does not expect the return of a traverse', () => {
    expect(computeRoundTrip({ ...CLIMB, lossM: 850 })).toMatchObject({
      gainM: 1750,
      isExpected: false,
    });
  });

  it.each([
    { shape: 'out_and_back' },
    { longRoute: { name: 'GR 5' } },
    { isDistanceMinimum: true },
    { isDurationPublished: true },
    { lossM: null },
    { distanceKm: 40, durationMin: 570 },
  ])('returns undefined with %j', (overrides) => {
    expect(computeRoundTrip({ ...CLIMB, ...overrides })).toBeUndefined();
  });
});

it.each([true, false])('plans a climb back to its start (hasProfile: %s)', (hasProfile) => {
  const ends = [
    { distanceM: 0, elevationM: 1000, hours: [] },
    { distanceM: 5000, elevationM: 1900, hours: [] },
  ];
  const climb = { ...CLIMB, profile: hasProfile ? [ends] : [] };
  const { trail, points } = appendReturn(climb, ends, computeRoundTrip(climb));
  const { waypoints } = createWalk(trail, points);

  expect(waypoints).toContainEqual({ distanceM: 5000, elevationM: 1900, elapsedMs: 150 * 60_000 });
  expect(waypoints.at(-1)).toEqual({
    distanceM: 10_000,
    elevationM: 1000,
    elapsedMs: 255 * 60_000,
  });
});
