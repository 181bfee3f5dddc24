import { expect, it } from 'vitest';

import { readRegionalLand } from './bundled-geography';
import { createPolygonIndex } from './polygon-index';

const landIndex = createPolygonIndex(readRegionalLand());

it.each([
  ['Bourges', 47.08, 2.4, true],
  ['Corsica', 42.2, 9.1, true],
  ['Great Britain, which extends past MAP_BBOX', 52, -1, true],
  ['Zealand, which extends past MAP_BBOX', 55.5, 11.6, true],
  ['the Channel', 50.2, -1, false],
])('classifies %s as land or sea', (_name, lat, lon, expectedIsLand) => {
  expect(landIndex.findContaining({ lat, lon }) !== undefined).toBe(expectedIsLand);
});
