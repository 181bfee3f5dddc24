import { z } from 'zod';

import { pointQuerySchema } from '../geo/geo-query';
import { localeSchema } from '../i18n/locale';
import { UNIT_SYSTEMS } from '../units/unit-system';

export const TRAVEL_MODES = ['walk', 'car'] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;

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

/** `demanding_path` is a mountain path of grade T3. */
export const ROUTE_WARNINGS = ['demanding_path', 'ferry', 'toll'] as const;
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
  gainM: z.number().nullable().describe('The climb of a walk, where fine elevation is held.'),
  warnings: z.array(z.enum(ROUTE_WARNINGS)),
  isDemo: z.boolean().describe('The road network is generated, and its roads do not exist.'),
});
export type Route = z.infer<typeof routeSchema>;

/**
 * The `error.code` values of `GET /route`. The first three have status 422 and the others 503.
 * With `no_route`, `error.fields` maps `from`, `to` or both to `out_of_coverage`.
 */
export const ROUTE_ERROR_CODES = [
  'no_route',
  'route_too_long',
  'route_unconnected',
  'routing_busy',
  'routing_unavailable',
] as const;
export type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];
