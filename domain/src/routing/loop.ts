import { z } from 'zod';

import { pointQuerySchema } from '../geo/geo-query';
import { placeCategorySchema } from '../places/category';
import { routeSchema, travelDateSchema } from './route';

export const MAX_LOOP_COUNT = 3;
const LOOP_DISTANCE_RANGE_KM = { min: 1, max: 40 };
const LOOP_DURATION_RANGE_MIN = { min: 15, max: 480 };

/** The largest relative difference between a loop and the requested length or duration. */
export const MAX_LOOP_ERROR = 0.15;

/** The upper bound of `repeatedShare`. */
export const MAX_REPEATED_SHARE = 0.2;

/** A loop passes the places within this distance of its line. */
export const LOOP_PLACE_RADIUS_M = 100;

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodType<number> {
  return z.coerce.number().min(min).max(max);
}

export const loopQuerySchema = z
  .object({
    from: pointQuerySchema.describe('lon,lat'),
    distanceKm: createRangeSchema(LOOP_DISTANCE_RANGE_KM).optional(),
    durationMin: createRangeSchema(LOOP_DURATION_RANGE_MIN)
      .optional()
      .describe('The walking time without breaks, in place of `distanceKm`.'),
    date: travelDateSchema,
  })
  .refine((query) => (query.distanceKm === undefined) !== (query.durationMin === undefined), {
    path: ['distanceKm'],
    message: 'expected exactly one of distanceKm and durationMin',
  });
export type LoopQuery = z.infer<typeof loopQuerySchema>;

const loopPlaceSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  category: placeCategorySchema,
  lon: z.number(),
  lat: z.number(),
});
export type LoopPlace = z.infer<typeof loopPlaceSchema>;

const loopSchema = routeSchema
  .pick({ distanceM: true, durationS: true, geometry: true, gainM: true, warnings: true })
  .extend({
    originGapM: routeSchema.shape.originGapM,
    repeatedShare: z.number().describe('The share of the length on ways that are walked twice.'),
    pathShare: z.number().describe('The share of the length on paths, tracks and steps.'),
    waymarkedShare: z.number().describe('The share of the length along catalogue hikes.'),
    places: z.array(loopPlaceSchema).describe('The places that it passes, by popularity.'),
  });
export type Loop = z.infer<typeof loopSchema>;

export const loopListSchema = z.object({
  items: z.array(loopSchema).describe('Best first. Empty when the network has too few ways.'),
  isDemo: routeSchema.shape.isDemo,
});
export type LoopList = z.infer<typeof loopListSchema>;
