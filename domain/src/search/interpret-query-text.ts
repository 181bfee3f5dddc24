import type { PlaceFilter } from '../places/place-query';
import type { TravelRegionId } from '../places/travel-regions';
import { separateCategoryWords } from './category-words';
import { splitSearchWords } from './normalize-search-text';
import { stemWord, stemWords, STOP_WORDS } from './search-terms';

/**
 * The regions that follow no department, which `parseAreaQuery` therefore cannot select. The keys
 * have no stop words, and are not stemmed, since "Lac de l'Alpe" is a name.
 */
const REGION_IDS_BY_NAME = new Map<string, TravelRegionId>([
  ['pyrenees', 'pyrenees'],
  ['alpes', 'alps'],
  ['alps', 'alps'],
  ['french alps', 'alps'],
  ['cote azur', 'riviera'],
  ['riviera', 'riviera'],
  ['french riviera', 'riviera'],
  ['val loire', 'loire_valley'],
  ['vallee loire', 'loire_valley'],
  ['loire valley', 'loire_valley'],
]);

/** "Vue sur les Alpes" is the name of a place outside the Alps. */
const VIEW_PATTERN = /\b(?:vue|panorama) sur\b/;

/** "Medieval village" names the `village` category, whose places do not index the adjective. */
function removeVillageAdjective(words: string[]): string[] {
  if (!stemWords(words).includes('village')) return words;
  return words.filter((word) => stemWord(word) !== 'medieval');
}

/** Rewrites the words of `q` that no place indexes: "lac pyrénées" is "lac" with that `region`. */
export function interpretQueryText<Query extends Pick<PlaceFilter, 'q' | 'region'>>(
  query: Query,
): Query {
  const typedWords = splitSearchWords(query.q ?? '');
  const words = removeVillageAdjective(typedWords);
  const { categoryWords, otherWords } = separateCategoryWords(words);
  const region = REGION_IDS_BY_NAME.get(
    otherWords.filter((word) => !STOP_WORDS.has(word)).join(' '),
  );
  if (region && (query.region ?? region) === region && !VIEW_PATTERN.test(words.join(' '))) {
    return { ...query, q: categoryWords.join(' ') || undefined, region };
  }
  return words.length < typedWords.length ? { ...query, q: words.join(' ') } : query;
}
