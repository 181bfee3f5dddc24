import './polyfills';

import { LOCALES } from '@vadrouille/domain/i18n/locale';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { lazyMessages } from './lazyMessages';
import { messages } from './messages';
import { FALLBACK_LOCALE } from './resolveLocale';

type Areas = typeof messages & typeof lazyMessages;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Area in keyof Areas]: Areas[Area]['en'] };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  lng: FALLBACK_LOCALE,
  fallbackLng: FALLBACK_LOCALE,
  defaultNS: 'common',
  initAsync: false,
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});

export function addMessages(areas: Partial<Areas>): void {
  for (const [area, translations] of Object.entries(areas)) {
    for (const locale of LOCALES) i18n.addResourceBundle(locale, area, translations[locale]);
  }
}

addMessages(messages);
