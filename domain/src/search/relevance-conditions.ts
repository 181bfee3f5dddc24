import type { RelevanceBonusName } from '../places/ranking';
import { isCategoryTerm } from './category-words';
import { stemWords, STOP_WORDS } from './search-terms';

export type SearchField = 'name' | 'commune' | 'category';

export interface MatchOptions {
  /** The fields in which a whole word matches. Defaults to all. */
  fields?: readonly SearchField[];
  /** The fields in which the last word also matches as a prefix. Defaults to all. */
  prefixFields?: readonly SearchField[];
}

/**
 * The primitives of a search engine. `Condition` is a `tsquery` literal on the server and a
 * predicate offline. Every `words` comes from `splitSearchWords`.
 */
export interface ConditionBuilder<Condition> {
  /** Requires each operand of `listQueryOperands(words)`. False when there is none. */
  matchWords(words: readonly string[], options?: MatchOptions): Condition;
  matchExactName(words: readonly string[]): Condition;
  matchNameStart(words: readonly string[]): Condition;
  /** True when the name or commune has the plural of `word` if and only if `word` is a plural. */
  matchGrammaticalNumber(word: string): Condition;
  matchAll(...conditions: Condition[]): Condition;
  /** False for no `conditions`. */
  matchAny(...conditions: Condition[]): Condition;
}

const NAME_WORDS: MatchOptions = { fields: ['name'], prefixFields: [] };
const CATEGORY_WORDS: MatchOptions = { fields: ['category'], prefixFields: [] };

/** Returns the condition that a name has one of `words`. */
export function buildNameWordCondition<Condition>(
  words: readonly string[],
  { matchAny, matchWords }: ConditionBuilder<Condition>,
): Condition {
  return matchAny(...words.map((word) => matchWords([word], NAME_WORDS)));
}

/** Returns the condition that selects the places found by `words`. */
export function buildTextCondition<Condition>(
  words: readonly string[],
  builder: ConditionBuilder<Condition>,
): Condition {
  return builder.matchWords(words);
}

/** Returns the condition under which a match of `words` earns each of `RELEVANCE_BONUSES`. */
export function buildBonusConditions<Condition>(
  words: readonly string[],
  builder: ConditionBuilder<Condition>,
): Record<RelevanceBonusName, Condition> {
  const { matchAll, matchAny, matchWords } = builder;
  const terms = stemWords(words);
  const hasOnlyCategoryTerms = terms.every(isCategoryTerm);
  const wholeWords = matchWords(words, { prefixFields: [] });
  // "cascade" searches for the best waterfalls, not for a place that is named "La Cascade".
  if (hasOnlyCategoryTerms && words.length === terms.length) {
    return {
      exactName: matchAny(),
      phrase: matchWords(words, NAME_WORDS),
      subject: matchWords(words, CATEGORY_WORDS),
      wholeWords,
    };
  }
  const nameStart = builder.matchNameStart(words);
  const subject = matchWords(words, { fields: ['name', 'category'], prefixFields: ['name'] });
  const lastWord = words.at(-1) ?? '';
  // A single word is usually a proper noun, in which a final "s" matters: Vannes is not Saint-Vanne.
  const sameNumber = words.length === 1 ? [builder.matchGrammaticalNumber(lastWord)] : [];
  return {
    exactName: hasOnlyCategoryTerms ? matchAny() : builder.matchExactName(words),
    phrase:
      words.length > 1
        ? nameStart
        : matchAny(nameStart, matchAll(matchWords(words, NAME_WORDS), ...sameNumber)),
    // A match ignores a final stop word, but it may be a prefix: "cathédrale de la" starts "Laon".
    subject: STOP_WORDS.has(lastWord)
      ? matchAll(subject, matchAny(nameStart, matchWords([lastWord], { prefixFields: ['name'] })))
      : subject,
    wholeWords: matchAll(wholeWords, ...sameNumber),
  };
}
