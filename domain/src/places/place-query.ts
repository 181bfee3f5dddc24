import { z } from 'zod';

import { areaIdSchema } from '../areas/area-id';
import { boundingBoxQuerySchema, pointQuerySchema } from '../geo/geo-query';
import { pageQuerySchema } from '../http/pagination';
import { queryReadingSchema } from '../search/query-reading';
import { TRAIL_SHAPES } from '../trails/trail-attributes';
import { TRAIL_HIGHLIGHTS } from '../trails/trail-highlights';
import { trailDifficultySchema } from '../trails/trail-summary';
import { WEATHER_DAY_COUNT } from '../weather/weather';
import { placeCategorySchema } from './category';
import { SEARCH_RADIUS_MAX_KM, SEARCH_TEXT_MAX_LENGTH } from './limits';
import { placeSummarySchema } from './place';
import { travelRegionIdSchema } from './travel-regions';
import { VISIT_FEATURES } from './visit-features';

export const placeSortSchema = z.enum(['relevance', 'popularity', 'distance', 'weather']);
export type PlaceSort = z.infer<typeof placeSortSchema>;

const commaListSchema = z
  .string()
  .transform((text) => [...new Set(text.split(','))].filter(Boolean));
/** Coercion alone would read a blank parameter as 0. */
const parseNumber = (value: unknown): number => Number(String(value).trim() || NaN);
const durationQuerySchema = z.preprocess(parseNumber, z.int32().nonnegative()).optional();
const lengthQuerySchema = z.preprocess(parseNumber, z.number().nonnegative()).optional();

const dateListSchema = commaListSchema
  .pipe(z.array(z.iso.date()).min(1).max(WEATHER_DAY_COUNT))
  .optional();

const monthQuerySchema = z.coerce.number().int().min(1).max(12).optional();

/** The query parameters that select places, whatever their order and presentation. */
export const placeFilterSchema = z
  .object({
    q: z
      .string()
      .max(SEARCH_TEXT_MAX_LENGTH)
      .optional()
      .describe(
        'A name, whose last word is a prefix, or a question in French or English: see `reading`.',
      ),
    category: commaListSchema
      .pipe(z.array(placeCategorySchema))
      .optional()
      .describe('Comma-separated categories.'),
    bbox: boundingBoxQuerySchema.optional().describe('`minLon,minLat,maxLon,maxLat`.'),
    near: pointQuerySchema.optional().describe('`lon,lat`: the origin of `distanceKm`.'),
    radiusKm: z.coerce
      .number()
      .positive()
      .max(SEARCH_RADIUS_MAX_KM)
      .optional()
      .describe('Requires `near`.'),
    region: travelRegionIdSchema.optional(),
    area: areaIdSchema
      .optional()
      .describe('The id of a region, department or tourist area, such as `chartreuse`.'),
    favorableWeather: z
      .stringbool()
      .optional()
      .describe('`true` keeps the places whose `weatherScore` is 3.'),
    favorableDate: dateListSchema.describe(
      'Keeps the places where one of these comma-separated dates is favourable. A market must be held on it.',
    ),
    bestMonth: monthQuerySchema.describe(
      'Keeps the places where this month is one of `bestMonths` or scores 60 or more. A beach also needs an average high of 20 °C.',
    ),
    openDate: dateListSchema.describe(
      'Keeps the places known to open on one of these comma-separated dates, open-air places, and those with `hasUnknownHours`.',
    ),
    visit: commaListSchema
      .pipe(z.array(z.enum(VISIT_FEATURES)))
      .optional()
      .describe('Keeps the places that have all these comma-separated features.'),
    includeUnlisted: z
      .stringbool()
      .optional()
      .describe(
        '`true` adds landmarks, parts of sites and closed places, which otherwise need their name in `q`.',
      ),
    lesserKnown: z
      .stringbool()
      .optional()
      .describe('`true` keeps the places that have merit and little fame.'),
    difficulty: commaListSchema
      .pipe(z.array(trailDifficultySchema))
      .optional()
      .describe('Keeps the hikes of these comma-separated difficulties.'),
    minDurationMin: durationQuerySchema.describe('Keeps the hikes that take at least this long.'),
    maxDurationMin: durationQuerySchema.describe('Keeps the hikes that take at most this long.'),
    minDistanceKm: lengthQuerySchema.describe('Bounds the length of a hike.'),
    maxDistanceKm: lengthQuerySchema,
    minGainM: lengthQuerySchema.describe('Bounds the D+ of a hike.'),
    maxGainM: lengthQuerySchema,
    minHighestPointM: lengthQuerySchema.describe('Bounds the highest altitude of a hike.'),
    maxHighestPointM: lengthQuerySchema,
    shape: commaListSchema
      .pipe(z.array(z.enum(TRAIL_SHAPES)))
      .optional()
      .describe('Keeps the hikes of these comma-separated shapes.'),
    highlight: commaListSchema
      .pipe(z.array(z.enum(TRAIL_HIGHLIGHTS)))
      .optional()
      .describe('Keeps the hikes that have all these on their way.'),
    loop: z.stringbool().optional().describe('`true` keeps the hikes that end at their start.'),
    withChildren: z
      .stringbool()
      .optional()
      .describe('`true` keeps short easy hikes and the other places that suit children.'),
  })
  .refine(({ radiusKm, near }) => radiusKm === undefined || near !== undefined, {
    path: ['near'],
    message: 'near is required with radiusKm',
  });
export type PlaceFilter = z.infer<typeof placeFilterSchema>;

export const placeQuerySchema = placeFilterSchema
  .safeExtend({
    sort: placeSortSchema
      .optional()
      .describe(
        'Defaults to `relevance`. Without `q`, it mixes the categories by fame, season and distance from `near`, and is `popularity` without `near`.',
      ),
    mildestMonth: monthQuerySchema.describe(
      'Replaces `sort`: the places whose average high in this month is nearest 20–26 °C come first.',
    ),
    ...pageQuerySchema.shape,
  })
  .refine(({ sort, near }) => sort !== 'distance' || near !== undefined, {
    path: ['near'],
    message: 'near is required with sort=distance',
  });
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

export const placePageSchema = z.object({
  items: z.array(placeSummarySchema),
  nextCursor: z.string().nullable(),
  reading: queryReadingSchema
    .optional()
    .describe('How `q` was read as a question. Absent when it was searched as a name.'),
  correctedQuery: z
    .string()
    .optional()
    .describe('The text that was searched instead of `q`, when `q` matched nothing.'),
  aroundTown: z
    .string()
    .optional()
    .describe('The town or sight that `q` names, when places were searched around it.'),
  suggestedQuery: z
    .string()
    .optional()
    .describe('A popular name that `q` may misspell, when `q` matched only little-known places.'),
});
export type PlacePage = z.infer<typeof placePageSchema>;
