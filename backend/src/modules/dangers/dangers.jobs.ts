import { z } from 'zod';

import { runTransaction } from '../../infrastructure/database/transaction';
import { defineJob } from '../../infrastructure/jobs/job';
import { deletePhotos } from '../photos/photo-deletion.service';
import { withdrawEndedAlerts } from './danger-alerting.service';
import { listEndedDangerPhotoIds } from './dangers.repository';

/** No screen lists these photos, so their authors could not delete them. */
export const deleteEndedDangerPhotosJob = defineJob({
  name: 'delete_ended_danger_photos',
  payloadSchema: z.object({}),
  cron: '47 * * * *',
  async run({ database, clock }) {
    const photoIds = await listEndedDangerPhotoIds(database, clock.getNow());
    await runTransaction(database, (transaction) => deletePhotos(transaction, photoIds));
  },
});

export const withdrawEndedAlertsJob = defineJob({
  name: 'withdraw_ended_alerts',
  payloadSchema: z.object({}),
  cron: '* * * * *',
  run: ({ database, clock }) => withdrawEndedAlerts(database, clock.getNow()),
});
