import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceSummary } from '@vadrouille/domain/places/place';

import { selectListPalettes } from '@/components/illustrations/selectPalettes';
import type { IllustrationPalette } from '@/theme/illustrationPalettes';

/** Number of place cards before each banner. */
const CARDS_PER_AD_SLOT = 10;

export type ExploreRow =
  | {
      type: 'place';
      key: string;
      place: PlaceSummary;
      distanceKm: number | undefined;
      palette?: IllustrationPalette;
    }
  | { type: 'ad'; key: string; slotIndex: number };

/**
 * Inserts an ad row after every `CARDS_PER_AD_SLOT` places. Distances from `origin` are computed
 * here, so they are exact even when the request has a rounded position or none.
 */
export function buildExploreRows(
  places: readonly PlaceSummary[],
  origin: Coordinates | null,
): ExploreRow[] {
  // A place whose rank changed between two requests can be on both pages.
  const uniquePlaces = [...new Map(places.map((place) => [place.id, place])).values()];
  const palettes = selectListPalettes(uniquePlaces);
  return uniquePlaces.flatMap((place, index): ExploreRow[] => {
    const distanceKm = origin ? computeDistanceM(origin, place) / 1000 : undefined;
    // The web measures a row only on mount or resize, so a row whose index changes must remount.
    const key = `${index}-${place.id}`;
    const placeRow: ExploreRow = {
      type: 'place',
      key,
      place,
      distanceKm,
      palette: palettes[index],
    };
    if ((index + 1) % CARDS_PER_AD_SLOT !== 0) return [placeRow];

    const slotIndex = Math.floor(index / CARDS_PER_AD_SLOT);
    return [placeRow, { type: 'ad', key: `ad-${slotIndex}`, slotIndex }];
  });
}
