import type { PointSet } from '@vadrouille/domain/map/point-set';
import { LRUCache } from 'lru-cache';

/** About 400 MB, at 100 bytes per point. */
const MAX_POINT_COUNT = 4_000_000;
const MAX_ENTRY_COUNT = 1000;

interface CacheEntry {
  revision: string;
  points: Promise<PointSet>;
}

/** Holds the point sets of recent filters. Simultaneous requests share one load. */
export class PointSetCache {
  private readonly entries = new LRUCache<string, CacheEntry>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_POINT_COUNT,
  });

  /** `revision` must be read before the call, so that an entry is never older than its revision. */
  async getPointSet(
    key: string,
    revision: string,
    loadPointSet: () => Promise<PointSet>,
  ): Promise<PointSet> {
    const cachedEntry = this.entries.get(key);
    if (cachedEntry?.revision === revision) return cachedEntry.points;

    const entry = { revision, points: loadPointSet() };
    this.entries.set(key, entry, { size: 1 });
    try {
      const points = await entry.points;
      // LRUCache updates a size only for a new value.
      if (this.entries.peek(key) === entry) {
        // It also drops an entry above `maxSize`, which every request would then reload.
        const size = Math.min(points.lons.length + 1, MAX_POINT_COUNT);
        this.entries.set(key, { ...entry }, { size });
      }
      return points;
    } catch (error) {
      if (this.entries.peek(key) === entry) this.entries.delete(key);
      throw error;
    }
  }
}
