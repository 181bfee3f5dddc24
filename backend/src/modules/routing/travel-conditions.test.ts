import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { writeFiles } from '../../../../test/factories/data-directory-factory';
import {
  encodeRoads,
  requestRoute,
  requestStopOrder,
} from '../../../../test/factories/road-factory';
import { GAZETTEER } from '../../../../test/import-fixture';
import { importDataDirectory } from '../../importers/import-data-directory';

const JANUARY = { date: '2027-01-15' };
const JULY = { date: '2027-07-15' };
const WINTER_CLOSURE = { 'access:conditional': 'no @ (Nov-May)' };

/** From x = 0 to 4,000 at `y`: 4 km through the middle way, or 6 km by a detour. */
function createFork(y, highway, tags = {}) {
  return [
    [`0,${y} 1000,${y}`, 'secondary'],
    [`1000,${y} 1500,${y} 2000,${y} 2500,${y} 3000,${y}`, highway, tags],
    [`3000,${y} 4000,${y}`, 'secondary'],
    [`1000,${y} 1000,${y + 1000} 3000,${y + 1000} 3000,${y}`, 'tertiary', { maxspeed: '10' }],
  ];
}

const backend = await startFileBackend();
const directory = path.join(backend.storageDirectory, 'data');
await writeFiles(directory, {
  ...GAZETTEER,
  'osm/roads.osm.pbf': encodeRoads(
    [
      ...createFork(0, 'secondary', WINTER_CLOSURE),
      ['1000,0 2000,300 3000,0', 'secondary', { 'motor_vehicle:conditional': 'no @ winter' }],
      ['4000,0 5000,0 12000,0', 'secondary', WINTER_CLOSURE],
      ...createFork(10_000, 'secondary'),
      ...createFork(20_000, 'secondary', { access: 'no', 'access:conditional': 'yes @ (Jun-Oct)' }),
      ...createFork(30_000, 'secondary', { tidal: 'yes' }),
      ...createFork(40_000, 'secondary', { toll: 'yes' }),
      ...createFork(50_000, 'motorway'),
      ...createFork(60_000, '', { route: 'ferry', motor_vehicle: 'yes', duration: '00:02' }),
      ['4000,60000 6000,60000', '', { route: 'ferry', motor_vehicle: 'yes' }],
      ['6000,60000 7000,60000', 'secondary'],
      ...createFork(70_000, 'secondary', { 'access:conditional': 'no @ (22:00-06:00)' }),
      // A coast along y = 80,100 with the sea to its north, two islands and a lake.
      ['0,80000 2000,80000 5000,80000 8000,80000', 'secondary'],
      ['30000,80100 0,80100 0,75000 30000,75000 30000,80100', '', { natural: 'coastline' }],
      ['1900,80400 2100,80400 2100,80600 1900,80600 1900,80400', '', { natural: 'coastline' }],
      ['4900,80400 5100,80400 5100,80600 4900,80600 4900,80400', '', { natural: 'coastline' }],
      ['5000,80000 5000,80500', 'path', { tidal: 'yes' }],
      ['6500,79800 7500,79800 7500,78800 6500,78800 6500,79800', '', { natural: 'water' }],
    ],
    { nodeTags: { '2000,10000': { barrier: 'lift_gate', ...WINTER_CLOSURE } } },
  ),
});
await importDataDirectory({ ...backend, directories: [directory] });

async function getRoute(from, to, query = {}) {
  return (await requestRoute(backend.server, from, to, query)).json();
}

function crossFork(y, query = {}) {
  return getRoute(`0,${y}`, `4000,${y}`, query);
}

function getDistanceKm({ distanceM }) {
  return Math.round(distanceM / 1000);
}

