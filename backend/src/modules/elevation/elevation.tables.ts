import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

import type { RasterGrid } from '../../geography/raster-grid';

/** One imported file. A changed file gets a new id, so a cached block is never stale. */
export interface ElevationModelsTable {
  id: GeneratedAlways<number>;
  filePath: string;
  /** The longer side of a cell. */
  resolutionM: number;
  bbox: BoundingBox;
  /** The file's own grid, then ever coarser overviews of the same area. */
  levels: JSONColumnType<RasterGrid[]>;
}

export interface ElevationBlocksTable {
  modelId: number;
  level: number;
  /** Row-major index among the blocks of the level. */
  blockIndex: number;
  /** The result of `encodeBlock`. */
  data: Buffer;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    elevationBlocks: ElevationBlocksTable;
    elevationModels: ElevationModelsTable;
  }
}
