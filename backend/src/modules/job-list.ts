import type { Job } from '../infrastructure/jobs/job';
import { deleteExpiredCredentialsJob } from './auth/auth.jobs';

export const JOBS: Job[] = [deleteExpiredCredentialsJob];
