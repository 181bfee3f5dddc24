import { RELEVANCE_BONUSES, type RelevanceBonusName } from '@vadrouille/domain/places/ranking';
import {
  buildBonusConditions,
  buildTextCondition,
} from '@vadrouille/domain/search/relevance-conditions';

import { NO_MATCH_QUERY, TSQUERY_BUILDER } from '../../infrastructure/search/text-query';
import { buildNamedQuery } from './listing-conditions.sql';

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

/** The `tsquery` values that select the matches, the named places and each bonus; a score bound. */
export type RelevanceQueries = Record<'match' | 'named' | RelevanceBonusName, string> & {
  prominentScore: number;
};

export function buildRelevanceQueries(words: readonly string[]): RelevanceQueries {
  const bonusQueries = buildBonusConditions(words, TSQUERY_BUILDER);
  const prominentScore = (['phrase', 'subject', 'wholeWords'] as const)
    .filter((name) => bonusQueries[name] !== NO_MATCH_QUERY)
    .reduce((sum, name) => sum + RELEVANCE_BONUSES[name], PROMINENT_PLACE_MIN_POPULARITY);
  const match = buildTextCondition(words, TSQUERY_BUILDER);
  return { match, named: buildNamedQuery(words), prominentScore, ...bonusQueries };
}

/** Returns a `tsquery` for matches that include all those with at least `minBonus` bonus points. */
export function narrowMatchQuery(queries: RelevanceQueries, minBonus: number): string {
  const { match, exactName, phrase, wholeWords } = queries;
  if (minBonus > MAX_INEXACT_BONUS) return exactName;
  if (minBonus <= RELEVANCE_BONUSES.subject) return match;
  const requiredQueries = (['phrase', 'wholeWords'] as const)
    .filter((name) => minBonus > MAX_INEXACT_BONUS - RELEVANCE_BONUSES[name])
    .map((name) => queries[name]);
  const { matchAll, matchAny } = TSQUERY_BUILDER;
  const bonusQueries =
    requiredQueries.length > 0 ? requiredQueries : [matchAny(phrase, wholeWords)];
  return matchAny(matchAll(match, ...bonusQueries), exactName);
}
