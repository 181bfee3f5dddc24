import { type Locale, localeSchema } from '@vadrouille/domain/i18n/locale';

/** Used on a device that lists neither French nor English. */
export const FALLBACK_LOCALE: Locale = 'en';

/** Returns the first supported entry of `languageCodes`, which is in order of preference. */
export function resolveLocale(languageCodes: readonly (string | null)[]): Locale {
  for (const languageCode of languageCodes) {
    const result = localeSchema.safeParse(languageCode);
    if (result.success) return result.data;
  }
  return FALLBACK_LOCALE;
}