describe('dated closures', () => {
  it.each([
    ['two passes closed from November', 0],
    ['a gate closed from November', 10_000],
    ['a pass open only from June', 20_000],
  ])('takes the detour in January, and not in July, for %s', async (_description, y) => {
    const [january, july] = [await crossFork(y, JANUARY), await crossFork(y, JULY)];
    expect([january, july].map(getDistanceKm)).toEqual([6, 4]);
    expect(january).toMatchObject({ ...JANUARY, avoidsClosure: true, warnings: [] });
    expect(july.avoidsClosure).toBeUndefined();
  });

  it('takes the detour between the two ends of the pass', async () => {
    expect(getDistanceKm(await getRoute('1000,0', '3000,0', JANUARY))).toBe(4);
  });

  it('defaults to the date in Paris', async () => {
    backend.clock.setNow('2027-10-31T22:30Z');
    expect(getDistanceKm(await crossFork(0))).toBe(4);
    backend.clock.setNow('2027-10-31T23:30Z');
    expect(getDistanceKm(await crossFork(0))).toBe(6);
  });

  it('walks the pass that is closed to vehicles only', async () => {
    expect((await crossFork(0, { ...JANUARY, mode: 'walk' })).distanceM).toBeCloseTo(4088, -1);
  });

  it('stops at a closure near the destination, and rejects one far from it', async () => {
    expect(await getRoute('3500,0', '5000,0', JANUARY)).toMatchObject({
      distanceM: 500,
      destinationGapM: 1000,
      destinationObstacle: 'closure',
    });
    for (const from of ['3500,0', '4000,0']) {
      expect((await getRoute(from, '12000,0', JANUARY)).error.code).toBe('route_closed');
    }
  });

  it('leaves a closed pass by its nearer end', async () => {
    expect(await getRoute('1200,0', '4000,0', JANUARY)).toMatchObject({
      distanceM: expect.closeTo(5200, -1),
      warnings: ['closed_origin'],
    });
  });

  it('only warns of a closure by night', async () => {
    const route = await crossFork(70_000, JANUARY);
    expect([getDistanceKm(route), route.warnings]).toEqual([4, ['restricted']]);
  });

  it.each([
    [0, JANUARY],
    [0, JULY],
    [10_000, JANUARY],
    [40_000, { avoid: ['toll'] }],
  ])('orders stops at y = %i by the durations of the routes with %o', async (y, conditions) => {
    const points = [`100,${y}`, `500,${y}`, `3500,${y}`];
    const { legDurationsS } = (await requestStopOrder(backend.server, points, conditions)).json();
    const { durationS } = await getRoute(points[1], points[2], conditions);
    expect(legDurationsS[1]).toBeCloseTo(durationS, -2);
  });
});

describe('tides', () => {
  it.each(['car', 'walk'])('warns of a tidal causeway: %s', async (mode) => {
    expect((await crossFork(30_000, { mode })).warnings).toEqual(['tidal']);
    expect((await getRoute('1100,30000', '1300,30000', { mode })).warnings).toEqual(['tidal']);
  });

  it('does not warn a route that only passes its end', async () => {
    expect((await getRoute('0,30000', '1000,30900')).warnings).toEqual([]);
  });
});

describe('avoid', () => {
  it.each([
    ['toll', 40_000],
    ['motorway', 50_000],
    ['ferry', 60_000],
  ])('takes the detour around a %s', async (kind, y) => {
    const otherKinds = ['toll', 'ferry', 'motorway'].filter((other) => other !== kind);
    expect(getDistanceKm(await crossFork(y, { avoid: otherKinds.join() }))).toBe(4);
    const detour = await crossFork(y, { avoid: kind });
    expect([getDistanceKm(detour), detour.warnings]).toEqual([6, []]);
  });

  it('takes the only ferry to an island, and reports it', async () => {
    const route = await getRoute('3500,60000', '7000,60000', { avoid: 'toll,ferry' });
    expect(route).toMatchObject({ destinationGapM: 0, warnings: ['ferry'] });
  });

  it.each([{ avoid: 'stairs' }, { date: '2027-02-30' }, { date: '' }])(
    'rejects %o',
    async (query) => {
      expect((await crossFork(0, query)).error.code).toBe('invalid_input');
    },
  );
});

describe('the rest of the way', () => {
  it.each([
    ['an island', '2000,80500', 'car', 'water'],
    ['an island', '2000,80500', 'walk', 'water'],
    ['a rock at sea', '3500,81000', 'car', 'water'],
    ['the far shore of a lake', '7000,78700', 'car', 'water'],
    ['a beach below the high-water line', '3500,80250', 'car', undefined],
    ['a field', '3500,79500', 'car', undefined],
  ])('to %s (%s, %s) has the obstacle %s', async (_description, to, mode, obstacle) => {
    const route = await getRoute('500,80000', to, { mode });
    expect(route.destinationGapM).toBeGreaterThan(200);
    expect(route.destinationObstacle).toBe(obstacle);
  });

  it('is a walk when a path crosses the water, with the tide warning of that path', async () => {
    const route = await getRoute('500,80000', '5000,80500');
    expect(route).toMatchObject({ destinationGapM: 500, warnings: ['tidal'] });
    expect(route.destinationObstacle).toBeUndefined();
  });

  it('ends at the shore of a lake', async () => {
    expect((await getRoute('500,80000', '7000,79300')).destinationGapM).toBeCloseTo(200, -1);
  });
});
