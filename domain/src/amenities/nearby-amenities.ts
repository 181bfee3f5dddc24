import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { Amenity, AmenityKind, NearbyAmenity } from './amenity';

/** The distance up to which an amenity serves the visitors of a place. */
export const AMENITY_RADII_M: Record<AmenityKind, number> = {
  parking: 2000,
  water: 1000,
  toilets: 1000,
  picnic: 1000,
  shelter: 2000,
  hut: 2000,
  station: 10_000,
};

/** With water counted twice, every group fits in a page of the default size. */
const MAX_COUNTS: Record<AmenityKind, number> = {
  parking: 3,
  water: 2,
  toilets: 3,
  picnic: 2,
  shelter: 2,
  hut: 2,
  station: 2,
};

export function isDrinkingWater({ kind, isDrinkable }: Amenity): boolean {
  return kind === 'water' && isDrinkable === true;
}

/**
 * Selects the nearest few of each kind, nearest first. Drinking water is counted apart from water
 * of unknown quality, and water that is known to be unsafe is left out.
 */
export function selectNearbyAmenities(
  amenities: readonly Amenity[],
  origin: Coordinates,
): NearbyAmenity[] {
  const countsByGroup = new Map<string, number>();
  return amenities
    .map((amenity) => ({ amenity, distanceM: Math.round(computeDistanceM(origin, amenity)) }))
    .filter(({ amenity, distanceM }) => distanceM <= AMENITY_RADII_M[amenity.kind])
    .filter(({ amenity }) => amenity.kind !== 'water' || amenity.isDrinkable !== false)
    .sort(
      (left, right) =>
        left.distanceM - right.distanceM || (left.amenity.id < right.amenity.id ? -1 : 1),
    )
    .filter(({ amenity }) => {
      const group = `${amenity.kind} ${isDrinkingWater(amenity)}`;
      const count = (countsByGroup.get(group) ?? 0) + 1;
      countsByGroup.set(group, count);
      return count <= MAX_COUNTS[amenity.kind];
    })
    .map(({ amenity, distanceM }) => ({ ...amenity, distanceM }));
}
