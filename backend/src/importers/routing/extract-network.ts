import { createReadStream } from 'node:fs';
import { appendFile, rename, rm, writeFile } from 'node:fs/promises';

import {
  BLOCK_ELEMENT_COUNT,
  encodeOsmElements,
  encodeOsmPbf,
  type NodeInput,
  type RelationInput,
  type WayInput,
} from '../osm/pbf/encode-osm-pbf';
import type { ElementLookup } from '../osm/pbf/osm-elements';
import { readOsmFile } from '../osm/pbf/read-osm-file';
import { convertWayTags, isRoutingNode, isRoutingWay } from './routing-tags';

function sortIds(idLists: readonly Float64Array[]): Float64Array {
  const ids = new Float64Array(idLists.reduce((count, { length }) => count + length, 0));
  let offset = 0;
  for (const list of idLists) {
    ids.set(list, offset);
    offset += list.length;
  }
  return ids.sort();
}

function* encodeNodeBlocks(
  sortedIds: Float64Array,
  findNode: (id: number) => NodeInput | undefined,
): Generator<Buffer> {
  const nodes: NodeInput[] = [];
  let previousId: number | undefined;
  for (const id of sortedIds) {
    const node = id === previousId ? undefined : findNode(id);
    previousId = id;
    if (node) nodes.push(node);
    if (nodes.length === BLOCK_ELEMENT_COUNT) yield encodeOsmElements({ nodes: nodes.splice(0) });
  }
  yield encodeOsmElements({ nodes });
}

/** Writes the roads, paths, ferries and turn restrictions of an extract to `networkPath`. */
export async function extractNetwork(extractPath: string, networkPath: string): Promise<void> {
  // Nodes come first in a file, but only the ways tell which ones are needed.
  const [temporaryPath, waysPath] = [`${networkPath}.tmp`, `${networkPath}.ways.tmp`];
  const nodeTags = new Map<number, Record<string, string>>();
  const nodeIdLists: Float64Array[] = [];
  const ways: WayInput[] = [];
  const relations: RelationInput[] = [];
  let elements: ElementLookup | undefined;

  async function flushWays(): Promise<void> {
    nodeIdLists.push(Float64Array.from(ways.flatMap(({ nodeIds }) => nodeIds)));
    await appendFile(waysPath, encodeOsmElements({ ways: ways.splice(0) }));
  }

  function findNode(id: number): NodeInput | undefined {
    const position = elements?.findPosition(id);
    return position && { id, lon: position[0], lat: position[1], tags: nodeTags.get(id) };
  }

  async function* encodeNetwork(): AsyncGenerator<Buffer> {
    yield encodeOsmPbf({});
    yield* encodeNodeBlocks(sortIds(nodeIdLists.splice(0)), findNode);
    yield* createReadStream(waysPath);
    yield encodeOsmElements({ relations });
  }

  await writeFile(waysPath, '');
  await readOsmFile(extractPath, {
    selectRelation: ({ tags }) => tags.get('type')?.startsWith('restriction') ?? false,
    onNode({ id, tags }) {
      if (isRoutingNode(tags)) nodeTags.set(id, Object.fromEntries(tags));
    },
    onWay(way, lookup) {
      elements = lookup;
      if (isRoutingWay(way.tags)) ways.push({ ...way, tags: convertWayTags(way.tags) });
    },
    onRelation(relation) {
      relations.push({ ...relation, tags: Object.fromEntries(relation.tags) });
    },
    async flushOutput() {
      if (ways.length >= BLOCK_ELEMENT_COUNT / 2) await flushWays();
    },
  });
  await flushWays();
  await writeFile(temporaryPath, encodeNetwork(), { flush: true });
  await rename(temporaryPath, networkPath);
  await rm(waysPath);
}
