import { TILE_SIZE_PX } from '@vadrouille/domain/tiles/limits';
import { getTileOrigin } from '@vadrouille/domain/tiles/tile';

import { type ElevationSampler, FINE_RESOLUTION_M } from '../../elevation/elevation-sampler';
import { OVERVIEW_RELIEF_MAX_ZOOM } from '../style/ground-layers';
import type { Viewport } from './viewport';

/** Cells outside each edge of the viewport, so that neighbouring metatiles join without a seam. */
export const MARGIN_CELL_COUNT = 6;

/** A square of elevations at cell centres, by row from the north. NaN where none is stored. */
export interface TerrainGrid {
  elevations: Float32Array;
  size: number;
  cellSizePx: number;
  lats: number[];
}

/** Applies a 1-2-1 kernel along one axis, which hides the facets of the source grid. */
function smoothAxis(values: Float32Array, stride: number): Float32Array {
  const output = new Float32Array(values.length).fill(NaN);
  for (let index = stride; index < values.length - stride; index++) {
    const value = values[index] as number;
    const sum = (values[index - stride] as number) + 2 * value + (values[index + stride] as number);
    output[index] = Math.max(0, Number.isNaN(sum) ? value : sum / 4);
  }
  return output;
}

/** Resolves to null when no elevation is stored in `viewport`. */
export async function readTerrainGrid(
  sampler: ElevationSampler,
  { range, zoom, sizePx }: Viewport,
): Promise<TerrainGrid | null> {
  const cellSizePx = zoom >= 15 ? 8 : zoom >= 13 ? 4 : 2;
  const size = sizePx / cellSizePx + 2 * MARGIN_CELL_COUNT;
  const diagonal = Array.from({ length: size }, (_, index) => {
    const offset = ((index - MARGIN_CELL_COUNT + 0.5) * cellSizePx) / TILE_SIZE_PX;
    return getTileOrigin({ z: zoom, x: range.minX + offset, y: range.minY + offset });
  });
  const lons = diagonal.map(({ lon }) => lon);
  const lats = diagonal.map(({ lat }) => lat);
  const maxResolutionM = zoom > OVERVIEW_RELIEF_MAX_ZOOM ? FINE_RESOLUTION_M : undefined;
  const samples = await sampler.sampleGrid(lons, lats, { maxResolutionM });
  if (samples.every(Number.isNaN)) return null;
  return { elevations: smoothAxis(smoothAxis(samples, 1), size), size, cellSizePx, lats };
}
