import { z } from 'zod';

import { areaListSchema } from '../areas/area-reference';
import { townQuerySchema } from '../towns/town-query';
import { defineEndpoints } from './endpoint';

/** Apart from `AREA_ENDPOINTS`, since Explore loads it at start-up. */
export const AREA_SEARCH_ENDPOINTS = defineEndpoints({
  suggestAreas: {
    route: 'GET /areas',
    access: 'visitor',
    query: z.object({ q: townQuerySchema.shape.q }),
    reply: areaListSchema,
  },
});
