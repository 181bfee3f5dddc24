import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { startFileBackend } from '../../../../test/backend-fixture';
import { runPendingJobs } from '../../../../test/run-pending-jobs';
import { JOBS } from '../../modules/job-list';
import { defineJob } from './job';
import { startJobWorker } from './job-worker';
import { enqueueJob } from './jobs.repository';

const backend = await startFileBackend();
const { database, logLines } = backend;
const payloadSchema = z.object({ value: z.number() });

it('runs the job of a committed transaction, and not that of a rolled back one', async () => {
  const run = vi.fn();
  const job = defineJob({ name: 'record_value', payloadSchema, run });
  const worker = startJobWorker(backend, [...JOBS, job]);

  const transaction = await database.startTransaction().execute();
  await enqueueJob(transaction, job, { value: 1 });
  await transaction.rollback().execute();
  await database.transaction().execute((committed) => enqueueJob(committed, job, { value: 2 }));
  await vi.waitUntil(() => run.mock.calls.length, 30_000);
  await worker.stop();

  expect(run.mock.calls.map(([, payload]) => payload)).toEqual([{ value: 2 }]);
  expect(logLines).toEqual([]);
});

it('retries a failing job up to maxAttempts and reports the last attempt', async () => {
  const run = vi.fn().mockRejectedValue(new Error('Storage is unreachable'));
  const job = defineJob({ name: 'fail_always', payloadSchema, maxAttempts: 2, run });
  await enqueueJob(database, job, { value: 1 });

  for (let runIndex = 0; runIndex < 3; runIndex++) await runPendingJobs(backend, [job]);

  expect(run.mock.calls.map(([, , attempt]) => attempt.isLastAttempt)).toEqual([false, true]);
  expect(logLines.map((line) => JSON.parse(line).msg)).toEqual(['Job failed', 'Job failed']);
});
