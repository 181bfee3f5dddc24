import { z } from 'zod';

import { placeCategorySchema } from '../places/category';
import { type PlaceSummary, placeSummarySchema } from '../places/place';
import { townSchema } from '../towns/town';
import { areaReferenceSchema } from './area-reference';

/** The page of a town covers the places within this distance (km). */
export const TOWN_GUIDE_RADIUS_KM = 15;

export const areaGuideSchema = z.object({
  area: areaReferenceSchema,
  town: townSchema.optional(),
  bbox: z
    .tuple([z.number(), z.number(), z.number(), z.number()])
    .readonly()
    .nullable()
    .describe('Contains every place, with a margin. Null without a place.'),
  categories: z
    .array(
      z.object({
        category: placeCategorySchema,
        placeCount: z.int(),
        essentials: z.array(placeSummarySchema).describe('The best places, best first.'),
      }),
    )
    .describe('The category of the best place comes first.'),
  highlightIds: z.array(z.uuid()).describe('The best of the essentials, of varied categories.'),
  weatherPlace: placeSummarySchema
    .nullable()
    .describe('A central place at a typical altitude, whose weather and climate are shown.'),
  relatedAreas: z.array(areaReferenceSchema),
});
export type AreaGuide = z.infer<typeof areaGuideSchema>;

export function listEssentials({ categories }: AreaGuide): PlaceSummary[] {
  return categories.flatMap(({ essentials }) => essentials);
}

export function listHighlights(guide: AreaGuide): PlaceSummary[] {
  const essentials = listEssentials(guide);
  return guide.highlightIds.flatMap((id) => essentials.find((place) => place.id === id) ?? []);
}
