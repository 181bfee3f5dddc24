import { z } from 'zod';

export const AMENITY_KINDS = [
  'parking',
  'water',
  'toilets',
  'picnic',
  'shelter',
  'hut',
  'station',
] as const;

export const amenityKindSchema = z.enum(AMENITY_KINDS);
export type AmenityKind = z.infer<typeof amenityKindSchema>;

/** A public facility. An absent field is unknown, never "no". */
export const amenitySchema = z.object({
  id: z.string().describe('Prefixed by its source.'),
  kind: amenityKindSchema,
  lat: z.number(),
  lon: z.number(),
  name: z.string().optional(),
  isDrinkable: z.boolean().optional().describe('Water is drinking water only when this is true.'),
  hasFee: z.boolean().optional(),
  isWheelchairAccessible: z.boolean().optional(),
  capacity: z.int().optional().describe('Parking spaces, or beds.'),
  elevationM: z.int().optional(),
  websiteUrl: z.string().optional(),
});
export type Amenity = z.infer<typeof amenitySchema>;

export const nearbyAmenitySchema = amenitySchema.extend({
  distanceM: z.int().describe('In a straight line from the place, which is the start of a hike.'),
});
export type NearbyAmenity = z.infer<typeof nearbyAmenitySchema>;
