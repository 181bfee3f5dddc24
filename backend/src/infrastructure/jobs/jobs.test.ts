import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';

import { startFileBackend } from '../../../../test/backend-fixture';
import { runPendingJobs } from '../../../../test/run-pending-jobs';
import { JOBS } from '../../job-list';
import { StorageUnavailableError } from '../object-storage/object-storage';
import { defineJob } from './job';
import { startJobWorker } from './job-worker';
import { enqueueJob, unlockOrphanedJobs } from './jobs.repository';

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

it("retries the job of a killed worker, and not a live worker's long job", async () => {
  let finishLongJob;
  const run = vi.fn().mockReturnValueOnce(new Promise((resolve) => (finishLongJob = resolve)));
  const job = defineJob({ name: 'run_slowly', payloadSchema, run });
  await enqueueJob(database, job, { value: 1 });
  await sql`
    UPDATE graphile_worker._private_jobs SET locked_by = 'pool-killed', locked_at = now()
  `.execute(database);
  await enqueueJob(database, job, { value: 2 });
  const worker = startJobWorker(backend, [job]);
  await vi.waitUntil(() => run.mock.calls.length, 30_000);
  const workerLocks = sql`
    SELECT FROM pg_locks JOIN pg_database ON oid = database
    WHERE locktype = 'advisory' AND datname = current_database()`;
  await vi.waitUntil(async () => (await workerLocks.execute(database)).rows.length, 30_000);
  await sql`
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 hour'
  `.execute(database);

  await unlockOrphanedJobs(database);
  await runPendingJobs(backend, [job]);
  finishLongJob();
  await worker.stop();

  expect(run.mock.calls.map(([, payload]) => payload.value)).toEqual([2, 1]);
});

it('retries a failing job up to maxAttempts and counts the attempts', async () => {
  const run = vi.fn().mockRejectedValue(new Error('Storage is unreachable'));
  const job = defineJob({ name: 'fail_always', payloadSchema, maxAttempts: 2, run });
  await enqueueJob(database, job, { value: 1 });

  for (let runIndex = 0; runIndex < 3; runIndex++) await runPendingJobs(backend, [job]);

  expect(run.mock.calls.map(([, , attemptCount]) => attemptCount)).toEqual([1, 2]);
  expect(logLines.map((line) => JSON.parse(line).msg)).toEqual(['Job failed', 'Job failed']);
});

it('uses no attempt of a job while the object store is unavailable', async () => {
  const run = vi.fn().mockRejectedValue(new StorageUnavailableError('Connection refused'));
  const job = defineJob({ name: 'read_storage', payloadSchema, maxAttempts: 1, run });
  await enqueueJob(database, job, { value: 1 }, { queueName: 'serial' });

  await runPendingJobs(backend, [job]);

  const { rows } = await sql`
    SELECT attempts, max_attempts, queue_name FROM graphile_worker.jobs
    WHERE task_identifier = ${job.name}
  `.execute(database);
  expect(rows).toEqual([{ attempts: 0, maxAttempts: 1, queueName: 'serial' }]);
});

it('runs a job again when the connection is lost while recording its completion', async () => {
  const run = vi.fn();
  const job = defineJob({ name: 'lose_connection', payloadSchema, run });
  // A sequence counts the deletions, since the terminated transaction does not roll it back.
  await sql`
    DELETE FROM graphile_worker._private_jobs;
    CREATE SEQUENCE deletion_count;
    CREATE FUNCTION terminate_first_deletion() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      IF nextval('deletion_count') = 1 THEN
        PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(1);
      END IF;
      RETURN OLD;
    END $$;
    CREATE TRIGGER terminate_first_deletion BEFORE DELETE ON graphile_worker._private_jobs
    FOR EACH ROW EXECUTE FUNCTION terminate_first_deletion();
  `.execute(database);
  run.mockImplementationOnce(() =>
    sql`UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '1 hour'`.execute(
      database,
    ),
  );
  await enqueueJob(database, job, { value: 1 });

  const worker = startJobWorker(backend, [job]);
  await vi.waitUntil(() => run.mock.calls.length === 2, 30_000);
  await worker.stop();

  expect((await sql`SELECT FROM graphile_worker.jobs`.execute(database)).rows).toEqual([]);
});
