import { z } from 'zod';

import { boundingBoxQuerySchema } from '../geo/geo-query';
import { placeSummarySchema } from '../places/place';
import { placeFilterSchema } from '../places/place-query';

export const CLUSTER_MAX_COUNT = 150;

export const clusterQuerySchema = placeFilterSchema.safeExtend({
  bbox: boundingBoxQuerySchema.describe('`minLon,minLat,maxLon,maxLat`.'),
  zoom: z.coerce.number().min(0).max(24).describe('On the scale of tile zooms. May be fractional.'),
  includeWeather: z.stringbool().optional().describe('`true` adds `weatherScore`.'),
});
export type ClusterQuery = z.infer<typeof clusterQuerySchema>;

const boundingBoxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]).readonly();

const clusterSchema = z.object({
  id: z.string().describe('The id of one of its places.'),
  lon: z.number(),
  lat: z.number(),
  placeCount: z.int(),
  bbox: boundingBoxSchema.describe('The smallest box around its places.'),
  weatherScore: z.int().optional().describe('The rounded mean of its places that have a score.'),
  place: placeSummarySchema
    .pick({ name: true, category: true })
    .optional()
    .describe('Present when `placeCount` is 1.'),
});
export type Cluster = z.infer<typeof clusterSchema>;

export const clusterListSchema = z.object({
  items: z.array(clusterSchema),
  extent: boundingBoxSchema
    .nullable()
    .describe('The box around all matching places, also those outside `bbox`. Null without any.'),
});
export type ClusterList = z.infer<typeof clusterListSchema>;
