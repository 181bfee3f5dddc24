import { distance } from 'fastest-levenshtein';

import { isGenericWord, type ParsedName } from './parse-name';
import { CONTRAST_WORDS, DEDICATION_WORDS } from './vocabulary';

/** Letters from which two words one edit apart are two spellings of one word. */
const SPELLING_VARIANT_MIN_LENGTH = 5;

export function isContrastWord(word: string): boolean {
  return CONTRAST_WORDS.has(word) || /\d/.test(word);
}

function areSpellingsSimilar(left: string, right: string): boolean {
  if (left === right || `${left}s` === right || left === `${right}s`) return true;
  return (
    Math.min(left.length, right.length) >= SPELLING_VARIANT_MIN_LENGTH &&
    Math.abs(left.length - right.length) <= 1 &&
    !isContrastWord(left) &&
    distance(left, right) <= 1
  );
}

export function subtractWords(words: readonly string[], otherWords: readonly string[]): string[] {
  return words.filter((word) => !otherWords.some((other) => areSpellingsSimilar(word, other)));
}

/** Returns the words of both names that could identify a feature. */
export function listSharedWords(left: ParsedName, right: ParsedName): string[] {
  return left.words.filter(
    (word) =>
      right.words.some((other) => areSpellingsSimilar(word, other)) &&
      !isGenericWord(word) &&
      !DEDICATION_WORDS.has(word),
  );
}
