import { z } from 'zod';

import { clientIdSchema } from '../contributions/contribution';
import { multilineTextSchema, singleLineTextSchema } from '../contributions/user-text';
import { translationsSchema } from '../i18n/locale';
import { uploadedPhotoSchema } from '../photos/photo';

const themeSchema = singleLineTextSchema.min(3).max(60);
const rulesSchema = multilineTextSchema.max(500).describe('Shown before the standard rules.');

export const challengeChangesSchema = z
  .object({
    themeFr: themeSchema,
    themeEn: themeSchema,
    rulesFr: rulesSchema,
    rulesEn: rulesSchema,
    endsAt: z.iso.datetime({ offset: true }).describe('Defaults to the end of `month` in Paris.'),
  })
  .partial();
export type ChallengeChanges = z.infer<typeof challengeChangesSchema>;

export const challengeInputSchema = challengeChangesSchema.extend({
  id: clientIdSchema,
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'must be YYYY-MM'),
  themeFr: themeSchema,
  themeEn: themeSchema,
});
export type ChallengeInput = z.infer<typeof challengeInputSchema>;

export const challengeSchema = z.object({
  id: z.uuid(),
  month: z.string().describe('YYYY-MM.'),
  theme: translationsSchema,
  rules: translationsSchema,
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime().describe('The first instant at which the challenge is closed.'),
  status: z.enum(['upcoming', 'open', 'closed']),
  isResultPending: z
    .boolean()
    .default(false)
    .describe('True while a closed challenge awaits a decision on its leading entry.'),
  winner: uploadedPhotoSchema.nullable().describe('Null again if it is later hidden or deleted.'),
  winningVoteCount: z.int().nullable().describe('Helpful votes at `endsAt`, if an entry won.'),
  viewerEntry: uploadedPhotoSchema.nullable().describe("The user's entry, even when hidden."),
});
export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeStatus = Challenge['status'];
