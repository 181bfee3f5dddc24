import { expect, test } from 'vitest';

import { computeVisibleBoundingBox, constrainCamera, fitBoundingBox, offsetCamera } from './camera';

const SIZE = { width: 400, height: 800 };
const center = { lon: 6, lat: 45 };

test('a fitted box touches the insets of its tighter axis', () => {
  const camera = fitBoundingBox([2, 45, 4, 46], SIZE, { insets: { left: 200 } });
  const [minLon, minLat, maxLon, maxLat] = computeVisibleBoundingBox(camera, SIZE);
  expect([minLon, maxLon]).toEqual([expect.closeTo(0), expect.closeTo(4)]);
  expect(minLat).toBeLessThan(45);
  expect(maxLat).toBeGreaterThan(46);
});

test('a box without area is fitted at maxZoom', () => {
  expect(fitBoundingBox([6, 45, 6, 45], SIZE, { maxZoom: 15 })).toEqual({
    center: { lon: expect.closeTo(6), lat: expect.closeTo(45) },
    zoom: 15,
  });
});

test('a top inset moves the camera ahead of its target, along the bearing', () => {
  const camera = offsetCamera({ center, zoom: 8, bearing: 90 }, { top: 400 });
  expect(camera.center).toEqual({ lon: expect.closeTo(7.1), lat: expect.closeTo(45) });
});

test('a bearing of 90 degrees swaps the sides of the visible box', () => {
  const rotated = computeVisibleBoundingBox({ center, zoom: 8, bearing: 90 }, SIZE);
  const expected = computeVisibleBoundingBox({ center, zoom: 8 }, { width: 800, height: 400 });
  expect(rotated).toEqual(expected.map((degrees) => expect.closeTo(degrees)));
});

test('a camera outside the map is constrained to its edge', () => {
  expect(constrainCamera({ center: { lon: -74, lat: 40 }, zoom: 30 })).toEqual({
    center: { lon: -12, lat: 40 },
    zoom: 18,
    bearing: 0,
  });
});
