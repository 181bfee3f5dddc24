import path from 'node:path';

import { densifyTrack } from '@vadrouille/domain/trails/track-elevation';
import { listTrailSteps } from '@vadrouille/domain/trails/trail-steps';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributor } from '../../../../test/contribution-client';
import { formatFeatures, writeFiles } from '../../../../test/factories/data-directory-factory';
import { createRoadLine, encodeRoads } from '../../../../test/factories/road-factory';
import { formatUnnamedGpx } from '../../../../test/factories/trail-factory';
import { GAZETTEER } from '../../../../test/import-fixture';
import { importDataDirectory } from '../import-data-directory';
import { WaymarkCollector } from './waymarks';

const GR_TAGS = { ref: 'GR 70', network: 'nwn', 'osmc:symbol': 'red:white:red_lower:70:black' };

function encodeNetwork(surface) {
  const members = [{ type: 'way', id: 2, role: '' }];
  return encodeRoads(
    [
      // A square, with a way that goes straight on at three of its corners.
      ['1000,1000 2000,1000', 'residential', { name: 'Rue du Moulin' }],
      ['2000,1000 2000,1500 2000,2000', 'path', { surface, sac_scale: 'alpine_hiking' }],
      ['2000,2000 1000,2000', 'track', { surface: 'gravel', access: 'private' }],
      ['1000,2000 1000,1000', 'footway'],
      ['2000,1000 2300,1000', 'residential'],
      ['2000,2000 2000,2300', 'path'],
      ['1000,1000 1000,700', 'path'],
      // A side path, which changes nothing.
      ['2000,1500 2300,1500', 'path'],
      // A path with a fork.
      ['5000,1000 5000,2000', 'path'],
      ['5000,2000 5200,3000', 'path'],
      ['5000,2000 4800,3000', 'path'],
      // Two paths, and a road.
      ['10000,1000 10000,2000', 'path'],
      ['10500,2500 10500,3500', 'track'],
      ['15000,1000 15000,3000', 'secondary'],
    ],
    { relations: [{ id: 1, tags: { type: 'route', route: 'hiking', ...GR_TAGS }, members }] },
  );
}

const WALKS = {
  'Tour du Moulin': ['1000,1000 2000,1000 2000,2000 1000,2000 1000,1000'],
  'Belvédère des Aigles': ['5000,1000 5000,2000 5100,2500 5000,2000 5000,1000'],
  'Balcon des Chamois': ['4800,3000 5000,2000 5000,1000 5000,0 6000,0'],
  'Crête des Izards': ['10000,1000 10000,2000', '10500,2500 10500,3500'],
  'Landes du Plateau': ['14000,2000 16000,2000'],
};

const backend = await startFileBackend();
const directory = path.join(backend.storageDirectory, 'data');

async function importFiles(files) {
  const messages = [];
  await writeFiles(directory, files);
  const onProgress = (message) => messages.push(message);
  await importDataDirectory({ ...backend, directories: [directory], onProgress });
  return messages.filter((message) => message.startsWith('Matching'));
}

async function getTrail(name) {
  const { database, server } = backend;
  const query = database.selectFrom('places').select('id').where('name', '=', name);
  const { id } = await query.executeTakeFirstOrThrow();
  return (await server.inject(`/places/${id}/trail`)).json();
}

const matchDistance = (expectedM) => expect.toSatisfy((value) => Math.abs(value - expectedM) <= 20);
const listTurns = ({ turns }) => turns.map((turn) => [turn.distanceM, turn.type, turn.reverseType]);

await importFiles({
  ...GAZETTEER,
  'osm/paths.osm.pbf': encodeNetwork('rock'),
  'trails/walks.geojson': formatFeatures(
    Object.entries(WALKS).map(([name, lines], index) => ({
      properties: { id: `test:${index}`, name, category: 'trail', gainM: 10, lossM: 10 },
      geometry: { type: 'MultiLineString', coordinates: lines.map(createRoadLine) },
    })),
    { attribution: 'Test, CC0', toleranceM: 5 },
  ),
});

