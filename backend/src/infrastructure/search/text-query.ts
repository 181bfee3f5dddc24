import { listQueryOperands } from '@vadrouille/domain/search/query-operands';
import type {
  ConditionBuilder,
  MatchOptions,
  SearchField,
} from '@vadrouille/domain/search/relevance-conditions';
import { isPluralWord, STOP_WORDS } from '@vadrouille/domain/search/search-terms';

import { listPrefixOperands } from './prefix-lexemes';
import { buildNameLexeme, buildPluralLexeme, FIELD_WEIGHTS } from './search-vector';

/** A `tsquery` that matches no search vector. */
const NO_MATCH_QUERY = '_';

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

/** Returns a `tsquery` literal for the names that equal `words`. It implies `buildMatchQuery`. */
export function buildExactNameQuery(words: readonly string[]): string {
  return words.every((word) => STOP_WORDS.has(word)) ? NO_MATCH_QUERY : buildNameLexeme(words);
}

/** Returns a `tsquery` literal for the names that start with `words`. */
export function buildNameStartQuery(words: readonly string[]): string {
  return `${buildNameLexeme(words)}:*`;
}

/** Returns a `tsquery` literal for the names that equal, or start with the words of, a name key. */
export function buildNameKeysQuery(nameKeys: readonly string[]): string {
  return nameKeys
    .map((nameKey) => buildNameLexeme(nameKey.split('_')))
    .map((lexeme) => `${lexeme} | ${lexeme}_:*`)
    .join(' | ');
}

export const TSQUERY_BUILDER: ConditionBuilder<string> = {
  matchWords: buildMatchQuery,
  matchExactName: buildExactNameQuery,
  matchNameStart: buildNameStartQuery,
  matchGrammaticalNumber: (word) => (isPluralWord(word) ? '' : '!') + buildPluralLexeme(word),
  matchAll: (...queries) => queries.map((query) => `(${query})`).join(' & '),
  matchAny: (...queries) => queries.join(' | ') || NO_MATCH_QUERY,
};
