import { z } from 'zod';

import { pointQuerySchema } from '../geo/geo-query';
import { localeSchema } from '../i18n/locale';
import { stationReferenceSchema } from '../tides/tide';
import { UNIT_SYSTEMS } from '../units/unit-system';

export const TRAVEL_MODES = ['walk', 'car'] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const ROUTE_AVOIDANCES = ['toll', 'ferry', 'motorway'] as const;
export const routeAvoidanceSchema = z.enum(ROUTE_AVOIDANCES);
export type RouteAvoidance = z.infer<typeof routeAvoidanceSchema>;

export const travelDateSchema = z.iso
  .date()
  .optional()
  .describe('The day of travel, whose closures apply. Defaults to today in Europe/Paris.');

export const routeQuerySchema = z.object({
  from: pointQuerySchema.describe('lon,lat'),
  to: pointQuerySchema.describe('lon,lat'),
  mode: travelModeSchema,
  locale: localeSchema.default('fr'),
  units: z.enum(UNIT_SYSTEMS).default('metric').describe('For the distances in spoken texts.'),
  fromStop: z
    .stringbool()
    .optional()
    .describe('Starts where a route to `from` would end, as a leg of a road trip does.'),
  heading: z
    // Coercion would read an empty value as north.
    .preprocess((value) => (value === '' ? NaN : value), z.coerce.number().min(0).max(360))
    .optional()
    .describe('The course of a moving car, in degrees clockwise from north.'),
  date: travelDateSchema,
  avoid: z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(routeAvoidanceSchema))
    .optional()
    .describe('Any of `toll,ferry,motorway`. `warnings` names those that cannot be avoided.'),
});
export type RouteQuery = z.infer<typeof routeQuerySchema>;

export const MANEUVER_TYPES = [
  'depart',
  'straight',
  'slight_right',
  'right',
  'sharp_right',
  'slight_left',
  'left',
  'sharp_left',
  'u_turn',
  'keep_right',
  'keep_left',
  'ramp_right',
  'ramp_left',
  'merge',
  'roundabout',
  'roundabout_exit',
  'ferry',
  'stairs',
  'elevator',
  'arrive',
] as const;
export type ManeuverType = (typeof MANEUVER_TYPES)[number];

const maneuverSchema = z.object({
  type: z.enum(MANEUVER_TYPES),
  instruction: z.string(),
  geometryIndex: z.int().describe('The index in `geometry` of the point where it takes place.'),
  distanceM: z.number().describe('From this maneuver to the next.'),
  durationS: z.number().describe('From this maneuver to the next.'),
  roundaboutExit: z.int().optional().describe('The number of the exit to take.'),
  spokenAlert: z.string().describe('A short form, to speak well before the maneuver.'),
  spokenInstruction: z.string().describe('To speak just before the maneuver.'),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

/** From the most serious. */
export const ROUTE_WARNINGS = [
  // The sea covers a part of the route at high tide.
  'tidal',
  // The origin is on a way that is closed on the day of travel.
  'closed_origin',
  // A mountain path of grade T3.
  'demanding_path',
  // A part is closed for some hours of the day, or in conditions such as snow.
  'restricted',
  'ferry',
  'toll',
  // Reported only when `avoid` names it.
  'motorway',
] as const;
export type RouteWarning = (typeof ROUTE_WARNINGS)[number];

export const routeSchema = z.object({
  mode: travelModeSchema,
  distanceM: z.number(),
  durationS: z.number(),
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(z.tuple([z.number(), z.number()])),
  }),
  maneuvers: z.array(maneuverSchema).describe('From `depart` to `arrive`.'),
  originGapM: z.number().describe('The straight distance from `from` to the start of the line.'),
  destinationGapM: z.number().describe('The straight distance from the end of the line to `to`.'),
  destinationObstacle: z
    .enum(['water', 'closure'])
    .optional()
    .describe('What lies between the end of the line and `to`, when the rest is not a plain walk.'),
  avoidsClosure: z.boolean().optional().describe('A quicker way is closed on `date`.'),
  date: z.iso.date().optional().describe('The day of travel.'),
  gainM: z.number().nullable().describe('The climb of a walk, where fine elevation is imported.'),
  warnings: z.array(z.enum(ROUTE_WARNINGS)),
  tidalPassage: z
    .object({ station: stationReferenceSchema, lowWaters: z.array(z.iso.datetime()) })
    .optional()
    .describe('With the `tidal` warning: the low waters of `date` and of the next two days.'),
  isDemo: z.boolean().describe('The road network is generated, and its roads do not exist.'),
});
export type Route = z.infer<typeof routeSchema>;

/**
 * The `error.code` values of `GET /route`. The first four have status 422 and the others 503.
 * With `no_route`, `error.fields` maps `from`, `to` or both to `out_of_coverage`.
 */
export const ROUTE_ERROR_CODES = [
  'no_route',
  'route_too_long',
  'route_unconnected',
  'route_closed',
  'routing_busy',
  'routing_unavailable',
] as const;
export type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];
