import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { METERS_PER_DEGREE } from '../geo/coordinates';
import { splitDuration } from './duration';
import { densifyTrack, hasUsableElevation } from './track-elevation';
import { computeTrailStatistics } from './trail-statistics';

function createPoint(distanceM, elevationM) {
  return [6, 45 + distanceM / METERS_PER_DEGREE, elevationM];
}

/** Returns a northward segment. `getElevationM` receives each point's distance and index. */
function createSegment(lengthM, getElevationM, { spacingM = 10, offsetM = 0 } = {}) {
  return Array.from({ length: lengthM / spacingM + 1 }, (_, index) =>
    createPoint(offsetM + index * spacingM, getElevationM(index * spacingM, index)),
  );
}

function computeForSegment(lengthM, getElevationM, { spacingM, ...attributes } = {}) {
  return computeTrailStatistics([createSegment(lengthM, getElevationM, { spacingM })], attributes);
}

describe('elevation', () => {
  it.each([5, 20, 80, 100])(
    'gives 108 min for 4 km and 400 m each way, a point every %i m',
    (spacingM) => {
      const getElevationM = (distanceM) => 1400 - Math.abs(distanceM - 2000) / 5;
      expect(computeForSegment(4000, getElevationM, { spacingM })).toMatchObject({
        distanceKm: 4,
        gainM: 400,
        lossM: 400,
        durationMin: 108,
        maxSlopePct: 20,
        avgSlopePct: 20,
        highestPoint: { elevationM: 1400, distanceM: expect.closeTo(2000) },
        lowestPoint: { elevationM: 1000 },
        figureSource: 'track',
        isApproximate: false,
      });
    },
  );

  it('keeps summits and valleys that fall between two profile points', () => {
    const statistics = computeForSegment(
      3180,
      (distanceM) => 500 + Math.abs((distanceM % 1060) - 530) / 10,
    );
    expect(statistics).toMatchObject({ gainM: 159, lossM: 159, maxSlopePct: 10 });
  });

  it('ignores noise that alternates by 3 m', () => {
    const statistics = computeForSegment(1000, (_, index) => 100 + 3 * (index % 2));
    expect(statistics).toMatchObject({ gainM: 0, lossM: 0 });
  });

  it('finds a climb of 384 m under noise of ±4 m', () => {
    const { gainM } = computeForSegment(
      4000,
      (distanceM, index) => 1471 + 0.096 * distanceM + (index % 2 ? 4 : -4),
    );
    expect(Math.abs(gainM / 384 - 1)).toBeLessThan(0.05);
  });

  it('adds up 100 steps of 1 m', () => {
    expect(computeForSegment(1000, (_, index) => index).gainM).toBe(100);
  });

  it('stays under a slope of 10% with a 6 m spike and a repeated point', () => {
    const points = createSegment(1000, (_, index) => (index === 50 ? 106 : 100));
    const { maxSlopePct } = computeTrailStatistics([points.toSpliced(20, 0, points[20])]);
    expect(maxSlopePct).toBeLessThan(10);
  });

  it('averages a summit that is recorded on the edge of a cliff', () => {
    const { maxSlopePct } = computeForSegment(
      2000,
      (distanceM) => 1000 - Math.abs(distanceM - 1000) / 5 + (distanceM >= 1000 ? 50 : 0),
    );
    expect(maxSlopePct).toBeGreaterThan(20);
    expect(maxSlopePct).toBeLessThan(70);
  });

  it('has no maximum slope when the profile is steeper than any path', () => {
    const statistics = computeForSegment(2000, (distanceM) => (distanceM < 1000 ? 1000 : 1230));
    expect(statistics).toMatchObject({ maxSlopePct: null, gainM: 230, difficulty: 'hard' });
  });

  it.each([[[50]], [[40, 41, 42]], [[0, 1]], [[100]]])(
    'removes a drop to 0 m at points %j',
    (indexes) => {
      const statistics = computeForSegment(1000, (_, index) =>
        indexes.includes(index) ? 0 : 1500,
      );
      expect(statistics).toMatchObject({ gainM: 0, lossM: 0, lowestPoint: { elevationM: 1500 } });
    },
  );

  it('counts neither the length nor the height of a gap between segments', () => {
    const statistics = computeTrailStatistics([
      createSegment(1000, (distanceM) => 1000 + distanceM / 10),
      createSegment(1000, (distanceM) => 1700 + distanceM / 10, { offsetM: 11_000 }),
    ]);
    expect(statistics).toMatchObject({ distanceKm: 2, gainM: 200, maxSlopePct: 10 });
    expect(statistics.profile.map(([first]) => Math.round(first.distanceM))).toEqual([0, 1000]);
  });

  it.each([
    [[undefined, undefined, 220, 230], 10],
    [[220, -32768, -9999, 230], 10],
    [[-1, 0, 0, 6], 7],
  ])('reads the elevations %j as a gain of %i m', (elevationsM, gainM) => {
    expect(computeForSegment(300, (_, index) => elevationsM[index], { spacingM: 100 }).gainM).toBe(
      gainM,
    );
  });

  it.each([
    ['absent', () => undefined],
    ['0 everywhere', () => 0],
    ['absent from half of the track', (distanceM) => (distanceM < 1000 ? 500 : undefined)],
    ['steeper than any path', (distanceM) => 500 + 2 * distanceM],
  ])('is unknown, not flat, when it is %s', (_, getElevationM) => {
    expect(hasUsableElevation([createSegment(2000, getElevationM)])).toBe(false);
    expect(computeForSegment(2000, getElevationM)).toMatchObject({
      distanceKm: 2,
      gainM: null,
      durationMin: null,
      difficulty: null,
      figureSource: null,
      profile: [],
    });
  });

  it("uses the publisher's statistics only without elevation", () => {
    const published = { gainM: 150, durationMin: 90, difficulty: 'easy' };
    expect(computeForSegment(2000, () => undefined, { published })).toMatchObject({
      ...published,
      lossM: null,
      figureSource: 'publisher',
    });
    expect(computeForSegment(2000, () => 500, { published })).toMatchObject({
      gainM: 0,
      durationMin: 24,
    });
  });

  it.each([
    [{ gainM: 150, lossM: 110 }, 13],
    [{ gainM: 150 }, null],
  ])("derives the average slope of 2 km from the publisher's %j", (published, expected) => {
    expect(computeForSegment(2000, () => undefined, { published }).avgSlopePct).toBe(expected);
  });

  it('is level in a tunnel of two stretches under a ridge', () => {
    const stretches = [
      { startM: 500, endM: 1500, isTunnelOrBridge: true },
      { startM: 1500, endM: 2500, isTunnelOrBridge: true, surface: 'paved' },
    ];
    const getTerrainM = (distanceM) => Math.max(1100, 2000 - 0.9 * Math.abs(distanceM - 1500));
    expect(computeForSegment(3000, getTerrainM, { stretches })).toMatchObject({
      gainM: 0,
      highestPoint: { elevationM: 1100 },
    });
  });
});

