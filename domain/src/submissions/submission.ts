import { z } from 'zod';

import { authorSchema } from '../contributions/author';
import { checkReasonSchema, checkVerdictSchema } from '../contributions/check-reason';
import { clientIdSchema, idSchema } from '../contributions/contribution';
import { multilineTextSchema, singleLineTextSchema } from '../contributions/user-text';
import { latSchema, lonSchema, pointQuerySchema } from '../geo/geo-query';
import { photoSchema } from '../photos/photo';
import { placeCategorySchema } from '../places/category';
import {
  PLACE_DESCRIPTION_MAX_LENGTH,
  PLACE_NAME_MAX_LENGTH,
  PLACE_NAME_MIN_LENGTH,
} from '../places/limits';
import { placeSchema, placeSummarySchema } from '../places/place';
import { SUBMITTED_GPX_MAX_BYTES } from '../trails/limits';
import { SUBMISSION_MAX_PHOTO_COUNT, SUBMISSION_MIN_PHOTO_COUNT } from './limits';

/** The fields of a place that its author writes and a moderator may edit. */
export const placeFieldsSchema = z.object({
  // PostgreSQL counts code points, of which an emoji is one.
  name: singleLineTextSchema
    .max(PLACE_NAME_MAX_LENGTH)
    .refine((name) => [...name].length >= PLACE_NAME_MIN_LENGTH, {
      error: `must have at least ${PLACE_NAME_MIN_LENGTH} characters`,
      params: { code: 'too_small' },
    }),
  category: placeCategorySchema,
  lat: latSchema,
  lon: lonSchema,
  description: multilineTextSchema.max(PLACE_DESCRIPTION_MAX_LENGTH).nullish(),
});
export type PlaceFields = z.infer<typeof placeFieldsSchema>;

export const submissionInputSchema = placeFieldsSchema.extend({
  id: clientIdSchema,
  photoIds: z
    .array(idSchema)
    .min(SUBMISSION_MIN_PHOTO_COUNT)
    .max(SUBMISSION_MAX_PHOTO_COUNT)
    .overwrite((photoIds) => [...new Set(photoIds)])
    .describe("The user's own unattached uploads. The first is the cover."),
  gpx: z
    .string()
    .max(SUBMITTED_GPX_MAX_BYTES)
    .optional()
    .describe('For a hike, a GPX document whose track passes near the position.'),
});
export type SubmissionInput = z.infer<typeof submissionInputSchema>;

export const submissionSchema = placeSchema
  .pick({
    id: true,
    name: true,
    category: true,
    lat: true,
    lon: true,
    commune: true,
    isCommuneApproximate: true,
    department: true,
    description: true,
    status: true,
    source: true,
    createdAt: true,
  })
  .extend({
    submittedBy: z.uuid().nullable(),
    author: authorSchema.nullable(),
    verdict: checkVerdictSchema.nullable().describe('Null until the automatic check has run.'),
    reasons: z.array(checkReasonSchema),
    checkedAt: z.iso.datetime().nullable(),
    photos: z.array(photoSchema),
  });
export type Submission = z.infer<typeof submissionSchema>;

export const duplicateQuerySchema = z.object({
  near: pointQuerySchema,
  category: placeCategorySchema.optional().describe('Without it, only `near` is checked.'),
});
export type DuplicateQuery = z.infer<typeof duplicateQuerySchema>;

export const duplicatePlaceSchema = placeSummarySchema
  .pick({ id: true, name: true })
  .extend({ distanceM: z.int() });
export type DuplicatePlace = z.infer<typeof duplicatePlaceSchema>;
