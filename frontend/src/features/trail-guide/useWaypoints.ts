import { isDrinkingWater } from '@vadrouille/domain/amenities/nearby-amenities';
import type { TrailPlace } from '@vadrouille/domain/trails/trail';
import type { TrailAmenity } from '@vadrouille/domain/trails/trail-amenities';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/theme/categories';
import type { IconName } from '@/theme/icons';

const AMENITY_ICONS = {
  drinkingWater: 'local-drink',
  water: 'water',
  toilets: 'wc',
  hut: 'cabin',
  shelter: 'roofing',
} satisfies Record<string, IconName>;
type AmenityType = keyof typeof AMENITY_ICONS;

/** A sight or an amenity along a track. */
export interface Waypoint {
  type: AmenityType | 'sight';
  icon: IconName;
  label: string;
  /** What it is, when `label` is a proper name. */
  description?: string;
  trackDistanceKm: number;
  placeId?: string;
}

/** Merges both lists in the order of the track. */
export function useWaypoints(
  places: readonly TrailPlace[] = [],
  amenities: readonly TrailAmenity[] = [],
): Waypoint[] {
  const { t } = useTranslation(['trails', 'common']);
  const sights = places.map(({ id, name, category, trackDistanceKm }): Waypoint => ({
    type: 'sight',
    icon: CATEGORY_ICONS[category],
    label: name,
    description: t(`common:category.${category}`),
    trackDistanceKm,
    placeId: id,
  }));
  const facilities = amenities.map((amenity): Waypoint => {
    const type = isDrinkingWater(amenity) ? 'drinkingWater' : (amenity.kind as AmenityType);
    const typeLabel = t(`amenities.${type}`);
    return {
      type,
      icon: AMENITY_ICONS[type],
      label: amenity.name ?? typeLabel,
      description: amenity.name && typeLabel,
      trackDistanceKm: amenity.trackDistanceKm,
    };
  });
  return [...sights, ...facilities].sort(
    (left, right) => left.trackDistanceKm - right.trackDistanceKm,
  );
}
