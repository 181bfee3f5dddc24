import type { Locale } from '../i18n/locale';
import { getMonth } from '../weather/paris-days';

/** From January to December. */
const SEASONAL_THEMES = [
  { fr: 'Lumières d’hiver', en: 'Winter light' },
  { fr: 'Vieilles pierres', en: 'Old stones' },
  { fr: 'Cascades et torrents', en: 'Waterfalls and streams' },
  { fr: 'La France en fleurs', en: 'France in bloom' },
  { fr: 'Au fil des sentiers', en: 'Along the trail' },
  { fr: 'Villages perchés', en: 'Hilltop villages' },
  { fr: 'Criques et rivages', en: 'Coves and shores' },
  { fr: 'Lacs de montagne', en: 'Mountain lakes' },
  { fr: 'Jour de marché', en: 'Market day' },
  { fr: 'Couleurs d’automne', en: 'Autumn colours' },
  { fr: 'Brumes et reflets', en: 'Mist and reflections' },
  { fr: 'Premières neiges', en: 'First snow' },
] as const;

export function getSeasonalTheme(month: string): Record<Locale, string> {
  return SEASONAL_THEMES[getMonth(month) - 1] ?? SEASONAL_THEMES[0];
}
