import { z } from 'zod';

import { placeEntrySchema } from '../offline/archive-format';
import { trailSchema } from '../trails/trail';
import { countPoints } from './limit-point-count';
import { WALK_MAX_POINT_COUNT, WALK_MAX_SEGMENT_COUNT } from './limits';
import { walkGeometrySchema, walkTrackSchema } from './walk-geometry';

export const trackReportRequestSchema = walkGeometrySchema
  .pick({ toleranceM: true, hasModelElevation: true })
  .extend({
    track: walkTrackSchema
      .min(1)
      .max(WALK_MAX_SEGMENT_COUNT)
      .refine((track) => countPoints(track) <= WALK_MAX_POINT_COUNT, {
        error: `must have at most ${WALK_MAX_POINT_COUNT} points`,
      })
      .describe('Segments of longitude, latitude and optional elevation.'),
  });
export type TrackReportRequest = z.infer<typeof trackReportRequestSchema>;

/** What an offline region holds for a hike, so the app reads both with the same functions. */
export const trackReportSchema = z.discriminatedUnion('status', [
  placeEntrySchema
    .pick({
      climate: true,
      weather: true,
      weatherFetchedAt: true,
      savedHours: true,
      highestPointWeather: true,
      bulletinReport: true,
      tideModel: true,
      trailPlaces: true,
      trailAmenities: true,
    })
    .extend({ status: z.literal('covered'), trail: trailSchema.omit({ placeId: true }) }),
  z.object({ status: z.enum(['outside_france', 'too_long']) }),
]);
export type TrackReport = z.infer<typeof trackReportSchema>;
