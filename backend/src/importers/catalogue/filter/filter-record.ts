import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { ParsedName } from '../../../geography/names/parse-name';
import type { CleanRecord, SkipReason } from '../source-record';
import { getSource, isInventory } from '../sources';

// Name patterns are matched against the normalized name.

const WAR_MEMORIAL_NAME =
  /\b(?:monuments?|memorial|stele|plaque)(?: \w+)? (?:aux?|des|a nos) morts?\b|^(?:aux|a nos) (?:morts|enfants)\b|\bmorts? pour la\b|^war memorial|^(?:monument|stele|plaque)\b.*\b(?:1870|1914|1939|14 18|39 45|guerres?|combattants|fusilles|deportes|soldats)\b/;

const WAR_MEMORIAL_DESCRIPTION = /^(?:monuments? aux morts|mémorial de guerre)/i;

const PLACEHOLDER_NAME = /^(?:sans nom|unnamed|no name|inconnu|unknown|null|fixme|n a|q\d+)$/;

/** Features that an inventory lists under a category although nobody travels to see them. */
const NON_DESTINATION_NAMES: Partial<Record<PlaceCategory, RegExp>> = {
  market:
    /\b(?:amap|locavor|drive|ruche|supermarche|superette|epicerie|magasin|de gros|depot|interet national)\b/,
  lake: /^(?:port|darse|canal|bassin|lagunage|station)\b/,
  castle: /^(?:mairie|ehpad|lycee|college|ecole|chateau d eau)\b/,
  monument:
    /^(?:mairie|gare|borne|stele|plaque|buste|tombe|salle|ecole|lycee|college|stade|parking|rond point)\b|\bimmergee?s?\b/,
  natural_site: /^reserve de (?:peche|chasse)\b/,
  cave: /\b(?:bunker|blockhaus|tunnel|de lourdes)\b/,
};

/** Returns the reason to skip `record`, based on its own fields only. */
export function findRecordSkipReason(
  record: CleanRecord,
  { normalized }: ParsedName,
): SkipReason | undefined {
  if (PLACEHOLDER_NAME.test(normalized)) return 'unnamed';
  if (record.category === 'trail') return undefined;
  if (
    WAR_MEMORIAL_NAME.test(normalized) ||
    WAR_MEMORIAL_DESCRIPTION.test(record.descriptionFr ?? '')
  ) {
    return 'war_memorial';
  }
  if (!isInventory(getSource(record))) return undefined;
  // Survey codes, such as "T 12".
  if (!/[a-z]{3}/.test(normalized)) return 'unnamed';
  return NON_DESTINATION_NAMES[record.category]?.test(normalized) ? 'not_a_destination' : undefined;
}
