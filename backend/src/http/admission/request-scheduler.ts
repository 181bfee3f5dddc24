import { LRUCache } from 'lru-cache';

import { ClientQueue, type ScheduledRequest } from './client-queue';
import { EventLoopMeter } from './event-loop-meter';
import { SharedQuota } from './shared-quota';

/** Waiting and running requests of all clients. */
export const MAX_REQUEST_COUNT = 1024;

/** Clients with no request in flight whose CPU budget is kept. */
const MAX_IDLE_QUEUE_COUNT = 10_000;

/** No request is throttled once all those of this period had the same client and route. */
const SHARING_PERIOD_MS = 10_000;

/** Shares one process among its clients. */
export class RequestScheduler {
  private readonly quota = new SharedQuota(MAX_REQUEST_COUNT);
  private readonly activeQueues = new Map<string, ClientQueue>();
  private readonly idleQueues = new LRUCache<string, ClientQueue>({ max: MAX_IDLE_QUEUE_COUNT });
  private lastSourceKey: string | undefined;
  private sharingEndTimeMs = 0;

  constructor(private readonly meter: EventLoopMeter = new EventLoopMeter()) {}

  /** Calls `request.start` once scheduled. Returns false, without calling it, when it is shed. */
  addRequest(clientKey: string, request: ScheduledRequest): boolean {
    if (!this.quota.tryReserve(clientKey, 1)) return false;
    const sourceKey = `${clientKey} ${request.routeKey}`;
    if (sourceKey !== (this.lastSourceKey ?? sourceKey)) {
      this.sharingEndTimeMs = performance.now() + SHARING_PERIOD_MS;
    }
    this.lastSourceKey = sourceKey;
    const queue =
      this.activeQueues.get(clientKey) ??
      this.idleQueues.get(clientKey) ??
      new ClientQueue(this.meter, this.isServerShared);
    this.activeQueues.set(clientKey, queue);
    queue.addRequest(request);
    return true;
  }

  /** Call it once for each request that `addRequest` accepted, whether it has started or not. */
  removeRequest(clientKey: string, request: ScheduledRequest): void {
    this.quota.release(clientKey, 1);
    const queue = this.activeQueues.get(clientKey)!;
    queue.removeRequest(request);
    if (!queue.isEmpty()) return;
    this.activeQueues.delete(clientKey);
    this.idleQueues.set(clientKey, queue);
  }

  private readonly isServerShared = (): boolean => performance.now() < this.sharingEndTimeMs;
}
