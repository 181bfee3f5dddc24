import { z } from 'zod';

import { placeCategorySchema } from '../places/category';
import type { PlaceSummary } from '../places/place';

/**
 * The copy of a place that a device stores with a checklist or a favourite. It is declared apart
 * from `placeSummarySchema` so that a field added to the API cannot invalidate stored data.
 */
export const savedPlaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: placeCategorySchema,
  lat: z.number(),
  lon: z.number(),
  commune: z.string().nullable(),
  isCommuneApproximate: z.boolean().optional(),
  department: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  elevationM: z.number().nullish(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

/** Copies the stored fields of `place` and drops all others. */
export function createSavedPlace(place: SavedPlace): SavedPlace {
  return savedPlaceSchema.parse(place);
}

/** Ratings go stale, so they are not stored and the summary has none. */
export function createPlaceSummary(place: SavedPlace): PlaceSummary {
  return { ...place, ratingAvg: null, ratingCount: 0, popularity: 0 };
}

export function isSameSavedPlace(left: SavedPlace, right: SavedPlace): boolean {
  return savedPlaceSchema.keyof().options.every((field) => left[field] === right[field]);
}
