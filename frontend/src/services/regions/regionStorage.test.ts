import 'fake-indexeddb/auto';

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { findTile } from '@vadrouille/domain/tiles/tile';
import { z } from 'zod';

import { createArchiveFiles, zipArchiveFiles } from '../../../../test/factories/archive-factory';
import { createArchiveServer, createStreamResponse } from '../../../test/createArchiveServer';
import { replyWithError, stubHttp } from '../../../test/stubHttp';
import { createApiClient } from '../api/apiClient';
import {
  cancelDownload,
  deleteOrphanedFiles,
  deleteRegion,
  queueDownload,
  saveRegion,
} from './regionActions';
import { getRegionFileUri, readRegionJson, readRegionTile } from './regionFiles';
import { getRegions, regionsStore } from './regionsStore';
import { regionStorage } from './regionStorage';
import { runDownload } from './runDownload';

jest.mock('react-native-zip-archive', () => require('../../../test/zipArchiveMock'));

const phoneStorage = { ...regionStorage };
const webStorage = jest.requireActual('./regionStorage.web').regionStorage;
const AREA = { name: 'Vannes', bbox: [-2.78, 47.627, -2.775, 47.63] };
const TILE = findTile({ lon: -2.777, lat: 47.628 }, 16);
/** Spans several of the chunks in which an archive is stored. */
const LARGE_FILE = Buffer.alloc(2_300_000, 'abcdefg');
const NOT_FOUND_RESPONSE = { status: 404, json: async () => null, headers: new Map() };

const onSettled = jest.fn();
let server;

function createArchive(edition, overrides = {}) {
  const extraFiles = { 'edition.json': String(edition), ...overrides };
  const files = createArchiveFiles(AREA);
  for (const [path, content] of Object.entries(extraFiles)) files.set(path, Buffer.from(content));
  return zipArchiveFiles(files);
}

function replaceBytes(bytes, text, replacement) {
  return Buffer.from(bytes.toString('latin1').replaceAll(text, replacement), 'latin1');
}

function getDownload() {
  return regionsStore.getState().downloads[0];
}

function readEdition() {
  return readRegionJson(getRegions()[0], 'edition.json', z.number());
}

function listRequestedRanges() {
  return fetch.mock.calls.map(([, { headers }]) => headers.Range);
}

async function runQueuedDownload({ signal } = new AbortController()) {
  stubHttp(server.routes);
  const context = { api: createApiClient('https://api.test'), signal };
  const reportError = jest.fn();
  let isFinished = false;
  void runDownload(getDownload().directory, { ...context, reportError, onSettled }).then(
    () => (isFinished = true),
  );
  while (!isFinished) {
    await yieldToEventLoop();
    jest.advanceTimersByTime(500);
  }
  expect(reportError).not.toHaveBeenCalled();
}

/** Saves edition 1, then queues an update to edition 2. */
async function queueUpdate() {
  await runQueuedDownload();
  const [region] = getRegions();
  server.bytes = await createArchive(2);
  queueDownload(region);
  fetch.mockClear();
  return region;
}

async function expectRegionIntact(region) {
  await deleteOrphanedFiles();
  expect(getRegions()).toEqual([region]);
  expect(await readEdition()).toBe(1);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  globalThis.navigator ??= {};
  // Expo's polyfill copies a typed array number by number.
  globalThis.structuredClone = (bytes) => bytes.slice();
});

