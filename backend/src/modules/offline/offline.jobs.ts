import { z } from 'zod';

import type { Database } from '../../infrastructure/database/database';
import { defineJob } from '../../infrastructure/jobs/job';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import { evictArchives } from './archive-cache.service';
import { buildArchive } from './build.service';

/** About 15 km square, or a minute of rendering. */
const SMALL_BUILD_MAX_TILE_COUNT = 2000;

export const buildArchiveJob = defineJob({
  name: 'build_offline_archive',
  payloadSchema: z.object({ archiveId: z.uuid() }),
  run: async (dependencies, { archiveId }, attemptCount) => {
    await buildArchive(dependencies, archiveId, attemptCount);
    await evictArchives(dependencies);
  },
});

export const evictArchivesJob = defineJob({
  name: 'evict_offline_archives',
  payloadSchema: z.object({}),
  cron: '40 * * * *',
  run: evictArchives,
});

/** Each queue runs one build at a time, so a small build never waits for a large one. */
export function enqueueBuild(
  database: Database,
  archiveId: string,
  tileCount: number,
): Promise<void> {
  const queueName = tileCount > SMALL_BUILD_MAX_TILE_COUNT ? 'large_archives' : 'small_archives';
  return enqueueJob(database, buildArchiveJob, { archiveId }, { queueName });
}
