import { describe, expect, it } from 'vitest';

import { computeDistanceM, offsetCoordinates } from '../geo/coordinates';
import { getCoordinates, getLengthM, measureTrack } from '../trails/track';
import { computeOwnDurationMin, computePaceRatio } from './own-pace';
import { trimTrackEnds } from './trim-track-ends';
import { listYearTotals } from './yearly-totals';

function createWalk(movingTimeMin, { startedAt = '2027-06-01T08:00:00Z', ...figures } = {}) {
  return {
    trail: { distanceKm: 5, gainM: 400, durationMin: 100, ...figures },
    outing: { startedAt, movingTimeS: movingTimeMin * 60 },
  };
}

describe('the own pace', () => {
  it('is the median of three walks or more', () => {
    const walks = [createWalk(80), createWalk(200)];
    expect(computePaceRatio(walks)).toBeNull();
    expect(computePaceRatio([...walks, createWalk(120)])).toBeCloseTo(1.2);
  });

  it('leaves out rides, planned walks and walks without an estimate', () => {
    const unusableWalks = [
      createWalk(10),
      createWalk(100, { durationMin: null }),
      { trail: createWalk(100).trail },
    ];
    expect(computePaceRatio([createWalk(80), createWalk(90), ...unusableWalks])).toBeNull();
  });

  it('scales the formula, and never treats an unknown climb as flat', () => {
    const trail = { distanceKm: 4, gainM: 400, lossM: 400, durationMin: 300 };
    expect(computeOwnDurationMin(trail, 1.25)).toBe(135);
    expect(computeOwnDurationMin({ ...trail, gainM: null }, 1.25)).toBeNull();
  });
});

it('totals the recorded walks of each year, from the latest', () => {
  const walks = [
    createWalk(30, { startedAt: '2026-08-01T08:00:00Z', gainM: null }),
    createWalk(60),
    createWalk(90),
    { trail: createWalk(100).trail },
  ];
  expect(listYearTotals(walks)).toMatchObject([
    { year: 2027, distanceKm: 10, gainM: 800, movingTimeS: 9000 },
    { year: 2026, distanceKm: 5, gainM: null, movingTimeS: 1800 },
  ]);
});

describe('trimTrackEnds', () => {
  const origin = { lon: 6, lat: 45 };
  const createSegment = (...eastsM) =>
    eastsM.map((eastM) => [offsetCoordinates(origin, eastM, 0).lon, origin.lat, eastM]);

  it('cuts inside an edge, and across segments', () => {
    const track = trimTrackEnds([createSegment(0, 150), createSegment(160, 600, 1010)]);
    expect(track).toHaveLength(1);
    expect(getLengthM(measureTrack(track))).toBeCloseTo(600, 1);
    expect(computeDistanceM(origin, getCoordinates(track[0][0]))).toBeCloseTo(210, 1);
    expect(track[0][0][2]).toBeCloseTo(210, 1);
  });

  it('counts from the last return to each end', () => {
    const [points] = trimTrackEnds([createSegment(0, 100, 0, 1500, 3000, 2800, 3000)]);
    const [startM, endM] = [points[0], points.at(-1)].map((point) =>
      computeDistanceM(origin, getCoordinates(point)),
    );
    expect(startM).toBeCloseTo(200, 0);
    expect(endM).toBeCloseTo(2800, 0);
    expect(getLengthM(measureTrack([points]))).toBeCloseTo(2600, 0);
  });

  it('leaves nothing of a track under 400 m', () => {
    expect(trimTrackEnds([createSegment(0, 200, 390)])).toEqual([]);
  });
});
