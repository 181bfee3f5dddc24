import type { PlaceFilter } from '../places/place-query';
import type { QueryCriteria } from './query-criteria';

/**
 * What `sort=relevance` orders by: how the words match, popularity less a penalty for the distance
 * from the circle's centre, the mix of categories around that centre or `near`, or popularity.
 */
type RelevanceOrder = 'words' | 'circle' | 'mix' | 'popularity';

export function selectRelevanceOrder(
  criteria: Pick<PlaceFilter, 'near' | 'category'> &
    Pick<QueryCriteria, 'circle' | 'areaIds' | 'departmentCodes'> & { words?: readonly string[] },
): RelevanceOrder {
  const { words, circle, category, near, areaIds, departmentCodes } = criteria;
  if (words) return 'words';
  if (circle) return category?.length || circle.namedPlaceId ? 'circle' : 'mix';
  return near && !areaIds && !departmentCodes ? 'mix' : 'popularity';
}
