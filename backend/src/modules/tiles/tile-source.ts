import path from 'node:path';

import { MAP_BBOX, type TileScale } from '@vadrouille/domain/tiles/limits';
import { findTileRange, listTiles, type Tile } from '@vadrouille/domain/tiles/tile';
import { LRUCache } from 'lru-cache';

import { getConnectionString } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../server-dependencies';
import { createVersionReader } from './map-version';
import { findMetatile, type RenderRequest } from './metatile';
import { MetatileDiskCache } from './metatile-disk-cache';
import { RenderPool } from './render-pool';
import { RenderProcess } from './render-process';

const MEMORY_CACHE_BYTES = 64 * 2 ** 20;
const DISK_CACHE_BYTES = 2 * 2 ** 30;

/** The tiles of the opening view on a phone, a desktop and a small phone, in that order. */
const OPENING_TILES = [5, 6, 4].flatMap((zoom) => listTiles(findTileRange(MAP_BBOX, zoom)));

type TileSourceDependencies = Pick<
  ServerDependencies,
  'database' | 'storageDirectory' | 'clock' | 'logger'
>;

export interface TileSource {
  /** Identifies the style and the imported data. A tile never changes within a version. */
  getVersion(): Promise<string>;
  /** Resolves to a PNG file. Rejects with a 503 `HttpError` when it cannot be rendered now. */
  getTile(tile: Tile, scale: TileScale): Promise<Buffer>;
  /** Caches the opening view and starts a render process. Logs a failure, and never rejects. */
  warmCache(): Promise<void>;
  /** Ends the render processes, and waits for pending cache writes. */
  close(): Promise<void>;
}

export function getTileCacheDirectory(storageDirectory: string): string {
  return path.join(storageDirectory, 'tile-cache');
}

/** Reads tiles from memory, then from disk, then from render processes started at first use. */
export function createTileSource(dependencies: TileSourceDependencies): TileSource {
  const { database, storageDirectory, logger } = dependencies;
  const getVersion = createVersionReader(dependencies);
  const directory = getTileCacheDirectory(storageDirectory);
  const pool = new RenderPool(
    () => new RenderProcess(getConnectionString(database), directory),
    logger,
  );
  const diskCache = new MetatileDiskCache(directory, DISK_CACHE_BYTES, logger);

  // Simultaneous fetches of a key share one call of `fetchMethod`.
  const memoryCache = new LRUCache<string, Buffer[], RenderRequest>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: (tiles) => tiles.reduce((byteCount, tile) => byteCount + tile.length, 0),
    ignoreFetchAbort: true,
    fetchMethod: async (key, _staleTiles, { context: request }) => {
      const cachedTiles = await diskCache.read(key);
      if (cachedTiles) return cachedTiles;
      const tiles = await pool.render(request);
      diskCache.enqueueWrite(key, tiles);
      return tiles;
    },
  });

  let isClosed = false;

  async function getTile(tile: Tile, scale: TileScale): Promise<Buffer> {
    const { range, tileIndex } = findMetatile(tile);
    const key = [await getVersion(), scale, range.z, range.minX, range.minY].join('-');
    const content = (await memoryCache.fetch(key, { context: { range, scale } }))?.[tileIndex];
    if (!content) throw new Error(`Metatile (${key}) has no tile at index ${tileIndex}`);
    return content;
  }

  /** Sequential, so that a user's request waits for at most one of these renders. */
  async function loadOpeningTiles(): Promise<void> {
    for (const scale of [2, 1] as const) {
      for (const tile of OPENING_TILES) {
        if (isClosed) return;
        await getTile(tile, scale);
        // A tile read from the disk cache starts no render process.
        if (!pool.hasWorkers()) await pool.render({ range: findMetatile(tile).range, scale });
      }
    }
  }

  return {
    getVersion,
    getTile,
    warmCache: () =>
      loadOpeningTiles().catch((error: unknown) => {
        if (!isClosed) logger.warn({ err: error }, 'Tile cache warm-up failed');
      }),
    async close(): Promise<void> {
      isClosed = true;
      await pool.close();
      await diskCache.flush();
    },
  };
}
