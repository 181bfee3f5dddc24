import { withJobQueue } from '@vadrouille/backend/infrastructure/jobs/job-queue';
import { createTaskList } from '@vadrouille/backend/infrastructure/jobs/job-worker';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { JOBS } from '@vadrouille/backend/job-list';
import { sql } from 'kysely';

/** Makes one attempt at each queued job, in order, without waiting for a failed job's backoff. */
export async function runPendingJobs(dependencies: ServerDependencies, jobs = JOBS) {
  await sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > 0), run_at => now()
    )
  `.execute(dependencies.database);
  const taskList = createTaskList(dependencies, jobs);
  const unattemptedJobs = sql`
    SELECT FROM graphile_worker.jobs
    WHERE attempts = 0 AND run_at <= now() AND task_identifier = ANY(${Object.keys(taskList)})`;
  // A run can end before the previous job of a named queue has released that queue.
  do {
    await withJobQueue(dependencies, ({ runOnce }, options) => runOnce({ ...options, taskList }));
  } while ((await unattemptedJobs.execute(dependencies.database)).rows.length > 0);
}
