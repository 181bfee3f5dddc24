import { expect, it } from 'vitest';

import { offsetCoordinates } from '../geo/coordinates';
import { measureTrack } from './track';
import { classifyTrackShape } from './track-shape';

// prettier-ignore
it.each([
  ['one_way', 'a line', [[0, 0], [3000, 0]]],
  ['loop', 'a triangle', [[0, 0], [3000, 0], [0, 2000], [0, 0]]],
  ['loop', 'the two banks of a canal', [[0, 0], [3000, 0], [3000, 80], [0, 80], [0, 0]]],
  ['loop', 'a tour of a pond', [[0, 0], [120, 0], [120, 30], [0, 30], [0, 0]]],
  ['loop', 'a loop with a short stem', [[0, 0], [1000, 0], [3000, 0], [2000, 1500], [1000, 0], [0, 0]]],
  ['out_and_back', 'a return 15 m aside', [[0, 0], [3000, 0], [3000, 15], [0, 15]]],
  ['out_and_back', 'a return around a summit', [[0, 0], [3000, 0], [3200, 100], [3200, -100], [3000, 0], [0, 0]]],
])('gives %s for %s', (expected, _title, vertices) => {
  const points = vertices.map(([eastM, northM]) => {
    const { lon, lat } = offsetCoordinates({ lon: 6, lat: 45 }, eastM, northM);
    return [lon, lat];
  });
  expect(classifyTrackShape(measureTrack([points]))).toBe(expected);
});
