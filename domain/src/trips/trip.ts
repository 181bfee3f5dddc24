import { z } from 'zod';

import { type SavedPlace, savedPlaceSchema } from '../checklists/saved-place';
import { TRIP_STOP_MAX_COUNT } from './limits';

const tripStopSchema = z.object({ place: savedPlaceSchema, date: z.iso.date().nullable() });
export type TripStop = z.infer<typeof tripStopSchema>;

/** The stored form. It has no length limits, so that lowering one cannot invalidate stored data. */
export const tripSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A place occurs at most once. */
  stops: z.array(tripStopSchema),
  /** The `key` of each ticked item of the merged checklist. */
  doneItemKeys: z.array(z.string()),
});
export type Trip = z.infer<typeof tripSchema>;

export function findStop(trip: Trip, placeId: string): TripStop | undefined {
  return trip.stops.find(({ place }) => place.id === placeId);
}

export function isTripFull(trip: Trip): boolean {
  return trip.stops.length >= TRIP_STOP_MAX_COUNT;
}

/** Inserts `stop` at `index`, by default last. A full trip or a repeated place changes nothing. */
export function insertStop(trip: Trip, stop: TripStop, index: number = trip.stops.length): Trip {
  if (isTripFull(trip) || findStop(trip, stop.place.id)) return trip;
  return { ...trip, stops: [...trip.stops.slice(0, index), stop, ...trip.stops.slice(index)] };
}

export function deleteStop(trip: Trip, placeId: string): Trip {
  return { ...trip, stops: trip.stops.filter(({ place }) => place.id !== placeId) };
}

export function moveStop(trip: Trip, placeId: string, index: number): Trip {
  const stop = findStop(trip, placeId);
  return stop ? insertStop(deleteStop(trip, placeId), stop, index) : trip;
}

/** Sorts the stops as in `placeIds`. Stops that it does not list come last. */
export function sortStops(trip: Trip, placeIds: readonly string[]): Trip {
  const listedStops = placeIds.flatMap((placeId) => findStop(trip, placeId) ?? []);
  return { ...trip, stops: [...new Set([...listedStops, ...trip.stops])] };
}

export function updateStop(trip: Trip, placeId: string, fields: Partial<TripStop>): Trip {
  const stops = trip.stops.map((stop) =>
    stop.place.id === placeId ? { ...stop, ...fields } : stop,
  );
  return { ...trip, stops };
}

/** Replaces the copy of `placeId`. A stop merged into another stop's place is deleted. */
export function replaceStopPlace(trip: Trip, placeId: string, place: SavedPlace): Trip {
  const isDuplicate = place.id !== placeId && findStop(trip, place.id) !== undefined;
  return isDuplicate ? deleteStop(trip, placeId) : updateStop(trip, placeId, { place });
}

/** Returns whether the stop at `index` is dated before a stop that precedes it. */
export function isDateOutOfOrder({ stops }: Trip, index: number): boolean {
  const date = stops[index]?.date;
  return !!date && stops.slice(0, index).some((stop) => stop.date !== null && stop.date > date);
}

/** Returns the day of the drive to the stop at `index`: its date, or that of the nearest dated stop. */
export function getTravelDate({ stops }: Trip, index: number): string | null {
  const candidates = [...stops.slice(0, index + 1).reverse(), ...stops.slice(index + 1)];
  return candidates.find(({ date }) => date !== null)?.date ?? null;
}

export function setItemDone(trip: Trip, itemKey: string, isDone: boolean): Trip {
  const otherKeys = trip.doneItemKeys.filter((key) => key !== itemKey);
  return { ...trip, doneItemKeys: isDone ? [...otherKeys, itemKey] : otherKeys };
}
