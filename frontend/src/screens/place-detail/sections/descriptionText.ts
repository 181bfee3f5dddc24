import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { Place } from '@vadrouille/domain/places/place';

/** Returns the description in `locale`, or else the one in the other language. */
export function selectDescription(
  place: Place,
  locale: Locale,
): { text: string; locale: Locale } | undefined {
  const texts = { fr: place.descriptionFr, en: place.descriptionEn };
  const otherLocale = locale === 'fr' ? 'en' : 'fr';
  const textLocale = texts[locale] ? locale : otherLocale;
  const text = texts[textLocale];
  return text ? { text, locale: textLocale } : undefined;
}
