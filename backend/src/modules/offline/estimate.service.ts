import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import type { ArchiveEstimate, ArchiveRequest } from '@vadrouille/domain/offline/archive';
import { MAX_REGION_BYTES, MAX_REGION_TILE_COUNT } from '@vadrouille/domain/offline/limits';
import { countRegionTiles, listRegionTileRanges } from '@vadrouille/domain/offline/region-tiles';
import type { TileScale } from '@vadrouille/domain/tiles/limits';
import { listTiles, type Tile } from '@vadrouille/domain/tiles/tile';
import { sort, sum } from 'd3-array';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { HttpError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { TileSource } from '../tiles/tile-source';
import { listRegionPlaces, type RegionPlaceRow } from './region-places.repository';

export type EstimateArchive = (request: ArchiveRequest) => Promise<ArchiveEstimate>;

const SAMPLE_TILE_COUNT = 32;

/** An overloaded server stops sampling after this long, even during a render. */
export const SAMPLING_TIMEOUT_MS = 5000;
const MIN_SAMPLE_TILE_COUNT = 8;

/** This many tiles stay under `MAX_REGION_BYTES` even at three times the typical size. */
const MAX_UNSAMPLED_TILE_COUNT = 5000;

const CACHED_SAMPLE_COUNT = 20_000;
const MAX_PENDING_ESTIMATE_COUNT = 8;

/** Means on real data. The size of a tile applies only where samples are missing. */
const TYPICAL_TILE_BYTES: Record<TileScale, number> = { 1: 13_000, 2: 32_000 };
const PLACE_BYTES = 8000;
const THUMBNAIL_BYTES = 35_000;
const TRAIL_BYTES_PER_KM = 3000;
const ZIP_ENTRY_HEADER_BYTES = 116;

/** The base of the R2 low-discrepancy sequence. */
const PLASTIC_RATIO = 1.324717957244746;

/** The tiles of lowest rank are spread evenly over any box, and overlapping boxes share them. */
function computeSampleRank({ x, y }: Tile): number {
  return (x / PLASTIC_RATIO + y / PLASTIC_RATIO ** 2) % 1;
}

function selectSampleTiles(bbox: BoundingBox): Tile[] {
  const tiles = listRegionTileRanges(bbox).flatMap(listTiles);
  return sort(tiles, computeSampleRank).slice(0, SAMPLE_TILE_COUNT);
}

function estimatePlaceBytes({ coverPhotoId, trail }: RegionPlaceRow): number {
  const trailBytes = (trail?.distanceKm ?? 0) * TRAIL_BYTES_PER_KM;
  return PLACE_BYTES + trailBytes + (coverPhotoId ? THUMBNAIL_BYTES : 0);
}

export function createBusyError(message: string): HttpError {
  return new HttpError(503, 'offline_busy', message);
}

/** Estimates share one render slot, round-robin, so a live tile waits for at most one sample. */
export function createArchiveEstimator(
  database: Database,
  tileSource: TileSource,
): EstimateArchive {
  const limitConcurrency = pLimit(1);
  const sampleSizes = new LRUCache<string, number, { tile: Tile; scale: TileScale }>({
    max: CACHED_SAMPLE_COUNT,
    fetchMethod: async (_key, _staleSize, { context: { tile, scale } }) => {
      if (limitConcurrency.pendingCount >= MAX_PENDING_ESTIMATE_COUNT) {
        throw createBusyError(`${MAX_PENDING_ESTIMATE_COUNT} estimates are already pending`);
      }
      return limitConcurrency(() => tileSource.measureTile(tile, scale));
    },
  });

  async function measureSampleSizes({ bbox, scale }: ArchiveRequest): Promise<number[]> {
    const version = await tileSource.getVersion();
    const timeout = new Promise<null>((resolve) => {
      setTimeout(resolve, SAMPLING_TIMEOUT_MS, null).unref();
    });
    const sizes: number[] = [];
    for (const tile of selectSampleTiles(bbox)) {
      const key = [version, scale, tile.z, tile.x, tile.y].join();
      const sample = sampleSizes.forceFetch(key, { context: { tile, scale } });
      const size = await Promise.race([timeout, sample]);
      if (size === null) break;
      sizes.push(size);
    }
    return sizes;
  }

  async function measureMeanTileBytes(request: ArchiveRequest, tileCount: number): Promise<number> {
    const sizes = await measureSampleSizes(request);
    if (sizes.length < MIN_SAMPLE_TILE_COUNT && tileCount > MAX_UNSAMPLED_TILE_COUNT) {
      throw createBusyError(`${sizes.length} samples are too few for tileCount (${tileCount})`);
    }
    while (sizes.length < MIN_SAMPLE_TILE_COUNT) sizes.push(TYPICAL_TILE_BYTES[request.scale]);
    return sum(sizes) / sizes.length;
  }

  return async (request) => {
    const tileCount = countRegionTiles(request.bbox);
    if (tileCount > MAX_REGION_TILE_COUNT) {
      const sizeBytes = tileCount * TYPICAL_TILE_BYTES[request.scale];
      return { sizeBytes, tileCount, placeCount: null, isTooLarge: true };
    }
    const [meanTileBytes, places] = await Promise.all([
      measureMeanTileBytes(request, tileCount),
      listRegionPlaces(database, request.bbox),
    ]);
    const sizeBytes = Math.round(
      tileCount * (meanTileBytes + ZIP_ENTRY_HEADER_BYTES) + sum(places, estimatePlaceBytes),
    );
    const isTooLarge = sizeBytes > MAX_REGION_BYTES;
    return { sizeBytes, tileCount, placeCount: places.length, isTooLarge };
  };
}
