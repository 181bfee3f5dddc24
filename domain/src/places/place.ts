import { z } from 'zod';

import { placeAlertSchema } from '../bulletins/bulletin';
import { authorSchema } from '../contributions/author';
import { trailSummarySchema } from '../trails/trail-summary';
import { dayOutlookSchema } from '../weather/day-outlook';
import { weatherSummarySchema } from '../weather/weather';
import { placeAccessSchema } from './access';
import { bathingQualitySchema, bathingSeasonSchema } from './bathing';
import { placeCategorySchema } from './category';
import { marketScheduleSchema } from './market-schedule';
import { openingPeriodSchema } from './opening-periods';
import { practicalInfoSchema } from './practical-info';

export const placeStatusSchema = z.enum(['pending', 'published', 'rejected']);
export type PlaceStatus = z.infer<typeof placeStatusSchema>;

const marketWeekdaysSchema = z.array(z.int()).describe('ISO weekdays of a market: 1 is Monday.');

/** The fields of a place that a list card shows. */
export const placeSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  category: placeCategorySchema,
  lat: z.number(),
  lon: z.number(),
  commune: z.string().nullable(),
  isCommuneApproximate: z
    .boolean()
    .optional()
    .describe('True when the place is only near `commune`.'),
  department: z.string().nullable(),
  access: placeAccessSchema.optional().describe('Absent means `unknown`.'),
  isLandmark: z.boolean().optional().describe('True for a feature that has only a name.'),
  parentId: z.uuid().nullish().describe('The site that this place is a part of.'),
  elevationM: z.int().nullish(),
  ratingAvg: z.number().nullable().describe('Null while the place has no review.'),
  ratingCount: z.int(),
  popularity: z.int(),
  distanceKm: z.number().optional().describe('Present when the request has `near`.'),
  thumbnailUrl: z.string().nullable().describe('Relative to the API origin.'),
  trail: trailSummarySchema.optional().describe('Present for a hike that has a track.'),
  marketWeekdays: marketWeekdaysSchema.optional(),
  marketSchedule: marketScheduleSchema
    .optional()
    .describe('Present for a market that is not held every week of the year.'),
  alerts: z.array(placeAlertSchema).optional().describe('The dates of an orange or red bulletin.'),
  typicalMonth: z
    .object({ month: z.int(), avgHighC: z.number() })
    .optional()
    .describe('Present when the request has `bestMonth` or `mildestMonth`.'),
  favorableDays: z
    .array(dayOutlookSchema)
    .optional()
    .describe('The dates of `favorableDate` that the place matches.'),
  hasUnknownHours: z
    .boolean()
    .optional()
    .describe(
      'True when the request has `openDate` and the opening days of the place are unknown.',
    ),
  // Present in search results and nearby lists.
  ...weatherSummarySchema.partial().shape,
});
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

/** One data set that contributed to a place. */
const placeCreditSchema = z.object({
  attribution: z.string().describe('Publisher and licence.'),
  url: z.string().nullable().describe("The publisher's page for this place."),
});
export type PlaceCredit = z.infer<typeof placeCreditSchema>;

/** A summary without the fields that depend on a request. */
export const storedSummarySchema = placeSummarySchema.omit({
  distanceKm: true,
  weatherScore: true,
  weatherToday: true,
  favorableDays: true,
  typicalMonth: true,
  hasUnknownHours: true,
});

const relatedPlaceSchema = placeSummarySchema.pick({
  id: true,
  name: true,
  category: true,
  access: true,
});
export type RelatedPlace = z.infer<typeof relatedPlaceSchema>;

export const placeSchema = storedSummarySchema.extend({
  communeCode: z.string().nullish().describe('INSEE code.'),
  region: z.string().nullable(),
  otherNames: z.array(z.string()).optional().describe('Names in other sources, for search.'),
  alternativeId: z.uuid().nullish().describe('The replica or visitor centre of a closed place.'),
  description: z.string().nullable().describe('`descriptionFr`, or else `descriptionEn`.'),
  descriptionFr: z.string().nullable(),
  descriptionEn: z.string().nullable(),
  elevationM: z.int().nullable(),
  isElevationEstimated: z.boolean(),
  labels: z.array(z.string()).describe('Codes of official distinctions.'),
  marketWeekdays: marketWeekdaysSchema,
  practicalInfo: practicalInfoSchema,
  openingPeriods: z
    .array(openingPeriodSchema)
    .optional()
    .describe('`practicalInfo.openingHours`, evaluated. The place is closed outside them.'),
  site: relatedPlaceSchema.optional().describe('The place of `parentId`, while it is published.'),
  parts: z.array(relatedPlaceSchema).optional().describe('The parts of a site.'),
  alternative: relatedPlaceSchema
    .optional()
    .describe('The place of `alternativeId`, while it can be visited and this one is not open.'),
  bathingQuality: bathingQualitySchema.optional(),
  bathingSeason: bathingSeasonSchema.optional(),
  wikipediaUrl: z.string().nullable(),
  wikipediaEnUrl: z.string().nullish().describe('The English article.'),
  status: placeStatusSchema,
  source: z.enum(['catalogue', 'community']),
  submittedBy: z.uuid().nullish(),
  author: authorSchema
    .nullish()
    .describe('Who submitted a community place, while their account exists.'),
  credits: z.array(placeCreditSchema),
  createdAt: z.iso.datetime(),
});
export type Place = z.infer<typeof placeSchema>;
