import { z } from 'zod';

import {
  clientIdSchema,
  contributionSchema,
  placeReferenceSchema,
} from '../contributions/contribution';
import { multilineTextSchema } from '../contributions/user-text';

const REPLY_TEXT_MAX_LENGTH = 500;
export const REPLIES_PER_HOUR = 60;

export const replyInputSchema = z.object({
  id: clientIdSchema,
  text: multilineTextSchema
    .max(REPLY_TEXT_MAX_LENGTH)
    .refine((text) => text !== '', { error: 'is required', params: { code: 'required' } }),
});
export type ReplyInput = z.infer<typeof replyInputSchema>;

export const replySchema = contributionSchema.extend({
  reviewId: z.uuid(),
  place: placeReferenceSchema,
  text: z.string(),
});
export type Reply = z.infer<typeof replySchema>;
