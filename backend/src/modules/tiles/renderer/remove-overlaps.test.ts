import { pairs, sum } from 'd3-array';
import { expect, test } from 'vitest';

import { removeOverlaps } from './remove-overlaps';

const parseLine = (text) => text.split(' ').map((point) => point.split(',').map(Number));

function measureDrawnM(walks, ways = []) {
  const radii = { walkRadiusM: 20, wayRadiusM: 50 };
  const steps = removeOverlaps(walks.map(parseLine), ways.map(parseLine), radii).flatMap((line) =>
    pairs(line, (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1])),
  );
  return Math.round(sum(steps) / 100) * 100;
}

test.each([
  ['a shared path once', ['0,0 1000,0', '1000,8 500,-6 0,8'], [], 1000],
  ['a branch up to the path that it leaves', ['0,0 1000,0', '0,5 500,5 500,700'], [], 1700],
  ['an out-and-back walk once, but for its turnaround', ['0,0 1000,0 0,4'], [], 1100],
  ['both of two crossing walks whole', ['0,0 1000,0', '500,-500 500,500'], [], 2000],
  ['a whole loop', ['0,0 500,0 500,500 0,500 0,0'], [], 2000],
  ['nothing along a way', ['0,30 1000,30'], ['0,0 1000,0'], 0],
  ['the part beyond the end of a way', ['0,10 2000,10'], ['0,0 1000,0'], 1000],
])('draws %s', (_name, walks, ways, expectedM) => {
  expect(measureDrawnM(walks, ways)).toBe(expectedM);
});
