import { type FileHandle, open } from 'node:fs/promises';

import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { pMapIterable } from 'p-map';

import { getErrorMessage } from '../../../infrastructure/import-error';
import { ByteStore } from './byte-store';
import { decodeBlock, type OsmBlock } from './decode-block';
import { decodeHeader } from './decode-header';
import { MemberWayIndex } from './member-way-index';
import { NodeIndex } from './node-index';
import {
  ELEMENT_TYPES,
  type ElementLookup,
  type ElementType,
  type NodeColumns,
  type OsmHeader,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  UNITS_PER_DEGREE,
} from './osm-elements';
import { type BlobLocation, listBlobs, readBlob } from './read-blobs';

/** Blobs that the thread pool reads and inflates while the main thread decodes. */
const READ_AHEAD_BLOB_COUNT = 8;
const FLUSH_INTERVAL_WAY_COUNT = 256;

export interface OsmHandler {
  /** Chooses the relations that `onRelation` receives. Called twice for each, so it must be pure. */
  selectRelation(relation: OsmRelation): boolean;
  /** Receives the tagged nodes. */
  onNode(node: OsmNode): void;
  /** Receives the tagged ways. */
  onWay(way: OsmWay, lookup: ElementLookup): void;
  onRelation(relation: OsmRelation, lookup: ElementLookup): void;
  /** Awaited after each block and every few hundred ways, which gives backpressure. */
  flushOutput?(): Promise<void>;
}

export interface OsmFileSummary {
  header: OsmHeader;
  nodeBbox: BoundingBox;
}

function createBlockError({ offset }: BlobLocation, cause: unknown): Error {
  return new Error(`cannot decode the block at byte ${offset}: ${getErrorMessage(cause)}`, {
    cause,
  });
}

export async function* decodeBlobs<Block>(
  file: FileHandle,
  locations: readonly BlobLocation[],
  decode: (bytes: Uint8Array) => Block,
): AsyncGenerator<Block> {
  const blobs = pMapIterable(
    locations,
    async (location) => ({
      location,
      bytes: await readBlob(file, location).catch((cause: unknown) => {
        throw createBlockError(location, cause);
      }),
    }),
    { concurrency: READ_AHEAD_BLOB_COUNT },
  );
  for await (const { location, bytes } of blobs) {
    try {
      yield decode(bytes);
    } catch (cause) {
      throw createBlockError(location, cause);
    }
  }
}

/** Relations end a sorted file, so they are read backwards until the first other element. */
async function listMemberWayIds(
  blocksFromEnd: AsyncIterable<OsmBlock>,
  handler: OsmHandler,
): Promise<Float64Array[]> {
  const idLists: Float64Array[] = [];
  for await (const { nodeGroups, wayDecoders, relations } of blocksFromEnd) {
    const members = relations
      .filter((relation) => handler.selectRelation(relation))
      .flatMap((relation) => relation.members.filter(({ type }) => type === 'way'));
    idLists.push(Float64Array.from(members, ({ id }) => id));
    if (nodeGroups.length > 0 || wayDecoders.length > 0) break;
  }
  return idLists;
}

function createOrderAssertion(): (type: ElementType, id: number) => void {
  let lastType: ElementType = 'node';
  let lastId = -Infinity;
  return (type, id) => {
    const isSorted =
      type === lastType
        ? id > lastId
        : ELEMENT_TYPES.indexOf(type) > ELEMENT_TYPES.indexOf(lastType);
    if (!isSorted) {
      throw new Error(
        `not sorted by type and id: ${type} ${id} follows ${lastType} ${lastId}. ` +
          `Rewrite it with "osmium ${id < 0 ? 'renumber' : id === lastId ? 'time-filter' : 'sort'}"`,
      );
    }
    lastType = type;
    lastId = id;
  };
}

function extendBbox(bbox: BoundingBox, { lons, lats }: NodeColumns): BoundingBox {
  const [minLon, maxLon] = computeRange(lons);
  const [minLat, maxLat] = computeRange(lats);
  return [
    Math.min(bbox[0], minLon),
    Math.min(bbox[1], minLat),
    Math.max(bbox[2], maxLon),
    Math.max(bbox[3], maxLat),
  ];
}

function computeRange(coordinates: Float64Array): [minDegrees: number, maxDegrees: number] {
  let min = Infinity;
  let max = -Infinity;
  for (const coordinate of coordinates) {
    if (coordinate < min) min = coordinate;
    if (coordinate > max) max = coordinate;
  }
  return [min / UNITS_PER_DEGREE, max / UNITS_PER_DEGREE];
}

async function readElements(
  file: FileHandle,
  store: ByteStore,
  handler: OsmHandler,
): Promise<OsmFileSummary> {
  const [headerBlob, ...dataBlobs] = await listBlobs(file);
  const summary: OsmFileSummary = { header: {}, nodeBbox: [180, 90, -180, -90] };
  for await (const header of decodeBlobs(file, [headerBlob], decodeHeader)) summary.header = header;

  const nodes = new NodeIndex(store);
  const memberWays = new MemberWayIndex(
    await listMemberWayIds(decodeBlobs(file, dataBlobs.toReversed(), decodeBlock), handler),
    store,
  );
  const lookup: ElementLookup = {
    findPosition: (nodeId) => nodes.findPosition(nodeId),
    findMemberWay: (wayId) => memberWays.findWay(wayId),
  };
  const assertOrder = createOrderAssertion();
  let untaggedNodeCount = 0;
  let wayCount = 0;

  for await (const block of decodeBlobs(file, dataBlobs, decodeBlock)) {
    for (const group of block.nodeGroups) {
      for (const id of group.ids) assertOrder('node', id);
      nodes.addNodes(group);
      summary.nodeBbox = extendBbox(summary.nodeBbox, group);
      untaggedNodeCount += group.ids.length;
    }
    for (const node of block.taggedNodes) handler.onNode(node);
    for (const decodeWay of block.wayDecoders) {
      const way = decodeWay();
      assertOrder('way', way.id);
      memberWays.addWay(way);
      if (way.tags.size > 0) handler.onWay(way, lookup);
      if (++wayCount % FLUSH_INTERVAL_WAY_COUNT === 0) await handler.flushOutput?.();
    }
    for (const relation of block.relations) {
      assertOrder('relation', relation.id);
      if (handler.selectRelation(relation)) handler.onRelation(relation, lookup);
    }
    untaggedNodeCount -= block.taggedNodes.length;
    await handler.flushOutput?.();
  }
  // The format has no end marker, so this is the only sign of truncation between two blocks.
  if (wayCount === 0 && untaggedNodeCount > 0) {
    throw new Error(`truncated: ${untaggedNodeCount} untagged nodes are followed by no way`);
  }
  return summary;
}

/**
 * Streams the nodes, ways and relations of a sorted `.osm.pbf` file to `handler`, in that order.
 * Only the node positions and the member ways of selected relations are kept, in a `ByteStore`.
 */
export async function readOsmFile(path: string, handler: OsmHandler): Promise<OsmFileSummary> {
  const file = await open(path);
  const store = new ByteStore();
  try {
    return await readElements(file, store, handler);
  } finally {
    store.close();
    await file.close();
  }
}
