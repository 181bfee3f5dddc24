import path from 'node:path';

import { MAP_BBOX, type TileScale } from '@vadrouille/domain/tiles/limits';
import { findTileRange, listTiles, type Tile, type TileRange } from '@vadrouille/domain/tiles/tile';
import { LRUCache } from 'lru-cache';
import { pMapIterable } from 'p-map';

import { getConnectionString } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createVersionReader } from './map-version';
import { findMetatile, type RenderRequest, splitByMetatile } from './metatile';
import { MetatileDiskCache } from './metatile-disk-cache';
import { RenderPool } from './render-pool';
import { RenderProcess } from './render-process';

const MEMORY_CACHE_BYTES = 64 * 2 ** 20;
const DISK_CACHE_BYTES = 2 * 2 ** 30;

/** Metatiles that `readTiles` reads from the disk cache ahead of its consumer. */
const READ_AHEAD_COUNT = 4;

/** The tiles of the opening view on a phone, a desktop and a small phone, in that order. */
const OPENING_TILES = [5, 6, 4].flatMap((zoom) => listTiles(findTileRange(MAP_BBOX, zoom)));

type TileSourceDependencies = Pick<
  ServerDependencies,
  'database' | 'storageDirectory' | 'clock' | 'logger'
>;

interface TileFile {
  tile: Tile;
  content: Buffer;
}

export interface TileSource {
  /** Identifies the style and the imported data. A tile never changes within a version. */
  getVersion(): Promise<string>;
  /** Resolves to a PNG file. Rejects with a 503 `HttpError` when it cannot be rendered now. */
  getTile(tile: Tile, scale: TileScale): Promise<Buffer>;
  /** Reads a range with one render at a time, and without filling the memory cache. */
  readTiles(range: TileRange, scale: TileScale): AsyncIterable<TileFile>;
  /** Resolves to a size in bytes. An uncached tile is rendered without its metatile, and not kept. */
  measureTile(tile: Tile, scale: TileScale): Promise<number>;
  /** Caches the opening view and starts the render processes. Logs a failure, and never rejects. */
  warmCache(): Promise<void>;
  /** Ends the render processes, and waits for pending cache writes. */
  close(): Promise<void>;
}

export function getTileCacheDirectory(storageDirectory: string): string {
  return path.join(storageDirectory, 'tile-cache');
}

export function getMetatileKey(version: string, { range, scale }: RenderRequest): string {
  return [version, scale, range.z, range.minX, range.minY].join('-');
}

function extractTile(metatile: Buffer[] | undefined, tile: Tile): Buffer {
  const { tileIndex } = findMetatile(tile);
  const content = metatile?.[tileIndex];
  if (!content) throw new Error(`The metatile has no tile at index ${tileIndex}`);
  return content;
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

  async function renderMetatile(key: string, request: RenderRequest): Promise<Buffer[]> {
    const tiles = await pool.render(request);
    diskCache.enqueueWrite(key, tiles);
    return tiles;
  }

  // Simultaneous fetches of a key share one call of `fetchMethod`.
  const memoryCache = new LRUCache<string, Buffer[], RenderRequest>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: (tiles) => tiles.reduce((byteCount, tile) => byteCount + tile.length, 0),
    ignoreFetchAbort: true,
    fetchMethod: async (key, _staleTiles, { context: request }) =>
      (await diskCache.read(key)) ?? renderMetatile(key, request),
  });

  let isClosed = false;

  async function getTile(tile: Tile, scale: TileScale): Promise<Buffer> {
    const request = { range: findMetatile(tile).range, scale };
    const key = getMetatileKey(await getVersion(), request);
    return extractTile(await memoryCache.fetch(key, { context: request }), tile);
  }

  async function* readTiles(range: TileRange, scale: TileScale): AsyncGenerator<TileFile> {
    const version = await getVersion();
    const cacheReads = pMapIterable(
      splitByMetatile(range),
      async ({ metatileRange, part }) => {
        const request = { range: metatileRange, scale };
        const key = getMetatileKey(version, request);
        return { part, request, key, cachedTiles: await diskCache.read(key) };
      },
      { concurrency: READ_AHEAD_COUNT },
    );
    for await (const { part, request, key, cachedTiles } of cacheReads) {
      const metatile = cachedTiles ?? (await renderMetatile(key, request));
      for (const tile of listTiles(part)) yield { tile, content: extractTile(metatile, tile) };
    }
  }

  async function measureTile(tile: Tile, scale: TileScale): Promise<number> {
    const key = getMetatileKey(await getVersion(), { range: findMetatile(tile).range, scale });
    const metatile = await diskCache.read(key);
    if (metatile) return extractTile(metatile, tile).length;
    const { z, x, y } = tile;
    const range = { z, minX: x, minY: y, maxX: x, maxY: y };
    return Buffer.concat(await pool.render({ range, scale })).length;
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
    pool.startWorkers();
  }

  return {
    getVersion,
    getTile,
    readTiles,
    measureTile,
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
