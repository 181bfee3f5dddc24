import { promisify } from 'node:util';
import { constants, deflate, inflateSync } from 'node:zlib';

import { type AxisPosition, type GridAxis, locateOnAxis } from '../../geography/raster-grid';

// These constants define the stored format: changing one needs a migration.

/** Cells per side of a block. */
export const BLOCK_CELL_COUNT = 256;

/** Samples per side. Adjacent blocks share an edge, so an interpolation reads one block. */
export const BLOCK_SAMPLE_COUNT = BLOCK_CELL_COUNT + 1;

/** A sample is stored in decimetres above `BASE_ELEVATION_M`, and 0 is a void. */
const BASE_ELEVATION_M = -500;
const UNITS_PER_METER = 10;
const MAX_STORED_VALUE = 0xffff;

export type ElevationBlock = Uint16Array;

/** `index` is relative to the block numbered `blockNumber` along the axis. */
export interface BlockPosition extends AxisPosition {
  blockNumber: number;
}

export function countBlocks(axis: GridAxis): number {
  return Math.ceil((axis.count - 1) / BLOCK_CELL_COUNT);
}

export function locateInBlock(axis: GridAxis, coordinate: number): BlockPosition {
  const { index, fraction } = locateOnAxis(axis, coordinate);
  const blockNumber = Math.floor(index / BLOCK_CELL_COUNT);
  return { blockNumber, index: index % BLOCK_CELL_COUNT, fraction };
}

/** False for NaN and for the no-data values that files use undeclared, such as -9999. */
function isValidElevation(elevationM: number): boolean {
  const value = (elevationM - BASE_ELEVATION_M) * UNITS_PER_METER;
  return value >= 1 && value <= MAX_STORED_VALUE;
}

/** Encodes up to `BLOCK_SAMPLE_COUNT` rows as deflated little-endian differences. */
export function encodeBlock(rowsM: readonly Float32Array[]): Promise<Buffer> {
  const differences = new DataView(new ArrayBuffer(2 * BLOCK_SAMPLE_COUNT ** 2));
  let previous = 0;
  for (let row = 0; row < BLOCK_SAMPLE_COUNT; row++) {
    for (let column = 0; column < BLOCK_SAMPLE_COUNT; column++) {
      const elevationM = rowsM[row]?.[column] ?? NaN;
      const value = isValidElevation(elevationM)
        ? Math.round((elevationM - BASE_ELEVATION_M) * UNITS_PER_METER)
        : 0;
      differences.setUint16(2 * (row * BLOCK_SAMPLE_COUNT + column), value - previous, true);
      previous = value;
    }
  }
  return promisify(deflate)(differences, { level: constants.Z_BEST_SPEED });
}

export function decodeBlock(data: Buffer): ElevationBlock {
  const bytes = inflateSync(data);
  const differences = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const block = new Uint16Array(BLOCK_SAMPLE_COUNT ** 2);
  for (let index = 0, value = 0; index < block.length; index++) {
    value = (value + differences.getUint16(2 * index, true)) & MAX_STORED_VALUE;
    block[index] = value;
  }
  return block;
}

/** Interpolates bilinearly between the valid corners. Returns NaN when voids outweigh them. */
export function interpolateBlock(block: ElevationBlock, x: AxisPosition, y: AxisPosition): number {
  let sum = 0;
  let weightSum = 0;
  for (let row = 0; row < 2; row++) {
    for (let column = 0; column < 2; column++) {
      const value = block[(y.index + row) * BLOCK_SAMPLE_COUNT + x.index + column];
      if (!value) continue;
      const weight = (row ? y.fraction : 1 - y.fraction) * (column ? x.fraction : 1 - x.fraction);
      sum += weight * value;
      weightSum += weight;
    }
  }
  return weightSum < 0.5 ? NaN : sum / weightSum / UNITS_PER_METER + BASE_ELEVATION_M;
}
