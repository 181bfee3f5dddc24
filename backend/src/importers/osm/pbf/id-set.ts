import { findFloorIndex } from './binary-search';

const BUCKET_ID_COUNT = 2 ** 16;
const INITIAL_BUCKET_CAPACITY = 64;
const BUCKET_GROWTH_FACTOR = 1.5;

interface Bucket {
  /** Each id minus the bucket's first one. */
  offsets: Uint16Array;
  count: number;
  isSorted: boolean;
}

/** A set of OSM ids, in about 3 bytes each. It is fast only if every `add` precedes every `has`. */
export class IdSet {
  private readonly buckets = new Map<number, Bucket>();

  add(id: number): void {
    const key = Math.floor(id / BUCKET_ID_COUNT);
    let bucket = this.buckets.get(key);
    if (!bucket) {
      bucket = { offsets: new Uint16Array(INITIAL_BUCKET_CAPACITY), count: 0, isSorted: false };
      this.buckets.set(key, bucket);
    }
    if (bucket.count === bucket.offsets.length) {
      const offsets = new Uint16Array(Math.ceil(bucket.count * BUCKET_GROWTH_FACTOR));
      offsets.set(bucket.offsets);
      bucket.offsets = offsets;
    }
    bucket.offsets[bucket.count++] = id - key * BUCKET_ID_COUNT;
    bucket.isSorted = false;
  }

  has(id: number): boolean {
    const key = Math.floor(id / BUCKET_ID_COUNT);
    const bucket = this.buckets.get(key);
    if (!bucket) return false;
    if (!bucket.isSorted) {
      bucket.offsets = bucket.offsets.subarray(0, bucket.count).sort();
      bucket.isSorted = true;
    }
    const offset = id - key * BUCKET_ID_COUNT;
    return bucket.offsets[findFloorIndex(bucket.offsets, offset)] === offset;
  }
}
