import { groupBy } from '@vadrouille/domain/collections/group-by';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { sum } from 'd3-array';

import { FUNCTION_WORDS } from '../../../geography/names/vocabulary';

/** Maps a lower-case word without accents to its usual spelling. */
export type SpellingDictionary = ReadonlyMap<string, string>;

const WORD = /\p{L}+/gu;
const ROMAN_NUMERAL_OR_ACRONYM = /^(?:x{0,2}(?:i[xv]|v?i{0,3})|(?!sts?$)[b-df-hj-np-tv-xz]{2,5})$/;
const SAINT_ABBREVIATION = /\bSt(e?)\b\.?[ -]/g;

/** Share of a word's occurrences that an accented spelling needs to become its usual one. */
const USUAL_SPELLING_MIN_SHARE = 0.6;

/** Known even when the imported files contain no name in mixed case. */
const BASE_VOCABULARY =
  'à belvédère cathédrale château côte écomusée église étang étangs forêt île îles marché musée rivière';

export function isInCapitals(text: string): boolean {
  const mainText = text.replace(/\(.*?\)/g, '');
  return !/\p{Ll}/u.test(mainText) && /\p{Lu}{3}/u.test(mainText);
}

/** "Point de vue REHFELSEN" gives "Point de vue Rehfelsen". A shorter word may be an acronym. */
export function convertLongCapitalWords(text: string): string {
  return text.replace(/\p{Lu}{7,}/gu, (word) => capitalizeText(word.toLowerCase()));
}

/** Learns from `texts` in mixed case the accents that names in capitals omit. */
export function createSpellingDictionary(texts: readonly string[]): SpellingDictionary {
  const counts = new Map<string, number>();
  for (const text of [BASE_VOCABULARY, ...texts]) {
    for (const word of text.toLowerCase().match(WORD) ?? []) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  const dictionary = new Map<string, string>();
  for (const [key, spellings] of groupBy(counts, ([word]) => splitSearchWords(word).join(''))) {
    const totalCount = sum(spellings, ([, count]) => count);
    const usual = spellings.find(([, count]) => count >= totalCount * USUAL_SPELLING_MIN_SHARE);
    if (usual) dictionary.set(key, usual[0]);
  }
  return dictionary;
}

/** "PLAGE DE L'ILE ST MARTIN" gives "Plage de l'Île Saint-Martin". The first dictionary wins. */
export function convertToTitleCase(
  text: string,
  dictionaries: readonly SpellingDictionary[],
): string {
  return text
    .toLowerCase()
    .replace(WORD, (word: string, offset: number, lowerText: string) => {
      const spelling = dictionaries.find((entries) => entries.has(word))?.get(word) ?? word;
      const isFirstWord = /(?:^|[(:"«/]| -) ?$/.test(lowerText.slice(0, offset));
      if (FUNCTION_WORDS.has(word) && !isFirstWord) return spelling;
      return ROMAN_NUMERAL_OR_ACRONYM.test(word) ? word.toUpperCase() : capitalizeText(spelling);
    })
    .replace(SAINT_ABBREVIATION, 'Saint$1-')
    .replace(/Plan d'Eau|Base de Loisirs/g, (noun) => capitalizeText(noun.toLowerCase()));
}
