import { expect, test } from 'vitest';

import { createTileIndex } from './tile-index';

function createTriangle(heightDegrees: number) {
  const ring = [
    [0, 0],
    [40, 0],
    [20, heightDegrees],
    [0, 0],
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } };
}

test('a polygon with no area in tile units is dropped', () => {
  const clipToTile = createTileIndex([0.001, 20].map(createTriangle), {
    extent: 256,
    tolerance: 0,
  });

  const features = clipToTile({ z: 0, x: 0, y: 0 }, (x, y) => [x, -y]);

  expect(features.map(({ geometry }) => geometry.coordinates.length)).toEqual([1]);
});
