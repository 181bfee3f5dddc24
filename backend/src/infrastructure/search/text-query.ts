import { stemWord, STOP_WORDS } from '@vadrouille/domain/search/search-terms';

import { buildNameLexeme, FIELD_WEIGHTS, type SearchField } from './search-vector';

/** A `tsquery` that matches no search vector. */
export const NO_MATCH_QUERY = '_';

export interface MatchOptions {
  /** The fields in which a whole word matches. Defaults to all. */
  fields?: readonly SearchField[];
  /** The fields in which the last word also matches as a prefix. Defaults to all. */
  prefixFields?: readonly SearchField[];
}

function formatWeights(fields: readonly SearchField[] = []): string {
  return fields.map((field) => FIELD_WEIGHTS[field]).join('');
}

/** Returns a `tsquery` literal that requires each of `words` (from `splitSearchWords`). */
export function buildMatchQuery(
  words: readonly string[],
  { fields, prefixFields }: MatchOptions = {},
): string {
  // Alone, "la" is the start of "lac" rather than an article.
  const hasOnlyStopWords = words.every((word) => STOP_WORDS.has(word));
  const operands = words.flatMap((word, index) => {
    const isLast = index === words.length - 1;
    if (STOP_WORDS.has(word) && !(isLast && hasOnlyStopWords)) return [];
    const wholeWord = stemWord(word) + (fields ? `:${formatWeights(fields)}` : '');
    if (!isLast || prefixFields?.length === 0) return [wholeWord];
    // The prefix is not stemmed: "mars" starts "marseille", but its stem also starts "marché".
    return [`(${wholeWord} | ${word}:*${formatWeights(prefixFields)})`];
  });
  return operands.length === 0 ? NO_MATCH_QUERY : [...new Set(operands)].join(' & ');
}

/** Returns a `tsquery` literal for the names that equal `words`. It implies `buildMatchQuery`. */
export function buildExactNameQuery(words: readonly string[]): string {
  return words.every((word) => STOP_WORDS.has(word)) ? NO_MATCH_QUERY : buildNameLexeme(words);
}

/** Returns a `tsquery` literal for the names that start with `words`. */
export function buildNameStartQuery(words: readonly string[]): string {
  return `${buildNameLexeme(words)}:*`;
}
