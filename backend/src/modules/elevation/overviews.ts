import { type GridAxis, listAxisCoordinates, type RasterGrid } from '../../geography/raster-grid';
import { BLOCK_SAMPLE_COUNT } from './elevation-block';
import type { RowReader } from './elevation-raster';
import { fillGrid, type ModelLevel } from './sample-model';

/** Ratio of the cell sizes of two successive levels. */
const REDUCTION_FACTOR = 4;

/** An overview sample is the mean of the finer level at these offsets, in overview cells. */
const SUBSAMPLE_OFFSETS = [-0.25, 0.25];

/** Keeps both ends of the axis, so that the overviews of adjacent files still meet. */
function reduceAxis({ start, step, count }: GridAxis): GridAxis {
  const cellCount = Math.ceil((count - 1) / REDUCTION_FACTOR);
  return { start, step: (step * (count - 1)) / cellCount, count: cellCount + 1 };
}

/** Returns `grid` and its overviews, down to the first that fits in one block. */
export function planLevels(grid: RasterGrid): RasterGrid[] {
  if (Math.max(grid.lon.count, grid.lat.count) <= BLOCK_SAMPLE_COUNT) return [grid];
  return [grid, ...planLevels({ lon: reduceAxis(grid.lon), lat: reduceAxis(grid.lat) })];
}

function listShiftedCoordinates(axis: GridAxis): number[][] {
  return SUBSAMPLE_OFFSETS.map((offset) =>
    listAxisCoordinates({ ...axis, start: axis.start + offset * axis.step }),
  );
}

/** Computes the rows of `grid` from a stored level, so no level is ever whole in memory. */
export function createOverviewReader(grid: RasterGrid, finerLevel: ModelLevel): RowReader {
  return async (startRow, endRow) => {
    const sums = new Float32Array((endRow - startRow) * grid.lon.count);
    const counts = new Uint8Array(sums.length);
    const subsamples = new Float32Array(sums.length);
    for (const lats of listShiftedCoordinates(grid.lat)) {
      for (const lons of listShiftedCoordinates(grid.lon)) {
        await fillGrid(finerLevel, lons, lats.slice(startRow, endRow), subsamples.fill(NaN));
        subsamples.forEach((elevationM, index) => {
          if (Number.isNaN(elevationM)) return;
          sums[index] = (sums[index] as number) + elevationM;
          counts[index] = (counts[index] as number) + 1;
        });
      }
    }
    return sums.map((sum, index) => sum / (counts[index] as number));
  };
}
