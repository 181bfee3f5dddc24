import { listFrenchTerms } from './name-translations';
import { expandAbbreviation } from './normalize-search-text';
import { stemWord, STOP_WORDS } from './search-terms';
import { isCorrectableWord, isWithinOneEdit } from './typos';

/** The most corrections in one group, which bounds the searches that one request can cause. */
const CORRECTION_GROUP_MAX_SIZE = 100;

/** A query with more unknown words is another text, not a misspelling. */
const MISSPELLED_WORD_MAX_COUNT = 3;

/** A query with fewer letters is within one edit of too many words to correct. */
const CORRECTABLE_QUERY_MIN_LENGTH = 3;

export function isCorrectableQuery(words: readonly string[]): boolean {
  return words.join('').length >= CORRECTABLE_QUERY_MIN_LENGTH && words.some(isCorrectableWord);
}

/** Returns the first combinations that take one alternative for each position. */
export function combineAlternatives(alternatives: readonly (readonly string[])[]): string[][] {
  return alternatives.reduce<string[][]>(
    (combinations, words) =>
      combinations
        .flatMap((combination) => words.map((word) => [...combination, word]))
        .slice(0, CORRECTION_GROUP_MAX_SIZE),
    [[]],
  );
}

function listReplacements(word: string, vocabulary: readonly string[]): string[] {
  if (!isCorrectableWord(word)) return [];
  const stopWordsByLength = [...STOP_WORDS].sort((left, right) => right.length - left.length);
  // Stop words are interchangeable in a match, so one is enough.
  const stopWord = stopWordsByLength.find((candidate) => isWithinOneEdit(word, candidate));
  const replacementByStem = new Map(
    vocabulary
      .filter((candidate) => isWithinOneEdit(word, candidate))
      .map((candidate) => [stemWord(candidate), candidate]),
  );
  replacementByStem.delete(stemWord(word));
  return [...(stopWord === undefined ? [] : [stopWord]), ...replacementByStem.values()];
}

/**
 * Returns the queries that `words` may be a misspelling of, in groups of decreasing likelihood:
 * with every unknown word replaced, then with one real word replaced by another.
 * `vocabulary` must contain at least the indexed words within one edit of any of `words`.
 */
export function listCorrectionGroups(
  words: readonly string[],
  vocabulary: readonly string[],
): string[][][] {
  const knownStems = new Set(vocabulary.map(stemWord));
  const isKnown = (word: string): boolean =>
    STOP_WORDS.has(word) ||
    expandAbbreviation(word) !== word ||
    knownStems.has(stemWord(word)) ||
    listFrenchTerms(stemWord(word)).length > 0;
  const replaceWords = (indexes: readonly number[]): string[][] =>
    combineAlternatives(
      words.map((word, index) =>
        indexes.includes(index) ? listReplacements(word, vocabulary) : [word],
      ),
    ).filter((correction) => correction.some((word) => !STOP_WORDS.has(word)));
  const findIndexes = (predicate: (word: string) => boolean): number[] =>
    words.flatMap((word, index) => (predicate(word) ? [index] : []));

  const unknownIndexes = findIndexes((word) => !isKnown(word));
  if (unknownIndexes.length > MISSPELLED_WORD_MAX_COUNT) return [];
  // An unknown last word may be unfinished rather than misspelled.
  const misspelledIndexes = unknownIndexes.filter((index) => index < words.length - 1);

  const groups: string[][][] = [];
  if (unknownIndexes.length > misspelledIndexes.length) groups.push(replaceWords(unknownIndexes));
  if (misspelledIndexes.length > 0) {
    groups.push(replaceWords(misspelledIndexes));
  } else {
    const realWordIndexes = findIndexes((word) => isKnown(word) && !STOP_WORDS.has(word));
    const corrections = realWordIndexes.flatMap((index) => replaceWords([index]));
    groups.push(corrections.slice(0, CORRECTION_GROUP_MAX_SIZE));
  }
  return groups.filter((group) => group.length > 0);
}
