import type { Locale } from '@vadrouille/domain/i18n/locale';
import { useTranslation } from 'react-i18next';

import { resolveLocale } from './resolveLocale';

/** Returns the language that the interface is displayed in. */
export function useLocale(): Locale {
  const { i18n } = useTranslation();
  return resolveLocale([i18n.language]);
}
