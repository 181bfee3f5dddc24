import { RELEVANCE_BONUSES, type RelevanceBonusName } from '@vadrouille/domain/places/ranking';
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

/** Popularity from which a place is in the small location index. Must equal its predicate. */
export const POPULAR_PLACE_MIN_POPULARITY = 400;

/** Must equal the predicate of `places_prominent_search_index`. */
export const PROMINENT_PLACE_MIN_POPULARITY = 150;

/** Each band of popularity has a text index. Must equal the lower bounds of their predicates. */
export const BAND_MIN_POPULARITIES = [800, 700, 600, 450, 250, 150, 75];

/** The most bonus points that a match can have without the exact name. */
export const MAX_INEXACT_BONUS =
  RELEVANCE_BONUSES.phrase + RELEVANCE_BONUSES.subject + RELEVANCE_BONUSES.wholeWords;

export function isPopularPlace({ popularity }: { popularity: number }): boolean {
  return popularity >= POPULAR_PLACE_MIN_POPULARITY;
}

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
    .reduce((sum, name) => sum + RELEVANCE_BONUSES[name], PROMINENT_PLACE_MIN_POPULARITY);
  return {
    match: addAlternative(buildMatchQuery(words), areaQuery),
    prominentScore,
    ...bonusQueries,
  };
}

/** Returns a `tsquery` for matches that include all those with at least `minBonus` bonus points. */
export function narrowMatchQuery(queries: RelevanceQueries, minBonus: number): string {
  const { match, exactName, phrase, wholeWords } = queries;
  if (minBonus > MAX_INEXACT_BONUS) return exactName;
  if (minBonus <= RELEVANCE_BONUSES.subject) return match;
  const requiredQueries = (['phrase', 'wholeWords'] as const)
    .filter((name) => minBonus > MAX_INEXACT_BONUS - RELEVANCE_BONUSES[name])
    .map((name) => queries[name]);
  const bonusQuery = requiredQueries.join(') & (') || addAlternative(phrase, wholeWords);
  return addAlternative(`(${match}) & (${bonusQuery})`, exactName);
}
