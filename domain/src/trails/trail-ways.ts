import { z } from 'zod';

import { TRAIL_SURFACES } from './trail-attributes';

/** `track` is a farm or forest track, `street` a quiet road, and `road` one with through traffic. */
const PATH_TYPES = ['path', 'track', 'steps', 'via_ferrata', 'street', 'road'] as const;
export type PathType = (typeof PATH_TYPES)[number];

export const WAYMARK_COLORS = [
  'white',
  'yellow',
  'red',
  'blue',
  'green',
  'orange',
  'purple',
  'brown',
  'black',
] as const;

/** Each is also a `ManeuverType`. */
const TURN_TYPES = [
  'left',
  'right',
  'sharp_left',
  'sharp_right',
  'keep_left',
  'keep_right',
  'u_turn',
] as const;
export type TurnType = (typeof TURN_TYPES)[number];

const waymarkSchema = z.object({
  label: z.string().optional().describe('The reference of the route, or else its name.'),
  colors: z.array(z.enum(WAYMARK_COLORS)).describe('Empty when unknown.'),
});
export type Waymark = z.infer<typeof waymarkSchema>;

const wayStretchSchema = z.object({
  startM: z.number(),
  endM: z.number(),
  pathType: z.enum(PATH_TYPES),
  surface: z.enum(TRAIL_SURFACES).optional(),
  sacScale: z.int().optional().describe('From 1 (T1) to 6 (T6).'),
  isTunnelOrBridge: z.boolean().optional(),
  name: z.string().optional(),
  waymark: waymarkSchema.optional(),
});
export type WayStretch = z.infer<typeof wayStretchSchema>;

const trailTurnSchema = z.object({
  lon: z.number(),
  lat: z.number(),
  distanceM: z.number(),
  type: z.enum(TURN_TYPES).nullable().describe('Null when the way on is obvious.'),
  reverseType: z.enum(TURN_TYPES).nullable().describe('The same, walking against the track.'),
});
export type TrailTurn = z.infer<typeof trailTurnSchema>;

/** A track matched to the path network. Distances are from its start, without its gaps. */
export const trailWaysSchema = z.object({
  lengthM: z.number().describe('Of the whole track.'),
  stretches: z
    .array(wayStretchSchema)
    .describe('In order. Nothing is known of a part that none covers, nor of an absent field.'),
  turns: z.array(trailTurnSchema).describe('The junctions at which the walker turns, in order.'),
});
export type TrailWays = z.infer<typeof trailWaysSchema>;
