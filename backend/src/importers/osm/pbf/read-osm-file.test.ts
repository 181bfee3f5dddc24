import { join } from 'node:path';

import { expect, it } from 'vitest';

import { createDataFile } from '../../../../../test/factories/data-directory-factory';
import { createGridWay, encodeGridExtract } from '../../../../../test/factories/osm-factory';
import { describeWithRealFiles } from '../../../../../test/real-files';
import { readOsmFile } from './read-osm-file';

async function readAllElements(path, selectRelation = (_relation) => true) {
  const result = { nodes: [], ways: [], relations: [], lookup: undefined };
  const summary = await readOsmFile(path, {
    selectRelation,
    onNode: (node) => result.nodes.push(node),
    onWay: (way, lookup) => {
      result.ways.push(way);
      result.lookup = lookup;
    },
    onRelation: (relation) => result.relations.push(relation),
  });
  return { ...summary, ...result };
}

it('finds every node of several blocks in any order, and no absent one', async () => {
  const nodes = Array.from({ length: 17_000 }, (_, index) => ({
    id: 2 ** 33 + index * 3,
    lon: ((index * 7919) % 3600) / 10 - 180,
    lat: ((index * 104_729) % 1800) / 10 - 90,
  }));
  const ways = [createGridWay(1, '0,0 1,1', { highway: 'path' })];
  const { lookup } = await readAllElements(
    await createDataFile('a.pbf', encodeGridExtract({ nodes, ways })),
  );

  const misreadNodes = [...nodes, ...nodes.toReversed()].filter(({ id, lon, lat }) => {
    const [foundLon, foundLat] = lookup.findPosition(id);
    return Math.hypot(foundLon - lon, foundLat - lat) > 1e-7 || lookup.findPosition(id + 1);
  });
  expect(misreadNodes).toEqual([]);
  expect(lookup.findPosition(1)).toBeUndefined();
});

it('keeps the member ways of selected relations only, with their tags', async () => {
  const ways = [1, 2].map((id) => createGridWay(id, '1,1 0,0', { name: 'Crête' }));
  const relations = [
    {
      id: 1,
      tags: { route: 'hiking' },
      members: [1, 1, 3].map((id) => ({ type: 'way', id, role: '' })),
    },
    { id: 2, tags: { route: 'bus' }, members: [{ type: 'way', id: 2, role: '' }] },
  ];
  const path = await createDataFile('a.pbf', encodeGridExtract({ ways, relations }));
  const result = await readAllElements(path, ({ tags }) => tags.get('route') === 'hiking');

  expect(result.relations).toMatchObject([{ id: 1, members: relations[0].members }]);
  expect([1, 2, 3].map(result.lookup.findMemberWay)).toEqual([
    { ...ways[0], tags: new Map([['name', 'Crête']]) },
    undefined,
    undefined,
  ]);
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'a published extract', (directory) => {
  it('has the header and elements that osmium reports', async () => {
    const { header, nodes, ways, relations, lookup } = await readAllElements(
      join(directory, 'osm/andorra-2021.osm.pbf'),
    );
    expect(header.replicatedAt).toEqual(new Date('2021-10-28T20:21:09Z'));
    expect(header.bbox).toEqual(
      [1.412368, 42.4276, 1.787481, 42.65717].map((side) => expect.closeTo(side, 6)),
    );
    expect(relations).toHaveLength(289);
    expect(nodes.find(({ id }) => id === 26_864_258).position).toEqual([1.3978986, 42.666952]);
    expect(ways.every(({ nodeIds }) => nodeIds.every(lookup.findPosition))).toBe(true);
  });
});
