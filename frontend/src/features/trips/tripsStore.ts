import { type SavedPlace, createSavedPlace } from '@vadrouille/domain/checklists/saved-place';
import {
  findStop,
  insertStop,
  replaceStopPlace,
  type Trip,
  tripSchema,
} from '@vadrouille/domain/trips/trip';
import { z } from 'zod';

import { createUuid } from '@/services/createUuid';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

/** `trips` is ordered from the most recently created. */
export const tripsStore = createPersistedStore({
  name: 'trips',
  version: 1,
  schema: z.object({ trips: z.array(tripSchema) }),
  initialState: { trips: [] },
});

function updateTrips(update: (trips: Trip[]) => Trip[]): void {
  tripsStore.update(({ trips }) => ({ trips: update(trips) }));
}

export function useTrips(): Trip[] {
  return tripsStore.useStore(({ trips }) => trips);
}

export function useTrip(tripId: string): Trip | undefined {
  return tripsStore.useStore(({ trips }) => trips.find(({ id }) => id === tripId));
}

export function useTripPlace(placeId: string): SavedPlace | undefined {
  return tripsStore.useStore(
    ({ trips }) => trips.flatMap((trip) => findStop(trip, placeId) ?? [])[0]?.place,
  );
}

/** Returns the id of the new trip. */
export function createTrip(name: string): string {
  const trip = { id: createUuid(), name, stops: [], doneItemKeys: [] };
  updateTrips((trips) => [trip, ...trips]);
  return trip.id;
}

export function updateTrip(tripId: string, update: (trip: Trip) => Trip): void {
  updateTrips((trips) => trips.map((trip) => (trip.id === tripId ? update(trip) : trip)));
}

/** Returns a function that puts `trip` back at its index. */
export function deleteTrip(trip: Trip): () => void {
  const index = tripsStore.getState().trips.findIndex(({ id }) => id === trip.id);
  const omitTrip = (trips: Trip[]): Trip[] => trips.filter(({ id }) => id !== trip.id);
  updateTrips(omitTrip);
  return () =>
    updateTrips((trips) => [
      ...omitTrip(trips).slice(0, index),
      trip,
      ...omitTrip(trips).slice(index),
    ]);
}

export function addTripStop(tripId: string, place: SavedPlace): void {
  const stop = { place: createSavedPlace(place), date: null };
  updateTrip(tripId, (trip) => insertStop(trip, stop));
}

/** Replaces the copies stored for `placeId`. `place.id` differs from it after a catalogue merge. */
export function refreshTripPlace(placeId: string, place: SavedPlace): void {
  updateTrips((trips) => trips.map((trip) => replaceStopPlace(trip, placeId, place)));
}
