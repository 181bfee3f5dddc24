import { z } from 'zod';

import { bulletinReportSchema } from '../bulletins/bulletin';
import { tideQuerySchema, tideReportSchema } from '../tides/tide';
import { defineEndpoints } from './endpoint';

const placeConditionsSchema = bulletinReportSchema.extend({
  hasTides: z.boolean().describe('True when `GET /places/:id/tides` has a reply.'),
});
export type PlaceConditions = z.infer<typeof placeConditionsSchema>;

export const CONDITION_ENDPOINTS = defineEndpoints({
  getPlaceConditions: {
    route: 'GET /places/:id/conditions',
    access: 'visitor',
    reply: placeConditionsSchema,
  },
  getPlaceTides: {
    route: 'GET /places/:id/tides',
    access: 'visitor',
    query: tideQuerySchema,
    reply: tideReportSchema,
  },
});
