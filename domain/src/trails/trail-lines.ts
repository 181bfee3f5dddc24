import { z } from 'zod';

import { type BoundingBox, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/coordinates';
import { boundingBoxQuerySchema } from '../geo/geo-query';
import { placeSummarySchema } from '../places/place';
import { placeFilterSchema } from '../places/place-query';

/** Bounds the reply, and the number of polylines on a phone's map. */
export const TRAIL_LINE_MAX_COUNT = 60;

/** A line deviates from its track by this share of the box's width: about one point on screen. */
const TOLERANCE_SHARE = 1 / 600;

export const trailLineQuerySchema = placeFilterSchema.safeExtend({
  bbox: boundingBoxQuerySchema.describe('Keeps the hikes whose track enters this box.'),
});
export type TrailLineQuery = z.infer<typeof trailLineQuerySchema>;

const trailLineSchema = placeSummarySchema.extend({
  line: z
    .array(z.array(z.tuple([z.number(), z.number(), z.number().optional()])))
    .describe('The parts of the track that cross `bbox`, simplified for its size.'),
});
export type TrailLine = z.infer<typeof trailLineSchema>;

export const trailLineListSchema = z.object({ items: z.array(trailLineSchema) });

export function computeLineToleranceM([minLon, minLat, maxLon]: BoundingBox): number {
  const widthM = (maxLon - minLon) * METERS_PER_DEGREE * Math.cos(minLat * RADIANS_PER_DEGREE);
  return Math.max(1, widthM * TOLERANCE_SHARE);
}
