import { clampValue } from '@vadrouille/domain/math/clamp-value';

import type { EventLoopMeter } from './event-loop-meter';

/** Running requests of one client on one route. */
export const MAX_CONCURRENCY = 2;
export const IO_BOUND_MAX_CONCURRENCY = 32;

/** A client's event loop time is a token bucket of this size, which refills at `CPU_SHARE`. */
export const CPU_BURST_MS = 250;
export const CPU_SHARE = 0.2;

/** Parsing a request and logging its reply are outside the measurement. */
const BASE_COST_MS = 0.2;
/** A measurement can include unrelated work, such as a job or the loading of a module. */
const MAX_COST_MS = 100;

/**
 * The throttle delay is at most this multiple of the client's mean cost. That caps 20 connections
 * at `CPU_SHARE`, and adds little latency for a shared address, whose request rate is fixed.
 */
export const THROTTLE_DELAY_FACTOR = 100;
const MAX_THROTTLE_DELAY_MS = 2000;

/** The weight of the latest request in the moving average of a client's costs. */
const COST_SMOOTHING_FACTOR = 0.1;

/** The only request of a route ignores the CPU budget while its client uses this few routes. */
const UNTHROTTLED_ROUTE_COUNT = 4;

export interface ScheduledRequest {
  routeKey: string;
  /** See `FastifyContextConfig.ioBoundCostMs`. */
  ioBoundCostMs?: number;
  start(): void;
}

interface RouteCounts {
  requestCount: number;
  runningCount: number;
}

/** The waiting and running requests of one client. Those of one route start in order of arrival. */
export class ClientQueue {
  private readonly arrivalTimesMs = new Map<ScheduledRequest, number>();
  private readonly measurements = new Map<ScheduledRequest, () => number>();
  private readonly countsByRoute = new Map<string, RouteCounts>();
  private budgetMs = CPU_BURST_MS;
  private budgetTimeMs = performance.now();
  private meanCostMs = BASE_COST_MS;
  private throttleTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly meter: EventLoopMeter,
    private readonly isServerShared: () => boolean,
  ) {}

  isEmpty(): boolean {
    return this.countsByRoute.size === 0;
  }

  addRequest(request: ScheduledRequest): void {
    const counts = this.countsByRoute.get(request.routeKey) ?? { requestCount: 0, runningCount: 0 };
    counts.requestCount++;
    this.countsByRoute.set(request.routeKey, counts);
    this.arrivalTimesMs.set(request, performance.now());
    this.startRequests();
  }

  /** Cancels a waiting request, or ends a running one. */
  removeRequest(request: ScheduledRequest): void {
    const counts = this.countsByRoute.get(request.routeKey)!;
    if (--counts.requestCount === 0) this.countsByRoute.delete(request.routeKey);
    if (!this.arrivalTimesMs.delete(request)) {
      counts.runningCount--;
      const measuredMs = Math.min(this.measurements.get(request)?.() ?? 0, MAX_COST_MS);
      this.measurements.delete(request);
      this.updateBudget(measuredMs);
      const costMs = (request.ioBoundCostMs ?? BASE_COST_MS) + measuredMs;
      this.meanCostMs += COST_SMOOTHING_FACTOR * (costMs - this.meanCostMs);
    }
    this.startRequests();
  }

  private updateBudget(costMs: number): void {
    const nowMs = performance.now();
    const refillMs = (nowMs - this.budgetTimeMs) * CPU_SHARE;
    this.budgetMs = clampValue(this.budgetMs + refillMs - costMs, -MAX_COST_MS, CPU_BURST_MS);
    this.budgetTimeMs = nowMs;
  }

  /** Returns how much longer a request must wait for the CPU budget. It may start at 0 or less. */
  private computeThrottleDelayMs({ requestCount }: RouteCounts, arrivalTimeMs: number): number {
    const isConcurrent = requestCount > 1 || this.countsByRoute.size > UNTHROTTLED_ROUTE_COUNT;
    if (this.budgetMs >= 0 || !isConcurrent || !this.isServerShared()) return 0;
    const maxDelayMs = Math.min(THROTTLE_DELAY_FACTOR * this.meanCostMs, MAX_THROTTLE_DELAY_MS);
    return Math.min(-this.budgetMs / CPU_SHARE, arrivalTimeMs + maxDelayMs - this.budgetTimeMs);
  }

  private startRequests(): void {
    clearTimeout(this.throttleTimer);
    this.throttleTimer = undefined;
    this.updateBudget(0);
    for (const [request, arrivalTimeMs] of this.arrivalTimesMs) {
      const counts = this.countsByRoute.get(request.routeKey)!;
      const maxConcurrency = request.ioBoundCostMs ? IO_BOUND_MAX_CONCURRENCY : MAX_CONCURRENCY;
      if (counts.runningCount >= maxConcurrency) continue;
      const delayMs = this.computeThrottleDelayMs(counts, arrivalTimeMs);
      if (delayMs > 0) {
        this.throttleTimer ??= setTimeout(() => this.startRequests(), Math.ceil(delayMs));
        continue;
      }
      this.arrivalTimesMs.delete(request);
      counts.runningCount++;
      this.updateBudget(request.ioBoundCostMs ?? BASE_COST_MS);
      if (!request.ioBoundCostMs) this.measurements.set(request, this.meter.startMeasurement());
      request.start();
    }
  }
}
