import { appendFile, open, writeFile } from 'node:fs/promises';

import { ImportError } from '../../infrastructure/import-error';
import type { RestrictedWay } from '../../modules/routing/closures/access-rules';
import { createWayTableWriter } from '../../modules/routing/ways/way-table';
import { ByteStore } from '../osm/pbf/byte-store';
import { decodeBlock } from '../osm/pbf/decode-block';
import {
  encodeOsmElements,
  encodeOsmPbf,
  type NodeInput,
  type RelationInput,
  type WayInput,
} from '../osm/pbf/encode-osm-pbf';
import { NodeIndex } from '../osm/pbf/node-index';
import { UNITS_PER_DEGREE } from '../osm/pbf/osm-elements';
import { listBlobs } from '../osm/pbf/read-blobs';
import { decodeBlobs } from '../osm/pbf/read-osm-file';
import { parseWayTags } from '../ways/parse-way-tags';
import { WaymarkCollector } from '../ways/waymarks';
import { parseRestrictions } from './parse-restrictions';

export interface NetworkFile {
  networkPath: string;
  /** Added to every id. Only files of equal offset share elements. */
  idOffset: number;
}

export interface MergedNetwork {
  wayCount: number;
  restrictedWays: RestrictedWay[];
}

interface Elements {
  nodes: NodeInput[];
  ways: WayInput[];
  relations: RelationInput[];
}

interface Cursor {
  blocks: AsyncGenerator<Elements, void>;
  /** The unread elements of the current block. */
  elements: Elements;
}

function decodeElements(bytes: Uint8Array, idOffset: number): Elements {
  const { nodeGroups, taggedNodes, wayDecoders, relations } = decodeBlock(bytes);
  const nodeTags = new Map(taggedNodes.map(({ id, tags }) => [id, Object.fromEntries(tags)]));
  return {
    nodes: nodeGroups.flatMap(({ ids, lons, lats }) =>
      Array.from(ids, (id, index) => ({
        id: id + idOffset,
        lon: (lons[index] as number) / UNITS_PER_DEGREE,
        lat: (lats[index] as number) / UNITS_PER_DEGREE,
        tags: nodeTags.get(id),
      })),
    ),
    ways: wayDecoders.map((decodeWay) => {
      const { id, tags, nodeIds } = decodeWay();
      return {
        id: id + idOffset,
        tags: Object.fromEntries(tags),
        nodeIds: nodeIds.map((nodeId) => nodeId + idOffset),
      };
    }),
    relations: relations.map(({ id, tags, members }) => ({
      id: id + idOffset,
      tags: Object.fromEntries(tags),
      members: members.map((member) => ({ ...member, id: member.id + idOffset })),
    })),
  };
}

async function* readBlocks({ networkPath, idOffset }: NetworkFile): Cursor['blocks'] {
  const file = await open(networkPath);
  try {
    const dataBlobs = (await listBlobs(file)).slice(1);
    yield* decodeBlobs(file, dataBlobs, (bytes) => decodeElements(bytes, idOffset));
  } catch (cause) {
    throw new ImportError(`${networkPath} is corrupt: delete it and import its extract again`, {
      cause,
    });
  } finally {
    await file.close();
  }
}

/** Yields the elements of one type in batches, sorted by id, with the copies of each together. */
async function* mergeElements<Element extends { id: number }>(
  cursors: readonly Cursor[],
  selectList: (elements: Elements) => Element[],
): AsyncGenerator<[Element, ...Element[]][]> {
  for (;;) {
    for (const cursor of cursors) {
      const { nodes, ways, relations } = cursor.elements;
      if (nodes.length + ways.length + relations.length > 0) continue;
      cursor.elements = (await cursor.blocks.next()).value ?? cursor.elements;
    }
    const lists = cursors.map(({ elements }) => selectList(elements));
    // Every copy of an id up to this one is in a current block.
    const maxId = Math.min(...lists.map((list) => list.at(-1)?.id ?? Infinity));
    if (maxId === Infinity) return;
    const sortedElements = lists
      .flatMap((list) => list.splice(0, list.findLastIndex(({ id }) => id <= maxId) + 1))
      .sort((left, right) => left.id - right.id);
    const batch: [Element, ...Element[]][] = [];
    for (const element of sortedElements) {
      const copies = batch.at(-1);
      if (copies?.[0].id === element.id) copies.push(element);
      else batch.push([element]);
    }
    yield batch;
  }
}

