import { z } from 'zod';

import { trackReportRequestSchema } from '../walks/track-report';
import { walkTrackSchema } from '../walks/walk-geometry';
import { defineEndpoints } from './endpoint';

export const ELEVATION_ENDPOINTS = defineEndpoints({
  sampleTrackElevation: {
    route: 'POST /tracks/elevation',
    access: 'visitor',
    body: trackReportRequestSchema.pick({ track: true }),
    reply: z.object({
      track: walkTrackSchema
        .nullable()
        .describe('The same segments with elevations. Null outside the models, or over 100 km.'),
    }),
  },
});
