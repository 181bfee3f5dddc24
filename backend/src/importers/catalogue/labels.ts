import { PLACE_LABELS, type PlaceLabel } from '@vadrouille/domain/places/place-label';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

/** Matched against the normalized label of a source. */
const LABEL_PATTERNS: Record<PlaceLabel, RegExp> = {
  unesco: /unesco|patrimoine mondial/,
  grand_site: /grands? sites? de france/,
  national_park: /parc national/,
  most_beautiful_village: /plus beaux? village/,
  most_beautiful_detour: /plus beaux? detour/,
  town_of_character: /cites? de caractere/,
  classified_monument: /monument historique classe/,
  registered_monument: /monument historique inscrit/,
  historic_monument: /^monument historique$/,
  classified_site: /site classe/,
  registered_site: /site inscrit/,
  museum_of_france: /musees? de france/,
  illustrious_house: /maisons? des illustres/,
  remarkable_garden: /jardins? remarquable/,
  exceptional_forest: /forets? d exception/,
  private_property: /propriete privee/,
};

export const VILLAGE_LABELS: readonly PlaceLabel[] = [
  'most_beautiful_village',
  'most_beautiful_detour',
  'town_of_character',
];

/** Maps labels as sources spell them, or label codes, to distinct codes. Drops unknown labels. */
export function mapLabels(sourceLabels: readonly string[]): PlaceLabel[] {
  const normalizedLabels = sourceLabels.map(normalizeSearchText);
  return PLACE_LABELS.filter(
    (code) =>
      sourceLabels.includes(code) ||
      normalizedLabels.some((label) => LABEL_PATTERNS[code].test(label)),
  );
}
