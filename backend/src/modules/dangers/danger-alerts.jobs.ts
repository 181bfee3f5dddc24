import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import { withdrawEndedAlerts } from './danger-alerting.service';

export const withdrawEndedAlertsJob = defineJob({
  name: 'withdraw_ended_alerts',
  payloadSchema: z.object({}),
  cron: '* * * * *',
  run: ({ database, clock }) => withdrawEndedAlerts(database, clock.getNow()),
});
