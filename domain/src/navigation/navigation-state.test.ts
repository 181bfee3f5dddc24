import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createFix,
  createRoutePlan,
  createTrailPlan,
} from '../../../test/factories/navigation-factory';
import { createLine } from '../../../test/factories/trail-factory';
import { createTrack, parseOffsets, startTrip } from '../../../test/navigation-trip';
import { computeDistanceM } from '../geo/coordinates';
import { createIndexedLine, getPoseAtDistance, listProjections } from './indexed-line';
import { INITIAL_REROUTE_STATE, isRerouteDue } from './reroute';

/** Matches a value within 5 of `expected`. */
function matchApproximately(expected: number) {
  return expect.closeTo(expected, -1);
}

const loop = createTrailPlan(createTrack('0,0 2500,0 2500,2500 0,2500 0,0'));
const outAndBack = createTrailPlan(createTrack('0,0 2000,0 0,0'));
const route = createRoutePlan(parseOffsets('0,0 1000,0 1000,1000'), 'car');

describe('progress on a trail', () => {
  it.each([10, 200])('leaves a whole loop when the first fix is %i m before its end', (northM) => {
    const trip = startTrip(loop);
    expect(trip.sendFix([0, northM]).remainingDistanceM).toEqual(matchApproximately(10_000));
    expect(trip.followPath(`0,${northM} 0,0 300,0`).progressM).toEqual(matchApproximately(300));
    trip.followPath('300,0 2500,0 2500,2500 0,2500 0,0');
    expect(trip.listAnnouncementTypes()).toEqual(['on_route', 'arrival']);
  });

  it.each([
    ['0,0 500,0', 3500],
    ['0,0 2000,0 500,0', 500],
    ['0,0 1200,0 500,0', 500],
  ])('after %s on an out-and-back leaves %i m, also once restored', (path, expectedM) => {
    const trip = startTrip(outAndBack);
    expect(trip.followPath(path).remainingDistanceM).toEqual(matchApproximately(expectedM));
    expect(trip.listAnnouncementTypes()).toEqual(['on_route']);
    trip.restartApp();
    expect(trip.sendFix([500, 0]).remainingDistanceM).toEqual(matchApproximately(expectedM));
  });

  it('distinguishes both passes of a figure of eight', () => {
    const track = createTrack('-1000,0 1000,0 1000,1000 0,1000 0,-1000 -1000,-1000 -1000,0');
    const trip = startTrip(createTrailPlan(track));
    trip.followPath('-1000,0 -10,0');
    expect(trip.sendFix([0, 15]).progressM).toEqual(matchApproximately(1000));
    expect(trip.followPath('0,0 1000,0 1000,1000 0,1000 0,0').progressM).toEqual(
      matchApproximately(5000),
    );
  });

  it('alerts once on a shortcut, and rejoins after it', () => {
    const trip = startTrip(loop);
    expect(trip.followPath('0,0 1000,0 1000,200').offRoute).toMatchObject({
      reason: 'strayed',
      distanceM: matchApproximately(200),
      bearingDeg: matchApproximately(180),
    });
    expect(trip.followPath('1000,200 1000,2500').progressM).toEqual(matchApproximately(6500));
    expect(trip.listAnnouncementTypes()).toEqual(['on_route', 'off_route', 'on_route']);
  });

  it('does not repeat the alert while the user stays about 50 m away', () => {
    const trip = startTrip(loop);
    trip.followPath('0,0 100,60 200,45 300,60 400,45 500,60');
    expect(trip.listAnnouncementTypes()).toEqual(['on_route', 'off_route']);
  });

  it('continues on the right leg after gaps in the signal', () => {
    const trip = startTrip(outAndBack);
    trip.followPath('0,0 300,0');
    expect(trip.sendFix([1800, 0]).progressM).toEqual(matchApproximately(1800));
    expect(trip.sendFix([600, 0]).progressM).toEqual(matchApproximately(3400));
  });

  it('points across the gap between two segments, which counts for no distance', () => {
    const trip = startTrip(createTrailPlan(createTrack('0,0 1000,0', '1600,0 2600,0')));
    expect(trip.followPath('0,-300 0,-200').offRoute?.reason).toBe('not_joined');
    expect(trip.followPath('0,0 1100,0')).toMatchObject({
      offRoute: { reason: 'track_gap', distanceM: matchApproximately(500) },
      remainingDistanceM: matchApproximately(1000),
    });
    expect(trip.followPath('1100,0 1800,0')).toMatchObject({
      offRoute: null,
      remainingDistanceM: matchApproximately(800),
    });
  });

  it.each([
    [false, { remainingDistanceM: 3000, remainingGainM: 200, remainingDurationS: 61 * 60 }],
    [true, { remainingDistanceM: 1000, remainingGainM: 0, remainingDurationS: 22 * 60 }],
  ])('gives the climb and time left with isReversed %s', (isReversed, expected) => {
    const plan = createTrailPlan(createTrack('0,0,1000 2000,0,1400 4000,0,1300'), isReversed);
    const trip = startTrip(plan);
    expect(trip.getProgress().remainingGainM).toEqual(matchApproximately(isReversed ? 100 : 400));
    expect(trip.sendFix([1000, 0])).toMatchObject({
      profileDistanceM: matchApproximately(1000),
      remainingDistanceM: matchApproximately(expected.remainingDistanceM),
      remainingGainM: matchApproximately(expected.remainingGainM),
      remainingDurationS: matchApproximately(expected.remainingDurationS),
    });
  });

  it('leaves the climb and the ETA unknown without elevation', () => {
    expect(startTrip(loop).getProgress()).toMatchObject({ remainingGainM: null, etaMs: null });
  });

  it.each([
    ['2027-06-21T17:00Z', false],
    ['2027-06-21T18:30Z', true],
    ['2027-06-22T00:30Z', true],
    ['2027-06-22T03:00Z', false],
  ])('for a walk of 88 min from %s, isAfterSunset is %s', (startTime, expected) => {
    const trip = startTrip(createTrailPlan(createTrack('0,0,1000 4000,0,1400')));
    expect(trip.getProgress(Date.parse(startTime)).isAfterSunset).toBe(expected);
  });
});

