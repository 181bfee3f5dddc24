import type { PlaceCategory } from '../places/category';

/** Passing one of these does not show that the walker went in, or completed the hike that starts there. */
const ENTERED_CATEGORIES: readonly PlaceCategory[] = ['trail', 'museum', 'cave', 'market'];

export function listVisitedPlaces<Place extends { category: PlaceCategory }>(
  passedPlaces: readonly Place[],
): Place[] {
  return passedPlaces.filter(({ category }) => !ENTERED_CATEGORIES.includes(category));
}
