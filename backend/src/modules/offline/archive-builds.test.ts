import { getTileEntryPath } from '@vadrouille/domain/offline/archive-format';
import { BUILD_IDLE_TIMEOUT_MS } from '@vadrouille/domain/offline/limits';
import { listRegionTileRanges } from '@vadrouille/domain/offline/region-tiles';
import { listTiles } from '@vadrouille/domain/tiles/tile';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import {
  BBOX,
  createArchiveRequests,
  renderTilePaths,
  shiftBox,
} from '../../../../test/archive-requests';
import { startFileBackend } from '../../../../test/backend-fixture';
import { defineJob } from '../../infrastructure/jobs/job';
import { startJobWorker } from '../../infrastructure/jobs/job-worker';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import { splitByMetatile } from '../tiles/metatile';
import { runBuildStep } from './build.service';
import { buildArchiveJob } from './offline.jobs';
import { TILE_PART_DURATION_MS } from './write-part';

const render = vi.hoisted(() => vi.fn());
vi.mock('../tiles/render-process', () => ({
  RenderProcess: class {
    render = render;
    terminate = vi.fn();
  },
}));

const backend = await startFileBackend();
const { server, database, clock, objectStorage } = backend;
const {
  buildArchive,
  downloadEntries,
  getArchive,
  getStatusCode,
  listArchiveFiles,
  postArchive,
  removeDirectory,
  resetArchives,
} = createArchiveRequests(backend);

const LARGE_BBOX = [2, 47, 2.4, 47.3];
const TILE_PATHS = listRegionTileRanges(BBOX).flatMap(listTiles).map(getTileEntryPath);
const METATILE_COUNT = listRegionTileRanges(BBOX).flatMap(splitByMetatile).length;
const WAIT_TIMEOUT_MS = 30_000;

const advanceClock = (durationMs) => clock.setNow(new Date(clock.getNow().getTime() + durationMs));

/** Makes each step end after one metatile, while clients keep polling. */
function delayRenders() {
  render.mockClear().mockImplementation(async (request) => {
    advanceClock(TILE_PART_DURATION_MS);
    await database.updateTable('offlineArchives').set({ usedAt: clock.getNow() }).execute();
    return renderTilePaths(request);
  });
}

async function expectCompleteTiles(archive) {
  const entries = await downloadEntries(archive);
  expect(TILE_PATHS.map((tilePath) => String(entries[tilePath]))).toEqual(TILE_PATHS);
}

beforeEach(async () => {
  render.mockReset().mockImplementation(renderTilePaths);
  await resetArchives();
  await removeDirectory('tile-cache');
});

describe('scheduling', () => {
  it("builds other users' maps while one visitor's three large archives are pending", async () => {
    const requestId = async (...args) => (await postArchive(...args)).json().id;
    const visitorIds = [];
    for (const index of [1, 2, 3]) visitorIds.push(await requestId(shiftBox(index, LARGE_BBOX)));
    const largeId = await requestId([3, 46, 3.4, 46.3], '192.0.2.2');
    const smallId = await requestId(BBOX, '192.0.2.3');
    delayRenders();

    const worker = startJobWorker(backend, [buildArchiveJob]);
    onTestFinished(worker.stop);
    await vi.waitUntil(async () => (await getArchive(smallId)).status === 'ready', WAIT_TIMEOUT_MS);
    await vi.waitUntil(async () => (await getArchive(largeId)).progress > 0, WAIT_TIMEOUT_MS);

    for (const id of visitorIds) expect((await getArchive(id)).progress).toBeLessThan(0.5);
  });

  it('builds small maps concurrently, and runs other jobs meanwhile', async () => {
    for (const index of [1, 2, 3, 4, 5]) await postArchive(shiftBox(index), `192.0.2.${index}`);
    let finishRenders;
    const renderEnd = new Promise((resolve) => (finishRenders = resolve));
    render
      .mockClear()
      .mockImplementation((request) => renderEnd.then(() => renderTilePaths(request)));
    const otherJob = defineJob({
      name: 'run_other_job',
      payloadSchema: z.object({}),
      run: vi.fn(),
    });
    await enqueueJob(database, otherJob, {});

    const worker = startJobWorker(backend, [buildArchiveJob, otherJob]);
    onTestFinished(worker.stop);
    onTestFinished(finishRenders);

    await vi.waitUntil(() => render.mock.calls.length >= 2, WAIT_TIMEOUT_MS);
    await vi.waitFor(() => expect(otherJob.run).toHaveBeenCalled(), WAIT_TIMEOUT_MS);
  });
});

