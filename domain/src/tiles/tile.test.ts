import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findTile, findTileRange, getTileOrigin, listTiles } from './tile';

test('findTile follows the XYZ scheme', () => {
  expect(findTile({ lon: 2.2945, lat: 48.8584 }, 16)).toEqual({ z: 16, x: 33_185, y: 22_545 });
  expect(findTile({ lon: 180, lat: -90 }, 4)).toEqual({ z: 4, x: 15, y: 15 });
});

test('a tile contains its own centre', () => {
  fc.assert(
    fc.property(fc.nat(2 ** 16 - 1), fc.nat(2 ** 16 - 1), (x, y) => {
      const center = getTileOrigin({ z: 16, x: x + 0.5, y: y + 0.5 });
      expect(findTile(center, 16)).toEqual({ z: 16, x, y });
    }),
  );
});

test('the tiles of a box are listed row by row', () => {
  const tiles = listTiles(findTileRange([-5, 42, 8, 51], 5));
  expect(tiles.map(({ x, y }) => `${x}/${y}`)).toEqual(['15/10', '16/10', '15/11', '16/11']);
});
