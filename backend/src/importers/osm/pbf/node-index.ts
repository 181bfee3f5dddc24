import { findFloorIndex } from './binary-search';
import type { ByteStore } from './byte-store';
import { type LonLat, type NodeColumns, UNITS_PER_DEGREE } from './osm-elements';

/** Nodes per delta-coded run. A longer run takes less memory and more time to search. */
const RUN_MAX_LENGTH = 32;
/** Keeps an id's offset within its run in an int32. */
const RUN_MAX_ID_SPAN = 2 ** 31 - 1;
/** The id's offset, the longitude and the latitude. */
const NODE_FIELD_COUNT = 3;
const VARINT_MAX_BYTES = 5;
const CACHE_SLOT_COUNT = 8192;
const SLOT_FIELD_COUNT = RUN_MAX_LENGTH * NODE_FIELD_COUNT;

interface Page {
  /** The number of runs in the previous pages. */
  firstRunNumber: number;
  runFirstIds: Float64Array;
  /** Has one more entry than `runFirstIds`, for the end of the last run. */
  runOffsets: Uint32Array;
  /** Of its varints, in the store. */
  address: number;
}

/** Writes `value` modulo 2^32 as a zigzag varint, and returns the next offset. */
function writeInt32(bytes: Uint8Array, startOffset: number, value: number): number {
  let offset = startOffset;
  let bits = (value << 1) ^ (value >> 31);
  for (; bits >>> 7 !== 0; bits >>>= 7) bytes[offset++] = bits | 0x80;
  bytes[offset] = bits;
  return offset + 1;
}

/**
 * The position of every node of a file, in about 6 bytes each. The varint pages lie outside the V8
 * heap, and none nears the size limits of a `Map` (2^24 entries) or of a typed array. The varints
 * use int32 arithmetic, since the 64-bit ones of `pbf` would dominate the import's time.
 */
export class NodeIndex {
  private readonly pages: Page[] = [];
  private readonly pageFirstIds: number[] = [];
  private scratchBytes = new Uint8Array();
  private runCount = 0;

  // A direct-mapped cache of decoded runs: neighbouring ways use nodes of close ids, in any order.
  private readonly cachedRunNumbers = new Int32Array(CACHE_SLOT_COUNT).fill(-1);
  private readonly cachedFieldEnds = new Int32Array(CACHE_SLOT_COUNT);
  private readonly cachedFields = new Int32Array(CACHE_SLOT_COUNT * SLOT_FIELD_COUNT);

  constructor(private readonly store: ByteStore) {}

  /** `ids` must be ascending, and above those added before. */
  addNodes({ ids, lons, lats }: NodeColumns): void {
    const maxByteCount = ids.length * NODE_FIELD_COUNT * VARINT_MAX_BYTES;
    if (this.scratchBytes.length < maxByteCount) this.scratchBytes = new Uint8Array(maxByteCount);
    const bytes = this.scratchBytes;
    const runFirstIds: number[] = [];
    const runOffsets = [0];
    let offset = 0;
    for (let index = 0; index < ids.length;) {
      const firstId = ids[index] as number;
      const endIndex = Math.min(index + RUN_MAX_LENGTH, ids.length);
      let id = firstId;
      let lon = 0;
      let lat = 0;
      for (; index < endIndex && (ids[index] as number) - firstId <= RUN_MAX_ID_SPAN; index++) {
        offset = writeInt32(bytes, offset, ((ids[index] as number) - id) | 0);
        offset = writeInt32(bytes, offset, ((lons[index] as number) - lon) | 0);
        offset = writeInt32(bytes, offset, ((lats[index] as number) - lat) | 0);
        id = ids[index] as number;
        lon = lons[index] as number;
        lat = lats[index] as number;
      }
      runFirstIds.push(firstId);
      runOffsets.push(offset);
    }
    this.pageFirstIds.push(ids[0] as number);
    this.pages.push({
      firstRunNumber: this.runCount,
      runFirstIds: new Float64Array(runFirstIds),
      runOffsets: new Uint32Array(runOffsets),
      address: this.store.appendBytes(bytes.subarray(0, offset)),
    });
    this.runCount += runFirstIds.length;
  }

  findPosition(nodeId: number): LonLat | undefined {
    const pageIndex = findFloorIndex(this.pageFirstIds, nodeId);
    if (pageIndex < 0) return undefined;
    const page = this.pages[pageIndex] as Page;
    const runIndex = findFloorIndex(page.runFirstIds, nodeId);
    const runNumber = page.firstRunNumber + runIndex;
    const slot = runNumber % CACHE_SLOT_COUNT;
    if (this.cachedRunNumbers[slot] !== runNumber) {
      this.decodeRun(page, runIndex, slot);
      this.cachedRunNumbers[slot] = runNumber;
    }

    const fields = this.cachedFields;
    const endIndex = this.cachedFieldEnds[slot] as number;
    const idOffset = nodeId - (page.runFirstIds[runIndex] as number);
    for (let index = slot * SLOT_FIELD_COUNT; index < endIndex; index += NODE_FIELD_COUNT) {
      if (fields[index] !== idOffset) continue;
      return [
        (fields[index + 1] as number) / UNITS_PER_DEGREE,
        (fields[index + 2] as number) / UNITS_PER_DEGREE,
      ];
    }
    return undefined;
  }

  private decodeRun({ runOffsets, address }: Page, runIndex: number, slot: number): void {
    const fields = this.cachedFields;
    const startIndex = slot * SLOT_FIELD_COUNT;
    const runOffset = runOffsets[runIndex] as number;
    const byteCount = (runOffsets[runIndex + 1] as number) - runOffset;
    const bytes = this.store.readBytes(address + runOffset, byteCount);
    let offset = 0;
    let index = startIndex;
    while (offset < byteCount) {
      let byte = bytes[offset++] as number;
      let bits = byte & 0x7f;
      for (let shift = 7; byte > 0x7f; shift += 7) {
        byte = bytes[offset++] as number;
        bits |= (byte & 0x7f) << shift;
      }
      const previousIndex = index - NODE_FIELD_COUNT;
      const previous = previousIndex < startIndex ? 0 : (fields[previousIndex] as number);
      fields[index++] = previous + ((bits >>> 1) ^ -(bits & 1));
    }
    this.cachedFieldEnds[slot] = index;
  }
}
