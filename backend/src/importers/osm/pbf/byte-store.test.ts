import { expect, it, onTestFinished } from 'vitest';

import { ByteStore } from './byte-store';
import { MemberWayIndex } from './member-way-index';
import { NodeIndex } from './node-index';

it('returns the bytes that the indexes stored in memory and in the file', () => {
  const store = new ByteStore(1000);
  onTestFinished(() => store.close());
  const ids = Float64Array.from({ length: 3000 }, (_, index) => 3 * index + 1);
  const nodes = new NodeIndex(store);
  for (let start = 0; start < ids.length; start += 100) {
    const pageIds = ids.subarray(start, start + 100);
    nodes.addNodes({ ids: pageIds, lons: pageIds, lats: pageIds.map((id) => -id) });
  }
  const ways = [...ids].map((id) => ({ id, tags: new Map([['ref', `${id}`]]), nodeIds: [id, 1] }));
  const memberWays = new MemberWayIndex([ids, Float64Array.of(2, 4)], store);
  for (const way of ways) memberWays.addWay(way);

  expect(ways.map(({ id }) => nodes.findPosition(id))).toEqual(
    ways.map(({ id }) => [id / 1e7, -id / 1e7]),
  );
  expect(ways.map(({ id }) => memberWays.findWay(id))).toEqual(ways);
  expect([nodes.findPosition(2), memberWays.findWay(2)]).toEqual([undefined, undefined]);
});
