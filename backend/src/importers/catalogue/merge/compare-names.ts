import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { distance } from 'fastest-levenshtein';

import { isGenericWord } from '../text/parse-name';
import { CONTRAST_WORDS } from '../text/vocabulary';
import type { Candidate } from './candidate';

/** `equal`: the same identifying words. `partial`: one name contains the other, or most of it. */
export type NameMatch = 'equal' | 'partial';

/** Letters from which two words one edit apart are two spellings of one word. */
const SPELLING_VARIANT_MIN_LENGTH = 5;

/** Share of the shorter name's words that a partial match needs. */
const PARTIAL_MATCH_MIN_SHARE = 0.5;

function isContrastWord(word: string): boolean {
  return CONTRAST_WORDS.has(word) || /\d/.test(word);
}

function areSpellingsAlike(left: string, right: string): boolean {
  if (left === right || `${left}s` === right || left === `${right}s`) return true;
  return (
    Math.min(left.length, right.length) >= SPELLING_VARIANT_MIN_LENGTH &&
    Math.abs(left.length - right.length) <= 1 &&
    !isContrastWord(left) &&
    distance(left, right) <= 1
  );
}

function subtractWords(words: readonly string[], otherWords: readonly string[]): string[] {
  return words.filter((word) => !otherWords.some((other) => areSpellingsAlike(word, other)));
}

/** Compares the names of two records, ignoring accents, synonyms, qualifiers and the commune. */
export function compareNames(left: Candidate, right: Candidate): NameMatch | undefined {
  if (left.name.normalized === right.name.normalized) return 'equal';
  const { kind: leftKind, words: leftWords } = left.name;
  const { kind: rightKind, words: rightWords } = right.name;

  if (leftKind !== rightKind) {
    // "Canigou" is "Pic du Canigou", but "Col du Canigou" is not.
    const isNounOmitted = (!leftKind || !rightKind) && (leftKind ?? rightKind) !== 'pass';
    const isSameCategory = left.record.category === right.record.category;
    const isSameText = leftWords.length > 0 && leftWords.join('') === rightWords.join('');
    return isNounOmitted && isSameCategory && isSameText ? 'equal' : undefined;
  }
  if (leftWords.join('') === rightWords.join('')) return 'equal';

  const communeWords = normalizeSearchText(
    `${left.record.commune ?? ''} ${right.record.commune ?? ''}`,
  ).split(' ');
  const leftUnshared = subtractWords(leftWords, rightWords);
  const leftExtras = subtractWords(leftUnshared, communeWords);
  const rightExtras = subtractWords(subtractWords(rightWords, leftWords), communeWords);
  const extras = [...leftExtras, ...rightExtras];
  if (extras.length === 0) return 'equal';
  if (extras.some(isContrastWord)) return undefined;
  if (leftExtras.length === 0 || rightExtras.length === 0) return 'partial';

  const sharedWords = subtractWords(leftWords, [...leftUnshared, ...communeWords]).filter(
    (word) => !isGenericWord(word) && !/^(?:sainte?|notre|dame)$/.test(word),
  );
  const shorterLength = sharedWords.length + Math.min(leftExtras.length, rightExtras.length);
  return sharedWords.length >= shorterLength * PARTIAL_MATCH_MIN_SHARE ? 'partial' : undefined;
}
