import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';

import { type GridAxis, listAxisCoordinates, type RasterGrid } from '../../geography/raster-grid';
import type { Layer } from '../../modules/climate/layer';

/** Metropolitan France with Corsica. A point outside takes the values of the nearest edge. */
export const MODEL_BBOX: BoundingBox = [-5.25, 41.25, 9.75, 51.25];

export function createGrid(step: number): RasterGrid {
  const [minLon, minLat, maxLon, maxLat] = MODEL_BBOX;
  function createAxis(start: number, end: number): GridAxis {
    return { start, step, count: Math.round((end - start) / step) + 1 };
  }
  return { lon: createAxis(minLon, maxLon), lat: createAxis(minLat, maxLat) };
}

export function listNodes(grid: RasterGrid): Coordinates[] {
  const lons = listAxisCoordinates(grid.lon);
  return listAxisCoordinates(grid.lat).flatMap((lat) => lons.map((lon) => ({ lon, lat })));
}

export function createLayer(grid: RasterGrid, nodeValues: readonly number[][]): Layer {
  const values = Int16Array.from(nodeValues.flat(), Math.round);
  return { grid, channelCount: values.length / nodeValues.length, values };
}
