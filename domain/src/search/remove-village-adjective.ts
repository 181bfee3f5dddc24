import type { PlaceFilter } from '../places/place-query';
import { splitSearchWords } from './normalize-search-text';
import { stemWord, stemWords } from './search-terms';

/** "Medieval village" names the `village` category, whose places do not index the adjective. */
export function removeVillageAdjective<Query extends Pick<PlaceFilter, 'q'>>(query: Query): Query {
  const typedWords = splitSearchWords(query.q ?? '');
  if (!stemWords(typedWords).includes('village')) return query;
  const words = typedWords.filter((word) => stemWord(word) !== 'medieval');
  return words.length < typedWords.length ? { ...query, q: words.join(' ') } : query;
}
