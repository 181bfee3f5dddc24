import { z } from 'zod';

export const LOCALES = ['fr', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** The BCP 47 tag of each locale, for `Intl` and speech synthesis. */
export const LANGUAGE_TAGS: Record<Locale, string> = { fr: 'fr-FR', en: 'en-GB' };

/** One text in each locale. */
export const translationsSchema = z.object({ fr: z.string(), en: z.string() });
