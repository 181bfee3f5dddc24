import { z } from 'zod';

import { localeSchema } from '../i18n/locale';
import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } from './limits';

export const userRoleSchema = z.enum(['explorer', 'moderator']);
export type UserRole = z.infer<typeof userRoleSchema>;

/** Control characters, lone surrogates and overrides of the text direction. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;

export const displayNameSchema = z
  .string()
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(DISPLAY_NAME_MIN_LENGTH)
  .max(DISPLAY_NAME_MAX_LENGTH, { abort: true })
  .refine((name) => /[\p{L}\p{N}]/u.test(name) && !FORBIDDEN_CHARACTER_PATTERN.test(name), {
    error: 'must contain a letter or digit, and no control character',
    params: { code: 'invalid_characters' },
  })
  .refine((name) => !/\S@\S+\.\S/.test(name), {
    error: 'is public, so it must not be an email address',
    params: { code: 'contains_email' },
  });

/** A user as that user sees it. Others never see the email address. */
export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable().describe('Null until the user chooses one.'),
  locale: localeSchema,
  role: userRoleSchema,
  acceptsTerms: z.boolean(),
  isProfileComplete: z.boolean().describe('The user has a display name and accepted the terms.'),
  suspensionReason: z.string().nullable().describe('Null unless the user is suspended.'),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({ displayName: displayNameSchema, acceptsTerms: z.literal(true), locale: localeSchema })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
