import { z } from 'zod';

import { deleteExpiredRateLimits } from '../../http/rate-limits/rate-limits.repository';
import { defineJob } from '../../infrastructure/jobs/job';
import { deleteIdleSessions } from './sessions.repository';
import { getIdleCutoff } from './sessions.service';
import { deleteExpiredSignInCodes } from './sign-in-codes.repository';

/** Only frees storage: every reader checks expiry itself. */
export const deleteExpiredCredentialsJob = defineJob({
  name: 'delete_expired_credentials',
  payloadSchema: z.object({}),
  cron: '17 * * * *',
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteExpiredSignInCodes(database, now);
    await deleteIdleSessions(database, getIdleCutoff(now));
    await deleteExpiredRateLimits(database, now);
  },
});
