import { type Coordinates, METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { pairs } from 'd3-array';
import type { Feature, Polygon } from 'geojson';

export const CELL_M = 200;

/** The Channel and Atlantic coasts. The cells are square at 47.3° N, and within 8% elsewhere. */
const [MIN_LON, MIN_LAT, MAX_LON, MAX_LAT] = [-5.5, 43.25, 2.7, 51.25];
const LAT_STEP = CELL_M / METERS_PER_DEGREE;
const LON_STEP = LAT_STEP / Math.cos((47.3 * Math.PI) / 180);

export const COLUMN_COUNT = Math.ceil((MAX_LON - MIN_LON) / LON_STEP);
const ROW_COUNT = Math.ceil((MAX_LAT - MIN_LAT) / LAT_STEP);
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;

/** A step costs 5 along an axis and 7 along a diagonal, so a cell is 5 units wide. */
export const COST_UNIT_M = CELL_M / 5;
const STEPS = [-1, 0, 1]
  .flatMap((row) => [-1, 0, 1].map((column) => ({ row: row * COLUMN_COUNT, column })))
  .filter(({ row, column }) => row || column)
  .map((step) => ({ ...step, cost: step.row && step.column ? 7 : 5 }));
export const UNREACHED = 0xffff;

function convertToGrid([lon = 0, lat = 0]: number[]): [x: number, y: number] {
  return [(lon - MIN_LON) / LON_STEP, (lat - MIN_LAT) / LAT_STEP];
}

export function getCellIndex({ lon, lat }: Coordinates): number {
  const [x, y] = convertToGrid([lon, lat]);
  return Math.floor(y) * COLUMN_COUNT + Math.floor(x);
}

export function getCellCenter(cellIndex: number): Coordinates {
  return {
    lon: MIN_LON + ((cellIndex % COLUMN_COUNT) + 0.5) * LON_STEP,
    lat: MIN_LAT + (Math.floor(cellIndex / COLUMN_COUNT) + 0.5) * LAT_STEP,
  };
}

/** Returns 1 for each cell of land or of the grid's border. A thin isthmus stays closed. */
export function rasterizeLand(lands: readonly Feature<Polygon>[]): Uint8Array {
  const isLand = new Uint8Array(CELL_COUNT);
  const crossingsByRow = Array.from({ length: ROW_COUNT }, (): number[] => []);
  const rings = lands.flatMap(({ geometry }) => geometry.coordinates);
  for (const [[x0, y0], [x1, y1]] of rings.flatMap((ring) => pairs(ring.map(convertToGrid)))) {
    for (let row = Math.ceil(Math.min(y0, y1) - 0.5); row + 0.5 < Math.max(y0, y1); row++) {
      crossingsByRow[row]?.push(x0 + ((row + 0.5 - y0) / (y1 - y0)) * (x1 - x0));
    }
    const sampleCount = Math.ceil(2 * Math.hypot(x1 - x0, y1 - y0)) || 1;
    for (let index = 0; index <= sampleCount; index++) {
      const x = Math.floor(x0 + ((x1 - x0) * index) / sampleCount);
      const y = Math.floor(y0 + ((y1 - y0) * index) / sampleCount);
      if (x >= 0 && x < COLUMN_COUNT) isLand[y * COLUMN_COUNT + x] = 1;
    }
  }
  crossingsByRow.forEach((crossings, row) => {
    const cells = isLand.subarray(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT);
    const columns = crossings.sort((left, right) => left - right).map((x) => Math.max(0, x + 0.5));
    for (let index = 0; index < columns.length; index += 2) {
      cells.fill(1, columns[index], columns[index + 1]);
    }
    if (row === 0 || row === ROW_COUNT - 1) cells.fill(1);
    cells[0] = cells[COLUMN_COUNT - 1] = 1;
  });
  return isLand;
}

interface Propagation {
  /** In units of `COST_UNIT_M`, or `UNREACHED`. */
  costs: Uint16Array;
  /** The index of the nearest source. */
  sourceIndexes: Uint32Array;
}

/** Dijkstra's algorithm with a bucket queue, from every cell of `sources` at once. */
export function propagateDistances(
  sources: readonly { cellIndex: number; rangeM: number }[],
  isPassable: (cellIndex: number) => boolean,
): Propagation {
  const costs = new Uint16Array(CELL_COUNT).fill(UNREACHED);
  const sourceIndexes = new Uint32Array(CELL_COUNT);
  const buckets: (number[] | undefined)[] = [sources.map(({ cellIndex }) => cellIndex)];
  sources.forEach(({ cellIndex }, index) => {
    costs[cellIndex] = 0;
    sourceIndexes[cellIndex] = index;
  });
  for (let cost = 0; cost < buckets.length; cost++) {
    for (const cell of buckets[cost] ?? []) {
      if (costs[cell] !== cost) continue;
      const maxCost = sources[sourceIndexes[cell]!]!.rangeM / COST_UNIT_M;
      for (const { row, column, cost: stepCost } of STEPS) {
        const [next, nextCost] = [cell + row + column, cost + stepCost];
        if (nextCost > maxCost || !(nextCost < costs[next]!) || !isPassable(next)) continue;
        // A diagonal step must not pass between two impassable cells.
        if (row && column && !isPassable(cell + row) && !isPassable(cell + column)) continue;
        costs[next] = nextCost;
        sourceIndexes[next] = sourceIndexes[cell]!;
        (buckets[nextCost] ??= []).push(next);
      }
    }
    buckets[cost] = undefined;
  }
  return { costs, sourceIndexes };
}
