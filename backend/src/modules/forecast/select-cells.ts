import { type Coordinates, RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';

import { CELL_TYPE } from './forecast-grid';
import type { ForecastRun } from './forecast-run';

/** Rows and columns searched for land on each side of the cell that is nearest to a point. */
const LAND_SEARCH_RADIUS = 2;

type Surface = Pick<ForecastRun, 'grid' | 'cellTypes'>;

export interface WeightedCell {
  index: number;
  weight: number;
}

/** A point in fractional columns and rows. */
interface GridPosition {
  x: number;
  y: number;
}

function getCellIndex({ grid }: Surface, column: number, row: number): number {
  return column >= 0 && column < grid.columnCount ? row * grid.columnCount + column : -1;
}

function selectBilinearCells(
  surface: Surface,
  { x, y }: GridPosition,
  cellType: number,
): WeightedCell[] | undefined {
  const cells: WeightedCell[] = [];
  let totalWeight = 0;
  for (let row = Math.floor(y); row < y + 1; row++) {
    for (let column = Math.floor(x); column < x + 1; column++) {
      const index = getCellIndex(surface, column, row);
      if (surface.cellTypes[index] !== cellType) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      cells.push({ index, weight });
      totalWeight += weight;
    }
  }
  if (totalWeight === 0) return undefined;
  for (const cell of cells) cell.weight /= totalWeight;
  return cells;
}

function selectNearestLandCell(
  surface: Surface,
  { x, y }: GridPosition,
): WeightedCell[] | undefined {
  const { minLat, latStep, lonStep } = surface.grid;
  const columnWidth = lonStep * Math.cos((minLat + y * latStep) * RADIANS_PER_DEGREE);
  let nearest: WeightedCell[] | undefined;
  let minDistance = Infinity;
  for (let rowShift = -LAND_SEARCH_RADIUS; rowShift <= LAND_SEARCH_RADIUS; rowShift++) {
    for (let columnShift = -LAND_SEARCH_RADIUS; columnShift <= LAND_SEARCH_RADIUS; columnShift++) {
      const column = Math.round(x) + columnShift;
      const row = Math.round(y) + rowShift;
      const index = getCellIndex(surface, column, row);
      if (surface.cellTypes[index] !== CELL_TYPE.land) continue;
      const distance = Math.hypot((x - column) * columnWidth, (y - row) * latStep);
      if (distance >= minDistance) continue;
      minDistance = distance;
      nearest = [{ index, weight: 1 }];
    }
  }
  return nearest;
}

/**
 * Returns the cells that represent `point`, with weights that sum to 1: the land cells around it,
 * else the nearest land cell, else the sea cells around an island that the model lacks.
 * Returns undefined outside the grid.
 */
export function selectCells(surface: Surface, point: Coordinates): WeightedCell[] | undefined {
  const { grid } = surface;
  const x = (point.lon - grid.minLon) / grid.lonStep;
  const y = (point.lat - grid.minLat) / grid.latStep;
  const isInGrid = x > -0.5 && x < grid.columnCount - 0.5 && y > -0.5 && y < grid.rowCount - 0.5;
  if (!isInGrid) return undefined;
  return (
    selectBilinearCells(surface, { x, y }, CELL_TYPE.land) ??
    selectNearestLandCell(surface, { x, y }) ??
    selectBilinearCells(surface, { x, y }, CELL_TYPE.sea)
  );
}
