import './polyfills';

import { type Locale, LOCALES } from '@vadrouille/domain/i18n/locale';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type LazyMessages, messages } from './messages';
import { FALLBACK_LOCALE } from './resolveLocale';

type Areas = typeof messages & LazyMessages;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Area in keyof Areas]: Areas[Area]['en'] };
  }
}

function collectResources(locale: Locale): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(messages).map(([area, translations]) => [area, translations[locale]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, collectResources(locale)])),
  lng: FALLBACK_LOCALE,
  fallbackLng: FALLBACK_LOCALE,
  defaultNS: 'common',
  initAsync: false,
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});

/** Registers an area that is bundled with a lazy screen. Call it when that screen's module loads. */
export function addLazyMessages<Area extends keyof LazyMessages>(
  area: Area,
  translations: LazyMessages[Area],
): void {
  for (const locale of LOCALES) i18n.addResourceBundle(locale, area, translations[locale]);
}
