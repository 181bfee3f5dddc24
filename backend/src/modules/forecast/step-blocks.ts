import { deflateRawSync, inflateRawSync } from 'node:zlib';

import type { ForecastGrid } from './forecast-grid';
import type { PressureLevel } from './pressure-levels';

// The steps of a run are too large to keep in memory, so they are stored in square blocks of cells.
// A block has one quantized value per cell, variable and step, in that order of nesting.

const BLOCK_SIDE = 4;

/** The first three cover the interval that ends at the step. The others are instantaneous. */
export type StepVariable =
  | 'precipitationMm'
  | 'gustKmh'
  | 'stormLevel'
  | 'temperatureC'
  | 'windKmh'
  | 'cloudCover'
  | 'dewPointDepressionC'
  | 'snowDepthCm'
  | 'freezingLevelKm'
  | `wind${PressureLevel}Kmh`;

export interface StepLayout {
  variables: StepVariable[];
  /** Ascending. */
  timesMs: number[];
}

export interface StepBlock {
  blockIndex: number;
  data: Buffer;
}

function countBlockColumns({ columnCount }: ForecastGrid): number {
  return Math.ceil(columnCount / BLOCK_SIDE);
}

export function countBlocks(grid: ForecastGrid): number {
  return countBlockColumns(grid) * Math.ceil(grid.rowCount / BLOCK_SIDE);
}

/** Returns the block of a cell, and the cell's index within it. */
export function locateCell(grid: ForecastGrid, cell: number): { blockIndex: number; slot: number } {
  const [row, column] = [Math.floor(cell / grid.columnCount), cell % grid.columnCount];
  return {
    blockIndex:
      Math.floor(row / BLOCK_SIDE) * countBlockColumns(grid) + Math.floor(column / BLOCK_SIDE),
    slot: (row % BLOCK_SIDE) * BLOCK_SIDE + (column % BLOCK_SIDE),
  };
}

/** Returns the cell of each slot of a block, or -1 beyond the edge of the grid. */
export function listBlockCells(grid: ForecastGrid, blockIndex: number): number[] {
  const firstRow = Math.floor(blockIndex / countBlockColumns(grid)) * BLOCK_SIDE;
  const firstColumn = (blockIndex % countBlockColumns(grid)) * BLOCK_SIDE;
  return Array.from({ length: BLOCK_SIDE ** 2 }, (_, slot) => {
    const row = firstRow + Math.floor(slot / BLOCK_SIDE);
    const column = firstColumn + (slot % BLOCK_SIDE);
    return row < grid.rowCount && column < grid.columnCount ? row * grid.columnCount + column : -1;
  });
}

/** Returns the offset in a block of the first step of a cell's variable. */
export function getSeriesOffset(layout: StepLayout, slot: number, variableIndex: number): number {
  return (slot * layout.variables.length + variableIndex) * layout.timesMs.length;
}

export function compressBlock(values: Int16Array): Buffer {
  return deflateRawSync(values, { level: 1 });
}

export function decompressBlock(data: Buffer): Int16Array {
  // A copy, since a pooled Buffer may not be aligned for a typed array.
  return new Int16Array(new Uint8Array(inflateRawSync(data)).buffer);
}
