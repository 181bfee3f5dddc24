import { z } from 'zod';

import { authorSchema } from '../contributions/author';
import { idSchema } from '../contributions/contribution';
import { multilineTextSchema } from '../contributions/user-text';
import { pageQuerySchema } from '../http/pagination';

const DECISION_REASON_MAX_LENGTH = 500;

const moderationTargetTypeSchema = z.enum([
  'place',
  'photo',
  'review',
  'reply',
  'user_report',
  'danger',
  'report',
  'user',
]);
export type ModerationTargetType = z.infer<typeof moderationTargetTypeSchema>;

export const moderationActionSchema = z.enum([
  'approve',
  'reject',
  'restore',
  'suspend',
  'edit',
  'resolve',
]);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

/** The actions that change a target's status. `restore` reverts `reject`, `resolve` or `suspend`. */
const STATUS_ACTIONS: Record<ModerationTargetType, readonly ModerationAction[]> = {
  place: ['approve', 'reject', 'restore'],
  photo: ['approve', 'reject', 'restore'],
  review: ['approve', 'reject', 'restore'],
  reply: ['approve', 'reject', 'restore'],
  danger: ['approve', 'reject', 'restore'],
  report: ['approve', 'reject'],
  user_report: ['approve', 'reject'],
  user: ['suspend', 'restore'],
};

export function isReasonRequired(action: ModerationAction): boolean {
  return action === 'reject' || action === 'suspend';
}

export const decisionReasonSchema = multilineTextSchema
  .max(DECISION_REASON_MAX_LENGTH)
  .default('')
  .describe("Shown to the target's author.");

export const decisionInputSchema = z
  .object({
    targetType: moderationTargetTypeSchema,
    targetId: idSchema,
    action: moderationActionSchema.exclude(['edit', 'resolve']),
    reason: decisionReasonSchema,
  })
  .refine(({ targetType, action }) => STATUS_ACTIONS[targetType].includes(action), {
    path: ['action'],
    error: 'does not apply to targetType',
    params: { code: 'invalid_value' },
  })
  .refine(({ action, reason }) => reason !== '' || !isReasonRequired(action), {
    path: ['reason'],
    error: 'is required for this action',
    params: { code: 'required' },
  });
export type DecisionInput = z.infer<typeof decisionInputSchema>;

/** A decision as the target's author sees it, without the moderator's identity. */
export const decisionSchema = z.object({
  id: z.uuid(),
  targetType: moderationTargetTypeSchema,
  targetId: z.uuid(),
  action: moderationActionSchema,
  reason: z.string(),
  placeName: z.string().nullable().describe('At the time of the decision. Null for a user.'),
  thumbnailUrl: z
    .string()
    .nullish()
    .describe("The target's photo, signed. Null once it is deleted."),
  text: z.string().nullish().describe("A review's, reply's or danger's current text."),
  previousValues: z
    .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
    .describe('The values that an edit replaced, by field.'),
  createdAt: z.iso.datetime(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const loggedDecisionSchema = decisionSchema.extend({
  moderator: authorSchema.nullable().describe('Null once that account is deleted.'),
  author: authorSchema.nullable().describe('Null for a target of the catalogue.'),
});
export type LoggedDecision = z.infer<typeof loggedDecisionSchema>;

export const decisionQuerySchema = pageQuerySchema.extend({ targetId: idSchema.optional() });
export type DecisionQuery = z.infer<typeof decisionQuerySchema>;
