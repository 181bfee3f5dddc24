import {
  savedPlaceSchema,
  createSavedPlace,
  type SavedPlace,
} from '@vadrouille/domain/checklists/saved-place';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

/** Favorites on one device. Bounds their storage entry, which Android limits to about 2 MB. */
export const FAVORITE_MAX_COUNT = 2000;

/** `places` is ordered from the most recently added. */
export const favoritesStore = createPersistedStore({
  name: 'favorites',
  version: 1,
  schema: z.object({ places: z.array(savedPlaceSchema) }),
  initialState: { places: [] },
});

export function useFavorite(placeId: string): SavedPlace | undefined {
  return favoritesStore.useStore(({ places }) => places.find(({ id }) => id === placeId));
}

export function canAddFavorite(): boolean {
  return favoritesStore.getState().places.length < FAVORITE_MAX_COUNT;
}

export function addFavorite(place: SavedPlace, index: number = 0): void {
  const savedPlace = createSavedPlace(place);
  favoritesStore.update(({ places }) => {
    const others = places.filter(({ id }) => id !== place.id);
    return { places: [...others.slice(0, index), savedPlace, ...others.slice(index)] };
  });
}

/** Returns a function that restores the favorite at its previous index. */
export function removeFavorite(place: SavedPlace): () => void {
  const index = favoritesStore.getState().places.findIndex(({ id }) => id === place.id);
  favoritesStore.update(({ places }) => ({ places: places.filter(({ id }) => id !== place.id) }));
  return () => addFavorite(place, index);
}

/** Replaces the copy stored for `placeId`. `place.id` differs from it after a catalogue merge. */
export function refreshFavorite(placeId: string, place: SavedPlace): void {
  favoritesStore.update(({ places }) => {
    const refreshed = places.map((stored) => (stored.id === placeId ? place : stored));
    return { places: [...new Map(refreshed.map((stored) => [stored.id, stored])).values()] };
  });
}
