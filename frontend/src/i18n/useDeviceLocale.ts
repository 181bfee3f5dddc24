import type { Locale } from '@vadrouille/domain/i18n/locale';
import { useLocales } from 'expo-localization';

import { resolveLocale } from './resolveLocale';

/** Returns the supported language that the device's settings rank highest. */
export function useDeviceLocale(): Locale {
  return resolveLocale(useLocales().map(({ languageCode }) => languageCode));
}
