import { buildNamedCondition } from '../places/listing';
import { RELEVANCE_BONUSES, type RelevanceBonusName } from '../places/ranking';
import { CATEGORY_WORDS } from '../search/category-words';
import { splitSearchWords } from '../search/normalize-search-text';
import type { Subject } from '../search/query-criteria';
import { buildNameKey, listQueryOperands } from '../search/query-operands';
import {
  buildBonusConditions,
  buildNameWordCondition,
  buildTextCondition,
  type ConditionBuilder,
  type SearchField,
} from '../search/relevance-conditions';
import { extractSearchTerms, isPluralWord, stemWord, stemWords } from '../search/search-terms';
import type { IndexedPlace } from './archive-format';

/** The content of a place's search vector on the server. */
interface SearchDocument extends Record<SearchField, string[]> {
  nameKeys: string[];
  pluralTerms: string[];
}

/** Returns a place's relevance bonus, or null when the text does not match it. */
type TextMatcher = (place: IndexedPlace) => number | null;

const ALL_FIELDS = ['name', 'commune', 'category'] as const;

const documentCache = new WeakMap<IndexedPlace, SearchDocument>();

function getSearchDocument(place: IndexedPlace): SearchDocument {
  let document = documentCache.get(place);
  if (!document) {
    const wordLists = [place.name, ...(place.otherNames ?? [])].map(splitSearchWords);
    const nameWords = wordLists.flat();
    const communeWords = splitSearchWords(place.commune ?? '');
    document = {
      name: stemWords(nameWords),
      commune: stemWords(communeWords),
      category: extractSearchTerms(CATEGORY_WORDS[place.category]),
      nameKeys: wordLists.map(buildNameKey),
      pluralTerms: [...nameWords, ...communeWords].filter(isPluralWord).map(stemWord),
    };
    documentCache.set(place, document);
  }
  return document;
}

const PREDICATE_BUILDER: ConditionBuilder<(document: SearchDocument) => boolean> = {
  matchWords(words, { fields = ALL_FIELDS, prefixFields = ALL_FIELDS } = {}) {
    const operands = listQueryOperands(words);
    return (document) =>
      operands.length > 0 &&
      operands.every(
        ({ terms, prefix }) =>
          fields.some((field) => document[field].some((term) => terms.includes(term))) ||
          (prefix !== undefined &&
            prefixFields.some((field) => document[field].some((term) => term.startsWith(prefix)))),
      );
  },
  matchExactName(words) {
    const queryKey = buildNameKey(words);
    return ({ nameKeys }) => nameKeys.includes(queryKey);
  },
  matchNameStart(words) {
    const queryKey = buildNameKey(words);
    return ({ nameKeys }) => nameKeys.some((nameKey) => nameKey.startsWith(queryKey));
  },
  matchGrammaticalNumber: (word) => (document) =>
    document.pluralTerms.includes(stemWord(word)) === isPluralWord(word),
  matchAll:
    (...predicates) =>
    (document) =>
      predicates.every((isMatch) => isMatch(document)),
  matchAny:
    (...predicates) =>
    (document) =>
      predicates.some((isMatch) => isMatch(document)),
};

export function createNameMatcher(words: readonly string[]): (place: IndexedPlace) => boolean {
  const isNamed = buildNamedCondition(words, PREDICATE_BUILDER);
  return (place) => words.length > 0 && isNamed(getSearchDocument(place));
}

/** Evaluates in memory the conditions that the server evaluates as `tsquery` values. */
export function createTextMatcher(words: readonly string[]): TextMatcher {
  const isMatch = buildTextCondition(words, PREDICATE_BUILDER);
  const bonusConditions = Object.entries(buildBonusConditions(words, PREDICATE_BUILDER));
  return (place) => {
    const document = getSearchDocument(place);
    if (!isMatch(document)) return null;
    return bonusConditions
      .filter(([, hasBonus]) => hasBonus(document))
      .reduce((sum, [name]) => sum + RELEVANCE_BONUSES[name as RelevanceBonusName], 0);
  };
}

export function createSubjectMatcher({
  categories,
  nameWords,
}: Subject): (place: IndexedPlace) => boolean {
  const hasNameWord = nameWords && buildNameWordCondition(nameWords, PREDICATE_BUILDER);
  return (place) =>
    categories.includes(place.category) && (hasNameWord?.(getSearchDocument(place)) ?? true);
}
