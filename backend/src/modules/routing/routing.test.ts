import path from 'node:path';

import { METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { routeSchema } from '@vadrouille/domain/routing/route';
import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { writeFiles } from '../../../../test/factories/data-directory-factory';
import { createGeoTiff } from '../../../../test/factories/elevation-factory';
import {
  encodeRoads,
  requestRoute,
  requestStopOrder,
  ROAD_ORIGIN,
} from '../../../../test/factories/road-factory';
import { GAZETTEER } from '../../../../test/import-fixture';
import { importDataDirectory } from '../../importers/import-data-directory';
import { MAX_QUEUED_TASK_COUNT, MAX_RUNNING_TASK_COUNT } from './engine/routing-engine';

/** A ridge of 90 m along y = 300. The model ends before x = 1,000. */
function getElevationM(_lon, lat) {
  return 500 + Math.max(0, 90 - 0.3 * Math.abs((lat - ROAD_ORIGIN.lat) * METERS_PER_DEGREE - 300));
}

const backend = await startFileBackend();
const directory = path.join(backend.storageDirectory, 'data');
await writeFiles(directory, {
  ...GAZETTEER,
  'elevation/ridge.tif': createGeoTiff(
    { minLon: 3.098, maxLat: 45.108, step: 0.00005, size: 200 },
    getElevationM,
  ),
  'osm/roads.osm.pbf': encodeRoads([
    ['0,0 300,0 1000,0 2000,0 2980,0', 'secondary', { name: 'Rue Haute' }],
    ['2980,0 2990,0 3010,10 3000,30 2980,20 2980,0', 'secondary', { junction: 'roundabout' }],
    ['3010,10 4000,10', 'secondary', { name: 'Rue Basse' }],
    ['3000,30 3000,1000', 'unclassified', { name: 'Chemin de la Cascade' }],
    ['4000,10 4000,1980', 'motorway_link'],
    ['4000,1980 3000,1980 2500,1980', 'motorway', { toll: 'yes' }],
    ['2500,1980 2000,0', 'motorway_link'],
    ['1000,0 1000,1500', 'path', { sac_scale: 'mountain_hiking' }],
    ['1000,1500 1000,2000', 'path', { sac_scale: 'demanding_mountain_hiking' }],
    ['1000,2000 1000,2400', 'path', { sac_scale: 'alpine_hiking' }],
    ['1000,1500 1300,1500', 'footway', { toll: 'yes' }],
    ['0,0 0,300', 'path'],
    ['300,0 300,600', 'footway', { tunnel: 'yes' }],
    ['300,600 300,700', 'footway'],
    ['9000,9000 9500,9000', 'residential'],
    ['101000,0 101500,0', 'residential'],
  ]),
});
await importDataDirectory({ ...backend, directories: [directory] });

async function getRoute(from, to, query = {}) {
  return (await requestRoute(backend.server, from, to, query)).json();
}

function getWalk(from, to) {
  return getRoute(from, to, { mode: 'walk' });
}

describe('POST /route/stop-order', () => {
  async function getOrder(points) {
    return (await requestStopOrder(backend.server, points.split(' '))).json();
  }

  it('orders stops by the driving times of their routes', async () => {
    const { order, legDurationsS } = await getOrder('100,0 3500,10 1500,0 2500,0');
    expect(order).toEqual([0, 2, 3, 1]);
    expect(legDurationsS[0]).toBeCloseTo((await getRoute('100,0', '1500,0')).durationS, -1);
  });

  it('orders the other stops when some are out of coverage or on another network', async () => {
    const { order, legDurationsS } = await getOrder(
      '100,0 50000,0 101100,0 2500,0 101400,0 1500,0',
    );
    expect(order.slice(0, 3)).toEqual([0, 5, 3]);
    expect(Math.abs(order.indexOf(2) - order.indexOf(4))).toBe(1);
    expect(legDurationsS.filter((durationS) => durationS === null)).toHaveLength(2);
  });

  it('keeps the order when no stop is covered', async () => {
    expect(await getOrder('50000,0 60000,0 5000000,0')).toEqual({
      order: [0, 1, 2],
      legDurationsS: [null, null],
    });
  });

  it('accepts 25 stops at one position, and rejects 26', async () => {
    expect((await requestStopOrder(backend.server, Array(25).fill('100,0'))).statusCode).toBe(200);
    const response = await requestStopOrder(backend.server, Array(26).fill('100,0'));
    expect(response.json().error.fields).toHaveProperty('stops');
  });
});

describe('GET /route by car', () => {
  it.each(['500,4000', '3500,1950'])(
    'leaves the stop %s from where a drive to it ends',
    async (stop) => {
      const arrival = await getRoute('1500,0', stop);
      const departure = await getRoute(stop, '1500,0', { fromStop: 'true' });
      expect(departure.geometry.coordinates[0]).toEqual(arrival.geometry.coordinates.at(-1));
    },
  );

  it('gives the line and its maneuvers in French', async () => {
    const route = await getRoute('1500,30', '3500,10');
    expect(route).toMatchObject({
      originGapM: 30,
      destinationGapM: 0,
      warnings: [],
      isDemo: false,
    });
    expect(route.distanceM).toBeCloseTo(2002, -1);
    expect(route.maneuvers).toMatchObject([
      { type: 'depart', geometryIndex: 0, distanceM: 1480 },
      {
        type: 'roundabout',
        roundaboutExit: 1,
        instruction: expect.stringContaining('1re sortie'),
        spokenAlert: expect.stringContaining('1re sortie'),
        spokenInstruction: expect.stringContaining('1re sortie'),
      },
      { type: 'roundabout_exit' },
      { type: 'arrive', geometryIndex: route.geometry.coordinates.length - 1, distanceM: 0 },
    ]);
  });

  it('gives English instructions', async () => {
    const { maneuvers } = await getRoute('1500,0', '3000,900', { locale: 'en' });
    expect(maneuvers[1].instruction).toMatch(/2nd exit onto Chemin de la Cascade/);
  });

  it('ends on a lane 900 m from a waterfall, and not on the motorway 80 m from it', async () => {
    expect((await getRoute('1500,0', '3000,1900')).destinationGapM).toBe(900);
  });

  it('can start on a motorway, and warns of its toll', async () => {
    expect(await getRoute('3000,1980', '1500,0')).toMatchObject({
      originGapM: 0,
      warnings: ['toll'],
    });
  });

  it('keeps the heading of a moving car', async () => {
    expect((await getRoute('2500,0', '2200,0')).distanceM).toBe(300);
    expect((await getRoute('2500,0', '2200,0', { heading: '90.5' })).distanceM).toBeGreaterThan(
      1200,
    );
  });
});

describe('GET /route on foot', () => {
  it('reaches a lake by a T2 path', async () => {
    const walk = await getWalk('1200,0', '1000,1500');
    expect(walk).toMatchObject({ distanceM: 1700, destinationGapM: 0, gainM: null, warnings: [] });
  });

  it('warns of a T3 path, and stops before a T4 path', async () => {
    const walk = await getWalk('1200,0', '1000,2400');
    expect(walk).toMatchObject({ destinationGapM: 400, warnings: ['demanding_path'] });
  });

  it('does not report a footway with a toll as T3', async () => {
    expect((await getWalk('1200,0', '1300,1500')).warnings).toEqual([]);
  });

  it('takes at least 12 min for 0.3 km and 90 m up, and less downhill', async () => {
    const [up, down] = [await getWalk('0,0', '0,300'), await getWalk('0,300', '0,0')];
    expect(up.gainM).toBeCloseTo(90, -1);
    expect(up.durationS / 60).toBeCloseTo(12.6, 0);
    expect(down.durationS / 60).toBeCloseTo(8.1, 0);
  });

  it('counts no climb for a tunnel under a ridge', async () => {
    expect(await getWalk('200,0', '300,700')).toMatchObject({ distanceM: 800, gainM: 0 });
  });

  it('does not start in the tunnel below the origin', async () => {
    expect((await getWalk('300,200', '1000,0')).originGapM).toBe(200);
  });

  it('sends JSON that has exactly the fields of the schema', async () => {
    const response = await requestRoute(backend.server, '0,300', '3500,10', { mode: 'walk' });
    expect(response.headers['content-type']).toBe('application/json; charset=utf-8');
    expect(routeSchema.parse(response.json())).toEqual(response.json());
  });

  it.each(['walk', 'car'])('gives a valid line from a point to itself: %s', async (mode) => {
    const route = await getRoute('150,0', '150,0', { mode });
    expect(route).toMatchObject({ distanceM: 0, durationS: 0 });
    expect(route.geometry.coordinates).toHaveLength(2);
  });
});

describe('GET /route errors', () => {
  it.each([
    ['0,5000', '1500,0', {}, 'no_route', { from: 'out_of_coverage' }],
    ['1500,0', '20000,0', {}, 'no_route', { to: 'out_of_coverage' }],
    ['1500,0', '6500,0', { mode: 'walk' }, 'no_route', { to: 'out_of_coverage' }],
    ['1500,0', '9200,9000', {}, 'route_unconnected', undefined],
    ['0,0', '101000,0', { mode: 'walk' }, 'route_too_long', undefined],
    ['0,0', '0,0', { from: '180,90', to: '-180,90' }, 'no_route', expect.anything()],
    ['0,0', '0,0', { mode: 'bike' }, 'invalid_input', { mode: 'invalid_value' }],
    ['0,0', '0,0', { heading: '' }, 'invalid_input', { heading: 'invalid_type' }],
  ])('from %s to %s with %o gives %s', async (from, to, query, code, fields) => {
    const response = await requestRoute(backend.server, from, to, query);
    expect(response.json().error).toEqual({ code, fields, message: expect.any(String) });
    expect(response.statusCode).toBe(422);
  });

  it('rejects requests beyond the queue, and recovers', async () => {
    const capacity = MAX_RUNNING_TASK_COUNT + MAX_QUEUED_TASK_COUNT;
    const createVisitor = (index) => ({
      inject: (options) => backend.server.inject({ ...options, remoteAddress: `192.0.2.${index}` }),
    });
    const responses = await Promise.all(
      Array.from({ length: 3 * capacity }, (_, index) =>
        requestRoute(createVisitor(index), '0,0', '3500,10'),
      ),
    );
    const busyResponse = responses.find(({ statusCode }) => statusCode === 503);
    expect(busyResponse.json().error.code).toBe('routing_busy');
    expect(busyResponse.headers['retry-after']).toBe('1');
    expect(
      responses.slice(0, MAX_QUEUED_TASK_COUNT).every(({ statusCode }) => statusCode === 200),
    ).toBe(true);
    expect((await getRoute('0,0', '300,0')).distanceM).toBe(300);
  });
});
