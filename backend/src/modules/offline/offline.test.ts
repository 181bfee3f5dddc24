import {
  getTileEntryPath,
  manifestSchema,
  placeIndexSchema,
} from '@vadrouille/domain/offline/archive-format';
import { createSavedHours } from '@vadrouille/domain/offline/saved-hours';
import { listRegionTileRanges } from '@vadrouille/domain/offline/region-tiles';
import { listTiles } from '@vadrouille/domain/tiles/tile';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  BBOX,
  createArchiveRequests,
  INSIDE,
  renderTilePaths,
  shiftBox,
} from '../../../../test/archive-requests';
import { startFileBackend } from '../../../../test/backend-fixture';
import { insertActivity } from '../../../../test/factories/activity-factory';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createLine, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { createSignedInUser } from '../../../../test/factories/user-factory';
import { encodeTrack } from '../../geography/track-codec';
import { saveTrail } from '../trails/trail-storage.service';
import { createArchiveEstimator, SAMPLING_TIMEOUT_MS } from './estimate.service';
import { storeZipPart, ZipSizeError } from './store-zip';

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
  getStatusCode,
  listArchiveFiles,
  postArchive,
  resetArchives,
} = createArchiveRequests(backend);

/** One part contains the tiles, and one the rest. */
const FILE_COUNT_PER_ARCHIVE = 2;

const getJson = async (url) => (await server.inject(url)).json();
const getEstimate = (bbox) => getJson(`/offline/estimate?bbox=${bbox}&scale=2`);

beforeEach(async () => {
  render.mockReset().mockImplementation(renderTilePaths);
  await resetArchives();
});

describe('content', () => {
  it("contains each tile, and the API's replies for the published places of the box", async () => {
    const author = await createSignedInUser(backend);
    const { place } = await insertActivity(backend, author.id, { place: INSIDE });
    const hike = await insertPlace(database, { category: 'trail', notability: 900, ...TRAILHEAD });
    const line = createLine([
      [0, 0, 1000],
      [0, 2000, 1100],
    ]);
    await saveTrail(database, hike.id, encodeTrack({ track: [line] }));
    await insertPlace(database, { ...INSIDE, status: 'pending' });
    await insertPlace(database, TRAILHEAD);

    const entries = await downloadEntries(await buildArchive());

    const tilePaths = listRegionTileRanges(BBOX).flatMap(listTiles).map(getTileEntryPath);
    expect(tilePaths.map((tilePath) => String(entries[tilePath]))).toEqual(tilePaths);
    expect(Object.keys(entries).slice(tilePaths.length)).toEqual([
      `places/${hike.id}.json`,
      `places/${place.id}.json`,
      `thumbnails/${place.id}.jpg`,
      'index.json',
      'dangers.json',
      'manifest.json',
    ]);
    expect(manifestSchema.parse(JSON.parse(entries['manifest.json']))).toMatchObject({
      bbox: BBOX,
      tileCount: tilePaths.length,
      placeCount: 2,
    });
    expect(placeIndexSchema.parse(JSON.parse(entries['index.json'])).places).toMatchObject([
      { id: hike.id, suitsChildren: true, trail: { gainM: 100 } },
      { id: place.id, suitsChildren: false },
    ]);
    expect(JSON.parse(entries[`places/${hike.id}.json`])).toMatchObject({
      trail: await getJson(`/places/${hike.id}/trail`),
      highestPointWeather: await getJson(`/places/${hike.id}/trail/weather`),
      trailPlaces: [{ id: place.id }],
      trailAmenities: await getJson(`/places/${hike.id}/trail/amenities`),
    });
    const placeEntry = JSON.parse(entries[`places/${place.id}.json`]);
    expect(placeEntry).toEqual({
      place: await getJson(`/places/${place.id}`),
      coverPhoto: (await getJson(`/places/${place.id}/photos`)).items[0],
      climate: await getJson(`/places/${place.id}/climate`),
      weather: await getJson(`/places/${place.id}/weather`),
      weatherFetchedAt: expect.any(String),
      savedHours: createSavedHours(await getJson(`/places/${place.id}/weather/hours?days=7`)),
      amenities: (await getJson(`/places/${place.id}/amenities`)).items,
      bulletinReport: {
        bulletins: [],
        coverage: (await getJson(`/places/${place.id}/conditions`)).coverage,
      },
      tideModel: null,
      trail: null,
      highestPointWeather: null,
      trailPlaces: [],
      hikeIds: [hike.id],
    });
    const thumbnail = (await server.inject(placeEntry.place.thumbnailUrl)).rawPayload;
    expect(entries[`thumbnails/${place.id}.jpg`]).toEqual(thumbnail);
  });
});

