import { z } from 'zod';

import { localeSchema } from '../i18n/locale';
import { EMAIL_MAX_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { profileSchema } from './user';

/** Letter case never distinguishes two accounts. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(EMAIL_MAX_LENGTH, { abort: true })
  .regex(z.regexes.html5Email, { error: 'must be an email address', abort: true })
  .regex(/@.+\./, 'must have a top-level domain');

/** A pasted code may contain spaces. */
const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional().describe("The mail's language. Default: the account's, or `fr`."),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

/** `fields.code` of a rejected verification. After `expired_code`, only a new code can succeed. */
export type CodeVerificationError = 'wrong_code' | 'expired_code';

export const sessionSchema = z.object({ token: z.string(), user: profileSchema });
export type Session = z.infer<typeof sessionSchema>;
