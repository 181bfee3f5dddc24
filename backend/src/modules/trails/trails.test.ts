import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  SUBMITTED_GPX_MAX_BYTES,
  SUBMITTED_TRACK_MAX_POINT_COUNT,
} from '@vadrouille/domain/trails/limits';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';
import { beforeEach, describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';
import {
  createLine,
  createTrackPoint,
  formatUnnamedGpx,
  TRAILHEAD,
} from '../../../../test/factories/trail-factory';
import { createSignedInUser } from '../../../../test/factories/user-factory';
import { getAllItems } from '../../../../test/list-requests';
import { describeWithRealFiles } from '../../../../test/real-files';
import { encodeTrack } from '../../geography/track-codec';
import { readGpx } from './gpx/read-gpx';
import { saveTrail } from './trail-storage.service';

const backend = await startFileBackend();
const { database, server } = backend;
const author = await createContributor(backend);
beforeEach(() => database.deleteFrom('places').execute());

const getJson = async (url) => (await server.inject(url)).json();
const createClimb = (lengthM, gainM, spacingM?) =>
  createLine(
    [
      [0, 0, 1000],
      [0, lengthM, 1000 + gainM],
    ],
    spacingM,
  );
const OUT_AND_BACK = [...createClimb(2000, 400), ...createClimb(2000, 400).reverse()];

async function insertHike(track, name = 'Crête des Izards') {
  const { id } = await insertPlace(database, {
    name,
    category: 'trail',
    elevationM: 1000,
    ...TRAILHEAD,
  });
  await saveTrail(database, id, encodeTrack({ track }));
  return `/places/${id}`;
}

describe('a trail', () => {
  it('is a LineString with elevation, and a MultiLineString when it has a gap', async () => {
    const trail = await getJson(`${await insertHike([OUT_AND_BACK])}/trail`);
    expect(trail).toMatchObject({ durationMin: 108, isLoop: true, maxElevationM: 1400 });
    expect([trail.track.type, trail.track.coordinates[0]]).toEqual(['LineString', [6, 45, 1000]]);

    const url = await insertHike([OUT_AND_BACK.slice(0, 26), OUT_AND_BACK.slice(75, 101)]);
    expect(await getJson(`${url}/trail`)).toMatchObject({
      distanceKm: 1,
      gainM: 200,
      track: { type: 'MultiLineString' },
      profile: { length: 2 },
    });
  });

  it('exports every point, with negative, zero and missing elevations', async () => {
    const segments = [
      [
        [6, 45, -1],
        [6.0000001, 45.001, 0],
        [5.999, 45.002],
        [6, 45.003, 6],
      ],
    ];
    const { body } = await server.inject(`${await insertHike(segments)}/trail/gpx`);
    expect((await readGpx([body])).tracks).toMatchObject([{ name: 'Crête des Izards', segments }]);
  });

  it('has colder weather at its highest point than at its start', async () => {
    const url = await insertHike([OUT_AND_BACK]);
    const [start, summit] = [
      await getJson(`${url}/weather`),
      await getJson(`${url}/trail/weather`),
    ];
    expect(summit.elevationM).toBe(1400);
    expect(summit.days[0].maxTemperatureC).toBeLessThan(start.days[0].maxTemperatureC);
  });

  it('gives the hours at its start, its highest point and its end', async () => {
    const { points } = await getJson(`${await insertHike([OUT_AND_BACK])}/trail/weather/hours`);
    expect(points.map(({ elevationM }) => elevationM)).toEqual([1000, 1400, 1000]);
  });

  it('lists the published places along it, at their first pass', async () => {
    const url = await insertHike([OUT_AND_BACK]);
    for (const [name, vertex, status] of [
      ['Lac Haut', [140, 1510], 'published'],
      ['Lac Bas', [-20, 300], 'published'],
      ['Lac Lointain', [320, 800], 'published'],
      ['Lac Secret', [0, 800], 'pending'],
    ]) {
      const [lon, lat] = createTrackPoint(vertex);
      await insertPlace(database, { name, lon, lat, status });
    }
    expect((await getJson(`${url}/trail/places`)).items).toMatchObject([
      { name: 'Lac Bas', trackDistanceKm: 0.3 },
      { name: 'Lac Haut', trackDistanceKm: 1.51 },
    ]);
  });
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'a track of 26,738 points', (directory) => {
  it('has a reply under 150 kB', async () => {
    const gpx = await readFile(join(directory, 'gpx/long-utmb-gpxstudio.gpx'), 'utf8');
    const url = `${await insertHike((await readGpx([gpx])).tracks[0].segments)}/trail`;
    const response = await server.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length).toBeLessThan(150_000);
  });
});

it('applies the hike filters to every sort and to clusters', async () => {
  await insertHike([createClimb(3000, 100)], 'Short');
  await insertHike([createClimb(7000, 100)], 'Long');
  await insertHike([createClimb(3000, 550)], 'Steep');
  await insertHike([createClimb(3000, 100, 500)], 'Sparse');
  await insertHike(
    [
      createLine([
        [0, 0],
        [0, 3000],
      ]),
    ],
    'Unknown',
  );
  await insertHike([OUT_AND_BACK], 'Loop');
  const practicalInfo = JSON.stringify({ wheelchairAccess: 'yes' });
  for (const place of [
    { name: 'Trackless', category: 'trail', practicalInfo },
    { name: 'Beach', category: 'beach' },
    { name: 'Lake', elevationM: 400 },
    { name: 'Tarn', elevationM: 2400 },
    { name: 'Manor', category: 'castle', elevationM: 50, labels: ['private_property'] },
    {
      name: 'Grotto',
      category: 'cave',
      practicalInfo: '{"fee":"paid","openingHours":"10:00-18:00"}',
    },
    { name: 'Pit', category: 'cave' },
    { name: 'Terrace', category: 'viewpoint', practicalInfo },
  ]) {
    await insertPlace(database, place);
  }

  for (const [filter, expectedNames] of [
    [{ difficulty: 'easy' }, ['Long', 'Short', 'Sparse']],
    [{ difficulty: 'moderate,hard', loop: 'false' }, ['Loop', 'Steep']],
    [{ maxDurationMin: '60' }, ['Short', 'Sparse']],
    [{ minDurationMin: '91', maxDurationMin: '94' }, ['Long', 'Steep']],
    [{ loop: 'true' }, ['Loop']],
    [{ withChildren: 'true' }, ['Beach', 'Grotto', 'Lake', 'Short', 'Terrace']],
    [{ withChildren: 'true', category: 'lake,cave' }, ['Grotto', 'Lake']],
    [{ withChildren: 'true', q: 's', radiusKm: '5', difficulty: 'easy' }, ['Short']],
  ]) {
    const query = { ...filter, near: '6,45', bbox: '5,44,7,47' };
    for (const sort of ['relevance', 'popularity', 'distance', 'weather']) {
      const items = await getAllItems(server, { ...query, sort, limit: '2' });
      expect(items.map(({ name }) => name).sort()).toEqual(expectedNames);
    }
    const { items } = await getJson(`/clusters?zoom=5&${new URLSearchParams(query)}`);
    expect(items.reduce((sum, { placeCount }) => sum + placeCount, 0)).toBe(expectedNames.length);
  }
});

describe('a submitted track', () => {
  const gpx = writeGpx({ name: 'Track', track: [OUT_AND_BACK] });
  const submitHike = (fields?) =>
    author.submitPlace({
      name: 'Crête des Izards',
      category: 'trail',
      ...TRAILHEAD,
      gpx,
      ...fields,
    });

  it.each([
    ['review', 404],
    ['reject', 404],
    ['approve', 200],
  ])(
    'is hidden while pending, and after the verdict %s returns %i',
    async (verdict, statusCode) => {
      backend.submissionChecker.setVerdict(verdict);
      const { id } = (await submitHike()).json();
      const urls = ['', '/gpx', '/places', '/weather'].map((path) => `/places/${id}/trail${path}`);
      for (const url of urls) expect((await server.inject(url)).statusCode).toBe(404);
      expect((await getJson('/places?loop=true')).items).toEqual([]);

      await backend.runPendingJobs();
      for (const url of urls) expect((await server.inject(url)).statusCode).toBe(statusCode);
    },
  );

  it('gives the place the altitude of its first point', async () => {
    const { id } = (await submitHike()).json();
    await backend.runPendingJobs();

    const { track } = await getJson(`/places/${id}/trail`);
    expect((await getJson(`/places/${id}`)).elevationM).toBe(track.coordinates[0][2]);
  });

  it('is downsampled from 40,000 points, and keeps its ends and statistics', async () => {
    const points = createClimb(20_000, 1000, 0.5);
    const { id } = (await submitHike({ gpx: writeGpx({ name: 'Track', track: [points] }) })).json();
    await backend.runPendingJobs();

    const { body } = await server.inject(`/places/${id}/trail/gpx`);
    const [storedPoints] = (await readGpx([body])).tracks[0].segments;
    expect(storedPoints.length).toBeLessThanOrEqual(SUBMITTED_TRACK_MAX_POINT_COUNT + 2);
    expect([storedPoints[0][2], storedPoints.at(-1)[2]]).toEqual([1000, 2000]);
    expect(await getJson(`/places/${id}/trail`)).toMatchObject({ distanceKm: 20, gainM: 1000 });
  });

  it('is served to a moderator while pending, and to no other user', async () => {
    const url = `/moderation/places/${(await submitHike()).json().id}/trail`;
    const requestTrail = async (role) =>
      server.inject({ url, headers: (await createSignedInUser(backend, { role })).headers });

    expect((await requestTrail('moderator')).json()).toMatchObject({
      isLoop: true,
      track: { type: 'LineString' },
    });
    expect((await requestTrail('explorer')).statusCode).toBe(403);
  });

  it.each([
    ['invalid_gpx', { gpx: gpx.slice(0, 500) }],
    ['no_track', { gpx: '<gpx><wpt lat="45" lon="6"/></gpx>' }],
    ['no_track', { gpx: formatUnnamedGpx(createClimb(50, 0)) }],
    ['several_tracks', { gpx: formatUnnamedGpx(OUT_AND_BACK, OUT_AND_BACK) }],
    ['track_too_long', { gpx: formatUnnamedGpx(createClimb(301_000, 0, 10_000)) }],
    ['track_far_from_pin', { lon: 6.01 }],
    ['too_big', { gpx: gpx.padEnd(SUBMITTED_GPX_MAX_BYTES + 1) }],
    ['invalid_value', { category: 'lake' }],
  ])('is rejected as %s', async (code, fields) => {
    const response = await submitHike({ ...fields, photoIds: [crypto.randomUUID()] });
    expect([response.statusCode, response.json().error.fields]).toEqual([422, { gpx: code }]);
  });
});
