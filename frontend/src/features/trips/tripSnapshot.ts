import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { placeClimateSchema } from '@vadrouille/domain/climate/climate';
import type { Trip } from '@vadrouille/domain/trips/trip';
import { weatherReportSchema } from '@vadrouille/domain/weather/weather';
import { z } from 'zod';

import { fetchWeather } from '@/features/weather/fetchWeather';
import { saveWeatherEntry } from '@/features/weather/weatherCache';
import type { ApiClient } from '@/services/api/apiClient';
import { isNotFoundError } from '@/services/api/ApiError';
import { getQueryKey, matchesAnyKey, WEATHER_KEYS } from '@/services/api/queryKeys';
import { deleteTextFile, readTextFile, writeTextFile } from '@/services/files/textFiles';

import {
  fetchLeg,
  formatLegConditions,
  type LegEnds,
  legResultSchema,
  listLegEnds,
} from './fetchLeg';

const savedWeatherSchema = z.object({
  fetchedAt: z.number(),
  report: weatherReportSchema,
  climate: placeClimateSchema,
});
type SavedWeather = z.infer<typeof savedWeatherSchema>;

/** The offline data of a trip. It is a file, since its routes exceed an AsyncStorage entry. */
const tripSnapshotSchema = z.object({
  version: z.literal(1),
  savedAt: z.number(),
  /** By `LegEnds.key`. */
  legs: z.record(z.string(), legResultSchema),
  /** By place id. Null for a place that is no longer published. */
  weather: z.record(z.string(), savedWeatherSchema.nullable()),
});
export type TripSnapshot = z.infer<typeof tripSnapshotSchema>;

function getSnapshotPath(tripId: string): string {
  return `trips/${tripId}.json`;
}

function getSnapshotQueryKey(tripId: string): string[] {
  return ['tripSnapshot', tripId];
}

/** The data is null for a trip that has never been saved. */
export function useSnapshotQuery(tripId: string): UseQueryResult<TripSnapshot | null> {
  return useQuery({
    queryKey: getSnapshotQueryKey(tripId),
    queryFn: async () => {
      const text = await readTextFile(getSnapshotPath(tripId));
      return text === null ? null : tripSnapshotSchema.parse(JSON.parse(text));
    },
  });
}

async function fetchSavedWeather(api: ApiClient, placeId: string): Promise<SavedWeather | null> {
  try {
    const [weather, climate] = await Promise.all([
      fetchWeather(api, PLACE_ENDPOINTS.getPlaceWeather, placeId),
      api.sendRequest(PLACE_ENDPOINTS.getPlaceClimate, { params: { id: placeId } }),
    ]);
    return { ...weather, climate };
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}

/** Any failure keeps the previous snapshot. */
export async function saveSnapshot(api: ApiClient, trip: Trip): Promise<TripSnapshot> {
  const snapshot: TripSnapshot = { version: 1, savedAt: Date.now(), legs: {}, weather: {} };
  await Promise.all([
    ...listLegEnds(trip).map(async (ends) => {
      snapshot.legs[ends.key] = await fetchLeg(api, ends);
    }),
    ...trip.stops.map(async ({ place }) => {
      snapshot.weather[place.id] = await fetchSavedWeather(api, place.id);
    }),
  ]);
  await writeTextFile(getSnapshotPath(trip.id), JSON.stringify(snapshot));
  return snapshot;
}

/** Gives the trip's screen, and the page of each stop, the content of a new `snapshot`. */
export function publishSnapshot(
  queryClient: QueryClient,
  trip: Trip,
  snapshot: TripSnapshot,
): void {
  queryClient.setQueryData(getSnapshotQueryKey(trip.id), snapshot);
  void queryClient.invalidateQueries({
    predicate: (query) => matchesAnyKey(query, WEATHER_KEYS),
    refetchType: 'none',
  });
  for (const { place } of trip.stops) {
    const saved = snapshot.weather[place.id];
    const params = { id: place.id };
    if (!saved) {
      void queryClient.invalidateQueries({
        queryKey: getQueryKey(PLACE_ENDPOINTS.getPlace, { params }),
      });
      continue;
    }
    const entry = { place, fetchedAt: saved.fetchedAt, report: saved.report };
    saveWeatherEntry(entry);
    queryClient.setQueryData(getQueryKey(PLACE_ENDPOINTS.getPlaceWeather, { params }), entry);
  }
}

/** Resolves to a function that restores the snapshot. */
export async function deleteSnapshot(tripId: string): Promise<() => Promise<void>> {
  const path = getSnapshotPath(tripId);
  const text = await readTextFile(path).finally(() => deleteTextFile(path));
  return async () => {
    if (text !== null) await writeTextFile(path, text);
  };
}

export function isSnapshotComplete({ legs, weather }: TripSnapshot, trip: Trip): boolean {
  function isLegSaved(ends: LegEnds): boolean {
    const conditions = formatLegConditions(ends);
    return ends.key in legs && (legs[ends.key]?.conditions ?? conditions) === conditions;
  }
  return (
    listLegEnds(trip).every(isLegSaved) && trip.stops.every(({ place }) => place.id in weather)
  );
}
