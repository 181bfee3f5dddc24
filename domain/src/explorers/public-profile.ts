import { z } from 'zod';

import { translationsSchema } from '../i18n/locale';

/** A user as anyone sees them. The counts cover public content only. */
export const publicProfileSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  joinMonth: z.string().describe('The month of the first sign-in, as YYYY-MM.'),
  placeCount: z.int(),
  photoCount: z.int(),
  reviewCount: z.int(),
  winCount: z.int(),
  isBlocked: z.boolean().describe('The signed-in user has blocked this explorer.'),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const winSchema = z.object({
  id: z.uuid().describe('The challenge.'),
  month: z.string(),
  theme: translationsSchema,
  photoId: z.uuid(),
  thumbnailUrl: z.string(),
});
export type Win = z.infer<typeof winSchema>;
