import { setTimeout as sleep } from 'node:timers/promises';

import type { PointSet } from '@vadrouille/domain/map/point-set';
import { LRUCache } from 'lru-cache';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { loadPointState, type PointQuery, type PointState, updatePointState } from './point-state';

/** About 400 MB, at 100 bytes per point. */
const MAX_POINT_COUNT = 4_000_000;
const MAX_ENTRY_COUNT = 1000;
/** Must stay well below the validity of a `ChangeCursor`. */
const MAX_IDLE_MS = 6 * 3_600_000;
const REFRESH_INTERVAL_MS = 10_000;

/** A set of this size is too slow to load again during a request, so it loads in the background. */
const LARGE_SET_MIN_POINT_COUNT = 20_000;

/** An import commits a bulk write every 0.1 s, so a request could otherwise load until it ends. */
const MAX_RELOAD_COUNT = 2;

/** The queries of a map without filters. */
const DEFAULT_QUERIES: PointQuery[] = [{}, { includeWeather: true }, { includeUnlisted: true }];

/** Leaves out the parameters that select nothing, so that equivalent queries share an entry. */
function formatCacheKey(query: PointQuery): string {
  const entries = Object.entries({ ...query, near: query.radiusKm && query.near });
  return JSON.stringify(entries.filter(([, value]) => value || value === 0));
}

/** Caches the point sets of recent queries. Simultaneous requests share one load. */
export class PointSetCache {
  private readonly states = new LRUCache<string, { current: PointState }>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_POINT_COUNT,
    // LRUCache drops an entry above `maxSize`, which every request would then load.
    sizeCalculation: ({ current }) => Math.min(current.pointSet.pointCount + 1, MAX_POINT_COUNT),
    ttl: MAX_IDLE_MS,
    updateAgeOnGet: true,
    // A background load must not keep an unused set from expiring.
    noUpdateTTL: true,
  });
  private readonly loads = new Map<string, Promise<PointState>>();

  constructor(
    private readonly dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'logger'>,
    private readonly largeSetMinPointCount = LARGE_SET_MIN_POINT_COUNT,
  ) {}

  /** Includes every committed write, except a bulk one while its set is loading again. */
  async getPointSet(query: PointQuery, reloadCount = 0): Promise<PointSet> {
    const entry = this.states.get(formatCacheKey(query));
    // A shared load may have started before a write that this request must see.
    const previousState = entry?.current ?? (await this.loadState(query));
    const state = await updatePointState(this.dependencies, previousState);
    if (!state || (state.isStale && !this.isLarge(state) && reloadCount < MAX_RELOAD_COUNT)) {
      await this.loadState(query);
      return this.getPointSet(query, reloadCount + 1);
    }
    if (entry) entry.current = state;
    const isReplaced = entry && this.states.peek(formatCacheKey(query)) !== entry;
    if (state.isStale && !isReplaced) this.loadState(query).catch(this.logError);
    return state.pointSet;
  }

  /** Keeps the default and the large sets current between requests, until `signal` aborts. */
  async refreshPeriodically(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await this.refreshSets(signal).catch(this.logError);
      await sleep(REFRESH_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  async refreshSets(signal?: AbortSignal): Promise<void> {
    this.states.purgeStale();
    for (const query of DEFAULT_QUERIES) {
      if (!signal?.aborted) await this.getPointSet(query);
    }
    for (const entry of [...this.states.values()]) {
      if (signal?.aborted || !this.isLarge(entry.current)) continue;
      const state = await updatePointState(this.dependencies, entry.current);
      if (state && !state.isStale) entry.current = state;
      else await this.loadState(entry.current.query);
    }
  }

  async waitForLoads(): Promise<void> {
    await Promise.allSettled(this.loads.values());
  }

  private isLarge({ pointSet }: PointState): boolean {
    return pointSet.pointCount >= this.largeSetMinPointCount;
  }

  private loadState(query: PointQuery): Promise<PointState> {
    const key = formatCacheKey(query);
    const load =
      this.loads.get(key) ??
      loadPointState(this.dependencies, query)
        .then((state) => {
          this.states.set(key, { current: state });
          return state;
        })
        .finally(() => this.loads.delete(key));
    this.loads.set(key, load);
    return load;
  }

  private readonly logError = (error: unknown): void =>
    this.dependencies.logger.warn({ err: error }, 'Cannot refresh the cluster points');
}
