import { NOTIFICATION_RETENTION_DAYS } from '@vadrouille/domain/notifications/notification';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import { deleteExpiredPositions } from './alert-positions.repository';
import { deleteOldNotifications } from './notifications.repository';

const RETENTION_MS = NOTIFICATION_RETENTION_DAYS * DAY_MS;

/** Alerts ignore an expired position whether or not this job has run. */
export const deleteExpiredNotificationDataJob = defineJob({
  name: 'delete_expired_notification_data',
  payloadSchema: z.object({}),
  cron: '43 * * * *',
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteExpiredPositions(database, now);
    await deleteOldNotifications(database, new Date(now.getTime() - RETENTION_MS));
  },
});
