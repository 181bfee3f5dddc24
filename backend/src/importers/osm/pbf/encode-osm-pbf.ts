import { deflateSync } from 'node:zlib';

import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import Pbf from 'pbf';

import {
  ELEMENT_TYPES,
  NANODEGREES_PER_DEGREE,
  type OsmHeader,
  type OsmMember,
  UNITS_PER_DEGREE,
} from './osm-elements';

// Field numbers: https://wiki.openstreetmap.org/wiki/PBF_Format

export const BLOCK_ELEMENT_COUNT = 8000;

interface ElementInput {
  id: number;
  tags?: Record<string, string>;
}

export type NodeInput = ElementInput & Coordinates;
export type WayInput = ElementInput & { nodeIds: number[] };
export type RelationInput = ElementInput & { members: OsmMember[] };

/** Written in the given order. Readers expect each list to be sorted by id. */
export interface OsmElements {
  nodes?: readonly NodeInput[];
  ways?: readonly WayInput[];
  relations?: readonly RelationInput[];
}

/** Returns the index of `text` in the block's string table. */
type InternString = (text: string) => number;

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function writeDeltas(pbf: Pbf, field: number, values: readonly number[]): void {
  const deltas = values.map((value, index) => value - (values[index - 1] ?? 0));
  pbf.writePackedSVarint(field, deltas);
}

function encodeBlob(type: 'OSMHeader' | 'OSMData', writeFields: (pbf: Pbf) => void): Buffer {
  const content = encodeMessage(writeFields);
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

function writeNodes(pbf: Pbf, nodes: NodeInput[], internString: InternString): void {
  const ids = nodes.map(({ id }) => id);
  const lats = nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE));
  const lons = nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE));
  const keysAndValues = nodes.flatMap(({ tags }) =>
    tags ? [...Object.entries(tags).flat().map(internString), 0] : 0,
  );
  pbf.writeMessage(
    2,
    () => {
      writeDeltas(pbf, 1, ids);
      writeDeltas(pbf, 8, lats);
      writeDeltas(pbf, 9, lons);
      pbf.writePackedVarint(10, keysAndValues);
    },
    null,
  );
}

function writeIdAndTags(
  pbf: Pbf,
  { id, tags = {} }: ElementInput,
  internString: InternString,
): void {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(internString));
  pbf.writePackedVarint(3, Object.values(tags).map(internString));
}

function writeWays(pbf: Pbf, ways: WayInput[], internString: InternString): void {
  function writeWay(way: WayInput): void {
    writeIdAndTags(pbf, way, internString);
    writeDeltas(pbf, 8, way.nodeIds);
  }
  for (const way of ways) pbf.writeMessage(3, writeWay, way);
}

function writeRelations(pbf: Pbf, relations: RelationInput[], internString: InternString): void {
  function writeRelation(relation: RelationInput): void {
    const roles = relation.members.map(({ role }) => internString(role));
    const ids = relation.members.map(({ id }) => id);
    const types = relation.members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
    writeIdAndTags(pbf, relation, internString);
    pbf.writePackedVarint(8, roles);
    writeDeltas(pbf, 9, ids);
    pbf.writePackedVarint(10, types);
  }
  for (const relation of relations) pbf.writeMessage(4, writeRelation, relation);
}

function encodeBlocks<Element>(
  elements: readonly Element[],
  writeGroup: (pbf: Pbf, elements: Element[], internString: InternString) => void,
): Buffer[] {
  return Array.from({ length: Math.ceil(elements.length / BLOCK_ELEMENT_COUNT) }, (_, index) => {
    const stringIndexes = new Map([['', 0]]);
    const internString: InternString = (text) => {
      const stringIndex = stringIndexes.get(text) ?? stringIndexes.size;
      stringIndexes.set(text, stringIndex);
      return stringIndex;
    };
    const slice = elements.slice(index * BLOCK_ELEMENT_COUNT, (index + 1) * BLOCK_ELEMENT_COUNT);
    const group = encodeMessage((pbf) => writeGroup(pbf, slice, internString));
    const stringTable = encodeMessage((pbf) => {
      for (const text of stringIndexes.keys()) pbf.writeStringField(1, text);
    });
    return encodeBlob('OSMData', (pbf) => {
      pbf.writeBytesField(1, stringTable);
      pbf.writeBytesField(2, group);
    });
  });
}

/** Encodes data blocks, which can be appended to the result of `encodeOsmPbf`. */
export function encodeOsmElements({ nodes = [], ways = [], relations = [] }: OsmElements): Buffer {
  return Buffer.concat([
    ...encodeBlocks(nodes, writeNodes),
    ...encodeBlocks(ways, writeWays),
    ...encodeBlocks(relations, writeRelations),
  ]);
}

/** Encodes a whole `.osm.pbf` file. */
export function encodeOsmPbf({ bbox, replicatedAt, ...elements }: OsmHeader & OsmElements): Buffer {
  const header = encodeBlob('OSMHeader', (pbf) => {
    if (bbox) {
      const [left, bottom, right, top] = bbox;
      const box = encodeMessage((boxPbf) =>
        [left, right, top, bottom].forEach((degrees, index) =>
          boxPbf.writeSVarintField(index + 1, Math.round(degrees * NANODEGREES_PER_DEGREE)),
        ),
      );
      pbf.writeBytesField(1, box);
    }
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
    if (replicatedAt) pbf.writeVarintField(32, Math.floor(replicatedAt.getTime() / 1000));
  });
  return Buffer.concat([header, encodeOsmElements(elements)]);
}
