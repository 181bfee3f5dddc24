import { z } from 'zod';

import { placeSummarySchema } from '../places/place';
import type { Track } from './track';
import { TRAIL_SURFACES } from './trail-attributes';
import { trailSummarySchema } from './trail-summary';
import { trailWaysSchema } from './trail-ways';

const lineSchema = z.array(z.tuple([z.number(), z.number(), z.number().optional()]));

const trackGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
]);
export type TrackGeometry = z.infer<typeof trackGeometrySchema>;

const profilePointSchema = z.object({
  lon: z.number(),
  lat: z.number(),
  distanceM: z.number().describe('From the start, without the gaps between segments.'),
  elevationM: z.number(),
});

export const trailSchema = trailSummarySchema.extend({
  placeId: z.uuid(),
  track: trackGeometrySchema.describe(
    'GeoJSON, with elevation where known. A track with gaps is a MultiLineString.',
  ),
  lossM: z.int().nullable(),
  maxSlopePct: z.number().nullable(),
  avgSlopePct: z.number().nullable(),
  surface: z.enum(TRAIL_SURFACES).nullable(),
  ways: trailWaysSchema.optional().describe('Absent outside the imported path network.'),
  elevationSource: z
    .enum(['file', 'model'])
    .nullable()
    .describe("The origin of `profile`: the track's own elevations, or an elevation model."),
  maxElevationM: z.int().nullable().describe("Of `highestPoint`, or else the publisher's."),
  minElevationM: z.int().nullable().describe("Of `lowestPoint`, or else the publisher's."),
  highestPoint: profilePointSchema.nullable(),
  lowestPoint: profilePointSchema.nullable(),
  profile: z
    .array(z.array(profilePointSchema))
    .describe('The smoothed elevations of each segment. Empty without elevation.'),
});
export type Trail = z.infer<typeof trailSchema>;

export const trailPlaceSchema = placeSummarySchema.extend({
  trackDistanceKm: z.number().describe('From the start of the track to its first pass.'),
});
export type TrailPlace = z.infer<typeof trailPlaceSchema>;

export function getTrackSegments({ type, coordinates }: TrackGeometry): Track {
  return type === 'LineString' ? [coordinates] : coordinates;
}