describe('difficulty', () => {
  it.each([
    [7900, 100, 'easy'],
    [8000, 100, 'moderate'],
    [12_000, 500, 'hard'],
    [18_000, 1000, 'expert'],
    [3000, 550, 'moderate'],
    [300, 44, 'easy'],
    [300, 45, 'moderate'],
    [300, -105, 'hard'],
  ])('of %i m with a change of %i m is %s', (lengthM, changeM, difficulty) => {
    const statistics = computeForSegment(
      lengthM,
      (distanceM) => 500 + (changeM * distanceM) / lengthM,
    );
    expect(statistics.difficulty).toBe(difficulty);
  });

  it.each([
    [1, 'easy', null],
    [2, 'moderate', null],
    [3, 'hard', null],
    [4, 'expert', 'expert'],
  ])('of a T%i stretch is %s, and %s without elevation', (sacScale, ...expected) => {
    const stretches = [{ startM: 0, endM: 100, sacScale }];
    const difficulties = [500, undefined].map(
      (elevationM) => computeForSegment(1000, () => elevationM, { stretches }).difficulty,
    );
    expect(difficulties).toEqual(expected);
  });

  it("is raised by the publisher's grade, and never lowered", () => {
    const published = { difficulty: 'moderate' };
    expect(computeForSegment(1000, () => 500, { published }).difficulty).toBe('moderate');
    expect(computeForSegment(20_000, () => 500, { published }).difficulty).toBe('hard');
  });
});

