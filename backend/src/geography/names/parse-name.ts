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
  /** The common noun that says what the feature is. */
  noun: string | undefined;
  kind: FeatureKind | undefined;
  /** The other distinct words, without function words and qualifiers. */
  words: string[];
  /** True when no word identifies the feature: "Ancien château", "Marché couvert". */
  isGeneric: boolean;
}

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || KINDS_BY_NOUN.has(word);
}

/** Returns the words of a normalized text that carry meaning. */
function listContentWords(normalizedText: string): string[] {
  return normalizedText
    .split(' ')
    .filter((word) => word !== '' && !FUNCTION_WORDS.has(word) && !QUALIFIERS.has(word));
}

/** Nouns of several words; only the first word is kept. */
const COMPOUND_NOUN = /\b(?:(plan) d eau|(point) de vue|(table) d orientation|(chateau) fort)\b/g;

/** The noun opens the name, except in "Étretat-Plage". */
function findNoun(contentWords: readonly string[]): string | undefined {
  const [firstWord = ''] = contentWords;
  if (KINDS_BY_NOUN.has(firstWord)) return firstWord;
  return contentWords.at(-1) === 'plage' ? 'plage' : undefined;
}

export function parseName(name: string): ParsedName {
  const normalized = normalizeSearchText(name);
  const contentWords = listContentWords(normalized.replace(COMPOUND_NOUN, '$1$2$3$4'));
  const noun = findNoun(contentWords);
  const kind = KINDS_BY_NOUN.get(noun ?? '');
  const words = contentWords.filter(
    (word, index) =>
      contentWords.indexOf(word) === index && (!kind || KINDS_BY_NOUN.get(word) !== kind),
  );
  // A second noun is a proper name: "Cascade du Moulin".
  const isGeneric = words.every((word) => (kind ? GENERIC_WORDS.has(word) : isGenericWord(word)));
  return { normalized, noun, kind, words, isGeneric };
}
