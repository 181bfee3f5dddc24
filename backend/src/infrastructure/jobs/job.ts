import type { z } from 'zod';

import type { ServerDependencies } from '../server-dependencies';

/** A background job. It runs at least once, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  /** Stored with each queued job, so it must not change between releases. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A failed job is retried with exponential backoff. The default is 25 attempts, over 4 days. */
  maxAttempts?: number;
  /** A crontab pattern in UTC, on which the job also runs with an empty payload. */
  cron?: string;
  /** Such jobs have worker slots of their own, so no other job waits for them. */
  isCpuBound?: boolean;
  /** `attemptCount` includes this attempt, and those whose process was killed. */
  run(dependencies: ServerDependencies, payload: Payload, attemptCount: number): Promise<void>;
}

/** Infers the payload type of `job`. List the result in `job-list.ts`. */
export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}
