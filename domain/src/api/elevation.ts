import { z } from 'zod';

import { WALK_MAX_SEGMENT_COUNT } from '../walks/limits';
import { walkTrackSchema } from '../walks/walk-geometry';
import { defineEndpoints } from './endpoint';

export const ELEVATION_ENDPOINTS = defineEndpoints({
  sampleTrackElevation: {
    route: 'POST /tracks/elevation',
    access: 'visitor',
    body: z.object({ track: walkTrackSchema.min(1).max(WALK_MAX_SEGMENT_COUNT) }),
    reply: z.object({
      track: walkTrackSchema
        .nullable()
        .describe('The same segments with elevations. Null outside the models, or over 100 km.'),
    }),
  },
});
