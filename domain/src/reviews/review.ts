import { z } from 'zod';

import {
  clientIdSchema,
  contributionSchema,
  idSchema,
  placeReferenceSchema,
} from '../contributions/contribution';
import { multilineTextSchema } from '../contributions/user-text';
import { pageQuerySchema } from '../http/pagination';

const RATING_MIN = 1;
export const RATING_MAX = 5;
export const REVIEW_TEXT_MAX_LENGTH = 1000;

const ratingSchema = z.int().min(RATING_MIN).max(RATING_MAX);
const textSchema = multilineTextSchema.max(REVIEW_TEXT_MAX_LENGTH);
const visitMonthSchema = z
  .string()
  .regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/)
  .nullable()
  .describe('The month of the visit, as YYYY-MM. A future month gives the code `in_future`.');

export const reviewInputSchema = z.object({
  id: clientIdSchema,
  rating: ratingSchema,
  text: textSchema.default(''),
  visitMonth: visitMonthSchema.default(null),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewChangesSchema = z
  .object({ rating: ratingSchema, text: textSchema, visitMonth: visitMonthSchema })
  .partial();
export type ReviewChanges = z.infer<typeof reviewChangesSchema>;

export const reviewSchema = contributionSchema.extend({
  placeId: z.uuid(),
  rating: z.int(),
  text: z.string(),
  visitMonth: z.string().nullable(),
  editedAt: z.iso.datetime().nullable(),
  isPlaceRemoved: z
    .boolean()
    .optional()
    .describe('Only its author sees the review of such a place.'),
  replyCount: z.int().describe('The replies that the requesting user can read.'),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewWithPlaceSchema = reviewSchema.extend({ place: placeReferenceSchema });
export type ReviewWithPlace = z.infer<typeof reviewWithPlaceSchema>;

export const ownReviewQuerySchema = pageQuerySchema.extend({
  placeId: idSchema.optional().describe('Keeps only the review of this place.'),
});
export type OwnReviewQuery = z.infer<typeof ownReviewQuerySchema>;