describe('limits', () => {
  it('estimates a box that is half sea within 25%', async () => {
    const bbox = [-3, 47.5, -2.9, 47.57];
    render.mockImplementation(async ({ range }) =>
      listTiles(range).map(({ z, x }) => Buffer.alloc((x / 2 ** z) * 360 < 177.05 ? 100 : 5000)),
    );
    const { sizeBytes } = await getEstimate(bbox);

    expect(Math.abs(sizeBytes / (await buildArchive(bbox)).sizeBytes - 1)).toBeLessThan(0.25);
  });

  it('estimates a small box, and rejects a large one, when no render ends in time', async () => {
    const estimateArchive = createArchiveEstimator(database, {
      getVersion: async () => '1',
      measureTile: () => new Promise(() => undefined),
    });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
    onTestFinished(() => void vi.useRealTimers());

    const results = Promise.allSettled(
      [BBOX, [2, 48, 2.5, 48.4]].map((bbox) => estimateArchive({ bbox, scale: 2 })),
    );
    await vi.advanceTimersByTimeAsync(SAMPLING_TIMEOUT_MS);

    const [{ value: estimate }, { reason: error }] = await results;
    expect(estimate.sizeBytes / estimate.tileCount).toBeCloseTo(32_000, -3);
    expect(error.code).toBe('offline_busy');
  });

  it.each([
    ['too many tiles', [-5, 42, 9, 51], 0],
    ['too many bytes', [2, 48, 2.5, 48.4], 32],
  ])('rejects a box of %s before any build', async (_name, bbox, expectedRenderCount) => {
    render.mockResolvedValue([Buffer.alloc(60_000)]);

    expect(await getEstimate(bbox)).toMatchObject({ isTooLarge: true });
    expect((await postArchive(bbox)).json().error.code).toBe('region_too_large');
    expect(render).toHaveBeenCalledTimes(expectedRenderCount);
  });

  it.each([[[6, 45, 5, 46]], [[100, 10, 100.01, 10.01]], [[6, 45, 7]], [null]])(
    'rejects the box %j',
    async (bbox) => {
      expect((await postArchive(bbox)).json().error.fields).toHaveProperty('bbox');
      expect((await getEstimate(bbox)).error.fields).toHaveProperty('bbox');
    },
  );

  it('stops writing a file that exceeds its limit', async () => {
    async function* generateEntries() {
      for (let index = 0; ; index++) yield { name: `${index}`, content: Buffer.alloc(1000) };
    }
    await expect(
      storeZipPart(objectStorage, generateEntries(), {
        key: 'endless.zip',
        startOffset: 0,
        maxBytes: 5000,
      }),
    ).rejects.toThrow(ZipSizeError);
  });

  it('allows a client three pending builds', async () => {
    const responses = await Promise.all(
      [1, 2, 3, 4, 5].map((index) => postArchive(shiftBox(index))),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 429, 429]);
    const { id } = (await postArchive(BBOX, '192.0.2.2')).json();
    await backend.runPendingJobs();
    expect((await getJson(`/offline/archives/${id}`)).status).toBe('ready');
    expect((await buildArchive(shiftBox(6))).status).toBe('ready');
  });
});

describe('builds', () => {
  it('shares an archive between identical requests until its data changes', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => postArchive()));
    const { id } = await buildArchive();
    expect(responses.map((response) => response.json().id)).toEqual([id, id, id, id]);
    expect((await postArchive()).json()).toMatchObject({ id, status: 'ready' });

    await insertPlace(database, INSIDE);
    const withNewPlace = await buildArchive();
    clock.setNow(new Date(Date.now() + 26 * 3_600_000));
    const withNewWeather = await buildArchive();

    expect(new Set([id, withNewPlace.id, withNewWeather.id]).size).toBe(3);
    expect(await listArchiveFiles()).toHaveLength(FILE_COUNT_PER_ARCHIVE);
  });

  it('evicts the least recently used archive beyond the size bound', async () => {
    const archives = [];
    for (const index of [1, 2, 3, 4, 5]) {
      archives.push(await buildArchive(shiftBox(index)));
      clock.setNow(new Date());
    }
    await database.updateTable('offlineArchives').set({ sizeBytes: 2e9 }).execute();
    await server.inject(`/offline/archives/${archives[0].id}`);

    await buildArchive();

    const statusCodes = archives.map(({ id }) => getStatusCode(`/offline/archives/${id}`));
    expect(await Promise.all(statusCodes)).toEqual([200, 404, 200, 200, 200]);
    expect(await listArchiveFiles()).toHaveLength(5 * FILE_COUNT_PER_ARCHIVE);
  });
});

it('resumes a download with Range and If-Range', async () => {
  const { url, etag, sizeBytes } = await buildArchive();
  const getFile = (headers) => server.inject({ url, headers });

  const whole = await getFile({ 'accept-encoding': 'gzip' });
  const first = await getFile({ range: 'bytes=0-99' });
  const rest = await getFile({ range: 'bytes=100-', 'if-range': etag });

  const expectedHeaders = { etag, 'content-length': `${sizeBytes}`, 'cache-control': 'no-store' };
  expect(whole.headers).toMatchObject(expectedHeaders);
  expect((await server.inject({ method: 'HEAD', url })).headers).toMatchObject(expectedHeaders);
  expect(rest.statusCode).toBe(206);
  expect(rest.headers['content-range']).toBe(`bytes 100-${sizeBytes - 1}/${sizeBytes}`);
  expect(Buffer.concat([first.rawPayload, rest.rawPayload]).equals(whole.rawPayload)).toBe(true);
  expect((await getFile({ range: 'bytes=100-', 'if-range': '"other"' })).statusCode).toBe(200);
  expect(await getFile({ range: `bytes=${sizeBytes}-` })).toMatchObject({
    statusCode: 416,
    headers: { 'content-range': `bytes */${sizeBytes}` },
  });
});
