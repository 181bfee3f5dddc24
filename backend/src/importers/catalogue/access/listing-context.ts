import { groupBy } from '@vadrouille/domain/collections/group-by';

import { createPointIndex } from '../../../geography/point-index';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { CatalogueEntry } from '../catalogue-place';
import { listProperWords } from './list-proper-words';

/** A department with fewer listed places has offices that do not publish. */
const COVERED_MIN_LISTING_COUNT = 40;

/** A listing is often placed at the ticket office, too far from its cave to be merged with it. */
const NAMESAKE_MAX_DISTANCE_M = 3000;

/** What the listings of tourist offices say about a cave that has none of its own. */
export interface ListingContext {
  isAreaCovered: boolean;
  hasListedNamesake: boolean;
}

export function indexListings(
  entries: readonly CatalogueEntry[],
): (cave: CataloguePlace) => ListingContext {
  const listedPlaces = entries
    .filter(({ cluster }) => cluster.some(({ source }) => source === 'datatourisme'))
    .map(({ place }) => place);
  const placesByDepartment = groupBy(listedPlaces, ({ departmentCode }) => departmentCode);
  const caveIndex = createPointIndex(listedPlaces.filter(({ category }) => category === 'cave'));
  return (cave) => {
    const words = listProperWords(cave.name);
    const listingCount = placesByDepartment.get(cave.departmentCode)?.length ?? 0;
    const neighbors = words.length > 0 ? caveIndex.findWithin(cave, NAMESAKE_MAX_DISTANCE_M) : [];
    return {
      isAreaCovered: listingCount >= COVERED_MIN_LISTING_COUNT,
      hasListedNamesake: neighbors.some(({ point }) =>
        words.every((word) => listProperWords(point.name).includes(word)),
      ),
    };
  };
}
