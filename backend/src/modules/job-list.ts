import type { Job } from '../infrastructure/jobs/job';
import { unlockOrphanedJobsJob } from '../infrastructure/jobs/recovery.jobs';
import { deleteExpiredCredentialsJob } from './auth/auth.jobs';
import { deleteExpiredNotificationDataJob } from './notifications/notifications.jobs';
import { announceResultJob } from './challenges/challenge-results.service';
import { recordResultsJob } from './challenges/challenge-schedule.service';
import { withdrawEndedAlertsJob } from './dangers/danger-alerts.jobs';
import { deleteEndedDangerPhotosJob } from './dangers/dangers.jobs';
import { buildArchiveJob, purgeArchivesJob } from './offline/offline.jobs';
import { deletePhotoFilesJob, expireUnattachedPhotosJob } from './photos/photo-deletion.service';
import { refreshDerivedColumnsJob } from './places/places.jobs';
import { checkSubmissionJob } from './submissions/submission-check.jobs';
import { recordDeletionJob } from './users/deletion-journal';
import { refreshStaleWeatherJob } from './weather/weather.jobs';

export const JOBS: Job[] = [
  announceResultJob,
  recordResultsJob,
  buildArchiveJob,
  purgeArchivesJob,
  checkSubmissionJob,
  deleteEndedDangerPhotosJob,
  withdrawEndedAlertsJob,
  deletePhotoFilesJob,
  expireUnattachedPhotosJob,
  deleteExpiredCredentialsJob,
  deleteExpiredNotificationDataJob,
  recordDeletionJob,
  refreshDerivedColumnsJob,
  refreshStaleWeatherJob,
  unlockOrphanedJobsJob,
];
