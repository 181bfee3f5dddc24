import { listFrenchTerms } from './name-translations';
import { expandAbbreviation } from './normalize-search-text';
import { stemWord, STOP_WORDS } from './search-terms';

/** One required word of a query. An indexed term must be in `terms` or start with `prefix`. */
export interface QueryOperand {
  terms: string[];
  /** Not stemmed: "mars" starts "marseille", but its stem also starts "marché". */
  prefix?: string;
}

/** `words` come from `splitSearchWords`. */
export function listQueryOperands(words: readonly string[]): QueryOperand[] {
  // Alone, "la" is the start of "lac" rather than an article.
  const hasOnlyStopWords = words.every((word) => STOP_WORDS.has(word));
  return words.flatMap((word, index) => {
    const isLast = index === words.length - 1;
    if (STOP_WORDS.has(word) && !(isLast && hasOnlyStopWords)) return [];
    const term = stemWord(word);
    return { terms: [term, ...listFrenchTerms(term)], prefix: isLast ? word : undefined };
  });
}

/** Returns the form in which whole names are compared, without their leading article. */
export function buildNameKey(words: readonly string[]): string {
  const firstTermIndex = words.findIndex((word) => !STOP_WORDS.has(word));
  return words.slice(Math.max(firstTermIndex, 0)).map(expandAbbreviation).join('_');
}
