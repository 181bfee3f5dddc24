import { METROPOLITAN_BBOX } from '../../geography/is-in-france';
import type { ForecastGrid } from '../../modules/forecast/forecast-grid';
import type { GribGrid } from './grib/parse-grid';

/** Bounds the memory of a run. France takes 278,281 cells at 0.025°. */
const MAX_CELL_COUNT = 300_000;

export interface GridCrop {
  grid: ForecastGrid;
  /** For each cell, the index of its point in the message. */
  pointIndexes: Int32Array;
  /** The number of leading points that contain every cell. */
  pointCount: number;
}

/** Returns the indexes of an axis whose coordinate is from `min` to `max`, by coordinate. */
function cropAxis(
  count: number,
  getDegrees: (index: number) => number,
  [min, max]: [number, number],
): { index: number; degrees: number }[] {
  const lines = [];
  for (let index = 0; index < count; index++) {
    const degrees = Math.round(getDegrees(index) * 1e6) / 1e6;
    if (degrees >= min && degrees <= max) lines.push({ index, degrees });
  }
  return lines.sort((left, right) => left.degrees - right.degrees);
}

export function cropGridToFrance(source: GribGrid): GridCrop {
  const { firstLon, firstLat, lonStep, latStep } = source;
  const [minLon, minLat, maxLon, maxLat] = METROPOLITAN_BBOX;
  const getLon = (index: number): number => ((firstLon + index * lonStep + 540) % 360) - 180;
  const columns = cropAxis(source.columnCount, getLon, [minLon, maxLon]);
  const rows = cropAxis(source.rowCount, (index) => firstLat + index * latStep, [minLat, maxLat]);
  if (!columns[0] || !rows[0]) {
    throw new Error(`the grid (first point ${firstLat}° N, ${firstLon}° E) does not cover France`);
  }
  const cellCount = columns.length * rows.length;
  if (cellCount > MAX_CELL_COUNT) {
    throw new Error(`cell count over France (${cellCount}) exceeds the limit of ${MAX_CELL_COUNT}`);
  }
  const pointIndexes = new Int32Array(
    rows.flatMap((row) => columns.map((column) => row.index * source.columnCount + column.index)),
  );
  return {
    grid: {
      minLon: columns[0].degrees,
      minLat: rows[0].degrees,
      lonStep,
      latStep: Math.abs(latStep),
      columnCount: columns.length,
      rowCount: rows.length,
    },
    pointIndexes,
    pointCount: pointIndexes.reduce((max, index) => Math.max(max, index)) + 1,
  };
}
