import { z } from 'zod';

import { checkReasonSchema } from '../contributions/check-reason';
import { clientIdSchema, idSchema } from '../contributions/contribution';
import { multilineTextSchema } from '../contributions/user-text';
import { boundingBoxQuerySchema, latSchema, lonSchema } from '../geo/geo-query';
import { pageQuerySchema } from '../http/pagination';
import { DANGER_NOTE_MAX_LENGTH } from './limits';

export const dangerTypeSchema = z.enum([
  'rockfall',
  'flooding',
  'closed_path',
  'aggressive_animal',
  'other',
]);
export type DangerType = z.infer<typeof dangerTypeSchema>;

export const dangerFieldsSchema = z.object({
  type: dangerTypeSchema,
  note: multilineTextSchema.max(DANGER_NOTE_MAX_LENGTH),
  lat: latSchema,
  lon: lonSchema,
});

export const dangerInputSchema = dangerFieldsSchema.extend({
  id: clientIdSchema,
  placeId: idSchema,
  note: dangerFieldsSchema.shape.note.default(''),
  isOnRoute: z
    .boolean()
    .optional()
    .describe('Set it on the way to the place: the position may then be anywhere in France.'),
  photoId: idSchema.optional().describe('An upload without a place.'),
  observedAt: z.iso
    .datetime({ offset: true })
    .regex(/^2/, 'must have a year from 2000 to 2999')
    .optional()
    .describe('Defaults to now, as does a time in the future.'),
});
export type DangerInput = z.infer<typeof dangerInputSchema>;

/** A report as anyone sees it, without its author. */
export const dangerSchema = z.object({
  id: z.uuid(),
  placeId: z.uuid(),
  placeName: z.string(),
  isOnRoute: z
    .boolean()
    .default(false)
    .describe('True for a danger on the way to its place, and too far from it to show on it.'),
  type: dangerTypeSchema,
  note: z.string().describe('Empty while it is pending moderation.'),
  lat: z.number(),
  lon: z.number(),
  photo: z.object({ url: z.string(), thumbnailUrl: z.string() }).nullable(),
  status: z.enum(['active', 'resolved', 'expired', 'rejected']),
  isOwn: z.boolean().describe('True when the signed-in user is the author.'),
  observedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime().nullable().describe('Null once a moderator has confirmed it.'),
});
export type Danger = z.infer<typeof dangerSchema>;

/** The reply to the author, whose `note` is present even while it is hidden. */
export const createdDangerSchema = dangerSchema.extend({
  userId: z.uuid(),
  checkReasons: z.array(checkReasonSchema).describe('Why the note or the photo is pending.'),
});
export type CreatedDanger = z.infer<typeof createdDangerSchema>;

export const dangerAreaQuerySchema = pageQuerySchema.extend({ bbox: boundingBoxQuerySchema });

export function isDangerActive(
  { status, expiresAt }: Pick<Danger, 'status' | 'expiresAt'>,
  nowMs: number,
): boolean {
  return status === 'active' && (expiresAt === null || Date.parse(expiresAt) > nowMs);
}
