import { z } from 'zod';

import { placeSummarySchema } from '../places/place';
import { voteSummarySchema } from '../votes/vote';
import { authorSchema } from './author';
import { checkReasonSchema } from './check-reason';

/** PostgreSQL returns a uuid in lower case, so ids are compared and stored in that form. */
export const idSchema = z.uuid().toLowerCase();

/** Imports derive version 5 ids from their sources, so a client must not take one first. */
export const clientIdSchema = idSchema
  .regex(/^.{14}[^5]/, 'must not be a version 5 uuid')
  .optional()
  .describe('Made by the client. The same user sending it again gets the first result.');

/** Names the place of a contribution that is listed away from the place's own page. */
export const placeReferenceSchema = placeSummarySchema.pick({
  id: true,
  name: true,
  category: true,
  commune: true,
  isCommuneApproximate: true,
});
export type PlaceReference = z.infer<typeof placeReferenceSchema>;

const contentStatusSchema = z.enum(['visible', 'hidden']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** Content hidden by `flags` or by the automatic `check` awaits a moderator's decision. */
const hiddenReasonSchema = z.enum(['flags', 'check', 'moderator']);
export type HiddenReason = z.infer<typeof hiddenReasonSchema>;

/** The fields that photos and reviews share. */
export const contributionSchema = voteSummarySchema.extend({
  id: z.uuid(),
  userId: z.uuid().nullable(),
  author: authorSchema.nullable().describe('Null for a photo of the catalogue.'),
  status: contentStatusSchema,
  hiddenReason: hiddenReasonSchema.nullable(),
  checkReasons: z.array(checkReasonSchema).describe('Why the automatic check hid the content.'),
  createdAt: z.iso.datetime(),
});
export type Contribution = z.infer<typeof contributionSchema>;
