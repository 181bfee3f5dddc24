import {
  MAX_INEXACT_BONUS,
  RELEVANCE_BONUSES,
  type RelevanceBonusName,
} from '@vadrouille/domain/places/ranking';
import {
  buildBonusConditions,
  buildTextCondition,
} from '@vadrouille/domain/search/relevance-conditions';

import { TSQUERY_BUILDER } from '../../infrastructure/search/text-query';
import { buildNamedQuery } from './listing-conditions.sql';

/** Band `n` has the popularities below the bound at index `n`. Must equal `places_search_index`. */
export const POPULARITY_BAND_BOUNDS = [75, 150, 250, 450, 600, 700, 800];

/** The `tsquery` values that select the matches, the named places and each bonus. */
export type RelevanceQueries = Record<'match' | 'named' | RelevanceBonusName, string>;

export function buildRelevanceQueries(words: readonly string[]): RelevanceQueries {
  return {
    match: buildTextCondition(words, TSQUERY_BUILDER),
    named: buildNamedQuery(words),
    ...buildBonusConditions(words, TSQUERY_BUILDER),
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
  const { matchAll, matchAny } = TSQUERY_BUILDER;
  const bonusQueries =
    requiredQueries.length > 0 ? requiredQueries : [matchAny(phrase, wholeWords)];
  return matchAny(matchAll(match, ...bonusQueries), exactName);
}
