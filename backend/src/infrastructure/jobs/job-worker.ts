import { EventEmitter, once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { groupBy } from '@vadrouille/domain/collections/group-by';
import type { Task, TaskList, WorkerEvents } from 'graphile-worker';

import { StorageUnavailableError } from '../object-storage/object-storage';
import type { ServerDependencies } from '../server-dependencies';
import type { Job } from './job';
import { withJobQueue } from './job-queue';
import { acquireWorkerLock, isDatabaseUnreachable, unlockOrphanedJobs } from './jobs.repository';

/** A runner can exit during a database outage, and a new one starts after this delay. */
const RESTART_DELAY_MS = 5000;

const STORAGE_RETRY_DELAY_MS = 10_000;
const DATABASE_POLL_INTERVAL_MS = 1000;

interface RunnerLimits {
  concurrency: number;
  pollIntervalMs: number;
}

const DEFAULT_LIMITS: RunnerLimits = { concurrency: 4, pollIntervalMs: 2000 };

const CPU_BOUND_LIMITS: RunnerLimits = {
  concurrency: Math.min(4, Math.max(2, availableParallelism() - 1)),
  // The release of a named queue sends no notification, so its next job waits for a poll.
  pollIntervalMs: 500,
};

export interface JobWorker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

function createTask(dependencies: ServerDependencies, job: Job): Task {
  return async (payload, helpers) => {
    const { attempts, max_attempts: maxAttempts } = helpers.job;
    try {
      await job.run(dependencies, job.payloadSchema.parse(payload), attempts);
    } catch (error) {
      dependencies.logger.error({ err: error, job: job.name, attempts, maxAttempts }, 'Job failed');
      if (!(error instanceof StorageUnavailableError) || job.cron) throw error;
      // A new job replaces this one, so that an outage uses none of its attempts.
      await helpers.addJob(job.name, payload, {
        maxAttempts,
        queueName: (await helpers.getQueueName()) ?? undefined,
        runAt: new Date(Date.now() + STORAGE_RETRY_DELAY_MS),
      });
    } finally {
      // graphile-worker records the result next, and the job would run again if that failed.
      while (await isDatabaseUnreachable(dependencies.database)) {
        await sleep(DATABASE_POLL_INTERVAL_MS);
      }
    }
  };
}

export function createTaskList(dependencies: ServerDependencies, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)]));
}

function startRunner(
  dependencies: ServerDependencies,
  jobs: Job[],
  { concurrency, pollIntervalMs }: RunnerLimits,
): JobWorker {
  const taskList = createTaskList(dependencies, jobs);
  const cronItems = jobs.flatMap(({ name, cron, maxAttempts }) =>
    cron ? [{ task: name, match: cron, options: { backfillPeriod: 0, maxAttempts } }] : [],
  );
  const abortController = new AbortController();
  const stopRequest = once(abortController.signal, 'abort');
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client, workerPool }) => {
    // `drain` follows the library's LISTEN statement on this connection.
    once(client, 'drain')
      .then(() => acquireWorkerLock(client, workerPool.id))
      .catch((error: unknown) =>
        dependencies.logger.warn({ err: error }, 'Job worker lock failed'),
      );
  });

  async function runUntilStopped(): Promise<void> {
    while (!abortController.signal.aborted) {
      await withJobQueue(
        dependencies,
        async ({ run, parseCronItems }, options) => {
          await unlockOrphanedJobs(dependencies.database);
          const runner = await run({
            ...options,
            events,
            taskList,
            pollInterval: pollIntervalMs,
            parsedCronItems: parseCronItems(cronItems),
            // With batching, a result that cannot be recorded stops the runner. Without it, that is an
            // unhandled rejection, which ends the process.
            preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
          });
          await Promise.race([runner.promise, stopRequest]);
          if (abortController.signal.aborted) await runner.stop();
        },
        concurrency,
      ).catch((error: unknown) => dependencies.logger.error({ err: error }, 'Job worker failed'));
      await Promise.allSettled([sleep(RESTART_DELAY_MS, null, { signal: abortController.signal })]);
    }
  }

  const completion = runUntilStopped();
  return {
    stop: () => {
      abortController.abort();
      return completion;
    },
  };
}

/** Runs queued and scheduled `jobs` until stopped. Any number of processes may do so at once. */
export function startJobWorker(dependencies: ServerDependencies, jobs: Job[]): JobWorker {
  const jobsByLimits = groupBy(jobs, (job) => (job.isCpuBound ? CPU_BOUND_LIMITS : DEFAULT_LIMITS));
  const runners = [...jobsByLimits].map(([limits, group]) =>
    startRunner(dependencies, group, limits),
  );
  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
