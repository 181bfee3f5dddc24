import { groupBy } from '@vadrouille/domain/collections/group-by';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import type { GridAxis, RasterGrid } from '../../geography/raster-grid';
import {
  type BlockPosition,
  countBlocks,
  type ElevationBlock,
  interpolateBlock,
  locateInBlock,
} from './elevation-block';
import type { BlockKey, ElevationModel } from './elevation.repository';

/** An overview may be enlarged this much, since the next finer level has 16 times the blocks. */
const MAX_OVERVIEW_MAGNIFICATION = 1.5;

export type BlockReader = (key: BlockKey) => Promise<ElevationBlock>;

export interface ModelLevel {
  model: ElevationModel;
  /** Index in `model.levels`. */
  level: number;
  readBlock: BlockReader;
}

interface AxisSample {
  outputIndex: number;
  position: BlockPosition;
}

/** Returns the coarsest level that is fine enough for rows `latSpacing` degrees apart, or 0. */
export function selectLevel({ levels }: ElevationModel, latSpacing: number): number {
  const maxStep = latSpacing * MAX_OVERVIEW_MAGNIFICATION;
  const level = levels.findLastIndex((grid) => Math.abs(grid.lat.step) <= maxStep);
  return Math.max(0, level);
}

/** Writes the elevation of the points at `indexes` to `output`, reading each block once. */
export async function fillPoints(
  { model, level, readBlock }: ModelLevel,
  points: readonly Coordinates[],
  indexes: readonly number[],
  output: (number | null)[],
): Promise<void> {
  const grid = model.levels[level] as RasterGrid;
  const samples = indexes.map((index) => {
    const { lon, lat } = points[index] as Coordinates;
    return { index, x: locateInBlock(grid.lon, lon), y: locateInBlock(grid.lat, lat) };
  });
  const blocksPerRow = countBlocks(grid.lon);
  const groups = groupBy(samples, ({ x, y }) => y.blockNumber * blocksPerRow + x.blockNumber);
  for (const [blockIndex, blockSamples] of groups) {
    const block = await readBlock({ modelId: model.id, level, blockIndex });
    for (const { index, x, y } of blockSamples) {
      const elevationM = interpolateBlock(block, x, y);
      if (!Number.isNaN(elevationM)) output[index] = elevationM;
    }
  }
}

/** Groups the `coordinates` from `min` to `max` by block number. */
function groupAxisSamples(
  axis: GridAxis,
  coordinates: readonly number[],
  min: number,
  max: number,
): Map<number, AxisSample[]> {
  const samples = coordinates.flatMap((coordinate, outputIndex) =>
    coordinate >= min && coordinate <= max
      ? { outputIndex, position: locateInBlock(axis, coordinate) }
      : [],
  );
  return groupBy(samples, ({ position }) => position.blockNumber);
}

function fillWindow(
  block: ElevationBlock,
  columns: readonly AxisSample[],
  rows: readonly AxisSample[],
  output: Float32Array,
  outputWidth: number,
): number {
  let filledCount = 0;
  for (const row of rows) {
    for (const column of columns) {
      const index = row.outputIndex * outputWidth + column.outputIndex;
      if (!Number.isNaN(output[index])) continue;
      output[index] = interpolateBlock(block, column.position, row.position);
      if (!Number.isNaN(output[index])) filledCount++;
    }
  }
  return filledCount;
}

/** Fills the NaN cells of `output` that the model covers, and returns their number. */
export async function fillGrid(
  { model, level, readBlock }: ModelLevel,
  lons: readonly number[],
  lats: readonly number[],
  output: Float32Array,
): Promise<number> {
  const grid = model.levels[level] as RasterGrid;
  const [minLon, minLat, maxLon, maxLat] = model.bbox;
  const columnGroups = groupAxisSamples(grid.lon, lons, minLon, maxLon);
  let filledCount = 0;
  for (const [blockRow, rows] of groupAxisSamples(grid.lat, lats, minLat, maxLat)) {
    for (const [blockColumn, columns] of columnGroups) {
      const blockIndex = blockRow * countBlocks(grid.lon) + blockColumn;
      const block = await readBlock({ modelId: model.id, level, blockIndex });
      filledCount += fillWindow(block, columns, rows, output, lons.length);
    }
  }
  return filledCount;
}