describe('progress on a route', () => {
  it('counts down to each maneuver, and announces each cue once', () => {
    const trip = startTrip(route);
    expect(trip.followPath('0,0 750,0')).toMatchObject({
      nextManeuver: { index: 1, distanceM: matchApproximately(250) },
      remainingDurationS: expect.closeTo(100, 0),
      headingDeg: matchApproximately(90),
    });
    expect(trip.followPath('750,0 1000,0 1000,980')).toMatchObject({
      hasArrived: true,
      remainingDistanceM: 0,
    });
    expect(trip.announcements).toMatchObject([
      { type: 'maneuver_instruction', maneuver: { type: 'depart' } },
      { type: 'maneuver_alert', maneuver: { type: 'left' } },
      { type: 'maneuver_instruction', maneuver: { type: 'left' } },
      { type: 'maneuver_alert', maneuver: { type: 'arrive' } },
      { type: 'arrival' },
    ]);
  });

  it('has no turn countdown 200 m off the route', () => {
    expect(startTrip(route).followPath('0,0 500,0 500,200')).toMatchObject({
      offRoute: { reason: 'strayed' },
      nextManeuver: null,
      remainingDistanceM: matchApproximately(1500),
    });
  });

  it.each([
    { northM: 54, speedMps: 0, expected: true },
    { northM: 100, speedMps: 0, expected: false },
    { northM: 54, speedMps: 25, expected: false },
  ])(
    'for a place 54 m from the path, hasArrived is $expected at $northM m and $speedMps m/s',
    ({ northM, speedMps, expected }) => {
      const plan = createRoutePlan(parseOffsets('0,0 500,0'));
      const trip = startTrip({
        ...plan,
        destination: { ...plan.destination, ...createFix([500, 54]) },
      });
      for (let count = 0; count < 3; count++) trip.sendFix([500, northM], { speedMps });
      expect(trip.getProgress()).toMatchObject({ hasArrived: expected, isAtDestination: expected });
      expect(trip.listAnnouncementTypes()).toEqual([expected ? 'arrival' : 'off_route']);
    },
  );

  it('does not arrive on passing below the place, with most of the route ahead', () => {
    const trip = startTrip(createRoutePlan(parseOffsets('0,0 1000,0 1000,30 200,30')));
    expect(trip.followPath('0,0 400,0').hasArrived).toBe(false);
  });

  it('arrives on a route without length', () => {
    const trip = startTrip(createRoutePlan(parseOffsets('0,0 0,0')));
    expect(trip.sendFix([5, 0])).toMatchObject({ hasArrived: true, remainingDistanceM: 0 });
  });

  it.each([
    { offsetsM: [300, 300, 300], accuracyM: 2800, expected: false },
    { offsetsM: [49, 49, 49, 49], accuracyM: 5, expected: false },
    { offsetsM: [60, 60, 49, 60, 60], accuracyM: 5, expected: false },
    { offsetsM: [60, 60, 60], accuracyM: 50, expected: true },
  ])(
    'after $offsetsM with accuracyM $accuracyM, isRerouteDue is $expected',
    ({ offsetsM, accuracyM, expected }) => {
      const trip = startTrip(route);
      for (const offsetM of offsetsM) trip.sendFix([500, offsetM], { accuracyM });
      expect(isRerouteDue(trip.state, INITIAL_REROUTE_STATE, 0)).toBe(expected);
    },
  );

  it.each([
    [{}, 4999, false],
    [{}, 5000, true],
    [{ isInFlight: true }, 60_000, false],
    [{ failureCount: 1 }, 9999, false],
    [{ failureCount: 20 }, 30_000, true],
    [{ origin: createFix([500, 100]) }, 60_000, false],
  ])('with %j, %i ms after a request, isRerouteDue is %s', (overrides, nowMs, expected) => {
    const trip = startTrip(route);
    trip.followPath('500,100 530,100');
    const rerouteState = { ...INITIAL_REROUTE_STATE, requestedAtMs: 0, ...overrides };
    expect(isRerouteDue(trip.state, rerouteState, nowMs)).toBe(expected);
  });
});

describe('listProjections', () => {
  it('includes the nearest point of any line', () => {
    const axisM = fc.integer({ min: -150, max: 150 });
    const offsets = fc.tuple(axisM, axisM);
    fc.assert(
      fc.property(
        fc.array(offsets, { minLength: 2, maxLength: 6 }),
        offsets,
        (vertices, offset) => {
          const line = createIndexedLine([createLine(vertices, 100)]);
          const fix = createFix(offset);
          const sampledOffsetsM = Array.from({ length: line.lengthM + 2 }, (_, distanceM) =>
            computeDistanceM(fix, getPoseAtDistance(line, distanceM).point),
          );
          const expectedM = Math.min(...sampledOffsetsM);
          const offsetsM = listProjections(line, fix, expectedM + 1).map(({ offsetM }) => offsetM);
          expect(Math.abs(Math.min(...offsetsM) - expectedM)).toBeLessThan(0.6);
        },
      ),
    );
  });
});
