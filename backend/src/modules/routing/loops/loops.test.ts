import path from 'node:path';

import { METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { createIndexedLine, listProjections } from '@vadrouille/domain/navigation/indexed-line';
import { loopListSchema } from '@vadrouille/domain/routing/loop';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../../test/backend-fixture';
import { writeFiles } from '../../../../../test/factories/data-directory-factory';
import { createGeoTiff } from '../../../../../test/factories/elevation-factory';
import { insertPlace } from '../../../../../test/factories/place-factory';
import {
  createRoadLine,
  encodeRoads,
  ROAD_ORIGIN,
} from '../../../../../test/factories/road-factory';
import { GAZETTEER } from '../../../../../test/import-fixture';
import { importDataDirectory } from '../../../importers/import-data-directory';

/** Paths every 250 m over a square of 2 km. */
function createGrid() {
  const steps = range(0, 2001, 250);
  return steps.flatMap((step) => [
    [steps.map((x) => `${x},${step}`).join(' '), 'path'],
    [steps.map((y) => `${step},${y}`).join(' '), 'path'],
  ]);
}

/** A square of 4 km from 0,`y`, whose far half has `tags`. */
function createRing(y, tags = {}, highway = 'path') {
  return [
    [`0,${y + 1000} 0,${y} 1000,${y}`, 'path'],
    [`1000,${y} 1000,${y + 1000} 0,${y + 1000}`, highway, tags],
  ];
}

/** From 0,`y`, a side of 1 km and two ways back of equal length, by the west and by the east. */
function createTwinRings(y, westHighway, eastHighway) {
  const createWay = (x) =>
    [`1000,${y}`, ...range(y, y + 1001, 50).map((step) => `${x},${step}`), `1000,${y + 1000}`].join(
      ' ',
    );
  return [
    [`1000,${y} 1000,${y + 1000}`, 'path'],
    [createWay(0), westHighway],
    [createWay(2000), eastHighway],
  ];
}

const FORBIDDEN_RINGS = [
  ['a path above T3', 15_000, { sac_scale: 'alpine_hiking' }],
  ['a private way', 20_000, { access: 'private' }, 'service'],
  ['a tidal way', 25_000, { tidal: 'yes' }],
  ['a ferry', 30_000, { route: 'ferry', foot: 'yes' }, ''],
  ['a locked gate', 35_000],
  ['a private gate', 40_000],
];

const backend = await startFileBackend();
const directory = path.join(backend.storageDirectory, 'data');
await writeFiles(directory, {
  ...GAZETTEER,
  // The grid rises by 20% to the north.
  'elevation/slope.tif': createGeoTiff(
    { minLon: 3.095, maxLat: 45.13, step: 0.0002, size: 200 },
    (_lon, lat) => 500 + 0.2 * (lat - ROAD_ORIGIN.lat) * METERS_PER_DEGREE,
  ),
  'osm/roads.osm.pbf': encodeRoads(
    [
      ...createTwinRings(80_000, 'path', 'path'),
      ...createTwinRings(85_000, 'path', 'path'),
      ...createGrid(),
      ...createRing(10_000, { 'access:conditional': 'no @ (Nov-May)' }),
      ...FORBIDDEN_RINGS.flatMap(([, ...ring]) => createRing(...ring)),
      ...createRing(45_000, { sac_scale: 'demanding_mountain_hiking' }),
      ...createTwinRings(50_000, 'secondary', 'track'),
      ...createTwinRings(55_000, 'track', 'secondary'),
      ...createTwinRings(60_000, 'path', 'path'),
      ...createTwinRings(65_000, 'path', 'path'),
      ...createRing(75_000, { motor_vehicle: 'destination' }, 'unclassified'),
      ['1100,1100 1150,1100', 'footway'],
      ['0,70000 2000,70000 4000,70000', 'path'],
    ],
    {
      // The west of the first twin rings, and the east of the second.
      relations: [2, 6].map((id) => ({
        id,
        tags: { type: 'route', route: 'hiking', network: 'lwn', name: `Sentier des Crêtes ${id}` },
        members: [{ type: 'way', id, role: '' }],
      })),
      nodeTags: {
        '1000,36000': { barrier: 'gate', access: 'no' },
        '1000,41000': { barrier: 'gate', access: 'private' },
      },
    },
  ),
});
await importDataDirectory({ ...backend, directories: [directory] });

function getPosition(point) {
  return getCoordinates(createRoadLine(point)[0]);
}

let requestCount = 0;
function requestLoops(from, query) {
  return backend.server.inject({
    url: '/loops',
    query: { from: createRoadLine(from).join(), ...query },
    remoteAddress: `192.0.2.${++requestCount}`,
  });
}

async function listLoops(from, query = { distanceKm: 4 }) {
  return loopListSchema.parse((await requestLoops(from, query)).json()).items;
}

function passesPoint({ geometry }, point) {
  const line = createIndexedLine([geometry.coordinates]);
  return listProjections(line, getPosition(point), 5).length > 0;
}

describe('GET /loops', () => {
  it.each([2, 5, 9])('lists three different closed walks of about %i km', async (distanceKm) => {
    const loops = await listLoops('1100,1000', { distanceKm });
    expect(new Set(loops.map(({ geometry }) => String(geometry.coordinates))).size).toBe(3);
    for (const loop of loops) {
      const { coordinates } = loop.geometry;
      expect(coordinates.at(-1)).toEqual(coordinates[0]);
      expect(loop.originGapM).toBe(0);
      expect(createIndexedLine([coordinates]).lengthM).toBeCloseTo(loop.distanceM, -1);
      expect(Math.abs(loop.distanceM / 1000 / distanceKm - 1)).toBeLessThan(0.15);
      expect(loop.repeatedShare).toBeLessThan(0.2);
    }
  });

  it('shortens a loop of a given duration by the time that its climb takes', async () => {
    const loops = await listLoops('1000,1000', { durationMin: 90 });
    expect(loops.length).toBeGreaterThan(0);
    for (const { durationS, distanceM, gainM } of loops) {
      expect(Math.abs(durationS / 5400 - 1)).toBeLessThan(0.15);
      expect(gainM).toBeGreaterThan(100);
      expect(distanceM).toBeLessThan(6500);
    }
  });

  it('uses a way only on the dates when it is open', async () => {
    expect(await listLoops('0,10000', { distanceKm: 4, date: '2027-07-15' })).toHaveLength(1);
    expect(await listLoops('0,10000', { distanceKm: 4, date: '2027-01-15' })).toEqual([]);
  });

  it.each(FORBIDDEN_RINGS)('never passes %s', async (_name, y) => {
    expect(await listLoops(`0,${y}`)).toEqual([]);
  });

  it('uses a lane that only vehicles may not pass through', async () => {
    expect(await listLoops('0,75000')).toHaveLength(1);
  });

  it('starts on the network, and not on a nearer path that is cut off from it', async () => {
    const [loop] = await listLoops('1120,1100');
    expect(loop.originGapM).toBe(100);
  });

  it('warns of a T3 path', async () => {
    expect(await listLoops('0,45000')).toMatchObject([{ warnings: ['demanding_path'] }]);
  });

  it.each([
    [50_000, 2000],
    [55_000, 0],
  ])('prefers a track to a busy road at y = %i', async (y, expectedX) => {
    const [best] = await listLoops(`1000,${y}`);
    expect(passesPoint(best, `${expectedX},${y + 500}`)).toBe(true);
    expect(best.pathShare).toBeGreaterThan(0.95);
  });

  it.each([
    [60_000, 2050],
    [65_000, 50],
  ])('prefers the loop that passes a place at y = %i', async (y, x) => {
    const position = getPosition(`${x},${y + 500}`);
    await insertPlace(backend.database, { name: 'Tour du Guet', category: 'castle', ...position });
    const loops = await listLoops(`1000,${y}`);
    expect(loops.map(({ places }) => places.map(({ name }) => name))).toEqual([
      ['Tour du Guet'],
      [],
    ]);
  });

  it.each([
    [80_000, 0],
    [85_000, 2000],
  ])('prefers a waymarked route at y = %i', async (y, expectedX) => {
    const [best] = await listLoops(`1000,${y}`);
    expect(passesPoint(best, `${expectedX},${y + 500}`)).toBe(true);
    expect(best.waymarkedShare).toBeCloseTo(0.75, 1);
  });

  it('lists nothing where the only walk goes out and back', async () => {
    expect(await listLoops('0,70000')).toEqual([]);
  });

  it('refuses a start outside the network', async () => {
    const response = await requestLoops('50000,0', { distanceKm: 4 });
    expect(response.statusCode).toBe(422);
    expect(response.json().error).toMatchObject({
      code: 'no_route',
      fields: { from: 'out_of_coverage' },
    });
  });

  it.each([{}, { distanceKm: 4, durationMin: 60 }, { distanceKm: 0 }, { distanceKm: 41 }])(
    'refuses the query %j',
    async (query) => {
      const response = await requestLoops('0,0', query);
      expect(response.statusCode).toBe(422);
      expect(response.json().error.fields).toHaveProperty('distanceKm');
    },
  );
});

describe('POST /tracks/elevation', () => {
  async function sampleTrack(...lines) {
    const payload = { track: lines.map(createRoadLine) };
    const request = { method: 'POST', url: '/tracks/elevation', payload };
    return (await backend.server.inject(request)).json().track;
  }

  it('adds the elevations of each segment', async () => {
    const track = await sampleTrack('0,0 0,500', '0,500 0,1000');
    expect(track.map((points) => Math.round(points.at(-1)[2] / 10) * 10)).toEqual([600, 700]);
  });

  it('has none outside the elevation models', async () => {
    expect(await sampleTrack('0,70000 0,71000')).toBeNull();
  });
});
