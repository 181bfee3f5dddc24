import { z } from 'zod';

/** Codes of the official distinctions that a place can hold, most prestigious first. */
export const PLACE_LABELS = [
  'unesco',
  'grand_site',
  'national_park',
  'most_beautiful_village',
  'most_beautiful_detour',
  'town_of_character',
  'classified_monument',
  'registered_monument',
  'classified_site',
  'registered_site',
  'museum_of_france',
  'illustrious_house',
  'remarkable_garden',
  'exceptional_forest',
] as const;

export const placeLabelSchema = z.enum(PLACE_LABELS);
export type PlaceLabel = z.infer<typeof placeLabelSchema>;
