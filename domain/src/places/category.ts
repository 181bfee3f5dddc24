import { z } from 'zod';

export const PLACE_CATEGORIES = [
  'beach',
  'waterfall',
  'castle',
  'museum',
  'trail',
  'village',
  'cave',
  'lake',
  'panorama',
  'viewpoint',
  'market',
  'monument',
  'natural_site',
] as const;

export const placeCategorySchema = z.enum(PLACE_CATEGORIES);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;
