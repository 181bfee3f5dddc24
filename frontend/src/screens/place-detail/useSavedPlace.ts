import {
  isSameSavedPlace,
  createSavedPlace,
  type SavedPlace,
} from '@vadrouille/domain/checklists/saved-place';
import type { Place } from '@vadrouille/domain/places/place';
import { useEffect, useEffectEvent } from 'react';

import { refreshChecklistPlace, usePlaceChecklist } from '@/features/checklists/checklistsStore';
import { refreshFavorite, useFavorite } from '@/features/places/favoritesStore';
import { refreshTripPlace, useTripPlace } from '@/features/trips/tripsStore';

/** Returns the device's copy of `placeId`, and updates it when `fetchedPlace` differs. */
export function useSavedPlace(
  placeId: string,
  fetchedPlace: Place | undefined,
): SavedPlace | undefined {
  const favorite = useFavorite(placeId);
  const checklistPlace = usePlaceChecklist(placeId)?.place ?? undefined;
  const tripPlace = useTripPlace(placeId);
  const isTripStop = tripPlace !== undefined;
  const isFavorite = favorite !== undefined;
  const hasChecklist = checklistPlace !== undefined;

  // The copies are not dependencies: two tabs with different responses would overwrite each
  // other's in a loop.
  const refreshCopies = useEffectEvent((place: SavedPlace): void => {
    if (favorite && !isSameSavedPlace(favorite, place)) refreshFavorite(placeId, place);
    if (tripPlace && !isSameSavedPlace(tripPlace, place)) refreshTripPlace(placeId, place);
    if (checklistPlace && !isSameSavedPlace(checklistPlace, place)) {
      refreshChecklistPlace(placeId, place);
    }
  });
  useEffect(() => {
    if (fetchedPlace) refreshCopies(createSavedPlace(fetchedPlace));
  }, [fetchedPlace, isFavorite, hasChecklist, isTripStop]);

  return favorite ?? checklistPlace ?? tripPlace;
}
