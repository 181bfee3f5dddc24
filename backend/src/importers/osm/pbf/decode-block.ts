import Pbf from 'pbf';

import {
  ELEMENT_TYPES,
  type NodeColumns,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  type Tags,
  UNITS_PER_DEGREE,
} from './osm-elements';
import { readDeltaColumn, readDeltas, readIndexes } from './packed-fields';

// Field numbers: osmformat.proto, in https://github.com/openstreetmap/OSM-binary

const NANODEGREES_PER_UNIT = 100;

export interface OsmBlock {
  nodeGroups: NodeColumns[];
  taggedNodes: OsmNode[];
  /** Each way is decoded on demand, so that it is garbage before the next minor collection. */
  wayDecoders: (() => OsmWay)[];
  relations: OsmRelation[];
}

interface BlockContext {
  block: OsmBlock;
  strings: string[];
  /** Nanodegrees, as are the offsets. */
  granularity: number;
  lonOffset: number;
  latOffset: number;
}

type NodeLists = Record<keyof NodeColumns, number[]>;

function createColumns({ ids, lons, lats }: NodeLists): NodeColumns {
  return { ids: new Float64Array(ids), lons: new Float64Array(lons), lats: new Float64Array(lats) };
}

function getItem<Item>(items: ArrayLike<Item>, index: number | undefined): Item {
  const item = items[index ?? -1];
  if (item === undefined) throw new Error(`index ${index} is outside a list of ${items.length}`);
  return item;
}

function createTags(strings: string[], keys: number[], values: number[]): Tags {
  const tags = new Map<string, string>();
  keys.forEach((key, index) => tags.set(getItem(strings, key), getItem(strings, values[index])));
  return tags;
}

/** Converts `values` in place from the block's grid to `UNITS_PER_DEGREE`. */
function scaleCoordinates(
  values: Float64Array,
  granularity: number,
  offset: number,
  maxDegrees: number,
): void {
  for (let index = 0; index < values.length; index++) {
    const units = Math.round(
      (offset + granularity * (values[index] ?? NaN)) / NANODEGREES_PER_UNIT,
    );
    if (!(Math.abs(units) <= maxDegrees * UNITS_PER_DEGREE)) {
      throw new Error(`coordinate ${units / UNITS_PER_DEGREE} is outside ±${maxDegrees} degrees`);
    }
    values[index] = units;
  }
}

function addNodes(
  context: BlockContext,
  columns: NodeColumns,
  tagsByIndex: Map<number, Tags>,
): void {
  const { block, granularity, lonOffset, latOffset } = context;
  const { ids, lons, lats } = columns;
  if (lons.length !== ids.length || lats.length !== ids.length) {
    throw new Error(`${ids.length} nodes have ${lons.length} lon and ${lats.length} lat values`);
  }
  if (ids.length === 0) return;
  scaleCoordinates(lons, granularity, lonOffset, 180);
  scaleCoordinates(lats, granularity, latOffset, 90);
  block.nodeGroups.push(columns);
  for (const [index, tags] of tagsByIndex) {
    block.taggedNodes.push({
      id: getItem(ids, index),
      tags,
      position: [getItem(lons, index) / UNITS_PER_DEGREE, getItem(lats, index) / UNITS_PER_DEGREE],
    });
  }
}

function readDenseNodes(pbf: Pbf, context: BlockContext): void {
  const columns = createColumns({ ids: [], lons: [], lats: [] });
  const keysAndValues: number[] = [];
  pbf.readMessage((field) => {
    if (field === 1) columns.ids = readDeltaColumn(pbf);
    else if (field === 8) columns.lats = readDeltaColumn(pbf);
    else if (field === 9) columns.lons = readDeltaColumn(pbf);
    else if (field === 10) readIndexes(pbf, keysAndValues);
  }, null);

  const { strings } = context;
  const tagsByIndex = new Map<number, Tags>();
  // A 0 ends the key-value pairs of each node.
  for (let cursor = 0, nodeIndex = 0; cursor < keysAndValues.length; cursor++, nodeIndex++) {
    if (!keysAndValues[cursor]) continue;
    const tags = new Map<string, string>();
    for (; keysAndValues[cursor]; cursor += 2) {
      tags.set(
        getItem(strings, keysAndValues[cursor]),
        getItem(strings, keysAndValues[cursor + 1]),
      );
    }
    tagsByIndex.set(nodeIndex, tags);
  }
  addNodes(context, columns, tagsByIndex);
}

