import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { Place } from '@vadrouille/domain/places/place';

/** Characters above which a description is folded. */
const FOLD_THRESHOLD_LENGTH = 320;
/** Characters that a folded description keeps at most. */
const EXCERPT_MAX_LENGTH = 220;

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

/** Cuts a long `text` between two words. Returns undefined when it is short enough to show whole. */
export function createExcerpt(text: string): string | undefined {
  if (text.length <= FOLD_THRESHOLD_LENGTH) return undefined;
  return `${text.slice(0, EXCERPT_MAX_LENGTH).replace(/[\s.,;:]*\s\S*$/, '')}…`;
}
