import { RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';

import { HIGHLIGHT_RGB, SHADOW_RGB } from '../style/palette';
import { interpolateByZoom } from '../style/style-builder';
import type { TerrainGrid } from './terrain-grid';
import type { Viewport } from './viewport';

const MAX_SHADOW_OPACITY = 0.42;
const MAX_HIGHLIGHT_OPACITY = 0.4;

/** Darkens any steep slope, so that those parallel to the light show too. */
const STEEPNESS_WEIGHT = 0.3;

/** Large cells flatten slopes, so low zooms multiply them. */
const EXAGGERATION_BY_ZOOM = { 4: 22, 6: 13, 8: 7, 9: 4.5, 10: 2.4, 12: 1.5, 14: 1, 16: 0.7 };

/** Returns premultiplied RGBA pixels, one per cell, lit from the north-west. Flat ground is clear. */
export function computeHillshade(
  { elevations, size, cellSizePx, lats }: TerrainGrid,
  { zoom, metersPerPixel }: Viewport,
): Buffer {
  const pixels = Buffer.alloc(size * size * 4);
  const exaggeration = interpolateByZoom(zoom, EXAGGERATION_BY_ZOOM);
  const getRiseM = (index: number, stride: number): number =>
    (elevations[index + stride] as number) - (elevations[index - stride] as number);

  for (let row = 1; row < size - 1; row++) {
    const cellSizeM =
      cellSizePx * metersPerPixel * Math.cos((lats[row] as number) * RADIANS_PER_DEGREE);
    const slopeFactor = exaggeration / (2 * cellSizeM);
    for (let index = row * size + 1; index < (row + 1) * size - 1; index++) {
      const eastSlope = getRiseM(index, 1) * slopeFactor;
      const southSlope = getRiseM(index, size) * slopeFactor;
      const squaredSlope = eastSlope * eastSlope + southSlope * southSlope;
      if (!squaredSlope) continue;
      const light =
        ((eastSlope + southSlope) * Math.SQRT1_2 - STEEPNESS_WEIGHT * Math.sqrt(squaredSlope)) /
        Math.sqrt(1 + squaredSlope);
      const opacity = light * (light > 0 ? MAX_HIGHLIGHT_OPACITY : -MAX_SHADOW_OPACITY);
      const color = light > 0 ? HIGHLIGHT_RGB : SHADOW_RGB;
      const alpha = Math.round(255 * opacity);
      pixels[index * 4] = Math.round((color[0] * alpha) / 255);
      pixels[index * 4 + 1] = Math.round((color[1] * alpha) / 255);
      pixels[index * 4 + 2] = Math.round((color[2] * alpha) / 255);
      pixels[index * 4 + 3] = alpha;
    }
  }
  return pixels;
}
