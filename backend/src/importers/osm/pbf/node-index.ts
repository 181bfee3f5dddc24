import Pbf from 'pbf';

import { findFloorIndex } from './binary-search';
import { type LonLat, type NodeColumns, UNITS_PER_DEGREE } from './osm-elements';

/** Nodes per delta-coded run. A longer run takes less memory and more time to search. */
const RUN_LENGTH = 32;

interface Page {
  runFirstIds: Float64Array;
  /** Has one more entry than `runFirstIds`, for the end of the last run. */
  runOffsets: Uint32Array;
  reader: Pbf;
}

/**
 * The position of every node of a file, in about 6 bytes each. The varint pages lie outside the V8
 * heap, and none nears the size limits of a `Map` (2^24 entries) or of a typed array.
 */
export class NodeIndex {
  private readonly pages: Page[] = [];
  private readonly pageFirstIds: number[] = [];
  private readonly writer = new Pbf();

  // The last decoded node. A way's node ids are often consecutive, so a lookup resumes from it.
  private reader = new Pbf();
  private runEndOffset = 0;
  private nextRunFirstId = -Infinity;
  private id = Infinity;
  private lon = 0;
  private lat = 0;

  /** `ids` must be ascending, and above those added before. */
  addNodes({ ids, lons, lats }: NodeColumns): void {
    const { writer } = this;
    const runCount = Math.ceil(ids.length / RUN_LENGTH);
    const runFirstIds = new Float64Array(runCount);
    const runOffsets = new Uint32Array(runCount + 1);
    writer.pos = 0;
    for (let runIndex = 0; runIndex < runCount; runIndex++) {
      const start = runIndex * RUN_LENGTH;
      const end = Math.min(start + RUN_LENGTH, ids.length);
      runFirstIds[runIndex] = ids[start] as number;
      writer.writeSVarint(lons[start] as number);
      writer.writeSVarint(lats[start] as number);
      for (let index = start + 1; index < end; index++) {
        writer.writeVarint(computeDelta(ids, index));
        writer.writeSVarint(computeDelta(lons, index));
        writer.writeSVarint(computeDelta(lats, index));
      }
      runOffsets[runIndex + 1] = writer.pos;
    }
    this.pageFirstIds.push(ids[0] as number);
    this.pages.push({ runFirstIds, runOffsets, reader: new Pbf(writer.buf.slice(0, writer.pos)) });
  }

  /** Must not be called before the last `addNodes`. */
  findPosition(nodeId: number): LonLat | undefined {
    const isInCurrentRun = nodeId >= this.id && nodeId < this.nextRunFirstId;
    if (!isInCurrentRun && !this.seekRun(nodeId)) return undefined;
    const { reader, runEndOffset } = this;
    while (this.id < nodeId && reader.pos < runEndOffset) {
      this.id += reader.readVarint();
      this.lon += reader.readSVarint();
      this.lat += reader.readSVarint();
    }
    if (this.id !== nodeId) return undefined;
    return [this.lon / UNITS_PER_DEGREE, this.lat / UNITS_PER_DEGREE];
  }

  /** Moves to the first node of the run that may hold `nodeId`. Returns false if there is none. */
  private seekRun(nodeId: number): boolean {
    const pageIndex = findFloorIndex(this.pageFirstIds, nodeId);
    if (pageIndex < 0) return false;
    const { runFirstIds, runOffsets, reader } = this.pages[pageIndex] as Page;
    const runIndex = findFloorIndex(runFirstIds, nodeId);
    reader.pos = runOffsets[runIndex] as number;
    this.reader = reader;
    this.runEndOffset = runOffsets[runIndex + 1] as number;
    this.nextRunFirstId = runFirstIds[runIndex + 1] ?? this.pageFirstIds[pageIndex + 1] ?? Infinity;
    this.id = runFirstIds[runIndex] as number;
    this.lon = reader.readSVarint();
    this.lat = reader.readSVarint();
    return true;
  }
}

function computeDelta(values: readonly number[], index: number): number {
  return (values[index] as number) - (values[index - 1] as number);
}
