import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import {
  isContrastWord,
  listSharedWords,
  subtractWords,
} from '../../../geography/names/compare-words';
import type { Candidate } from './candidate';

/** `equal`: the same identifying words. `partial`: one name contains the other, or half of it. */
export type NameMatch = 'equal' | 'partial';

/** Returns the words of the commune of `candidate`, or else of `other`. */
function listCommuneWords(candidate: Candidate, other: Candidate): string[] {
  const source = candidate.record.commune ? candidate : other;
  const { commune } = source.record;
  return (source.communeWords ??= commune ? normalizeSearchText(commune).split(' ') : []);
}

/** Returns the words of `candidate` that neither the name nor the commune of `other` explains. */
function listExtraWords(candidate: Candidate, other: Candidate): string[] {
  const communeWords = listCommuneWords(other, candidate);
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
    listCommuneWords(left, right),
  ).length;
  if (sharedCount === 0 || sharedCount < unsharedCount) return undefined;
  return extras.length === 0 ? 'equal' : 'partial';
}
