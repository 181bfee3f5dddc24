import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { isDrinkingWater } from '@vadrouille/domain/amenities/nearby-amenities';
import { isVisitable } from '@vadrouille/domain/places/access';

import { createPointIndex, type PointIndex } from '../../../geography/point-index';
import type { CataloguePlace } from '../plan-place-changes';

/** The amenities that a line mentions, in this order, and how near each must be. */
const MENTION_RADII_M: [AmenityKind, number][] = [
  ['parking', 400],
  ['toilets', 300],
  ['station', 1500],
  ['water', 200],
  ['hut', 500],
  ['picnic', 200],
];
export const MAX_MENTION_RADIUS_M = Math.max(...MENTION_RADII_M.map(([, radiusM]) => radiusM));
const MAX_AMENITY_COUNT = 2;

export function createAmenityIndex(amenities: readonly Amenity[]): PointIndex<Amenity> {
  return createPointIndex(
    amenities.filter((amenity) => amenity.kind !== 'water' || isDrinkingWater(amenity)),
  );
}

export function listMentionedAmenities(
  place: Pick<CataloguePlace, 'lat' | 'lon' | 'category' | 'access'>,
  index: PointIndex<Amenity>,
): { kind: AmenityKind; distanceM: number }[] {
  if (!isVisitable(place)) return [];
  const neighbors = index.findWithin(place, MAX_MENTION_RADIUS_M);
  return MENTION_RADII_M.flatMap(([kind, radiusM]) => {
    // A village has no entrance to measure a short distance from.
    if (place.category === 'village' && kind !== 'station') return [];
    const distanceM = neighbors.find(({ point }) => point.kind === kind)?.distanceM ?? Infinity;
    return distanceM <= radiusM ? { kind, distanceM } : [];
  }).slice(0, MAX_AMENITY_COUNT);
}
