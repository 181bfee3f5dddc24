import type { PlaceSummary } from '@vadrouille/domain/places/place';

/** Returns "Commune · Department", without a commune that repeats `name` or `department`. */
export function formatPlaceLocality({
  name,
  commune,
  department,
}: Pick<PlaceSummary, 'name' | 'commune' | 'department'>): string {
  return [...new Set([commune !== name && commune, department])].filter(Boolean).join('\u00A0· ');
}