it.each([
  [710, 290, 'dirt'],
  [600, 400, 'mixed'],
  [450, 450, 'mixed'],
  [100, 100, null],
  [0, 0, null],
])('classifies 1 km with %i m of dirt and %i m of rock as %s', (dirtM, rockM, surface) => {
  const stretches = [
    { startM: 0, endM: dirtM, surface: 'dirt' },
    { startM: dirtM, endM: dirtM + rockM, surface: 'rock' },
  ];
  expect(computeForSegment(1000, () => 500, { stretches }).surface).toBe(surface);
});

it.each([{ spacingM: 110 }, { isSimplified: true }])(
  'rounds an approximate track (%j)',
  (options) => {
    expect(computeForSegment(4400, (distanceM) => 500 + distanceM * 0.03, options)).toMatchObject({
      isApproximate: true,
      distanceKm: 4.5,
      gainM: 130,
      durationMin: 60,
    });
  },
);

it('distinguishes a loop from a one-way track', () => {
  const points = createSegment(400, () => 500);
  expect(computeTrailStatistics([points]).isLoop).toBe(false);
  expect(computeTrailStatistics([[...points, ...points.slice(3).reverse()]]).isLoop).toBe(true);
});

it('splits a duration after rounding it', () => {
  expect(splitDuration(1920)).toEqual({ hours: 32, minutes: 0 });
  expect(splitDuration(119.6)).toEqual({ hours: 2, minutes: 0 });
});

describe('on any track', () => {
  // Steps of up to about 90 m by 20 m, steep enough to include spikes.
  const steps = fc.array(
    fc.noBias(
      fc.tuple(fc.integer({ min: 1000, max: 90_000 }), fc.integer({ min: -2000, max: 2000 })),
    ),
    { minLength: 2, maxLength: 100, size: 'max' },
  );
  const segments = steps.map((changes) => {
    let [distanceM, elevationM] = [0, 4000];
    // The irrational factor avoids lengths that fall exactly on a rounding boundary.
    return changes.map(([lengthMm, heightCm]) =>
      createPoint(
        (distanceM += (lengthMm * Math.PI) / 3000),
        (elevationM += (heightCm * Math.E) / 300),
      ),
    );
  });
  const tracks = fc.array(segments, { minLength: 1, maxLength: 3 });

  it('reversal swaps gain and loss', () => {
    fc.assert(
      fc.property(tracks, (track) => {
        const { distanceKm, gainM, lossM, maxSlopePct } = computeTrailStatistics(track);
        const reversed = computeTrailStatistics(
          track.map((points) => points.toReversed()).reverse(),
        );
        expect(reversed).toMatchObject({ distanceKm, maxSlopePct, gainM: lossM, lossM: gainM });
      }),
    );
  });

  it('repeated points change nothing', () => {
    fc.assert(
      fc.property(tracks, fc.integer({ min: 1, max: 9 }), (track, interval) => {
        const repeated = track.map((points) =>
          points.flatMap((point, index) => (index % interval ? [point] : [point, point, point])),
        );
        expect(computeTrailStatistics(repeated)).toEqual(computeTrailStatistics(track));
      }),
    );
  });

  it('densifying keeps the distance and bounds the spacing', () => {
    fc.assert(
      fc.property(segments, (points) => {
        const [densePoints] = densifyTrack([points], 25);
        const spacingsM = densePoints
          .slice(1)
          .map(([, lat], index) => (lat - densePoints[index][1]) * METERS_PER_DEGREE);
        expect(Math.max(...spacingsM)).toBeLessThan(25.001);
        expect(computeTrailStatistics([densePoints]).distanceKm).toBe(
          computeTrailStatistics([points]).distanceKm,
        );
      }),
    );
  });
});
