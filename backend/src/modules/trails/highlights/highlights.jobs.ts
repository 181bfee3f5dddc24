import { z } from 'zod';

import { defineJob } from '../../../infrastructure/jobs/job';
import { refreshStaleHighlights, syncHighlightSites } from './highlights.service';

/** Queue it with `placeIds` when a user publishes, edits or removes a place. Without, it checks all. */
export const refreshHighlightsJob = defineJob({
  name: 'refresh_trail_highlights',
  payloadSchema: z.object({ placeIds: z.array(z.uuid()).optional() }),
  async run({ database }, { placeIds }): Promise<void> {
    await syncHighlightSites(database, placeIds);
    await refreshStaleHighlights(database);
  },
});
