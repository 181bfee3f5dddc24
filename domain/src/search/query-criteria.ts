import { z } from 'zod';

import { areaIdSchema } from '../areas/area-id';
import { placeCategorySchema } from '../places/category';
import { SEARCH_RADIUS_MAX_KM, SEARCH_TEXT_MAX_LENGTH } from '../places/limits';
import { PLACE_LABELS } from '../places/place-label';
import type { PlaceFilter } from '../places/place-query';
import { VISIT_FEATURES } from '../places/visit-features';
import { TRAIL_SHAPES } from '../trails/trail-attributes';
import { TRAIL_HIGHLIGHTS } from '../trails/trail-highlights';
import { trailDifficultySchema } from '../trails/trail-summary';
import { WEATHER_DAY_COUNT } from '../weather/weather';

const wordListSchema = z.array(z.string().regex(/^[a-z0-9]+$/)).max(SEARCH_TEXT_MAX_LENGTH);
const dateListSchema = z.array(z.iso.date()).min(1).max(WEATHER_DAY_COUNT);
const limitSchema = z.number().nonnegative();

/** A kind of place: one of `categories`, with one of `nameWords` in its name if there are any. */
const subjectSchema = z.object({
  categories: z.array(placeCategorySchema).min(1),
  nameWords: wordListSchema.min(1).optional(),
});
export type Subject = z.infer<typeof subjectSchema>;

/** What a search text selects. It has a schema because a cursor carries it to later pages. */
export const queryCriteriaSchema = z
  .object({
    words: wordListSchema,
    /** A place must be one of them. */
    subjects: z.array(subjectSchema).min(1),
    /** A place must have one of them. */
    labels: z.array(z.enum(PLACE_LABELS)),
    /** A place must be in all of them. */
    areaIds: z.array(areaIdSchema),
    departmentCodes: z.array(z.string().regex(/^\w\w$/)),
    /** Without `words`, relevance decreases with the distance from its centre. */
    circle: z.object({
      lon: z.number().min(-180).max(180),
      lat: z.number().min(-90).max(90),
      radiusKm: z.number().positive().max(SEARCH_RADIUS_MAX_KM),
      minRadiusKm: limitSchema.optional(),
      /** The place that the text also names, which ranks first. */
      namedPlaceId: z.guid().optional(),
    }),
    category: z.array(placeCategorySchema),
    difficulty: z.array(trailDifficultySchema),
    shape: z.array(z.enum(TRAIL_SHAPES)),
    highlight: z.array(z.enum(TRAIL_HIGHLIGHTS)),
    visit: z.array(z.enum(VISIT_FEATURES)),
    loop: z.boolean(),
    withChildren: z.boolean(),
    lesserKnown: z.boolean(),
    minDurationMin: limitSchema,
    maxDurationMin: limitSchema,
    minDistanceKm: limitSchema,
    maxDistanceKm: limitSchema,
    minGainM: limitSchema,
    maxGainM: limitSchema,
    openDate: dateListSchema,
    favorableDate: dateListSchema,
    bestMonth: z.int().min(1).max(12),
  })
  .partial();
export type QueryCriteria = z.infer<typeof queryCriteriaSchema>;

/** Adds `criteria` to the parameters of a request, which prevail where both set one value. */
export function mergeCriteria<Filter extends Omit<PlaceFilter, 'q'>>(
  filter: Filter,
  criteria: QueryCriteria,
): Filter & QueryCriteria {
  const definedEntries = Object.entries(filter).filter(([, value]) =>
    Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false,
  );
  const merged = { ...criteria, ...Object.fromEntries(definedEntries) } as Filter & QueryCriteria;
  const { category, visit, highlight } = criteria;
  const commonCategories = filter.category?.filter((name) => category?.includes(name));
  if (commonCategories?.length) merged.category = commonCategories;
  if (visit && filter.visit) merged.visit = [...visit, ...filter.visit];
  if (highlight && filter.highlight) merged.highlight = [...highlight, ...filter.highlight];
  return merged;
}
