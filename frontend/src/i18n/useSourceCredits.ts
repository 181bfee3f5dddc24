import { listSourceCredits, type SourceCredit } from '@vadrouille/domain/catalogue/attribution';
import type { Locale } from '@vadrouille/domain/i18n/locale';

import { useLocale } from './useLocale';

/** Publishers write a credit in either language. Any other text is a name, and stays as written. */
const TRANSLATIONS: Record<Locale, string>[] = [
  { en: '© OpenStreetMap contributors', fr: '© les contributeurs d’OpenStreetMap' },
  { en: 'Wikipedia', fr: 'Wikipédia' },
  { en: 'Mérimée database', fr: 'base Mérimée' },
  { en: 'Muséofile database', fr: 'base Muséofile' },
  { en: 'bathing sites', fr: 'sites de baignade' },
  { en: '1991–2020 normals', fr: 'normales 1991–2020' },
  {
    en: 'SRTM and GMTED2010 data courtesy of the U.S. Geological Survey',
    fr: 'Données SRTM et GMTED2010 fournies par l’U.S. Geological Survey',
  },
  {
    en: 'Produced using Copernicus data and information funded by the European Union - EU-DEM layers',
    fr: 'Produit à partir de données et d’informations Copernicus financées par l’Union européenne – couches EU-DEM',
  },
];

/** Returns the result of `listSourceCredits` in the user's language. */
export function useSourceCredits(
  attributions: Parameters<typeof listSourceCredits>[0],
): SourceCredit[] {
  const locale = useLocale();
  const translateText = (text: string): string =>
    TRANSLATIONS.find(({ en, fr }) => text === en || text === fr)?.[locale] ?? text;
  return listSourceCredits(attributions).map(({ publisher, details, url }) => ({
    publisher: translateText(publisher),
    details: details.map(translateText),
    url,
  }));
}
