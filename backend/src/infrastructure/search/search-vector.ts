import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { buildNameKey } from '@vadrouille/domain/search/query-operands';
import type { SearchField } from '@vadrouille/domain/search/relevance-conditions';
import { isPluralWord, stemWord, stemWords } from '@vadrouille/domain/search/search-terms';

import { listPrefixLexemes } from './prefix-lexemes';

/** The `tsvector` weight that marks the lexemes of each field. */
export const FIELD_WEIGHTS = { name: 'A', commune: 'B', category: 'C' } as const;

export interface SearchDocument {
  name: string;
  otherNames?: readonly string[];
  commune?: string;
  category?: string;
}

/** Marks a word that is written as a plural, which distinguishes "Lyons" from "Lyon". */
export function buildPluralLexeme(word: string): string {
  return `+${stemWord(word)}`;
}

/**
 * Returns the single lexeme that represents a whole name, without its leading article. Equality on
 * it finds an exact name, and a prefix match finds the names that start with a text.
 */
export function buildNameLexeme(words: readonly string[]): string {
  return `=${buildNameKey(words)}`;
}

function formatField(words: readonly string[], position: number, field: SearchField): string[] {
  return stemWords(words).flatMap((term) => [
    `${term}:${position}${FIELD_WEIGHTS[field]}`,
    ...(field === 'category' ? [] : listPrefixLexemes(term)),
  ]);
}

/** Returns a `tsvector` literal. Its lexemes need no escaping, since terms are alphanumeric. */
export function buildSearchVector(document: SearchDocument): string {
  const { name, otherNames = [], commune = '', category = '' } = document;
  const wordLists = [name, ...otherNames].map(splitSearchWords);
  const nameWords = wordLists.flat();
  const communeWords = splitSearchWords(commune);
  return [
    ...wordLists.map(buildNameLexeme),
    ...formatField(nameWords, 1, 'name'),
    ...formatField(communeWords, 2, 'commune'),
    ...formatField(splitSearchWords(category), 3, 'category'),
    ...[...nameWords, ...communeWords].filter(isPluralWord).map(buildPluralLexeme),
  ].join(' ');
}
