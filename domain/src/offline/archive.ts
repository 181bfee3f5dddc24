import { z } from 'zod';

import { isInBoundingBox } from '../geo/coordinates';
import { latSchema, lonSchema } from '../geo/geo-query';
import { MAP_BBOX, TILE_SCALES } from '../tiles/limits';

export const regionBoundingBoxSchema = z
  .tuple([lonSchema, latSchema, lonSchema, latSchema])
  .readonly()
  .refine(
    ([minLon, minLat, maxLon, maxLat]) => minLon < maxLon && minLat < maxLat,
    'minLon and minLat must be less than maxLon and maxLat',
  )
  .refine(
    ([minLon, minLat, maxLon, maxLat]) =>
      isInBoundingBox({ lon: (minLon + maxLon) / 2, lat: (minLat + maxLat) / 2 }, MAP_BBOX),
    { error: `the center must be inside ${MAP_BBOX.join()}`, params: { code: 'out_of_coverage' } },
  );

export const tileScaleSchema = z.literal(TILE_SCALES);

export const archiveRequestSchema = z.object({
  bbox: regionBoundingBoxSchema.describe('`[minLon, minLat, maxLon, maxLat]`.'),
  scale: tileScaleSchema.describe('1 for tiles of 256 pixels, 2 for tiles of 512 pixels.'),
});
export type ArchiveRequest = z.infer<typeof archiveRequestSchema>;

export const archiveEstimateSchema = z.object({
  sizeBytes: z.int().describe('Of the archive, and also of its unpacked files.'),
  tileCount: z.int(),
  placeCount: z.int().nullable().describe('Null for a box with too many tiles.'),
  isTooLarge: z.boolean(),
});
export type ArchiveEstimate = z.infer<typeof archiveEstimateSchema>;

const archiveErrorCodeSchema = z.enum(['region_too_large', 'build_failed']);
export type ArchiveErrorCode = z.infer<typeof archiveErrorCodeSchema>;

export const archiveTilesSchema = z
  .object({ sizeBytes: z.int(), hash: z.string() })
  .describe('Files with the same `hash` start with the same `sizeBytes` bytes: their tiles.');

export const archiveSchema = z.discriminatedUnion('status', [
  z.object({
    id: z.uuid(),
    status: z.enum(['queued', 'building']),
    progress: z.number().describe('From 0 to 1.'),
  }),
  z.object({
    id: z.uuid(),
    status: z.literal('ready'),
    url: z.string().describe('Relative to the API origin. Its bytes never change.'),
    sizeBytes: z.int(),
    etag: z.string().describe('The value for `If-Range`.'),
    tiles: archiveTilesSchema.optional(),
  }),
  z.object({ id: z.uuid(), status: z.literal('failed'), errorCode: archiveErrorCodeSchema }),
]);
export type Archive = z.infer<typeof archiveSchema>;