describe('an imported track', () => {
  it('gets the attributes of its ways, and none that they lack', async () => {
    const { ways } = await getTrail('Tour du Moulin');
    const span = (startM) => ({
      startM: matchDistance(startM),
      endM: matchDistance(startM + 1000),
    });
    const waymark = { label: 'GR 70', colors: ['white', 'red'] };
    expect(ways.stretches).toEqual([
      { ...span(0), pathType: 'street', surface: 'paved', name: 'Rue du Moulin' },
      { ...span(1000), pathType: 'path', surface: 'rock', sacScale: 4, waymark },
      { ...span(2000), pathType: 'track', surface: 'gravel' },
      { ...span(3000), pathType: 'path' },
    ]);
  });

  it('takes its surface and difficulty from them, also in lists', async () => {
    const { placeId, ...trail } = await getTrail('Tour du Moulin');
    expect(trail).toMatchObject({ surface: 'mixed', difficulty: 'expert' });
    const { items } = (await backend.server.inject('/places?difficulty=expert')).json();
    expect(items.map(({ id }) => id)).toEqual([placeId]);
  });

  it('turns at junctions only, and at the start of a loop without that being a step', async () => {
    const { ways } = await getTrail('Tour du Moulin');
    expect(listTurns(ways)).toEqual(
      [1000, 2000, 4000].map((distanceM) => [matchDistance(distanceM), 'left', 'right']),
    );
    const steps = listTrailSteps(ways);
    expect(steps.map(({ type }) => type)).toEqual(['depart', 'left', 'left', 'arrive']);
    expect(steps[1].way.waymark.label).toBe('GR 70');
  });

  it('keeps to its side of a fork on the way out, and turns around in mid-path', async () => {
    const { ways, surface } = await getTrail('Belvédère des Aigles');
    expect(surface).toBe('dirt');
    expect(listTurns(ways)).toEqual([
      [matchDistance(1000), 'keep_right', null],
      [matchDistance(1510), 'u_turn', 'u_turn'],
      [matchDistance(2020), null, 'keep_right'],
    ]);
  });

  it('is unknown where it leaves the network', async () => {
    const { ways, surface } = await getTrail('Balcon des Chamois');
    expect(surface).toBeNull();
    expect(listTrailSteps(ways).map(({ type, distanceM }) => [type, distanceM])).toEqual([
      ['depart', 0],
      ['unmapped', matchDistance(2030)],
      ['arrive', matchDistance(4020)],
    ]);
  });

  it('counts no distance for a gap', async () => {
    const { ways } = await getTrail('Crête des Izards');
    expect(ways).toMatchObject({
      turns: [],
      stretches: [
        { startM: 0, endM: matchDistance(1000), pathType: 'path' },
        { startM: matchDistance(1000), endM: matchDistance(2000), pathType: 'track' },
      ],
    });
  });

  it('has no ways when it only crosses a road', async () => {
    const trail = await getTrail('Landes du Plateau');
    expect([trail.ways, trail.surface]).toEqual([undefined, null]);
  });
});

it('matches a submitted track in a job', async () => {
  const line = createRoadLine('2300,1000 2000,1000 2000,1500 2300,1500');
  const [[lon, lat]] = line;
  const dense = densifyTrack([line], 20)[0];
  const author = await createContributor(backend);
  const fields = { name: 'Sente des Prés', category: 'trail', lon, lat };
  await author.submitPlace({ ...fields, gpx: formatUnnamedGpx(dense) });
  await backend.runPendingJobs();

  const { ways, difficulty } = await getTrail(fields.name);
  expect([ways.turns.map(({ type }) => type), difficulty]).toEqual([['right', 'right'], 'expert']);
});

it('matches again only after the graph has changed', async () => {
  const listRowVersions = () =>
    backend.database
      .selectFrom('trails')
      .select(sql`xmin`.as('version'))
      .execute();
  const versions = await listRowVersions();
  expect(await importFiles({})).toEqual([]);
  expect(await listRowVersions()).toEqual(versions);

  expect(await importFiles({ 'osm/paths.osm.pbf': encodeNetwork('gravel') })).toHaveLength(1);
  expect((await getTrail('Tour du Moulin')).ways.stretches[1].surface).toBe('gravel');
});

describe('WaymarkCollector', () => {
  function collectWaymark(...routeTags) {
    const collector = new WaymarkCollector();
    for (const tags of routeTags) collector.addRoute({ tags, members: [{ type: 'way', id: 1 }] });
    return collector.listWaymarks()[0]?.[1];
  }

  it.each([
    ['yellow:white:yellow_bar', ['yellow']],
    ['red:yellow:red_lower', ['yellow', 'red']],
    ['red::white_upper:red_lower', ['white', 'red']],
    ['blue:blue:shell_modern', ['blue']],
    ['green', []],
  ])('reads the symbol %s as %j', (symbol, colors) => {
    expect(collectWaymark({ name: 'Tour', 'osmc:symbol': symbol }).colors).toEqual(colors);
  });

  it('prefers a route whose mark is known, and ignores one that has no name or mark', () => {
    expect(collectWaymark({ name: 'E4', network: 'iwn' }, GR_TAGS, { name: 'PR' }).label).toBe(
      'GR 70',
    );
    expect(collectWaymark({ network: 'lwn' })).toBeUndefined();
  });
});
