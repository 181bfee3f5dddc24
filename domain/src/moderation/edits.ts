import { z } from 'zod';

import { idSchema } from '../contributions/contribution';
import { placeAccessSchema } from '../places/access';
import { replyInputSchema } from '../replies/reply';
import { reviewChangesSchema } from '../reviews/review';
import { placeFieldsSchema } from '../submissions/submission';
import { decisionReasonSchema } from './decision';

export const placeEditSchema = placeFieldsSchema.partial().extend({
  access: placeAccessSchema.optional(),
  descriptionEn: placeFieldsSchema.shape.description.describe(
    'For a place described in both languages, whose `description` is the French text.',
  ),
  reason: decisionReasonSchema,
});
export type PlaceEdit = z.infer<typeof placeEditSchema>;

/** A moderator may change a review's text, and never its rating. */
export const reviewEditSchema = reviewChangesSchema
  .pick({ text: true })
  .required()
  .extend({ reason: decisionReasonSchema });
export type ReviewEdit = z.infer<typeof reviewEditSchema>;

export const replyEditSchema = replyInputSchema
  .pick({ text: true })
  .extend({ reason: decisionReasonSchema });

export const photoEditSchema = z.object({
  placeId: idSchema.describe('The published place to which the photo moves.'),
  reason: decisionReasonSchema,
});
export type PhotoEdit = z.infer<typeof photoEditSchema>;
