import { availableParallelism } from 'node:os';

import type { Logger } from 'pino';

import { HttpError } from '../../http/http-error';
import type { RenderRequest, RenderTiles } from './metatile';

export interface RenderWorker {
  render: RenderTiles;
  /** Rejects the render in progress, if any. */
  terminate(): Promise<void>;
}

interface RenderTask {
  request: RenderRequest;
  resolve: (tiles: Buffer[]) => void;
  reject: (error: unknown) => void;
}

const RENDER_LIMITS = {
  /** Half of the cores stay free for the API and PostgreSQL. */
  workerCount: Math.min(4, Math.ceil(availableParallelism() / 2)),
  queueLength: 64,
  /** Without this delay, clients that retry at once would saturate the event loop. */
  rejectionDelayMs: 1000,
};

const MAX_ATTEMPTS = 2;

function createUnavailableError(message: string): HttpError {
  return new HttpError(503, 'service_unavailable', message);
}

/**
 * Runs the newest request first, since older ones are often for a view that the user has left.
 * A full queue rejects its oldest request.
 */
export class RenderPool {
  private readonly queue: RenderTask[] = [];
  private readonly workers = new Set<RenderWorker>();
  private readonly idleWorkers: RenderWorker[] = [];
  private activeCount = 0;
  private isClosed = false;

  constructor(
    private readonly createWorker: () => RenderWorker,
    private readonly logger: Logger,
    private readonly limits = RENDER_LIMITS,
  ) {}

  render(request: RenderRequest): Promise<Buffer[]> {
    return new Promise((resolve, reject) => {
      const { queueLength, rejectionDelayMs } = this.limits;
      if (this.queue.push({ request, resolve, reject }) > queueLength) {
        const message = `The render queue is full (${queueLength} metatiles)`;
        const oldestTask = this.queue.shift();
        setTimeout(() => oldestTask?.reject(createUnavailableError(message)), rejectionDelayMs);
      }
      void this.drainQueue();
    });
  }

  /** Starts the missing workers, so that no request waits for one to load. */
  startWorkers(): void {
    while (!this.isClosed && this.workers.size < this.limits.workerCount) {
      const worker = this.createWorker();
      this.workers.add(worker);
      this.idleWorkers.unshift(worker);
    }
  }

  hasWorkers(): boolean {
    return this.workers.size > 0;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.workers].map((worker) => worker.terminate()));
  }

  private async drainQueue(): Promise<void> {
    if (this.activeCount >= this.limits.workerCount) return;
    this.activeCount++;
    for (let task = this.queue.pop(); task; task = this.queue.pop()) {
      await this.renderWithRetry(task.request).then(task.resolve, task.reject);
    }
    this.activeCount--;
  }

  /** A retry uses a new worker: when one has lost its database connection, so have the others. */
  private async renderWithRetry(request: RenderRequest): Promise<Buffer[]> {
    for (let attempt = 1; attempt <= MAX_ATTEMPTS && !this.isClosed; attempt++) {
      const worker = (attempt === 1 ? this.idleWorkers.pop() : undefined) ?? this.createWorker();
      this.workers.add(worker);
      try {
        const tiles = await worker.render(request);
        this.idleWorkers.push(worker);
        return tiles;
      } catch (error) {
        if (!this.isClosed) this.logger.warn({ err: error, attempt }, 'Tile render failed');
        await worker.terminate();
        this.workers.delete(worker);
      }
    }
    throw createUnavailableError('The tile renderer is unavailable');
  }
}
