import { RELEVANCE_BONUSES } from '../places/ranking';
import { listAreaCodes, parseAreaQuery } from '../search/area-names';
import { CATEGORY_WORDS, separateCategoryWords } from '../search/category-words';
import { splitSearchWords } from '../search/normalize-search-text';
import { buildNameKey, listQueryOperands, type QueryOperand } from '../search/query-operands';
import { extractSearchTerms, stemWords } from '../search/search-terms';
import type { IndexedPlace } from './archive-format';

interface SearchDocument {
  nameKey: string;
  nameTerms: string[];
  categoryTerms: string[];
  allTerms: string[];
}

/** Returns a place's relevance bonus, or null when the text does not match it. */
type TextMatcher = (place: IndexedPlace) => number | null;

const documentCache = new WeakMap<IndexedPlace, SearchDocument>();

function getSearchDocument(place: IndexedPlace): SearchDocument {
  let document = documentCache.get(place);
  if (!document) {
    const nameWords = splitSearchWords(place.name);
    const nameTerms = stemWords(nameWords);
    const categoryTerms = extractSearchTerms(CATEGORY_WORDS[place.category]);
    const allTerms = [...nameTerms, ...categoryTerms, ...extractSearchTerms(place.commune ?? '')];
    document = { nameKey: buildNameKey(nameWords), nameTerms, categoryTerms, allTerms };
    documentCache.set(place, document);
  }
  return document;
}

/** A whole word matches in `wordTerms`, and a prefix in `prefixTerms`. */
function matchesOperands(
  operands: QueryOperand[],
  wordTerms: string[],
  prefixTerms: string[] = [],
): boolean {
  return operands.every(
    ({ terms, prefix }) =>
      terms.some((term) => wordTerms.includes(term)) ||
      (prefix !== undefined && prefixTerms.some((term) => term.startsWith(prefix))),
  );
}

/** Evaluates in memory the operands that the server turns into a `tsquery`. */
export function createTextMatcher(text: string): TextMatcher {
  const words = splitSearchWords(text);
  const operands = listQueryOperands(words);
  if (operands.length === 0) return () => null;
  const queryKey = buildNameKey(words);
  const area = parseAreaQuery(words);
  const isCategoryQuery = separateCategoryWords(words).otherWords.length === 0;

  return (place) => {
    const { nameKey, nameTerms, categoryTerms, allTerms } = getSearchDocument(place);
    const isInArea =
      area !== undefined &&
      listAreaCodes(place).some((code) => area.areaCodes.includes(code)) &&
      stemWords(area.categoryWords).every((term) => categoryTerms.includes(term));
    if (!isInArea && !matchesOperands(operands, allTerms, allTerms)) return null;

    const hasNameWords = matchesOperands(operands, nameTerms);
    const isPhrase = isCategoryQuery
      ? hasNameWords
      : nameKey.startsWith(queryKey) || (words.length === 1 && (hasNameWords || isInArea));
    const isSubject = isCategoryQuery
      ? matchesOperands(operands, categoryTerms)
      : isInArea || matchesOperands(operands, [...nameTerms, ...categoryTerms], nameTerms);
    return (
      Number(!isCategoryQuery && nameKey === queryKey) * RELEVANCE_BONUSES.exactName +
      Number(isPhrase) * RELEVANCE_BONUSES.phrase +
      Number(isSubject) * RELEVANCE_BONUSES.subject +
      Number(isInArea || matchesOperands(operands, allTerms)) * RELEVANCE_BONUSES.wholeWords
    );
  };
}
