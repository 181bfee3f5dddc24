import type { ClusterQuery } from '../map/clusters';
import { CATEGORY_TERMS, separateCategoryWords } from '../search/category-words';
import type { ConditionBuilder } from '../search/relevance-conditions';
import { STOP_WORDS } from '../search/search-terms';
import { isVisitable } from './access';
import type { PlaceSummary } from './place';
import type { PlaceFilter } from './place-query';

/** From this zoom, the map also shows landmarks, parts of sites and closed places. */
const UNLISTED_MIN_ZOOM = 13;

/** True for a place that browsing lists show. The equivalent of the column `places.is_listed`. */
export function isListed(place: Pick<PlaceSummary, 'access' | 'isLandmark' | 'parentId'>): boolean {
  return isVisitable(place) && !place.isLandmark && !place.parentId;
}

/** The weather layer recommends places, so it shows only listed ones. */
export function includesUnlistedPlaces({
  zoom,
  includeWeather,
}: Pick<ClusterQuery, 'zoom' | 'includeWeather'>): boolean {
  return zoom >= UNLISTED_MIN_ZOOM && !includeWeather;
}

/** True when `filter` advises a visit, so that not even a name selects a place that is closed. */
export function isRecommendation(filter: Omit<PlaceFilter, 'q'>): boolean {
  const { favorableWeather, favorableDate, bestMonth, withChildren, lesserKnown } = filter;
  const values = [favorableWeather, favorableDate, bestMonth, withChildren, lesserKnown];
  return [...values, filter.visit?.length, filter.openDate].some(Boolean);
}

/**
 * Returns the condition under which a match of `words` is found by its name, which an unlisted place
 * must be. A category or a commune does not name a place: "grotte sarlat" lists show caves only.
 */
export function buildNamedCondition<Condition>(
  words: readonly string[],
  { matchAny, matchExactName, matchWords }: ConditionBuilder<Condition>,
): Condition {
  const lastWord = words.at(-1) ?? '';
  const isCategoryPrefix = [...CATEGORY_TERMS].some((term) => term.startsWith(lastWord));
  const nameConditions = separateCategoryWords(words)
    .otherWords.filter((word) => !STOP_WORDS.has(word))
    .map((word) => {
      const isPrefix = word === lastWord && !isCategoryPrefix;
      return matchWords([word], { fields: ['name'], prefixFields: isPrefix ? ['name'] : [] });
    });
  return matchAny(...nameConditions, ...(words.length > 1 ? [matchExactName(words)] : []));
}
