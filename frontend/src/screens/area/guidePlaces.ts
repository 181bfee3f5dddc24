import { type AreaGuide, listHighlights } from '@vadrouille/domain/areas/area-guide';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceSummary } from '@vadrouille/domain/places/place';

/** Without a category, or with one that the guide lacks, lists the highlights. */
export function listGuidePlaces(guide: AreaGuide, category?: PlaceCategory): PlaceSummary[] {
  const group = guide.categories.find((candidate) => candidate.category === category);
  return group?.essentials ?? listHighlights(guide);
}

export function countGuidePlaces({ categories }: AreaGuide, category?: PlaceCategory): number {
  return categories
    .filter((group) => !category || group.category === category)
    .reduce((total, { placeCount }) => total + placeCount, 0);
}
