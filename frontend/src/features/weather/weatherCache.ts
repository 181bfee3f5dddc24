import { savedPlaceSchema } from '@vadrouille/domain/checklists/saved-place';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { weatherReportSchema } from '@vadrouille/domain/weather/weather';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

export const WEATHER_CACHE_TTL_MS = HOUR_MS;

/** An entry takes about 2 kB. */
export const WEATHER_CACHE_MAX_ENTRY_COUNT = 50;

const weatherEntrySchema = z.object({
  /** Lets Place detail open offline after a restart. */
  place: savedPlaceSchema,
  /** Milliseconds since the epoch. */
  fetchedAt: z.number(),
  report: weatherReportSchema,
});
export type WeatherEntry = z.infer<typeof weatherEntrySchema>;

export const weatherCache = createPersistedStore({
  name: 'weather',
  isBackupExcluded: true,
  version: 1,
  schema: z.object({ entries: z.array(weatherEntrySchema) }),
  initialState: { entries: [] },
});

/** Evicts the least recently fetched entry when the cache is full. */
export function saveWeatherEntry(entry: WeatherEntry): void {
  weatherCache.update(({ entries }) => {
    const otherEntries = entries.filter(({ place }) => place.id !== entry.place.id);
    return { entries: [entry, ...otherEntries].slice(0, WEATHER_CACHE_MAX_ENTRY_COUNT) };
  });
}

export function useWeatherEntry(placeId: string): WeatherEntry | undefined {
  return weatherCache.useStore(({ entries }) => entries.find(({ place }) => place.id === placeId));
}
