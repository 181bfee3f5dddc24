import { z } from 'zod';

import { singleLineTextSchema } from '../contributions/user-text';
import { localeSchema } from '../i18n/locale';
import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } from './limits';

const userRoleSchema = z.enum(['explorer', 'moderator']);
export type UserRole = z.infer<typeof userRoleSchema>;

const displayNameSchema = singleLineTextSchema
  .min(DISPLAY_NAME_MIN_LENGTH)
  .max(DISPLAY_NAME_MAX_LENGTH, { abort: true })
  .regex(/[\p{L}\p{N}]/u, 'must contain a letter or a digit')
  .refine((name) => !/\S@\S+\.\S/.test(name), {
    error: 'is public, so it must not be an email address',
    params: { code: 'contains_email' },
  });

/** The lengths of the user's own lists, which include pending, rejected and hidden items. */
const contributionCountsSchema = z.object({
  submissionCount: z.int(),
  reviewCount: z.int(),
  photoCount: z.int(),
});
export type ContributionCounts = z.infer<typeof contributionCountsSchema>;

/** A user as that user sees it. Others never see the email address. */
export const profileSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable().describe('Null until the user chooses one.'),
  locale: localeSchema,
  role: userRoleSchema,
  acceptsTerms: z.boolean(),
  isProfileComplete: z.boolean().describe('The user has a display name and accepted the terms.'),
  suspensionReason: z.string().nullable().describe('Null unless the user is suspended.'),
  createdAt: z.iso.datetime(),
  ...contributionCountsSchema.shape,
});
export type Profile = z.infer<typeof profileSchema>;

export const userUpdateSchema = z
  .object({ displayName: displayNameSchema, acceptsTerms: z.literal(true), locale: localeSchema })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
