import Pbf from 'pbf';

import { findFloorIndex } from './binary-search';
import type { ByteStore } from './byte-store';
import type { OsmWay } from './osm-elements';

/** The ways that selected relations refer to, serialized outside the V8 heap. */
export class MemberWayIndex {
  private readonly ids: Float64Array;
  private readonly addresses: Float64Array;
  /** 0 for a way that the file lacks. */
  private readonly byteCounts: Uint32Array;
  private readonly writer = new Pbf();

  /** `idLists` contain the ids of the ways to keep, in any order and with any repeats. */
  constructor(
    idLists: readonly Float64Array[],
    private readonly store: ByteStore,
  ) {
    this.ids = new Float64Array(idLists.reduce((count, { length }) => count + length, 0));
    let start = 0;
    for (const idList of idLists) {
      this.ids.set(idList, start);
      start += idList.length;
    }
    this.ids.sort();
    this.addresses = new Float64Array(this.ids.length);
    this.byteCounts = new Uint32Array(this.ids.length);
  }

  /** Ignores a way that is no member. */
  addWay({ id, tags, nodeIds }: OsmWay): void {
    const index = findFloorIndex(this.ids, id);
    if (index < 0 || this.ids[index] !== id) return;
    const { writer } = this;
    writer.pos = 0;
    writer.writeString(JSON.stringify([...tags]));
    writer.writeVarint(nodeIds.length);
    let previousId = 0;
    for (const nodeId of nodeIds) {
      writer.writeSVarint(nodeId - previousId);
      previousId = nodeId;
    }
    this.addresses[index] = this.store.appendBytes(writer.buf.subarray(0, writer.pos));
    this.byteCounts[index] = writer.pos;
  }

  findWay(id: number): OsmWay | undefined {
    const index = findFloorIndex(this.ids, id);
    const byteCount = this.byteCounts[index];
    if (this.ids[index] !== id || !byteCount) return undefined;
    const reader = new Pbf(this.store.readBytes(this.addresses[index] as number, byteCount));
    const tags = new Map(JSON.parse(reader.readString()) as [string, string][]);
    let nodeId = 0;
    const nodeIds = Array.from(
      { length: reader.readVarint() },
      () => (nodeId += reader.readSVarint()),
    );
    return { id, tags, nodeIds };
  }
}