/** Takes the first whole copy, or else the longest run of present nodes: a gap is never bridged. */
function selectWay(copies: readonly WayInput[], nodeIndex: NodeIndex): WayInput | undefined {
  let longest: WayInput | undefined;
  for (const way of copies) {
    const runs: number[][] = [[]];
    for (const id of way.nodeIds) {
      if (nodeIndex.findPosition(id)) runs.at(-1)?.push(id);
      else runs.push([]);
    }
    if (runs.length === 1 && way.nodeIds.length > 1) return way;
    for (const nodeIds of runs) {
      if (nodeIds.length > (longest?.nodeIds.length ?? 1)) longest = { ...way, nodeIds };
    }
  }
  return longest;
}

async function writeElements(
  files: readonly NetworkFile[],
  outputPath: string,
  graphDirectory: string,
  nodeIndex: NodeIndex,
): Promise<MergedNetwork> {
  const cursors = files.map((file): Cursor => ({
    blocks: readBlocks(file),
    elements: { nodes: [], ways: [], relations: [] },
  }));
  const restrictedWays: RestrictedWay[] = [];
  let wayCount = 0;

  function collectRestrictions(element: NodeInput | WayInput): void {
    const restrictions = element.tags && parseRestrictions(element.tags);
    if (!restrictions) return;
    const { graphTags, ...way } = restrictions;
    const nodeIds = 'nodeIds' in element ? element.nodeIds : [element.id];
    restrictedWays.push({ ...way, positions: nodeIds.map((id) => nodeIndex.findPosition(id)!) });
    element.tags = graphTags;
  }

  await writeFile(outputPath, encodeOsmPbf({}));
  for await (const batch of mergeElements(cursors, ({ nodes }) => nodes)) {
    const nodes = batch.map(([node]) => node);
    nodeIndex.addNodes({
      ids: new Float64Array(nodes.map(({ id }) => id)),
      lons: new Float64Array(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))),
      lats: new Float64Array(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))),
    });
    nodes.forEach(collectRestrictions);
    await appendFile(outputPath, encodeOsmElements({ nodes }));
  }
  const attributeTable = createWayTableWriter(graphDirectory, 'way-attributes');
  for await (const batch of mergeElements(cursors, ({ ways }) => ways)) {
    const ways = batch.flatMap((copies) => selectWay(copies, nodeIndex) ?? []);
    wayCount += ways.length;
    await attributeTable.appendEntries(
      ways.flatMap(({ id, tags = {} }) => {
        const attributes = parseWayTags(new Map(Object.entries(tags)));
        return attributes ? [[id, attributes] as const] : [];
      }),
    );
    ways.forEach(collectRestrictions);
    await appendFile(outputPath, encodeOsmElements({ ways }));
  }
  await attributeTable.close();

  const waymarks = new WaymarkCollector();
  for await (const batch of mergeElements(cursors, ({ relations }) => relations)) {
    const relations: RelationInput[] = [];
    for (const [relation] of batch) {
      if (relation.tags?.type === 'route') waymarks.addRoute(relation);
      else relations.push(relation);
    }
    await appendFile(outputPath, encodeOsmElements({ relations }));
  }
  const waymarkTable = createWayTableWriter(graphDirectory, 'waymarks');
  await waymarkTable.appendEntries(waymarks.listWaymarks());
  await waymarkTable.close();
  return { wayCount, restrictedWays };
}

/**
 * Writes each element of `files` once, from the first file that has it. Given overlapping files,
 * Valhalla would double their roads and distort travel times. The way tables go to `graphDirectory`.
 */
export function mergeNetworks(
  files: readonly NetworkFile[],
  outputPath: string,
  graphDirectory: string,
): Promise<MergedNetwork> {
  const store = new ByteStore();
  return writeElements(files, outputPath, graphDirectory, new NodeIndex(store)).finally(() =>
    store.close(),
  );
}
