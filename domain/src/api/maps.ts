import { z } from 'zod';

import { boundingBoxQuerySchema } from '../geo/geo-query';
import {
  archiveEstimateSchema,
  archiveRequestSchema,
  archiveSchema,
  regionBoundingBoxSchema,
  tileScaleSchema,
} from '../offline/archive';
import { routeQuerySchema, routeSchema } from '../routing/route';
import { stopOrderRequestSchema, stopOrderSchema } from '../trips/stop-order';
import { defineEndpoints } from './endpoint';

const estimateQuerySchema = z.object({
  bbox: boundingBoxQuerySchema
    .pipe(regionBoundingBoxSchema)
    .describe('`minLon,minLat,maxLon,maxLat`.'),
  scale: z.coerce.number().pipe(tileScaleSchema),
});

export const MAP_ENDPOINTS = defineEndpoints({
  getRoute: { route: 'GET /route', access: 'visitor', query: routeQuerySchema, reply: routeSchema },
  orderStops: {
    route: 'POST /route/stop-order',
    access: 'visitor',
    body: stopOrderRequestSchema,
    reply: stopOrderSchema,
  },
  estimateArchive: {
    route: 'GET /offline/estimate',
    access: 'visitor',
    query: estimateQuerySchema,
    reply: archiveEstimateSchema,
  },
  requestArchive: {
    route: 'POST /offline/archives',
    access: 'visitor',
    body: archiveRequestSchema,
    reply: archiveSchema,
  },
  getArchive: { route: 'GET /offline/archives/:id', access: 'visitor', reply: archiveSchema },
  getArchiveFile: { route: 'GET /offline/archives/:id/file', access: 'visitor' },
  checkHealth: {
    route: 'GET /health',
    access: 'visitor',
    reply: z.object({ status: z.enum(['ok', 'storage_full']) }),
  },
});
