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

const stageLinkSchema = z.object({
  placeId: z.uuid(),
  name: z.string(),
  stageNumber: z.string().nullable().describe('As the publisher numbers it: "3", "7b".'),
  distanceKm: z.number(),
});

const longRouteSchema = z.object({
  name: z.string(),
  placeId: z.uuid().nullable().describe('The hike that covers the whole route, if there is one.'),
  stages: z.array(stageLinkSchema).describe('In walking order. The sources may lack some.'),
  previous: stageLinkSchema.nullable(),
  next: stageLinkSchema.nullable(),
});
export type LongRoute = z.infer<typeof longRouteSchema>;

export const trailSchema = trailSummarySchema.extend({
  placeId: z.uuid(),
  track: trackGeometrySchema.describe(
    'GeoJSON, with elevation where known. A track with gaps is a MultiLineString.',
  ),
  straightLines: z
    .array(lineSchema)
    .optional()
    .describe('The parts of a drawn walk that follow no path.'),
  lossM: z.int().nullable(),
  publishedGainM: z.int().nullish().describe("The publisher's D+, also when `gainM` is ours."),
  longRoute: longRouteSchema.optional().describe('Present for a stage and for its whole route.'),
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
