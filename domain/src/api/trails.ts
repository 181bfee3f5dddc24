import { z } from 'zod';

import { placeSummarySchema } from '../places/place';
import { trailAmenitiesSchema } from '../trails/trail-amenities';
import { trailLineListSchema, trailLineQuerySchema } from '../trails/trail-lines';
import { defineEndpoints } from './endpoint';

export const TRAIL_ENDPOINTS = defineEndpoints({
  getTrailAmenities: {
    route: 'GET /places/:id/trail/amenities',
    access: 'visitor',
    reply: trailAmenitiesSchema,
  },
  listPlaceHikes: {
    route: 'GET /places/:id/hikes',
    access: 'visitor',
    reply: z.object({ items: z.array(placeSummarySchema) }),
  },
  listTrailLines: {
    route: 'GET /trails',
    access: 'visitor',
    query: trailLineQuerySchema,
    reply: trailLineListSchema,
  },
});
