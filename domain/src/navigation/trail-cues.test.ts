import { describe, expect, it } from 'vitest';

import { createTrailPlan, createTurn } from '../../../test/factories/navigation-factory';
import { createTrack, simulateWalk, startTrip } from '../../../test/navigation-trip';

const SQUARE = createTrack('0,0 1000,0 1000,1000 0,1000 0,0');
const WAYS = {
  lengthM: 4000,
  stretches: [
    { startM: 0, endM: 1000, pathType: 'street', name: 'Rue Basse' },
    { startM: 1000, endM: 4000, pathType: 'path' },
  ],
  turns: [
    createTurn([1000, 0], 1000, 'left', 'right'),
    createTurn([1000, 1000], 2000, 'sharp_left', 'sharp_right'),
    createTurn([500, 1000], 2500, 'keep_left', null),
    createTurn([0, 0], 4000, 'keep_right', 'keep_left'),
  ],
};
const AMENITIES = [
  { id: 'spring', kind: 'water', trackDistanceKm: 0.5 },
  { id: 'toilets', kind: 'toilets', trackDistanceKm: 0.6 },
  { id: 'hut', kind: 'hut', trackDistanceKm: 2 },
  { id: 'fountain', kind: 'water', trackDistanceKm: 3 },
];

function startWalk({ track = SQUARE, ways = WAYS, isReversed = false } = {}) {
  const plan = createTrailPlan(track, isReversed);
  return startTrip({ ...plan, trail: { ...plan.trail, ways }, amenities: AMENITIES });
}

const listWarnings = (trip) => trip.announcements.flatMap(({ turn }) => turn ?? []);
const listWarnedTypes = (trip) => listWarnings(trip).map(({ type }) => type);

describe('turn warnings', () => {
  it.each([
    ['in the usual direction', false, [0, 4000], 'left sharp_left keep_left'],
    ['in the reverse direction', true, [0, 4000], 'sharp_right right'],
    ['against the chosen direction', false, [4000, 0], 'sharp_right right'],
    ['when joined midway', false, [2200, 6200], 'keep_left keep_right left sharp_left'],
    ['when joined midway and reversed', false, [1500, -2500], 'right keep_left sharp_right'],
  ])('come once and in time, with noise, %s', (_name, isReversed, waypointsM, expectedTypes) => {
    for (const seed of ['a', 'b', 'c', 'd', 'e']) {
      const trip = startWalk({ isReversed });
      trip.sendFixes(simulateWalk(trip.course, waypointsM, { seed }));

      expect(listWarnedTypes(trip).join(' ')).toBe(expectedTypes);
      for (const { distanceM } of listWarnings(trip)) expect(distanceM).toBeGreaterThan(20);
    }
  });

  it('name the way that follows, and resume after a restart', () => {
    const trip = startWalk({ isReversed: true });
    trip.followPath('0,0 0,1000 1000,1000 1000,300');
    trip.restartApp();

    expect(trip.followPath('1000,300 1000,200').nextTurn).toMatchObject({
      type: 'right',
      wayName: 'Rue Basse',
      distanceM: expect.closeTo(200, -1),
    });
  });

  it('follow a walker who turns back', () => {
    const trip = startWalk();
    trip.followPath('0,0 1000,0 1000,700 1000,0 800,0');
    expect(listWarnedTypes(trip)).toEqual(['left', 'right']);
  });

  it('are absent far from a turn, and off the trail', () => {
    const trip = startWalk();
    expect(trip.followPath('0,0 300,0').nextTurn).toBeNull();
    expect(trip.followPath('300,0 900,0 900,-100').nextTurn).toBeNull();
  });

  it('tell the two passes of an out-and-back apart, and join close turns', () => {
    const turns = [
      createTurn([500, 0], 500, 'left', 'right'),
      createTurn([500, 30], 530, 'right', 'left'),
      createTurn([1000, 30], 1030, 'u_turn', 'u_turn'),
      createTurn([500, 30], 1530, 'left', 'right'),
      createTurn([500, 0], 1560, 'right', 'left'),
    ];
    const path = '0,0 500,0 500,30 1000,30 500,30 500,0 0,0';
    const trip = startWalk({ track: createTrack(path), ways: { stretches: [], turns } });
    trip.followPath(path);

    expect(listWarnedTypes(trip)).toEqual(['left', 'right', 'u_turn', 'left', 'right']);
    expect(listWarnings(trip)[0].followingType).toBe('right');
  });
});

describe('the next water and hut', () => {
  it.each([
    ['0,0 200,0', 'spring 300, hut 1800'],
    ['0,0 1000,0 1000,1000 400,1000', 'fountain 400'],
    ['0,0 0,500', 'fountain 500, hut 1500'],
    ['0,800 0,200', 'spring 700, hut 2200'],
  ])('after %s are %s', (path, expectedText) => {
    const { nextAmenities } = startWalk().followPath(path);
    const texts = nextAmenities.map(
      ({ amenity, distanceM }) => `${amenity.id} ${Math.round(distanceM / 50) * 50}`,
    );
    expect(texts.join(', ')).toBe(expectedText);
  });
});

describe('a loop joined midway', () => {
  it.each([
    ['40 m from its trailhead', '0,0 0,-400 400,-400 400,40 -400,40 -400,-100 0,0', 1640],
    ['where it crosses its trailhead', '0,0 400,0 400,400 0,400 0,-300 -300,-300 -300,0 0,0', 1600],
  ])('%s ends there in either direction', (_name, path, entryM) => {
    for (const sign of [1, -1]) {
      const trip = startTrip(createTrailPlan(createTrack(path)));
      const waypointsM = [entryM, entryM + sign * trip.course.line.lengthM];
      const unsentCount = trip.sendFixes(simulateWalk(trip.course, waypointsM, { noiseM: 0 }));

      expect(trip.state.hasArrived).toBe(true);
      expect(unsentCount).toBeLessThan(20);
    }
  });
});
