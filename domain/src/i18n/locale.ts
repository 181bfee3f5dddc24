import { z } from 'zod';

export const LOCALES = ['fr', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** One text in each locale. */
export const translationsSchema = z.object({ fr: z.string(), en: z.string() });
