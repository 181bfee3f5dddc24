import { expandAbbreviation, splitSearchWords } from './normalize-search-text';

/** French and English articles and prepositions, which a match does not require. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  'a au aux d de des du en et l la le les s sous sur un une and at in of the'.split(' '),
);

/** Shorter words keep a final "s" or "x": "bas", "aix". */
const PLURAL_MIN_LENGTH = 4;

const IRREGULAR_PLURALS = new Map([
  ['beaches', 'beach'],
  ['churches', 'church'],
  ['canaux', 'canal'],
  ['medievaux', 'medieval'],
]);

/** Returns the indexed form of a word from `splitSearchWords`: unabbreviated and singular. */
export function stemWord(word: string): string {
  const expanded = expandAbbreviation(word);
  if (expanded.length < PLURAL_MIN_LENGTH || !/[^s]s$|ux$/.test(expanded)) return expanded;
  return IRREGULAR_PLURALS.get(expanded) ?? expanded.slice(0, -1);
}

export function isPluralWord(word: string): boolean {
  return stemWord(word) !== expandAbbreviation(word);
}

/** Returns the stems of the `words` that are not stop words, in order. */
export function stemWords(words: readonly string[]): string[] {
  return words.filter((word) => !STOP_WORDS.has(word)).map(stemWord);
}

export function extractSearchTerms(text: string): string[] {
  return stemWords(splitSearchWords(text));
}
