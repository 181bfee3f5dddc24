import path from 'node:path';

import { METERS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { describeWithRealFiles } from '../../../../../test/real-files';
import { readOsmFile } from '../pbf/read-osm-file';
import { assembleRoute } from './assemble-route';

const DEGREES_PER_KM = 1000 / METERS_PER_DEGREE;

/** A way is "00 10 11", whose nodes are `xy` on a 1 km grid, or `{ nodes, role, tags }`. */
function assembleWays(inputs, { tags = {}, missingWayId, missingNodeId } = {}) {
  const ways = inputs.map((input, id) => ({
    id,
    type: input.type ?? 'way',
    role: input.role ?? '',
    tags: new Map(Object.entries(input.tags ?? {})),
    nodeIds: (input.nodes ?? input).split(' ').map(Number),
  }));
  return assembleRoute(
    { id: 1, tags: new Map(Object.entries(tags)), members: ways },
    {
      findMemberWay: (id) => (id === missingWayId ? undefined : ways[id]),
      findPosition: (id) =>
        id === missingNodeId
          ? undefined
          : [Math.floor(id / 10) * DEGREES_PER_KM, (id % 10) * DEGREES_PER_KM],
    },
  );
}

function formatNodes({ track }) {
  const formatNode = (point) =>
    point.map((degrees) => Math.round(degrees / DEGREES_PER_KM)).join('');
  return track.map((points) => points.map(formatNode).join(' ')).join(' / ');
}

it.each(['alternative', ''])(
  'gives one line of 10 km from shuffled ways and a variant of role "%s"',
  (role) => {
    const ways = [
      ...['00 10 20', '20 30', '30 40 50 60', '60 70', '70 80 90 100'].map((nodes) => ({ nodes })),
      { nodes: '40 41 51 50', role },
    ];
    const mainLine = '00 10 20 30 40 50 60 70 80 90 100';
    const reverseNodes = (nodes) => nodes.split(' ').reverse().join(' ');
    const shuffledWays = fc.shuffledSubarray(ways, { minLength: ways.length });
    fc.assert(
      fc.property(shuffledWays, fc.subarray(ways), (members, reversedWays) => {
        const route = assembleWays(
          members.map((way) =>
            reversedWays.includes(way) ? { ...way, nodes: reverseNodes(way.nodes) } : way,
          ),
        );
        expect([mainLine, reverseNodes(mainLine)]).toContain(formatNodes(route));
        expect(computeTrailStatistics(route.track).distanceKm).toBe(10);
      }),
    );
  },
);

it.each([
  ['a reversed first way', ['10 00', '10 20'], '00 10 20'],
  ['a way listed out and back', ['00 10', '10 11', '10 11', '10 20'], '00 10 11 10 20'],
  ['an access path listed once', ['00 10', '10 20 21', '21 11 10'], '00 10 20 21 11 10 00'],
  [
    'a shuffled loop with an access path',
    ['10 00', '20 21 11', '10 20', '11 10'],
    '00 10 20 21 11 10 00',
  ],
  ['a loop with a dead end', ['00 10 11', '11 12', '11 01 00'], '00 10 11 12 11 01 00'],
  ['a way that overshoots its junction', ['00 40 50', '40 44'], '00 40 44'],
  ['a roundabout', ['00 40', '40 41 51 50 40', '50 90'], '00 40 50 90'],
])('orders %s', (_, ways, expectedNodes) => {
  expect(formatNodes(assembleWays(ways))).toBe(expectedNodes);
});

it.each([
  ['way 1 is not in the file', ['00 10', '10 20'], { missingWayId: 1 }],
  ['node 20 is not in the file', ['00 10 20'], { missingNodeId: 20 }],
  ['not connected', ['00 10', '20 30'], {}],
  ['its ways branch', ['11 01', '11 21', '11 12', '11 10'], {}],
  ['one of its stages', ['00 10', { nodes: '', type: 'relation' }], {}],
  ['no main way', [{ nodes: '00 10', role: 'approach' }], {}],
  ['1.0 km of distance (290 km)', ['00 10'], { tags: { distance: '290' } }],
  ['do not return to the start', ['00 10 11'], { tags: { roundtrip: 'yes' } }],
  ['fixme marks it', ['00 10'], { tags: { fixme: 'Tracé à compléter' } }],
])('skips a relation with the error "%s"', (errorMessage, ways, options) => {
  expect(assembleWays(ways, options)).toEqual({
    errorMessage: expect.stringContaining(errorMessage),
  });
});

it('gives the surface, grade and structures of each stretch in walking order', () => {
  const { stretches } = assembleWays([
    { nodes: '00 10', tags: { highway: 'residential' } },
    { nodes: '50 30', tags: { highway: 'path', sac_scale: 'mountain_hiking' } },
    { nodes: '10 20', tags: { highway: 'track', surface: 'asphalt' } },
    { nodes: '20 30', tags: { highway: 'track', tracktype: 'grade2', tunnel: 'yes' } },
  ]);
  expect(stretches).toEqual([
    { startM: 0, endM: 2000, surface: 'paved' },
    { startM: 2000, endM: 3000, surface: 'gravel', isTunnelOrBridge: true },
    { startM: 3000, endM: 5000, surface: 'dirt', sacScale: 2 },
  ]);
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'the hiking relations of Andorra', (directory) => {
  it('measure about their tagged distance', async () => {
    const ratios = [];
    await readOsmFile(path.join(directory, 'osm/andorra-2021.osm.pbf'), {
      selectRelation: ({ tags }) => tags.get('route') === 'hiking' && tags.has('distance'),
      onNode: () => {},
      onWay: () => {},
      onRelation(relation, lookup) {
        const { track } = assembleRoute(relation, lookup);
        const taggedKm = parseFloat(relation.tags.get('distance'));
        if (track) ratios.push(computeTrailStatistics(track).distanceKm / taggedKm);
      },
    });
    expect(ratios.length).toBeGreaterThan(1);
    expect(ratios.filter((ratio) => Math.abs(ratio - 1) > 0.25)).toEqual([]);
  });
});
