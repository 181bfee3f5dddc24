import { readdir, truncate, utimes } from 'node:fs/promises';
import path from 'node:path';

import { listTiles } from '@vadrouille/domain/tiles/tile';
import { beforeEach, expect, test, vi } from 'vitest';

import { createDataDirectory } from '../../../../test/factories/data-directory-factory';
import { createLogger } from '../../infrastructure/logger';
import { findMetatile } from './metatile';
import { MetatileDiskCache } from './metatile-disk-cache';
import { RenderPool } from './render-pool';
import { createTileSource } from './tile-source';
import { readMapDataHash } from './tiles.repository';

const logger = createLogger('silent');
const render = vi.fn(async ({ range }) =>
  listTiles(range).map(({ x, y }) => Buffer.from(`${x}/${y}`)),
);

vi.mock('../../infrastructure/database/database', () => ({ getConnectionString: vi.fn() }));
vi.mock('./tiles.repository', () => ({ readMapDataHash: vi.fn(async () => 'hash') }));
vi.mock('./render-process', () => ({
  RenderProcess: class {
    render = render;
    terminate = vi.fn();
  },
}));
beforeEach(() => void vi.resetAllMocks());

const TILE = { z: 16, x: 5, y: 6 };

async function createSource(directory?: string) {
  const storageDirectory = directory ?? (await createDataDirectory({}));
  let nowMs = 0;
  const clock = { getNow: () => new Date((nowMs += 2000)) };
  return { ...createTileSource({ storageDirectory, clock, logger }), storageDirectory };
}

test('simultaneous requests for the tiles of a metatile share one render', async () => {
  const source = await createSource();
  const tiles = listTiles({ z: 16, minX: 4, minY: 8, maxX: 7, maxY: 11 });
  const contents = await Promise.all(tiles.map((tile) => source.getTile(tile, 1)));
  await source.close();
  expect(contents.map(String)).toEqual(tiles.map(({ x, y }) => `${x}/${y}`));
  expect(render).toHaveBeenCalledOnce();
});

test('the warm-up caches the opening view, and starts a renderer even when it is cached', async () => {
  const source = await createSource();
  await source.warmCache();
  render.mockClear();
  await source.getTile({ z: 5, x: 15, y: 12 }, 2);
  await source.getTile({ z: 6, x: 32, y: 22 }, 1);
  await source.close();
  expect(render).not.toHaveBeenCalled();

  const restartedSource = await createSource(source.storageDirectory);
  await restartedSource.warmCache();
  await restartedSource.close();
  expect(render).toHaveBeenCalledOnce();
});

test('the disk cache outlives a restart, and a truncated file is rendered again', async () => {
  const storageDirectory = await createDataDirectory({});
  async function readAfterRestart() {
    const source = await createSource(storageDirectory);
    expect(String(await source.getTile(TILE, 1))).toBe('5/6');
    await source.close();
  }
  await readAfterRestart();
  await readAfterRestart();
  expect(render).toHaveBeenCalledOnce();

  const directory = path.join(storageDirectory, 'tile-cache');
  for (const fileName of await readdir(directory))
    await truncate(path.join(directory, fileName), 20);
  await readAfterRestart();
  expect(render).toHaveBeenCalledTimes(2);
});

test('without the database, cached tiles are served and others give 503', async () => {
  const source = await createSource();
  await source.getTile(TILE, 1);
  vi.mocked(readMapDataHash).mockRejectedValue(new Error('Connection terminated'));
  render.mockRejectedValue(new Error('Connection terminated'));
  expect(String(await source.getTile(TILE, 1))).toBe('5/6');
  await expect(source.getTile(TILE, 2)).rejects.toMatchObject({ statusCode: 503 });

  vi.resetAllMocks();
  expect(String(await source.getTile(TILE, 2))).toBe('5/6');
  await source.close();
});

test('the render queue runs its newest request first, and rejects its oldest when full', async () => {
  const limits = { workerCount: 1, queueLength: 2, rejectionDelayMs: 0 };
  const pool = new RenderPool(() => ({ render }), logger, limits);
  const results = await Promise.allSettled(
    [0, 4, 8, 12].map((x) => pool.render(findMetatile({ ...TILE, x }))),
  );
  expect(results.map(({ reason }) => reason?.statusCode ?? 200)).toEqual([200, 503, 200, 200]);
  expect(render.mock.calls.map(([{ range }]) => range.minX)).toEqual([0, 12, 8]);
});

test('the disk cache evicts the least recently used files', async () => {
  const directory = await createDataDirectory({});
  const cache = new MetatileDiskCache(directory, 500_000, logger);
  for (let index = 0; index < 15; index++) {
    cache.enqueueWrite(`${index}`, [Buffer.alloc(49_000)]);
    await cache.flush();
    await utimes(path.join(directory, `${index}`), index, index);
    await cache.read('0');
  }
  const keys = (await readdir(directory)).map(Number).sort((left, right) => left - right);
  expect(keys).toEqual([0, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
});

test('simultaneous renders use the workers that the pool has started in advance', async () => {
  const createWorker = vi.fn(() => ({ render, terminate: vi.fn() }));
  const pool = new RenderPool(createWorker, logger, { workerCount: 3, queueLength: 9 });
  pool.startWorkers();
  expect(createWorker).toHaveBeenCalledTimes(3);
  const request = { range: findMetatile(TILE).range, scale: 1 };
  await Promise.all(Array.from({ length: 5 }, () => pool.render(request)));
  expect(createWorker).toHaveBeenCalledTimes(3);
});
