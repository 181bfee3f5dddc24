import { formatPointQuery, pointQuerySchema } from '@vadrouille/domain/geo/geo-query';
import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import { SEARCH_RADIUS_MAX_KM, SEARCH_TEXT_MAX_LENGTH } from '@vadrouille/domain/places/limits';
import { placeSortSchema } from '@vadrouille/domain/places/place-query';
import { travelRegionIdSchema } from '@vadrouille/domain/places/travel-regions';
import { VISIT_FEATURES } from '@vadrouille/domain/places/visit-features';
import { TRAIL_DIFFICULTIES, TRAIL_SHAPES } from '@vadrouille/domain/trails/trail-attributes';
import { TRAIL_HIGHLIGHTS } from '@vadrouille/domain/trails/trail-highlights';
import { WEEKEND_OPTION } from '@vadrouille/domain/weather/day-options';
import { z } from 'zod';

import { durationIdSchema } from './durationOptions';
import { hikeRangeSchema } from './hikeRanges';
import type { PlaceFilters } from './placeFilters';

const searchTextSchema = z.string().max(SEARCH_TEXT_MAX_LENGTH);
const dayOptionSchema = z.iso.date().or(z.literal(WEEKEND_OPTION)).nullable().catch(null);

// A URL can be edited or outdated: an invalid parameter is dropped and the others still apply.
const filterParamsSchema = z.object({
  q: searchTextSchema.catch(''),
  category: z.string().catch(''),
  region: travelRegionIdSchema.nullable().catch(null),
  town: searchTextSchema.catch(''),
  near: pointQuerySchema.nullable().catch(null),
  radiusKm: z.coerce.number().positive().max(SEARCH_RADIUS_MAX_KM).nullable().catch(null),
  favorableWeather: z.stringbool().catch(false),
  day: dayOptionSchema,
  openDay: dayOptionSchema,
  visit: z.string().catch(''),
  bestMonth: z.coerce.number().int().min(1).max(12).nullable().catch(null),
  lesserKnown: z.stringbool().catch(false),
  withChildren: z.stringbool().catch(false),
  difficulty: z.string().catch(''),
  duration: durationIdSchema.nullable().catch(null),
  shape: z.string().catch(''),
  /** Links of earlier releases have it in place of `shape`. */
  loop: z.stringbool().catch(false),
  highlight: z.string().catch(''),
  length: hikeRangeSchema.nullable().catch(null),
  gain: hikeRangeSchema.nullable().catch(null),
  height: hikeRangeSchema.nullable().catch(null),
  sort: placeSortSchema.nullable().catch(null),
});

/** Route parameters. `undefined` removes a parameter from the URL. */
export type FilterParams = Record<keyof typeof filterParamsSchema.shape, string | undefined>;

export function parseFilterParams(params: Record<string, unknown>): PlaceFilters {
  const {
    q,
    category,
    region,
    town,
    near,
    difficulty,
    duration,
    shape,
    loop,
    highlight,
    visit,
    ...otherFilters
  } = filterParamsSchema.parse(params);
  const categoryNames = category.split(',');
  const difficultyNames = difficulty.split(',');
  return {
    ...otherFilters,
    text: q,
    categories: PLACE_CATEGORIES.filter((name) => categoryNames.includes(name)),
    regionId: region,
    visitFeatures: VISIT_FEATURES.filter((name) => visit.split(',').includes(name)),
    town: town && near ? { name: town, ...near } : null,
    difficulties: TRAIL_DIFFICULTIES.filter((name) => difficultyNames.includes(name)),
    durationId: duration,
    shapes: loop ? ['loop'] : TRAIL_SHAPES.filter((name) => shape.split(',').includes(name)),
    highlights: TRAIL_HIGHLIGHTS.filter((name) => highlight.split(',').includes(name)),
  };
}

/** `near` is only ever a town's position, so a shared URL does not disclose the user's. */
export function formatFilterParams(filters: PlaceFilters): FilterParams {
  const { text, categories, regionId, town, radiusKm, sort } = filters;
  return {
    q: text || undefined,
    category: categories.join(',') || undefined,
    region: regionId ?? undefined,
    town: town?.name,
    near: town ? formatPointQuery(town) : undefined,
    radiusKm: radiusKm?.toString(),
    favorableWeather: filters.favorableWeather ? 'true' : undefined,
    day: filters.day ?? undefined,
    openDay: filters.openDay ?? undefined,
    visit: filters.visitFeatures.join(',') || undefined,
    bestMonth: filters.bestMonth?.toString(),
    lesserKnown: filters.lesserKnown ? 'true' : undefined,
    withChildren: filters.withChildren ? 'true' : undefined,
    difficulty: filters.difficulties.join(',') || undefined,
    duration: filters.durationId ?? undefined,
    shape: filters.shapes.join(',') || undefined,
    loop: undefined,
    highlight: filters.highlights.join(',') || undefined,
    length: filters.length ?? undefined,
    gain: filters.gain ?? undefined,
    height: filters.height ?? undefined,
    sort: sort ?? undefined,
  };
}
