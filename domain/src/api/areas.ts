import { z } from 'zod';

import { areaGuideSchema } from '../areas/area-guide';
import { areaIdSchema } from '../areas/area-id';
import { areaListSchema } from '../areas/area-reference';
import { defineEndpoints } from './endpoint';

export const AREA_ENDPOINTS = defineEndpoints({
  getAreaGuide: {
    route: 'GET /areas/:id',
    access: 'visitor',
    params: z.object({ id: areaIdSchema }),
    reply: areaGuideSchema,
  },
  getTownGuide: {
    route: 'GET /towns/:id',
    access: 'visitor',
    params: z.object({ id: z.string().regex(/^\d{1,9}$/) }),
    reply: areaGuideSchema,
  },
  listPlaceAreas: { route: 'GET /places/:id/areas', access: 'visitor', reply: areaListSchema },
});
