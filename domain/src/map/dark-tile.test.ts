import sharp from 'sharp';
import { expect, it } from 'vitest';

import { convertToDarkTile, DARK_LAND_RGB } from './dark-tile';

function encodePixels(hexColors, pngOptions) {
  const raw = { width: hexColors.length, height: 1, channels: 3 };
  return sharp(Buffer.from(hexColors.join(''), 'hex'), { raw })
    .png(pngOptions)
    .toBuffer();
}

const sumChannels = ([red, green, blue]) => red + green + blue;

it('gives a valid PNG file with dark land, blue water, lighter roads and light text', async () => {
  const hexColors = ['F4F0E4', 'B4D6E6', 'D6C9B6', 'FFFFFF', 'FBEDB9', '1D211E'];
  const lightTile = await encodePixels(hexColors, { palette: true });
  const lightTileCopy = Buffer.from(lightTile);

  const pixels = await sharp(convertToDarkTile(lightTile)).removeAlpha().raw().toBuffer();

  const [land, water, building, minorRoad, secondaryRoad, text] = hexColors.map((_, index) => [
    ...pixels.subarray(3 * index, 3 * index + 3),
  ]);
  expect(land).toEqual(DARK_LAND_RGB);
  expect(water[2] - water[0]).toBeGreaterThan(30);
  for (const road of [minorRoad, secondaryRoad]) {
    expect(sumChannels(road)).toBeGreaterThan(sumChannels(building) + 60);
  }
  expect(Math.min(...text)).toBeGreaterThan(210);
  expect(lightTile).toEqual(lightTileCopy);
});

it.each([
  ['bare land', [244, 240, 228]],
  ['forest', [194, 217, 178]],
  ['rock', [226, 221, 211]],
  ['a glacier', [234, 245, 249]],
])('darkens %s with the hillshade, and keeps a path light', async (_name, groundRgb) => {
  const shadowRgb = [44, 62, 58];
  const hexColors = [0, 0.1, 0.2, 0.3, 0.4].map((opacity) =>
    Buffer.from(
      groundRgb.map((value, index) => value + opacity * (shadowRgb[index] - value)),
    ).toString('hex'),
  );
  const lightTile = await encodePixels(['B3342B', ...hexColors], { palette: true });

  const [path, ...slopes] = await sharp(convertToDarkTile(lightTile))
    .removeAlpha()
    .grayscale()
    .raw()
    .toBuffer();

  expect(path).toBeGreaterThan(160);
  slopes.slice(1).forEach((gray, index) => expect(gray).toBeLessThan(slopes[index]));
});

it('rejects a PNG file without a palette', async () => {
  const png = await encodePixels(['F4F0E4'], { palette: false });
  expect(() => convertToDarkTile(png)).toThrow('png has no PLTE chunk');
});
