import { PLACE_CATEGORIES, type PlaceCategory } from '../places/category';
import { extractSearchTerms, stemWord } from './search-terms';

/**
 * French and English words that find every place of a category. A word that names only part of a
 * category ("église", "gouffre") does not belong here: it is found in names.
 */
export const CATEGORY_WORDS: Record<PlaceCategory, string> = {
  beach: 'plage baignade beach',
  waterfall: 'cascade waterfall',
  castle: 'château castle',
  museum: 'musée museum',
  trail: 'randonnée rando sentier balade trail hike hiking walk',
  village: 'village',
  cave: 'grotte cave',
  lake: 'lac lake',
  panorama: 'panorama',
  viewpoint: 'point de vue belvédère viewpoint',
  market: 'marché market',
  monument: 'monument',
  natural_site: 'site naturel natural nature',
};

export const CATEGORY_TERMS: ReadonlySet<string> = new Set(
  PLACE_CATEGORIES.flatMap((category) => extractSearchTerms(CATEGORY_WORDS[category])),
);

export function isCategoryTerm(term: string): boolean {
  return CATEGORY_TERMS.has(term);
}

export function separateCategoryWords(
  words: readonly string[],
): Record<'categoryWords' | 'otherWords', string[]> {
  const categoryWords = words.filter((word) => isCategoryTerm(stemWord(word)));
  return { categoryWords, otherWords: words.filter((word) => !categoryWords.includes(word)) };
}
