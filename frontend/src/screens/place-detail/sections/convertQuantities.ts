import type { Locale } from '@vadrouille/domain/i18n/locale';

import type { Formatters } from '@/i18n/formatters';

/** Captures the number and the unit. */
const QUANTITY = String.raw`(\d[\d.,\u202F]*)\s(k?m)`;

/** The phrases that `composeDescription` writes at import. The first group is the prefix. */
const PATTERNS: Record<Locale, Record<'distance' | 'elevation', RegExp>> = {
  fr: {
    distance: new RegExp(`(, [a-z -]+ à )${QUANTITY}(?=[,.])`, 'g'),
    elevation: new RegExp(`( à )${QUANTITY}(?= d'altitude)`, 'g'),
  },
  en: {
    distance: new RegExp(`(, [a-z ]+ )${QUANTITY}(?= away)`, 'g'),
    elevation: new RegExp(`( at an altitude of )${QUANTITY}\\b`, 'g'),
  },
};

function parseMeters(number: string, unit: string, locale: Locale): number {
  const decimal =
    locale === 'fr' ? number.replace(/\u202F/g, '').replace(',', '.') : number.replace(/,/g, '');
  return Number(decimal) * (unit === 'km' ? 1000 : 1);
}

/** Rewrites the metric distances and altitudes of a description in the units of `formatters`. */
export function convertQuantities(
  { text, locale }: { text: string; locale: Locale },
  { formatDistance, formatElevation }: Formatters,
): string {
  const createReplacer =
    (formatMeters: (meters: number) => string) =>
    (match: string, prefix: string, number: string, unit: string): string => {
      const meters = parseMeters(number, unit, locale);
      return Number.isNaN(meters) ? match : prefix + formatMeters(meters);
    };
  return text
    .replace(
      PATTERNS[locale].distance,
      createReplacer((meters) => formatDistance(meters / 1000)),
    )
    .replace(PATTERNS[locale].elevation, createReplacer(formatElevation));
}