describe('interruptions', () => {
  it('continues after five killed attempts, on a host without the tile cache', async () => {
    const { id } = (await postArchive()).json();
    delayRenders();
    for (let stepIndex = 0; stepIndex < 3; stepIndex++) await runBuildStep(backend, id);
    const storeObject = vi.spyOn(objectStorage, 'putObjectStream');
    for (let attemptCount = 1; attemptCount <= 5; attemptCount++) {
      await new Promise((resolve) => {
        storeObject.mockImplementationOnce(async (key) => {
          resolve(await objectStorage.putObject(key, Buffer.from('incomplete')));
          await new Promise(() => undefined);
        });
        void buildArchiveJob.run(backend, { archiveId: id }, attemptCount);
      });
    }
    storeObject.mockRestore();
    await removeDirectory('tile-cache');

    await buildArchiveJob.run(backend, { archiveId: id }, 6);
    await backend.runPendingJobs();

    await expectCompleteTiles(await getArchive(id));
    expect(render).toHaveBeenCalledTimes(METATILE_COUNT);
    expect(await listArchiveFiles()).toHaveLength(METATILE_COUNT + 1);
  });

  it('keeps one result when a step runs twice at once', async () => {
    const { id } = (await postArchive()).json();

    await Promise.all([runBuildStep(backend, id), runBuildStep(backend, id)]);
    await backend.runPendingJobs();

    await expectCompleteTiles(await getArchive(id));
    expect(await listArchiveFiles()).toHaveLength(2);
  });

  it('pauses a build that no client polls, and resumes it on request', async () => {
    const { id } = (await postArchive()).json();
    delayRenders();
    await runBuildStep(backend, id);
    advanceClock(2 * BUILD_IDLE_TIMEOUT_MS);

    await backend.runPendingJobs();
    expect(render).toHaveBeenCalledOnce();
    expect(await getStatusCode(`/offline/archives/${id}`)).toBe(404);

    await removeDirectory('tile-cache');
    await expectCompleteTiles(await buildArchive());
    expect(render).toHaveBeenCalledTimes(METATILE_COUNT);
  });

  it.each([
    ['renderer', () => render],
    ['storage', () => vi.spyOn(objectStorage, 'putObjectStream')],
  ])('reports a failure of the %s, and builds again on request', async (_name, getMock) => {
    const { id } = (await postArchive()).json();
    const mock = getMock().mockRejectedValue(new Error('Unavailable'));

    for (let attempt = 1; attempt <= 3; attempt++) await backend.runPendingJobs();

    expect(await getArchive(id)).toMatchObject({ errorCode: 'build_failed' });
    expect(await listArchiveFiles()).toEqual([]);
    mock.mockRestore();
    render.mockImplementation(renderTilePaths);
    expect((await buildArchive()).status).toBe('ready');
  });

  it('builds an archive again when its file is lost', async () => {
    const { url } = await buildArchive();
    await removeDirectory('offline-archives');

    expect(await getStatusCode(url)).toBe(404);
    expect(await getStatusCode((await buildArchive()).url)).toBe(200);
  });
});

it('serves the same tiles, and any range, however the build was divided', async () => {
  const { tiles } = await buildArchive();
  await resetArchives();
  await removeDirectory('tile-cache');
  delayRenders();
  const archive = await buildArchive();
  const { url, sizeBytes } = archive;
  const content = (await server.inject(url)).rawPayload;

  expect(archive.tiles).toEqual(tiles);
  for (let start = 0; start < sizeBytes; start += 701) {
    const headers = { range: `bytes=${start}-${start + 999}` };
    const { rawPayload } = await server.inject({ url, headers });
    expect(rawPayload.equals(content.subarray(start, start + 1000))).toBe(true);
  }
});
