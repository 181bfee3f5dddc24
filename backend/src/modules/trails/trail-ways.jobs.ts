import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import { refreshTrailWays } from './trail-ways.service';

/** Matches a submitted track. After its last attempt, the next import does. */
export const matchTrailJob = defineJob({
  name: 'match_trail',
  payloadSchema: z.object({ placeId: z.guid() }),
  maxAttempts: 5,
  isCpuBound: true,
  async run(dependencies, { placeId }) {
    if ((await refreshTrailWays(dependencies, { placeId })) > 0) {
      throw new Error(`The routing engine failed on the trail of placeId (${placeId})`);
    }
  },
});
