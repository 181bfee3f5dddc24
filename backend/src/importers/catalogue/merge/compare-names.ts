import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import { distance } from 'fastest-levenshtein';

import { isGenericWord, type ParsedName } from '../text/parse-name';
import { CONTRAST_WORDS, DEDICATION_WORDS } from '../text/vocabulary';
import type { Candidate } from './candidate';

/** `equal`: the same identifying words. `partial`: one name contains the other, or half of it. */
export type NameMatch = 'equal' | 'partial';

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

function listCommuneWords(commune: string | undefined): string[] {
  return commune ? normalizeSearchText(commune).split(' ') : [];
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

/** Returns the words of `candidate` that neither the name nor the commune of `other` explains. */
function listExtraWords(candidate: Candidate, other: Candidate): string[] {
  const communeWords = listCommuneWords(other.record.commune ?? candidate.record.commune);
  return subtractWords(candidate.name.words, [...other.name.words, ...communeWords]);
}

/** "Canigou" is "Pic du Canigou", but "Col du Canigou" is not. */
function canDifferInKind(left: Candidate, right: Candidate): boolean {
  const kinds = [left.name.kind, right.name.kind];
  return (
    left.record.category === right.record.category &&
    (kinds.includes(undefined) || kinds.includes('museum')) &&
    !kinds.includes('pass')
  );
}

/** Compares the names of two records, ignoring accents, synonyms, qualifiers and the commune. */
export function compareNames(left: Candidate, right: Candidate): NameMatch | undefined {
  if (left.name.normalized === right.name.normalized) return 'equal';
  const isSameKind = left.name.kind === right.name.kind;
  if (!isSameKind && !canDifferInKind(left, right)) return undefined;
  if (left.name.words.join('') === right.name.words.join('')) return 'equal';

  // Across kinds, a near spelling is a coincidence: "Maison carrée" and "Carré d'art".
  if (!isSameKind && !left.name.words.some((word) => right.name.words.includes(word))) {
    return undefined;
  }

  const leftExtras = listExtraWords(left, right);
  const rightExtras = listExtraWords(right, left);
  const extras = [...leftExtras, ...rightExtras];
  if (extras.some(isContrastWord)) return undefined;

  const unsharedCount = Math.min(leftExtras.length, rightExtras.length);
  if (isSameKind && left.name.kind && unsharedCount === 0) {
    return extras.length === 0 ? 'equal' : 'partial';
  }
  const sharedCount = subtractWords(
    listSharedWords(left.name, right.name),
    listCommuneWords(left.record.commune ?? right.record.commune),
  ).length;
  if (sharedCount === 0 || sharedCount < unsharedCount) return undefined;
  return extras.length === 0 ? 'equal' : 'partial';
}