describe.each([
  ['phone', phoneStorage],
  ['web', webStorage],
])('%s storage', (_platform, storage) => {
  beforeEach(async () => {
    Object.assign(regionStorage, storage);
    await regionsStore.hydrate();
    await deleteOrphanedFiles();
    server = createArchiveServer(await createArchive(1));
    saveRegion(AREA);
  });

  it('saves a region, keeps no archive, and deletes every file with it', async () => {
    server.bytes = await createArchive(1, { large: LARGE_FILE });
    await runQueuedDownload();

    const [region] = getRegions();
    expect(region).toMatchObject({ ...AREA, sizeBytes: server.bytes.length });
    expect(Buffer.from(await readRegionTile(region, TILE)).toString()).toBe(
      `tiles/16/${TILE.x}/${TILE.y}`,
    );
    expect(LARGE_FILE.equals(await storage.readFile(region.directory, 'large'))).toBe(true);
    expect(await readRegionTile(region, { ...TILE, x: 0 })).toBeNull();
    expect(await getRegionFileUri(region, 'missing.jpg')).toBeNull();
    expect(await storage.getArchiveSize(region.directory)).toBe(0);

    await deleteRegion(region.id);
    expect(await storage.listDirectories()).toEqual([]);
  });

  it('resumes with a range after a lost and a stalled connection', async () => {
    fetch
      .mockResolvedValueOnce(createStreamResponse(server.bytes.subarray(0, 1200)))
      .mockImplementationOnce(async (_url, { signal }) =>
        createStreamResponse(server.bytes.subarray(1200, 1207), {
          onDrained: () => new Promise((resolve) => signal.addEventListener('abort', resolve)),
        }),
      );
    await runQueuedDownload();

    expect(listRequestedRanges()).toEqual(['bytes=0-', 'bytes=1200-', 'bytes=1207-']);
    expect(await readEdition()).toBe(1);
  });

  it('does not back off while each connection adds bytes', async () => {
    const requestTimesMs = [];
    for (let offset = 0; offset < 700; offset += 100) {
      fetch.mockImplementationOnce(async () => {
        requestTimesMs.push(Date.now());
        return createStreamResponse(server.bytes.subarray(offset, offset + 100));
      });
    }
    await runQueuedDownload();

    const [firstGapMs, lastGapMs] = [1, 6].map(
      (index) => requestTimesMs[index] - requestTimesMs[index - 1],
    );
    expect(lastGapMs).toBeLessThan(2 * firstGapMs);
    expect(await readEdition()).toBe(1);
  });

  it('does not repeat a failed download in a second tab that waits for the lock', async () => {
    server.bytes = server.bytes.subarray(0, 1500);
    await Promise.all([runQueuedDownload(), runQueuedDownload()]);

    expect(getDownload().errorCode).toBe('damaged_archive');
    expect(onSettled).toHaveBeenCalledTimes(1);
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['ignores the range', () => createStreamResponse(server.bytes, { status: 200 }), []],
    ['has evicted the archive', () => NOT_FOUND_RESPONSE, ['bytes=0-']],
  ])('restarts when the server %s', async (_cause, createResponse, laterRanges) => {
    fetch
      .mockResolvedValueOnce(createStreamResponse(Buffer.alloc(100)))
      .mockResolvedValueOnce(createResponse());
    await runQueuedDownload();

    expect(listRequestedRanges()).toEqual(['bytes=0-', 'bytes=100-', ...laterRanges]);
    expect(await readEdition()).toBe(1);
  });

  it.each([
    ['the tiles', 1_200_000, [1_200_000]],
    ['the places', 2_200_000, [2_000_000, 2_100_000]],
  ])(
    'keeps its tiles when an archive is replaced during %s',
    async (_part, storedBytes, expectedOffsets) => {
      server.tiles = { sizeBytes: 2_100_000, hash: 'unchanged' };
      server.bytes = await createArchive(1, { large: LARGE_FILE, note: 'withdrawn' });
      const newBytes = await createArchive(1, { large: LARGE_FILE, note: 'new' });
      server.bytes.copy(newBytes, 0, 0, server.tiles.sizeBytes);
      fetch
        .mockResolvedValueOnce(createStreamResponse(server.bytes.subarray(0, storedBytes)))
        .mockImplementationOnce(async () => {
          server.bytes = newBytes;
          return NOT_FOUND_RESPONSE;
        });
      await runQueuedDownload();

      expect(expectedOffsets.map((offset) => `bytes=${offset}-`)).toContain(
        listRequestedRanges()[2],
      );
      expect(await storage.readText(getRegions()[0].directory, 'note')).toBe('new');
    },
  );

  it('keeps the old region when an update stops at 50%, and resumes after a restart', async () => {
    const region = await queueUpdate();
    const controller = new AbortController();
    const halfSize = Math.floor(server.bytes.length / 2);
    fetch.mockResolvedValueOnce(
      createStreamResponse(server.bytes.subarray(0, halfSize), {
        onDrained: () => controller.abort(),
      }),
    );
    await runQueuedDownload(controller);
    await expectRegionIntact(region);

    await runQueuedDownload();
    expect(listRequestedRanges()).toEqual(['bytes=0-', `bytes=${halfSize}-`]);
    expect(await readEdition()).toBe(2);
    expect(getRegions().map(({ id }) => id)).toEqual([region.id]);
    expect(await storage.listDirectories()).toEqual([getRegions()[0].directory]);
  });

  it('keeps the old region when an update stops while unzipping, and finishes offline', async () => {
    const region = await queueUpdate();
    server.bytes = await createArchive(2, { large: LARGE_FILE, last: 'entry' });
    const controller = new AbortController();
    regionStorage.openArchive = async (directory) => {
      const { entries, extractEntries } = await storage.openArchive(directory);
      return {
        entries,
        extractEntries: ({ signal }) =>
          extractEntries({ signal, onProgress: () => controller.abort() }),
      };
    };
    await runQueuedDownload(controller);
    await expectRegionIntact(region);

    server.routes = {};
    await runQueuedDownload();
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(await readEdition()).toBe(2);
  });

  it('leaves no file and no slot after a cancellation', async () => {
    const controller = new AbortController();
    const cancelAndAbort = () => cancelDownload(getDownload()).then(() => controller.abort());
    fetch.mockResolvedValueOnce(
      createStreamResponse(server.bytes.subarray(0, 1500), { onDrained: cancelAndAbort }),
    );
    await runQueuedDownload(controller);

    expect(regionsStore.getState()).toEqual({ regions: [], downloads: [] });
    expect(await storage.listDirectories()).toEqual([]);
  });

  it.each([
    ['a truncated archive', async () => server.bytes.subarray(0, 1500), 'damaged_archive'],
    [
      'a wrong checksum',
      async () => replaceBytes(await createArchive(2, { note: 'intact' }), 'intact', 'broken'),
      'damaged_archive',
    ],
    [
      'an entry outside its directory',
      async () => replaceBytes(await createArchive(2, { 'up/up/outside': '' }), 'up/up/', '../../'),
      'damaged_archive',
    ],
    ['an invalid place index', () => createArchive(2, { 'index.json': '{}' }), 'damaged_archive'],
    [
      'an unknown manifest version',
      () => createArchive(2, { 'manifest.json': '{"formatVersion":99}' }),
      'unsupported_version',
    ],
  ])('rejects %s and loses nothing', async (_fault, createBytes, errorCode) => {
    const region = await queueUpdate();
    server.bytes = await createBytes();
    await runQueuedDownload();

    expect(getDownload().errorCode).toBe(errorCode);
    expect(await storage.listDirectories()).toEqual([region.directory]);
    await expectRegionIntact(region);
  });

  it('downloads nothing without free space for the archive and its unpacked copy', async () => {
    regionStorage.getFreeBytes = async () => 20_000_000 + 1.9 * server.bytes.length;
    await runQueuedDownload();

    expect(getDownload().errorCode).toBe('storage_full');
    expect(fetch).not.toHaveBeenCalled();
  });

  it('frees the partial archive when the disk fills up', async () => {
    const region = await queueUpdate();
    regionStorage.appendToArchive = async (directory, bytes) => {
      await storage.appendToArchive(directory, bytes.subarray(0, 10));
      regionStorage.getFreeBytes = async () => 0;
      throw new Error('ENOSPC');
    };
    await runQueuedDownload();

    expect(getDownload().errorCode).toBe('storage_full');
    expect(await storage.listDirectories()).toEqual([region.directory]);
    await expectRegionIntact(region);
  });

  it('waits for a busy server, and stops at an error response', async () => {
    server.routes['POST /offline/archives'] = jest
      .fn(() => replyWithError(422, 'region_too_large'))
      .mockReturnValueOnce(replyWithError(503, 'offline_busy'));
    await runQueuedDownload();

    expect(getDownload().errorCode).toBe('region_too_large');
  });

  it('deletes orphaned files, unless the region list is unreadable', async () => {
    await runQueuedDownload();
    const [region] = getRegions();
    await storage.appendToArchive('orphan', new Uint8Array(10));
    const storedList = await AsyncStorage.getItem('vadrouille.regions');
    await AsyncStorage.setItem('vadrouille.regions', JSON.stringify({ version: 99, state: {} }));
    await deleteOrphanedFiles();
    expect(await storage.listDirectories()).toHaveLength(2);

    await AsyncStorage.setItem('vadrouille.regions', storedList);
    await expectRegionIntact(region);
    expect(await storage.listDirectories()).toEqual([region.directory]);
  });
});
