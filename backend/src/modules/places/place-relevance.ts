import { isCategoryTerm } from '@vadrouille/domain/search/category-words';
import { stemWords, STOP_WORDS } from '@vadrouille/domain/search/search-terms';

import {
  addAlternative,
  buildExactNameQuery,
  buildMatchQuery,
  buildNameStartQuery,
  buildSameNumberQuery,
  NO_MATCH_QUERY,
} from '../../infrastructure/search/text-query';
import { buildAreaQuery } from './area-query';

/** Popularity from which a place is in the small partial indexes. Must equal their predicate. */
export const POPULAR_PLACE_MIN_POPULARITY = 400;

export function isPopularPlace({ popularity }: { popularity: number }): boolean {
  return popularity >= POPULAR_PLACE_MIN_POPULARITY;
}

/**
 * Popularity points added for each property of a match. They are finite so that, for "notre dame",
 * the cathedral of Paris outranks an unknown chapel with exactly that name.
 */
export const RELEVANCE_BONUSES = {
  /** The query is the whole name. */
  exactName: 200,
  /** The name starts with the query, or contains its only word or its category words. */
  phrase: 150,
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

function buildNameWordsQuery(words: readonly string[]): string {
  return buildMatchQuery(words, { fields: ['name'], prefixFields: [] });
}

function buildBonusQueries(
  words: readonly string[],
  areaQuery?: string,
): Record<RelevanceBonusName, string> {
  const terms = stemWords(words);
  const wholeWords = buildMatchQuery(words, { prefixFields: [] });
  // "cascade" asks for the best waterfalls, not for a place that is named "La Cascade".
  if (words.length === terms.length && terms.every(isCategoryTerm)) {
    return {
      exactName: NO_MATCH_QUERY,
      phrase: buildNameWordsQuery(words),
      subject: buildMatchQuery(words, { fields: ['category'], prefixFields: [] }),
      wholeWords,
    };
  }
  const nameStart = buildNameStartQuery(words);
  const subject = buildMatchQuery(words, { fields: ['name', 'category'], prefixFields: ['name'] });
  const lastWord = words.at(-1) ?? '';
  // A single word is usually a proper noun, in which a final "s" matters: Vannes is not Saint-Vanne.
  const sameNumber = words.length === 1 ? ` & ${buildSameNumberQuery(lastWord)}` : '';
  return {
    exactName: terms.every(isCategoryTerm) ? NO_MATCH_QUERY : buildExactNameQuery(words),
    phrase:
      words.length > 1
        ? nameStart
        : addAlternative(`${nameStart} | ${buildNameWordsQuery(words)}${sameNumber}`, areaQuery),
    // A match ignores a final stop word, but it may be a prefix: "cathédrale de la" starts "Laon".
    subject: STOP_WORDS.has(lastWord)
      ? `${subject} & (${nameStart} | ${buildMatchQuery([lastWord], { prefixFields: ['name'] })})`
      : addAlternative(subject, areaQuery),
    wholeWords: addAlternative(wholeWords + sameNumber, areaQuery),
  };
}

export function buildRelevanceQueries(words: readonly string[]): RelevanceQueries {
  const areaQuery = buildAreaQuery(words);
  const bonusQueries = buildBonusQueries(words, areaQuery);
  const prominentScore = (['phrase', 'subject', 'wholeWords'] as const)
    .filter((name) => bonusQueries[name] !== NO_MATCH_QUERY)
    .reduce((sum, name) => sum + RELEVANCE_BONUSES[name], POPULAR_PLACE_MIN_POPULARITY);
  return {
    match: addAlternative(buildMatchQuery(words), areaQuery),
    prominentScore,
    ...bonusQueries,
  };
}
