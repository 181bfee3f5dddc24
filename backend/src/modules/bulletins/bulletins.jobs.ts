import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import { refreshPlaceAlerts } from './bulletins.service';

/** Removes the alerts that have expired, which happens on the hour, and marks new places. */
export const refreshPlaceAlertsJob = defineJob({
  name: 'refresh_place_alerts',
  payloadSchema: z.unknown(),
  cron: '1 * * * *',
  maxAttempts: 1,
  run: (dependencies) => refreshPlaceAlerts(dependencies),
});
