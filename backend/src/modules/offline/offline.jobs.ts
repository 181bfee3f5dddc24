import { countRegionTiles } from '@vadrouille/domain/offline/region-tiles';
import { z } from 'zod';

import type { Database } from '../../infrastructure/database/database';
import { defineJob } from '../../infrastructure/jobs/job';
import { enqueueJob } from '../../infrastructure/jobs/jobs.repository';
import { purgeArchives } from './archive-cache.service';
import { runBuildStep } from './build.service';
import type { ArchiveRow } from './offline.tables';

/** About 15 km square, or a minute of rendering. */
const SMALL_BUILD_MAX_TILE_COUNT = 2000;

/** A small build's step precedes those of large builds, unless they have waited this long. */
const SMALL_BUILD_INITIAL_AGE_S = 60;

/** Runs one step and queues the next behind the waiting ones, so builds run round-robin. */
export const buildArchiveJob = defineJob({
  name: 'build_offline_archive',
  payloadSchema: z.object({ archiveId: z.uuid() }),
  isCpuBound: true,
  run: async (dependencies, { archiveId }, attemptCount) => {
    const unfinishedRow = await runBuildStep(dependencies, archiveId, attemptCount);
    if (unfinishedRow) await enqueueBuildStep(dependencies.database, unfinishedRow);
  },
});

export const purgeArchivesJob = defineJob({
  name: 'evict_offline_archives',
  payloadSchema: z.object({}),
  cron: '*/5 * * * *',
  run: purgeArchives,
});

/**
 * The large builds of a client share a queue, so they occupy one worker slot at most. One byte of
 * the hash names it, because graphile-worker scans every queue that has ever existed.
 */
export function enqueueBuildStep(
  database: Database,
  { id, bbox, clientHash }: ArchiveRow,
): Promise<void> {
  const options =
    countRegionTiles(bbox) > SMALL_BUILD_MAX_TILE_COUNT
      ? { queueName: `large_archives_${clientHash?.[0] ?? 0}` }
      : { initialAgeS: SMALL_BUILD_INITIAL_AGE_S };
  return enqueueJob(database, buildArchiveJob, { archiveId: id }, options);
}

/** Deletes from cached archives the content that `transaction` removes, once it commits. */
export function enqueueArchivePurge(transaction: Database): Promise<void> {
  return enqueueJob(transaction, purgeArchivesJob, {});
}
