import { listQueryOperands } from '@vadrouille/domain/search/query-operands';
import { isPluralWord, STOP_WORDS } from '@vadrouille/domain/search/search-terms';

import { listPrefixOperands } from './prefix-lexemes';
import {
  buildNameLexeme,
  buildPluralLexeme,
  FIELD_WEIGHTS,
  type SearchField,
} from './search-vector';

/** A `tsquery` that matches no search vector. */
export const NO_MATCH_QUERY = '_';

export interface MatchOptions {
  /** The fields in which a whole word matches. Defaults to all. */
  fields?: readonly SearchField[];
  /** The fields in which the last word also matches as a prefix. Defaults to all. */
  prefixFields?: readonly SearchField[];
}

function formatWeights(fields: readonly SearchField[]): string {
  return fields.map((field) => FIELD_WEIGHTS[field]).join('');
}

/** Returns a `tsquery` literal that requires each of `words` (from `splitSearchWords`). */
export function buildMatchQuery(
  words: readonly string[],
  { fields, prefixFields }: MatchOptions = {},
): string {
  const weights = fields ? `:${formatWeights(fields)}` : '';
  const operands = new Set<string>();
  for (const { terms, prefix } of listQueryOperands(words)) {
    const alternatives = terms.map((lexeme) => lexeme + weights);
    if (prefix && !prefixFields) alternatives.push(...listPrefixOperands(prefix));
    if (prefix && prefixFields?.length) {
      alternatives.push(`${prefix}:*${formatWeights(prefixFields)}`);
    }
    operands.add(`(${[...new Set(alternatives)].join(' | ')})`);
  }
  return operands.size === 0 ? NO_MATCH_QUERY : [...operands].join(' & ');
}

/** Returns a `tsquery` literal for the matches of `query` and those of `alternative`, if any. */
export function addAlternative(query: string, alternative: string | undefined): string {
  return alternative === undefined ? query : `${query} | ${alternative}`;
}

/** Returns a `tsquery` literal for the rows that write `word` in the same grammatical number. */
export function buildSameNumberQuery(word: string): string {
  return (isPluralWord(word) ? '' : '!') + buildPluralLexeme(word);
}

/** Returns a `tsquery` literal for the names that equal `words`. It implies `buildMatchQuery`. */
export function buildExactNameQuery(words: readonly string[]): string {
  return words.every((word) => STOP_WORDS.has(word)) ? NO_MATCH_QUERY : buildNameLexeme(words);
}

/** Returns a `tsquery` literal for the names that start with `words`. */
export function buildNameStartQuery(words: readonly string[]): string {
  return `${buildNameLexeme(words)}:*`;
}
