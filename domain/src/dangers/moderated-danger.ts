import { z } from 'zod';

import { authorSchema } from '../contributions/author';
import { placeReferenceSchema } from '../contributions/contribution';
import { decisionReasonSchema } from '../moderation/decision';
import { createdDangerSchema, dangerFieldsSchema } from './danger';

/** A report as a moderator sees it, with its author and any hidden note or photo. */
export const moderatedDangerSchema = createdDangerSchema.omit({ userId: true }).extend({
  place: placeReferenceSchema,
  author: authorSchema.nullable().describe('Null once that account is deleted.'),
});
export type ModeratedDanger = z.infer<typeof moderatedDangerSchema>;

export const dangerEditSchema = dangerFieldsSchema
  .partial()
  .extend({ removesPhoto: z.boolean().optional(), reason: decisionReasonSchema });
export type DangerEdit = z.infer<typeof dangerEditSchema>;
