import crc32 from 'crc-32';

import { clampValue } from '../math/clamp-value';

type Rgb = readonly [red: number, green: number, blue: number];

/** Increment it with any change to the colors, so that phones replace their cached dark tiles. */
export const DARK_PALETTE_VERSION = 2;

const LIGHT_LAND_RGB: Rgb = [244, 240, 228];
/** Lighter than the app's dark surfaces, so that the controls stand out over the map. */
export const DARK_LAND_RGB: Rgb = [44, 53, 50];
const DARK_TEXT_RGB: Rgb = [236, 239, 230];

/** A color of this luma or less becomes `DARK_TEXT_RGB`. */
const LIGHT_TEXT_LUMA = 60;
/** Above 1, areas stay close to the land while lines and text stay bright. */
const CONTRAST_EXPONENT = 1.4;
const ROAD_CONTRAST = 0.3;
const CHROMA_RATIO = 0.55;
/** Luma that dark ground loses for each unit that light ground loses to the hillshade. */
const SHADE_RATIO = 0.32;

/** The PNG signature and the IHDR chunk. */
const PNG_HEADER_BYTES = 33;
/** A chunk has a length and a type before its data, and a CRC after it. */
const FIELD_BYTES = 4;
const PLTE_CHUNK_TYPE = 0x504c5445;

function computeLuma([red, green, blue]: Rgb): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Returns 0 at `start` and 1 at `end`, clamped. */
function normalizeValue(value: number, start: number, end: number): number {
  return clampValue((value - start) / (end - start), 0, 1);
}

/** Returns 1 for land cover under any hillshade, and 0 for text, water and red or brown lines. */
function computeGroundWeight(color: Rgb): number {
  const [red, green, blue] = color;
  const luma = computeLuma(color);
  // The hillshade is bluish: this is 0 for bare land under any amount of it.
  const redness = red - green - 0.12 * luma + 25;
  // It rises in shadow, where the dense contours of a cliff would otherwise look sunlit.
  const lineRedness = 10 + 26 * normalizeValue(luma, 215, 150);
  return (
    normalizeValue(luma, 105, 140) *
    normalizeValue(redness, lineRedness, 4) *
    normalizeValue(blue - green, 10, 4)
  );
}

/**
 * Keeps hue. Ground keeps the order of its lightness, since inverted shadows turn ridges into
 * valleys. Text and lines are inverted, and roads, which are white or yellow, stay light.
 */
function convertToDarkColor(color: Rgb): number[] {
  const [red, , blue] = color;
  const [luma, landLuma] = [computeLuma(color), computeLuma(LIGHT_LAND_RGB)];
  const whiteness = normalizeValue(luma, 245, 255);
  const yellowness = normalizeValue(red - blue, 35, 65) * normalizeValue(red, 215, 240);
  const contrast = Math.max(
    normalizeValue(luma, landLuma, LIGHT_TEXT_LUMA) ** CONTRAST_EXPONENT,
    ROAD_CONTRAST * Math.max(whiteness, yellowness),
  );
  const groundWeight = computeGroundWeight(color) * (1 - Math.max(whiteness, yellowness));
  return ([0, 1, 2] as const).map((index) => {
    const lineOffset = contrast * (DARK_TEXT_RGB[index] - DARK_LAND_RGB[index]);
    const groundOffset = SHADE_RATIO * (luma - landLuma);
    const gray =
      DARK_LAND_RGB[index] + groundWeight * groundOffset + (1 - groundWeight) * lineOffset;
    const chroma = color[index] - luma - (LIGHT_LAND_RGB[index] - landLuma);
    return Math.round(clampValue(gray + CHROMA_RATIO * chroma, 0, 255));
  });
}

/** Returns a copy of an indexed PNG file with a dark palette. No pixel is decoded. */
export function convertToDarkTile(png: Uint8Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(png);
  const view = new DataView(bytes.buffer);
  for (let offset = PNG_HEADER_BYTES; offset < bytes.length;) {
    const typeOffset = offset + FIELD_BYTES;
    const dataOffset = typeOffset + FIELD_BYTES;
    const crcOffset = dataOffset + view.getUint32(offset);
    if (view.getUint32(typeOffset) === PLTE_CHUNK_TYPE) {
      for (let index = dataOffset; index < crcOffset; index += 3) {
        const [red = 0, green = 0, blue = 0] = bytes.subarray(index);
        bytes.set(convertToDarkColor([red, green, blue]), index);
      }
      view.setInt32(crcOffset, crc32.buf(bytes.subarray(typeOffset, crcOffset)));
      return bytes;
    }
    offset = crcOffset + FIELD_BYTES;
  }
  throw new Error('png has no PLTE chunk');
}
