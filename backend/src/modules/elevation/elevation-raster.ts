import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';

import type { RasterGrid } from '../../geography/raster-grid';

/** Returns whole rows of elevations in metres, from `startRow` to `endRow` exclusive. */
export type RowReader = (startRow: number, endRow: number) => Promise<Float32Array>;

/** An open elevation file. A void is any value for which `isValidElevation` is false. */
export interface ElevationRaster {
  grid: RasterGrid;
  bbox: BoundingBox;
  readRows: RowReader;
  close?: () => Promise<void>;
}
