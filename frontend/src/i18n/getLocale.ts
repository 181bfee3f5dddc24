import type { Locale } from '@vadrouille/domain/i18n/locale';
import { getLocales } from 'expo-localization';

import { getPreferences } from '@/services/preferences';

import { resolveLocale } from './resolveLocale';

/** Returns the user's language, for code that also runs when no component is mounted. */
export function getLocale(): Locale {
  const { language } = getPreferences();
  if (language !== 'system') return language;
  return resolveLocale(getLocales().map(({ languageCode }) => languageCode));
}
