import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';

import type { RasterGrid } from '../../geography/raster-grid';
import type { Database } from '../../infrastructure/database/database';
import { ImportError } from '../../infrastructure/import-error';
import { BLOCK_CELL_COUNT, BLOCK_SAMPLE_COUNT, countBlocks, encodeBlock } from './elevation-block';
import type { ElevationRaster, RowReader } from './elevation-raster';
import { createBlockReader } from './elevation-sampler';
import { type BlockKey, insertBlocks, replaceElevationModel } from './elevation.repository';
import { createOverviewReader, planLevels } from './overviews';

/** Bounds the memory of one row of blocks. France is 55,000 samples wide at 1 arc second. */
const MAX_SIDE_SAMPLE_COUNT = 100_000;

function assertSupportedGrid({ grid: { lon, lat }, bbox }: ElevationRaster): void {
  if (![lon, lat].every(({ count }) => count >= 2 && count <= MAX_SIDE_SAMPLE_COUNT)) {
    throw new ImportError(
      `the grid (${lon.count} × ${lat.count}) must have 2 to ${MAX_SIDE_SAMPLE_COUNT} samples a side`,
    );
  }
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const isInDegrees = Math.abs(minLon + maxLon) <= 360 && Math.abs(minLat + maxLat) <= 180;
  if (!(isInDegrees && minLon < maxLon && minLat < maxLat)) {
    throw new ImportError(
      `the extent (${bbox.join(', ')}) is not a box of longitudes and latitudes`,
    );
  }
}

function computeResolutionM({ grid, bbox: [, minLat, , maxLat] }: ElevationRaster): number {
  const lonScale = Math.cos(((minLat + maxLat) / 2) * RADIANS_PER_DEGREE);
  return METERS_PER_DEGREE * Math.max(Math.abs(grid.lat.step), Math.abs(grid.lon.step) * lonScale);
}

async function storeLevel(
  database: Database,
  key: Omit<BlockKey, 'blockIndex'>,
  { lon, lat }: RasterGrid,
  readRows: RowReader,
): Promise<void> {
  const blocksPerRow = countBlocks(lon);
  for (let blockRow = 0; blockRow < countBlocks(lat); blockRow++) {
    const startRow = blockRow * BLOCK_CELL_COUNT;
    const values = await readRows(startRow, Math.min(startRow + BLOCK_SAMPLE_COUNT, lat.count));
    const rows = Array.from({ length: values.length / lon.count }, (_value, row) =>
      values.subarray(row * lon.count, (row + 1) * lon.count),
    );
    const blocks = Array.from({ length: blocksPerRow }, async (_value, blockColumn) => {
      const start = blockColumn * BLOCK_CELL_COUNT;
      const window = rows.map((row) => row.subarray(start, start + BLOCK_SAMPLE_COUNT));
      const blockIndex = blockRow * blocksPerRow + blockColumn;
      return { ...key, blockIndex, data: await encodeBlock(window) };
    });
    await insertBlocks(database, await Promise.all(blocks));
  }
}

/** Writes `raster` and its overviews, one row of blocks at a time. */
export async function storeRaster(
  database: Database,
  filePath: string,
  raster: ElevationRaster,
): Promise<void> {
  assertSupportedGrid(raster);
  const model = await replaceElevationModel(database, filePath, {
    resolutionM: computeResolutionM(raster),
    bbox: raster.bbox,
    levels: planLevels(raster.grid),
  });
  const readBlock = createBlockReader(database);
  for (const [level, grid] of model.levels.entries()) {
    const readRows =
      level === 0
        ? raster.readRows
        : createOverviewReader(grid, { model, level: level - 1, readBlock });
    await storeLevel(database, { modelId: model.id, level }, grid, readRows);
  }
}
