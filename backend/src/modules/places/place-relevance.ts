import { isCategoryTerm } from '@vadrouille/domain/search/category-words';
import { extractSearchTerms } from '@vadrouille/domain/search/search-terms';

import {
  buildExactNameQuery,
  buildMatchQuery,
  buildNameStartQuery,
  NO_MATCH_QUERY,
} from '../../infrastructure/search/text-query';

/** Popularity from which a place is in the small partial indexes. Must equal their predicate. */
export const POPULAR_PLACE_MIN_POPULARITY = 400;

/**
 * Popularity points added for each property of a match. They are finite so that, for "notre dame",
 * the cathedral of Paris outranks an unknown chapel with exactly that name.
 */
export const RELEVANCE_BONUSES = {
  /** The query is the whole name. */
  exactName: 200,
  /** The name starts with the query's words, or contains the category word that was typed. */
  phrase: 100,
  /** The query describes the place itself rather than its commune. */
  subject: 200,
  /** The last word is complete: "pau" is Pau before it is Saint-Paul. */
  wholeWords: 100,
} as const;
export type RelevanceBonusName = keyof typeof RELEVANCE_BONUSES;

/** The `tsquery` that selects the matches, the one that earns each bonus, and a score bound. */
export type RelevanceQueries = Record<'match' | RelevanceBonusName, string> & {
  prominentScore: number;
};

function buildBonusQueries(words: readonly string[]): Record<RelevanceBonusName, string> {
  const terms = extractSearchTerms(words.join(' '));
  const wholeWords = buildMatchQuery(words, { prefixFields: [] });
  // "cascade" asks for the best waterfalls, not for a place that is named "La Cascade".
  if (words.length === terms.length && terms.every(isCategoryTerm)) {
    return {
      exactName: NO_MATCH_QUERY,
      phrase: buildMatchQuery(words, { fields: ['name'], prefixFields: [] }),
      subject: buildMatchQuery(words, { fields: ['category'], prefixFields: [] }),
      wholeWords,
    };
  }
  return {
    exactName: terms.every(isCategoryTerm) ? NO_MATCH_QUERY : buildExactNameQuery(words),
    phrase: words.length > 1 ? buildNameStartQuery(words) : NO_MATCH_QUERY,
    subject: buildMatchQuery(words, { fields: ['name', 'category'], prefixFields: ['name'] }),
    wholeWords,
  };
}

export function buildRelevanceQueries(words: readonly string[]): RelevanceQueries {
  const bonusQueries = buildBonusQueries(words);
  const prominentScore = (['phrase', 'subject', 'wholeWords'] as const)
    .filter((name) => bonusQueries[name] !== NO_MATCH_QUERY)
    .reduce((sum, name) => sum + RELEVANCE_BONUSES[name], POPULAR_PLACE_MIN_POPULARITY);
  return { match: buildMatchQuery(words), ...bonusQueries, prominentScore };
}
