import type { PlaceSummary } from '@vadrouille/domain/places/place';

import { formatNearCommune } from '@/i18n/formatNearCommune';

type PlaceCommune = Pick<PlaceSummary, 'commune' | 'isCommuneApproximate'>;

/** Returns the commune, or "Near <commune>" when the place may lie outside it. */
export function formatCommune({ commune, isCommuneApproximate }: PlaceCommune): string | null {
  return commune && isCommuneApproximate ? formatNearCommune(commune) : commune;
}

/** Returns "Commune · Department", without a commune that repeats `name` or `department`. */
export function formatPlaceLocality(
  place: PlaceCommune & Pick<PlaceSummary, 'name' | 'department'>,
): string {
  const { name, commune, department } = place;
  return [...new Set([commune !== name && formatCommune(place), department])]
    .filter(Boolean)
    .join('\u00A0· ');
}
