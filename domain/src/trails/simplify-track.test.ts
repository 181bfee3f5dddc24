import { expect, it } from 'vitest';

import { METERS_PER_DEGREE } from '../geo/coordinates';
import { simplifyTrack } from './simplify-track';
import { computePointDistanceM } from './track';
import { densifyTrack } from './track-elevation';

it('keeps every point of a winding path within about 1 m of the simplified line', () => {
  const points = Array.from({ length: 600 }, (_, index) => [
    (15 * Math.sin(index / 20)) / METERS_PER_DEGREE,
    45 + index / 4 / METERS_PER_DEGREE,
  ]);
  const simplified = simplifyTrack([points]);
  const [line] = densifyTrack(simplified, 0.5);
  expect(simplified[0].length).toBeLessThan(60);
  expect(
    points.filter((point) => line.every((other) => computePointDistanceM(point, other) > 1.1)),
  ).toEqual([]);
});

it('keeps segments, elevations and the turning point of an out-and-back line', () => {
  const start = [6, 45, 0];
  const middle = [6, 45.001, 5];
  const end = [6, 45.002];
  expect(
    simplifyTrack([
      [start, middle, end, middle, start],
      [start, end, middle],
    ]),
  ).toEqual([
    [start, end, start],
    [start, end, middle],
  ]);
});
