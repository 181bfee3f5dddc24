import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createFix, createTrailPlan } from '../../../test/factories/navigation-factory';
import { createTrack, simulateWalk, startTrip } from '../../../test/navigation-trip';
import { listDangerWarnings } from '../dangers/danger-warnings';
import { createCheckpoint } from './checkpoint';
import { createCourse } from './create-course';
import { listDirectionArrows } from './direction-arrows';

const createPlan = (...segments) => createTrailPlan(createTrack(...segments));
const PLANS = {
  loop: createPlan('0,0,1000 1000,0,1300 1000,1000,1400 0,1000,1100 0,0,1000'),
  figureOfEight: createPlan('-500,0 500,0 500,500 0,500 0,-500 -500,-500 -500,0'),
  outAndBack: createPlan('0,0 2000,0 0,0'),
  loopWithAccess: createPlan('0,0 1000,0 1500,0 1500,500 1000,500 1000,0 0,0'),
  linear: createPlan('0,0 2000,0 2000,2000'),
};
/** The length of each of `PLANS`. */
const LENGTH_M = 4000;

/** Matches a value within 5 of `expected`. */
const matchApproximately = (expected) => expect.closeTo(expected, -1);

describe('for any noise, fix rate and restart', () => {
  const assertProperty = (property) => fc.assert(property, { numRuns: 40 });
  const conditions = fc.record({
    seed: fc.nat().map(String),
    noiseM: fc.integer({ min: 0, max: 10 }),
    spacingM: fc.integer({ min: 4, max: 30 }),
    restartShare: fc.double({ min: 0, max: 1, noNaN: true }),
  });
  const entries = fc.integer({ min: 0, max: LENGTH_M - 1 });
  const signs = fc.constantFrom(1, -1);

  /** Returns the trip, and the distance that was still to be walked when it completed. */
  function walkTrail(name, waypointsM, { restartShare, ...options }) {
    const trip = startTrip(PLANS[name]);
    const fixes = simulateWalk(trip.course, waypointsM, options);
    const restartIndex = Math.floor(0.7 * restartShare * fixes.length);
    trip.sendFixes(fixes.slice(0, restartIndex));
    expect(trip.state.hasArrived).toBe(false);
    trip.restartApp();
    const unwalkedM = trip.sendFixes(fixes.slice(restartIndex)) * options.spacingM;
    return { trip, unwalkedM };
  }

  it.each(['loop', 'figureOfEight'])(
    'a %s ends where it is joined, in either direction',
    (name) => {
      assertProperty(
        fc.property(entries, signs, conditions, (entryM, sign, condition) => {
          const { trip, unwalkedM } = walkTrail(
            name,
            [entryM, entryM + sign * LENGTH_M],
            condition,
          );
          const types = trip.listAnnouncementTypes();
          expect(types).toEqual(['on_route', 'arrival']);
          expect(unwalkedM).toBeLessThan(180);
        }),
      );
    },
  );

  it.each(['loop', 'figureOfEight'])('the rest of a %s is the part not walked', (name) => {
    const walks = fc.integer({ min: 200, max: LENGTH_M - 200 });
    assertProperty(
      fc.property(entries, signs, walks, conditions, (entryM, sign, walkedM, condition) => {
        const { trip } = walkTrail(name, [entryM, entryM + sign * walkedM], condition);
        const { direction, remainingDistanceM, walkedDistanceM } = trip.getProgress();
        expect(direction).toBe(sign);
        expect(Math.abs(remainingDistanceM - (LENGTH_M - walkedM))).toBeLessThan(130);
        expect(Math.abs(walkedDistanceM - walkedM)).toBeLessThan(130);
      }),
    );
  });

  it.each(['outAndBack', 'loopWithAccess'])(
    'a lap of %s from anywhere completes after 80%',
    (name) => {
      assertProperty(
        fc.property(entries, signs, conditions, (entryM, sign, condition) => {
          const { trip, unwalkedM } = walkTrail(
            name,
            [entryM, entryM + sign * LENGTH_M],
            condition,
          );
          expect(trip.listAnnouncementTypes()).toContain('arrival');
          expect(trip.listAnnouncementTypes()).not.toContain('wrong_way');
          expect(unwalkedM).toBeLessThan(0.2 * LENGTH_M + 150);
        }),
      );
    },
  );

  it.each(Object.keys(PLANS))(
    'a %s completes from either end, and never by turning back',
    (name) => {
      const turns = fc.array(fc.integer({ min: 20, max: 1400 }), { maxLength: 2 });
      assertProperty(
        fc.property(turns, signs, conditions, (turnsM, sign, condition) => {
          const waypointsM = [0, ...turnsM.flatMap((turnM) => [turnM, 0, 0]), LENGTH_M].map(
            (distanceM) => (sign === 1 ? distanceM : LENGTH_M - distanceM),
          );
          const { trip, unwalkedM } = walkTrail(name, waypointsM, condition);
          expect(trip.state.hasArrived).toBe(true);
          expect(unwalkedM).toBeLessThan(120);
        }),
      );
    },
  );
});

