import { appendComplement } from '@vadrouille/domain/i18n/french-grammar';

import { i18n } from './i18n';

/** Returns "Near Le Mans", or "Près du Mans". */
export function formatNearCommune(commune: string, language = i18n.language): string {
  const preposition = i18n.getFixedT(language, 'common')('near');
  return language === 'fr'
    ? appendComplement(preposition, commune).replace(" d'", ' d’')
    : `${preposition} ${commune}`;
}
