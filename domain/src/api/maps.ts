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
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../tiles/limits';
import { stopOrderRequestSchema, stopOrderSchema } from '../trips/stop-order';
import { defineEndpoints, idParamsSchema } from './endpoint';

const indexSchema = z.string().regex(/^\d+$/).transform(Number);
const tileParamsSchema = z
  .object({
    z: indexSchema.pipe(z.int().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM)),
    x: indexSchema,
    y: indexSchema,
  })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'must be less than 2^z' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'must be less than 2^z' });
const tileQuerySchema = z.object({ scheme: z.enum(['light', 'dark']).default('light') });
const TILE_FIELDS = {
  method: 'GET',
  access: 'visitor',
  params: tileParamsSchema,
  query: tileQuerySchema,
} as const;

const estimateQuerySchema = z.object({
  bbox: boundingBoxQuerySchema
    .pipe(regionBoundingBoxSchema)
    .describe('`minLon,minLat,maxLon,maxLat`.'),
  scale: z.coerce.number().pipe(tileScaleSchema),
});

export const MAP_ENDPOINTS = defineEndpoints({
  getRoute: {
    method: 'GET',
    path: '/route',
    access: 'visitor',
    query: routeQuerySchema,
    reply: routeSchema,
  },
  orderStops: {
    method: 'POST',
    path: '/route/stop-order',
    access: 'visitor',
    body: stopOrderRequestSchema,
    reply: stopOrderSchema,
  },
  estimateArchive: {
    method: 'GET',
    path: '/offline/estimate',
    access: 'visitor',
    query: estimateQuerySchema,
    reply: archiveEstimateSchema,
  },
  requestArchive: {
    method: 'POST',
    path: '/offline/archives',
    access: 'visitor',
    body: archiveRequestSchema,
    reply: archiveSchema,
  },
  getArchive: {
    method: 'GET',
    path: '/offline/archives/:id',
    access: 'visitor',
    params: idParamsSchema,
    reply: archiveSchema,
  },
  getArchiveFile: {
    method: 'GET',
    path: '/offline/archives/:id/file',
    access: 'visitor',
    params: idParamsSchema,
  },
  checkHealth: {
    method: 'GET',
    path: '/health',
    access: 'visitor',
    reply: z.object({ status: z.enum(['ok', 'storage_full']) }),
  },
  getTile: { ...TILE_FIELDS, path: '/tiles/:z/:x/:y.png' },
  getRetinaTile: { ...TILE_FIELDS, path: '/tiles/2x/:z/:x/:y.png' },
});
