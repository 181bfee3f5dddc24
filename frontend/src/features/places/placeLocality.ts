import type { PlaceSummary } from '@vadrouille/domain/places/place';

/** Returns "Commune · Department". Paris is both, and is named once. */
export function formatPlaceLocality({
  commune,
  department,
}: Pick<PlaceSummary, 'commune' | 'department'>): string {
  return [...new Set([commune, department])].filter(Boolean).join('\u00A0· ');
}
