import { z } from 'zod';

import { defineJob } from './job';
import { unlockOrphanedJobs } from './jobs.repository';

/** graphile-worker itself unlocks the jobs of a killed process only after 4 hours. */
export const unlockOrphanedJobsJob = defineJob({
  name: 'unlock_orphaned_jobs',
  payloadSchema: z.object({}),
  cron: '* * * * *',
  run: ({ database }) => unlockOrphanedJobs(database),
});
