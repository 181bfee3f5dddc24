import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { locateOnAxis, type RasterGrid } from '../../geography/raster-grid';

/** `channelCount` values for each node of `grid`, in row-major order. */
export interface Layer {
  grid: RasterGrid;
  channelCount: number;
  values: Int16Array;
}

export interface ClimateSite extends Coordinates {
  elevationM: number;
}

/** Adds the bilinear interpolation of `layer`, multiplied by `factor`, to one sum per channel. */
export function addLayer(sums: number[], layer: Layer, point: Coordinates, factor: number): void {
  const { grid, values } = layer;
  const x = locateOnAxis(grid.lon, point.lon);
  const y = locateOnAxis(grid.lat, point.lat);
  for (let row = 0; row < 2; row++) {
    for (let column = 0; column < 2; column++) {
      const weight = (row ? y.fraction : 1 - y.fraction) * (column ? x.fraction : 1 - x.fraction);
      const offset = ((y.index + row) * grid.lon.count + x.index + column) * sums.length;
      for (let index = 0; index < sums.length; index++) {
        sums[index] =
          (sums[index] as number) + factor * weight * (values[offset + index] as number);
      }
    }
  }
}
