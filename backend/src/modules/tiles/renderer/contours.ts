import { extent, range } from 'd3-array';
import { contours } from 'd3-contour';
import type { Feature, Position } from 'geojson';

import { MARGIN_CELL_COUNT, type TerrainGrid } from './terrain-grid';
import type { Viewport } from './viewport';

/** Metres between contours, and between the labelled index contours. */
const INTERVALS_BY_ZOOM: Record<number, [intervalM: number, indexIntervalM: number]> = {
  12: [100, 500],
  13: [50, 250],
  14: [20, 100],
  15: [20, 100],
  16: [10, 50],
};

/** d3 closes each ring along the edges of the grid and of its voids: those parts are removed. */
function splitAtVoids(ring: Position[], { elevations, size }: TerrainGrid): Position[][] {
  const hasElevation = (x: number, y: number): boolean =>
    Math.min(x, y) >= 2 &&
    Math.max(x, y) < size - 2 &&
    !Number.isNaN(elevations[Math.floor(y) * size + Math.floor(x)]);
  const lines: Position[][] = [];
  let line: Position[] | undefined;
  for (const position of ring) {
    const [x, y] = position as [number, number];
    if (
      hasElevation(x - 1, y) &&
      hasElevation(x + 1, y) &&
      hasElevation(x, y - 1) &&
      hasElevation(x, y + 1)
    ) {
      if (!line) lines.push((line = []));
      line.push(position);
    } else {
      line = undefined;
    }
  }
  return lines.filter(({ length }) => length > 1);
}

/** Returns contour lines in Web Mercator. Index contours have a `label`. */
export function computeContours(grid: TerrainGrid, viewport: Viewport): Feature[] {
  const intervals = INTERVALS_BY_ZOOM[viewport.zoom];
  if (!intervals) return [];
  const [intervalM, indexIntervalM] = intervals;
  const [minM = 0, maxM = 0] = extent(grid.elevations);
  const [west, , , north] = viewport.extent;
  const cellSizeM = grid.cellSizePx * viewport.metersPerPixel;
  const projectPosition = ([x = 0, y = 0]: Position): Position => [
    Math.round((west + (x - MARGIN_CELL_COUNT) * cellSizeM) * 4) / 4,
    Math.round((north - (y - MARGIN_CELL_COUNT) * cellSizeM) * 4) / 4,
  ];

  const generator = contours().size([grid.size, grid.size]);
  const firstM = (Math.floor(minM / intervalM) + 1) * intervalM;
  return range(firstM, maxM, intervalM).flatMap((elevationM) =>
    generator
      .contour(grid.elevations as unknown as number[], elevationM)
      .coordinates.flat()
      .flatMap((ring) => splitAtVoids(ring, grid))
      .map((line) => ({
        type: 'Feature',
        properties: { label: elevationM % indexIntervalM === 0 ? `${elevationM} m` : '' },
        geometry: { type: 'LineString', coordinates: line.map(projectPosition) },
      })),
  );
}
