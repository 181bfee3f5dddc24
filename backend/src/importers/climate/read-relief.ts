import {
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { clampValue } from '@vadrouille/domain/math/clamp-value';

import type { GridAxis, RasterGrid } from '../../geography/raster-grid';
import { ImportError, nameFileInErrors } from '../../infrastructure/import-error';
import { type Relief, SHARE_UNITS } from '../../modules/climate/exposure';
import { openGeoTiff } from '../elevation/open-geotiff';
import { createGrid, createLayer, listNodes, MODEL_BBOX } from './model-grid';

const LOCAL_STEP_DEGREES = 0.025;
const REGIONAL_STEP_DEGREES = 0.1;
/** The fit reads the whole model, and gains nothing from cells under about 1 km. */
const MAX_CELL_COUNT = 4_000_000;
const RISE_DISTANCE_M = 10_000;

/** The Gaussian weights of the samples of `axis` around `center`, which sum to 1. */
function listWeights(axis: GridAxis, center: number, sigmaDegrees: number): [number, number][] {
  const position = (center - axis.start) / axis.step;
  const sigma = Math.max(0.4, sigmaDegrees / Math.abs(axis.step));
  const weights: [index: number, weight: number][] = [];
  for (let index = Math.floor(position - 3 * sigma); index <= position + 3 * sigma + 1; index++) {
    const weight = Math.exp(-0.5 * ((index - position) / sigma) ** 2);
    weights.push([clampValue(index, 0, axis.count - 1), weight]);
  }
  const total = weights.reduce((sum, [, weight]) => sum + weight, 0);
  return weights.map(([index, weight]) => [index, weight / total]);
}

function computeRelief(grid: RasterGrid, elevationsM: Float32Array): Relief {
  const seaUnits = elevationsM.map((elevationM) => (elevationM > 0 ? 0 : SHARE_UNITS));
  const squares = elevationsM.map((elevationM) => elevationM ** 2);
  const getLonDegrees = (distanceM: number, lat: number): number =>
    distanceM / METERS_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE);

  function computeMean(values: Float32Array, { lat, lon }: Coordinates, sigmaM: number): number {
    const columns = listWeights(grid.lon, lon, getLonDegrees(sigmaM, lat));
    let sum = 0;
    for (const [row, rowWeight] of listWeights(grid.lat, lat, sigmaM / METERS_PER_DEGREE)) {
      for (const [column, weight] of columns) {
        sum += rowWeight * weight * values[row * grid.lon.count + column]!;
      }
    }
    return sum;
  }

  function computeRiseM({ lat, lon }: Coordinates, lonShift: number, latShift: number): number {
    const [end, start] = [1, -1].map((sign) => ({
      lon: lon + sign * lonShift,
      lat: lat + sign * latShift,
    })) as [Coordinates, Coordinates];
    return (
      computeMean(elevationsM, end, RISE_DISTANCE_M) -
      computeMean(elevationsM, start, RISE_DISTANCE_M)
    );
  }

  const localGrid = createGrid(LOCAL_STEP_DEGREES);
  const localValues = listNodes(localGrid).map((node) => [
    computeMean(elevationsM, node, 1500),
    computeMean(elevationsM, node, 3000),
    computeMean(seaUnits, node, 3000),
  ]);
  const regionalGrid = createGrid(REGIONAL_STEP_DEGREES);
  const regionalValues = listNodes(regionalGrid).map((node) => {
    const variance = computeMean(squares, node, 5000) - computeMean(elevationsM, node, 5000) ** 2;
    return [
      computeMean(elevationsM, node, 20_000),
      Math.sqrt(Math.max(0, variance)),
      computeRiseM(node, getLonDegrees(RISE_DISTANCE_M, node.lat), 0),
      computeRiseM(node, 0, RISE_DISTANCE_M / METERS_PER_DEGREE),
      computeMean(seaUnits, node, 10_000),
    ];
  });
  return {
    local: createLayer(localGrid, localValues),
    regional: createLayer(regionalGrid, regionalValues),
  };
}

/** Derives the relief from a GeoTIFF of all France, in which a void or 0 m and below is sea. */
export function readRelief(path: string): Promise<Relief> {
  return nameFileInErrors(path, async () => {
    const { grid, bbox, readRows, close } = await openGeoTiff(path);
    try {
      const [minLon, minLat, maxLon, maxLat] = MODEL_BBOX;
      if (bbox[0] > minLon || bbox[1] > minLat || bbox[2] < maxLon || bbox[3] < maxLat) {
        throw new ImportError(`the box (${bbox.join()}) must contain ${MODEL_BBOX.join()}`);
      }
      const cellCount = grid.lon.count * grid.lat.count;
      if (cellCount > MAX_CELL_COUNT) {
        throw new ImportError(`cell count (${cellCount}) exceeds the limit of ${MAX_CELL_COUNT}`);
      }
      const values = await readRows(0, grid.lat.count);
      return computeRelief(
        grid,
        values.map((elevationM) => (elevationM > 0 ? elevationM : 0)),
      );
    } finally {
      await close?.();
    }
  });
}
