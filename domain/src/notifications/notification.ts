import { z } from 'zod';

import { checkVerdictSchema } from '../contributions/check-reason';
import { dangerTypeSchema } from '../dangers/danger';
import { translationsSchema } from '../i18n/locale';
import { moderationActionSchema } from '../moderation/decision';
import { voteTargetSchema } from '../votes/vote';

const placeFields = { placeId: z.uuid(), placeName: z.string() };

/**
 * `subjectId` is the id of the danger, submitted place, decision, hidden content, reply or challenge.
 * A payload has no other user's name or text, so an account deletion leaves none in other inboxes.
 */
export const notificationPayloadSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('danger'),
    subjectId: z.uuid(),
    dangerType: dangerTypeSchema,
    ...placeFields,
    routePosition: z
      .object({ lon: z.number(), lat: z.number() })
      .nullish()
      .describe('Set for a danger on a route, where `placeName` is the commune, or empty.'),
    expiresAt: z.iso.datetime().nullish(),
  }),
  z.object({
    kind: z.literal('submission'),
    subjectId: z.uuid(),
    placeName: z.string(),
    verdict: checkVerdictSchema,
  }),
  z.object({
    kind: z.literal('moderation'),
    subjectId: z.uuid(),
    placeName: z.string().nullable(),
    action: z.enum([...moderationActionSchema.options, 'hide']),
    content: z
      .object({
        targetType: voteTargetSchema.shape.targetType,
        reviewId: z.uuid().nullable(),
        challengeId: z.uuid().nullable(),
      })
      .optional()
      .describe('Set with `hide`: the content that flags have hidden.'),
  }),
  z.object({
    kind: z.literal('reply'),
    subjectId: z.uuid(),
    reviewId: z.uuid(),
    ...placeFields,
    isFollowUp: z.boolean().optional().describe('True for the author of an earlier reply.'),
  }),
  z.object({
    kind: z.literal('challenge'),
    subjectId: z.uuid(),
    theme: translationsSchema,
    isWinner: z.boolean(),
  }),
]);
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;
export type NotificationKind = NotificationPayload['kind'];

export const notificationSchema = z.object({
  id: z.uuid(),
  payload: notificationPayloadSchema,
  isRead: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type InboxNotification = z.infer<typeof notificationSchema>;

export const NOTIFICATION_RETENTION_DAYS = 90;
export const UNREAD_SUMMARY_MAX_COUNT = 20;

export const unreadSummarySchema = z.object({
  unreadCount: z.int(),
  items: z.array(notificationSchema).describe('The newest unread notifications, newest first.'),
});
export type UnreadSummary = z.infer<typeof unreadSummarySchema>;

export const readInputSchema = z.union([
  z.strictObject({ id: z.uuid() }),
  z.strictObject({
    createdUntil: z.iso.datetime().startsWith('2').describe('`createdAt` of the newest one.'),
  }),
]);
export type ReadInput = z.infer<typeof readInputSchema>;
