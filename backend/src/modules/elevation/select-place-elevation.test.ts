import { expect, it } from 'vitest';

import { selectPlaceElevation } from './select-place-elevation';

it.each([
  ['a plausible one', 1100, 1000, 1100],
  ['one in feet', 3609, 1000, 1000],
  ['one above every summit', 6000, 20_000, 1000],
])('checks the recorded altitude of a trailhead: %s', (_title, recordedM, distanceM, expectedM) => {
  const elevation = selectPlaceElevation({
    category: 'trail',
    fineModelM: null,
    sourceM: null,
    recordedM,
    coarseModelM: null,
    listLocalities: () => [{ elevationM: 1000, distanceM }],
    isSeaBeach: false,
    computeMaxEstimateM: () => Infinity,
  });
  expect(elevation).toEqual({ elevationM: expectedM, isElevationEstimated: true });
});

it.each([
  ['a hamlet on its plateau', 45, 1200, 45],
  ['a hamlet far above the sea', 300, 1200, 60],
  ['no hamlet', 300, 9000, 1],
])('estimates a headland that has %s', (_title, elevationM, distanceM, expectedM) => {
  const elevation = selectPlaceElevation({
    category: 'natural_site',
    landform: 'sea_cliff',
    fineModelM: null,
    sourceM: null,
    coarseModelM: 1,
    listLocalities: () => [{ elevationM, distanceM }],
    isSeaBeach: false,
    computeMaxEstimateM: () => 60,
  });
  expect(elevation).toEqual({ elevationM: expectedM, isElevationEstimated: true });
});
