import Pbf from 'pbf';

import { findFloorIndex } from './binary-search';
import { ByteArena } from './byte-arena';
import type { OsmWay } from './osm-elements';

const PAGE_WAY_COUNT = 1024;
const MISSING_OFFSET = -1;

/** The ways that selected relations refer to, serialized outside the V8 heap. */
export class MemberWayIndex {
  private readonly ids: Float64Array;
  private readonly offsets: Int32Array;
  private readonly pages: Pbf[];
  private readonly arena = new ByteArena();
  private openPageIndex = 0;

  /** `idLists` hold the ids of the ways to keep, in any order and with any repeats. */
  constructor(idLists: readonly Float64Array[]) {
    this.ids = new Float64Array(idLists.reduce((count, { length }) => count + length, 0));
    let start = 0;
    for (const idList of idLists) {
      this.ids.set(idList, start);
      start += idList.length;
    }
    this.ids.sort();
    this.offsets = new Int32Array(this.ids.length).fill(MISSING_OFFSET);
    this.pages = Array.from({ length: Math.ceil(start / PAGE_WAY_COUNT) }, () => new Pbf());
  }

  /** Ignores a way that is no member. Ids must be ascending. */
  addWay({ id, tags, nodeIds }: OsmWay): void {
    const index = findFloorIndex(this.ids, id);
    if (index < 0 || this.ids[index] !== id) return;
    // A writer's buffer doubles as it grows, so a finished page is copied at its exact size.
    for (; this.openPageIndex < Math.floor(index / PAGE_WAY_COUNT); this.openPageIndex++) {
      const bytes = (this.pages[this.openPageIndex] as Pbf).finish();
      this.pages[this.openPageIndex] = new Pbf(this.arena.copyBytes(bytes));
    }
    const page = this.getPage(index);
    this.offsets[index] = page.pos;
    page.writeString(JSON.stringify([...tags]));
    page.writeVarint(nodeIds.length);
    let previousId = 0;
    for (const nodeId of nodeIds) {
      page.writeSVarint(nodeId - previousId);
      previousId = nodeId;
    }
  }

  /** Must not be called before the last `addWay`. */
  findWay(id: number): OsmWay | undefined {
    const index = findFloorIndex(this.ids, id);
    const offset = this.offsets[index] ?? MISSING_OFFSET;
    if (this.ids[index] !== id || offset === MISSING_OFFSET) return undefined;
    const page = this.getPage(index);
    page.pos = offset;
    const tags = new Map(JSON.parse(page.readString()) as [string, string][]);
    let nodeId = 0;
    const nodeIds = Array.from({ length: page.readVarint() }, () => (nodeId += page.readSVarint()));
    return { id, tags, nodeIds };
  }

  private getPage(wayIndex: number): Pbf {
    return this.pages[Math.floor(wayIndex / PAGE_WAY_COUNT)] as Pbf;
  }
}
