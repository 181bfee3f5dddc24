import type { BoundingBox, Coordinates } from '@vadrouille/domain/geo/coordinates';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../infrastructure/database/database';
import { decodeBlock, type ElevationBlock } from './elevation-block';
import { type ElevationModel, listElevationModels, readBlockData } from './elevation.repository';
import { type BlockReader, fillGrid, fillPoints, selectLevel } from './sample-model';

/** The coarsest resolution at which a model describes a place or a trail. */
export const FINE_RESOLUTION_M = 100;

/** 34 MB of decoded blocks. */
const CACHED_BLOCK_COUNT = 256;

export const WORLD_BBOX: BoundingBox = [-180, -90, 180, 90];

interface SamplingOptions {
  /** Coarser models are ignored. By default, every model is used. */
  maxResolutionM?: number;
}

interface PointSamplingOptions extends SamplingOptions {
  /** The result of `listElevationModels`, which saves its query. */
  models?: readonly ElevationModel[];
}

/** Elevations in metres, interpolated bilinearly in the finest model that has no void there. */
export interface ElevationSampler {
  /** Returns one elevation per point, or null where none is stored. */
  samplePoints(
    points: readonly Coordinates[],
    options?: PointSamplingOptions,
  ): Promise<(number | null)[]>;
  /**
   * Returns one row per latitude and one column per longitude, with NaN where none is stored. Both
   * lists are sorted, in either direction and at any spacing. A wide spacing reads overviews.
   */
  sampleGrid(
    lons: readonly number[],
    lats: readonly number[],
    options?: SamplingOptions,
  ): Promise<Float32Array>;
  /** Returns the box of each model. */
  listCoverage(options?: SamplingOptions): Promise<BoundingBox[]>;
}

export function createBlockReader(database: Database): BlockReader {
  const cache = new LRUCache<string, ElevationBlock>({ max: CACHED_BLOCK_COUNT });
  return async (key) => {
    const cacheKey = `${key.modelId}/${key.level}/${key.blockIndex}`;
    const block = cache.get(cacheKey) ?? decodeBlock(await readBlockData(database, key));
    cache.set(cacheKey, block);
    return block;
  };
}

function getRange(sortedValues: readonly number[]): [min: number, max: number] {
  const ends = [sortedValues[0] ?? 0, sortedValues.at(-1) ?? 0];
  return [Math.min(...ends), Math.max(...ends)];
}

/** A sampler caches blocks and sees later imports, so it may live as long as `database`. */
export function createElevationSampler(database: Database): ElevationSampler {
  const readBlock = createBlockReader(database);
  return {
    async samplePoints(points, { maxResolutionM, models } = {}): Promise<(number | null)[]> {
      if (points.length === 0) return [];
      const tree = new Flatbush(points.length);
      for (const { lon, lat } of points) tree.add(lon, lat);
      tree.finish();

      const bbox = [tree.minX, tree.minY, tree.maxX, tree.maxY] as const;
      const output = points.map((): number | null => null);
      for (const model of models ?? (await listElevationModels(database, bbox, maxResolutionM))) {
        const indexes = tree.search(...model.bbox, (index) => output[index] === null);
        await fillPoints({ model, level: 0, readBlock }, points, indexes, output);
      }
      return output;
    },

    async sampleGrid(lons, lats, { maxResolutionM } = {}): Promise<Float32Array> {
      const [[minLon, maxLon], [minLat, maxLat]] = [getRange(lons), getRange(lats)];
      const bbox = [minLon, minLat, maxLon, maxLat] as const;
      const latSpacing = (maxLat - minLat) / Math.max(1, lats.length - 1);
      const output = new Float32Array(lons.length * lats.length).fill(NaN);
      let missingCount = output.length;
      for (const model of await listElevationModels(database, bbox, maxResolutionM)) {
        if (missingCount === 0) break;
        const level = selectLevel(model, latSpacing);
        missingCount -= await fillGrid({ model, level, readBlock }, lons, lats, output);
      }
      return output;
    },

    async listCoverage({ maxResolutionM } = {}): Promise<BoundingBox[]> {
      const models = await listElevationModels(database, WORLD_BBOX, maxResolutionM);
      return models.map((model) => model.bbox);
    },
  };
}
