import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeCircleBoundingBox } from './circle';
import { computeDistanceM, isInBoundingBox } from './coordinates';

it.each([
  ['France', [-5, 41, 10, 51]],
  ['the globe', [-180, -90, 180, 90]],
])('bounds every point of a circle in %s', (_title, [minLon, minLat, maxLon, maxLat]) => {
  const createDegrees = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const point = fc.record({
    lon: createDegrees(minLon, maxLon),
    lat: createDegrees(minLat, maxLat),
  });
  const property = fc.property(point, point, (center, edge) => {
    const bbox = computeCircleBoundingBox(center, computeDistanceM(center, edge));
    expect(isInBoundingBox(edge, bbox)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