describe('turning back', () => {
  it.each(['outAndBack', 'loop', 'linear'])(
    'leaves the whole %s after 250 m and a return',
    (name) => {
      const trip = startTrip(PLANS[name]);
      expect(trip.followPath('0,0 250,0 0,0')).toMatchObject({
        hasArrived: false,
        reachedEnd: 'start',
        remainingDistanceM: matchApproximately(4000),
      });
      expect(trip.followPath('0,0 400,0')).toMatchObject({
        reachedEnd: null,
        isWrongWay: false,
        remainingDistanceM: matchApproximately(3600),
      });
    },
  );

  it('alerts once, then guides back, and forward again after a second turn', () => {
    const trip = startTrip(PLANS.loop);
    expect(trip.followPath('0,0 900,0 500,0')).toMatchObject({
      hasTurnedBack: true,
      remainingDistanceM: matchApproximately(500),
      remainingGainM: matchApproximately(0),
    });
    expect(trip.followPath('500,0 700,0').remainingDistanceM).toEqual(matchApproximately(3300));
    expect(trip.listAnnouncementTypes()).toEqual([
      'on_route',
      'wrong_way',
      'turned_back',
      'on_route',
    ]);
  });

  it.each([
    [1500, false],
    [1700, true],
  ])('at %i m of a 2,000 m out-and-back, hasArrived is %s at the start', (turnM, expected) => {
    expect(startTrip(PLANS.outAndBack).followPath(`0,0 ${turnM},0 0,0`).hasArrived).toBe(expected);
  });

  it('counts a part once, however often it is walked', () => {
    const trip = startTrip(PLANS.outAndBack);
    expect(trip.followPath(`0,0${' 500,0 0,0'.repeat(5)}`).hasArrived).toBe(false);
  });
});

describe('completion', () => {
  it.each([
    ['linear', '2000,0 2000,2000', 'finish'],
    ['loop', '0,0 500,0 0,500 0,0', 'start'],
    ['outAndBack', '2000,0 0,0', 'start'],
  ])('is not reached on a %s by %s', (name, path, reachedEnd) => {
    const trip = startTrip(PLANS[name]);
    expect(trip.followPath(path)).toMatchObject({ hasArrived: false, reachedEnd });
    expect(trip.announcements.at(-1)).toEqual({ type: 'trail_end', end: reachedEnd });
  });

  it('allows a short cut across a corner, and a gap in the signal', () => {
    const trip = startTrip(PLANS.loop);
    trip.followPath('0,0 800,0 1000,200');
    expect(trip.followPath('200,1000 0,1000 0,0').hasArrived).toBe(true);
  });

  it('counts what a checkpoint without coverage had advanced', () => {
    const trip = startTrip(PLANS.loop, createCheckpoint({ progressM: 3000, joinedAtM: 10 }));
    expect(trip.followPath('0,1000 0,0').hasArrived).toBe(true);
  });
});

describe('joining', () => {
  it('ignores a crossing of the loop on the way to its car park', () => {
    const trip = startTrip(PLANS.loop);
    const progress = trip.followPath('1200,500 500,500 0,0 300,0');
    expect(progress.remainingDistanceM).toEqual(matchApproximately(3700));
  });

  it('leads back to the trailhead of an out-and-back joined far along it', () => {
    const progress = startTrip(PLANS.outAndBack).followPath('500,0 700,0');
    expect(progress.remainingDistanceM).toEqual(matchApproximately(3300));
  });

  it('gives the whole climb of a loop joined half-way and walked backward', () => {
    expect(startTrip(PLANS.loop).followPath('1000,1000 1000,500')).toMatchObject({
      remainingDistanceM: matchApproximately(3500),
      remainingGainM: matchApproximately(400),
      headingDeg: matchApproximately(180),
    });
  });

  it('keeps the chosen direction on an access path whose two recorded passes differ', () => {
    const trip = startTrip(createPlan('0,0 3000,0 3500,0 3500,500 3000,500 3000,20 0,20'));
    expect(trip.followPath('0,20 2900,20').direction).toBe(1);
    expect(trip.followPath('2900,20 3000,20 3000,200').direction).toBe(-1);
    expect(trip.listAnnouncementTypes()).toEqual(['on_route']);
  });

  it.each([
    ['500,1000 0,1000 0,300 0,200', 200],
    ['500,0 0,0 0,100', 200],
  ])('points across the opening of a loop after %s', (path, expectedM) => {
    const trip = startTrip(createPlan('0,0 1000,0 1000,1000 0,1000 0,300'));
    expect(trip.followPath(path).offRoute).toMatchObject({
      reason: 'track_gap',
      distanceM: matchApproximately(expectedM),
    });
  });
});

it('warns of a danger ahead in the direction walked, also past the official start', () => {
  const trip = startTrip(PLANS.loop);
  const progress = trip.followPath('500,0 100,0');
  const [ahead, behind] = [createFix([0, 150]), createFix([300, 0])];
  expect(listDangerWarnings(trip.course, progress, trip.state.fix, [ahead, behind])).toEqual([
    { danger: ahead, distanceM: matchApproximately(250) },
  ]);
});

describe('listDirectionArrows', () => {
  it.each([
    ['loop', { startM: 0, lengthM: 4000, direction: 1 }, [90, 0, 270, 180]],
    ['loop', { startM: 900, lengthM: 1500, direction: -1 }, [270, 0]],
    ['outAndBack', { startM: 0, lengthM: 4000, direction: 1 }, [90, 90]],
    ['outAndBack', { startM: 2100, lengthM: 1900, direction: 1 }, [270, 270]],
  ])('on a %s, %j has the bearings %j', (name, span, expected) => {
    const arrows = listDirectionArrows(createCourse(PLANS[name]), span, 1001);
    expect(arrows.map(({ bearingDeg }) => Math.round(bearingDeg) % 360)).toEqual(expected);
  });
});
