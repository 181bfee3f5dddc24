import { createReadStream } from 'node:fs';
import { type FileHandle, open, rename, rm, writeFile } from 'node:fs/promises';

import { decodeBlock, type OsmBlock } from '../osm/pbf/decode-block';
import {
  BLOCK_ELEMENT_COUNT,
  encodeOsmElements,
  encodeOsmPbf,
  type NodeInput,
  type WayInput,
} from '../osm/pbf/encode-osm-pbf';
import { IdSet } from '../osm/pbf/id-set';
import { UNITS_PER_DEGREE } from '../osm/pbf/osm-elements';
import { type BlobLocation, listBlobs, readBlob } from '../osm/pbf/read-blobs';
import { decodeBlobs } from '../osm/pbf/read-osm-file';
import { isWalkingRoute } from '../ways/waymarks';
import { convertWayTags, isRoutingNode, isRoutingWay } from './routing-tags';

/** Counts the leading blobs that contain nodes, by bisection. The last may also contain ways. */
async function countNodeBlobs(file: FileHandle, blobs: readonly BlobLocation[]): Promise<number> {
  let [low, high] = [0, blobs.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const { nodeGroups } = decodeBlock(await readBlob(file, blobs[middle] as BlobLocation));
    if (nodeGroups.length > 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Adds the nodes of each encoded way to `nodeIds`. */
async function* encodeWaysAndRelations(
  blocks: AsyncIterable<OsmBlock>,
  nodeIds: IdSet,
): AsyncGenerator<Buffer> {
  const ways: WayInput[] = [];
  for await (const block of blocks) {
    for (const decodeWay of block.wayDecoders) {
      const way = decodeWay();
      if (!isRoutingWay(way.tags)) continue;
      ways.push({ ...way, tags: convertWayTags(way.tags) });
      for (const id of way.nodeIds) nodeIds.add(id);
    }
    const relations = block.relations
      .filter(({ tags }) => tags.get('type')?.startsWith('restriction') || isWalkingRoute(tags))
      .map((relation) => ({ ...relation, tags: Object.fromEntries(relation.tags) }));
    if (ways.length >= BLOCK_ELEMENT_COUNT / 2 || relations.length > 0) {
      yield encodeOsmElements({ ways: ways.splice(0), relations });
    }
  }
  yield encodeOsmElements({ ways });
}

async function* encodeNodes(
  blocks: AsyncIterable<OsmBlock>,
  nodeIds: IdSet,
): AsyncGenerator<Buffer> {
  const nodes: NodeInput[] = [];
  for await (const { nodeGroups, taggedNodes } of blocks) {
    const routingNodes = taggedNodes.filter(({ tags }) => isRoutingNode(tags));
    const nodeTags = new Map(routingNodes.map(({ id, tags }) => [id, Object.fromEntries(tags)]));
    for (const { ids, lons, lats } of nodeGroups) {
      ids.forEach((id, index) => {
        if (!nodeIds.has(id)) return;
        const lon = (lons[index] as number) / UNITS_PER_DEGREE;
        const lat = (lats[index] as number) / UNITS_PER_DEGREE;
        nodes.push({ id, lon, lat, tags: nodeTags.get(id) });
      });
    }
    if (nodes.length >= BLOCK_ELEMENT_COUNT / 2)
      yield encodeOsmElements({ nodes: nodes.splice(0) });
  }
  yield encodeOsmElements({ nodes });
}

/**
 * Writes the roads, paths, ferries, turn restrictions and walking routes of a sorted extract to
 * `networkPath`. The ways are read before the nodes, so that memory holds only the node ids in use.
 */
export async function extractNetwork(extractPath: string, networkPath: string): Promise<void> {
  const [temporaryPath, waysPath] = [`${networkPath}.tmp`, `${networkPath}.ways.tmp`];
  const file = await open(extractPath);
  try {
    const blobs = (await listBlobs(file)).slice(1);
    const nodeBlobCount = await countNodeBlobs(file, blobs);
    const nodeIds = new IdSet();
    const wayBlocks = decodeBlobs(file, blobs.slice(Math.max(nodeBlobCount - 1, 0)), decodeBlock);
    await writeFile(waysPath, encodeWaysAndRelations(wayBlocks, nodeIds));

    async function* encodeNetwork(): AsyncGenerator<Buffer> {
      yield encodeOsmPbf({});
      yield* encodeNodes(decodeBlobs(file, blobs.slice(0, nodeBlobCount), decodeBlock), nodeIds);
      yield* createReadStream(waysPath);
    }
    await writeFile(temporaryPath, encodeNetwork(), { flush: true });
  } finally {
    await file.close();
  }
  await rename(temporaryPath, networkPath);
  await rm(waysPath);
}
