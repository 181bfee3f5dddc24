import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import {
  type FeatureKind,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  KINDS_BY_NOUN,
  QUALIFIERS,
} from './vocabulary';

export interface ParsedName {
  normalized: string;
  /** The kind of feature that the opening noun denotes. */
  kind: FeatureKind | undefined;
  /** The distinct words after that noun, without function words and qualifiers. */
  words: string[];
  /** True when no word identifies the feature: "Ancien château", "Marché couvert". */
  isGeneric: boolean;
}

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || KINDS_BY_NOUN.has(word);
}

/** Returns the words of a normalized text that carry meaning. */
export function listContentWords(normalizedText: string): string[] {
  return normalizedText
    .split(' ')
    .filter((word) => word !== '' && !FUNCTION_WORDS.has(word) && !QUALIFIERS.has(word));
}

/** Nouns of several words; only the first word is kept. */
const COMPOUND_NOUN = /\b(?:(plan) d eau|(point) de vue|(table) d orientation|(chateau) fort)\b/g;

export function parseName(name: string): ParsedName {
  const normalized = normalizeSearchText(name);
  const contentWords = listContentWords(normalized.replace(COMPOUND_NOUN, '$1$2$3$4'));
  const kind = KINDS_BY_NOUN.get(contentWords[0] ?? '');
  const words = [...new Set(contentWords)].filter(
    (word) => kind === undefined || KINDS_BY_NOUN.get(word) !== kind,
  );
  return { normalized, kind, words, isGeneric: words.every(isGenericWord) };
}