/** Reads a `Node`, `Way` or `Relation`, returns its tags and passes other fields to `readField`. */
function readElement(pbf: Pbf, strings: string[], readField: (field: number) => void): Tags {
  const keys: number[] = [];
  const values: number[] = [];
  pbf.readMessage((field) => {
    if (field === 2) readIndexes(pbf, keys);
    else if (field === 3) readIndexes(pbf, values);
    else readField(field);
  }, null);
  return createTags(strings, keys, values);
}

function readPlainNode(pbf: Pbf, strings: string[], { ids, lons, lats }: NodeLists): Tags {
  return readElement(pbf, strings, (field) => {
    if (field === 1) ids.push(pbf.readSVarint());
    else if (field === 8) lats.push(pbf.readSVarint());
    else if (field === 9) lons.push(pbf.readSVarint());
  });
}

function readWay(pbf: Pbf, offset: number, strings: string[]): OsmWay {
  pbf.pos = offset;
  let id = 0;
  const nodeIds: number[] = [];
  const tags = readElement(pbf, strings, (field) => {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 8) readDeltas(pbf, nodeIds);
  });
  return { id, tags, nodeIds };
}

function readRelation(pbf: Pbf, strings: string[]): OsmRelation {
  let id = 0;
  const roles: number[] = [];
  const memberIds: number[] = [];
  const types: number[] = [];
  const tags = readElement(pbf, strings, (field) => {
    if (field === 1) id = pbf.readVarint(true);
    else if (field === 8) readIndexes(pbf, roles);
    else if (field === 9) readDeltas(pbf, memberIds);
    else if (field === 10) readIndexes(pbf, types);
  });
  const members = memberIds.map((memberId, index) => ({
    type: getItem(ELEMENT_TYPES, types[index]),
    id: memberId,
    role: getItem(strings, roles[index]),
  }));
  return { id, tags, members };
}

function decodeGroup(bytes: Uint8Array, context: BlockContext): void {
  const { block, strings } = context;
  const pbf = new Pbf(bytes);
  const plainNodes: NodeLists = { ids: [], lons: [], lats: [] };
  const tagsByIndex = new Map<number, Tags>();
  pbf.readFields((field) => {
    if (field === 1) {
      const tags = readPlainNode(pbf, strings, plainNodes);
      if (tags.size > 0) tagsByIndex.set(plainNodes.ids.length - 1, tags);
    } else if (field === 2) readDenseNodes(pbf, context);
    else if (field === 3) block.wayDecoders.push(readWay.bind(null, pbf, pbf.pos, strings));
    else if (field === 4) block.relations.push(readRelation(pbf, strings));
  }, null);
  addNodes(context, createColumns(plainNodes), tagsByIndex);
}

/** Decodes a `PrimitiveBlock`. Untagged nodes, the vast majority, never become objects. */
export function decodeBlock(bytes: Uint8Array): OsmBlock {
  const block: OsmBlock = { nodeGroups: [], taggedNodes: [], wayDecoders: [], relations: [] };
  const context: BlockContext = {
    block,
    strings: [],
    granularity: NANODEGREES_PER_UNIT,
    lonOffset: 0,
    latOffset: 0,
  };
  const groups: Uint8Array[] = [];
  const pbf = new Pbf(bytes);
  pbf.readFields((field) => {
    if (field === 1) {
      new Pbf(pbf.readBytes()).readFields((_field, strings, table) => {
        strings.push(table.readString());
      }, context.strings);
    } else if (field === 2) groups.push(pbf.readBytes());
    else if (field === 17) context.granularity = pbf.readVarint();
    else if (field === 19) context.latOffset = pbf.readVarint(true);
    else if (field === 20) context.lonOffset = pbf.readVarint(true);
  }, null);
  for (const group of groups) decodeGroup(group, context);
  return block;
}
