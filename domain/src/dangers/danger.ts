import { z } from 'zod';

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
  photoId: idSchema.optional().describe('An upload without a place.'),
  observedAt: z.iso
    .datetime({ offset: true })
    .optional()
    .describe('Defaults to now, as does a time in the future.'),
});
export type DangerInput = z.infer<typeof dangerInputSchema>;

/** A report as anyone sees it, without its author. */
export const dangerSchema = z.object({
  id: z.uuid(),
  placeId: z.uuid(),
  placeName: z.string(),
  type: dangerTypeSchema,
  note: z.string().describe('Empty while the automatic check holds it.'),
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

export const dangerAreaQuerySchema = pageQuerySchema.extend({ bbox: boundingBoxQuerySchema });
export type DangerAreaQuery = z.infer<typeof dangerAreaQuerySchema>;

export function isDangerActive(
  { status, expiresAt }: Pick<Danger, 'status' | 'expiresAt'>,
  nowMs: number,
): boolean {
  return status === 'active' && (expiresAt === null || Date.parse(expiresAt) > nowMs);
}
