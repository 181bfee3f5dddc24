import type { Job } from './infrastructure/jobs/job';
import { unlockOrphanedJobsJob } from './infrastructure/jobs/recovery.jobs';
import { recordDeletionJob } from './modules/accounts/deletion-journal';
import { deleteExpiredCredentialsJob } from './modules/auth/auth.jobs';
import { refreshPlaceAlertsJob } from './modules/bulletins/bulletins.jobs';
import { announceResultJob } from './modules/challenges/challenge-results.service';
import { recordResultsJob } from './modules/challenges/challenge-schedule.service';
import { deleteEndedDangerPhotosJob, withdrawEndedAlertsJob } from './modules/dangers/dangers.jobs';
import { deleteExpiredNotificationDataJob } from './modules/notifications/notifications.jobs';
import { buildArchiveJob, purgeArchivesJob } from './modules/offline/offline.jobs';
import {
  deletePhotoFilesJob,
  expireUnattachedPhotosJob,
} from './modules/photos/photo-deletion.service';
import { refreshDerivedColumnsJob, refreshStaleWeatherJob } from './modules/places/places.jobs';
import { checkSubmissionJob } from './modules/submissions/submission-check.jobs';
import { refreshHighlightsJob } from './modules/trails/highlights/highlights.jobs';
import { matchTrailJob } from './modules/trails/trail-ways.jobs';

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
  matchTrailJob,
  recordDeletionJob,
  refreshDerivedColumnsJob,
  refreshHighlightsJob,
  refreshPlaceAlertsJob,
  refreshStaleWeatherJob,
  unlockOrphanedJobsJob,
];
